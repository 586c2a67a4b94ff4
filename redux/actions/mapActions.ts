import {addListener} from '@reduxjs/toolkit';
import type {OwnMap, TileId} from '../../models/map';
import type {TileLayer} from '../../models/mapMessages';
import {tileKey} from '../../geo/tiles';
import {withPickedFile} from '../../services/files/withPickedFile';
import {MapFileRefused} from '../../services/map/mapArchive';
import {toastShown} from '../slices/messageSlice';
import {
  ownMapsChanged,
  ownMapsUnreadable,
  selectOwnMaps,
  selectOwnMapStatus,
} from '../slices/ownMapSlice';
import {allDataDeleted} from '../slices/storageSlice';
import type {AppThunk} from '../store/store';
import {askToDelete, showMessage} from './messageActions';

export const clearTilesWithAllData =
  (): AppThunk =>
  (dispatch, _getState, {tileCache}) => {
    dispatch(
      addListener({
        actionCreator: allDataDeleted,
        // The deletion removes the same files, and reports it if it cannot.
        effect: () => tileCache.clear().catch(() => {}),
      }),
    );
  };

export const askToClearTiles =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {tileCache, i18n}) => {
    const title = i18n.t('tileCache.clearTitle');
    if (
      await dispatch(askToDelete({title, body: i18n.t('tileCache.clearBody')}))
    ) {
      await tileCache.clear().catch(() => dispatch(tellNotDeleted()));
    }
  };

const tellNotDeleted =
  (): AppThunk =>
  (dispatch, _getState, {i18n}) => {
    dispatch(
      toastShown({kind: 'error', text: i18n.t('offlineMaps.notDeleted')}),
    );
  };

/** From the phone's own files. Null for a tile that is missing or cannot be read. */
export const readTile =
  (layer: TileLayer, tile: TileId): AppThunk<Promise<string | null>> =>
  async (_dispatch, getState, {tileCache, ownMapStore}) => {
    try {
      if ('mode' in layer) {
        return await tileCache.read(tileKey(layer.mode, tile));
      }
      const map = selectOwnMaps(getState()).find(
        ({id}) => id === layer.ownMapId,
      );
      return map ? await ownMapStore.readTile(map, tile) : null;
    } catch {
      return null;
    }
  };

/** Reads the list unless it has been read. */
export const loadOwnMaps =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {ownMapStore, i18n}) => {
    const isRead = () => selectOwnMapStatus(getState()) === 'read';
    if (!isRead()) {
      const outcome = await ownMapStore
        .load(i18n.t('tabs.Map'))
        .then(ownMapsChanged, () => ownMapsUnreadable());
      // Another screen may have read it, and changed it, meanwhile.
      if (!isRead()) {
        dispatch(outcome);
      }
    }
  };

const changeOwnMaps =
  (change: (maps: OwnMap[]) => OwnMap[]): AppThunk =>
  (dispatch, getState, {ownMapStore}) => {
    const maps = change(selectOwnMaps(getState()));
    dispatch(ownMapsChanged(maps));
    ownMapStore.saveList(maps);
  };

export const importOwnMap =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {exchange, ownMapStore, i18n}) => {
    try {
      await withPickedFile(exchange, async file => {
        const added = await ownMapStore.addFile(file);
        dispatch(changeOwnMaps(maps => [...maps, added]));
      });
    } catch (error) {
      const reason =
        error instanceof MapFileRefused ? error.reason : 'notCopied';
      dispatch(
        showMessage({
          title: i18n.t('offlineMaps.notImported'),
          body: i18n.t(`offlineMaps.refused.${reason}`),
        }),
      );
    }
  };

export const showOwnMap = (id: string, shown: boolean) =>
  changeOwnMaps(maps =>
    maps.map(map => (map.id === id ? {...map, shown} : map)),
  );

export const askToDeleteOwnMap =
  ({id, name}: OwnMap): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {ownMapStore, i18n}) => {
    const title = i18n.t('offlineMaps.deleteTitle', {name});
    if (
      await dispatch(
        askToDelete({title, body: i18n.t('offlineMaps.deleteBody')}),
      )
    ) {
      await ownMapStore.removeFile(id).then(
        () =>
          dispatch(changeOwnMaps(maps => maps.filter(map => map.id !== id))),
        () => dispatch(tellNotDeleted()),
      );
    }
  };

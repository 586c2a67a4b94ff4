import type {OwnMap} from '../../models/map';
import {withPickedFile} from '../../services/files/withPickedFile';
import {MapFileRefused} from '../../services/map/mapArchive';
import {
  ownMapsChanged,
  ownMapsUnreadable,
  selectOwnMaps,
  selectOwnMapStatus,
} from '../slices/ownMapSlice';
import type {AppThunk} from '../store/store';
import {tellNotDeleted} from './mapActions';
import {askToDelete, showMessage} from './messageActions';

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

import {BackupError} from '../../formats/backup/read';
import type {Settings} from '../../models/settings';
import {stageBackup} from '../../services/backup/stageBackup';
import {writeBackup} from '../../services/backup/writeBackup';
import type {PickedFile} from '../../services/files/exchange';
import {withPickedFile} from '../../services/files/withPickedFile';
import {StorageWriteError} from '../../services/storage/writeQueue';
import {selectSettingsUnread} from '../slices/storageSlice';
import type {AppThunk} from '../store/store';
import {runJob} from './jobActions';
import {addToLibrary, isLibraryWhole, requireLibrary} from './libraryActions';
import {askToConfirm, showMessage} from './messageActions';
import {dateForFileName, shareTextFile} from './shareActions';
import {firstSettings} from './storageActions';

const askToBackUpPart =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, {i18n}) =>
    dispatch(
      askToConfirm({
        title: i18n.t('storage.unread'),
        body: i18n.t('backup.partial'),
        agreeLabel: i18n.t('backup.anyway'),
      }),
    );

export const backUpEverything =
  (): AppThunk<Promise<void>> => async (dispatch, getState, runtime) => {
    if (
      (await dispatch(isLibraryWhole())) ||
      (await dispatch(askToBackUpPart()))
    ) {
      const {settings} = getState();
      const date = dispatch(dateForFileName());
      await dispatch(
        shareTextFile({
          name: runtime.i18n.t('backup.fileName', {date}),
          extension: 'jsonl',
          mimeType: 'application/octet-stream',
          fill: (write, progress) =>
            writeBackup(runtime, settings, write, progress),
        }),
      );
    }
  };

function faultOf(error: unknown) {
  if (error instanceof BackupError) {
    return error.fault;
  }
  return error instanceof StorageWriteError ? 'unsaved' : 'unread';
}

const restoreFile =
  (file: PickedFile): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const {i18n, deviceLocale} = runtime;
    const isAtDefault = (name: keyof Settings) =>
      !selectSettingsUnread(getState()) &&
      getState().settings[name] === firstSettings(deviceLocale)[name];
    const tallies = await dispatch(
      runJob(i18n.t('backup.restoring'), progress =>
        dispatch(
          addToLibrary(batch =>
            stageBackup(runtime, {file, batch, progress, isAtDefault}),
          ),
        ),
      ),
    );
    if (tallies) {
      const body = [
        i18n.t('backup.waypointTally', tallies.waypoints),
        i18n.t('backup.trackTally', tallies.tracks),
      ].join('\n');
      dispatch(showMessage({title: i18n.t('backup.restored'), body}));
    }
  };

export const restoreBackup =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {exchange, i18n}) => {
    if (!(await dispatch(requireLibrary()))) {
      return;
    }
    try {
      await withPickedFile(exchange, file => dispatch(restoreFile(file)));
    } catch (error) {
      dispatch(
        showMessage({
          title: i18n.t('backup.notRestored'),
          body: i18n.t(`backup.faults.${faultOf(error)}`),
        }),
      );
    }
  };

import {addListener} from '@reduxjs/toolkit';
import {isoTime} from '../../formats/values';
import {DEFAULT_SETTINGS, type Settings} from '../../models/settings';
import type {DeviceLocale} from '../../services/system/host';
import {toastShown} from '../slices/messageSlice';
import {settingsChanged, settingsLoaded} from '../slices/settingsSlice';
import {
  libraryRead,
  selectLibraryUnread,
  selectSettingsUnread,
  selectStorageFault,
  settingsRead,
  writesFailingChanged,
} from '../slices/storageSlice';
import {tracksChanged} from '../slices/trackSlice';
import {waypointsChanged} from '../slices/waypointSlice';
import type {AppThunk} from '../store/store';
import {showMessage} from './messageActions';

export const firstSettings = (deviceLocale: DeviceLocale): Settings => ({
  ...DEFAULT_SETTINGS,
  hour24: deviceLocale.uses24HourClock(),
});

const loadSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {settingsStore, deviceLocale}) => {
    const {settings, whole} = await settingsStore.read();
    dispatch(settingsLoaded({...firstSettings(deviceLocale), ...settings}));
    dispatch(settingsRead({whole}));
  };

export const publishLibrary =
  (): AppThunk =>
  (dispatch, _getState, {waypointStore, trackStore}) => {
    dispatch(waypointsChanged(waypointStore.all()));
    dispatch(tracksChanged(trackStore.all()));
  };

export const loadLibrary =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {library, i18n, clock}) => {
    const outcome = await library.load({
      name: i18n.t('storage.recoveredTrack'),
      createdAt: isoTime(clock.nowMs()),
    });
    dispatch(publishLibrary());
    dispatch(libraryRead(outcome));
  };

/** Tries again whatever could not be written or read. */
export const retryStorage =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {database}) => {
    await database.flush();
    if (selectSettingsUnread(getState())) {
      await dispatch(loadSettings());
    }
    if (selectLibraryUnread(getState())) {
      await dispatch(loadLibrary());
    }
  };

export const retryStorageOnRequest =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {i18n}) => {
    await dispatch(retryStorage());
    const fault = selectStorageFault(getState());
    if (fault === 'unsaved' || fault === 'unread') {
      dispatch(
        toastShown({kind: 'error', text: i18n.t('storage.retryFailed')}),
      );
    }
  };

export const reportWrite =
  (stored: boolean, doneText: string): AppThunk =>
  (dispatch, _getState, {i18n}) => {
    dispatch(
      toastShown(
        stored
          ? {kind: 'done', text: doneText}
          : {kind: 'error', text: i18n.t('storage.writeFailed')},
      ),
    );
  };

/** Loads the settings, and from then on stores their changes and reports faults. */
export const startStorage =
  (): AppThunk<Promise<void>> => (dispatch, _getState, runtime) => {
    const {database, settingsStore, position, visibility, i18n} = runtime;
    database.on('writesFailing', failing => {
      dispatch(writesFailingChanged(failing));
      dispatch(reportWrite(!failing, i18n.t('storage.allSaved')));
    });
    const stopReportingDamage = database.on('damage', () => {
      stopReportingDamage();
      dispatch(
        showMessage({
          title: i18n.t('storage.damaged'),
          body: i18n.t('storage.damagedHint'),
        }),
      );
    });
    dispatch(
      addListener({
        actionCreator: settingsChanged,
        effect: ({payload}) => settingsStore.write(payload),
      }),
    );
    position.on('fix', database.flush);
    visibility.onChange(() => dispatch(retryStorage()));
    return dispatch(loadSettings());
  };

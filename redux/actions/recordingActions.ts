import {isoTime} from '../../formats/values';
import {NO_TOTALS} from '../../geo/track/totals';
import type {Track} from '../../models/track';
import {newId} from '../../services/storage/records';
import {toastShown} from '../slices/messageSlice';
import {recordingChanged} from '../slices/recordingSlice';
import {selectTracks, tracksChanged} from '../slices/trackSlice';
import type {AppThunk} from '../store/store';
import {offerBackgroundAccess} from './backgroundActions';
import {followTrack} from './guidanceActions';
import {libraryLoaded} from './libraryActions';
import {askToConfirm} from './messageActions';
import {reportWrite} from './storageActions';
import {changeTrack, deleteTrack, saveTrack} from './trackActions';

/** Brings the store up to the recorder's last point. */
export const publishRecording =
  (): AppThunk =>
  (dispatch, _getState, {recorder, trackStore}) => {
    dispatch(tracksChanged(trackStore.all()));
    dispatch(
      recordingChanged({
        trackId: recorder.track()?.id ?? null,
        countedAtMs: recorder.countedAtMs(),
      }),
    );
  };

const unusedTrackName =
  (): AppThunk<string> =>
  (_dispatch, getState, {i18n}) => {
    const taken = selectTracks(getState()).map(track => track.name);
    for (let number = taken.length + 1; ; number++) {
      const name = i18n.t('tracks.defaultName', {number});
      if (!taken.includes(name)) {
        return name;
      }
    }
  };

export const startRecording =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {recorder, clock}) => {
    await dispatch(libraryLoaded());
    if (recorder.track()) {
      return;
    }
    const now = isoTime(clock.nowMs());
    const track: Track = {
      ...NO_TOTALS,
      id: newId(),
      name: dispatch(unusedTrackName()),
      state: 'recording',
      startedAt: now,
      endedAt: null,
      createdAt: now,
      pointCount: 0,
      shownOnMap: false,
    };
    recorder.open(track, null);
    dispatch(saveTrack(track));
    dispatch(publishRecording());
    await dispatch(offerBackgroundAccess());
  };

export const setRecordingState =
  (state: 'recording' | 'paused'): AppThunk =>
  (dispatch, _getState, {recorder}) => {
    const track = recorder.track();
    if (track && track.state !== state) {
      recorder.stopListening();
      dispatch(changeTrack(track.id, {state}));
      dispatch(publishRecording());
    }
  };

/** Gives the saved track's id. A track without a point is not kept. */
export const finishRecording =
  (): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, {recorder, i18n}) => {
    const track = recorder.finish();
    if (!track) {
      return null;
    }
    dispatch(publishRecording());
    if (track.pointCount === 0) {
      dispatch(deleteTrack(track.id));
      dispatch(toastShown({kind: 'error', text: i18n.t('recording.empty')}));
      return null;
    }
    const stored = await dispatch(saveTrack(track));
    dispatch(reportWrite(stored, i18n.t('recording.saved')));
    return track.id;
  };

/** Asks first, since a finished track cannot be taken up again. */
export const stopRecording =
  (): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, {recorder, i18n}) => {
    if (recorder.track()?.pointCount) {
      const agreed = await dispatch(
        askToConfirm({
          title: i18n.t('recording.finishTitle'),
          body: i18n.t('recording.finishBody'),
          agreeLabel: i18n.t('recording.finish'),
        }),
      );
      if (!agreed) {
        return null;
      }
    }
    return dispatch(finishRecording());
  };

export const takeWayBack =
  (trackId: string): AppThunk =>
  dispatch => {
    dispatch(publishRecording());
    dispatch(followTrack(trackId, true));
  };

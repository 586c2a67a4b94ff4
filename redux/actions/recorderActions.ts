import {addListener} from '@reduxjs/toolkit';
import throttle from 'lodash.throttle';
import type {Track} from '../../models/track';
import {finished} from '../../services/recording/recorder';
import {sourceSwitched} from '../slices/positionSlice';
import {
  selectBackgroundRecording,
  selectOpenTrack,
} from '../slices/recordingSlice';
import {allDataDeleted, libraryRead} from '../slices/storageSlice';
import {selectTrackById, selectTracks} from '../slices/trackSlice';
import type {AppThunk} from '../store/store';
import {superviseBackground} from './backgroundActions';
import {deleteTrack, saveTrack} from './libraryActions';
import {askToChoose} from './messageActions';
import {
  finishRecording,
  publishRecording,
  setRecordingState,
} from './recordingActions';
import {discardRecording} from './trackActions';
import {watchState} from './watchState';

const publishAtTrackInterval =
  (): AppThunk =>
  (dispatch, _getState, {recorder}) => {
    const publish = () => dispatch(publishRecording());
    let stopPublishing: (() => void) | undefined;
    recorder.on('started', publish);
    dispatch(
      watchState(
        state => state.settings.trackIntervalS,
        intervalS => {
          stopPublishing?.();
          stopPublishing = recorder.on(
            'point',
            throttle(publish, intervalS * 1000),
          );
        },
      ),
    );
  };

const listenWhileRecording =
  (): AppThunk =>
  (dispatch, getState, {recorder, visibility}) => {
    function follow() {
      const state = getState();
      if (selectOpenTrack(state)?.state !== 'recording') {
        return;
      }
      if (
        visibility.isVisible() ||
        selectBackgroundRecording(state) !== 'off'
      ) {
        recorder.listen(() => getState().settings.trackIntervalS);
      } else {
        recorder.stopListening();
      }
      dispatch(publishRecording());
    }

    visibility.onChange(follow);
    dispatch(watchState(state => selectOpenTrack(state)?.state, follow));
    dispatch(watchState(selectBackgroundRecording, follow));
  };

/** Left unanswered, the track stays paused on the Map. */
const offerToResume =
  ({name}: Track): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {i18n}) => {
    const answer = await dispatch(
      askToChoose({
        title: i18n.t('recording.unfinishedTitle'),
        body: i18n.t('recording.unfinishedBody', {name}),
        choices: [
          {id: 'resume', label: i18n.t('recording.resume')},
          {id: 'finish', label: i18n.t('recording.finish'), kind: 'secondary'},
        ],
      }),
    );
    if (answer === 'resume') {
      dispatch(setRecordingState('recording'));
    } else if (answer === 'finish') {
      await dispatch(finishRecording());
    }
  };

/** Takes up the newest unfinished track. Any other was hidden by a failed read, and is closed. */
const recoverTracks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {recorder, trackStore}) => {
    const isAbandoned = ({id, state}: Track) =>
      state !== 'done' && id !== recorder.track()?.id;
    for (const {id} of selectTracks(getState()).filter(isAbandoned)) {
      const lastPoint = await trackStore.readLastPoint(id).catch(() => null);
      // It may have been changed or deleted meanwhile.
      const track = selectTrackById(getState(), id);
      if (!track || !isAbandoned(track)) {
        continue;
      }
      if (!recorder.track()) {
        const paused: Track = {...track, state: 'paused'};
        recorder.open(paused, lastPoint);
        dispatch(saveTrack(paused));
        dispatch(publishRecording());
        dispatch(offerToResume(track));
      } else {
        dispatch(
          track.pointCount
            ? saveTrack(finished({track, lastPoint}))
            : deleteTrack(track.id),
        );
      }
    }
  };

/** Call before the library is loaded. */
export const startRecorder =
  (): AppThunk =>
  (dispatch, _getState, {recorder}) => {
    const on = ({type}: {type: string}, effect: () => void) =>
      dispatch(addListener({type, effect}));

    dispatch(publishAtTrackInterval());
    dispatch(superviseBackground());
    dispatch(listenWhileRecording());
    // Two receivers differ in place and in time.
    on(sourceSwitched, recorder.endSegment);
    on(allDataDeleted, () => dispatch(discardRecording()));
    on(libraryRead, () => dispatch(recoverTracks()));
  };

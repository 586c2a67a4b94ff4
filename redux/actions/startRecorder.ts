import {addListener} from '@reduxjs/toolkit';
import throttle from 'lodash.throttle';
import {sourceSwitched} from '../slices/positionSlice';
import {
  selectBackgroundRecording,
  selectOpenTrack,
} from '../slices/recordingSlice';
import {allDataDeleted, libraryRead} from '../slices/storageSlice';
import type {AppThunk} from '../store/store';
import {superviseBackground} from './backgroundActions';
import {publishRecording} from './recordingActions';
import {recoverTracks} from './recoveryActions';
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

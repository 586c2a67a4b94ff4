import type {Track} from '../../models/track';
import {finished} from '../../services/recording/recorder';
import {selectTrackById, selectTracks} from '../slices/trackSlice';
import type {AppThunk} from '../store/store';
import {askToChoose} from './messageActions';
import {
  finishRecording,
  publishRecording,
  setRecordingState,
} from './recordingActions';
import {deleteTrack, saveTrack} from './trackActions';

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
export const recoverTracks =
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

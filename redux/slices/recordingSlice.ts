import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {selectTrackById} from './trackSlice';

interface RecordingState {
  /** The track that is being recorded or is paused. */
  trackId: string | null;
  /** The phone's clock at its last point. Null while the stopwatch stands. */
  countedAtMs: number | null;
  /** Whether the recording goes on with the screen locked. */
  background: 'off' | 'starting' | 'on';
}

const initialState: RecordingState = {
  trackId: null,
  countedAtMs: null,
  background: 'off',
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged: (
      state,
      {payload}: PayloadAction<Partial<RecordingState>>,
    ) => ({...state, ...payload}),
  },
  selectors: {
    selectCountedAtMs: state => state.countedAtMs,
    selectBackgroundRecording: state => state.background,
  },
});

export const {recordingChanged} = recordingSlice.actions;
export const {selectCountedAtMs, selectBackgroundRecording} =
  recordingSlice.selectors;

export const selectOpenTrack = (
  state: Parameters<typeof selectTrackById>[0] & {recording: RecordingState},
) => selectTrackById(state, state.recording.trackId);

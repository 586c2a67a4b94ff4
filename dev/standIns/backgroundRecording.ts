import type {BackgroundRecording} from '../../services/recording/backgroundRecording';
import {setRunning} from '../world/running';

export const backgroundRecording: BackgroundRecording = {
  async begin() {
    setRunning('Background recording', true);
    return true;
  },
  end: () => setRunning('Background recording', false),
};

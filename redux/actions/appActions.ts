import {appReadied} from '../slices/appSlice';
import type {AppThunk} from '../store/store';
import {startGuidance} from './guidanceActions';
import {clearTilesWithAllData} from './mapActions';
import {startPosition} from './positionActions';
import {followPreferences} from './preferenceActions';
import {removeSharedFiles} from './shareActions';
import {startRecorder} from './startRecorder';
import {loadLibrary, startStorage} from './storageActions';

export const startApp = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(startStorage());
  dispatch(startPosition());
  dispatch(startGuidance());
  dispatch(startRecorder());
  dispatch(clearTilesWithAllData());
  await dispatch(followPreferences());
  dispatch(appReadied());
  dispatch(removeSharedFiles());
  await dispatch(loadLibrary());
};

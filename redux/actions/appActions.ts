import {appReadied} from '../slices/appSlice';
import type {AppThunk} from '../store/store';
import {removeSharedFiles} from './jobActions';
import {startPosition} from './positionActions';
import {followPreferences} from './preferenceActions';

export const startApp = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(startPosition());
  await dispatch(followPreferences());
  dispatch(appReadied());
  dispatch(removeSharedFiles());
};

import {appReadied} from '../slices/appSlice';
import type {AppThunk} from '../store/store';
import {followPreferences} from './preferenceActions';

export const startApp = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(followPreferences());
  dispatch(appReadied());
};

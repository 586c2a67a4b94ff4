import {appReadied} from '../slices/appSlice';
import type {AppThunk} from '../store/store';

export const startApp = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(appReadied());
};

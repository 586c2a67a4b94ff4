import {selectLocationAccess} from '../slices/positionSlice';
import type {AppThunk} from '../store/store';

/** Takes the user to wherever the present lack of access is put right. */
export const mendLocationAccess =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, {permissions}) =>
    selectLocationAccess(getState()) === 'servicesOff'
      ? permissions.openLocationSettings()
      : permissions.openAppSettings();

import {formatCoordinate} from '../../geo/coordinates/format';
import {toastShown} from '../slices/messageSlice';
import {selectCurrentFix} from '../slices/positionSlice';
import type {AppThunk} from '../store/store';

export const copyText =
  (text: string): AppThunk =>
  (dispatch, _getState, {clipboard, i18n}) => {
    clipboard.copy(text);
    dispatch(toastShown({text: i18n.t('share.copied'), kind: 'done'}));
  };

export const sharePosition =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {exchange}) => {
    const fix = selectCurrentFix(getState());
    if (fix) {
      await exchange.shareText(
        `${formatCoordinate(fix, 'DD')}\ngeo:${fix.lat.toFixed(6)},${fix.lon.toFixed(6)}`,
      );
    }
  };

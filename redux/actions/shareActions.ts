import {positionMessage} from '../../utils/positionMessage';
import {toastShown} from '../slices/messageSlice';
import {selectCurrentFix, selectLastFix} from '../slices/positionSlice';
import type {AppThunk} from '../store/store';

export const copyText =
  (text: string): AppThunk =>
  (dispatch, _getState, {clipboard, i18n}) => {
    clipboard.copy(text);
    dispatch(toastShown({text: i18n.t('share.copied'), kind: 'done'}));
  };

/** A lost position may still be what a rescuer needs, so it is sent, labelled. */
export const sharePosition =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {exchange, i18n}) => {
    const state = getState();
    const fix = selectLastFix(state);
    if (!fix) {
      return;
    }
    const label = selectCurrentFix(state)
      ? ''
      : `${i18n.t('common.lastKnownPosition')}\n`;
    try {
      await exchange.shareText(label + positionMessage(fix, state.settings));
    } catch {
      dispatch(toastShown({text: i18n.t('share.failed'), kind: 'error'}));
    }
  };

import {loadLanguage} from '../../services/system/translator';
import {chooseLanguage} from '../../utils/languages';
import {selectWakeHeld} from '../slices/appSlice';
import type {AppThunk} from '../store/store';
import {watchState} from './watchState';

const applyLanguage =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {i18n, deviceLocale}) => {
    const wanted = () =>
      chooseLanguage(getState().settings.locale, deviceLocale.languageTags());
    const language = wanted();
    if (language === i18n.language) {
      return;
    }
    await loadLanguage(i18n, language);
    // The user may have chosen again while it loaded.
    if (language === wanted()) {
      await i18n.changeLanguage(language);
    }
  };

/** Puts the settings that act outside the screens into effect, now and as they change. */
export const followPreferences =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {keepAwake, visibility}) => {
    await dispatch(applyLanguage());
    dispatch(
      watchState(
        state => state.settings.locale,
        () => dispatch(applyLanguage()),
      ),
    );
    // The phone's own language may have changed meanwhile.
    visibility.onChange(() => dispatch(applyLanguage()));
    dispatch(
      watchState(
        state => state.settings.keepScreenOn || selectWakeHeld(state),
        keepAwake.setAwake,
      ),
    );
  };

import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import {
  mendBackgroundAccess,
  selectCanAskForBackground,
} from '../../redux/actions/backgroundActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/hooks';
import {selectBackgroundRecording} from '../../redux/slices/recordingSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** One line rather than a banner, since it may stay over the map all day. */
const BackgroundWarning = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector(selectCanAskForBackground);

  if (useAppSelector(selectBackgroundRecording) !== 'off') {
    return null;
  }

  return (
    <View aria-live="polite" style={styles.warning}>
      <Icon name="triangle-alert" size={16} color="warning" />
      <AppText variant="caption" style={styles.text}>
        {t('recording.pausesWhenClosed')}
      </AppText>
      {canAsk && (
        <Touchable
          onPress={() => dispatch(mendBackgroundAccess())}
          style={styles.action}>
          <AppText variant="label" weight="medium" color="warning" centered>
            {t('recording.allow')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: SIZES.gap,
    backgroundColor: colors.warningTint,
  },
  text: {flex: 1, paddingVertical: 6},
  action: {justifyContent: 'center', maxWidth: '45%'},
}));

export default BackgroundWarning;

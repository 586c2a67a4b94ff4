import React, {useEffect} from 'react';
import {AccessibilityInfo, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/hooks';
import {selectToast, toastHidden} from '../../redux/slices/messageSlice';
import AppText from '../common/AppText';
import {HEADER_HEIGHT} from '../common/HeaderBar';
import {MAX_HEADER_TEXT_SCALE} from '../common/HeaderDescription';
import Icon from '../common/Icon';

const SHOWN_MS = {done: 2500, error: 6000};

const ToastHost = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const {top} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const underHeader =
    top + HEADER_HEIGHT * Math.min(fontScale, MAX_HEADER_TEXT_SCALE);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      SHOWN_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    toast && (
      <View style={[styles.place, {top: underHeader + SIZES.gap}]}>
        <View role="status" style={[styles.toast, styles[toast.kind]]}>
          <Icon
            name={toast.kind === 'done' ? 'check' : 'triangle-alert'}
            color="card"
          />
          <AppText
            color="card"
            variant="label"
            weight="medium"
            style={styles.text}>
            {toast.text}
          </AppText>
        </View>
      </View>
    )
  );
};

const useStyles = themedStyles(colors => ({
  place: {
    position: 'absolute',
    start: SIZES.padding,
    end: SIZES.padding,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: SIZES.gap,
    paddingHorizontal: SIZES.padding,
    borderRadius: 24,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  done: {backgroundColor: colors.text},
  error: {backgroundColor: colors.danger},
  text: {flexShrink: 1},
}));

export default ToastHost;

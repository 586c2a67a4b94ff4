import React, {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/hooks';
import {selectToast, toastHidden} from '../../redux/slices/messageSlice';
import AppText from './AppText';
import Icon from './Icon';

const SHOWN_MS = {done: 2500, error: 6000};

const ToastHost = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const {top} = useSafeAreaInsets();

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
      <View style={[styles.place, {top: top + SIZES.gap}]}>
        <View role="status" style={styles.toast}>
          {toast.kind === 'done' ? (
            <Icon name="check" color="good" />
          ) : (
            <Icon name="triangle-alert" color="danger" />
          )}
          <AppText variant="label" weight="medium" style={styles.text}>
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
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  text: {flexShrink: 1},
}));

export default ToastHost;

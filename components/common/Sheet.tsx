import React, {useEffect, useEffectEvent, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRuntime} from '../../context/RuntimeContext';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import AppText from './AppText';
import ContentColumn from './ContentColumn';
import IconButton from './IconButton';
import {SHEET_CHROME} from './SheetChrome';

interface SheetProps {
  title: string;
  /** The user swiped it away, tapped outside it, or pressed Close or Back. */
  onClose(): void;
}

const SLIDE = {duration: 200};

/** A modal bottom sheet, open for as long as it is mounted. */
const Sheet = ({title, onClose, children}: PropsWithChildren<SheetProps>) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {backButton} = useRuntime();
  const {top, bottom} = useSafeAreaInsets();
  const onBack = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.intercept(() => onBack());
  }, [backButton]);

  return (
    <Portal>
      <View
        aria-modal
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
        <BottomSheet
          {...SHEET_CHROME}
          enablePanDownToClose
          animationConfigs={SLIDE}
          topInset={top + SIZES.gap}
          keyboardBlurBehavior="restore"
          onClose={onClose}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <ContentColumn style={{paddingBottom: bottom + SIZES.padding}}>
              <View style={styles.titleRow}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="x"
                  label={t('common.close')}
                  color="muted"
                  onPress={onClose}
                  style={styles.close}
                />
              </View>
              {children}
            </ContentColumn>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {flex: 1, opacity: 0.55, backgroundColor: colors.scrim},
  titleRow: {flexDirection: 'row', alignItems: 'center', marginBottom: -8},
  title: {flex: 1},
  close: {marginEnd: -SIZES.gap},
}));

export default Sheet;

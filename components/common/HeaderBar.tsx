import React, {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import AppText from './AppText';
import ContentColumn from './ContentColumn';
import HeaderDescription, {MAX_HEADER_TEXT_SCALE} from './HeaderDescription';
import IconButton from './IconButton';
import Toast from './Toast';

// Rough widths, to tell when a title must be set smaller to stay on one line.
const LETTER_WIDTH = 14;
const BUTTONS_WIDTH = 130;

export interface HeaderBarProps {
  /** Without one, only the status bar is kept clear. */
  title?: string;
  /** One line under the title. */
  description?: ReactNode;
  back?: boolean;
  /** A button or badge at the bar's end. */
  headerEnd?: ReactNode;
}

const HeaderBar = ({title, description, back, headerEnd}: HeaderBarProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {width} = useSafeAreaFrame();
  const {top} = useSafeAreaInsets();

  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      {title === undefined ? (
        <Toast style={styles.loneToast} />
      ) : (
        <ContentColumn style={styles.row}>
          {back && (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              kind="header"
              onPress={() => navigation.goBack()}
              style={styles.back}
            />
          )}
          <View style={styles.texts}>
            <Toast>
              <AppText
                role="heading"
                variant="title"
                color="onHeader"
                {...(title.length * LETTER_WIDTH > width - BUTTONS_WIDTH && {
                  numberOfLines: 2,
                  style: styles.longTitle,
                })}
                maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
                {title}
              </AppText>
            </Toast>
            {typeof description === 'string' ? (
              <HeaderDescription>{description}</HeaderDescription>
            ) : (
              description
            )}
          </View>
          {headerEnd}
        </ContentColumn>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.headerTop},
  row: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SIZES.gap,
  },
  back: {marginStart: -8},
  texts: {flex: 1, gap: 2, paddingHorizontal: 4},
  loneToast: {alignSelf: 'center', marginTop: SIZES.gap},
  longTitle: {fontSize: 20, lineHeight: 30},
}));

export default HeaderBar;

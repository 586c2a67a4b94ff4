import React, {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import AppText from './AppText';
import ContentColumn from './ContentColumn';
import IconButton from './IconButton';

// The bar does not scroll, so its text must leave room for the screen.
export const MAX_HEADER_TEXT_SCALE = 1.4;

export interface HeaderBarProps {
  title: string;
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
  const {top} = useSafeAreaInsets();

  return (
    <View style={[styles.bar, {paddingTop: top}]}>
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
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
            {title}
          </AppText>
          {typeof description === 'string' ? (
            <AppText
              variant="label"
              color="onHeader"
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
              {description}
            </AppText>
          ) : (
            description
          )}
        </View>
        {headerEnd}
      </ContentColumn>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.headerTop},
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SIZES.gap,
  },
  back: {marginStart: -8},
  texts: {flex: 1, gap: 2, paddingHorizontal: 4},
}));

export default HeaderBar;

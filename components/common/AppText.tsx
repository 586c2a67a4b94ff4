import React from 'react';
import {Platform, StyleSheet, Text, type TextProps} from 'react-native';
import {FONTS, useTheme, type ColorName} from '../../context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  centered?: boolean;
  /** For coordinates and signed figures, which never run right to left. */
  ltr?: boolean;
}

// Android ignores writingDirection and goes by the first letter or mark.
const DIRECTION_MARKS = {ltr: '\u200e', rtl: '\u200f'};

const AppText = ({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  ltr,
  style,
  children,
  ...props
}: AppTextProps) => {
  const {colors, direction} = useTheme();
  const writingDirection = ltr ? 'ltr' : direction;

  return (
    <Text
      {...props}
      style={[
        styles.text,
        variants[variant],
        {color: colors[color], writingDirection},
        weight && {fontFamily: FONTS[weight]},
        centered ? styles.centered : ltr && styles.atStart,
        style,
      ]}>
      {Platform.OS === 'android' &&
        direction === 'rtl' &&
        DIRECTION_MARKS[writingDirection]}
      {children}
    </Text>
  );
};

const variants = StyleSheet.create({
  display: {fontFamily: FONTS.medium, fontSize: 52},
  title: {fontFamily: FONTS.bold, fontSize: 24},
  figure: {fontFamily: FONTS.medium, fontSize: 22},
  heading: {fontFamily: FONTS.medium, fontSize: 19},
  body: {fontFamily: FONTS.regular, fontSize: 16},
  label: {fontFamily: FONTS.regular, fontSize: 14},
  caption: {fontFamily: FONTS.regular, fontSize: 13},
  tiny: {fontFamily: FONTS.regular, fontSize: 11.5},
});

const styles = StyleSheet.create({
  text: {
    // Live numbers would jitter with proportional digits.
    fontVariant: ['tabular-nums'],
    // iOS mirrors only an alignment that is given.
    ...Platform.select({ios: {textAlign: 'left'}}),
  },
  centered: {textAlign: 'center'},
  atStart: {alignSelf: 'flex-start'},
});

export default AppText;

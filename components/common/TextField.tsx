import React, {useState} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {FONTS, SIZES, themedStyles, useTheme} from '../../context/ThemeContext';
import AppText from './AppText';
import DirectedView from './DirectedView';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** For coordinates and numbers, which never run right to left. */
  ltr?: boolean;
}

/** In a field, unlike in other text, left and right are never mirrored. */
export const INPUT_DIRECTIONS = StyleSheet.create({
  ltr: {writingDirection: 'ltr', textAlign: 'left'},
  rtl: {writingDirection: 'rtl', textAlign: 'right'},
});

const TextField = ({
  label,
  error,
  hint,
  ltr,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) => {
  const styles = useStyles();
  const {name, colors, direction} = useTheme();
  const [focused, setFocused] = useState(false);
  const writingDirection = ltr ? 'ltr' : direction;
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted" aria-hidden>
        {label}
      </AppText>
      {/* Android takes the order of bare numbers from the layout's direction. */}
      <DirectedView dir={writingDirection}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={name === 'light' ? 'light' : 'dark'}
          // iOS leaves a field that scrolls by itself under the keyboard.
          scrollEnabled={false}
          {...props}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            INPUT_DIRECTIONS[writingDirection],
            props.multiline && styles.multiline,
            focused && styles.focused,
            error !== undefined && styles.invalid,
            style,
          ]}
        />
      </DirectedView>
      {note !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite">
          {note}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  input: {
    minHeight: SIZES.target,
    padding: SIZES.gap,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: {textAlignVertical: 'top'},
  focused: {borderColor: colors.accent, backgroundColor: colors.page},
  invalid: {borderColor: colors.danger},
}));

export default TextField;

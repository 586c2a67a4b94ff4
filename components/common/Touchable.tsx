import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SIZES} from '../../context/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a gloved thumb, and dims when pressed. */
const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: SIZES.target, minWidth: SIZES.target},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});

export default Touchable;

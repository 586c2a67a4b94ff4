import React, {useContext} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {SwipingContext} from '../../context/SwipingContext';
import {SIZES} from '../../context/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a gloved thumb, and dims when pressed. */
const Touchable = ({style, onPress, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={useContext(SwipingContext) ? undefined : onPress}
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

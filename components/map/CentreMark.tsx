import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

const CROSS = 'M-11 0h7M4 0h7M0-11v7M0 4v7';

/** Where the add button puts a waypoint. */
const CentreMark = () => {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
      <Svg width={28} height={28} viewBox="-14 -14 28 28" strokeLinecap="round">
        <Path d={CROSS} stroke={colors.card} strokeWidth={4} />
        <Path d={CROSS} stroke={colors.text} strokeWidth={1.5} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default CentreMark;

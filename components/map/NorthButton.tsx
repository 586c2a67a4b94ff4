import React from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {SIZES, useTheme} from '../../context/ThemeContext';
import Touchable from '../common/Touchable';

interface NorthButtonProps {
  /** The direction that is up on the map. */
  bearingDeg: number;
  onPress(): void;
}

const NorthButton = ({bearingDeg, onPress}: NorthButtonProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <Touchable aria-label={t('map.turnNorth')} onPress={onPress}>
      <Svg width={SIZES.target} height={SIZES.target} viewBox="-24 -24 48 48">
        <Circle r={23.5} fill={colors.card} stroke={colors.line} />
        <G
          transform={`rotate(${-bearingDeg})`}
          strokeWidth={1.5}
          strokeLinejoin="round">
          <Path d="M-5 0 0 15 5 0z" fill="none" stroke={colors.outline} />
          <Path
            d="M-5 0 0-15 5 0z"
            fill={colors.danger}
            stroke={colors.danger}
          />
        </G>
      </Svg>
    </Touchable>
  );
};

export default NorthButton;

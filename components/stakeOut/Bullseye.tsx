import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path, Text} from 'react-native-svg';
import {useFormat} from '../../context/FormatContext';
import {FONTS, useTheme} from '../../context/ThemeContext';
import {ringToHold, type StakeOutOffsets} from '../../geo/guidance/stakeOut';
import {useSetting} from '../../redux/hooks/hooks';
import {SHORT_UNIT} from '../../utils/units';
import AppText from '../common/AppText';
import {useDialSize} from '../common/useDialSize';

const RADIUS = 88;

/** The target at the centre, true north up, and the pole inside its circle of error. */
const Bullseye = ({offsets}: {offsets: StakeOutOffsets}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const size = useDialSize(0.36);
  const unitM = SHORT_UNIT[useSetting('units')].size;
  const ring = ringToHold((offsets.distanceM + offsets.errorM) / unitM);
  const perMetre = RADIUS / (ring * unitM);
  const pole = {cx: -offsets.eastM * perMetre, cy: offsets.northM * perMetre};
  const poleColor = offsets.withinError ? colors.good : colors.accent;

  return (
    <View style={styles.plot}>
      <View accessible role="img" aria-label={t('stakeOut.plot')}>
        <Svg width={size} height={size} viewBox="-98 -105 196 196">
          {[1, 0.75, 0.5, 0.25].map(share => (
            <Circle
              key={share}
              r={RADIUS * share}
              fill="none"
              stroke={share === 1 ? colors.outline : colors.line}
            />
          ))}
          <Path
            d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`}
            stroke={colors.line}
          />
          <Text
            y={-RADIUS - 5}
            textAnchor="middle"
            fontSize={11}
            fontFamily={FONTS.medium}
            fill={colors.muted}>
            {t('compass.points.n')}
          </Text>
          <Circle
            {...pole}
            r={offsets.errorM * perMetre}
            fill={poleColor}
            fillOpacity={0.2}
          />
          {!offsets.withinError && (
            <Line
              x1={pole.cx}
              y1={pole.cy}
              x2={0}
              y2={0}
              stroke={poleColor}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
          )}
          <Path
            d="M-8 0H8M0 -8V8"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
          <Circle
            {...pole}
            r={4.5}
            fill={poleColor}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <AppText variant="caption" color="muted" centered>
        {t('stakeOut.scale', {
          distance: format.length(ring * unitM, ring < 1 ? 1 : 0).text,
        })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: {alignItems: 'center', gap: 4},
});

export default Bullseye;

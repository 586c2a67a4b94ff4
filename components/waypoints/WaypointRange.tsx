import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {workingAccuracyM} from '../../geo/accuracy';
import {bearingDeg, distanceM} from '../../geo/sphere';
import type {LatLon} from '../../models/position';
import {useAppSelector} from '../../redux/hooks/hooks';
import {
  selectCurrentFix,
  selectDeclinationDeg,
  selectStaleAgeS,
} from '../../redux/slices/positionSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const ARROW_SIZE = 22;
/** Finer turns cannot be seen at that size. */
const ARROW_STEP_DEG = 5;

interface FiguresProps {
  distance: string;
  bearing: string;
  arrowDeg: number | null;
  stale: boolean;
}

const Figures = memo(({distance, bearing, arrowDeg, stale}: FiguresProps) => (
  <View style={styles.range}>
    <View style={styles.figures}>
      <AppText weight="medium" color={stale ? 'muted' : 'text'}>
        {distance}
      </AppText>
      <AppText variant="caption" color="muted">
        {bearing}
      </AppText>
    </View>
    <View
      style={[styles.arrow, {transform: [{rotate: `${arrowDeg ?? 0}deg`}]}]}>
      {arrowDeg !== null && <Icon name="navigation-2" size={ARROW_SIZE} />}
    </View>
  </View>
));

/** The only part of a row that follows the fix. */
const WaypointRange = ({to}: {to: LatLon}) => {
  const format = useFormat();
  const fix = useAppSelector(selectCurrentFix);
  const declinationDeg = useAppSelector(selectDeclinationDeg);
  const stale = useAppSelector(selectStaleAgeS) !== null;
  const awayM = fix && distanceM(fix, to);
  // Inside the fix's own error, a bearing would be noise.
  const trueDeg =
    fix && awayM! > workingAccuracyM(fix) ? bearingDeg(fix, to) : null;

  return (
    <Figures
      distance={format.distance(awayM).text}
      bearing={format.direction(trueDeg, declinationDeg).text}
      arrowDeg={
        trueDeg && Math.round(trueDeg / ARROW_STEP_DEG) * ARROW_STEP_DEG
      }
      stale={stale}
    />
  );
};

const styles = StyleSheet.create({
  range: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginStart: 'auto',
  },
  figures: {alignItems: 'flex-end'},
  arrow: {width: ARROW_SIZE, height: ARROW_SIZE},
});

export default WaypointRange;

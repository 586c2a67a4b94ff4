import type {TrackTotals} from '../../models/track';

export const NO_TOTALS: TrackTotals = {
  distanceM: 0,
  movingTimeS: 0,
  elapsedS: 0,
  maxSpeedMps: 0,
};

export const addTotals = (
  first: TrackTotals,
  second: TrackTotals,
): TrackTotals => ({
  distanceM: first.distanceM + second.distanceM,
  movingTimeS: first.movingTimeS + second.movingTimeS,
  elapsedS: first.elapsedS + second.elapsedS,
  maxSpeedMps: Math.max(first.maxSpeedMps, second.maxSpeedMps),
});

/** Over the elapsed time, rests included. Null for a route, which has no times. */
export const averageSpeedMps = ({
  distanceM,
  elapsedS,
}: Pick<TrackTotals, 'distanceM' | 'elapsedS'>) =>
  elapsedS > 0 ? distanceM / elapsedS : null;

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

/** On a short track no speed may have settled, but the maximum is at least the average. */
export const withDistance = (
  {movingTimeS, elapsedS, maxSpeedMps}: Omit<TrackTotals, 'distanceM'>,
  distanceM: number,
): TrackTotals => ({
  distanceM,
  movingTimeS,
  elapsedS,
  maxSpeedMps: Math.max(maxSpeedMps, elapsedS > 0 ? distanceM / elapsedS : 0),
});

/** Over the elapsed time, rests included. Null where times are missing. */
export function averageSpeedMps(totals: TrackTotals): number | null {
  const speedMps = totals.distanceM / totals.elapsedS;
  // An average above the maximum means that only part of the way was timed.
  return speedMps <= totals.maxSpeedMps + 0.01 ? speedMps : null;
}

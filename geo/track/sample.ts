import type {LatLon} from '../../models/position';

/** What the track filters need of a live fix or of a stored point. */
export interface Sample extends LatLon {
  timeMs: number;
  /** Assumed where the source states none. */
  accuracyM: number;
  speedMps: number | null;
  courseDeg: number | null;
}

/** Files seldom state an accuracy. This is a phone's under open sky. */
export const ASSUMED_ACCURACY_M = 5;

export const MOVING_ABOVE_MPS = 0.5;

/** Past this, a fix's speed and course say little about the way since the last one. */
export const SIGNAL_GAP_S = 5;

export const secondsBetween = (
  from: Pick<Sample, 'timeMs'>,
  to: Pick<Sample, 'timeMs'>,
) => (to.timeMs - from.timeMs) / 1000;

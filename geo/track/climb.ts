import type {TrackPoint} from '../../models/track';
import {ASSUMED_ACCURACY_M} from './sample';

/** How far a receiver's smoothed heights wander, in its horizontal accuracies. */
const WANDER_ACCURACIES = 3.5;
/** Less than for a phone, since a file's heights are often a barometer's. */
const ASSUMED_TURN_M = 10;
const MIN_TURN_M = 0.3;
/** A route's heights come from a terrain model, and do not wander. */
const ROUTE_TURN_M = 2;
const SMOOTHING_S_PER_ACCURACY_M = 3;
/** Without a move over the ground, a change of height is all the more likely noise. */
const TURNS_AT_REST = 2;
const LEAP_M = 30;
const MAX_CLIMB_MPS = 10;

/** Some programs write 0 for a height they do not know. A lasting leap is believed in time. */
function isWild({altitudeM, timeMs}: TrackPoint, last: TrackPoint | null) {
  if (timeMs === null || last?.timeMs === null) {
    return false;
  }
  if (!last) {
    return altitudeM === 0;
  }
  const reachM =
    altitudeM === 0
      ? 0
      : (MAX_CLIMB_MPS * Math.abs(timeMs - last.timeMs)) / 1000;
  return Math.abs(altitudeM! - last.altitudeM!) > LEAP_M + reachM;
}

export interface Climb {
  ascentM: number;
  descentM: number;
  highestM: number;
}

/**
 * Ascent and descent from smoothed heights. A top or a bottom counts only once
 * the height has come back from it by more than noise would.
 */
export function createClimbMeter() {
  let heightM: number | null = null;
  let last: TrackPoint | null = null;
  let trend: 'up' | 'down' | null = null;
  let topM = 0;
  let bottomM = 0;
  const climb: Climb = {ascentM: 0, descentM: 0, highestM: -Infinity};

  function reach(nowM: number, turnM: number) {
    if (trend === 'up' ? nowM > topM : nowM - bottomM > turnM) {
      climb.ascentM += nowM - (trend === 'up' ? topM : bottomM);
      trend = 'up';
      topM = nowM;
    } else if (trend === 'down' ? nowM < bottomM : topM - nowM > turnM) {
      climb.descentM += (trend === 'down' ? bottomM : topM) - nowM;
      trend = 'down';
      bottomM = nowM;
    } else if (trend === null) {
      topM = Math.max(topM, nowM);
      bottomM = Math.min(bottomM, nowM);
    }
  }

  return {
    heightM: () => heightM,
    /** Null if no point had a height. */
    climb: () => (heightM === null ? null : climb),

    add(point: TrackPoint, moved: boolean) {
      const {altitudeM, timeMs} = point;
      if (altitudeM === null || isWild(point, last)) {
        return;
      }
      if (heightM === null || point.segment !== last?.segment) {
        heightM = topM = bottomM = altitudeM;
        trend = null;
      } else if (timeMs === null || last.timeMs === null) {
        heightM = altitudeM;
        reach(heightM, ROUTE_TURN_M);
      } else {
        const accuracyM = point.accuracyM || ASSUMED_ACCURACY_M;
        const spanS = Math.abs(timeMs - last.timeMs) / 1000;
        heightM +=
          (altitudeM - heightM) *
          (1 - Math.exp(-spanS / (SMOOTHING_S_PER_ACCURACY_M * accuracyM)));
        const turnM = point.accuracyM
          ? Math.max(WANDER_ACCURACIES * accuracyM, MIN_TURN_M)
          : ASSUMED_TURN_M;
        reach(heightM, moved ? turnM : TURNS_AT_REST * turnM);
      }
      climb.highestM = Math.max(climb.highestM, heightM);
      last = point;
    },
  };
}

import type {LatLon} from '../../models/position';
import {toRadians, wrap180} from '../angles';
import {destination, distanceM} from '../sphere';
import {
  MOVING_ABOVE_MPS,
  secondsBetween,
  SIGNAL_GAP_S,
  type Sample,
} from './sample';

/** A pole held in the hand sways this much, however good the fix. */
const MIN_ACCURACY_M = 0.1;
/** Two fixes taken at rest, long apart, hardly ever differ by more. */
const WANDER_ACCURACIES = 4.5;
/** A receiver's error changes slowly, over about this long. */
const WANDER_S = 65;
/** The fastest that a position carried by speed and course strays at rest. */
const DRIFT_MPS = 0.6;
/** The worse the fix, the more gently it pulls. */
const PULL_S_PER_ACCURACY_M = 4;
/** Bounds the lag behind a receiver whose speed is wrong. */
const LEASH_ACCURACIES = 2;
const PULL_S_PER_JITTER_M = 0.35;
const JITTER_SAMPLES = 20;
/** At rest the noise in the velocity averages out, and the place is held. */
const STILLNESS_S = 5;
const STILL_UNDER_MPS = 0.15;
/** A move that the velocity vouches for need not outgrow a whole rest's wander. */
const UNDER_WAY_ABOVE_MPS = 0.35;
const UNDER_WAY_S_PER_ACCURACY_M = 2.5;

/** A position with as much of the noise taken out as its source allows. */
export interface Place extends LatLon {
  timeMs: number;
  accuracyM: number;
  /** The scatter from fix to fix. Null where speed and course have removed it. */
  jitterM: number | null;
  /** The speed and course have pointed one way for some seconds. */
  underWay: boolean;
}

export const placeOf = (
  {timeMs, accuracyM}: Sample,
  {lat, lon}: LatLon,
  jitterM: number | null = null,
  underWay = false,
): Place => ({
  lat,
  lon,
  timeMs,
  accuracyM: Math.max(accuracyM, MIN_ACCURACY_M),
  jitterM,
  underWay,
});

/** How far apart noise alone could put two places. It grows with the time between them. */
export function noiseBetweenM(from: Place, to: Place): number {
  const spanS = Math.min(
    secondsBetween(from, to),
    to.underWay ? UNDER_WAY_S_PER_ACCURACY_M * to.accuracyM : Infinity,
  );
  const wanderM = WANDER_ACCURACIES * Math.max(from.accuracyM, to.accuracyM);
  const jitterM = to.jitterM ?? from.jitterM;
  return jitterM === null
    ? 1 / (1 / (DRIFT_MPS * spanS) + 1 / wanderM)
    : Math.hypot(wanderM * Math.sqrt(spanS / (spanS + WANDER_S)), jitterM);
}

/** Receivers leave the course out when they are all but still. */
function velocityOf({speedMps, courseDeg}: Sample) {
  if (speedMps !== null && courseDeg !== null) {
    return {speedMps, courseDeg};
  }
  return speedMps !== null && speedMps <= MOVING_ABOVE_MPS
    ? {speedMps: 0, courseDeg: 0}
    : null;
}

/** Keeps this share of a position's offset from the sample. */
function pull(position: LatLon, toward: Sample, share: number): LatLon {
  const kept = Math.min(
    share,
    (LEASH_ACCURACIES * toward.accuracyM) / (distanceM(toward, position) || 1),
  );
  return {
    lat: toward.lat + kept * (position.lat - toward.lat),
    lon: toward.lon + kept * wrap180(position.lon - toward.lon),
  };
}

/** How far the third position is from where the first two point. */
const surpriseM = (first: LatLon, second: LatLon, third: LatLon) =>
  distanceM(third, {
    lat: 2 * second.lat - first.lat,
    lon: second.lon + wrap180(second.lon - first.lon),
  });

/**
 * A receiver's speed and course come from the Doppler shift and are far
 * steadier than its positions. So the place is carried forward by them and
 * pulled gently toward each fix. Without them it only evens out the scatter.
 */
export function createSteadier(first: Sample) {
  let earlier: Sample | null = null;
  let last = first;
  let position: LatLon = first;
  let jitterM = 0;
  let jitterCount = 0;
  let meanEastMps = 0;
  let meanNorthMps = 0;
  const meanSpeedMps = () => Math.hypot(meanEastMps, meanNorthMps);

  function reckon(sample: Sample, spanS: number): LatLon | null {
    const velocity = velocityOf(sample);
    // A lone speed has had nothing to be checked against.
    if (!velocity || last.speedMps === null || spanS > SIGNAL_GAP_S) {
      return null;
    }
    const {speedMps, courseDeg} = velocity;
    const course = toRadians(courseDeg);
    const weight = 1 - Math.exp(-spanS / STILLNESS_S);
    meanEastMps += weight * (speedMps * Math.sin(course) - meanEastMps);
    meanNorthMps += weight * (speedMps * Math.cos(course) - meanNorthMps);
    if (meanSpeedMps() < STILL_UNDER_MPS) {
      return pull(position, sample, 1);
    }
    return pull(
      destination(position, courseDeg, speedMps * spanS),
      sample,
      Math.exp(-spanS / (PULL_S_PER_ACCURACY_M * sample.accuracyM)),
    );
  }

  function smooth(sample: Sample, spanS: number): LatLon {
    if (earlier && secondsBetween(earlier, sample) <= SIGNAL_GAP_S) {
      // A sharp turn is a surprise too, but noise cannot be larger than this.
      const scatterM = Math.min(
        surpriseM(earlier, last, sample),
        WANDER_ACCURACIES * sample.accuracyM,
      );
      jitterCount = Math.min(jitterCount + 1, JITTER_SAMPLES);
      jitterM += (scatterM - jitterM) / jitterCount;
    }
    return pull(
      position,
      sample,
      Math.exp(-spanS / (PULL_S_PER_JITTER_M * jitterM)),
    );
  }

  return function steady(sample: Sample): Place {
    const spanS = secondsBetween(last, sample);
    const reckoned = reckon(sample, spanS);
    position = reckoned ?? smooth(sample, spanS);
    earlier = last;
    last = sample;
    return reckoned
      ? placeOf(sample, position, null, meanSpeedMps() > UNDER_WAY_ABOVE_MPS)
      : placeOf(sample, position, jitterM);
  };
}

import type {LatLon} from '../../models/position';
import {toDegrees, toRadians, wrap180} from '../angles';
import {bearingDeg, destination, distanceM} from '../sphere';
import {
  MOVING_ABOVE_MPS,
  secondsBetween,
  SIGNAL_GAP_S,
  type Sample,
} from './sample';

/** A pole held in the hand sways this much, however good the fix. */
const MIN_ACCURACY_M = 0.1;
/** Two fixes taken at rest, long apart, hardly ever differ by more. */
const WANDER_ACCURACIES = 3.8;
/** A receiver's error changes slowly, over about this long. */
const WANDER_S = 45;
/** The fastest that a position carried by speed and course strays at rest. */
const DRIFT_MPS = 0.6;
/** The worse the fix, the more gently it pulls. */
const PULL_S_PER_ACCURACY_M = 4;
/** Bounds the lag behind a receiver whose speed is wrong. */
const LEASH_ACCURACIES = 2;
const JITTER_SAMPLES = 20;

/** A position with as much of the noise taken out as its source allows. */
export interface Place extends LatLon {
  timeMs: number;
  accuracyM: number;
  /** The scatter from fix to fix. Null where speed and course have removed it. */
  jitterM: number | null;
}

/** How far apart noise alone could put two places. It grows with the time between them. */
export function noiseBetweenM(from: Place, to: Place): number {
  const spanS = secondsBetween(from, to);
  const wanderM = WANDER_ACCURACIES * Math.max(from.accuracyM, to.accuracyM);
  const jitterM = to.jitterM ?? from.jitterM;
  return jitterM === null
    ? 1 / (1 / (DRIFT_MPS * spanS) + 1 / wanderM)
    : Math.hypot(wanderM * Math.sqrt(spanS / (spanS + WANDER_S)), 2 * jitterM);
}

/** Receivers leave the course out when they are all but still. */
function velocityOf({speedMps, courseDeg}: Sample) {
  if (speedMps === null) {
    return null;
  }
  if (courseDeg === null) {
    return speedMps > MOVING_ABOVE_MPS ? null : {east: 0, north: 0};
  }
  const course = toRadians(courseDeg);
  return {
    east: speedMps * Math.sin(course),
    north: speedMps * Math.cos(course),
  };
}

/** Dead reckoning from one sample to the next. Null without speed and course. */
function carry(position: LatLon, from: Sample, to: Sample): LatLon | null {
  const spanS = secondsBetween(from, to);
  const after = velocityOf(to);
  if (!after || spanS > SIGNAL_GAP_S) {
    return null;
  }
  const before = velocityOf(from) ?? after;
  const east = (before.east + after.east) / 2;
  const north = (before.north + after.north) / 2;
  return destination(
    position,
    toDegrees(Math.atan2(east, north)),
    Math.hypot(east, north) * spanS,
  );
}

function pull(position: LatLon, toward: Sample, spanS: number): LatLon {
  const kept = Math.exp(-spanS / (PULL_S_PER_ACCURACY_M * toward.accuracyM));
  return destination(
    toward,
    bearingDeg(toward, position),
    Math.min(
      distanceM(toward, position) * kept,
      LEASH_ACCURACIES * toward.accuracyM,
    ),
  );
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
 * pulled gently toward each fix. Without them it is the fix itself.
 */
export function createSteadier() {
  let earlier: Sample | null = null;
  let last: Sample | null = null;
  let position: LatLon | null = null;
  let jitterM = 0;
  let jitterCount = 0;

  return function steady(sample: Sample): Place {
    const accuracyM = Math.max(sample.accuracyM, MIN_ACCURACY_M);
    const carried = last && position && carry(position, last, sample);
    position =
      last && carried
        ? pull(carried, sample, secondsBetween(last, sample))
        : sample;
    if (
      !carried &&
      last &&
      earlier &&
      secondsBetween(earlier, sample) <= SIGNAL_GAP_S
    ) {
      // A sharp turn is a surprise too, but noise cannot be larger than this.
      const scatterM = Math.min(
        surpriseM(earlier, last, sample),
        WANDER_ACCURACIES * sample.accuracyM,
      );
      jitterCount = Math.min(jitterCount + 1, JITTER_SAMPLES);
      jitterM += (scatterM - jitterM) / jitterCount;
    }
    earlier = last;
    last = sample;
    return {
      lat: position.lat,
      lon: position.lon,
      timeMs: sample.timeMs,
      accuracyM,
      jitterM: carried ? null : jitterM,
    };
  };
}

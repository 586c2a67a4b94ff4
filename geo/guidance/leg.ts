import type {Fix, LatLon} from '../../models/position';
import {toRadians} from '../angles';
import {bearingDeg, distanceM, EARTH_RADIUS_M} from '../sphere';

const COURSE_ABOVE_MPS = 1.2;
const COMPASS_BELOW_MPS = 0.8;
const ETA_ABOVE_MPS = 0.5;
/** A leg begun at its own end, as after marking a place, points wherever the noise does. */
const SHORTEST_LEG_M = 20;

export type ArrowReference = 'compass' | 'course';

type Motion = Pick<Fix, 'speedMps' | 'courseDeg'>;

/** The gap between the two speeds stops the arrow flipping at a slow walk. */
export function nextArrowReference(
  present: ArrowReference,
  {speedMps, courseDeg}: Motion,
): ArrowReference {
  if (speedMps === null || courseDeg === null || speedMps < COMPASS_BELOW_MPS) {
    return 'compass';
  }
  return speedMps > COURSE_ABOVE_MPS ? 'course' : present;
}

/** At rest, speed is only noise and gives no ETA. */
export const etaS = (remainingM: number, {speedMps}: Motion) =>
  speedMps !== null && speedMps > ETA_ABOVE_MPS ? remainingM / speedMps : null;

/** Distance from the great circle of a leg; positive to the right of it. */
export function crossTrackM(
  legStart: LatLon,
  target: LatLon,
  position: LatLon,
): number | null {
  if (distanceM(legStart, target) < SHORTEST_LEG_M) {
    return null;
  }
  const arc = distanceM(legStart, position) / EARTH_RADIUS_M;
  const offCourse = toRadians(
    bearingDeg(legStart, position) - bearingDeg(legStart, target),
  );
  return EARTH_RADIUS_M * Math.asin(Math.sin(arc) * Math.sin(offCourse));
}

/** The part of the speed that closes on the target; negative when leaving it. */
export const speedMadeGoodMps = (
  {speedMps, courseDeg}: Motion,
  targetBearingDeg: number,
) =>
  speedMps === null || courseDeg === null
    ? null
    : speedMps * Math.cos(toRadians(courseDeg - targetBearingDeg));

export function sideToSteer(rightOfLegM: number, accuracyM: number) {
  if (Math.abs(rightOfLegM) <= accuracyM) {
    return 'neither';
  }
  return rightOfLegM > 0 ? 'left' : 'right';
}

import {toDegrees, wrap360} from '../../geo/angles';
import type {Heading, HeadingAccuracy} from '../../models/position';
import type {RawAttitude, RawHeading} from './phoneSensors';

export type MagneticHeading = Omit<Heading, 'trueDeg'>;

/** The largest error that still counts as low, medium and high accuracy. */
const ERROR_LIMITS_DEG = [45, 25, 15];

const accuracyOf = (errorDeg: number) =>
  ERROR_LIMITS_DEG.filter(limit => errorDeg <= limit).length as HeadingAccuracy;

export function fromCoreLocation({
  magneticDeg,
  errorDeg,
}: RawHeading): MagneticHeading | null {
  return magneticDeg >= 0
    ? {
        magneticDeg: wrap360(magneticDeg),
        accuracy: errorDeg === null ? 0 : accuracyOf(errorDeg),
      }
    : null;
}

/**
 * The way the user faces: where the top of the picture would point if the phone
 * were laid flat by the shortest turn. That is the top edge of a flat phone and
 * the back of an upright one, with no jump on the way between.
 */
export function fromAttitude({
  rotationMatrix,
  displayQuarterTurns,
  errorDeg,
  sensorStatus,
}: RawAttitude): MagneticHeading | null {
  const [rightEast = NaN, topEast = NaN, , rightNorth = NaN, topNorth = NaN] =
    rotationMatrix;
  const magneticDeg = wrap360(
    toDegrees(Math.atan2(topEast - rightNorth, rightEast + topNorth)) +
      90 * displayQuarterTurns,
  );
  const accuracy = Math.min(
    Math.max(0, sensorStatus),
    accuracyOf(errorDeg ?? 0),
  ) as HeadingAccuracy;
  return Number.isNaN(magneticDeg) ? null : {magneticDeg, accuracy};
}

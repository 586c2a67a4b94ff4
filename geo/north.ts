import {magvar, MODEL_EPOCH} from 'magvar';
import type {Fix} from '../models/position';
import {DAY_MS} from '../models/time';

const MEAN_YEAR_MS = 365.2425 * DAY_MS;

/** How far magnetic north lies east of true north, by the World Magnetic Model 2025. */
export function declinationDeg(
  {lat, lon, altitudeM}: Pick<Fix, 'lat' | 'lon' | 'altitudeM'>,
  timeMs: number,
): number {
  // A date before the model's comes from a clock that has lost its setting.
  const year = Math.max(MODEL_EPOCH, 1970 + timeMs / MEAN_YEAR_MS);
  return magvar(lat, lon, (altitudeM ?? 0) / 1000, year);
}

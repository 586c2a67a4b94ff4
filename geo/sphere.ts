import type {LatLon} from '../models/position';
import {toDegrees, toRadians, wrap180, wrap360} from './angles';

/** The IUGG mean radius. */
export const EARTH_RADIUS_M = 6371008.8;

// Without a JIT, looking up Math and calling toRadians would be much of a distance's time.
const {asin, atan2, cos, hypot, min, sin, sqrt} = Math;
const RADIANS_PER_DEG = toRadians(1);

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = sin(((to.lat - from.lat) * RADIANS_PER_DEG) / 2);
  const sinHalfLon = sin(((to.lon - from.lon) * RADIANS_PER_DEG) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    cos(from.lat * RADIANS_PER_DEG) *
      cos(to.lat * RADIANS_PER_DEG) *
      sinHalfLon *
      sinHalfLon;
  // Rounding can lift antipodes just above 1, where asin is NaN.
  return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine)));
}

/** Initial great-circle bearing from true north, 0 ≤ x < 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonChange = toRadians(to.lon - from.lon);
  const east = sin(lonChange) * cos(toLat);
  const north =
    cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lonChange);
  return wrap360(toDegrees(atan2(east, north)));
}

/** Where a great circle that sets out on a true bearing leads. */
export function destination(
  from: LatLon,
  trueBearingDeg: number,
  rangeM: number,
): LatLon {
  const arc = rangeM / EARTH_RADIUS_M;
  const bearing = toRadians(trueBearingDeg);
  const lat = toRadians(from.lat);
  // As a unit vector, which stays exact near the poles where asin does not.
  const north = sin(arc) * cos(bearing);
  const x = cos(lat) * cos(arc) - sin(lat) * north;
  const y = sin(arc) * sin(bearing);
  const z = sin(lat) * cos(arc) + cos(lat) * north;
  return {
    lat: toDegrees(atan2(z, hypot(x, y))),
    lon: wrap180(from.lon + toDegrees(atan2(y, x))),
  };
}

/** From the centre of a sphere, with z toward its north pole. */
export type Vector = [x: number, y: number, z: number];

export function toVector({lat, lon}: LatLon, radius: number): Vector {
  const fromAxis = radius * cos(toRadians(lat));
  return [
    fromAxis * cos(toRadians(lon)),
    fromAxis * sin(toRadians(lon)),
    radius * sin(toRadians(lat)),
  ];
}

import type {LatLon} from '../models/position';
import {toDegrees, toRadians, wrap180, wrap360} from './angles';

/** The IUGG mean radius. */
export const EARTH_RADIUS_M = 6371008.8;

// Without a JIT, calling toRadians would be a quarter of a distance's time.
const RADIANS_PER_DEG = toRadians(1);

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEG) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEG) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(from.lat * RADIANS_PER_DEG) *
      Math.cos(to.lat * RADIANS_PER_DEG) *
      sinHalfLon *
      sinHalfLon;
  // Rounding can lift antipodes just above 1, where asin is NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing from true north, 0 ≤ x < 360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonChange = toRadians(to.lon - from.lon);
  const east = Math.sin(lonChange) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonChange);
  return wrap360(toDegrees(Math.atan2(east, north)));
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
  const north = Math.sin(arc) * Math.cos(bearing);
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * north;
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * north;
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: wrap180(from.lon + toDegrees(Math.atan2(y, x))),
  };
}

/** From the centre of a sphere, with z toward its north pole. */
export type Vector = [x: number, y: number, z: number];

export function toVector({lat, lon}: LatLon, radius: number): Vector {
  const fromAxis = radius * Math.cos(toRadians(lat));
  return [
    fromAxis * Math.cos(toRadians(lon)),
    fromAxis * Math.sin(toRadians(lon)),
    radius * Math.sin(toRadians(lat)),
  ];
}

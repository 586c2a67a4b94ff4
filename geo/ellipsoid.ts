import {Geodesic} from 'geographiclib-geodesic';
import type {LatLon} from '../models/position';
import {wrap360} from './angles';

/** The shortest line between two points on WGS84. */
interface GeodesicLeg {
  distanceM: number;
  /** At the start, from true north, 0 ≤ x < 360. */
  bearingDeg: number;
}

// The library types every result as optional, but gives these unless told not to.

/** The inverse problem. */
export function geodesicBetween(from: LatLon, to: LatLon): GeodesicLeg {
  const {s12, azi1} = Geodesic.WGS84.Inverse(
    from.lat,
    from.lon,
    to.lat,
    to.lon,
  );
  return {distanceM: s12!, bearingDeg: wrap360(azi1!)};
}

/** The direct problem. */
export function geodesicEnd(from: LatLon, leg: GeodesicLeg): LatLon {
  const {lat2, lon2} = Geodesic.WGS84.Direct(
    from.lat,
    from.lon,
    leg.bearingDeg,
    leg.distanceM,
  );
  return {lat: lat2!, lon: lon2!};
}

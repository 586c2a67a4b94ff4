import {Geodesic} from 'geographiclib-geodesic';
import type {LatLon} from '../models/position';
import {crossesItself, distinctCorners} from './outline';
import {EARTH_RADIUS_M} from './sphere';

/** A figure on the sphere that the app measures on, and the same on WGS84. */
export interface Measured {
  sphere: number;
  ellipsoid: number;
}

type AreaResult =
  | {areaM2: Measured; perimeterM: Measured}
  | {problem: 'tooFewCorners' | 'crossesItself'};

const SPHERE = new Geodesic.Geodesic(EARTH_RADIUS_M, 0);

function trace(earth: typeof SPHERE, vertices: LatLon[], open: boolean) {
  const figure = earth.Polygon(open);
  vertices.forEach(({lat, lon}) => figure.AddPoint(lat, lon));
  // Signed, so that a clockwise outline is not taken for the rest of the earth.
  const {perimeter, area = 0} = figure.Compute(false, true);
  return {lengthM: perimeter, areaM2: Math.abs(area)};
}

export const measurePathM = (vertices: LatLon[]): Measured => ({
  sphere: trace(SPHERE, vertices, true).lengthM,
  ellipsoid: trace(Geodesic.WGS84, vertices, true).lengthM,
});

export function measureArea(vertices: LatLon[]): AreaResult {
  const corners = distinctCorners(vertices);
  if (corners.length < 3) {
    return {problem: 'tooFewCorners'};
  }
  if (crossesItself(corners)) {
    return {problem: 'crossesItself'};
  }
  const sphere = trace(SPHERE, corners, false);
  const ellipsoid = trace(Geodesic.WGS84, corners, false);
  return {
    areaM2: {sphere: sphere.areaM2, ellipsoid: ellipsoid.areaM2},
    perimeterM: {sphere: sphere.lengthM, ellipsoid: ellipsoid.lengthM},
  };
}

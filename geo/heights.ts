import {BAND_LOADERS} from '../generated/geoid';
import type {Fix, LatLon} from '../models/position';
import {bandOf, heightInBandM} from './geoidGrid';

const loadedBands: (string | undefined)[] = [];

/** Loads the part of EGM96 that covers a position. */
export async function loadGeoid({lat}: LatLon): Promise<void> {
  const band = bandOf(lat);
  loadedBands[band] ??= (await BAND_LOADERS[band]?.())?.nodes;
}

/** Sea level above the WGS84 ellipsoid. Null until `loadGeoid` has covered the place. */
export function geoidHeightM(position: LatLon): number | null {
  const nodes = loadedBands[bandOf(position.lat)];
  return nodes === undefined ? null : heightInBandM(nodes, position);
}

/**
 * Receivers' own geoid tables are metres apart, so their sea-level figure
 * stands only where the ellipsoidal height is unknown.
 */
export function withEgm96Altitude(fix: Fix): Fix {
  if (fix.ellipsoidalHeightM === null) {
    return fix;
  }
  const geoidM = geoidHeightM(fix);
  return {
    ...fix,
    altitudeM: geoidM === null ? null : fix.ellipsoidalHeightM - geoidM,
  };
}

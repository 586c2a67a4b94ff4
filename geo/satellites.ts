import {CONSTELLATIONS, type SatelliteStatus} from '../models/position';

export type SatelliteId = Pick<SatelliteStatus, 'constellation' | 'svid'>;

const LISTING_ORDER = [...CONSTELLATIONS, 'SBAS'];

/** One number per satellite, rising in the order in which they are listed. */
export const satelliteKey = ({constellation, svid}: SatelliteId) =>
  LISTING_ORDER.indexOf(constellation) * 1000 + svid;

/** Receivers write zeros for a place or a strength that they do not know. */
function withoutPlaceholders(signal: SatelliteStatus): SatelliteStatus {
  const {elevationDeg, azimuthDeg, cn0DbHz} = signal;
  const placed =
    Boolean(elevationDeg || azimuthDeg) &&
    Math.abs(elevationDeg ?? 0) <= 90 &&
    Math.abs(azimuthDeg ?? 0) <= 360;
  return {
    constellation: signal.constellation,
    svid: signal.svid,
    elevationDeg: placed ? elevationDeg : null,
    azimuthDeg: placed && azimuthDeg !== null ? (azimuthDeg + 360) % 360 : null,
    cn0DbHz: (cn0DbHz ?? 0) > 0 ? cn0DbHz : null,
    usedInFix: signal.usedInFix,
  };
}

/** One entry per satellite: used if any of its signals is, at the strongest. */
export function mergeSignals(signals: SatelliteStatus[]): SatelliteStatus[] {
  const satellites = new Map<number, SatelliteStatus>();
  for (const signal of signals.map(withoutPlaceholders)) {
    const key = satelliteKey(signal);
    const known = satellites.get(key);
    if (known) {
      known.elevationDeg ??= signal.elevationDeg;
      known.azimuthDeg ??= signal.azimuthDeg;
      known.cn0DbHz = Math.max(known.cn0DbHz ?? 0, signal.cn0DbHz ?? 0) || null;
      known.usedInFix ||= signal.usedInFix;
    } else {
      satellites.set(key, signal);
    }
  }
  return [...satellites].sort((a, b) => a[0] - b[0]).map(entry => entry[1]);
}

import {mergeSignals} from '../../geo/satellites';
import type {Constellation, SatelliteStatus} from '../../models/position';
import type {RawSignal} from './phoneSensors';

/** By GnssStatus.CONSTELLATION_*. */
const CONSTELLATION_TYPES: Record<number, Constellation> = {
  1: 'GPS',
  2: 'SBAS',
  3: 'GLONASS',
  4: 'QZSS',
  5: 'BeiDou',
  6: 'Galileo',
  7: 'NavIC',
};

export const toSatellites = (signals: RawSignal[]): SatelliteStatus[] =>
  mergeSignals(
    signals.flatMap(signal => {
      const constellation = CONSTELLATION_TYPES[signal.constellationType];
      const {svid, elevationDeg, azimuthDeg, cn0DbHz, usedInFix} = signal;
      return constellation
        ? {constellation, svid, elevationDeg, azimuthDeg, cn0DbHz, usedInFix}
        : [];
    }),
  );

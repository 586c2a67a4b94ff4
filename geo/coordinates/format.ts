import type {LatLon} from '../../models/position';
import type {CoordinateFormat} from '../../models/settings';
import {formatDegrees} from './degrees/format';
import {formatMgrs} from './mgrs';
import {formatUtm} from './utm';

// The last digit of each is worth between 0.1 and 1 m.
const DECIMALS = {DD: 6, DDM: 4, DMS: 2, UTM: 0};

export interface CoordinateOptions {
  /** Two more decimals, for a survey-grade position. MGRS stays at the metre. */
  precise?: boolean;
}

/** Null for UTM and MGRS north of 84° N and south of 80° S. */
export const formatCoordinate = (
  position: LatLon,
  format: CoordinateFormat,
  {precise}: CoordinateOptions = {},
) => withExtraDecimals(position, format, precise ? 2 : 0);

export function withExtraDecimals(
  position: LatLon,
  format: CoordinateFormat,
  extra: number,
): string | null {
  if (format === 'MGRS') {
    return formatMgrs(position);
  }
  const decimals = DECIMALS[format] + extra;
  return format === 'UTM'
    ? formatUtm(position, decimals)
    : formatDegrees(position, format, decimals);
}

import type {LatLon} from '../../models/position';
import type {CoordinateFormat} from '../../models/settings';
import {distanceM} from '../sphere';
import {formatCoordinate, withExtraDecimals} from './format';
import {parseCoordinate, type ParsedCoordinate} from './parse';

const EXACT_M = 1e-6;

/**
 * A stored position as the text of a field, and what that text stands for. It is
 * in degrees beyond the grid, and keeps typed decimals down to the millimetre.
 */
export function editableCoordinate(
  position: LatLon,
  format: CoordinateFormat,
  surveyGrade: boolean,
): {text: string; reading: ParsedCoordinate} {
  const rounded = formatCoordinate(position, format, {precise: surveyGrade});
  if (!rounded) {
    return editableCoordinate(position, 'DD', surveyGrade);
  }
  const isExact = (text: string | null) => {
    const readBack = text && parseCoordinate(text).position;
    return readBack && distanceM(position, readBack) < EXACT_M;
  };
  const typed = (surveyGrade ? [] : [0, 2, 3])
    .map(extra => withExtraDecimals(position, format, extra))
    .find(isExact);
  return {
    text: typed ?? rounded,
    reading: {position, format, offers: []},
  };
}

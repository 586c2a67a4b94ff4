import type {LatLon} from '../../models/position';
import type {CoordinateFormat} from '../../models/settings';
import {distanceM} from '../sphere';
import {formatCoordinate} from './format';
import {parseCoordinate, type ParsedCoordinate} from './parse';

const EXACT_M = 1e-6;

/**
 * A stored position as the text of a field, and what that text stands for. It is
 * in degrees beyond the grid, and has the extra decimals if it was typed with them.
 */
export function editableCoordinate(
  position: LatLon,
  format: CoordinateFormat,
  surveyGrade: boolean,
): {text: string; reading: ParsedCoordinate} {
  const plain = formatCoordinate(position, format);
  const precise = formatCoordinate(position, format, {precise: true});
  if (!plain || !precise) {
    return editableCoordinate(position, 'DD', surveyGrade);
  }
  const isExact = (text: string) => {
    const readBack = parseCoordinate(text).position;
    return readBack !== null && distanceM(position, readBack) < EXACT_M;
  };
  return {
    text:
      surveyGrade || (isExact(precise) && !isExact(plain)) ? precise : plain,
    reading: {position, format, offers: []},
  };
}

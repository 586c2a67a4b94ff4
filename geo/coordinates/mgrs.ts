import type {LatLon} from '../../models/position';
import {gridZoneName, onGrid} from './grid';
import {SQUARE_M, squareName} from './squares';

/** "33U XP 05004 44996", or with six digits "33U XP 050 449". */
export function formatMgrs(position: LatLon, digits = 10): string | null {
  const point = onGrid(position);
  const inSquare = (metres: number) =>
    String(Math.floor(metres) % SQUARE_M)
      .padStart(5, '0')
      .slice(0, digits / 2);
  return (
    point &&
    `${gridZoneName(point)} ${squareName(point)} ${inSquare(point.eastingM)} ${inSquare(point.northingM)}`
  );
}

import type {LatLon} from '../../models/position';
import {gridZoneName, onGrid} from './grid';

/** "33U 605004 5344996", truncated as a grid reference is. */
export function formatUtm(position: LatLon, decimals: number): string | null {
  const point = onGrid(position);
  const scale = 10 ** decimals;
  const truncated = (metres: number) =>
    (Math.floor(metres * scale) / scale).toFixed(decimals);
  return (
    point &&
    `${gridZoneName(point)} ${truncated(point.eastingM)} ${truncated(point.northingM)}`
  );
}

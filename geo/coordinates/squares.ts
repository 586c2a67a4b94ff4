import {forward} from 'mgrs';
import {unproject, type GridPoint} from './grid';

export const SQUARE_M = 100_000;
/** Row letters repeat every 2,000 km. */
const ROW_COUNT = 20;
// One in each of the eight columns, all inside the zone at the equator.
const COLUMN_EASTINGS_KM = [190, 250, 350, 450, 550, 650, 750, 810];

const lettersByZone = new Map<number, {columns: string; rows: string}>();

/**
 * The metres of mgrs can be one out, which at a square's edge is the wrong
 * square. So it is asked for a zone's letters well away from any edge.
 */
function lettersOf(zone: number) {
  let letters = lettersByZone.get(zone);
  if (!letters) {
    const squareAt = (eastingM: number, row: number) => {
      const northingM = (row + 0.5) * SQUARE_M;
      const {lat, lon} = unproject({zone, south: false, eastingM, northingM});
      return forward([lon, lat], 0).slice(-2);
    };
    letters = {
      columns: COLUMN_EASTINGS_KM.map(km => squareAt(km * 1000, 0)[0]).join(''),
      rows: Array.from(
        {length: ROW_COUNT},
        (_, row) => squareAt(550_000, row)[1],
      ).join(''),
    };
    lettersByZone.set(zone, letters);
  }
  return letters;
}

/** The two letters of the 100 km square that a point lies in. */
export function squareName({zone, eastingM, northingM}: GridPoint): string {
  const {columns, rows} = lettersOf(zone);
  return (
    columns.charAt(Math.floor(eastingM / SQUARE_M) - 1) +
    rows.charAt(Math.floor(northingM / SQUARE_M) % ROW_COUNT)
  );
}

import {isOnEarth, type LatLon} from '../../models/position';

type Field = string | undefined;

const LARGEST_VALUE = 1e6;

/** An empty or garbled field is null, never 0. */
export function decimal(field: Field = ''): number | null {
  const value = +field;
  return Math.abs(value) < LARGEST_VALUE && (value !== 0 || field.includes('0'))
    ? value
    : null;
}

export function notNegative(field: Field): number | null {
  const value = decimal(field);
  return value !== null && value >= 0 ? value : null;
}

/** For figures that cannot be 0, which receivers write when they have none. */
export const positive = (field: Field) => notNegative(field) || null;

/** Without a solution, receivers write 0, 99.9 or more. */
export function dop(field: Field): number | null {
  const value = positive(field);
  return value !== null && value < 99 ? value : null;
}

export function directionDeg(field: Field): number | null {
  const value = notNegative(field);
  return value !== null && value <= 360 ? value % 360 : null;
}

/** `4807.038`, `S` is −48.1173. */
function angleDeg(field: Field, letter: Field, plus: string, minus: string) {
  const value = notNegative(field);
  if (value === null || (letter !== plus && letter !== minus)) {
    return NaN;
  }
  const degrees = Math.floor(value / 100);
  const minutes = value - degrees * 100;
  const sizeDeg = minutes <= 60 ? degrees + minutes / 60 : NaN;
  return letter === minus ? 0 - sizeDeg : sizeDeg;
}

/** From four fields in a row. Zeros stand for no position. */
export function latLon(fields: Field[], first: number): LatLon | null {
  const lat = angleDeg(fields[first], fields[first + 1], 'N', 'S');
  const lon = angleDeg(fields[first + 2], fields[first + 3], 'E', 'W');
  return isOnEarth(lat, lon) && (lat || lon) ? {lat, lon} : null;
}

/** `hhmmss.ss`, since midnight UTC. */
export function timeOfDayMs(field: Field = ''): number | null {
  const parts = /^([01]\d|2[0-3])([0-5]\d)((?:[0-5]\d|60)(?:\.\d*)?)$/.exec(
    field,
  );
  return (
    parts &&
    Math.round(
      (Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3])) *
        1000,
    )
  );
}

/** Midnight UTC of `ddmmyy` or `ddmmyyyy`. */
export function dateMs(field: Field = ''): number | null {
  const parts = /^(\d\d)(0[1-9]|1[0-2])((?:19|20)?\d\d)$/.exec(field);
  if (!parts) {
    return null;
  }
  const day = Number(parts[1]);
  const year = Number(parts[3]);
  // GPS time began in 1980.
  const century = year < 80 ? 2000 : year < 100 ? 1900 : 0;
  const midnightMs = Date.UTC(century + year, Number(parts[2]) - 1, day);
  return new Date(midnightMs).getUTCDate() === day ? midnightMs : null;
}

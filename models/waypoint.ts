import type {Fix, LatLon} from './position';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SYMBOL_LENGTH = 200;

/** The symbols on offer. An imported waypoint may carry any other text. */
export const WAYPOINT_SYMBOLS = [
  'pin',
  'flag',
  'survey',
  'summit',
  'camp',
  'water',
  'shelter',
  'car',
  'anchor',
  'fishing',
  'danger',
  'firstAid',
] as const;

export type WaypointSymbol = (typeof WAYPOINT_SYMBOLS)[number];

export const DEFAULT_SYMBOL: WaypointSymbol = 'pin';

/** How good the fix was that a waypoint was taken from. */
export interface FixQuality extends Pick<
  Fix,
  | 'hAccM'
  | 'vAccM'
  | 'fixType'
  | 'hdop'
  | 'vdop'
  | 'pdop'
  | 'satellitesUsed'
  | 'ellipsoidalHeightM'
  | 'correctionAgeS'
  | 'time'
> {
  /** Already taken off both heights. */
  antennaHeightM: number;
  /** More than one for an averaged point. */
  fixCount: number;
}

export interface Waypoint extends LatLon {
  id: string;
  name: string;
  /** Above sea level. */
  altitudeM: number | null;
  notes: string;
  symbol: string;
  createdAt: string;
  updatedAt: string;
  source: 'gps' | 'manual' | 'map' | 'import';
  quality: FixQuality | null;
}

/** A waypoint before the library has given it an id and its times. */
export type WaypointDraft = Omit<Waypoint, 'id' | 'createdAt' | 'updatedAt'>;

/** Another app's symbol is kept as it came, and drawn as a pin. */
export const drawnSymbol = (symbol: string): WaypointSymbol =>
  WAYPOINT_SYMBOLS.find(known => known === symbol) ?? DEFAULT_SYMBOL;

/** For two versions of one waypoint. */
export const isNewer = (waypoint: Waypoint, other: Waypoint) =>
  Date.parse(waypoint.updatedAt) > Date.parse(other.updatedAt);

import {FIX_TYPES, type LatLon} from '../../models/position';
import type {Track} from '../../models/track';
import type {FixQuality, Waypoint} from '../../models/waypoint';
import {
  isBoolean,
  isCount,
  isNumber,
  isText,
  numberIn,
  oneOf,
  orNull,
  shapeOf,
  type Guards,
} from '../json';

/** As JSON: room for the longest texts with every character as a six-byte escape. */
export const MAX_WAYPOINT_BYTES = 16_000;

export const POSITION: Guards<LatLon> = {
  lat: numberIn(-90, 90),
  lon: numberIn(-180, 180),
};

const isFigure = orNull(isNumber);
const isTime = (value: unknown): value is string =>
  isText(value) && !Number.isNaN(Date.parse(value));

const isQuality = shapeOf<FixQuality>({
  hAccM: isFigure,
  vAccM: isFigure,
  fixType: oneOf(FIX_TYPES),
  hdop: isFigure,
  vdop: isFigure,
  pdop: isFigure,
  satellitesUsed: isFigure,
  ellipsoidalHeightM: isFigure,
  correctionAgeS: isFigure,
  time: isTime,
  antennaHeightM: isNumber,
  fixCount: isNumber,
});

export const isWaypoint = shapeOf<Waypoint>({
  ...POSITION,
  id: isText,
  name: isText,
  altitudeM: isFigure,
  notes: isText,
  symbol: isText,
  createdAt: isTime,
  updatedAt: isTime,
  source: oneOf(['gps', 'manual', 'map', 'import']),
  quality: orNull(isQuality),
});

export const isTrack = shapeOf<Track>({
  id: isText,
  name: isText,
  state: oneOf(['recording', 'paused', 'done']),
  startedAt: orNull(isTime),
  endedAt: orNull(isTime),
  createdAt: isTime,
  pointCount: isCount,
  shownOnMap: isBoolean,
  distanceM: isNumber,
  movingTimeS: isNumber,
  elapsedS: isNumber,
  maxSpeedMps: isNumber,
});

import type {LatLon} from '../../models/position';
import type {Track} from '../../models/track';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SYMBOL_LENGTH,
  type FixQuality,
  type Waypoint,
} from '../../models/waypoint';
import {
  isBoolean,
  isCount,
  isNumber,
  isText,
  numberIn,
  oneOf,
  orNull,
  shapeOf,
  textUpTo,
  type Guards,
} from '../json';

export const POSITION: Guards<LatLon> = {
  lat: numberIn(-90, 90),
  lon: numberIn(-180, 180),
};

const isShortText = textUpTo(40);
const isFigure = orNull(isNumber);
const isTime = (value: unknown): value is string =>
  isShortText(value) && !Number.isNaN(Date.parse(value));

const isQuality = shapeOf<FixQuality>({
  hAccM: isFigure,
  vAccM: isFigure,
  fixType: oneOf(['none', 'gps', 'dgps', 'rtkFixed', 'rtkFloat', 'unknown']),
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
  id: isShortText,
  name: textUpTo(MAX_NAME_LENGTH),
  altitudeM: isFigure,
  notes: textUpTo(MAX_NOTES_LENGTH),
  symbol: textUpTo(MAX_SYMBOL_LENGTH),
  createdAt: isTime,
  updatedAt: isTime,
  source: oneOf(['gps', 'manual', 'map', 'import']),
  quality: orNull(isQuality),
});

export const isTrack = shapeOf<Track>({
  id: isShortText,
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

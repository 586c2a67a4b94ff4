import type {TrackPoint} from '../models/track';
import {FIX_TYPE_NAMES} from './quality';
import {lonLatAltitude} from './values';
import type {LibraryWriter} from './writer';

const comma = (index: number) => (index > 0 ? ',' : '');

const featureHead = (index: number, properties: object, geometry: string) =>
  `${comma(index)}\n{"type":"Feature","properties":${JSON.stringify(properties)},` +
  `"geometry":{"type":"${geometry}","coordinates":[`;

const FEATURE_TAIL = ']}}';

const writePoint = (point: TrackPoint, index: number) =>
  `${comma(index)}[${lonLatAltitude(point)}]`;

export const geoJsonWriter: LibraryWriter = {
  mimeType: 'application/geo+json',
  head: '{"type":"FeatureCollection","features":[',
  waypoint(waypoint, index) {
    const {name, notes, symbol, altitudeM, createdAt, quality} = waypoint;
    const properties = {
      name,
      notes,
      symbol,
      altitudeM,
      createdAt,
      ...(quality && {...quality, fixType: FIX_TYPE_NAMES[quality.fixType]}),
    };
    return (
      featureHead(index, properties, 'Point') +
      lonLatAltitude(waypoint) +
      FEATURE_TAIL
    );
  },
  trackHead: (
    {name, startedAt, endedAt, distanceM, movingTimeS, elapsedS, maxSpeedMps},
    index,
  ) =>
    featureHead(
      index,
      {
        name,
        distanceM,
        ...(startedAt && {
          startedAt,
          endedAt,
          movingTimeS,
          elapsedS,
          maxSpeedMps,
        }),
      },
      'MultiLineString',
    ),
  segmentHead: index => `${comma(index)}[`,
  point: writePoint,
  // A line needs two positions.
  segmentTail: lone => `${lone ? writePoint(lone, 1) : ''}]`,
  trackTail: FEATURE_TAIL,
  tail: '\n]}\n',
};

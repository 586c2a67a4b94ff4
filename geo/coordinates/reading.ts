import type {LatLon} from '../../models/position';
import type {CoordinateFormat} from '../../models/settings';

type Cause =
  // Any format
  | 'empty'
  | 'tooLong'
  | 'unknownText'
  | 'letterAmongDigits'
  | 'severalPositions'
  // Links
  | 'linkWithoutPosition'
  | 'otherDatum'
  // Degrees
  | 'incomplete'
  | 'tooManyNumbers'
  | 'malformedNumber'
  | 'latitude'
  | 'longitude'
  | 'minutes'
  | 'seconds'
  | 'earlyDecimals'
  | 'partsOutOfOrder'
  | 'hemisphereMissing'
  | 'signAgainstHemisphere'
  | 'twoLatitudes'
  | 'twoLongitudes'
  | 'ambiguousOrder'
  | 'ambiguousLetter'
  | 'ambiguousComma'
  | 'ambiguousDash'
  // UTM and MGRS
  | 'zone'
  | 'zoneMissing'
  | 'band'
  | 'bandMissing'
  | 'noSuchGridZone'
  | 'polarGrid'
  | 'metresMissing'
  | 'easting'
  | 'northing'
  | 'outsideBand'
  | 'noSuchSquare'
  | 'digitCount'
  | 'unequalHalves'
  // Short references
  | 'needsPosition'
  | 'noSquareNearby'
  | 'ambiguousSquare';

export interface Problem {
  cause: Cause;
  /** What is at fault, where the cause has such a thing. */
  value: string;
  /** Where it should have been: a band's latitudes, or a square's grid zone. */
  within: string;
}

/** What may have been meant, as text that can be read only one way. */
export interface Suggestion {
  text: string;
  /** Given where the text and the problem do not explain it. */
  reason?: 'southern' | 'swapped';
}

export interface Accepted<Offered = Suggestion> {
  position: LatLon;
  format: CoordinateFormat;
  /** The whole reference that a short one was completed to. */
  completed?: string;
  problem?: undefined;
  offers: Offered[];
}

export interface Refused<Offered = Suggestion> {
  position: null;
  problem: Problem;
  offers: Offered[];
}

export type Reading<Offered = Suggestion> =
  Accepted<Offered> | Refused<Offered>;

export const accept = (
  position: LatLon,
  format: CoordinateFormat,
  offers: Suggestion[] = [],
): Accepted => ({position, format, offers});

export const refuse = (
  cause: Cause,
  value = '',
  {within = '', offers = []}: {within?: string; offers?: Suggestion[]} = {},
): Refused => ({position: null, problem: {cause, value, within}, offers});

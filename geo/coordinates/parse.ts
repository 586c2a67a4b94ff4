import type {LatLon} from '../../models/position';
import {withPlainCharacters} from './plainCharacters';
import {distanceM} from '../sphere';
import {readDegrees} from './degrees/read';
import {readGridReference} from './gridReference';
import {positionTextsInLinks, withoutLinks} from './links';
import {refuse, type Accepted, type Reading, type Suggestion} from './reading';
import {fold} from './words';

/** Room for a message with a long map link in it. */
const MAX_LENGTH = 2000;
/** One place given twice may be a six-digit grid reference in one of them. */
const SAME_PLACE_M = 100;

// The datum, an accuracy and emoji move no position.
const ASIDES =
  /\bWGS[ -]?(?:19)?84\b|(?:±|\+\/-) ?[\d.,]+ ?(?:M|FT)\b|[\u{1f300}-\u{1faff}]|[!?]+$/gu;
// Latin, Cyrillic or Greek.
const O_FOR_ZERO = /[OОΟ]{1,10}(?=[.,]?\d)|\d[.,]?[OОΟ]{1,10}(?![A-Z])/g;

/** A reading that the user may accept with a tap. None is ever applied unasked. */
export interface Offer extends Suggestion {
  position: LatLon;
}

export type ParsedCoordinate = Reading<Offer>;

const isAccepted = (reading: Reading): reading is Accepted =>
  reading.position !== null;

const cleaned = (text: string) =>
  fold(withPlainCharacters(text)).replace(ASIDES, ' ').trim();

function readOne(text: string, near?: LatLon): Reading {
  const onGrid = readGridReference(text, near);
  if (onGrid && (isAccepted(onGrid) || !/[A-Z]/.test(text))) {
    return onGrid;
  }
  // Letters can make degrees look like a grid reference: 12 SUR 77 OESTE.
  const inDegrees = readDegrees(text, near);
  return !onGrid ||
    isAccepted(inDegrees) ||
    inDegrees.problem.cause === 'ambiguousLetter'
    ? inDegrees
    : onGrid;
}

/** Several tellings of a position stand only if they agree. */
function agreed(readings: Accepted[]): Reading | undefined {
  const [first] = readings;
  return first &&
    readings.some(
      ({position}) => distanceM(first.position, position) > SAME_PLACE_M,
    )
    ? refuse('severalPositions')
    : first;
}

/** A copy from Wikipedia gives the place in up to three forms, with " / " between. */
function readRepeated(text: string): Reading | undefined {
  const forms = text.split(' / ');
  const readings = forms.length > 1 ? forms.map(form => readOne(form)) : [];
  // Bare numbers may as well be halves: 48 12.5 / 16 22.4
  return /\d\D*\p{L}/u.test(forms[0]!) && readings.every(isAccepted)
    ? agreed(readings)
    : undefined;
}

function readTyped(text: string, near?: LatLon): Reading {
  const reading = readOne(text, near);
  if (isAccepted(reading)) {
    return reading;
  }
  const withZeros = text.replace(O_FOR_ZERO, slip =>
    slip.replace(/[^\d.,]/g, '0'),
  );
  if (withZeros === text || !isAccepted(readOne(withZeros, near))) {
    return readRepeated(text) ?? reading;
  }
  return refuse('letterAmongDigits', 'O', {offers: [{text: withZeros}]});
}

/** A shared place is often a position and a link, either of which may be unreadable. */
function readMessage(message: string, near?: LatLon): Reading {
  const readings = [
    ...positionTextsInLinks(message).map(found =>
      typeof found === 'string' ? readDegrees(cleaned(found)) : found,
    ),
    readTyped(cleaned(withoutLinks(message)), near),
  ];
  return agreed(readings.filter(isAccepted)) ?? readings[0]!;
}

/** Those that can be read, the nearest first. */
function offersFrom(suggestions: Suggestion[], near?: LatLon): Offer[] {
  const offers = suggestions.flatMap(suggestion => {
    const {position} = readOne(cleaned(suggestion.text), near);
    return position ? {...suggestion, position} : [];
  });
  return near
    ? offers.sort(
        (a, b) => distanceM(near, a.position) - distanceM(near, b.position),
      )
    : offers;
}

/**
 * Reads a typed or pasted position in any of the five formats. `near`, the
 * user's own position, completes short grid references and ranks the offers.
 */
export function parseCoordinate(text: string, near?: LatLon): ParsedCoordinate {
  const plain = withPlainCharacters(text.slice(0, MAX_LENGTH));
  const unfit = text.length > MAX_LENGTH ? 'tooLong' : plain === '' && 'empty';
  const reading = unfit ? refuse(unfit) : readMessage(plain, near);
  return {...reading, offers: offersFrom(reading.offers, near)};
}

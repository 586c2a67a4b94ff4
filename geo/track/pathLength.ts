import {distanceM} from '../sphere';
import {secondsBetween} from './sample';
import {noiseBetweenM, type Place} from './steadying';

/** A bend counts as a corner when it stands out by this share of the noise. */
const CORNER_SHARE_OF_NOISE = 0.5;
/** Long legs along a straight way, since noise lengthens each leg a little. */
const STEPS_PER_LEG = 3;
const MAX_TRAIL_LENGTH = 64;

/** A move too long for noise to explain. */
export interface Step {
  lengthM: number;
  spanS: number;
}

/** The index of the place farthest from the line between two others, if it is far enough. */
function findCorner(from: Place, trail: Place[], to: Place, leastM: number) {
  const lineM = distanceM(from, to);
  let corner = -1;
  let farthestM2 = leastM * leastM;
  for (let index = 0; index < trail.length; index++) {
    const outM = distanceM(from, trail[index]!);
    const backM = distanceM(trail[index]!, to);
    const alongM = (outM * outM - backM * backM + lineM * lineM) / (2 * lineM);
    const offsetM2 =
      alongM > 0 && alongM < lineM
        ? outM * outM - alongM * alongM
        : Math.min(outM, backM) ** 2;
    if (offsetM2 > farthestM2) {
      farthestM2 = offsetM2;
      corner = index;
    }
  }
  return corner;
}

/**
 * The haversine sum over legs that run from corner to corner. Nothing is added
 * until a place has made a step, so a rest adds nothing however long it lasts.
 */
export function createPathLength(start: Place) {
  let closedM = 0;
  let lengthM = 0;
  let legStart = start;
  let stepEnd = start;
  let stepSpanS = 0;
  let stepsInLeg = 0;
  let legNoiseM = 0;
  /** The places since the leg's start, any of which may turn out a corner. */
  let trail: Place[] = [];

  function closeLegAt(end: Place) {
    closedM += distanceM(legStart, end);
    legStart = end;
    trail = trail.filter(place => place.timeMs > end.timeMs);
    stepsInLeg = 1;
  }

  function reach(place: Place) {
    lengthM = Math.max(lengthM, closedM + distanceM(legStart, place));
  }

  function takeStep(place: Place, noiseM: number) {
    legNoiseM = Math.max(legNoiseM, noiseM);
    const corner =
      trail[
        findCorner(legStart, trail, place, CORNER_SHARE_OF_NOISE * legNoiseM)
      ];
    if (corner || ++stepsInLeg > STEPS_PER_LEG) {
      closeLegAt(corner ?? stepEnd);
      legNoiseM = noiseM;
    }
    stepEnd = place;
  }

  return {
    lengthM: () => lengthM,

    add(place: Place): Step | null {
      // A receiver that is still settling moves its fix without anyone moving.
      if (lengthM === 0 && place.accuracyM < 0.7 * stepEnd.accuracyM) {
        legStart = stepEnd = place;
        trail = [];
        return null;
      }
      const movedM = distanceM(stepEnd, place);
      const spanS = secondsBetween(stepEnd, place);
      const noiseM = noiseBetweenM(stepEnd, place);
      const stepped = movedM > noiseM;
      if (stepped) {
        takeStep(place, noiseM);
        stepSpanS = spanS;
      }
      // Until the next step is overdue, the traveller is taken to be under way.
      if (spanS <= 1.5 * stepSpanS) {
        reach(place);
      }
      if (trail.length === MAX_TRAIL_LENGTH) {
        trail = trail.filter((_, index) => index % 2 === 1);
      }
      trail.push(place);
      return stepped ? {lengthM: movedM, spanS} : null;
    },
  };
}

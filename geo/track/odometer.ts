import type {TrackTotals} from '../../models/track';
import {createPathLength, type Step} from './pathLength';
import {
  MOVING_ABOVE_MPS,
  secondsBetween,
  SIGNAL_GAP_S,
  type Sample,
} from './sample';
import {createSteadier, placeOf} from './steadying';
import {addTotals, NO_TOTALS, withDistance} from './totals';

/** A speed worked out from positions needs a stretch this long to be steady. */
const SPEED_STRETCH_ACCURACIES = 8;
const SPEED_STRETCH_S = 4.5;
/** A reported speed is a spike if it is this much above the one before. */
const SPEED_SPIKE_MPS = 1;

function createSegmentMeter(first: Sample) {
  const steady = createSteadier(first);
  const path = createPathLength(placeOf(first, first));
  let last = first;
  let maxSpeedMps = 0;
  let movingTimeS = 0;
  /** Time without a reported speed, which the next step will judge. */
  let unjudgedS = 0;
  let paceMps = 0;
  let stretchM = 0;
  let stretchS = 0;

  function judgeByPositions({lengthM, spanS}: Step, accuracyM: number) {
    if (lengthM / spanS > MOVING_ABOVE_MPS) {
      movingTimeS += unjudgedS;
    } else if (paceMps > MOVING_ABOVE_MPS) {
      // A step with a rest in it was made at the pace of the one before.
      movingTimeS += Math.min(unjudgedS, lengthM / paceMps);
    }
    paceMps = lengthM / spanS;
    unjudgedS = 0;
    stretchM += lengthM;
    stretchS += spanS;
    if (
      stretchM > SPEED_STRETCH_ACCURACIES * accuracyM &&
      stretchS > SPEED_STRETCH_S
    ) {
      maxSpeedMps = Math.max(maxSpeedMps, stretchM / stretchS);
      stretchM = stretchS = 0;
    }
  }

  return {
    add(sample: Sample) {
      const {speedMps} = sample;
      const spanS = secondsBetween(last, sample);
      if (speedMps === null || spanS > SIGNAL_GAP_S) {
        unjudgedS += spanS;
      } else if (speedMps > MOVING_ABOVE_MPS) {
        movingTimeS += spanS;
      }
      if (
        speedMps !== null &&
        speedMps < (last.speedMps ?? 0) + SPEED_SPIKE_MPS * Math.max(spanS, 1)
      ) {
        maxSpeedMps = Math.max(maxSpeedMps, speedMps);
      }
      const step = path.add(steady(sample));
      if (step && unjudgedS > 0) {
        judgeByPositions(step, sample.accuracyM);
      }
      last = sample;
    },

    totals: () =>
      withDistance(
        {movingTimeS, maxSpeedMps, elapsedS: secondsBetween(first, last)},
        path.lengthM(),
      ),
  };
}

/** Running totals, in constant time and memory, of samples that come in time order. */
export function createOdometer(before: TrackTotals = NO_TOTALS) {
  let closed = before;
  let segment: ReturnType<typeof createSegmentMeter> | null = null;
  const totals = () => addTotals(closed, segment?.totals() ?? NO_TOTALS);

  return {
    totals,
    add(sample: Sample) {
      if (segment) {
        segment.add(sample);
      } else {
        segment = createSegmentMeter(sample);
      }
    },
    /** Nothing is counted from the last sample to the next. */
    endSegment() {
      closed = totals();
      segment = null;
    },
  };
}

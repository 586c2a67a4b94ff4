import {distanceM} from '../sphere';
import {secondsBetween, SIGNAL_GAP_S, type Sample} from './sample';

const MAX_SPEED_MPS = 300;
const MAX_ACCELERATION_MPS2 = 8;
const SPEED_NOISE_MPS = 2;
const POSITION_NOISE_ACCURACIES = 2;
/** How many samples must agree before they are believed. */
const RUN_TO_BEGIN = 3;
const RUN_TO_OVERRULE = 5;
/** A first or last sample this many usual spans from the rest is stale or misdated. */
const LONE_SPANS = 30;

const legsOf = (run: Sample[]) =>
  run.slice(1).map((to, index) => [run[index]!, to] as const);

const legSpeedMps = (from: Sample, to: Sample) =>
  distanceM(from, to) / secondsBetween(from, to);

/** Whether someone going at about this pace can have got from one to the other. */
function isReachable(
  from: Sample,
  to: Sample,
  paceMps: number,
  legM = distanceM(from, to),
): boolean {
  const spanS = secondsBetween(from, to);
  const speedGainMps = MAX_ACCELERATION_MPS2 * spanS;
  const noiseM =
    POSITION_NOISE_ACCURACIES * Math.max(from.accuracyM, to.accuracyM);
  return (
    spanS > 0 &&
    legM <= MAX_SPEED_MPS * spanS &&
    legM <= (paceMps + speedGainMps / 2) * spanS + noiseM &&
    (from.speedMps === null ||
      to.speedMps === null ||
      Math.abs(to.speedMps - from.speedMps) <= speedGainMps + SPEED_NOISE_MPS)
  );
}

/** The pace of a run whose samples agree with each other, or else null. */
function agreedPaceMps(run: Sample[]): number | null {
  const legs = legsOf(run);
  // A wild sample speeds up either its own legs or the whole run, never all of them.
  const paceMps = legs.length
    ? Math.min(
        legSpeedMps(run[0]!, run[legs.length]!),
        ...legs.map(leg => legSpeedMps(...leg)),
      )
    : 0;
  return legs.every(leg => isReachable(...leg, paceMps)) ? paceMps : null;
}

const isLoneSpan = (spanS: number, usualS: number) =>
  usualS > 0 && spanS > LONE_SPANS * Math.max(usualS, 1);

function hasLoneSpan(run: Sample[]) {
  const spansS = legsOf(run).map(leg => secondsBetween(...leg));
  return isLoneSpan(Math.max(...spansS), Math.min(...spansS));
}

/**
 * Passes on the samples that can be true. One that follows from the last goes
 * through at once. The first, the first after a gap, and any that leaps in
 * place, speed or time wait for others to agree, so that no wild fix becomes
 * the one that the rest are judged by. `leapt` marks a leap that proved lasting.
 */
export function createJumpFilter<Item extends Sample>(
  pass: (sample: Item, leapt: boolean) => void,
) {
  let last: Item | null = null;
  let lastSpanS = 0;
  let paceMps = 0;
  let waiting: Item[] = [];

  function accept(sample: Item, leapt: boolean) {
    lastSpanS = last ? secondsBetween(last, sample) : 0;
    last = sample;
    pass(sample, leapt);
  }

  function release(run: Item[], mayLeap: boolean) {
    const runPaceMps = agreedPaceMps(run);
    if (!run[0] || runPaceMps === null || (!last && hasLoneSpan(run))) {
      return;
    }
    const leapt =
      last !== null &&
      !isReachable(last, run[0], Math.max(paceMps, runPaceMps));
    if (mayLeap || !leapt) {
      paceMps = runPaceMps;
      waiting = [];
      run.forEach((sample, index) => accept(sample, leapt && index === 0));
    }
  }

  return {
    add(sample: Item) {
      if (sample.timeMs === (waiting[waiting.length - 1] ?? last)?.timeMs) {
        return;
      }
      if (last) {
        const spanS = secondsBetween(last, sample);
        const legM = distanceM(last, sample);
        if (
          spanS <= lastSpanS + SIGNAL_GAP_S &&
          isReachable(last, sample, paceMps, legM)
        ) {
          paceMps = legM / spanS;
          waiting.length = 0;
          accept(sample, false);
          return;
        }
      }
      waiting = [...waiting, sample].slice(-RUN_TO_OVERRULE);
      if (waiting.length === RUN_TO_OVERRULE) {
        release(waiting, true);
      }
      if (waiting.length >= RUN_TO_BEGIN) {
        release(waiting.slice(-RUN_TO_BEGIN), false);
      }
    },

    /** Gives the last few the benefit of the doubt, and starts afresh. */
    end() {
      if (
        last &&
        waiting.length === 1 &&
        isLoneSpan(secondsBetween(last, waiting[0]!), lastSpanS)
      ) {
        waiting = [];
      }
      release(waiting.slice(1 - RUN_TO_BEGIN), false);
      release(waiting.slice(-1), false);
      waiting = [];
      last = null;
    },
  };
}

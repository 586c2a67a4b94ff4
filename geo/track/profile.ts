import type {Track, TrackPoint} from '../../models/track';
import {clamp} from '../clamp';
import {createClimbMeter, type Climb} from './climb';
import {createTrackMeasurer} from './measure';
import {averageSpeedMps} from './totals';

const CHART_STEPS = 100;
const MAX_KNOTS = 2000;
/** A speed over less than this is mostly noise. */
const MIN_SPEED_SPAN_S = 10;
/** Past the longest track interval, a point's speed says nothing of the leg before it. */
const MAX_SPEED_REACH_S = 90;

export interface TrackProfile {
  /** Null without heights. */
  climb: Climb | null;
  /** Evenly spaced along the distance. Empty without heights or distance. */
  heightsM: number[];
  /** Evenly spaced over the elapsed time. Empty without times. */
  speedsMps: number[];
}

interface Knot {
  x: number;
  y: number;
}

/** A curve that is given with x rising, keeps every so-manyth knot, and is read at even steps. */
function createCurve(stride: number) {
  const knots: Knot[] = [];
  let count = 0;

  return {
    add(x: number, y: number) {
      if (x > (knots[knots.length - 1]?.x ?? -Infinity)) {
        knots[Math.ceil(count++ / stride)] = {x, y};
      }
    },
    read(endX: number, steps: number): number[] {
      if (knots.length < 2) {
        return [];
      }
      let next = 1;
      return Array.from({length: steps + 1}, (_, step) => {
        const x = (endX * step) / steps;
        while (next < knots.length - 1 && knots[next]!.x < x) {
          next++;
        }
        const from = knots[next - 1]!;
        const to = knots[next]!;
        const share = clamp((x - from.x) / (to.x - from.x), 0, 1);
        return from.y + share * (to.y - from.y);
      });
    },
  };
}

/** Works out a track's charts and climb point by point, in bounded memory. */
export function createProfiler(track: Track) {
  const timed = averageSpeedMps(track) !== null;
  const stride = Math.ceil(track.pointCount / MAX_KNOTS);
  const heightByDistance = createCurve(stride);
  const travelByTime = createCurve(stride);
  const measurer = createTrackMeasurer();
  const climbMeter = createClimbMeter();
  let last: TrackPoint | null = null;
  let distanceM = 0;
  let elapsedS = 0;
  let travelM = 0;

  function addTravel({timeMs, speedMps, segment}: TrackPoint, legM: number) {
    const sinceMs = segment === last?.segment ? last.timeMs : null;
    const spanS =
      timeMs === null || sinceMs === null
        ? 0
        : Math.max(0, timeMs - sinceMs) / 1000;
    const reported = speedMps !== null && spanS <= MAX_SPEED_REACH_S;
    elapsedS += spanS;
    travelM += reported ? speedMps * spanS : legM;
    // The measured distance grows in steps, each earned since the one before.
    if (reported || legM > 0 || !last) {
      travelByTime.add(elapsedS, travelM);
    }
  }

  function speedsMps() {
    const steps = Math.max(
      2,
      Math.min(CHART_STEPS, Math.floor(elapsedS / MIN_SPEED_SPAN_S)),
    );
    const marksM = travelByTime.read(elapsedS, steps);
    return marksM
      .slice(1)
      .map((markM, step) =>
        Math.min(
          ((markM - marksM[step]!) * steps) / elapsedS,
          track.maxSpeedMps,
        ),
      );
  }

  return {
    add(point: TrackPoint) {
      measurer.add(point);
      const legM = Math.max(0, measurer.soFar().distanceM - distanceM);
      distanceM += legM;
      climbMeter.add(timed ? point : {...point, timeMs: null}, legM > 0);
      const heightM = climbMeter.heightM();
      if (heightM !== null && point.altitudeM !== null) {
        heightByDistance.add(distanceM, heightM);
      }
      if (timed) {
        addTravel(point, legM);
      }
      last = point;
    },
    finish: (): TrackProfile => ({
      climb: climbMeter.climb(),
      heightsM: heightByDistance.read(distanceM, CHART_STEPS),
      speedsMps: speedsMps(),
    }),
  };
}

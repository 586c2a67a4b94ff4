import type {LatLon} from '../../models/position';
import type {TrackPoint, TrackTotals} from '../../models/track';
import {distanceM} from '../sphere';
import {createJumpFilter} from './jumpFilter';
import {createOdometer} from './odometer';
import {ASSUMED_ACCURACY_M} from './sample';
import {addTotals, NO_TOTALS, withDistance} from './totals';

/** With fewer points than this, noise cannot be told from the way. */
const MIN_POINTS_TO_FILTER = 20;
/** Route planners make times up. With fewer believable points than this, they have. */
const MIN_BELIEVABLE_SHARE = 0.85;
/** A logger of up to 10 Hz may give its times in whole seconds. */
const MAX_POINTS_PER_TIME = 10;

/** Measures points in a row that all have times. */
function createTimedRun() {
  const odometer = createOdometer();
  let count = 0;
  let believedCount = 0;
  let plainM = 0;
  let believedM = 0;
  let believed: LatLon | null = null;
  let lastMs: number | null = null;
  let repeats = 0;
  const filter = createJumpFilter((sample, leapt) => {
    if (leapt) {
      odometer.endSegment();
    }
    odometer.add(sample);
    believedCount++;
    believedM +=
      believed && !leapt && count < MIN_POINTS_TO_FILTER
        ? distanceM(believed, sample)
        : 0;
    believed = sample;
  });

  return {
    add(point: TrackPoint, timeMs: number, legM: number) {
      repeats = timeMs === lastMs ? repeats + 1 : 0;
      lastMs = timeMs;
      count += Number(repeats === 0 || repeats >= MAX_POINTS_PER_TIME);
      plainM += legM;
      filter.add({
        lat: point.lat,
        lon: point.lon,
        timeMs,
        accuracyM: point.accuracyM ?? ASSUMED_ACCURACY_M,
        speedMps: point.speedMps,
        courseDeg: point.courseDeg,
      });
    },
    end: filter.end,
    totals(): TrackTotals {
      if (believedCount < MIN_BELIEVABLE_SHARE * count) {
        return {...NO_TOTALS, distanceM: plainM};
      }
      const totals = odometer.totals();
      return count < MIN_POINTS_TO_FILTER
        ? withDistance(totals, believedCount < count ? believedM : plainM)
        : totals;
    },
  };
}

/**
 * Measures a track point by point, in constant memory. Points with times have
 * the position noise kept out; those without are a route, and every leg counts.
 */
export function createTrackMeasurer() {
  let closed = NO_TOTALS;
  let routeM = 0;
  let run: ReturnType<typeof createTimedRun> | null = null;
  let last: TrackPoint | null = null;

  function endRun() {
    if (run) {
      run.end();
      closed = addTotals(closed, run.totals());
      run = null;
    }
  }

  function soFar(): TrackTotals {
    const totals = addTotals(closed, run?.totals() ?? NO_TOTALS);
    totals.distanceM += routeM;
    return totals;
  }

  return {
    add(point: TrackPoint) {
      const from = last?.segment === point.segment ? last : null;
      const legM = from ? distanceM(from, point) : 0;
      last = point;
      if (from && run && point.timeMs !== null) {
        run.add(point, point.timeMs, legM);
        return;
      }
      endRun();
      routeM += legM;
      if (point.timeMs !== null) {
        run = createTimedRun();
        run.add(point, point.timeMs, 0);
      }
    },
    soFar,
    /** Call after the last point. */
    finish(): TrackTotals {
      endRun();
      return soFar();
    },
  };
}

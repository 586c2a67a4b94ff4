import type {Fix} from '../../models/position';
import type {TrackPoint, TrackTotals} from '../../models/track';
import {workingAccuracyM} from '../accuracy';
import {createJumpFilter} from './jumpFilter';
import {createOdometer} from './odometer';
import type {Sample} from './sample';

const WORST_TRACK_ACCURACY_M = 50;
/** Fixes are never evenly spaced, and one a moment early is not passed over. */
const INTERVAL_SLACK_MS = 250;

type TrackedFix = Pick<
  Fix,
  | 'lat'
  | 'lon'
  | 'altitudeM'
  | 'hAccM'
  | 'speedMps'
  | 'courseDeg'
  | 'time'
  | 'fixType'
>;

interface FixSample extends Sample {
  fix: TrackedFix;
}

interface FixTrackerOptions {
  intervalS(): number;
  onPoint(point: TrackPoint): void;
  /** Both are for a track that is taken up again. */
  totals?: TrackTotals;
  segment?: number;
}

export const isGoodEnoughToTrack = (fix: TrackedFix) =>
  fix.fixType !== 'none' && workingAccuracyM(fix) <= WORST_TRACK_ACCURACY_M;

/**
 * Turns fixes into raw points and running totals. It reads only the fixes' own
 * times, so batches give the same track. Every good fix is measured, not only
 * those kept as points, so a long interval cuts no corners off the distance.
 */
export function createFixTracker({
  intervalS,
  onPoint,
  totals,
  segment = 0,
}: FixTrackerOptions) {
  const odometer = createOdometer(totals);
  /** When the last point was due. Null until the segment has one. */
  let beatMs: number | null = null;
  let passedOver: FixSample | null = null;

  function keep({lat, lon, timeMs, speedMps, courseDeg, fix}: FixSample) {
    passedOver = null;
    onPoint({
      lat,
      lon,
      segment,
      altitudeM: fix.altitudeM,
      speedMps,
      courseDeg,
      accuracyM: fix.hAccM,
      timeMs,
    });
  }

  function closeSegment() {
    // The line ends where the user stopped, not up to an interval before.
    if (passedOver) {
      keep(passedOver);
    }
    if (beatMs !== null) {
      segment++;
    }
    beatMs = null;
    odometer.endSegment();
  }

  const filter = createJumpFilter<FixSample>((sample, leapt) => {
    if (leapt) {
      closeSegment();
    }
    odometer.add(sample);
    const dueMs = beatMs === null ? sample.timeMs : beatMs + intervalS() * 1000;
    const lateMs = sample.timeMs - dueMs;
    if (lateMs < -INTERVAL_SLACK_MS) {
      passedOver = sample;
    } else {
      beatMs = lateMs > INTERVAL_SLACK_MS ? sample.timeMs : dueMs;
      keep(sample);
    }
  });

  return {
    totals: odometer.totals,
    add(fix: TrackedFix) {
      const {lat, lon, speedMps, courseDeg} = fix;
      const timeMs = Date.parse(fix.time);
      if (isGoodEnoughToTrack(fix) && Number.isFinite(timeMs + lat + lon)) {
        const accuracyM = workingAccuracyM(fix);
        filter.add({lat, lon, timeMs, accuracyM, speedMps, courseDeg, fix});
      }
    },
    /** The next fix begins a new segment. */
    endSegment() {
      filter.end();
      closeSegment();
    },
  };
}

import type {Fix} from '../../models/position';
import {workingAccuracyM} from '../accuracy';
import {averageOf, type Average, type TimedFix} from './average';
import {MOVING_ABOVE_MPS} from '../track/sample';

/** One fix a second, with slack for jitter. More would add no information. */
const LEAST_SPACING_MS = 920;
const MAX_FIXES = 3600;
const POOR_ABOVE_M = 50;
/** After this many outliers in a row, more of them could outvote the point itself. */
const SHIFTED_AFTER = 10;

/** Why fixes are not being taken in. */
export type Hold = 'poor' | 'notRtk' | 'moving' | 'shifted' | 'complete';

interface AveragingRun {
  rtkFixedOnly: boolean;
  fixes: TimedFix[];
  average: Average | null;
  hold: Hold | null;
  lastSeenMs: number;
}

/** Fixes that the RTK rule leaves out are kept, so that lifting it loses nothing. */
export const averagingRun = (
  rtkFixedOnly: boolean,
  fixes: TimedFix[] = [],
): AveragingRun => ({
  rtkFixedOnly,
  fixes,
  average: averageOf(
    rtkFixedOnly ? fixes.filter(({fixType}) => fixType === 'rtkFixed') : fixes,
  ),
  hold: null,
  lastSeenMs: -Infinity,
});

function holdFor({rtkFixedOnly, fixes}: AveragingRun, fix: Fix): Hold | null {
  if (fixes.length >= MAX_FIXES) {
    return 'complete';
  }
  if (workingAccuracyM(fix) > POOR_ABOVE_M) {
    return 'poor';
  }
  if ((fix.speedMps ?? 0) > MOVING_ABOVE_MPS) {
    return 'moving';
  }
  return rtkFixedOnly && fix.fixType !== 'rtkFixed' ? 'notRtk' : null;
}

/** Gives the same run back when the fix changes nothing. */
export function withFix(run: AveragingRun, fix: Fix): AveragingRun {
  const timeMs = Date.parse(fix.time);
  if (Math.abs(timeMs - run.lastSeenMs) < LEAST_SPACING_MS) {
    return run;
  }
  const hold = holdFor(run, fix);
  if (hold) {
    return {...run, hold, lastSeenMs: timeMs};
  }
  const next = averagingRun(run.rtkFixedOnly, [...run.fixes, {...fix, timeMs}]);
  const shifted = next.average?.scatter
    .slice(-SHIFTED_AFTER - 1)
    .every(({kept}) => !kept);
  return {...(shifted ? {...run, hold: 'shifted'} : next), lastSeenMs: timeMs};
}

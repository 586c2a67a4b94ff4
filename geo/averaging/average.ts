import type {Fix} from '../../models/position';
import {workingAccuracyM, workingVerticalAccuracyM} from '../accuracy';
import {movedBy, offsetAlong, type Offset} from '../offsets';
import {correlatedMean, type Reading} from './correlatedMean';
import {bearingDeg, distanceM} from '../sphere';

export interface TimedFix extends Fix {
  timeMs: number;
}

/** Where a fix lies from the average. */
export interface Scatter extends Offset {
  kept: boolean;
}

export interface Average {
  /** The mean position and its accuracy, with the status of the fixes that weighed most. */
  fix: Fix;
  fixCount: number;
  durationS: number;
  /** Root mean square distance of the kept fixes from their mean. */
  spreadM: number;
  /** One for each fix, in their order. */
  scatter: Scatter[];
}

/** The last fix of the kind that carries the most weight. */
function representative(fixes: TimedFix[]): TimedFix {
  const kinds = new Map<string, {weight: number; fix: TimedFix}>();
  for (const fix of fixes) {
    const kind = fix.hAccM === null ? `${fix.fixType}?` : fix.fixType;
    const weight = (kinds.get(kind)?.weight ?? 0) + workingAccuracyM(fix) ** -2;
    kinds.set(kind, {weight, fix});
  }
  return [...kinds.values()].sort((a, b) => b.weight - a.weight)[0]!.fix;
}

function averageHeights(
  fixes: TimedFix[],
): Pick<Fix, 'altitudeM' | 'ellipsoidalHeightM' | 'vAccM'> {
  const withHeight = fixes.filter(
    ({altitudeM, dimension}) => altitudeM !== null && dimension !== '2D',
  );
  if (withHeight.length === 0) {
    return {altitudeM: null, ellipsoidalHeightM: null, vAccM: null};
  }
  const {
    x: altitudeM,
    accuracy,
    kept,
  } = correlatedMean(
    withHeight.map(fix => ({
      x: fix.altitudeM!,
      y: 0,
      accuracy: workingVerticalAccuracyM(fix),
      timeMs: fix.timeMs,
    })),
  );
  const typical = representative(withHeight.filter((_, index) => kept[index]));
  return {
    altitudeM,
    ellipsoidalHeightM:
      typical.ellipsoidalHeightM === null
        ? null
        : typical.ellipsoidalHeightM + altitudeM - typical.altitudeM!,
    vAccM: typical.vAccM === null ? null : accuracy,
  };
}

/** Null for no fixes. A source that states no accuracy gives an average with none. */
export function averageOf(fixes: TimedFix[]): Average | null {
  const [origin] = fixes;
  if (!origin) {
    return null;
  }
  // By range and bearing, since degrees of longitude cannot be averaged round a pole.
  const readings = fixes.map((fix): Reading => {
    const {eastM, northM} = offsetAlong(
      bearingDeg(origin, fix),
      distanceM(origin, fix),
    );
    return {
      x: eastM,
      y: northM,
      accuracy: workingAccuracyM(fix),
      timeMs: fix.timeMs,
    };
  });
  const mean = correlatedMean(readings);
  const kept = fixes.filter((_, index) => mean.kept[index]);
  const typical = representative(kept);

  return {
    fix: {
      ...typical,
      ...movedBy(origin, mean.x, mean.y),
      hAccM: typical.hAccM === null ? null : mean.accuracy,
      ...averageHeights(kept),
    },
    fixCount: kept.length,
    durationS: Math.abs(fixes.at(-1)!.timeMs - origin.timeMs) / 1000,
    spreadM: mean.spread,
    scatter: readings.map(({x, y}, index) => ({
      eastM: x - mean.x,
      northM: y - mean.y,
      kept: mean.kept[index]!,
    })),
  };
}

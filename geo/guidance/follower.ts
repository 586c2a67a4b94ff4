import type {FollowProgress} from '../../models/guidance';
import type {LatLon} from '../../models/position';
import {clamp} from '../clamp';
import {distanceM} from '../sphere';
import {lengthM, pointAt, type Line} from './line';
import {nearestPass, passesWithin, type Pass} from './passes';

const OFF_TRACK_M = 30;
/** Coming back takes less than leaving, so the notice does not flicker. */
const BACK_ON_TRACK_M = 20;
const LOOK_AHEAD_M = 20;
const LOOK_AHEAD_S = 5;
const SEARCH_SLACK_M = 60;
/** In metres to the side, what one metre ahead or back along the line weighs. */
const AHEAD_WEIGHT = 0.25;
const BACK_WEIGHT = 0.6;
/** Having lost this much ground, the user is going the wrong way. */
const RETREAT_M = 30;
/** How far the user must go along another pass before it is believed. */
const PROOF_M = 75;

interface Rival extends Pass {
  sinceM: number;
}

interface Whereabouts extends LatLon {
  accuracyM: number;
  speedMps: number | null;
}

const leastBy = <Item>(items: Item[], costOf: (item: Item) => number) =>
  items.reduce<Item | undefined>(
    (best, item) =>
      best === undefined || costOf(item) < costOf(best) ? item : best,
    undefined,
  );

/**
 * Tracks progress along a line. Where the line passes close to itself, the
 * pass that continues the user's own wins; another takes over only once the
 * user has left theirs, or turned back on it, and has gone along the other.
 */
export function createFollower(line: Line, resumeAtM: number | null) {
  const totalM = lengthM(line);
  let reachedM = resumeAtM;
  /** While off track, the part of the line that the user is keeping beside. */
  let besideM: number | null = null;
  let rivals: Rival[] = [];
  let previous: LatLon | null = null;

  const continuationOf = (fromM: number, passes: Pass[]) =>
    leastBy(
      passes,
      ({alongM, offM}) =>
        offM +
        (alongM - fromM) * (alongM > fromM ? AHEAD_WEIGHT : -BACK_WEIGHT),
    );

  function entryPass(here: LatLon): Pass {
    const nearest = nearestPass(line, here);
    const [earliest = nearest] = passesWithin(
      line,
      here,
      nearest.offM + BACK_ON_TRACK_M,
    );
    const start = {alongM: 0, offM: distanceM(here, pointAt(line, 0))};
    // Whoever sets out beside the end of a round trip means to walk all of it.
    const leftM = totalM - earliest.alongM;
    return leftM < totalM / 10 &&
      start.offM < earliest.offM + leftM + OFF_TRACK_M
      ? start
      : earliest;
  }

  function ownPass(here: LatLon, fromM: number): Pass {
    const offM = distanceM(here, pointAt(line, fromM));
    const reachM = 2 * offM + SEARCH_SLACK_M;
    const passes = passesWithin(line, here, offM + OFF_TRACK_M, {
      fromM: fromM - reachM,
      toM: fromM + reachM,
    });
    return continuationOf(fromM, passes) ?? {alongM: fromM, offM};
  }

  function provenRival(
    here: LatLon,
    own: Pass,
    lostM: number,
    toleranceM: number,
  ): Pass | undefined {
    const before = rivals;
    rivals = passesWithin(line, here, toleranceM).map(pass => {
      const gapM = (rival: Rival) => Math.abs(rival.alongM - pass.alongM);
      const same = leastBy(
        before.filter(rival => gapM(rival) < SEARCH_SLACK_M),
        gapM,
      );
      return {...pass, sinceM: Math.min(same?.sinceM ?? Infinity, pass.alongM)};
    });
    // After a gap in the fixes, as in a pocket, there is no walk to judge by.
    const reappeared =
      (own.offM > toleranceM || lostM > PROOF_M) &&
      (!previous || distanceM(previous, here) > PROOF_M);
    return continuationOf(
      own.alongM,
      rivals.filter(({alongM, sinceM}) =>
        reappeared
          ? Math.abs(alongM - own.alongM) > Math.max(0, lostM)
          : alongM - sinceM >= PROOF_M,
      ),
    );
  }

  function locate(here: LatLon, toleranceM: number): Pass {
    if (reachedM === null) {
      return entryPass(here);
    }
    const left = ownPass(here, reachedM);
    const beside = besideM === null ? left : ownPass(here, besideM);
    const own = left.offM + BACK_ON_TRACK_M < beside.offM ? left : beside;
    const lostM = reachedM - own.alongM;
    if (own.offM > toleranceM || lostM > RETREAT_M / 2) {
      return provenRival(here, own, lostM, toleranceM) ?? own;
    }
    rivals = [];
    return own;
  }

  return function follow(here: Whereabouts): FollowProgress {
    const toleranceM =
      (besideM === null ? OFF_TRACK_M : BACK_ON_TRACK_M) + here.accuracyM;
    const {alongM, offM} = locate(here, toleranceM);
    const onTrack = offM <= toleranceM;
    if (onTrack) {
      reachedM = clamp(reachedM ?? 0, alongM, alongM + RETREAT_M);
    }
    const strayed = !onTrack && reachedM !== null;
    besideM = strayed ? alongM : null;
    previous = here;
    const aheadM = onTrack
      ? Math.max(LOOK_AHEAD_M, (here.speedMps ?? 0) * LOOK_AHEAD_S)
      : 0;
    const aimAtM = Math.min(alongM + aheadM, totalM);

    return {
      state: onTrack ? 'onTrack' : strayed ? 'offTrack' : 'approaching',
      aim: pointAt(line, aimAtM),
      offM,
      reachedM,
      remainingM: onTrack
        ? Math.hypot(totalM - alongM, offM)
        : totalM - alongM + offM,
    };
  };
}

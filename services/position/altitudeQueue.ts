import {geoidHeightM, loadGeoid, withEgm96Altitude} from '../../geo/heights';
import type {Fix} from '../../models/position';

/**
 * Passes fixes on in order with their height above sea level: at once, or
 * after the moment it takes to load the geoid for a new latitude.
 */
export function createAltitudeQueue(onFix: (fix: Fix) => void) {
  const waiting: Fix[] = [];

  async function drain() {
    for (let fix = waiting[0]; fix; fix = waiting[0]) {
      // A position is still worth having with its altitude unknown.
      await loadGeoid(fix).catch(() => {});
      do {
        onFix(withEgm96Altitude(waiting.shift()!));
      } while (waiting[0] && isReady(waiting[0]));
    }
  }

  return (fix: Fix) => {
    if (waiting.length === 0 && isReady(fix)) {
      onFix(withEgm96Altitude(fix));
    } else if (waiting.push(fix) === 1) {
      drain();
    }
  };
}

const isReady = (fix: Fix) =>
  fix.ellipsoidalHeightM === null || geoidHeightM(fix) !== null;

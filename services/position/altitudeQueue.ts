import {geoidHeightM, loadGeoid, withEgm96Altitude} from '../../geo/heights';
import type {Fix} from '../../models/position';

/**
 * Passes fixes on in order with their height above sea level: at once, or
 * after the moment it takes to load the geoid for a new latitude.
 */
export function createAltitudeQueue(onFix: (fix: Fix) => void) {
  let waitingCount = 0;
  let loaded = Promise.resolve();

  return (fix: Fix) => {
    if (waitingCount === 0 && geoidHeightM(fix) !== null) {
      return onFix(withEgm96Altitude(fix));
    }
    waitingCount++;
    // A position is still worth having with its altitude unknown.
    loaded = loaded.then(() => loadGeoid(fix)).catch(() => {});
    loaded.then(() => {
      waitingCount--;
      onFix(withEgm96Altitude(fix));
    });
  };
}

import {geoidHeightM, loadGeoid, withEgm96Altitude} from '../../geo/heights';
import type {Fix} from '../../models/position';

/** In a 2D solution the receiver holds its last height, which it has not measured. */
const withoutHeldHeight = (fix: Fix): Fix =>
  fix.dimension === '2D' && fix.vAccM === null
    ? {...fix, altitudeM: null, ellipsoidalHeightM: null}
    : fix;

/**
 * Passes fixes on in order with their height above sea level: at once, or
 * after the moment it takes to load the geoid for a new latitude.
 */
export function createAltitudeQueue(onFix: (fix: Fix) => void) {
  let waitingCount = 0;
  let loaded = Promise.resolve();
  const passOn = (fix: Fix) => onFix(withEgm96Altitude(withoutHeldHeight(fix)));

  return (fix: Fix) => {
    if (waitingCount === 0 && geoidHeightM(fix) !== null) {
      return passOn(fix);
    }
    waitingCount++;
    // A position is still worth having with its altitude unknown.
    loaded = loaded.then(() => loadGeoid(fix)).catch(() => {});
    loaded.then(() => {
      waitingCount--;
      passOn(fix);
    });
  };
}

import throttle from 'lodash.throttle';

const INTERVAL_MS = 10_000;

/**
 * Runs at most one lookup every 10 s. Those in between are dropped, not put
 * off: by then the user may be elsewhere, or have left the Compass.
 */
export const createLookupLimit = () =>
  throttle((lookUp: () => void) => lookUp(), INTERVAL_MS, {trailing: false});

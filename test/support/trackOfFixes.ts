import {createFixTracker} from '../../geo/track/fixTracker';

/** The points and totals that recording these fixes gives. */
export function trackOfFixes(fixes, intervalS = 2) {
  const points = [];
  const tracker = createFixTracker({
    intervalS: () => intervalS,
    onPoint: point => points.push(point),
  });
  fixes.forEach(tracker.add);
  tracker.endSegment();
  return {points, ...tracker.totals()};
}

export function expectWithin(value, expected, tolerance) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}

import {readFile} from 'node:fs/promises';
import {createFixTracker} from '../../geo/track/fixTracker';
import type {Fix} from '../../models/position';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {Inspector} from './inspector';

export const inspect: Inspector = async path => {
  const fixes: Fix[] = JSON.parse(await readFile(path, 'utf8'));
  let points = 0;
  const tracker = createFixTracker({
    intervalS: () => DEFAULT_SETTINGS.trackIntervalS,
    onPoint: () => points++,
  });
  fixes.forEach(tracker.add);
  tracker.endSegment();
  return {points, ...tracker.totals()};
};

import {createProfiler} from '../../geo/track/profile';
import type {Track} from '../../models/track';
import {inGroups} from '../system/groups';
import type {TrackStore} from '../storage/trackStore';
import {createPacer} from '../system/pacer';

const SLICE_POINTS = 200;

/** Null if it was called off. Rejects if the points cannot be read. */
export async function readProfile(
  trackStore: TrackStore,
  track: Track,
  signal: AbortSignal,
) {
  const pace = createPacer();
  const profiler = createProfiler(track);
  for await (const points of trackStore.readPoints(track.id)) {
    if (signal.aborted) {
      return null;
    }
    for (const slice of inGroups(points, SLICE_POINTS)) {
      await pace();
      slice.forEach(profiler.add);
    }
  }
  return profiler.finish();
}

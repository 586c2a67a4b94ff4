import {createProfiler} from '../../geo/track/profile';
import type {Track} from '../../models/track';
import type {TrackStore} from '../storage/trackStore';
import {createPacer} from '../system/pacer';

/** Null if it was called off. Rejects if the points cannot be read. */
export async function readProfile(
  trackStore: TrackStore,
  track: Track,
  signal: AbortSignal,
) {
  const pace = createPacer();
  const profiler = createProfiler(track);
  for await (const points of trackStore.readPoints(track.id)) {
    await pace();
    if (signal.aborted) {
      return null;
    }
    points.forEach(profiler.add);
  }
  return profiler.finish();
}

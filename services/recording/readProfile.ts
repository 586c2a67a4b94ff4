import {createProfiler} from '../../geo/track/profile';
import type {Track} from '../../models/track';
import {pacedPoints} from '../storage/pacedPoints';
import type {TrackStore} from '../storage/trackStore';

/** Null if it was called off. Rejects if the points cannot be read. */
export async function readProfile(
  trackStore: TrackStore,
  track: Track,
  signal: AbortSignal,
) {
  const profiler = createProfiler(track);
  for await (const points of pacedPoints(trackStore, track.id)) {
    if (signal.aborted) {
      return null;
    }
    points.forEach(profiler.add);
  }
  return profiler.finish();
}

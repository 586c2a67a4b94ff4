import {inGroups} from '../system/groups';
import {createPacer} from '../system/pacer';
import type {TrackStore} from './trackStore';

const SLICE_POINTS = 200;

/** A track's points in slices small enough to measure without holding the thread. */
export async function* pacedPoints(trackStore: TrackStore, trackId: string) {
  const pace = createPacer();
  for await (const points of trackStore.readPoints(trackId)) {
    for (const slice of inGroups(points, SLICE_POINTS)) {
      await pace();
      yield slice;
    }
  }
}

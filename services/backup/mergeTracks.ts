import {isoTime} from '../../formats/values';
import {pointOfRow, type PointRow} from '../../formats/library/pointRows';
import type {Track} from '../../models/track';
import type {Batch} from '../storage/batch';
import type {TrackStore} from '../storage/trackStore';
import type {Pace} from '../system/pacer';

interface OpenTrack {
  track: Track;
  staging: ReturnType<Batch['openTrack']>;
  lastRow?: PointRow;
}

// A name may have been changed since, so it counts only for a route, which has no start.
const contentOf = ({name, startedAt, pointCount, distanceM}: Track) =>
  JSON.stringify([startedAt ?? name, pointCount, distanceM.toFixed(3)]);

/** Stages a backup's tracks, but for those of which the phone has every point. */
export function createTrackMerge(
  trackStore: TrackStore,
  batch: Batch,
  pace: Pace,
) {
  const tally = {restored: 0, present: 0};
  const ownById = new Map(trackStore.all().map(track => [track.id, track]));
  const contents = new Set(trackStore.all().map(contentOf));
  let open: OpenTrack | null = null;

  /** Corrects the record where points were lost to damage, so that a whole copy wins. */
  async function recount(track: Track) {
    let pointCount = 0;
    for await (const rows of trackStore.readRows(track.id, track.pointCount)) {
      pointCount += rows.length;
      await pace();
    }
    if (pointCount < track.pointCount) {
      trackStore.save({...track, pointCount});
    }
    return pointCount;
  }

  /** A recording that was running at the backup ends at its last point. */
  async function close() {
    if (open) {
      const {track, staging, lastRow} = open;
      const lastMs = lastRow ? pointOfRow(lastRow).timeMs : null;
      const endedAt = track.endedAt ?? isoTime(lastMs);
      await staging.finish({...track, state: 'done', endedAt});
      open = null;
    }
  }

  return {
    tally,
    close,

    async begin(track: Track) {
      await close();
      const own = ownById.get(track.id);
      const wanted = own
        ? own.state === 'done' && track.pointCount > (await recount(own))
        : !contents.has(contentOf(track));
      tally[wanted ? 'restored' : 'present']++;
      if (wanted) {
        const {name} = own ?? track;
        open = {track: {...track, name}, staging: batch.openTrack()};
      }
    },

    async addRows(rows: PointRow[]) {
      if (open) {
        open.lastRow = rows.at(-1);
        await open.staging.addRows(rows);
      }
    },
  };
}

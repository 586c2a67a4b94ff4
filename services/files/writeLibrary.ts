import type {LibraryWriter, WaypointWriter} from '../../formats/writer';
import type {Track, TrackPoint} from '../../models/track';
import type {Waypoint} from '../../models/waypoint';
import {inGroups} from '../system/groups';
import type {TrackStore} from '../storage/trackStore';
import {countingTo, type Progress} from '../system/progress';
import type {WriteText} from './exportFile';

const WAYPOINTS_PER_STEP = 20;
const POINTS_PER_STEP = 200;

export interface LibraryPart {
  waypoints: readonly Waypoint[];
  tracks: readonly Track[];
}

/** Turns a track's points into text, opening and closing segments as they change. */
function createLineWriter(writer: LibraryWriter) {
  let last: TrackPoint | null = null;
  let segmentCount = 0;
  let countInSegment = 0;
  const closeSegment = () =>
    last ? writer.segmentTail(countInSegment === 1 ? last : null) : '';

  return {
    closeSegment,
    point(point: TrackPoint) {
      let before = '';
      if (point.segment !== last?.segment) {
        before = closeSegment() + writer.segmentHead(segmentCount++);
        countInSegment = 0;
      }
      last = point;
      return before + writer.point(point, countInSegment++);
    },
  };
}

/** Holds one chunk of points at a time. A format without tracks takes the waypoints only. */
export async function writeLibrary(
  writer: WaypointWriter | LibraryWriter,
  {waypoints, tracks, readPoints}: LibraryPart & Pick<TrackStore, 'readPoints'>,
  write: WriteText,
  progress: Progress,
): Promise<void> {
  const advance = countingTo(
    tracks.reduce((sum, track) => sum + track.pointCount, waypoints.length),
    progress,
  );
  let index = 0;

  async function writeTrack(format: LibraryWriter, track: Track) {
    const line = createLineWriter(format);
    // A track that is being recorded grows meanwhile, and its totals must match its points.
    let remaining = track.pointCount;
    await write(format.trackHead(track, index++));
    for await (const chunk of readPoints(track.id)) {
      for (const points of inGroups(
        chunk.slice(0, remaining),
        POINTS_PER_STEP,
      )) {
        remaining -= points.length;
        await write(points.map(line.point).join(''));
        await advance(points.length);
      }
    }
    await write(line.closeSegment() + format.trackTail);
  }

  await write(writer.head);
  for (const group of inGroups(waypoints, WAYPOINTS_PER_STEP)) {
    await write(
      group.map(waypoint => writer.waypoint(waypoint, index++)).join(''),
    );
    await advance(group.length);
  }
  if ('trackHead' in writer) {
    for (const track of tracks) {
      await writeTrack(writer, track);
    }
  }
  await write(writer.tail);
}

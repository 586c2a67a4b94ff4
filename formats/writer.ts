import type {Track, TrackPoint} from '../models/track';
import type {Waypoint} from '../models/waypoint';

/** Gives a file's text piece by piece. `index` counts the pieces of the same list before it. */
export interface WaypointWriter {
  mimeType: string;
  head: string;
  waypoint(waypoint: Waypoint, index: number): string;
  tail: string;
}

/** Tracks follow the waypoints, in one list with them. */
export interface LibraryWriter extends WaypointWriter {
  trackHead(track: Track, index: number): string;
  segmentHead(index: number): string;
  point(point: TrackPoint, index: number): string;
  /** `lone` is the point of a segment that has only one. */
  segmentTail(lone: TrackPoint | null): string;
  trackTail: string;
}

import type {Track} from '../../models/track';
import type {Waypoint} from '../../models/waypoint';
import type {PointRow} from '../library/pointRows';

export const BACKUP_HEADER = {format: 'northing-backup', version: 1};

export interface BackupCounts {
  waypoints: number;
  tracks: number;
  points: number;
}

/** A track's points follow it. */
export type BackupItem =
  | {settings: Record<string, unknown>}
  | {waypoint: Waypoint}
  | {track: Track}
  | {points: PointRow[]};

export function countItem(counts: BackupCounts, item: BackupItem) {
  counts.waypoints += Number('waypoint' in item);
  counts.tracks += Number('track' in item);
  counts.points += 'points' in item ? item.points.length : 0;
}

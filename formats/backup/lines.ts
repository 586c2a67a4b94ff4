import {bstr as crc32} from 'crc-32';
import type {Track} from '../../models/track';
import type {Waypoint} from '../../models/waypoint';
import type {PointRow} from '../library/pointRows';

export const BACKUP_HEADER = {format: 'northing-backup', version: 1};

/** A track's points follow it. */
export type BackupItem =
  | {settings: Record<string, unknown>}
  | {waypoint: Waypoint}
  | {track: Track}
  | {points: PointRow[]};

/** What the last line says of the items before it. */
export const emptySummary = () => ({
  waypoints: 0,
  tracks: 0,
  points: 0,
  crc32: 0,
});

/** `line` is the item's text without its line end, which other programs may change. */
export function addToSummary(
  summary: ReturnType<typeof emptySummary>,
  item: BackupItem,
  line: string,
) {
  summary.waypoints += Number('waypoint' in item);
  summary.tracks += Number('track' in item);
  summary.points += 'points' in item ? item.points.length : 0;
  summary.crc32 = crc32(line, summary.crc32);
}

import {isoTime} from '../../formats/values';
import {DAY_MS} from '../../models/time';

const WEEK_MS = 7 * DAY_MS;
const ROLLOVER_MS = 1024 * WEEK_MS;

/**
 * GPS counts weeks in ten bits, so old firmware gives a date 1,024 weeks back.
 * Only a time that then lands near the phone's own is moved: any other old
 * date is a replayed log's, and stands.
 */
export function withoutWeekRollover(timeMs: number, nowMs: number): string {
  const rollovers = Math.round((nowMs - timeMs) / ROLLOVER_MS);
  const movedMs = timeMs + Math.max(0, rollovers) * ROLLOVER_MS;
  return isoTime(Math.abs(nowMs - movedMs) < WEEK_MS ? movedMs : timeMs);
}

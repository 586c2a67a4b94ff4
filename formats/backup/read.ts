import {fitsBytes, numberIn, oneOf, parseJson, shapeOf} from '../json';
import {isPointRows} from '../library/pointRows';
import {isTrack, isWaypoint, MAX_WAYPOINT_BYTES} from '../library/records';
import {
  addToSummary,
  BACKUP_HEADER,
  emptySummary,
  type BackupItem,
} from './lines';

const MAX_LINE_LENGTH = 128 * 1024;

type BackupFault = 'foreign' | 'newer' | 'truncated' | 'damaged';

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault);
  }
}

const isObject = shapeOf<Record<string, unknown>>({});
const isHeader = shapeOf<typeof BACKUP_HEADER>({
  format: oneOf([BACKUP_HEADER.format]),
  version: numberIn(1, Infinity),
});

function itemOf(line: Record<string, unknown>): BackupItem | null {
  const {settings, waypoint, track, points} = line;
  if (isWaypoint(waypoint)) {
    const fits = fitsBytes(JSON.stringify(waypoint), MAX_WAYPOINT_BYTES);
    return fits ? {waypoint} : null;
  }
  if (isPointRows(points)) {
    return {points};
  }
  if (isTrack(track)) {
    return {track};
  }
  return isObject(settings) ? {settings} : null;
}

/** Takes a backup's text in pieces. Only when `end` resolves is it known to be whole. */
export function createBackupReader(
  onItem: (item: BackupItem) => Promise<void>,
) {
  const summary = emptySummary();
  let stage: 'header' | 'items' | 'ended' = 'header';
  let unfinishedLine = '';

  const refusal = () =>
    new BackupError(stage === 'header' ? 'foreign' : 'damaged');

  const isEnd = ({end}: Record<string, unknown>) =>
    isObject(end) &&
    Object.entries(summary).every(([name, value]) => end[name] === value);

  async function readLine(line: string) {
    const value = parseJson(line);
    if (stage === 'header' && isHeader(value)) {
      if (value.version > BACKUP_HEADER.version) {
        throw new BackupError('newer');
      }
      stage = 'items';
    } else if (stage !== 'items' || !isObject(value)) {
      throw refusal();
    } else if (isEnd(value)) {
      stage = 'ended';
    } else {
      const item = itemOf(value);
      if (!item || ('points' in item && summary.tracks === 0)) {
        throw refusal();
      }
      addToSummary(summary, item, line.trim());
      await onItem(item);
    }
  }

  return {
    /** What to throw when the file goes on with something other than text. */
    refusal,

    async write(text: string) {
      const lines = (unfinishedLine + text).split(/[\r\n]/);
      unfinishedLine = lines.pop() ?? '';
      for (const line of lines) {
        if (line.trim()) {
          await readLine(line);
        }
      }
      if (unfinishedLine.length > MAX_LINE_LENGTH) {
        throw refusal();
      }
    },

    async end() {
      if (parseJson(unfinishedLine) !== undefined) {
        await readLine(unfinishedLine);
      }
      if (stage !== 'ended') {
        throw new BackupError(stage === 'items' ? 'truncated' : 'foreign');
      }
    },
  };
}

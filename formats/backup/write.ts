import {BACKUP_HEADER, countItem, type BackupItem} from './lines';

const escaped = (unit: string) =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

// Plain ASCII survives any program that mistakes the file's encoding on the way.
const lineOf = (value: object) =>
  `${JSON.stringify(value).replace(/[^ -~]/g, escaped)}\n`;

/** Gives the text of a backup line by line: the header, each item, and the end. */
export function createBackupWriter() {
  const counts = {waypoints: 0, tracks: 0, points: 0};
  return {
    header: () => lineOf(BACKUP_HEADER),
    item(item: BackupItem) {
      countItem(counts, item);
      return lineOf(item);
    },
    end: () => lineOf({end: counts}),
  };
}

import {
  addToSummary,
  BACKUP_HEADER,
  emptySummary,
  type BackupItem,
} from './lines';

const escaped = (unit: string) =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

// Plain ASCII survives any program that mistakes the file's encoding on the way.
const lineOf = (value: object) =>
  `${JSON.stringify(value).replace(/[^ -~]/g, escaped)}\n`;

/** Gives the text of a backup line by line: the header, each item, and the end. */
export function createBackupWriter() {
  const summary = emptySummary();
  return {
    header: () => lineOf(BACKUP_HEADER),
    item(item: BackupItem) {
      const line = lineOf(item);
      addToSummary(summary, item, line.trim());
      return line;
    },
    end: () => lineOf({end: summary}),
  };
}

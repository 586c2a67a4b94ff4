import type {TFunction} from 'i18next';
import {REMARK_KINDS, type FileContents} from '../../formats/contents';
import {Refusal, type RefusalReason} from '../../formats/refusal';
import {StorageWriteError} from '../storage/writeQueue';

const TITLES = {
  fileTooLarge: 'tooLarge',
  tooManyWaypoints: 'tooLarge',
  notGpx: 'invalidGpx',
  brokenXml: 'invalidGpx',
  gpxEncoding: 'invalidGpx',
  nestedTooDeep: 'invalidGpx',
  declaresEntities: 'invalidGpx',
  csvEncoding: 'invalidCsv',
  noHeader: 'invalidCsv',
  noPositionColumns: 'invalidCsv',
  repeatedColumn: 'invalidCsv',
  noZone: 'invalidCsv',
  otherSystem: 'invalidCsv',
  unclearHemisphere: 'invalidCsv',
  unclosedQuote: 'invalidCsv',
  extraCells: 'invalidCsv',
} as const satisfies Record<RefusalReason, string>;

export function describeFailure(error: unknown, t: TFunction) {
  if (error instanceof Refusal) {
    return {
      title: t(`import.${TITLES[error.reason]}`),
      body: t(`import.refusal.${error.reason}`, error.details),
    };
  }
  return {
    title: t('import.failed'),
    body: t(
      error instanceof StorageWriteError
        ? 'import.notStored'
        : 'import.notRead',
    ),
  };
}

export const countWaypoints = ({waypoints, remarks}: FileContents) => ({
  imported: waypoints.length,
  skipped:
    (remarks.duplicate?.count ?? 0) + (remarks.invalidPosition?.count ?? 0),
});

export function describeOutcome(added: FileContents, t: TFunction) {
  const {tracks, remarks} = added;
  const skipped =
    (remarks.duplicateTrack?.count ?? 0) + (remarks.emptyTrack?.count ?? 0);
  return {
    title: t('import.summary', countWaypoints(added)),
    body:
      tracks.length + skipped > 0
        ? t('import.trackSummary', {imported: tracks.length, skipped})
        : undefined,
  };
}

/** A paragraph for each kind of skip or cut, with its first few cases. Empty if there were none. */
export const describeRemarks = ({remarks}: FileContents, t: TFunction) =>
  REMARK_KINDS.flatMap(kind => {
    const remark = remarks[kind];
    if (!remark) {
      return [];
    }
    const cases = remark.examples.map(({name, row}) =>
      row === undefined ? name : t('import.inRow', {row, name}),
    );
    if (cases.length > 0 && remark.count > cases.length) {
      cases.push('…');
    }
    return [t(`import.remark.${kind}`, {number: remark.count}), ...cases].join(
      '\n• ',
    );
  }).join('\n\n');

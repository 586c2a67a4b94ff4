export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_WAYPOINTS = 100_000;
export const MAX_NESTING = 64;

export type RefusalReason =
  | 'fileTooLarge'
  | 'tooManyWaypoints'
  | 'notGpx'
  | 'brokenXml'
  | 'gpxEncoding'
  | 'nestedTooDeep'
  | 'declaresEntities'
  | 'csvEncoding'
  | 'noHeader'
  | 'noPositionColumns'
  | 'repeatedColumn'
  | 'noZone'
  | 'otherSystem'
  | 'unclearHemisphere'
  | 'unclosedQuote'
  | 'extraCells';

/** Why nothing at all is taken from a file. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: {row?: number; value?: string} = {},
  ) {
    super(reason);
  }
}

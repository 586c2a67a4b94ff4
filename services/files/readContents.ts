import type {FileContents} from '../../formats/contents';
import {createCsvReader} from '../../formats/csv/read';
import {createGpxReader, createWaypointTally} from '../../formats/gpx/read';
import {MAX_FILE_BYTES, MAX_WAYPOINTS, Refusal} from '../../formats/refusal';
import {countingTo, stageOf, type Progress} from '../system/progress';
import type {PickedFile} from './exchange';
import type {ReadableFiles} from './fileSystem';
import {readText, UndecodableText} from './readText';

/** Takes a phone about 10 ms to parse. */
const SLICE_LENGTH = {gpx: 8192, csv: 2048};
const DECODING_SHARE = 0.1;
const TABLE_NAME = /\.(csv|tsv|txt)$/i;

/** Decoding is quick, so it all comes first, and a refusal never waits for the parser. */
async function readPieces(
  fileSystem: ReadableFiles,
  file: PickedFile,
  progress: Progress,
) {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new Refusal('fileTooLarge');
  }
  const pieces: string[] = [];
  const tallyWaypoints = createWaypointTally();
  await readText(fileSystem, file, (text, fraction) => {
    if (tallyWaypoints(text) > MAX_WAYPOINTS) {
      throw new Refusal('tooManyWaypoints');
    }
    pieces.push(text);
    return progress(fraction);
  });
  return pieces;
}

async function parsePieces(pieces: string[], progress: Progress) {
  const start = pieces.find(piece => /\S/.test(piece)) ?? '';
  const kind = /^\s*<[?!\w]/.test(start) ? 'gpx' : 'csv';
  const reader = kind === 'gpx' ? createGpxReader() : createCsvReader(start);
  const advance = countingTo(
    pieces.reduce((sum, piece) => sum + piece.length, 0),
    progress,
  );
  // Taken off the list, so that memory falls as the points build up.
  for (let piece; (piece = pieces.shift()) !== undefined;) {
    for (let from = 0; from < piece.length; from += SLICE_LENGTH[kind]) {
      const slice = piece.slice(from, from + SLICE_LENGTH[kind]);
      reader.write(slice);
      await advance(slice.length);
    }
  }
  return reader.end();
}

/** The name only chooses the words for a file that is neither kind. */
function reworded(error: unknown, fileName: string) {
  const meantAsTable = TABLE_NAME.test(fileName);
  if (error instanceof UndecodableText) {
    const otherwise = /\.(gpx|xml)$/i.test(fileName) ? 'gpxEncoding' : 'notGpx';
    return new Refusal(meantAsTable ? 'csvEncoding' : otherwise);
  }
  return error instanceof Refusal &&
    error.reason === 'noHeader' &&
    !meantAsTable
    ? new Refusal('notGpx')
    : error;
}

/** Reads GPX or CSV, told apart by the content. Rejects with a `Refusal` for a bad file. */
export async function readContents(
  fileSystem: ReadableFiles,
  file: PickedFile,
  progress: Progress,
): Promise<FileContents> {
  try {
    const pieces = await readPieces(
      fileSystem,
      file,
      stageOf(progress, 0, DECODING_SHARE),
    );
    return await parsePieces(pieces, stageOf(progress, DECODING_SHARE, 1));
  } catch (error) {
    throw reworded(error, file.name);
  }
}

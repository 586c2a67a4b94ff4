import {formatCoordinate} from '../../geo/coordinates/format';
import {parseCoordinate} from '../../geo/coordinates/parse';
import type {LatLon} from '../../models/position';
import {COORDINATE_FORMATS} from '../../models/settings';
import {readText} from '../../services/files/readText';
import {createTranslator} from '../../services/system/translator';
import {describeProblem} from '../../utils/coordinateProblem';
import type {Inspector} from './inspector';
import {openFromDisk} from './openFromDisk';

const {t} = createTranslator();

async function readLines(path: string): Promise<string[]> {
  const {fileSystem, file} = await openFromDisk(path);
  let text = '';
  await readText(fileSystem, file, async piece => {
    text += piece;
  }).catch(() => {
    throw new Error(`${path} is neither UTF-8 nor UTF-16 text.`);
  });
  const lines = text.split(/\r\n|\r|\n/);
  return lines.slice(0, lines.findLastIndex(Boolean) + 1);
}

function ownPosition(latLon: string): LatLon {
  const {position, problem} = parseCoordinate(`geo:${latLon}`);
  if (problem) {
    throw new Error(`--near: ${describeProblem(problem, t)}`);
  }
  return position;
}

function describeLine(line: string, near?: LatLon) {
  const reading = parseCoordinate(line, near);
  const offers = reading.offers.map(({text, position}) => ({
    text,
    ...position,
  }));
  if (reading.problem) {
    return {error: describeProblem(reading.problem, t), offers};
  }
  const {position, format, completed} = reading;
  const shown = COORDINATE_FORMATS.map(name => [
    name,
    formatCoordinate(position, name) ?? t('coordinates.outOfRange'),
  ]);
  return {...position, ...Object.fromEntries(shown), format, completed, offers};
}

export const inspect: Inspector = async (path, options) => {
  const near =
    options.near === undefined ? undefined : ownPosition(options.near);
  return (await readLines(path)).map(line => describeLine(line, near));
};

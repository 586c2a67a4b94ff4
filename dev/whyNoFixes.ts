import {readSolution} from '../formats/nmea/solution';
import {createSplitter} from '../formats/nmea/splitter';

/** For an NMEA log that gave no fix. */
export function whyNoFixes(log: string): string {
  const written = log.match(/\$\w\w(GGA|GNS|RMC|GLL),[^$\r\n]*/g);
  if (!written) {
    return 'it has no GGA, GNS, RMC or GLL sentence';
  }
  const sound = createSplitter()(written.join('\n'));
  if (sound.length === 0) {
    return written.some(sentence => /\*[\da-f]{2}/i.test(sentence))
      ? 'its position sentences have wrong checksums'
      : 'its position sentences have no checksums';
  }
  const claimed = sound
    .flatMap(fields => readSolution(fields) ?? [])
    .filter(({fixType}) => fixType !== 'none');
  if (claimed.length === 0) {
    return 'the receiver never reports one';
  }
  return claimed.some(({position}) => position)
    ? 'its times are missing or impossible'
    : 'its coordinates are missing or impossible';
}

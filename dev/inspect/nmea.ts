import {readFile} from 'node:fs/promises';
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {readNmeaLog} from '../../formats/nmea/log';
import {loadGeoid, withEgm96Altitude} from '../../geo/heights';
import {createTranslator} from '../../services/system/translator';
import type {Inspector} from './inspector';

export const inspect: Inspector = async path => {
  const log = readNmeaLog(legacyHookDecode(await readFile(path), 'utf-8'));
  if (!log) {
    throw new Error(createTranslator().t('receiver.state.silent'));
  }
  await Promise.all(log.fixes.map(loadGeoid));
  return {...log, fixes: log.fixes.map(withEgm96Altitude)};
};

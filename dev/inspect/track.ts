import {readFile} from 'node:fs/promises';
import type {Fix} from '../../models/position';
import type {Inspector} from './inspector';
import {trackOfFixes} from './trackOfFixes';

export const inspect: Inspector = async path => {
  const fixes: Fix[] = JSON.parse(await readFile(path, 'utf8'));
  const {points, ...totals} = trackOfFixes(fixes);
  return {points: points.length, ...totals};
};

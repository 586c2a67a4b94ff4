import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';

export const ANDROID_APP = 'android/app/src/main';
export const IOS_APP = 'ios/Northing';

export const read = path => readFileSync(path, 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);

/** The first group of every match, sorted, without repeats. */
export const matches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

export const runNode = (...args) =>
  execFileSync(process.execPath, args, {encoding: 'utf8'});

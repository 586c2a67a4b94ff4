import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';

const OUTPUT = 'generated/bundles';
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_FOR_PHONES = /^(dev|test|scripts|node_modules.react-native-web)[\\/]/;

const run = (program: string, command: string) =>
  execFileSync(program, command.split(' '), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

mkdirSync(OUTPUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = `${OUTPUT}/${platform}.bundle`;
  run(
    process.execPath,
    `node_modules/react-native/cli.js bundle --entry-file index.js --platform ${platform} --dev false --minify false --bundle-output ${bundle} --sourcemap-output ${bundle}.map`,
  );

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  assert.ok(paths.includes('index.js'));
  assert.deepEqual(
    paths.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );

  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    `-O -w -emit-binary -out ${bundle}.hbc ${bundle}`,
  );
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${paths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

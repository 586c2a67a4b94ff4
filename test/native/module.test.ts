import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {after, test} from 'node:test';
import {codegenConfig} from '../../package.json';
import {ANDROID_APP, filesIn, IOS_APP, matches, read, runNode} from './support';

const output = mkdtempSync(`${tmpdir()}/northing-codegen-`);
after(() => rmSync(output, {recursive: true}));

const {name, jsSrcsDir, android, ios} = codegenConfig;
const schemaPath = `${output}/schema.json`;
runNode(
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
  schemaPath,
  jsSrcsDir,
);
const {moduleName, aliasMap} = JSON.parse(read(schemaPath)).modules
  .NativePositioning;

function generate(platform, file) {
  runNode(
    'node_modules/react-native/scripts/generate-specs-cli.js',
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${output}/${platform}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
    '--libraryType=modules',
  );
  return read(`${output}/${platform}/${file}`);
}

const fieldsOf = (...types) =>
  types
    .flatMap(type => aliasMap[type].properties.map(field => field.name))
    .sort();
const emitters = source => matches(source, /\b(emitOn\w+)/g);
const without = (names, pattern) => names.filter(one => !pattern.test(one));

test('Kotlin implements each generated method, and sends each field', () => {
  const folder = android.javaPackageName.replaceAll('.', '/');
  const java = generate('android', `java/${folder}/NativePositioningSpec.java`);
  const kotlin = filesIn(`${ANDROID_APP}/java/${folder}`, /\.kt$/)
    .map(read)
    .join('');

  const methods = matches(java, /abstract void (.+);/g);
  assert.ok(methods.length > 0);
  for (const method of methods) {
    const signature = method.replace(/(\w+) (\w+)/g, '$2: $1');
    assert.ok(kotlin.includes(`override fun ${signature} {`), signature);
  }
  assert.deepEqual(emitters(kotlin), without(emitters(java), /Heading/));
  assert.deepEqual(
    matches(kotlin, /\bput\w+\(\s*"(\w+)"/g),
    fieldsOf('Location', 'Signal', 'Attitude'),
  );
  assert.match(
    read(filesIn(ANDROID_APP, /MainApplication/)[0]),
    /add\(PositioningPackage\(\)\)/,
  );
});

test('Objective-C implements each generated method, and sends each field', () => {
  const header = generate('ios', `${name}/${name}.h`);
  const className = ios.modulesProvider[moduleName];
  const shim = read(`${IOS_APP}/${className}.mm`).replace(/\s+/g, ' ');

  const [protocol] = header.match(/@protocol[^]+?@end/);
  const methods = matches(protocol.replace(/\s+/g, ' '), /(- \(void\)[^;]+)/g);
  assert.ok(methods.length > 0);
  for (const method of methods) {
    assert.ok(shim.includes(`${method} {`), method);
  }
  assert.ok(shim.includes(`#import <${name}/${name}.h>`));
  assert.ok(shim.includes(`@implementation ${className} `));
  assert.deepEqual(
    emitters(shim),
    without(emitters(header), /Signals|Nmea|Attitude/),
  );
  assert.deepEqual(
    matches(read(`${IOS_APP}/NorthingLocationFeed.m`), /@"(\w+)" :/g),
    fieldsOf('Location', 'Heading'),
  );
});

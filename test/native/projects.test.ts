import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename} from 'node:path';
import {test} from 'node:test';
import xcode from 'xcode';
import {dependencies, version} from '../../package.json';
import {iosStringFiles} from '../../scripts/native/iosStrings';
import {ANDROID_APP, filesIn, IOS_APP, matches, read, runNode} from './support';

const XCODE_PROJECT = 'ios/Northing.xcodeproj/project.pbxproj';
const {objects} = xcode.project(XCODE_PROJECT).parseSync().hash.project;

/** The files of a build phase, by their paths from the project's root. */
function builtBy(phase) {
  const [{files}] = Object.values(objects[phase]);
  return files
    .map(({value}) => objects.PBXBuildFile[value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children ?? {value: id})
    .map(({value}) => objects.PBXFileReference[value].path.replaceAll('"', ''))
    .map(path => `ios/${path}`.replace('ios/../', ''))
    .sort();
}

test('Xcode builds every source', () => {
  assert.deepEqual(
    builtBy('PBXSourcesBuildPhase'),
    filesIn(IOS_APP, /\.(swift|mm?)$/).sort(),
  );
});

test('Xcode bundles every font and resource', () => {
  const fonts = filesIn('assets/fonts', /\.ttf$/).sort();
  assert.deepEqual(
    builtBy('PBXResourcesBuildPhase'),
    [...fonts, ...filesIn(IOS_APP, /\.(strings|xcassets|xcprivacy)$/)].sort(),
  );
  assert.deepEqual(
    matches(read(`${IOS_APP}/Info.plist`), /<string>(.+\.ttf)/g),
    fonts.map(path => basename(path)),
  );
});

test("iOS's usage texts agree with the locales", () => {
  for (const [path, content] of iosStringFiles()) {
    assert.equal(read(path), content, `${path}: run "npm run ios:strings"`);
  }
});

test("Android's sources name only resources that exist", () => {
  const files = filesIn(ANDROID_APP, /(?<!rn_edit_text_material)\.(xml|kt)$/);
  const sources = files.map(read).join('');
  const named = matches(
    sources,
    /(?:@|\bR\.)(?:color|drawable|mipmap|string|style|xml)[./](\w+)/g,
  );
  const defined = [
    ...filesIn(`${ANDROID_APP}/res`, /\.xml$/).map(path =>
      basename(path, '.xml'),
    ),
    ...matches(sources, /<(?:color|string|style) name="(\w+)"/g),
  ];
  assert.ok(named.length > 0);
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('both projects carry the version that About shows', () => {
  assert.deepEqual(
    [
      ...matches(read('android/app/build.gradle'), /versionName "(.+)"/g),
      ...matches(read(XCODE_PROJECT), /MARKETING_VERSION = (.+);/g),
    ],
    [version, version],
  );
});

test('no Android build type is given the debug key', () => {
  assert.doesNotMatch(
    read('android/app/build.gradle'),
    /signingConfigs\.debug/,
  );
});

const config = JSON.parse(
  runNode('node_modules/react-native/cli.js', 'config'),
);

test('"npm run ios" installs the pods itself', () => {
  assert.equal(config.project.ios.automaticPodsInstallation, true);
});

test('every native library is autolinked on both platforms', () => {
  assert.equal(config.project.android.packageName, 'app.northing');
  assert.deepEqual(
    Object.values(config.dependencies)
      .filter(({platforms}) => platforms.android && platforms.ios)
      .map(({name}) => name),
    Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android/src`),
    ),
  );
});

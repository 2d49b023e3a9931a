import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { darkPalette, fonts, lightPalette } from '@pace/ui/theme/tokens';
import { APP_LINK_PATHS } from '@pace/server/website/appLinkRoutes';
import { describe, expect, test } from 'vitest';

const APP = 'apps/mobile';
const ANDROID_MAIN = 'android/app/src/main';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const XCODE_PROJECT = 'ios/PacePlanner.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/PacePlanner/Info.plist';
const ASSET_CATALOG = 'ios/PacePlanner/Images.xcassets';

const read = (path: string) => readFileSync(join(APP, path), 'utf8');
const captures = (path: string, pattern: RegExp) =>
  [...read(path).matchAll(pattern)].map((match) => match[1]!);
const filesIn = (folder: string) =>
  readdirSync(join(APP, folder), { recursive: true, encoding: 'utf8' }).map((path) =>
    join(folder, path),
  );

function expectToExist(folder: string, paths: string[]) {
  expect(paths).not.toEqual([]);
  expect(paths.filter((path) => !existsSync(join(APP, folder, path)))).toEqual([]);
}

describe('each path exists', () => {
  test.each([
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
    'ios/Podfile',
    'ios/bundle.sh',
  ])('in %s', (file) => {
    const paths = captures(file, /["'](\.\.?\/[^"']*)["']/g);
    const onEachSystem = (path: string) =>
      ['osx-bin', 'linux64-bin'].map((build) => path.replace('%OS-BIN%', build));
    expectToExist(dirname(file), paths.flatMap(onEachSystem));
  });

  test.each(['ios/Podfile', 'ios/bundle.sh', XCODE_PROJECT])(
    'from %s into React Native',
    (file) => {
      const paths = captures(file, /(?:\$REACT_NATIVE_PATH|"react-native)\/([\w./-]+)/g);
      expectToExist('../../node_modules/react-native', paths);
    },
  );

  test('in the Xcode project, but for what `pod install` and the build write', () => {
    const written = /Pods|^Settings\.xcconfig$|\.app$|\.local$/;
    const paths = captures(
      XCODE_PROJECT,
      /(?:(?:\bpath|_FILE|_ENTITLEMENTS) = "?|SRCROOT\)?\/)([^";\\]+)/g,
    );
    expectToExist(
      'ios',
      paths.filter((path) => !written.test(path)),
    );
  });

  test('in the asset catalog', () => {
    const images = filesIn(ASSET_CATALOG)
      .filter((path) => path.endsWith('.json'))
      .flatMap((list) =>
        captures(list, /"filename": "(.+)"/g).map((name) => join(dirname(list), name)),
      );
    expectToExist('.', images);
  });

  test('among Android’s resources', () => {
    const files = filesIn('android/app/src').filter((path) => path.endsWith('.xml'));
    const defined = files.flatMap((path) => [
      `${basename(dirname(path)).split('-')[0]}/${parse(path).name}`,
      ...captures(path, /<(\w+ name="\w+)"/g).map((tag) => tag.replace(' name="', '/')),
    ]);
    // AppCompat's own start with abc_.
    const used = files.flatMap((path) => captures(path, /[">]@(\w+\/(?!abc_)\w+)/g));
    expect(used).toContain('mipmap/ic_launcher');
    expect(defined).toEqual(expect.arrayContaining(used));
  });
});

test('the Xcode project defines each object that it names, and compiles each Swift file', () => {
  const defined = captures(XCODE_PROJECT, /^\t\t([0-9A-F]{24}) /gm);
  expect([...new Set(captures(XCODE_PROJECT, /\b([0-9A-F]{24})\b/g))].sort()).toEqual(
    defined.sort(),
  );
  for (const path of filesIn('ios/PacePlanner').filter((path) => path.endsWith('.swift'))) {
    expect(read(XCODE_PROJECT)).toContain(`/* ${basename(path)} in Sources */,`);
  }
});

test.each(Object.values(fonts))('both apps carry the font %s', (font) => {
  expectToExist('assets/fonts', [`${font}.ttf`]);
  expect(read(INFO_PLIST)).toContain(`<string>${font}.ttf</string>`);
  expect(read(XCODE_PROJECT)).toContain(`/* ${font}.ttf in Resources */,`);
});

test('both apps launch on the screens’ own ground, light and dark', () => {
  const grounds = [lightPalette.ground, darkPalette.ground];
  const android = ['values', 'values-night'].flatMap((folder) =>
    captures(`${ANDROID_MAIN}/res/${folder}/colors.xml`, /"ground">(#\w+)/g),
  );
  const channels = captures(`${ASSET_CATALOG}/Ground.colorset/Contents.json`, /"0x(\w\w)"/g);
  expect(android).toEqual(grounds);
  expect(channels.join('')).toBe(grounds.join('').replaceAll('#', ''));
});

test('Android claims the same links that the server gives to iOS', () => {
  const prefixes = captures(MANIFEST, /pathPrefix="(.+)"/g).map((prefix) => `${prefix}*`);
  expect([...prefixes, ...captures(MANIFEST, /:path="(.+)"/g)]).toEqual(APP_LINK_PATHS);
});

test('both apps start the component that the entry point registers', () => {
  const [name] = captures('src/main.tsx', /registerComponent\('(\w+)'/g);
  expect(read(`${ANDROID_MAIN}/java/app/paceplanner/MainActivity.kt`)).toContain(
    `String = "${name}"`,
  );
  expect(read('ios/PacePlanner/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test('Gradle asks for the Detox that npm installs', () => {
  const { devDependencies } = JSON.parse(read('../../test/detox/package.json'));
  expect(read('android/app/build.gradle')).toContain(`"com.wix:detox:${devDependencies.detox}"`);
});

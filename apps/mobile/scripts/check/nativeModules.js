const assert = require('node:assert/strict');
const { existsSync, readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const app = require('../../package.json');
const ui = require('../../../../packages/ui/package.json');
const { APP_FOLDER, runReactNative } = require('./run');

function folderOf(name) {
  return require.resolve
    .paths(name)
    .map((parent) => join(parent, name))
    .find(existsSync);
}

const isNativeLibrary = (name) =>
  name !== 'react-native' && readdirSync(folderOf(name)).some((file) => file.endsWith('.podspec'));

/** Autolinking sees only the app's own dependencies, so one that only the screens list is missed. */
async function checkAutolinking(libraries) {
  const { dependencies, project } = JSON.parse(await runReactNative('cli.js', ['config']));
  for (const platform of ['ios', 'android']) {
    assert.ok(project[platform], `Autolinking finds no ${platform} project.`);
    for (const name of libraries) {
      assert.ok(
        dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}. List it in apps/mobile/package.json.`,
      );
    }
  }
}

async function checkCodegen(libraries, folder) {
  const options = ['--path', APP_FOLDER, '--targetPlatform', 'all', '--outputPath', folder];
  await runReactNative('scripts/generate-codegen-artifacts.js', options);
  const written = readdirSync(folder, { recursive: true }).map((path) => basename(path));
  const specs = libraries.flatMap(
    (name) => require(join(folderOf(name), 'package.json')).codegenConfig?.name ?? [],
  );
  const expected = specs.flatMap((spec) => [`${spec}-generated.mm`, `${spec}-generated.cpp`]);
  const missing = expected.filter((file) => !written.includes(file));
  assert.ok(missing.length === 0, `Codegen did not write ${missing.join(', ')}.`);
  return specs.length;
}

async function checkNativeModules(folder) {
  const libraries = Object.keys({ ...app.dependencies, ...ui.dependencies }).filter(
    isNativeLibrary,
  );
  await checkAutolinking(libraries);
  const specCount = await checkCodegen(libraries, join(folder, 'codegen'));
  return `${libraries.length} native libraries linked on both platforms, and ${specCount} specs generated`;
}

module.exports = { checkNativeModules };

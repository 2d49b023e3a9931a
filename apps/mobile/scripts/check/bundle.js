const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const { join, relative } = require('node:path');
const { findUnreviewedUses } = require('./builtIns');
const { APP_FOLDER, SERVER_URL, run, runReactNative } = require('./run');

const ROOT = join(APP_FOLDER, '../..');
const HERMES_BUILDS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = join(
  require.resolve('hermes-compiler/package.json'),
  `../hermesc/${HERMES_BUILDS[process.platform]}/hermesc`,
);
const NOT_FOR_PHONES =
  /^(dev|test|bench|apps\/(web|server))\/|node_modules\/(ws|node-sqlite3-wasm|react-native-web)\//;

function checkContents(code, sourceMap) {
  const sources = sourceMap.sources.map((path) => relative(ROOT, path));
  const strays = sources.filter((path) => NOT_FOR_PHONES.test(path));
  assert.ok(
    sources.includes('apps/mobile/src/platform.ts'),
    'The bundle lacks the phone’s adapters.',
  );
  assert.ok(strays.length === 0, `The bundle holds ${strays.join(', ')}.`);
  assert.ok(code.includes(SERVER_URL), 'The bundle lacks the server’s address.');

  const uses = findUnreviewedUses(code, sourceMap);
  const advice =
    'Do without it or, if phones never reach it, list it in scripts/check/reviewedUses.js.';
  assert.ok(
    uses.length === 0,
    ['Phones may lack what this code uses:', ...uses, advice].join('\n'),
  );
}

async function checkBundle(platform, folder) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map((ending) =>
    join(folder, `${platform}.${ending}`),
  );
  // Gradle and Xcode leave minifying to Hermes too.
  const release = [
    '--platform',
    platform,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
  ];
  await runReactNative('cli.js', [
    'bundle',
    ...release,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${map}`,
  ]);
  checkContents(readFileSync(bundle, 'utf8'), JSON.parse(readFileSync(map, 'utf8')));
  await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  return `${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

module.exports = { checkBundle };

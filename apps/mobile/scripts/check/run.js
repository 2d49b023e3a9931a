const { execFile } = require('node:child_process');
const { join } = require('node:path');
const { promisify } = require('node:util');

const APP_FOLDER = join(__dirname, '../..');
const REACT_NATIVE = join(require.resolve('react-native/package.json'), '..');

/** The check's bundles are thrown away, so they take a reserved address. */
const SERVER_URL = 'https://pace.example.com';

async function run(program, args) {
  const env = { ...process.env, SERVER_URL };
  const { stdout } = await promisify(execFile)(program, args, { cwd: APP_FOLDER, env });
  return stdout;
}

const runReactNative = (script, args) =>
  run(process.execPath, [join(REACT_NATIVE, script), ...args]);

module.exports = { APP_FOLDER, SERVER_URL, run, runReactNative };

// Every step of the two release builds that needs neither Xcode nor the Android SDK.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { checkBundle } = require('./bundle');
const { checkNativeModules } = require('./nativeModules');

async function main() {
  const folder = mkdtempSync(join(tmpdir(), 'pace-mobile-'));
  try {
    console.log(await checkNativeModules(folder));
    for (const platform of ['ios', 'android']) console.log(await checkBundle(platform, folder));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

void main();

// For the native builds: node printSettings.js [--xcconfig] [--release ios|android]
const { parseArgs } = require('node:util');
const { readSettings, requireReleaseSettings } = require('./settings');

const toXcconfig = (settings) => `// Written by \`pod install\`. Edit apps/mobile/.env instead.
PRODUCT_BUNDLE_IDENTIFIER = ${settings.appId}
MARKETING_VERSION = ${settings.version}
CURRENT_PROJECT_VERSION = ${settings.buildNumber}
DEVELOPMENT_TEAM = ${settings.appleTeamId}
LINK_HOST = ${settings.linkHost}`;

const { values } = parseArgs({
  options: { xcconfig: { type: 'boolean' }, release: { type: 'string' } },
});

try {
  if (values.release) requireReleaseSettings(values.release);
  const settings = readSettings();
  console.log(values.xcconfig ? toXcconfig(settings) : JSON.stringify(settings));
} catch (error) {
  // Xcode shows a line that starts this way among the build's issues.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}

const { existsSync, readFileSync } = require('node:fs');
const { join, resolve } = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('../package.json');

const APP_FOLDER = join(__dirname, '..');
const SETTINGS_FILE = join(APP_FOLDER, '.env');

const SIGNING_SETTINGS = {
  ios: ['APPLE_TEAM_ID'],
  android: [
    'ANDROID_KEYSTORE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
};

function refuse(problem) {
  throw new Error(
    `${problem} Settings go in apps/mobile/.env (copy .env.example) or in the environment.`,
  );
}

function readVariables(overrides) {
  const fromFile = existsSync(SETTINGS_FILE) ? parseEnv(readFileSync(SETTINGS_FILE, 'utf8')) : {};
  return { ...fromFile, ...process.env, ...overrides };
}

function parseServerUrl(text) {
  if (!text) refuse('SERVER_URL is missing: the app needs the address of its server.');
  if (!/^https?:\/\/[^/?#@]+\/?$/i.test(text) || !URL.canParse(text)) {
    refuse('SERVER_URL must be an address with no path, such as https://pace.example.com.');
  }
  return new URL(text);
}

/** The one source of settings for Babel, Gradle, Xcode and Detox. */
function readSettings(overrides) {
  const variables = readVariables(overrides);
  const server = parseServerUrl(variables.SERVER_URL?.trim());
  const buildNumber = variables.BUILD_NUMBER || '1';
  if (!/^[1-9]\d{0,8}$/.test(buildNumber)) refuse('BUILD_NUMBER must be a whole number from 1.');
  return {
    serverUrl: server.origin,
    linkHost: server.hostname,
    sentryDsn: variables.SENTRY_DSN ?? '',
    appId: variables.APP_ID || 'app.paceplanner',
    version,
    buildNumber: Number(buildNumber),
    appleTeamId: variables.APPLE_TEAM_ID ?? '',
    androidKey: variables.ANDROID_KEYSTORE
      ? {
          storeFile: resolve(APP_FOLDER, variables.ANDROID_KEYSTORE),
          storePassword: variables.ANDROID_KEYSTORE_PASSWORD,
          alias: variables.ANDROID_KEY_ALIAS,
          password: variables.ANDROID_KEY_PASSWORD,
        }
      : null,
  };
}

/** What a build for people's phones needs besides. */
function requireReleaseSettings(platform) {
  const variables = readVariables();
  if (!readSettings().serverUrl.startsWith('https:')) {
    refuse('A release needs a SERVER_URL that starts with https://.');
  }
  const missing = SIGNING_SETTINGS[platform].filter((name) => !variables[name]);
  if (missing.length > 0) refuse(`A release cannot be signed without ${missing.join(', ')}.`);
}

module.exports = { readSettings, requireReleaseSettings };

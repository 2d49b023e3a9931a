import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';

const SERVER_URL = 'https://pace.example.com';

/** The example names every setting, so a developer's own .env has no say. */
function printSettings(settings: object, ...flags: string[]) {
  const env = { ...parseEnv(readFileSync('apps/mobile/.env.example', 'utf8')), ...settings };
  return spawnSync(process.execPath, ['apps/mobile/scripts/printSettings.js', ...flags], {
    env,
    encoding: 'utf8',
  });
}

test('Gradle and Xcode get the same settings, however the address was typed', () => {
  const settings = {
    SERVER_URL: ' HTTPS://Pace.Example.com/ ',
    APP_ID: 'com.example.pace',
    APPLE_TEAM_ID: 'TEAM',
  };
  expect(JSON.parse(printSettings(settings).stdout)).toMatchObject({
    serverUrl: SERVER_URL,
    linkHost: 'pace.example.com',
    appId: 'com.example.pace',
  });
  expect(printSettings(settings, '--xcconfig', '--release=ios').stdout.split('\n')).toEqual(
    expect.arrayContaining([
      'LINK_HOST = pace.example.com',
      'PRODUCT_BUNDLE_IDENTIFIER = com.example.pace',
    ]),
  );
});

test.each([
  ['SERVER_URL is missing', { SERVER_URL: '' }, []],
  ['an address with no path', { SERVER_URL: 'pace.example.com' }, []],
  ['an address with no path', { SERVER_URL: `${SERVER_URL}/app` }, []],
  ['BUILD_NUMBER must be a whole number', { BUILD_NUMBER: '1.2' }, []],
  ['starts with https://', {}, ['--release=ios']],
  ['without APPLE_TEAM_ID', { SERVER_URL }, ['--release=ios']],
  [
    'without ANDROID_KEYSTORE_PASSWORD',
    { SERVER_URL, ANDROID_KEYSTORE: 'a.jks' },
    ['--release=android'],
  ],
])('a build stops with "%s"', (problem, settings, flags) => {
  const { status, stderr } = printSettings(settings, ...flags);
  expect(status).toBe(1);
  expect(stderr).toContain(problem);
  expect(stderr).toContain('apps/mobile/.env');
});

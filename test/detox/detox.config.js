const { SERVER_URL } = require('./address');

const IOS = '../../apps/mobile/ios';
const ANDROID = '../../apps/mobile/android';

const buildIn = (folder, ...steps) =>
  [`export SERVER_URL=${SERVER_URL} SENTRY_DSN=`, `cd ${folder}`, ...steps].join(' && ');

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' }, jest: { setupTimeout: 300_000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: `${IOS}/build/Build/Products/Release-iphonesimulator/PacePlanner.app`,
      build: buildIn(
        IOS,
        'bundle exec pod install',
        'xcodebuild -workspace PacePlanner.xcworkspace -scheme PacePlanner -configuration Release -sdk iphonesimulator -derivedDataPath build',
      ),
    },
    android: {
      type: 'android.apk',
      binaryPath: `${ANDROID}/app/build/outputs/apk/e2e/app-e2e.apk`,
      testBinaryPath: `${ANDROID}/app/build/outputs/apk/androidTest/e2e/app-e2e-androidTest.apk`,
      build: buildIn(ANDROID, './gradlew :app:assembleE2e :app:assembleE2eAndroidTest'),
    },
  },
  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' },
    },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pace_AOSP' },
    },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};

const { join } = require('node:path');
const { readSettings } = require('./scripts/settings');

const { serverUrl, sentryDsn } = readSettings();

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: (path) => path === join(__dirname, 'src/main.tsx'),
      plugins: [
        [
          'transform-define',
          { 'process.env.SERVER_URL': serverUrl, 'process.env.SENTRY_DSN': sentryDsn },
        ],
      ],
    },
  ],
};

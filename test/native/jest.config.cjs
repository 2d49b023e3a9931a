const babel = {
  presets: ['module:@react-native/babel-preset'],
  // Metro turns import() into a require by itself.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  babelrc: false,
  configFile: false,
};

/** These publish only ES modules or untranspiled source. */
const UNBUILT = [
  '@?react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify',
  'lucide',
  'd3-',
  'internmap',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', babel] },
  transformIgnorePatterns: [`node_modules/(?!${UNBUILT.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/native/support/setup.ts',
  ],
  // With an empty cache, each further worker would compile React Native over again.
  maxWorkers: 1,
  testTimeout: 120_000,
};

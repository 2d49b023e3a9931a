const plugins = ['@babel/plugin-transform-typescript', '@babel/plugin-transform-modules-commonjs'];

module.exports = {
  testMatch: ['<rootDir>/*.e2e.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { plugins, configFile: false }],
  },
  testTimeout: 600_000,
  maxWorkers: 1,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
  verbose: true,
};

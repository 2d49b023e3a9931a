const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { readSettings } = require('./scripts/settings');

const { serverUrl, sentryDsn } = readSettings();

const config = {
  watchFolders: ['node_modules', 'packages', 'catalog'].map((name) =>
    join(__dirname, '../..', name),
  ),
  // Babel writes these into the code, and Metro's cache would not notice a change.
  cacheVersion: `${serverUrl} ${sentryDsn}`,
  server: {
    // Metro's addresses for lazily loaded code cannot reach the packages outside this folder.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
  resolver: {
    // Kysely's ES build has a computed import(), which Metro refuses. Its CommonJS build has none.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === 'kysely' ? { ...context, isESMImport: false } : context,
        name,
        platform,
      ),
  },
};

module.exports = withSentryConfig(mergeConfig(getDefaultConfig(__dirname), config), {
  includeWebReplay: false,
  includeWebFeedback: false,
});

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(__dirname, '..')],
  // Babel inlines these settings, so cached transforms are only valid for the same values.
  cacheVersion: [process.env.SOLEBOARD_SERVER_URL, process.env.SENTRY_DSN].join(),
});

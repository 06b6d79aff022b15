const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

const IGNORED_DIRECTORIES = ['.cache', 'server', 'screenshots', 'test-results'];

function matchDirectory(name) {
  return new RegExp(
    `^${join(__dirname, name).replace(/[^\w/]/g, '\\$&')}[/\\\\]`,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(matchDirectory) },
  // Babel inlines these, so a transform that was cached with other values must not be reused.
  cacheVersion: [
    process.env.CURBNOTE_API_URL,
    process.env.CURBNOTE_SENTRY_DSN,
  ].join(),
});

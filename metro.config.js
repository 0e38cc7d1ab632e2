const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// server/src stays visible, because the app imports server/src/portable.
const IGNORED_DIRECTORIES = ['build', 'server/dist', 'server/node_modules', 'test-results'];

/** @type {(directory: string) => RegExp} */
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines TILLWELL_API_URL, so cached transforms are valid for one value only.
  cacheVersion: `api-url:${process.env.TILLWELL_API_URL ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});

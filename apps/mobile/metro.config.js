const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // The address is compiled into index.js, so what was cached for another one must not be reused.
  cacheVersion: `server:${process.env.HEREABOUTS_SERVER_URL}`,
});

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace's packages and its hoisted node_modules lie above the app.
  watchFolders: [path.resolve(__dirname, '../..')],
});

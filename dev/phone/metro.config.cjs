const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../apps/mobile/metro.config');

// A debug build asks Metro for `index`, which this root makes the entry beside this file.
module.exports = mergeConfig(appConfig, { projectRoot: __dirname });

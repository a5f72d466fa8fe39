const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The app's source is outside this project, and Metro reloads only files that it watches.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

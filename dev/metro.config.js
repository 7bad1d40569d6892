const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory, which Metro can read but does not watch by default.
config.watchFolders = [join(__dirname, '..')];
// SQLite and the recognizer run on WebAssembly in the browser preview.
config.resolver.assetExts.push('tflite', 'wasm');
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the recognizer run on WebAssembly in the browser preview.
config.resolver.assetExts.push('tflite', 'wasm');

module.exports = config;

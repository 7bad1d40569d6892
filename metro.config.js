const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs. Without this switch, expo-router adds their 1 MB icon font to the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite');

module.exports = config;

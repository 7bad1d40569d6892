const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs. Without this switch, expo-router adds their 1 MB icon font to the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite');
// A module is evaluated on its first use, and not when start-up or a route imports it.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // The services need the side effects of `expo` before an entry point first uses it. The others are used in every render.
    nonInlinedRequires: [
      'expo',
      'react',
      'react/compiler-runtime',
      'react/jsx-dev-runtime',
      'react/jsx-runtime',
      'react-native',
    ],
  },
});

module.exports = config;

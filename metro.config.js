const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = withNativeWind(
  mergeConfig(defaultConfig, {
    resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'tflite'] },
  }),
  // Tailwind's spacing scale assumes 16 px per rem; NativeWind defaults to 14.
  { input: './global.css', inlineRem: 16 },
);

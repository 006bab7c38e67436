// The imperative exports of @shopify/react-native-skia, whose root imports React Native.
// The resolver must prefer *.web.js files, which bind `Skia` to CanvasKit.
module.exports = {
  ...require('@shopify/react-native-skia/lib/commonjs/skia/Skia'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/core/Matrix'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/core/Picture'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/core/Rect'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/core/RRect'),
  ...require('@shopify/react-native-skia/lib/commonjs/skia/core/Vector'),
};

import { findDevelopmentSources } from './development-sources';

test.each([
  'dev/index.js',
  'test/fakes/file-system.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/@shopify/react-native-skia/node_modules/canvaskit-wasm/bin/canvaskit.js',
])('reports %s', sourcePath => {
  expect(findDevelopmentSources([sourcePath])).toEqual([sourcePath]);
});

test.each([
  'src/native/haptics.ts',
  'node_modules/library/dev/warnings.js',
  'node_modules/react-native-webview/index.js',
])('allows %s', sourcePath => {
  expect(findDevelopmentSources([sourcePath])).toEqual([]);
});

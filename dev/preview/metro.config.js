const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { addPreviewRoutes } = require('./server/routes');

const projectRoot = path.resolve(__dirname, '../..');
const defaultConfig = getDefaultConfig(projectRoot);
const projectRootPattern = projectRoot.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  projectRoot,
  maxWorkers: 2,
  resolver: {
    platforms: ['web'],
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite'],
    blockList: new RegExp(
      `^${projectRootPattern}/(android|build|ios|server)(/|$)`,
    ),
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        // Metro otherwise selects *.native.js files for the web platform too.
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: require.resolve('./asset-registry') },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: { enhanceMiddleware: addPreviewRoutes },
});

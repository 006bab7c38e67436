const reactNativePreset = require('@react-native/jest-preset');
const { ASSET_PATTERN } = require('./test/environment/asset-transformer');

const PURE_DIRECTORIES = '(geometry|project|rig|animation|capture|audio)';
const LOAD_CANVASKIT = '<rootDir>/test/environment/load-canvaskit.js';

const sharedConfig = {
  roots: ['src', 'dev', 'test', 'bench', 'scripts'].map(
    directory => `<rootDir>/${directory}`,
  ),
};
const assetTransform = {
  [ASSET_PATTERN.source]: '<rootDir>/test/environment/asset-transformer.js',
};
const nodeConfig = {
  ...sharedConfig,
  transform: {
    ...assetTransform,
    '\\.tsx?$': '<rootDir>/test/environment/typescript-transformer.js',
  },
  transformIgnorePatterns: [],
};

const reactNativeProject = {
  ...reactNativePreset,
  ...sharedConfig,
  displayName: 'react-native',
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    LOAD_CANVASKIT,
    ...reactNativePreset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/environment/mock-native-libraries.js'],
  transform: { ...assetTransform, '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@[^/]+/)?react-native|@react-native|@react-navigation|@shopify|@mediapipe|nativewind|lucide-react-native|uuid)',
  ],
};

// A test whose subject imports React Native must be named *.test.tsx.
module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeConfig,
      displayName: 'pure',
      testMatch: [`<rootDir>/src/@${PURE_DIRECTORIES}/**/*.test.ts`],
    },
    {
      ...nodeConfig,
      displayName: 'skia',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [`<rootDir>/src/${PURE_DIRECTORIES}/`],
      setupFiles: [LOAD_CANVASKIT],
      moduleFileExtensions: ['ts', 'tsx', 'web.js', 'js', 'json', 'node'],
      moduleNameMapper: {
        '^@shopify/react-native-skia$':
          '<rootDir>/test/environment/headless-skia.js',
      },
    },
    reactNativeProject,
    // The preset resolves iOS modules, so the phone entries run once more with Android's.
    {
      ...reactNativeProject,
      displayName: 'android',
      testMatch: ['**/phone-entries.test.tsx'],
      haste: { ...reactNativePreset.haste, defaultPlatform: 'android' },
    },
  ],
};

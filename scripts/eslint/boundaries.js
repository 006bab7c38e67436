// The dependency rules of docs/architecture.md as ESLint overrides.
const fs = require('node:fs');
const path = require('node:path');

/** Each directory of src/ may import only the directories before it. */
const LAYERS = [
  'geometry',
  'project',
  'rig',
  'animation',
  'capture',
  'audio',
  'services',
  'catalog',
  'render',
  'storage',
  'billing',
  'export',
  'api',
  'auth',
  'sync',
  'editor',
  'drawing',
  'app',
  'types',
  'theme',
  'i18n',
  'components',
  'screens',
  'navigation',
  'native',
];
const PURE_LAYERS = LAYERS.slice(0, LAYERS.indexOf('services'));

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-camera-roll/*',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'bobbin-media-codec',
  'react-native-fast-tflite',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-quick-base64',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera*',
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map(laterLayer => `./src/${laterLayer}`),
  message: `src/${layer} may import only the layers before it.`,
}));

const screenZones = fs
  .readdirSync(path.join(__dirname, '../../src/screens'))
  .map(screen => ({
    target: `./src/screens/${screen}`,
    from: './src/screens',
    except: [`./${screen}`],
    message: 'A screen may not import another screen.',
  }));

const releaseZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./bench', './dev', './scripts', './test'],
  message: 'Release code may not import development code.',
};

function restrictImports(group, message) {
  return {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  };
}

exports.boundaryOverrides = [
  {
    files: ['src/**', './App.tsx', './index.js'],
    excludedFiles: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, releaseZone] },
      ],
      'no-restricted-globals': [
        'error',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Release code may not test for the web platform.',
        },
      ],
    },
  },
  {
    files: ['src/**', './App.tsx'],
    excludedFiles: ['src/native/**', ...TEST_FILES],
    rules: restrictImports(
      DEVICE_LIBRARIES,
      'Only src/native may import a device library.',
    ),
  },
  {
    files: PURE_LAYERS.map(layer => `src/${layer}/**`),
    excludedFiles: TEST_FILES,
    rules: restrictImports(
      [
        ...DEVICE_LIBRARIES,
        'react',
        'react-*',
        '@shopify/*',
        'node:*',
        'axios',
      ],
      'A pure layer may not import React, React Native, Skia or I/O.',
    ),
  },
];

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Image, Platform } from 'react-native';
import { readAsset } from '../fakes/fake-bundled-assets';
import { fromByteArray } from './quick-base64-mock';

// Only device libraries and the stylesheet are mocked: index.js, App and every adapter are real.
jest.mock('../../global.css', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./react-native-fs-mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-quick-base64', () => require('./quick-base64-mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

/** Gives each asset a URI that CanvasKit can fetch. */
function resolveAssetsToDataUris() {
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(asset => ({
    uri: `data:;base64,${fromByteArray(readAsset(asset as number))}`,
    width: 0,
    height: 0,
    scale: 1,
  }));
}

// With a cold cache, Babel transforms most of React Native during the first render.
const MOUNT_TIMEOUT_MS = 180_000;
jest.setTimeout(MOUNT_TIMEOUT_MS);

resolveAssetsToDataUris();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

test(`mounts the release entry on ${Platform.OS}`, async () => {
  const ReleaseApp = registerComponent.mock.calls.find(
    ([name]) => name === 'Bobbin',
  )![1]();

  render(<ReleaseApp />);

  expect(
    await screen.findByText(
      'Create your first character',
      {},
      { timeout: MOUNT_TIMEOUT_MS / 2 },
    ),
  ).toBeOnTheScreen();
});

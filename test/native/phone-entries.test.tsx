import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Image, NativeModules, Platform } from 'react-native';
import { readAsset } from '../fakes/fake-bundled-assets';
import { fromByteArray } from './quick-base64-mock';

// Only device libraries and the stylesheet are mocked: the entries, App and every adapter are real.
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
jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
  scriptURL: 'http://localhost:8081/dev/index.bundle',
});
// The preset's mock lacks these two, without which DevSettings logs warnings on iOS.
Object.assign(NativeModules.DevSettings, {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function loadRootComponent(entryFile: string) {
  registerComponent.mockClear();
  require(`../../${entryFile}`);
  return registerComponent.mock.calls.find(([name]) => name === 'Bobbin')![1]();
}

test.each(['index.js', 'dev/index.js'])(
  `mounts %s on ${Platform.OS}`,
  async entryFile => {
    const RootComponent = loadRootComponent(entryFile);

    render(<RootComponent />);

    expect(
      await screen.findByText(
        'Create your first character',
        {},
        { timeout: MOUNT_TIMEOUT_MS / 2 },
      ),
    ).toBeOnTheScreen();
  },
);

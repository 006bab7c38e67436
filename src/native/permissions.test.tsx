import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 28 } }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;

test('requests read and write access to the gallery on Android 9', async () => {
  expect(await permissions.requestPermission('gallery')).toBe('granted');
  expect(requestMultiple).toHaveBeenLastCalledWith([
    READ_EXTERNAL_STORAGE,
    WRITE_EXTERNAL_STORAGE,
  ]);
});

test('reports the refusal of either system permission', async () => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [READ_EXTERNAL_STORAGE]: 'granted',
    [WRITE_EXTERNAL_STORAGE]: 'blocked',
  });
  expect(await permissions.requestPermission('gallery')).toBe('blocked');
});

import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';
import type { Gallery } from '../services/gallery';
import { convertPathToUrl } from './file-url';

/** Limited photo access on iOS allows adding files but not creating albums. */
async function canCreateAlbums(): Promise<boolean> {
  return (
    Platform.OS !== 'ios' ||
    (await check(PERMISSIONS.IOS.PHOTO_LIBRARY)) === 'granted'
  );
}

export const gallery: Gallery = {
  async saveFile(path, albumName) {
    const album = (await canCreateAlbums()) ? albumName : undefined;
    await CameraRoll.saveAsset(convertPathToUrl(path), { album });
  },
};

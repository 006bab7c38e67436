import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

/** From Android 10, adding a file to the gallery needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** The gallery needs read access too: camera-roll reads each asset back after saving it. */
const SYSTEM_PERMISSIONS: Record<PermissionName, Permission[]> =
  Platform.OS === 'android'
    ? {
        camera: [PERMISSIONS.ANDROID.CAMERA],
        microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
        gallery:
          Platform.Version < SCOPED_STORAGE_API_LEVEL
            ? [
                PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
                PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
              ]
            : [],
      }
    : {
        camera: [PERMISSIONS.IOS.CAMERA],
        microphone: [PERMISSIONS.IOS.MICROPHONE],
        gallery: [PERMISSIONS.IOS.PHOTO_LIBRARY],
      };

async function resolveStatus(
  name: PermissionName,
  queryStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const statuses = await queryStatuses(SYSTEM_PERMISSIONS[name]);
  const refusal = Object.values(statuses).find(
    status => status !== 'granted' && status !== 'limited',
  );
  return refusal ?? 'granted';
}

export const permissions: Permissions = {
  checkPermission: name => resolveStatus(name, checkMultiple),
  requestPermission: name => resolveStatus(name, requestMultiple),
  openSettings: () => openSettings('application'),
};

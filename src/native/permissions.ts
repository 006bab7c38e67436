import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

/** From Android 10, adding a file to the gallery needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const SYSTEM_PERMISSIONS: Record<PermissionName, Permission | null> =
  Platform.OS === 'android'
    ? {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        gallery:
          Platform.Version < SCOPED_STORAGE_API_LEVEL
            ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
            : null,
      }
    : {
        camera: PERMISSIONS.IOS.CAMERA,
        microphone: PERMISSIONS.IOS.MICROPHONE,
        // Add-only access is insufficient: camera-roll reads each asset back after saving it.
        gallery: PERMISSIONS.IOS.PHOTO_LIBRARY,
      };

async function resolveStatus(
  name: PermissionName,
  queryStatus: typeof check,
): Promise<PermissionStatus> {
  const permission = SYSTEM_PERMISSIONS[name];
  const status = permission ? await queryStatus(permission) : 'granted';
  return status === 'limited' ? 'granted' : status;
}

export const permissions: Permissions = {
  checkPermission: name => resolveStatus(name, check),
  requestPermission: name => resolveStatus(name, request),
  openSettings: () => openSettings('application'),
};

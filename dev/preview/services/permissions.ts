import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/services/permissions';
import { SwitchablePermissions } from '../../stand-ins/switchable-permissions';

/** The browser prompts when a device is first opened; a refusal there overrides the switches. */
export class BrowserPermissions extends SwitchablePermissions {
  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const isBlocked =
      name !== 'gallery' &&
      (await navigator.permissions.query({ name })).state === 'denied';
    return isBlocked ? 'blocked' : super.checkPermission(name);
  }
}

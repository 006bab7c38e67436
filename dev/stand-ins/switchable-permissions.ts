import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';

export class SwitchablePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    gallery: 'granted',
  };
  /** The user's answer when a denied permission is requested. */
  requestResult: PermissionStatus = 'blocked';
  openSettingsCount = 0;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.requestResult;
    }
    return this.checkPermission(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

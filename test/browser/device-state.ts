import type { Page } from '@playwright/test';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';
import { setAppState } from './preview';

export function setFreeBytes(page: Page, freeBytes: number): Promise<void> {
  return page.evaluate(
    value => window.bobbinPreview.fileSystem.setFreeBytes(value),
    freeBytes,
  );
}

/** Changes what `Connectivity` reports. The browser's own requests still succeed. */
export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    value => window.bobbinPreview.connectivity.setOnline(value),
    isOnline,
  );
}

export function setPermissionStatus(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  return page.evaluate(
    statuses => {
      Object.assign(window.bobbinPreview.permissions.statuses, statuses);
    },
    { [name]: status },
  );
}

/** Leaves the app, grants the permission and returns. */
export async function grantPermissionInSettings(
  page: Page,
  name: PermissionName,
): Promise<void> {
  await setAppState(page, 'background');
  await setPermissionStatus(page, name, 'granted');
  await setAppState(page, 'active');
}

export function getOpenSettingsCount(page: Page): Promise<number> {
  return page.evaluate(
    () => window.bobbinPreview.permissions.openSettingsCount,
  );
}

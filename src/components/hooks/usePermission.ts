import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useApplication } from '../../app/useApplication';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions';

export type PermissionRefusal = Exclude<PermissionStatus, 'granted'>;

export interface Permission {
  /** Null while the permission is granted or has not been requested. */
  refusal: PermissionRefusal | null;
  /** Prompts if necessary. Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

/** Checks the permission on mount and on return from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useApplication().services;
  const [refusal, setRefusal] = useState<PermissionRefusal | null>(null);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const status = await permissions.checkPermission(name);
      // A check reports `denied` before the first request too, and on Android for a blocked permission.
      if (status !== 'denied') {
        setRefusal(status === 'granted' ? null : status);
      }
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [name, permissions]);

  const requestPermission = useCallback(async () => {
    const status = await permissions.requestPermission(name);
    setRefusal(status === 'granted' ? null : status);
    return status === 'granted';
  }, [name, permissions]);

  return { refusal, requestPermission };
}

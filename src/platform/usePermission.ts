import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionName } from './permissions';
import { usePlatform } from './services';

export type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Requests the permission on mount, and rechecks it when the user returns from the system settings. */
export function usePermission(name: PermissionName): PermissionStatus {
  const { permissions } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>('pending');

  useEffect(() => {
    const updateStatus = (result: Promise<boolean>) =>
      result.then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    updateStatus(permissions.request(name));
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updateStatus(permissions.isGranted(name));
      }
    });
    return () => subscription.remove();
  }, [permissions, name]);

  return status;
}

export type PermissionName = 'camera' | 'location' | 'notifications';

export interface Permissions {
  /** Never shows the system's dialog. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system's dialog if the system still allows it. Resolves to whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

// System permissions. Motion is absent: neither platform guards the
// accelerometer, so that consent is a setting.

export type PermissionName = 'location' | 'notifications' | 'localNetwork';

/** `approximate` and `servicesOff` occur for location only. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'approximate' | 'servicesOff';

export interface Permissions {
  /** Never shows a system prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the page that can fix `name`, by default the app's own page. */
  openSystemSettings(name?: PermissionName): Promise<void>;
}

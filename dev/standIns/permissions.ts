// Permissions whose status and prompt answers the caller sets.

import type {
  PermissionName,
  PermissionStatus,
} from '@nodkin/mobile/src/device/permissions';

type StatusTable = Record<PermissionName, PermissionStatus>;

function createStatusTable(status: PermissionStatus): StatusTable {
  return { location: status, notifications: status, localNetwork: status };
}

export function createPermissionsStandIn() {
  const permissions = {
    statuses: createStatusTable('undetermined'),
    /** What the simulated user chooses at each system prompt. */
    promptAnswers: createStatusTable('granted'),
    openSettingsCount: 0,
    getStatus: (name: PermissionName): Promise<PermissionStatus> =>
      Promise.resolve(permissions.statuses[name]),
    requestAccess(name: PermissionName): Promise<PermissionStatus> {
      if (permissions.statuses[name] === 'undetermined') {
        permissions.statuses[name] = permissions.promptAnswers[name];
      }
      return permissions.getStatus(name);
    },
    openSystemSettings() {
      permissions.openSettingsCount += 1;
      return Promise.resolve();
    },
  };
  return permissions;
}

// What each platform's permission handlers implement and use.

import type { PermissionName, PermissionStatus } from '../../permissions';

export interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
  /** Replaces opening the app's own page in the system settings. */
  openSystemSettings?: () => Promise<void>;
}

export type PermissionHandlers = Record<PermissionName, PermissionHandler>;

/** Remembers that a prompt was shown, where the system cannot be asked. */
export interface PromptHistory {
  wasPrompted(name: PermissionName): Promise<boolean>;
  recordPrompt(name: PermissionName): Promise<void>;
  clearPrompt(name: PermissionName): Promise<void>;
}

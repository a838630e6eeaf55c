// Whether the app is on screen.

import type { Unsubscribe } from './subscription';

/** `inactive` is on screen but under a system overlay or prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

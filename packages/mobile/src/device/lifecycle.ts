// Whether the app is on screen.

import type { Unsubscribe } from './subscription';

/**
 * `inactive` is on screen without focus: under a system overlay or prompt, or
 * beside another app in split screen, which can last for hours.
 */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

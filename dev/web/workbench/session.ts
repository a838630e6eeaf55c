// The workbench's handle on the app that runs in its iframe.

import { createContext, useContext } from 'react';

import type { SensorPlayback } from '../device/sensorPlayback';
import type { LaunchedApp } from '../launchApp';

export interface WorkbenchSession extends LaunchedApp {
  /** Differs for each launch of the app. */
  launchId: number;
  appWindow: Window;
  playback: SensorPlayback;
}

export const SessionContext = createContext<WorkbenchSession | null>(null);

export function useSession(): WorkbenchSession {
  const session = useContext(SessionContext);
  if (session === null) throw new Error('useSession requires a SessionContext');
  return session;
}

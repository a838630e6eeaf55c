// The workbench's page: the phone in the middle, and panels on both sides.

import './controls.css';
import './workbench.css';

import { useCallback, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { startSensorPlayback } from '../device/sensorPlayback';
import type { LaunchedApp } from '../launchApp';
import { AgentControls } from './AgentControls';
import { CarPanel } from './CarPanel';
import { ClockPanel } from './ClockPanel';
import { ConditionsPanel } from './ConditionsPanel';
import { ForcesPanel } from './ForcesPanel';
import { PermissionsPanel } from './PermissionsPanel';
import { PhoneFrame } from './PhoneFrame';
import { QuickStartPanel } from './QuickStartPanel';
import { RecordingPanel } from './RecordingPanel';
import { SceneLinks } from './SceneLinks';
import { SessionContext, type WorkbenchSession } from './session';

interface SidebarProps {
  session: WorkbenchSession | null;
  label: string;
  children: ReactNode;
}

/** The panels start afresh with each launch, as the stand-ins do. */
function Sidebar({ session, label, children }: SidebarProps) {
  return (
    <aside className="sidebar" aria-label={label}>
      {session === null ? (
        <p className="panel hint">Starting the app…</p>
      ) : (
        <SessionContext key={session.launchId} value={session}>
          <Provider store={session.runtime.store}>{children}</Provider>
        </SessionContext>
      )}
    </aside>
  );
}

export function Workbench() {
  const [session, setSession] = useState<WorkbenchSession | null>(null);
  const startSession = useCallback((app: LaunchedApp, appWindow: Window) => {
    // Its timer belongs to the iframe, and ends when that unloads.
    const playback = startSensorPlayback(app.device);
    const launchId = appWindow.performance.timeOrigin;
    setSession({ ...app, appWindow, playback, launchId });
  }, []);

  return (
    <div className="workbench">
      <header>
        <h1>
          Nodkin <span>workbench</span>
        </h1>
        <p className="hint">
          A development tool. Only the phone’s screen is the app.
        </p>
        <SceneLinks />
      </header>
      <Sidebar session={session} label="Driving">
        <QuickStartPanel />
        <CarPanel />
        <RecordingPanel />
        <ClockPanel />
      </Sidebar>
      <PhoneFrame onLaunch={startSession} />
      <Sidebar session={session} label="Phone">
        <ForcesPanel />
        <AgentControls />
        <PermissionsPanel />
        <ConditionsPanel />
      </Sidebar>
    </div>
  );
}

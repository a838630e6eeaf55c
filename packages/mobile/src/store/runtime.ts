// The app without its screens: the store, the services and the listeners
// between them. It lives outside React, so a soundscape survives Android
// destroying the activity.

import { configureStore } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';

import type { Device } from '../device';
import type { Unsubscribe } from '../device/subscription';
import { combineSubscriptions } from '../helpers/combineSubscriptions';
import { createServices } from '../services';
import { startAgentsListener } from './agents/agentsListener';
import { startDriveListener } from './drive/driveListener';
import { startHistoryListener } from './history/historyListener';
import { startModeListener } from './modes/modeListener';
import { runWithErrorNotice } from './notices/runWithErrorNotice';
import { startPetListener } from './pet/petListener';
import { rootReducer } from './rootReducer';
import { startSettingsListener } from './settings/settingsListener';
import { startSoundListener } from './sound/soundListener';
import { startKeepAwakeListener } from './system/keepAwakeListener';
import { startSystemListener } from './system/systemListener';
import type { ListenerContext } from './types';

export interface Runtime extends ListenerContext {
  /** Resolves once the settings and permissions are in the store. */
  ready: Promise<void>;
  dispose(): Promise<void>;
}

const FEATURE_LISTENERS = [
  startDriveListener,
  startHistoryListener,
  startAgentsListener,
  startSoundListener,
  startPetListener,
  startKeepAwakeListener,
  // Last, so that every consumer is subscribed before a service starts.
  startModeListener,
];

async function startListeners(context: ListenerContext): Promise<Unsubscribe> {
  const startupSubscriptions = await Promise.all([
    startSettingsListener(context),
    startSystemListener(context),
  ]);
  const featureSubscriptions = FEATURE_LISTENERS.map(startListener =>
    runWithErrorNotice(context.store, 'Part of Nodkin could not start.', () =>
      startListener(context)
    )
  );
  return combineSubscriptions([
    ...startupSubscriptions,
    ...compact(featureSubscriptions),
  ]);
}

export function createRuntime(device: Device): Runtime {
  const services = createServices(device);
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { device, services } },
        // Both checks walk the whole state on each action of a debug build,
        // on the thread that also handles the motion samples.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const context = { device, services, store };
  const started = startListeners(context);
  return {
    ...context,
    ready: started.then(() => undefined),
    dispose: () => started.then(stopListeners => stopListeners()),
  };
}

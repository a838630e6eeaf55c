// Provides the store, the services and the device to components.

import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';

import type { Runtime } from '../store/runtime';

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

const RuntimeContext = createContext<Runtime | null>(null);

/** Renders nothing until the settings are loaded, so no default flashes. */
export function RuntimeProvider({ runtime, children }: Props) {
  const [readyRuntime, setReadyRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    void runtime.ready.then(() => setReadyRuntime(runtime));
  }, [runtime]);
  if (readyRuntime !== runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null)
    throw new Error('useRuntime requires a RuntimeProvider');
  return runtime;
}

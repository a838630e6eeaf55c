// A value that the caller sets, for the lifecycle, Wi-Fi and discovery stand-ins.

export function createObservableState<State>(
  initialState: State,
  { emitOnSubscribe }: { emitOnSubscribe: boolean }
) {
  const listeners = new Set<(state: State) => void>();
  let state = initialState;
  return {
    listeners,
    getState: () => state,
    setState(nextState: State) {
      state = nextState;
      [...listeners].forEach(listener => listener(state));
    },
    subscribe(listener: (state: State) => void) {
      listeners.add(listener);
      if (emitOnSubscribe) listener(state);
      return () => void listeners.delete(listener);
    },
  };
}

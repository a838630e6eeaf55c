// The lifecycle state from AppState. Android has no `inactive` state, so there
// it is derived from the window's focus and the activity's visibility.

import { createNanoEvents } from 'nanoevents';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../lifecycle';

/** Emitted by MainActivity from onStart and onStop. */
const ACTIVITY_VISIBILITY_EVENT = 'activityVisibilityChanged';

export function createNativeLifecycle(): AppLifecycle {
  const events = createNanoEvents<{ change(state: LifecycleState): void }>();
  let hasFocus = true;
  let isActivityVisible = false;
  let state: LifecycleState = 'inactive';

  function deriveState(): LifecycleState {
    switch (AppState.currentState) {
      case 'active':
        return hasFocus ? 'active' : 'inactive';
      case 'background':
        return isActivityVisible ? 'inactive' : 'background';
      default:
        return 'inactive';
    }
  }

  function updateState() {
    const previousState = state;
    state = deriveState();
    if (state !== previousState) events.emit('change', state);
  }

  function handleAppStateChange() {
    // The first onStart precedes JavaScript, so its event is lost.
    if (Platform.OS === 'android' && AppState.currentState === 'active') {
      isActivityVisible = true;
    }
    updateState();
  }

  function handleFocusChange(isFocused: boolean) {
    hasFocus = isFocused;
    updateState();
  }

  function handleVisibilityChange(isVisible: boolean) {
    isActivityVisible = isVisible;
    updateState();
  }

  handleAppStateChange();
  AppState.addEventListener('change', handleAppStateChange);
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => handleFocusChange(true));
    AppState.addEventListener('blur', () => handleFocusChange(false));
    DeviceEventEmitter.addListener(
      ACTIVITY_VISIBILITY_EVENT,
      handleVisibilityChange
    );
  }

  return {
    getState: () => state,
    subscribe: listener => events.on('change', listener),
  };
}

// The screen's idle timeout, on react-native-keep-awake.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../keepAwake';
import type { AppLifecycle } from '../lifecycle';

export function createNativeKeepAwake(lifecycle: AppLifecycle): KeepAwake {
  let isEnabled = false;

  function applyState() {
    if (isEnabled) activateKeepAwake();
    else deactivateKeepAwake();
  }

  // Android ignores a call that is made before its activity has resumed.
  lifecycle.subscribe(state => {
    if (state === 'active') applyState();
  });

  return {
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
      applyState();
    },
  };
}

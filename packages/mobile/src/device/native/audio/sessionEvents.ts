// Calls and lost headphones. On iOS, Siri and alarms count as calls, because
// they also pause every player, and the app must restart its loops afterwards.

import { createNanoEvents } from 'nanoevents';
import Sound from 'react-native-sound';

import type { AudioOutput, AudioSessionEvent } from '../../audio';
import type { AppLifecycle } from '../../lifecycle';

export function observeAudioSession(
  lifecycle: AppLifecycle
): AudioOutput['subscribe'] {
  const events = createNanoEvents<{
    session(event: AudioSessionEvent): void;
  }>();
  const activeCauses = { call: false, interruption: false };
  const isInCall = () => activeCauses.call || activeCauses.interruption;

  function setCause(cause: keyof typeof activeCauses, isActive: boolean) {
    const wasInCall = isInCall();
    activeCauses[cause] = isActive;
    if (isInCall() === wasInCall) return;
    events.emit('session', wasInCall ? 'callEnded' : 'callStarted');
  }

  const handlers = {
    callStarted: () => setCause('call', true),
    callEnded: () => setCause('call', false),
    interruptionStarted: () => setCause('interruption', true),
    interruptionEnded: () => setCause('interruption', false),
    headphonesDisconnected: () =>
      events.emit('session', 'headphonesDisconnected'),
  };
  Sound.addSessionListener(event => handlers[event]());
  // An app that was suspended during an interruption never receives its end.
  lifecycle.subscribe(state => {
    if (state === 'active') handlers.interruptionEnded();
  });

  return listener => {
    if (isInCall()) listener('callStarted');
    return events.on('session', listener);
  };
}

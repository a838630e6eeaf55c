// Feeds the pet director from the store and the drive service.

import { VOICE_CUES } from '../../buddies/voiceTypes';
import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { selectLatestOutcome } from '../agents/agentSelectors';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { startDozeListener } from './dozeListener';
import {
  selectBuddy,
  selectPetActivity,
  selectPetContext,
} from './petSelectors';
import { selectInteractionCount, updatePetState } from './petSlice';
import { startTouchListener } from './touchListener';
import { startTunnelListener } from './tunnelListener';
import { startWorkStateListener } from './workStateListener';

export function startPetListener(context: ListenerContext): Unsubscribe {
  const { store } = context;
  const { pet, drive, sound } = context.services;
  return combineSubscriptions([
    startWorkStateListener(context),
    startDozeListener(context),
    startTouchListener(context),
    startTunnelListener(context),
    observeStore(store, selectPetContext, pet.setContext),
    observeStore(store, selectInteractionCount, pet.interruptIdleTime),
    observeStore(store, selectLatestOutcome, outcome => {
      if (outcome !== null) pet.playOutcome(outcome.state);
    }),
    observeStore(store, selectPetActivity, activity =>
      store.dispatch(updatePetState({ isDozing: activity === 'dozing' }))
    ),
    observeStore(store, selectBuddy, ({ voicePack }) =>
      sound.voice.preloadLines(VOICE_CUES.flatMap(cue => voicePack[cue]))
    ),
    drive.events.on('event', pet.handleDriveEvent),
    drive.events.on('telemetry', pet.handleTelemetry),
    pet.cancelTimers,
  ]);
}

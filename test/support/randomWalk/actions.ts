// What the user, the road, the agents and the system can do at any moment.

import { ROUTES } from '../../../dev/simulator/routes';
import { BUDDY_IDS } from '../../../packages/mobile/src/buddies';
import { MODES, SOUND_IDS } from '../../../packages/mobile/src/config/settings';
import { DAY_MS, HOUR_MS } from '../../../packages/mobile/src/config/units';
import {
  dismissRequest,
  sendDecision,
} from '../../../packages/mobile/src/store/agents/decisionThunks';
import { recordInteraction } from '../../../packages/mobile/src/store/pet/petSlice';
import { updateSettings } from '../../../packages/mobile/src/store/settings/settingsSlice';
import {
  playSoundscape,
  stopSoundscape,
} from '../../../packages/mobile/src/store/sound/soundThunks';

const SESSION_IDS = ['first', 'second', 'third'];
const AGENT_STATES = [
  'thinking',
  'typing',
  'reading',
  'testing',
  'error',
  'done',
  'done',
];

export function changeSettings(simulation, changes) {
  simulation.expectedSettings = { ...simulation.expectedSettings, ...changes };
  simulation.dispatch(recordInteraction());
  simulation.dispatch(updateSettings(changes));
}

/** Each of these involves a touch, which the pet may answer aloud. */
export const USER_ACTIONS = {
  switchMode(simulation) {
    changeSettings(simulation, {
      mode: simulation.pickOne([...MODES, 'auto', 'auto']),
    });
  },
  changePreferences(simulation) {
    const { pickOne } = simulation;
    changeSettings(simulation, {
      buddyId: pickOne(BUDDY_IDS),
      motionConsent: pickOne([true, true, false]),
      reactionSounds: pickOne([true, false]),
      fadeWithDoze: pickOne([true, false]),
      sleepTimerMin: pickOne([null, 15]),
      syncEnabled: pickOne([true, false]),
    });
  },
  tapPet({ dispatch, runtime }) {
    dispatch(recordInteraction());
    runtime.services.pet.handleTap();
  },
  playSoundscape(simulation) {
    const soundId = simulation.pickOne(SOUND_IDS);
    simulation.isSoundscapeRequested = true;
    changeSettings(simulation, { soundId });
    simulation.dispatch(playSoundscape(soundId));
  },
  stopSoundscape(simulation) {
    simulation.isSoundscapeRequested = false;
    simulation.dispatch(stopSoundscape());
  },
  changeLocationPermission({ device, pickOne }) {
    device.lifecycle.setState('background');
    device.permissions.statuses.location = pickOne([
      'granted',
      'granted',
      'granted',
      'denied',
      'approximate',
    ]);
    device.lifecycle.setState('active');
  },
};

export const OTHER_ACTIONS = {
  changeLifecycleState({ device, pickOne }) {
    device.lifecycle.setState(
      pickOne(['active', 'active', 'inactive', 'background'])
    );
  },
  startRoute({ car, pickOne }) {
    car.followRoute(pickOne(Object.values(ROUTES)), { repeat: true });
  },
  stopCar: ({ car }) => car.brakeToStop(),
  emitAgentActivity(simulation) {
    const { bridge, pickOne } = simulation;
    const sessionId = pickOne(SESSION_IDS);
    bridge.emitSession({ id: sessionId, state: pickOne(AGENT_STATES) });
    bridge.emitItem({ sessionId });
    simulation.emittedItemCount += 1;
  },
  async emitAndAnswerRequest({
    bridge,
    pickOne,
    advanceTime,
    dispatch,
    getState,
  }) {
    const { id } = bridge.emitRequest({ sessionId: pickOne(SESSION_IDS) });
    await advanceTime(4000);
    for (const { key } of getState().agents.requests) {
      dispatch(
        pickOne([
          sendDecision(key, 'allow'),
          sendDecision(key, 'deny'),
          dismissRequest(key),
        ])
      );
    }
    await advanceTime(2000);
    bridge.emitTimeout(id);
  },
  dropSockets: ({ bridge }) => bridge.dropConnections(),
  shiftWallClock({ device, pickOne }) {
    device.clock.shiftEpoch(pickOne([-DAY_MS, -HOUR_MS, HOUR_MS, DAY_MS]));
  },
  relaunchApp: simulation => simulation.relaunchApp(),
};

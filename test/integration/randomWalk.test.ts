// A seeded random walk over the whole app. NODKIN_WALK_HOURS=24 runs a full day.

import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../packages/mobile/src/config/units';
import { measureHeapBytes } from '../support/measureHeapBytes';
import {
  changeSettings,
  OTHER_ACTIONS,
  USER_ACTIONS,
} from '../support/randomWalk/actions';
import { startSimulation } from '../support/randomWalk/simulation';

const HOUR_COUNT = Number(process.env.NODKIN_WALK_HOURS ?? 2);
const SEED = Number(process.env.NODKIN_WALK_SEED ?? 1);
const PAUSES_SEC = [1, 1, 2, 3, 5, 8, 12, 20, 30, 45, 70, 100];
const LIMITS = {
  timerCount: 20,
  listenerCount: 10,
  playerCount: 20,
  heapGrowthMb: 10,
};
const ACTIONS = Object.entries({ ...USER_ACTIONS, ...OTHER_ACTIONS });

/** Judged from the stand-ins and the expected settings, not the app's own plan. */
function findViolations({
  device,
  expectedSettings,
  decisions,
  isSoundscapeRequested,
}) {
  const { mode, motionConsent } = expectedSettings;
  const isLocationAllowed =
    ['auto', 'drive'].includes(mode) &&
    device.lifecycle.getState() !== 'background' &&
    device.permissions.statuses.location === 'granted';
  const listenerCount = [
    device.lifecycle,
    device.wifi,
    device.discovery,
    device.audio,
  ].reduce((sum, { listeners }) => sum + listeners.size, 0);
  const violations = {
    'decision under the lock': decisions.some(({ isLocked }) => isLocked),
    'location is on':
      device.location.subscribers.size > Number(isLocationAllowed),
    'motion is on':
      device.motion.subscribers.size >
      Number(isLocationAllowed && motionConsent),
    'socket is open':
      device.sockets.countOpenSockets() >
      Number(['auto', 'code'].includes(mode)),
    'soundscape is playing':
      device.audio.getPlayingLoops().length > 0 && !isSoundscapeRequested,
    'too many timers': device.clock.countTimers() > LIMITS.timerCount,
    'too many listeners': listenerCount > LIMITS.listenerCount,
    'too many players': device.audio.players.size > LIMITS.playerCount,
  };
  return Object.keys(violations).filter(name => violations[name]);
}

function findUnaskedSounds({ device, expectedSettings }, actionName) {
  const { mode, reactionSounds } = expectedSettings;
  const isVoiceAllowed =
    reactionSounds &&
    (actionName in USER_ACTIONS || ['auto', 'drive'].includes(mode));
  return device.audio.playedSounds.filter(soundName => {
    if (soundName === 'chime') return actionName !== 'emitAndAnswerRequest';
    if (soundName.startsWith('soundscape'))
      return actionName !== 'playSoundscape';
    return !isVoiceAllowed;
  });
}

async function runRandomStep(simulation, pauseMs) {
  const [actionName, runAction] = simulation.pickOne(ACTIONS);
  const label = `${actionName} at ${simulation.device.clock.getMonotonicMs()} ms`;
  const previousItemCount = await simulation.countStoredItems();
  const violations = new Set();
  simulation.device.audio.playedSounds.length = 0;

  await runAction(simulation);
  await simulation.advanceTime(pauseMs, () =>
    findViolations(simulation).forEach(name => violations.add(name))
  );

  expect([...violations], label).toEqual([]);
  expect(findUnaskedSounds(simulation, actionName), label).toEqual([]);
  expect(simulation.getState().settings, label).toEqual(
    simulation.expectedSettings
  );
  expect(await simulation.countStoredItems(), label).toBeGreaterThanOrEqual(
    previousItemCount
  );
}

it(
  `keeps every invariant for ${HOUR_COUNT} simulated hours`,
  { timeout: HOUR_COUNT * 2 * MINUTE_MS },
  async () => {
    const simulation = await startSimulation(SEED);
    const { bridge, device } = simulation;
    const heapSizesMb = [];
    for (let hour = 1; hour <= HOUR_COUNT; hour += 1) {
      while (device.clock.getMonotonicMs() < hour * HOUR_MS - 16 * MINUTE_MS) {
        await runRandomStep(simulation, 1000 * simulation.pickOne(PAUSES_SEC));
      }
      // Long enough for the idle doze and a sleep timer.
      await runRandomStep(simulation, 16 * MINUTE_MS);
      heapSizesMb.push(measureHeapBytes() / 2 ** 20);
    }

    changeSettings(simulation, { mode: 'code' });
    await expect
      .poll(async () => {
        await simulation.advanceTime(3000);
        return simulation.countStoredItems();
      })
      .toBe(simulation.emittedItemCount);
    expect(bridge.decisions.length).toBeGreaterThan(0);
    expect(bridge.decisions.length).toBeLessThanOrEqual(
      simulation.decisions.length
    );
    expect(heapSizesMb.at(-1) - heapSizesMb[0]).toBeLessThan(
      LIMITS.heapGrowthMb
    );

    simulation.stopCar();
    await simulation.runtime.dispose();
    expect(device.clock.countTimers()).toBe(0);
  }
);

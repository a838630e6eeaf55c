// The whole app without its screens: a phone in a simulated car, paired with a
// stand-in bridge over a real socket.

import { setImmediate as yieldToSockets } from 'node:timers/promises';

import { onTestFinished } from 'vitest';

import { createSimulatedCar } from '../../../dev/simulator/simulatedCar';
import { createSeededRandom } from '../../../dev/standIns/seededRandom';
import { createRuntime } from '../../../packages/mobile/src/store/runtime';
import { startPairedPhone } from '../pairedRuntime';

const CAR_TICK_MS = 100;
const TIME_SLICE_MS = 1000;

export async function startSimulation(seed) {
  const { bridge, phone, device } = await startPairedPhone({ mode: 'auto' });
  const getRandom = createSeededRandom(seed);
  const car = createSimulatedCar({
    onSample: device.motion.emitSample,
    onFix: device.location.emitFix,
    startTimeMs: device.clock.getMonotonicMs(),
    seed,
  });

  function recordDecisions({ services, store }) {
    const { sendDecision } = services.agents;
    services.agents.sendDecision = (...parameters) => {
      const isSent = sendDecision(...parameters);
      if (isSent)
        simulation.decisions.push({ isLocked: store.getState().drive.locked });
      return isSent;
    };
  }

  const simulation = {
    bridge,
    device,
    car,
    runtime: phone,
    decisions: [],
    expectedSettings: phone.store.getState().settings,
    emittedItemCount: 0,
    isSoundscapeRequested: false,
    pickOne: values => values[Math.floor(getRandom() * values.length)],
    getState: () => simulation.runtime.store.getState(),
    dispatch: action => simulation.runtime.store.dispatch(action),
    stopCar: device.clock.setInterval(
      () => car.advanceTo(device.clock.getMonotonicMs()),
      CAR_TICK_MS
    ),

    async relaunchApp() {
      await simulation.runtime.dispose();
      simulation.runtime = createRuntime(device);
      simulation.isSoundscapeRequested = false;
      recordDecisions(simulation.runtime);
      await simulation.runtime.ready;
    },

    async advanceTime(durationMs, onSlice = () => {}) {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += TIME_SLICE_MS
      ) {
        device.clock.advanceTime(TIME_SLICE_MS);
        bridge.sendHeartbeat();
        await yieldToSockets();
        onSlice();
      }
    },

    async countStoredItems() {
      const database = await device.sqlite.getRawDatabase();
      return database.exec('SELECT COUNT(*) FROM items')[0].values[0][0];
    },
  };
  recordDecisions(phone);
  onTestFinished(() => simulation.runtime.dispose());
  return simulation;
}

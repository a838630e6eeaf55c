import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import { startTestRuntime } from '../../../../../../test/support/testRuntime';
import { MINUTE_MS } from '../../../config/units';
import { setHosts, setRequests } from '../../agents/agentsSlice';
import { recordInteraction } from '../../pet/petSlice';
import { setHomeFocused } from '../systemSlice';

const REQUEST = {
  key: 'host-1/request-1',
  id: 'request-1',
  hostId: 'host-1',
  sessionId: 'session-1',
  tool: 'Bash',
  summary: 'npm test',
  actionable: true,
  createdAt: 0,
  deadlineMs: null,
  isSent: false,
};

let runtime;
afterEach(() => runtime.dispose());

async function showHome(settings) {
  runtime = await startTestRuntime(settings);
  runtime.store.dispatch(setHomeFocused(true));
}

const advanceMinutes = minutes =>
  runtime.device.clock.advanceTime(minutes * MINUTE_MS);
const isKeptAwake = () => runtime.device.keepAwake.isEnabled;

describe('the screen', () => {
  it('stays on for 10 idle minutes and 10 dozing minutes, and no longer', async () => {
    await showHome({ mode: 'standby' });
    advanceMinutes(19.9);
    expect(isKeptAwake()).toBe(true);
    advanceMinutes(0.2);
    expect(isKeptAwake()).toBe(false);
  });

  it('stays on again after a touch', async () => {
    await showHome({ mode: 'standby' });
    advanceMinutes(21);
    runtime.store.dispatch(recordInteraction());
    expect(isKeptAwake()).toBe(true);
  });

  it('may sleep away from Home', async () => {
    await showHome({ mode: 'standby' });
    runtime.store.dispatch(setHomeFocused(false));
    expect(isKeptAwake()).toBe(false);
  });

  it('stays on away from Home while an approval shows', async () => {
    runtime = await startTestRuntime({ mode: 'code' });
    runtime.store.dispatch(setRequests([REQUEST]));
    expect(isKeptAwake()).toBe(true);
  });

  it('stays on while a computer is connected', async () => {
    await showHome({ mode: 'code' });
    await runtime.device.clock.advanceTimeAsync(0);
    runtime.store.dispatch(setHosts([{ id: 'host-1', status: 'connected' }]));
    advanceMinutes(60);
    expect(isKeptAwake()).toBe(true);
  });

  it('counts the dozing minutes only from the end of a drive', async () => {
    await showHome({ mode: 'drive', motionConsent: false });
    const feed = startSensorFeed(runtime.device, { speedKmh: 40 });
    advanceMinutes(0.5);
    feed.setInput({ speedKmh: 0 });
    advanceMinutes(14.5);
    expect(isKeptAwake()).toBe(true);
    advanceMinutes(1);
    expect(isKeptAwake()).toBe(false);
  });

  it('is kept on again on a return to the app', async () => {
    await showHome({ mode: 'standby' });
    runtime.device.lifecycle.setState('background');
    expect(isKeptAwake()).toBe(false);
    runtime.device.lifecycle.setState('active');
    expect(isKeptAwake()).toBe(true);
  });
});

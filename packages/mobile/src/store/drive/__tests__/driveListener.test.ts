import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import { startTestRuntime } from '../../../../../../test/support/testRuntime';
import { selectIsLocked } from '../driveSlice';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime({ mode: 'drive' });
});

afterEach(() => runtime.dispose());

function failMotionSensor() {
  const [subscriber] = runtime.device.motion.subscribers;
  subscriber.onError(new Error('sensor unavailable'));
  return runtime.store.getState().notices.latest;
}

it('locks the store on the first fast fix', () => {
  startSensorFeed(runtime.device, { speedKmh: 30 });
  expect(selectIsLocked(runtime.store.getState())).toBe(true);
});

it('shows a motion error once', () => {
  const firstNotice = failMotionSensor();
  expect(firstNotice.text).toContain('motion sensor');
  expect(failMotionSensor()).toBe(firstNotice);
});

it('releases the lock when location is revoked mid-drive', async () => {
  const { device, store } = runtime;
  startSensorFeed(device, { speedKmh: 30 });
  device.permissions.statuses.location = 'denied';
  device.location.emitError('denied');
  await device.clock.advanceTimeAsync(100);
  expect(selectIsLocked(store.getState())).toBe(false);
});

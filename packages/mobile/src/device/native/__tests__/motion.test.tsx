import { advanceTime, PLATFORMS, startPhone } from '../../../../test/phone';

jest.useFakeTimers();

/** Raw accelerometer values of an upright phone whose screen faces the cabin. */
const RAW_READINGS = {
  ios: { faceUp: [0, 0, -1], cruising: [0, -1, 0], turningLeft: [0.4, -1, 0] },
  android: {
    faceUp: [0, 0, 9.80665],
    cruising: [0, 9.81, 0],
    turningLeft: [-3.92, 9.81, 0],
  },
};

describe.each(PLATFORMS)('motion on %s', platform => {
  const readings = RAW_READINGS[platform];
  let device, modules, accelerometer, gyroscope;

  beforeEach(() => {
    ({ device, modules } = startPhone(platform));
    accelerometer = modules.RNSensorsAccelerometer;
    gyroscope = modules.RNSensorsGyroscope;
  });

  async function subscribe(intervalMs = 20) {
    const samples = [];
    const onError = jest.fn();
    const unsubscribe = device.motion.subscribe({
      intervalMs,
      onSample: sample => samples.push(sample),
      onError,
    });
    await advanceTime();
    return { samples, onError, unsubscribe };
  }

  it('turns a raw left turn into one left reaction', async () => {
    const { createDriveService } = jest.requireActual(
      '../../../services/drive/driveService'
    );
    const drive = createDriveService(device);
    const events = [];
    drive.events.on('event', event => events.push(event));
    drive.applyPlan({ mode: 'drive', location: true, motion: true });

    async function emitReadings(durationMs, acceleration, yawRadPerSec) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
        await advanceTime(20);
        if (elapsedMs % 1000 === 0) modules.RNFusedLocation.emitPosition();
        gyroscope.emitReading([0, yawRadPerSec, 0]);
        accelerometer.emitReading(acceleration);
      }
    }
    await emitReadings(4000, readings.cruising, 0);
    await emitReadings(1000, readings.turningLeft, 0.39);

    const fullEvents = events.filter(({ level }) => level === 'full');
    expect(fullEvents).toMatchObject([
      { kind: 'left', forceG: expect.closeTo(0.4, 1) },
    ]);
  });

  it('reports +1 g on z for a phone that lies face up', async () => {
    const { samples } = await subscribe();
    accelerometer.emitReading(readings.faceUp);
    expect(samples[0].accelerationG.z).toBeCloseTo(1);
  });

  it('attaches the latest gyroscope reading unchanged', async () => {
    const { samples } = await subscribe();
    gyroscope.emitReading([0.1, -0.2, 0.3]);
    accelerometer.emitReading(readings.faceUp);
    expect(samples[0].rotationRadPerSec).toEqual({ x: 0.1, y: -0.2, z: 0.3 });
  });

  it('keeps the spacing of samples that arrive in one burst', async () => {
    const { samples } = await subscribe();
    const nowMs = device.clock.getMonotonicMs();
    for (const ageMs of [40, 20, 0]) {
      accelerometer.emitReading(readings.faceUp, Date.now() - ageMs);
    }
    expect(samples.map(({ timeMs }) => nowMs - timeMs)).toEqual([40, 20, 0]);
  });

  it.each([3_600_000, -3_600_000])(
    'ignores a wall clock jump of %i ms while a sample is in transit',
    async shiftMs => {
      const { samples } = await subscribe();
      const timestamp = Date.now();
      modules.RNBackgroundTimer.shiftWallClock(shiftMs);
      accelerometer.emitReading(readings.faceUp, timestamp);
      expect(samples[0].timeMs).toBe(device.clock.getMonotonicMs());
    }
  );

  it('works without a gyroscope', async () => {
    gyroscope.isPresent = false;
    const { samples, onError } = await subscribe();
    accelerometer.emitReading(readings.faceUp);
    expect(samples).toMatchObject([{ rotationRadPerSec: null }]);
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a missing accelerometer as an Error', async () => {
    accelerometer.isPresent = false;
    const { onError } = await subscribe();
    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });

  it('reads the capabilities without starting a sensor', async () => {
    gyroscope.isPresent = false;
    expect(await device.motion.getCapabilities()).toEqual({
      hasAccelerometer: true,
      hasGyroscope: false,
    });
    expect(accelerometer.startUpdates).not.toHaveBeenCalled();
  });

  it('runs at the rate of the fastest remaining subscriber', async () => {
    await subscribe(200);
    const { unsubscribe } = await subscribe(20);
    expect(accelerometer.runningIntervalMs).toBe(20);
    unsubscribe();
    await advanceTime();
    expect(accelerometer.runningIntervalMs).toBe(200);
  });

  it('can change its rate from inside onSample', async () => {
    const onSample = jest.fn();
    const unsubscribe = device.motion.subscribe({
      intervalMs: 200,
      onSample() {
        unsubscribe();
        device.motion.subscribe({ intervalMs: 20, onSample });
      },
    });
    await advanceTime();
    accelerometer.emitReading(readings.faceUp);
    await advanceTime();
    accelerometer.emitReading(readings.faceUp);
    expect(accelerometer.runningIntervalMs).toBe(20);
    expect(onSample).toHaveBeenCalledTimes(1);
  });

  it('stops both sensors on unsubscribe', async () => {
    (await subscribe()).unsubscribe();
    expect(accelerometer.runningIntervalMs).toBeNull();
    expect(gyroscope.runningIntervalMs).toBeNull();
  });

  it('leaves no sensor running after an immediate unsubscribe', async () => {
    device.motion.subscribe({ intervalMs: 20 })();
    await advanceTime();
    expect(accelerometer.runningIntervalMs).toBeNull();
  });
});

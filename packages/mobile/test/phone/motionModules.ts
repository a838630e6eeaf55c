// Fakes of the native modules of react-native-sensors and
// react-native-geolocation-service.

import { createEmitterMethods } from './eventEmitterModule';

function createFakeSensor(eventName, emit) {
  let requestedIntervalMs = 0;
  const sensor = {
    ...createEmitterMethods(),
    isPresent: true,
    /** Null while stopped. Android reads the interval only at the start. */
    runningIntervalMs: null,
    isAvailable: () =>
      sensor.isPresent
        ? Promise.resolve(null)
        : Promise.reject(new Error(`No ${eventName} found`)),
    setUpdateInterval: intervalMs => (requestedIntervalMs = intervalMs),
    startUpdates: jest.fn(
      () => (sensor.runningIntervalMs = requestedIntervalMs)
    ),
    stopUpdates: () => (sensor.runningIntervalMs = null),
    emitReading([x, y, z], timestamp = Date.now()) {
      if (sensor.runningIntervalMs === null) return;
      emit(eventName, { x, y, z, timestamp });
    },
  };
  return sensor;
}

export function createFakeSensors({ emit }) {
  return {
    RNSensorsAccelerometer: createFakeSensor('RNSensorsAccelerometer', emit),
    RNSensorsGyroscope: createFakeSensor('RNSensorsGyroscope', emit),
  };
}

export function createFakeLocation({ isIos, emit }) {
  const location = {
    ...createEmitterMethods(),
    isServiceEnabled: true,
    /** Null unless a watch is delivering. */
    watchOptions: null,
    startObserving(options) {
      if (location.isServiceEnabled) location.watchOptions = options;
      else setTimeout(() => location.emitError(2), 0);
    },
    stopObserving: () => (location.watchOptions = null),
    ...(isIos
      ? {
          requestAuthorization: async () =>
            location.isServiceEnabled ? 'denied' : 'disabled',
        }
      : { isLocationEnabled: async () => location.isServiceEnabled }),
    emitError: code => emit('geolocationError', { code, message: 'Failed' }),
    emitPosition(coords, timestamp = Date.now()) {
      if (location.watchOptions === null) return;
      emit('geolocationDidChange', {
        coords: {
          latitude: 48.2,
          longitude: 16.4,
          altitude: 170,
          accuracy: 5,
          heading: 90,
          speed: 10,
          ...coords,
        },
        timestamp,
        ...(isIos ? {} : { provider: 'gps', mocked: false }),
      });
    },
  };
  return location;
}

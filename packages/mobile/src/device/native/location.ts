// Location fixes from react-native-geolocation-service. Coordinates are
// discarded here.

import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import {
  LOCATION_INTERVAL_MS,
  LOCATION_RETRY_DELAY_MS,
  MAX_CACHED_FIX_AGE_MS,
} from '../../config/native';
import type { Clock } from '../clock';
import type {
  LocationErrorReason,
  LocationProvider,
  LocationSubscriber,
} from '../location';
import type { Unsubscribe } from '../subscription';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'bestForNavigation' },
  distanceFilter: 0,
  interval: LOCATION_INTERVAL_MS,
};

/** Both platforms send a negative number for an unknown value. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/**
 * iOS begins a watch with its last known fix, whose speed may be hours old.
 * Android does not, and its timestamps are GPS time, not the phone's.
 */
function isCachedPosition(position: GeoPosition, clock: Clock): boolean {
  const ageMs = clock.getEpochMs() - position.timestamp;
  return Platform.OS === 'ios' && ageMs > MAX_CACHED_FIX_AGE_MS;
}

function startWatch(subscriber: LocationSubscriber, clock: Clock): Unsubscribe {
  let reportedReason: LocationErrorReason | null = null;
  let cancelRetry: Unsubscribe | null = null;
  let watchId = watchPosition();

  function watchPosition() {
    return Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS
    );
  }

  function handlePosition(position: GeoPosition) {
    if (isCachedPosition(position, clock)) return;
    cancelRetry?.();
    cancelRetry = null;
    reportedReason = null;
    subscriber.onFix({
      timeMs: clock.getMonotonicMs(),
      speedMps: getKnownValue(position.coords.speed),
      headingDeg: getKnownValue(position.coords.heading),
      accuracyM: getKnownValue(position.coords.accuracy),
    });
  }

  // An Android watch that began without a provider or a permission stays dead.
  function restartWatch() {
    cancelRetry = null;
    Geolocation.clearWatch(watchId);
    watchId = watchPosition();
  }

  function handleError({ code }: GeoError) {
    cancelRetry ??= clock.setTimeout(restartWatch, LOCATION_RETRY_DELAY_MS);
    const reason =
      code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable';
    if (reason === reportedReason) return;
    reportedReason = reason;
    subscriber.onError(reason);
  }

  let isStopped = false;
  return () => {
    // The library reuses watch ids, so a second clearWatch could end a new watch.
    if (isStopped) return;
    isStopped = true;
    cancelRetry?.();
    Geolocation.clearWatch(watchId);
  };
}

export function createNativeLocation(clock: Clock): LocationProvider {
  return { subscribe: subscriber => startWatch(subscriber, clock) };
}

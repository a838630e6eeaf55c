// Motion and location stand-ins that deliver whatever is emitted into them.

import type {
  LocationErrorReason,
  LocationFix,
  LocationSubscriber,
} from '@nodkin/mobile/src/device/location';
import type {
  MotionSample,
  MotionSubscriber,
} from '@nodkin/mobile/src/device/motion';

function createSubscriberSet<Subscriber>() {
  const subscribers = new Set<Subscriber>();
  return {
    subscribers,
    subscribe: (subscriber: Subscriber) => {
      subscribers.add(subscriber);
      return () => void subscribers.delete(subscriber);
    },
  };
}

export function createMotionStandIn() {
  const { subscribers, subscribe } = createSubscriberSet<MotionSubscriber>();
  const capabilities = { hasAccelerometer: true, hasGyroscope: true };
  return {
    subscribers,
    subscribe,
    capabilities,
    getCapabilities: () => Promise.resolve({ ...capabilities }),
    emitSample(sample: MotionSample) {
      // A copy, because a subscriber may resubscribe at another rate.
      [...subscribers].forEach(({ onSample }) => onSample(sample));
    },
  };
}

export function createLocationStandIn() {
  const { subscribers, subscribe } = createSubscriberSet<LocationSubscriber>();
  return {
    subscribers,
    subscribe,
    emitFix(fix: LocationFix) {
      [...subscribers].forEach(({ onFix }) => onFix(fix));
    },
    emitError(reason: LocationErrorReason) {
      [...subscribers].forEach(({ onError }) => onError(reason));
    },
  };
}

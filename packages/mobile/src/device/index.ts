// Everything that the app needs from the platform. The entry point supplies it.

import type { AudioOutput } from './audio';
import type { Clock } from './clock';
import type { CloudStore } from './cloud';
import type { BridgeDiscovery } from './discovery';
import type { KeepAwake } from './keepAwake';
import type { AppLifecycle } from './lifecycle';
import type { LocationProvider } from './location';
import type { MotionSensor } from './motion';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { SocketConnector } from './socket';
import type { Speech } from './speech';
import type { SqliteDriver } from './sqlite';
import type { KeyValueStore } from './storage';
import type { WifiMonitor } from './wifi';

export interface Device {
  audio: AudioOutput;
  clock: Clock;
  /** Null on a platform that has no private cloud. */
  cloud: CloudStore | null;
  discovery: BridgeDiscovery;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  motion: MotionSensor;
  notifier: Notifier;
  permissions: Permissions;
  secureStore: KeyValueStore;
  settingsStore: KeyValueStore;
  sockets: SocketConnector;
  speech: Speech;
  sqlite: SqliteDriver;
  wifi: WifiMonitor;
  /** ISO 3166-1 alpha-2 code of the phone's region, if it has one. */
  regionCode: string | null;
  /** Uniform in [0, 1). Not for cryptography. */
  getRandom: () => number;
}

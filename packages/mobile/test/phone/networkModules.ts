// Fakes of the native modules of netinfo and react-native-zeroconf.

import { createEmitterMethods } from './eventEmitterModule';

export function createFakeNetInfo({ isIos, emit }) {
  let wifiAddress = '192.168.1.20';
  let routeType = 'wifi';

  function getWifiDetails() {
    if (wifiAddress) return { ipAddress: wifiAddress, subnet: '255.255.255.0' };
    return isIos ? { ipAddress: '0.0.0.0', subnet: '0.0.0.0' } : {};
  }

  // Both platforms echo the requested interface as the type.
  const getState = (type = routeType) => ({
    type,
    isConnected: true,
    details: type === 'wifi' ? getWifiDetails() : {},
    ...(isIos ? {} : { isInternetReachable: true }),
  });

  return {
    ...createEmitterMethods(),
    configure() {},
    getCurrentState: async requestedInterface => getState(requestedInterface),
    changeNetwork(type, address) {
      routeType = type;
      wifiAddress = address;
      emit('netInfo.networkStatusDidChange', getState());
    },
  };
}

export function createFakeZeroconf({ emit }) {
  /** The service type of each running scan, by scan id. */
  const scans = new Map();
  const emitToScans = (eventName, payload) =>
    scans.forEach((_type, scanId) => emit(eventName, { ...payload, scanId }));
  return {
    scans,
    scan: (scanId, type, protocol) =>
      scans.set(scanId, `_${type}._${protocol}`),
    stop: scanId => scans.delete(scanId),
    checkLocalNetworkAccess: jest.fn(async () => 'granted'),
    announceService(service) {
      emitToScans('RNZeroconfFound', { name: service.name });
      emitToScans('RNZeroconfResolved', service);
    },
    removeService: name => emitToScans('RNZeroconfRemove', { name }),
  };
}

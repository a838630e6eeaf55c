// What the phone and the bridge both use.

/** Announced over mDNS as `_nodkin._tcp`. */
export const BRIDGE_SERVICE_TYPE = 'nodkin';
export const DEFAULT_BRIDGE_PORT = 47810;

// The two methods that NativeEventEmitter requires of a native module.

export const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

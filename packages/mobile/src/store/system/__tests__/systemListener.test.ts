import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { STARTUP_QUERY_TIMEOUT_MS } from '../../../config/startup';
import {
  changePermission,
  openSystemSettings,
  requestPermission,
} from '../permissionThunks';

const rejectCall = () => Promise.reject(new Error('Native call failed'));
const createPendingPromise = () => new Promise(() => {});

let device;
let runtime;
beforeEach(() => {
  device = createTestDevice();
});
afterEach(() => runtime.dispose());

const getPermissions = () => runtime.store.getState().system.permissions;
const getNoticeText = () => runtime.store.getState().notices.latest?.text;

describe('launch', () => {
  it('shows no permission prompt', async () => {
    const requestAccess = jest.spyOn(device.permissions, 'requestAccess');
    runtime = await startTestRuntime({}, device);
    expect(requestAccess).not.toHaveBeenCalled();
  });

  it('does not wait for the local network status', async () => {
    const { getStatus } = device.permissions;
    device.permissions.getStatus = name =>
      name === 'localNetwork' ? createPendingPromise() : getStatus(name);
    runtime = await startTestRuntime({}, device);
    expect(device.location.subscribers.size).toBe(1);
  });

  it('goes on, with a message, when permissions cannot be read', async () => {
    device.permissions.getStatus = rejectCall;
    runtime = await startTestRuntime({ buddyId: 'neon' }, device);
    expect(runtime.store.getState().settings.buddyId).toBe('neon');
    expect(getNoticeText()).toContain('could not check its permissions');
  });

  it.each([
    ['rejects', rejectCall],
    ['never settles', createPendingPromise],
  ])(
    'starts location, with a message, when the sensor query %s',
    async (_description, query) => {
      device.motion.getCapabilities = query;
      const starting = startTestRuntime({}, device);
      await device.clock.advanceTimeAsync(STARTUP_QUERY_TIMEOUT_MS);
      runtime = await starting;
      expect(device.location.subscribers.size).toBe(1);
      expect(getNoticeText()).toContain('motion sensors did not answer');
    }
  );
});

describe('after launch', () => {
  beforeEach(async () => {
    runtime = await startTestRuntime({}, device);
  });

  async function returnToApp() {
    device.lifecycle.setState('background');
    device.lifecycle.setState('active');
    await device.clock.advanceTimeAsync(0);
  }

  it('reads every permission again on a return to the app', async () => {
    const statuses = {
      location: 'approximate',
      notifications: 'granted',
      localNetwork: 'denied',
    };
    device.permissions.statuses = statuses;
    await returnToApp();
    expect(getPermissions()).toEqual(statuses);
  });

  it('keeps the last status when a later read fails', async () => {
    device.permissions.getStatus = rejectCall;
    await returnToApp();
    expect(getPermissions().location).toBe('granted');
  });

  it('changes an unanswered permission through its prompt', async () => {
    runtime.store.dispatch(changePermission('notifications'));
    await device.clock.advanceTimeAsync(0);
    expect(getPermissions().notifications).toBe('granted');
  });

  it('changes an answered permission through the system settings', () => {
    runtime.store.dispatch(changePermission('location'));
    expect(device.permissions.openSettingsCount).toBe(1);
  });

  it('reports a prompt that fails', async () => {
    device.permissions.requestAccess = rejectCall;
    const status = await runtime.store.dispatch(
      requestPermission('notifications')
    );
    expect(status).toBe('undetermined');
    expect(getNoticeText()).toContain('could not ask for permission');
  });

  it('reports system settings that do not open', async () => {
    device.permissions.openSystemSettings = rejectCall;
    await runtime.store.dispatch(openSystemSettings());
    expect(getNoticeText()).toContain('System settings did not open');
  });
});

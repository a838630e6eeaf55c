// One contract for both CloudStores: the one in memory and the iCloud adapter.

import initSqlJs from 'sql.js';

import { createMemoryCloud } from '../../../../../../dev/standIns/memoryCloud';
import {
  createFinishedBatch,
  createTestHistory,
  deletePermanently,
  listArchivedIds,
  syncOnce,
} from '../../../../../../test/support/historyFixtures';
import { installPhone } from '../../../../test/phone';
import { createFakeICloud } from '../../../../test/phone/cloudModule';

jest.useFakeTimers();
beforeAll(() => initSqlJs());

const HISTORY_FILE = { kind: 'history', id: '0a1b-1' };
const TOMBSTONES_FILE = { kind: 'tombstones', id: '0a1b-2' };

function connectMemoryCloud(account) {
  const cloud = createMemoryCloud(account);
  return { cloud, setCondition: cloud.setCondition };
}

function connectICloud(account) {
  const nativeModule = createFakeICloud(account);
  installPhone('ios').modules.CloudStorageCloudKit = nativeModule;
  return {
    cloud: jest.requireActual('../cloud').createPlatformCloud(),
    setCondition: condition =>
      Object.assign(nativeModule.state, {
        isSignedIn: condition !== 'signedOut',
        hasEntitlement: condition !== 'unavailable',
        isOverQuota: condition === 'full',
      }),
  };
}

describe.each([
  ['the in-memory store', connectMemoryCloud],
  ['the iCloud adapter', connectICloud],
])('%s', (_name, connectDevice) => {
  let cloud;
  let setCondition;
  let otherCloud;

  beforeEach(() => {
    const account = new Map();
    ({ cloud, setCondition } = connectDevice(account));
    otherCloud = connectDevice(account).cloud;
  });

  it('lists nothing at first', async () => {
    expect(await cloud.listChanges()).toEqual([]);
  });

  it('lists pushed history and tombstones on every device', async () => {
    await cloud.pushChange(HISTORY_FILE, '{}');
    await cloud.pushChange(TOMBSTONES_FILE, '{}');

    const expectedFiles = [HISTORY_FILE, TOMBSTONES_FILE];
    expect(await cloud.listChanges()).toEqual(expectedFiles);
    expect(await otherCloud.listChanges()).toEqual(expectedFiles);
  });

  it("returns another device's content once it has been asked for", async () => {
    await cloud.pushChange(HISTORY_FILE, '"日本語 🌱"');
    await otherCloud.pullChange(HISTORY_FILE);

    expect(await otherCloud.pullChange(HISTORY_FILE)).toBe('"日本語 🌱"');
  });

  it('returns null for a file that is gone', async () => {
    expect(await cloud.pullChange(HISTORY_FILE)).toBeNull();
  });

  it('removes a file for every device, downloaded or not', async () => {
    await cloud.pushChange(HISTORY_FILE, '{}');
    await cloud.pushChange(TOMBSTONES_FILE, '{}');
    await cloud.removeChange(HISTORY_FILE);
    await otherCloud.removeChange(TOMBSTONES_FILE);

    expect(await cloud.listChanges()).toEqual([]);
  });

  it('accepts the removal of a file that is gone', async () => {
    await expect(cloud.removeChange(HISTORY_FILE)).resolves.toBeUndefined();
  });

  it('reports an upload only while the cloud is full', async () => {
    await cloud.pushChange(HISTORY_FILE, '{}');
    await expect(cloud.checkUpload(HISTORY_FILE)).resolves.toBeUndefined();

    setCondition('full');
    await expect(cloud.checkUpload(HISTORY_FILE)).rejects.toMatchObject({
      errorCode: 'full',
    });
  });

  it('still removes files while it is full', async () => {
    await cloud.pushChange(HISTORY_FILE, '{}');
    setCondition('full');
    await cloud.removeChange(HISTORY_FILE);

    expect(await cloud.listChanges()).toEqual([]);
  });

  it.each(['signedOut', 'unavailable'])(
    'rejects every call while %s',
    async errorCode => {
      setCondition(errorCode);
      const results = await Promise.allSettled([
        cloud.pushChange(HISTORY_FILE, '{}'),
        cloud.checkUpload(HISTORY_FILE),
        cloud.listChanges(),
        cloud.pullChange(HISTORY_FILE),
        cloud.removeChange(HISTORY_FILE),
      ]);

      expect(results.map(result => result.reason?.errorCode)).toEqual(
        Array(5).fill(errorCode)
      );
    }
  );

  it('carries a session to another device, and its delete back', async () => {
    const phone = createTestHistory({ cloud });
    const tablet = createTestHistory({ cloud: otherCloud });
    await phone.storage.saveBatch(createFinishedBatch('session-1'));
    // A device's first sync may only start the download.
    for (const device of [phone, tablet, tablet]) await syncOnce(device);
    expect(await listArchivedIds(tablet)).toEqual(['session-1']);

    await deletePermanently(tablet, 'session-1');
    for (const device of [tablet, phone, phone]) await syncOnce(device);
    expect(await listArchivedIds(phone)).toEqual([]);
  });
});

it('offers no cloud on Android', () => {
  delete installPhone('android').modules.CloudStorageCloudKit;

  expect(jest.requireActual('../cloud').createPlatformCloud()).toBeNull();
});

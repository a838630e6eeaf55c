import { range } from 'es-toolkit/math';

import { createMemoryCloud } from '../../../../../../dev/standIns/memoryCloud';
import {
  createFinishedBatch,
  createItem,
  createLaterTurn,
  createTestHistory,
  createToolItem,
  deletePermanently,
  listArchivedIds,
  loadItemIds,
  START_MS,
  syncOnce,
} from '../../../../../../test/support/historyFixtures';
import { CHANGE_FILE_TARGET_CHARS } from '../../../config/history';
import { DAY_MS } from '../../../config/units';

let files;
let phone;
let tablet;

const createDevice = () =>
  createTestHistory({ cloud: createMemoryCloud(files) });
const readCloudText = () =>
  [...files.values()].map(file => file.content).join();

async function syncInTurn(...devices) {
  for (const device of devices) await syncOnce(device);
}

function advanceDays(dayCount) {
  phone.clock.advanceTime(dayCount * DAY_MS);
  tablet.clock.advanceTime(dayCount * DAY_MS);
}

beforeEach(async () => {
  files = new Map();
  phone = createDevice();
  tablet = createDevice();
  await phone.storage.saveBatch(createFinishedBatch('session-1'));
  await syncInTurn(phone, tablet);
});

describe('pushing and pulling', () => {
  it('copies a finished session to the other device', async () => {
    expect(await tablet.storage.loadSession('session-1')).toEqual(
      await phone.storage.loadSession('session-1')
    );
    expect(await loadItemIds(tablet)).toEqual(['item-1', 'item-2']);
  });

  it('pushes neither live sessions nor requests', async () => {
    await phone.storage.saveBatch(
      createLaterTurn('running', 1, START_MS, 'typing')
    );
    await syncOnce(phone);

    expect(readCloudText()).not.toMatch(/running|request-1/);
  });

  it('pushes nothing that was pulled, replayed or already pushed', async () => {
    const fileIds = [...files.keys()];
    await phone.storage.saveBatch(createFinishedBatch('session-1'));
    await syncInTurn(tablet, phone);

    expect([...files.keys()]).toEqual(fileIds);
  });

  it('sends a tool result that arrives while its item is being pushed', async () => {
    const createTurn = status => ({
      ...createLaterTurn('session-1', 3, START_MS + 1),
      items: [createToolItem(3, status)],
    });
    await phone.storage.saveBatch(createTurn('running'));
    const { pushChange } = phone.cloud;
    phone.cloud.pushChange = async (file, content) => {
      await phone.storage.saveBatch(createTurn('ok'));
      await pushChange(file, content);
    };
    await syncInTurn(phone, tablet);

    const { items } = await tablet.storage.loadItems('session-1', { limit: 1 });
    expect(items).toEqual([createToolItem(3, 'ok')]);
  });

  it('keeps one file for a session that is pushed after every answer', async () => {
    for (const seq of range(3, 20)) {
      await phone.storage.saveBatch(
        createLaterTurn('session-1', seq, START_MS + seq)
      );
      await syncOnce(phone);
    }
    await syncOnce(tablet);

    expect(files.size).toBe(1);
    expect(await loadItemIds(tablet)).toHaveLength(19);
  });

  it('splits a long session into files of a bounded size', async () => {
    const items = range(600).map(seq =>
      createItem(seq, {
        sessionId: 'long',
        text: 'x'.repeat(seq < 20 ? 30_000 : 10),
      })
    );
    await phone.storage.saveBatch({ ...createFinishedBatch('long'), items });
    await syncInTurn(phone, tablet);

    const lengths = [...files.values()].map(file => file.content.length);
    expect(Math.max(...lengths)).toBeLessThan(CHANGE_FILE_TARGET_CHARS);
    expect(await loadItemIds(tablet, 'long')).toHaveLength(600);
  });

  it.each([
    ['damaged', '{"version":1,"chan'],
    ['from a newer release', '{"version":2}'],
  ])(
    'reports and keeps a file that is %s, and syncs the rest',
    async (_cause, content) => {
      await tablet.cloud.pushChange(
        { kind: 'history', id: 'other-1' },
        content
      );
      await phone.storage.saveBatch(createFinishedBatch('session-2'));
      await syncOnce(phone);

      expect(await syncOnce(tablet)).toEqual({
        phase: 'failed',
        errorCode: 'unreadable',
      });
      expect(files.has('other-1')).toBe(true);
      expect(await listArchivedIds(tablet)).toEqual(['session-2', 'session-1']);
    }
  );
});

describe('deleting', () => {
  it('deletes the session on the other device', async () => {
    await deletePermanently(tablet, 'session-1');
    await syncInTurn(tablet, phone);

    expect(await listArchivedIds(phone)).toEqual([]);
    expect(await loadItemIds(phone)).toEqual([]);
  });

  it('deletes a project on the other device too', async () => {
    expect(await listArchivedIds(tablet)).toEqual(['session-1']);
    await phone.archive.deleteProject('garden');
    await syncInTurn(phone, tablet);

    expect(await listArchivedIds(tablet)).toEqual([]);
  });

  it('removes the text from the cloud without the device that pushed it', async () => {
    await deletePermanently(tablet, 'session-1');
    await syncOnce(tablet);

    expect(readCloudText()).not.toMatch(/Prompt of|Reply of|garden/);
  });

  it('keeps, in the cloud too, the items that the deleting device had not seen', async () => {
    await phone.storage.saveBatch(
      createLaterTurn('session-1', 3, START_MS + 1)
    );
    await syncOnce(phone);
    await deletePermanently(tablet, 'session-1');
    const newDevice = createDevice();
    await syncInTurn(tablet, newDevice);

    expect(readCloudText()).not.toMatch(/Prompt of|Reply of/);
    expect(await loadItemIds(newDevice)).toEqual(['item-3']);
  });

  it('still pushes its own delete after merging a different one of that session', async () => {
    const laterTurn = createLaterTurn('session-1', 4, START_MS + 10);
    await phone.storage.saveBatch({ ...laterTurn, items: [] });
    await tablet.storage.saveBatch(
      createLaterTurn('session-1', 3, START_MS + 5)
    );
    const thirdDevice = createDevice();
    await thirdDevice.storage.saveBatch(laterTurn);
    await deletePermanently(phone, 'session-1');
    await deletePermanently(tablet, 'session-1');
    await syncInTurn(tablet, phone, thirdDevice);

    expect(await listArchivedIds(thirdDevice)).toEqual([]);
  });

  it('makes room in a full cloud', async () => {
    phone.cloud.setCondition('full');
    await deletePermanently(phone, 'session-1');
    await syncOnce(phone);

    expect(files.size).toBe(0);
  });

  it('keeps a tombstone for 30 days from its push', async () => {
    await deletePermanently(phone, 'session-1');
    advanceDays(20);
    await syncOnce(phone);

    advanceDays(30);
    await syncOnce(phone);
    expect([...files.values()]).toMatchObject([{ kind: 'tombstones' }]);

    advanceDays(1);
    await syncOnce(phone);
    expect(files.size).toBe(0);
  });

  it('lets a device that missed the tombstone keep its copy, and push only what is new', async () => {
    await deletePermanently(tablet, 'session-1');
    await syncOnce(tablet);
    advanceDays(31);
    await syncOnce(tablet);
    await phone.storage.saveBatch(
      createLaterTurn('session-1', 3, phone.clock.getEpochMs())
    );
    await syncOnce(phone);

    expect(await loadItemIds(phone)).toEqual(['item-1', 'item-2', 'item-3']);
    expect(readCloudText().match(/item-\d/g)).toEqual(['item-3']);
  });
});

describe('retention', () => {
  it('deletes nothing on other devices, and sync does not undo it', async () => {
    advanceDays(8);
    await phone.archive.purgeExpiredSessions(7);
    const lateDevice = createDevice();
    await lateDevice.storage.saveBatch(createFinishedBatch('session-1'));
    await syncInTurn(phone, tablet, lateDevice, phone);

    expect(await listArchivedIds(tablet)).toEqual(['session-1']);
    expect(await listArchivedIds(phone)).toEqual([]);
  });

  it('leaves only the later part on a device that purged before a turn reached it', async () => {
    advanceDays(6);
    await tablet.storage.saveBatch(
      createLaterTurn('session-1', 3, tablet.clock.getEpochMs())
    );
    advanceDays(2);
    await phone.archive.purgeExpiredSessions(7);
    await tablet.archive.purgeExpiredSessions(7);
    await syncInTurn(tablet, phone, tablet);

    expect(await loadItemIds(phone)).toEqual(['item-3']);
    expect(await loadItemIds(tablet)).toEqual(['item-1', 'item-2', 'item-3']);
  });

  it("removes the purging device's own files once they are 30 days old", async () => {
    advanceDays(30);
    await phone.archive.purgeExpiredSessions(7);
    await syncOnce(phone);
    expect(files.size).toBe(1);

    advanceDays(1);
    await syncOnce(phone);
    expect(files.size).toBe(0);
  });

  it("leaves other devices' files in the cloud", async () => {
    advanceDays(40);
    await tablet.archive.purgeExpiredSessions(7);
    await syncOnce(tablet);

    expect(files.size).toBe(1);
  });
});

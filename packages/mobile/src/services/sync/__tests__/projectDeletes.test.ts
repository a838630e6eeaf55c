import { createMemoryCloud } from '../../../../../../dev/standIns/memoryCloud';
import {
  createFinishedBatch,
  createTestHistory,
  listArchivedIds,
  syncOnce,
} from '../../../../../../test/support/historyFixtures';

it('deletes a project on the other device too', async () => {
  const phone = createTestHistory();
  const tablet = createTestHistory({
    cloud: createMemoryCloud(phone.cloud.files),
  });
  await phone.storage.saveBatch(
    createFinishedBatch('session-1', { project: 'garden' })
  );
  await syncOnce(phone);
  await syncOnce(tablet);
  expect(await listArchivedIds(tablet)).toEqual(['session-1']);

  await phone.archive.deleteProject('garden');
  await syncOnce(phone);
  await syncOnce(tablet);
  expect(await listArchivedIds(tablet)).toEqual([]);
});

import { expect, it } from 'vitest';

import { deletePermanently } from '../support/historyFixtures';
import { startPairedPhone, startPhone } from '../support/pairedRuntime';

async function deleteFinishedSession() {
  const setup = await startPairedPhone();
  const { bridge, phone, device } = setup;
  const { id } = bridge.emitSession({ state: 'done' });
  await phone.receiveEvents(bridge);
  await deletePermanently({ ...device, ...phone.services.history }, id);
  await expect
    .poll(() => phone.services.history.storage.loadSession(id))
    .toBeNull();
  return setup;
}

it('removes the bubble of a deleted session', async () => {
  const { phone } = await deleteFinishedSession();
  await expect.poll(() => phone.getAgents().sessions).toEqual([]);
});

it("does not restore a deleted session's bubble from the bridge's replay", async () => {
  const { bridge, phone, device } = await deleteFinishedSession();
  await phone.dispose();
  const relaunched = await startPhone('code', device);
  await relaunched.receiveEvents(bridge);
  await expect.poll(() => relaunched.getAgents().sessions).toEqual([]);
});

it('shows a bubble again when a deleted session finishes a newer turn', async () => {
  const { bridge, phone } = await deleteFinishedSession();
  bridge.emitSession({ state: 'done', updatedAt: Date.now() + 1000 });
  await phone.receiveEvents(bridge);
  await phone.stayConnected(bridge, 1000);
  expect(phone.getAgents().sessions).toMatchObject([{ state: 'done' }]);
});

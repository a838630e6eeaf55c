import { describe, expect, it } from 'vitest';

import { startBridge, startPhone, waitUntil } from '../support/pairedRuntime';
import { createTestDevice } from '../support/testRuntime';
import { createTestSqlite } from '../support/testSqlite';

describe('with a database that cannot be opened', () => {
  async function pairDamagedPhone() {
    const sqlite = createTestSqlite(new Uint8Array(4096).fill(7));
    const bridge = await startBridge();
    const phone = await startPhone('code', createTestDevice({ sqlite }));
    await phone.pairWith(bridge);
    expect(phone.store.getState().history.storageErrorCode).toBe('damaged');
    return { bridge, phone };
  }

  it('still shows live sessions', async () => {
    const { bridge, phone } = await pairDamagedPhone();

    bridge.emitSession({ project: 'garden', state: 'typing' });

    await expect
      .poll(() => Object.values(phone.getAgents().sessions))
      .toMatchObject([{ project: 'garden', state: 'typing' }]);
  });

  it('still sends a decision', async () => {
    const { bridge, phone } = await pairDamagedPhone();
    bridge.emitSession();
    const { id } = bridge.emitRequest();
    const request = await waitUntil(() => phone.getAgents().requests[0]);

    phone.services.agents.sendDecision(request.key, 'deny');

    await expect
      .poll(() => bridge.decisions)
      .toEqual([{ requestId: id, decision: 'deny' }]);
  });
});

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  CONVERSATION_PAGE_ITEM_COUNT,
  CONVERSATION_WINDOW_ITEM_COUNT,
} from '../../packages/mobile/src/config/agents';
import { createConversationFeed } from '../../packages/mobile/src/services/agents/conversationFeed';
import { startPairedPhone, waitUntil } from '../support/pairedRuntime';

async function openFeed(itemCount) {
  const { bridge, phone, device } = await startPairedPhone();
  const session = bridge.emitSession();
  const emitted = [];
  async function emitItems(count) {
    for (let index = 0; index < count; index += 1) {
      emitted.push(bridge.emitItem({ kind: 'tool', toolStatus: 'running' }));
    }
    await phone.receiveEvents(bridge);
  }
  await emitItems(itemCount);
  const { storage } = phone.services.history;
  const feed = createConversationFeed(storage, device.clock, session.id);
  onTestFinished(feed.subscribe(() => {}));
  await waitUntil(() => feed.getSnapshot().status === 'ready');
  return { bridge, phone, device, feed, emitted, emitItems };
}

const listIds = items => items.map(item => item.id);
const pollIds = feed => expect.poll(() => listIds(feed.getSnapshot().items));

describe('a conversation feed', () => {
  it('opens with the newest page only', async () => {
    const { feed, emitted } = await openFeed(250);
    await pollIds(feed).toEqual(
      listIds(emitted.slice(-CONVERSATION_PAGE_ITEM_COUNT))
    );
    expect(feed.getSnapshot().hasOlder).toBe(true);
  });

  it('loads an older page once, however often it is requested', async () => {
    const { feed, emitted, device } = await openFeed(250);
    feed.loadOlderPage();
    feed.loadOlderPage();
    await device.clock.advanceTimeAsync(0);
    await pollIds(feed).toEqual(
      listIds(emitted.slice(-2 * CONVERSATION_PAGE_ITEM_COUNT))
    );
  });

  it('updates a loaded tool run, and ignores one from an older page', async () => {
    const { bridge, phone, feed, emitted } = await openFeed(250);
    bridge.emitItem({ ...emitted[0], toolStatus: 'ok' });
    bridge.emitItem({ ...emitted.at(-1), toolStatus: 'failed' });
    await phone.receiveEvents(bridge);
    const { items } = feed.getSnapshot();
    expect(items).toHaveLength(CONVERSATION_PAGE_ITEM_COUNT);
    expect(items.at(-1).toolStatus).toBe('failed');
  });

  it('holds a bounded window while it follows new items', async () => {
    const { feed, emitted, emitItems } = await openFeed(1);
    await emitItems(800);
    await pollIds(feed).toEqual(
      listIds(emitted.slice(-CONVERSATION_WINDOW_ITEM_COUNT))
    );
    expect(feed.getSnapshot().hasOlder).toBe(true);
  });

  it('drops nothing while the user reads older items', async () => {
    const { feed, emitted, emitItems } = await openFeed(1);
    feed.setFollowing(false);
    await emitItems(800);
    await pollIds(feed).toEqual(listIds(emitted));
  });

  it('reports a failed read, and recovers on the next attempt', async () => {
    const { feed, device } = await openFeed(1);
    const { hooks } = device.sqlite;
    const { beforeStatement } = hooks;
    hooks.beforeStatement = () => {
      throw new Error('disk I/O error');
    };
    feed.loadNewestPage();
    await expect.poll(() => feed.getSnapshot().status).toBe('failed');
    hooks.beforeStatement = beforeStatement;
    feed.loadNewestPage();
    await expect.poll(() => feed.getSnapshot().status).toBe('ready');
  });
});

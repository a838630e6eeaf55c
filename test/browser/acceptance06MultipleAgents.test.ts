import { expect, it } from 'vitest';

import { countRendering } from '../../dev/automation/renderProbe';
import { openPairedApp } from './support/openPairedApp';
import { watchPetRenders } from './support/watchPetRenders';

const pollBubbles = page =>
  expect.poll(async () =>
    (await page.getByTestId('agent-bubble').allInnerTexts()).map(text =>
      text.replace(/\s+/g, ' ')
    )
  );

async function openWithTwoAgents() {
  const { page, bridge } = await openPairedApp();
  bridge.emitSession({
    project: 'storefront',
    state: 'typing',
    tokPerSec: 62.4,
  });
  bridge.emitSession({
    id: 'second',
    project: 'billing-api',
    agentKind: 'codex',
    state: 'testing',
    tokPerSec: 18,
  });
  return { page, bridge };
}

it('acceptance check 6: two sessions show two bubbles with project and tok/s', async () => {
  const { page } = await openWithTwoAgents();
  await pollBubbles(page).toEqual([
    'storefront Claude Code · Typing 62 tok/s',
    'billing-api Codex · Testing 18 tok/s',
  ]);
});

it('shows only the followed sessions, and when a finished one ended', async () => {
  const { page, bridge } = await openWithTwoAgents();
  await page.getByRole('button', { name: /^Agents/ }).click();
  await page
    .getByRole('switch', { name: 'Follow billing-api on Home' })
    .click();
  await page.getByRole('button', { name: 'Back' }).click();
  bridge.emitSession({ state: 'done', ageMs: 180_000 });
  await pollBubbles(page).toEqual([
    'storefront Claude Code · Done, 3 min ago – tok/s',
  ]);
});

it('renders twenty busy agents twice a second, and the pet not at all', async () => {
  const { page, bridge } = await openPairedApp({ isClockPaused: true });
  let tokPerSec = 0;
  async function workForHalfSecond() {
    for (let index = 0; index < 500; index += 1) {
      tokPerSec += 1;
      const id = `s${index % 20}`;
      bridge.emitSession({
        id,
        state: 'typing',
        tokPerSec,
        updatedAt: tokPerSec,
      });
    }
    await expect
      .poll(() =>
        page.evaluate(() =>
          window.nodkin.runtime.services.history.storage.loadSession('s19')
        )
      )
      .toMatchObject({ tokPerSec });
    await page.clock.runFor(500);
    await pollBubbles(page).toContain(
      `garden Claude Code · Typing ${tokPerSec} tok/s`
    );
  }
  await workForHalfSecond();
  await page.clock.runFor(1500);
  const listRenderedNodes = await watchPetRenders(page);

  const { commitCount } = await countRendering(page, async () => {
    for (let index = 0; index < 4; index += 1) await workForHalfSecond();
  });
  // One at the first event, then one for each half second.
  expect(commitCount).toBeLessThanOrEqual(5);
  expect(await listRenderedNodes()).toEqual([]);
});

// Times the agent screens in a page that is paired with the built bridge.

import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@nodkin/mobile/src/config/units';
import { median } from 'es-toolkit';
import type { Page } from 'playwright-core';

import {
  createScriptedSession,
  type TemporaryHome,
} from '../../packages/bridge/testing';
import { countRendering } from '../automation/renderProbe';
import type { BenchRow } from '../bench/types';
import { LAST_TEXT, writeLongTranscript } from './writeLongTranscript';

const SMALL_ITEM_COUNT = 100;
const LARGE_ITEM_COUNT = 10_000;
const OPEN_RUN_COUNT = 9;

/** From the tap on a bubble to the first frame that shows the last item. */
function openConversation(page: Page, project: string): Promise<number> {
  const bubble = page.getByTestId('agent-bubble').filter({ hasText: project });
  return bubble.evaluate(async (element: HTMLElement, lastText) => {
    const startMs = performance.now();
    element.click();
    while (performance.now() - startMs < 30_000) {
      await new Promise(requestAnimationFrame);
      const isShown = [
        ...document.querySelectorAll('[data-testid=reply]'),
      ].some(
        reply =>
          reply.textContent === lastText &&
          reply.checkVisibility({ opacityProperty: true }) &&
          reply.getBoundingClientRect().top < innerHeight
      );
      if (isShown) return performance.now() - startMs;
    }
    throw new Error(`Timed out before the reply "${lastText}" was shown`);
  }, LAST_TEXT);
}

async function waitForLastItem(page: Page, sessionId: string) {
  const loadNewestPage = () =>
    page.evaluate(
      id =>
        window.nodkin?.runtime.services.history.storage.loadItems(id, {
          limit: 1,
        }),
      sessionId
    );
  while ((await loadNewestPage())?.items[0]?.text !== LAST_TEXT)
    await sleep(200);
}

export async function measureOpening(page: Page, home: TemporaryHome) {
  const sizes = [SMALL_ITEM_COUNT, LARGE_ITEM_COUNT].map(itemCount => {
    const project = `with-${itemCount}-items`;
    const session = createScriptedSession(home, { project });
    writeLongTranscript(session, itemCount);
    return { project, sessionId: session.id, durationsMs: [] as number[] };
  });
  for (const { sessionId } of sizes) await waitForLastItem(page, sessionId);
  // The first run warms the code up, and is left out.
  for (let run = 0; run <= OPEN_RUN_COUNT; run += 1) {
    for (const { project, durationsMs } of sizes) {
      durationsMs.push(await openConversation(page, project));
      await page.getByRole('button', { name: 'Back' }).click();
    }
  }
  const [smallMs = NaN, largeMs = NaN] = sizes.map(({ durationsMs }) =>
    median(durationsMs.slice(1))
  );
  const feature = 'Opening a conversation';
  return [
    { feature, scenario: '100 items', value: smallMs, unit: 'ms' },
    {
      feature,
      scenario: '10,000 items',
      value: largeMs / smallMs,
      unit: '× 100 items',
      target: { atMost: 2 },
    },
  ];
}

async function measureLongestFrame(page: Page, runAction: () => Promise<void>) {
  const probe = await page.evaluateHandle(() => {
    const state = { longestMs: 0, isRunning: true };
    void (async () => {
      while (state.isRunning) {
        const startMs = performance.now();
        await new Promise(requestAnimationFrame);
        state.longestMs = Math.max(
          state.longestMs,
          performance.now() - startMs
        );
      }
    })();
    return state;
  });
  await runAction();
  return probe.evaluate(state => {
    state.isRunning = false;
    return state.longestMs;
  });
}

/** Calls `writeEvent` 1,000 times a second, for 5 s. */
async function writeFlood(writeEvent: (index: number) => void) {
  const startMs = performance.now();
  for (let index = 0; index < 5 * SECOND_MS; index += 1) {
    if (index > performance.now() - startMs) await sleep(10);
    writeEvent(index);
  }
}

export async function measureExtremeInput(page: Page, home: TemporaryHome) {
  const session = createScriptedSession(home, { project: 'extreme' });
  const scenarios = {
    'A 1 MB reply': () =>
      session.writeReply('Some **bold** text.\n\n'.repeat(50_000)),
    'Markdown nested 10,000 deep': () =>
      session.writeReply(`${'> '.repeat(10_000)}text`),
    '1,000 items a second': () =>
      writeFlood(index => session.writeReply(`Reply **${index}**`)),
  };
  const rows: BenchRow[] = [];
  session.writeReply(LAST_TEXT);
  await openConversation(page, 'extreme');
  for (const [scenario, writeInput] of Object.entries(scenarios)) {
    const value = await measureLongestFrame(page, async () => {
      await writeInput();
      session.writeReply(scenario);
      await page.getByText(scenario).waitFor();
    });
    rows.push({
      feature: 'Open conversation, longest frame',
      scenario,
      value,
      unit: 'ms',
    });
  }
  await page.getByRole('button', { name: 'Back' }).click();
  return rows;
}

export async function measureBusyAgents(page: Page, home: TemporaryHome) {
  const sessions = Array.from({ length: 20 }, () =>
    createScriptedSession(home)
  );
  const { commitCount, durationMs } = await countRendering(page, () =>
    writeFlood(index => sessions[index % sessions.length]?.writeReply('Busy'))
  );
  return {
    feature: 'Home',
    scenario: '20 agents, 1,000 events a second',
    value: commitCount / (durationMs / SECOND_MS),
    unit: 'React commits/s',
  };
}

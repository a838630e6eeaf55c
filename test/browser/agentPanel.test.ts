// Which bubbles Home shows when its list of sessions overflows.

import { expect, it } from 'vitest';

import { openPairedApp } from './support/openPairedApp';

const FINISHED_SESSION_COUNT = 6;

const pollVisibleProjects = page =>
  expect.poll(() =>
    page.getByTestId('agent-panel').evaluate(panel => {
      const bounds = panel.getBoundingClientRect();
      return [...panel.querySelectorAll('[data-testid="agent-bubble"]')]
        .filter(bubble => {
          const { top, bottom } = bubble.getBoundingClientRect();
          return top > bounds.top - 1 && bottom < bounds.bottom + 1;
        })
        .map(bubble => bubble.innerText.split('\n')[0]);
    })
  );

/** The oldest session is interrupted, and finished ones fill the panel. */
async function openWithFullPanel(sceneOptions = {}) {
  const { page, bridge } = await openPairedApp(sceneOptions);
  const emitSession = (project, state, ageMs = 0) =>
    bridge.emitSession({ id: project, project, state, ageMs });
  emitSession('oldest', 'idle', 240_000);
  for (let number = 1; number <= FINISHED_SESSION_COUNT; number += 1) {
    emitSession(`finished-${number}`, 'done', 180_000);
  }
  await pollVisibleProjects(page).toContain(
    `finished-${FINISHED_SESSION_COUNT}`
  );
  return { page, emitSession };
}

it.each([
  ['portrait', { width: 390, height: 844 }],
  ['landscape', { width: 844, height: 390 }],
])(
  'scrolls past finished sessions to a working one in %s',
  async (_orientation, viewport) => {
    const { page, emitSession } = await openWithFullPanel({ viewport });
    emitSession('oldest', 'typing');
    await pollVisibleProjects(page).toContain('oldest');
  }
);

it('prefers a session that needs input to a newer working one', async () => {
  const { page, emitSession } = await openWithFullPanel();
  emitSession('newest', 'typing');
  await pollVisibleProjects(page).toContain('newest');
  emitSession('oldest', 'waiting_approval');
  await pollVisibleProjects(page).toContain('oldest');
});

it('shows a finished session for its first minute, then the working one', async () => {
  const { page, emitSession } = await openWithFullPanel();
  emitSession('oldest', 'typing');
  emitSession('newest', 'done');
  await pollVisibleProjects(page).toContain('newest');
  emitSession('newest', 'done', 60_000);
  await pollVisibleProjects(page).toContain('oldest');
});

// What Home renders, counted on the paused clock, so no figure depends on the
// machine's speed.

import { expect, it } from 'vitest';

import { countRendering } from '../../dev/automation/renderProbe';
import { CRUISE_QUERY, FRAME_BUDGET } from '../../dev/bench/frameBudget';
import { openScene } from './support/openScene';
import { runUntilVisible } from './support/runUntilVisible';
import { watchPetRenders } from './support/watchPetRenders';

async function openSettledScene(query, testId = 'pet') {
  const page = await openScene(query, { isClockPaused: true });
  await runUntilVisible(page, page.getByTestId(testId));
  await page.clock.runFor(2000);
  return page;
}

function countFor(page, durationSec) {
  return countRendering(page, () => page.clock.runFor(durationSec * 1000));
}

it('cruises with few React commits and little SVG redrawing', async () => {
  const page = await openSettledScene(CRUISE_QUERY, 'dashboard-speed');
  const counts = await countFor(page, 5);

  expect(counts.commitCount).toBeGreaterThan(0);
  expect(counts.commitCount / 5).toBeLessThanOrEqual(
    FRAME_BUDGET.commitsPerSec
  );
  expect(counts.maxChangedSvgShare).toBeGreaterThan(0);
  expect(counts.maxChangedSvgShare).toBeLessThanOrEqual(
    FRAME_BUDGET.changedSvgShare
  );
});

it('renders only the pet’s screen-reader label as its cruising mood changes', async () => {
  const page = await openSettledScene(CRUISE_QUERY, 'dashboard-speed');
  const listRenderedNodes = await watchPetRenders(page);
  await page.clock.runFor(20_000);

  expect(await page.getByTestId('pet').getAttribute('aria-label')).toBe(
    'Classic, enjoying a smooth road'
  );
  expect(await listRenderedNodes()).toEqual(['pet']);
});

it.each([
  ['standby', FRAME_BUDGET.idleFramesPerSec],
  ['doze', FRAME_BUDGET.dozingFramesPerSec],
])('animates the %s scene within %d frames a second', async (scene, limit) => {
  const page = await openSettledScene(`scene=${scene}`);
  const { changedFrameCount } = await countFor(page, 8);

  expect(changedFrameCount / 8).toBeGreaterThan(1);
  expect(changedFrameCount / 8).toBeLessThanOrEqual(limit);
});

it('runs no frames while another screen covers Home', async () => {
  const page = await openSettledScene(
    'scene=home&mode=drive',
    'dashboard-speed'
  );
  await page.getByRole('button', { name: 'Settings' }).click();
  await runUntilVisible(page, page.getByRole('heading', { name: 'Settings' }));
  await page.clock.runFor(1000);

  expect(await countFor(page, 1)).toMatchObject({
    requestedFrameCount: 0,
    changedFrameCount: 0,
  });
});

it('runs no frames in the background', async () => {
  const page = await openSettledScene('scene=drive', 'dashboard-speed');
  await page.evaluate(() =>
    window.nodkin.device.lifecycle.setState('background')
  );
  await page.clock.runFor(1000);

  expect(await countFor(page, 1)).toMatchObject({
    requestedFrameCount: 0,
    changedFrameCount: 0,
  });
});

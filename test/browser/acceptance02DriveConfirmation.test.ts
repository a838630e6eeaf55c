import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openScene } from './support/openScene';
import { runUntilVisible } from './support/runUntilVisible';

/** The product of the opacities of the element and its ancestors. */
function readOpacity(locator) {
  return locator.evaluate(element => {
    let opacity = 1;
    for (let node = element; node !== null; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }
    return opacity;
  });
}

it('acceptance check 2: the wheel appears after 10 s at 20 km/h, and not at 8 s', async () => {
  const page = await openScene('scene=home&mode=drive', {
    isClockPaused: true,
  });
  await runUntilVisible(page, page.getByTestId('fix-badge'));
  const wheel = page.getByTestId('steering-wheel');

  await feedSensors(page, { speedKmh: 20, accuracyM: 5 });
  await page.clock.runFor(8000);
  await expect
    .poll(() => page.getByTestId('fix-badge').textContent())
    .toBe('Good');
  expect(await wheel.count()).toBe(0);

  await page.clock.runFor(2000);
  await expect.poll(() => wheel.count()).toBe(1);
  await page.clock.runFor(1500);
  expect(await readOpacity(wheel)).toBe(1);
});

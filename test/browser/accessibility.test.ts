import axe from 'axe-core';
import { describe, expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { getButton, openPairedApp } from './support/openPairedApp';
import { openScene } from './support/openScene';
import { runUntilVisible } from './support/runUntilVisible';
import { skipAhead } from './support/skipAhead';
import {
  CONTROL_SELECTOR,
  visitOnboarding,
  visitPairedApp,
} from './support/visitScreens';

const SCENE_OPTIONS = {
  isClockPaused: true,
  viewport: { width: 320, height: 844 },
};

async function findSeriousViolations(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] })
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
    );
}

/** A switch is exempt, because its whole row takes the touch. */
function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => control.role !== 'switch')
        .filter(
          control => Math.min(control.offsetWidth, control.offsetHeight) < 44
        )
        .map(control => `under 44 points: ${control.ariaLabel}`)
    );
}

async function auditScreens(page, screenNames) {
  // axe waits on timers, and the page's own are paused.
  await page.evaluate(`{
    const setTimeout = (callback, delay) => void (delay || queueMicrotask(callback));
    ${axe.source}
  }`);
  const problems = [];
  for await (const screenName of screenNames) {
    const findings = [
      ...(await findSeriousViolations(page)),
      ...(await findSmallTargets(page)),
    ];
    problems.push(...findings.map(finding => `${screenName}: ${finding}`));
  }
  return problems;
}

describe.each(['light', 'dark'])('in the %s theme', colorScheme => {
  const options = { ...SCENE_OPTIONS, colorScheme };

  it('axe finds no serious problem in onboarding or the empty states', async () => {
    const page = await openScene('scene=onboarding', options);
    expect(await auditScreens(page, visitOnboarding(page))).toEqual([]);
  });

  it('axe finds no serious problem on any screen, sheet or banner of a paired app', async () => {
    const app = await openPairedApp({ mode: 'auto', ...options });
    expect(await auditScreens(app.page, visitPairedApp(app))).toEqual([]);
  });
});

it('axe finds no serious problem under the movement lock', async () => {
  const page = await openScene('scene=home&mode=drive', SCENE_OPTIONS);
  await feedSensors(page, { speedKmh: 30 });
  await feedSensors(page, { speedKmh: null });
  await skipAhead(page, 10_000);
  await runUntilVisible(page, getButton(page, 'Stopped?'));
  await getButton(page, 'Stopped?').click();
  expect(await auditScreens(page, ['Lock explanation'])).toEqual([]);
});

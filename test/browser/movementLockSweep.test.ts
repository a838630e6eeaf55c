import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openPairedApp } from './support/openPairedApp';
import { skipAhead } from './support/skipAhead';
import {
  CONTROL_SELECTOR,
  settlePage,
  visitPairedApp,
} from './support/visitScreens';

/** Locks, but is too slow to confirm a drive, which would bring Home forward. */
const CRAWL_SPEED_KMH = 10;

const getControls = page =>
  page
    .getByTestId('app-content')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true });

async function readAppState(page) {
  const controls = await getControls(page).evaluateAll(elements =>
    elements.map(element => ({
      // What follows a comma can be an elapsed time.
      name: element.ariaLabel?.split(',')[0],
      state: [
        element.ariaChecked,
        element.ariaExpanded,
        element.checked,
        element.value,
      ],
    }))
  );
  const effects = await page.evaluate(() => {
    const { runtime, device } = window.nodkin;
    const { settings, sound, pet, system, agents } = runtime.store.getState();
    return {
      settings,
      sound,
      system,
      interactionCount: pet.interactionCount,
      hostCount: agents.hosts.length,
      unfollowedSessionIds: agents.unfollowedSessionIds,
      sentRequests: agents.requests.filter(request => request.isSent),
      openSettingsCount: device.permissions.openSettingsCount,
    };
  });
  return { controls, effects };
}

/** By screen reader, by keyboard if it takes focus, and by touch. */
async function activateControl(page, control) {
  const { x, y, hasFocus } = await control.evaluate(element => {
    element.scrollIntoView({ block: 'nearest' });
    element.click();
    element.focus();
    const { left, top, width, height } = element.getBoundingClientRect();
    return {
      x: left + width / 2,
      y: top + height / 2,
      hasFocus: document.activeElement === element,
    };
  });
  if (hasFocus) {
    for (const key of ['Enter', 'Space', 'ArrowRight'])
      await page.keyboard.press(key);
  }
  await page.mouse.click(x, y);
}

it('changes nothing when any control of any screen is activated in a moving car', async () => {
  const app = await openPairedApp({ mode: 'auto', isClockPaused: true });
  const { page, bridge } = app;
  const lockOverlay = page.getByTestId('lock-overlay');

  for await (const screenName of visitPairedApp(app)) {
    await feedSensors(page, { speedKmh: CRAWL_SPEED_KMH });
    await lockOverlay.waitFor();
    await settlePage(page);
    const expectedState = await readAppState(page);
    expect(expectedState.controls.length, screenName).toBeGreaterThan(0);

    const frontControls = getControls(page).and(
      page.locator(':not([aria-hidden=true] *)')
    );
    for (const control of await frontControls.elementHandles()) {
      await activateControl(page, control);
    }
    await settlePage(page);
    expect(await readAppState(page), screenName).toEqual(expectedState);

    await feedSensors(page, { speedKmh: 0 });
    await skipAhead(page, 3000);
    await lockOverlay.waitFor({ state: 'detached' });
  }
  expect(bridge.decisions).toEqual([]);
});

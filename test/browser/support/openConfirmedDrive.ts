// Opens Home in Drive mode on the paused clock, well into a steady drive.

import { feedSensors } from './feedSensors';
import { openScene } from './openScene';
import { runUntilVisible } from './runUntilVisible';
import { skipAhead } from './skipAhead';

export async function openConfirmedDrive(sensorInput = { speedKmh: 40 }) {
  const page = await openScene('scene=home&mode=drive', {
    isClockPaused: true,
  });
  await feedSensors(page, sensorInput);
  await skipAhead(page, 15_000);
  await runUntilVisible(page, page.getByTestId('steering-wheel'));
  await runUntilVisible(page, page.getByTestId('dashboard-speed'));
  await page.clock.runFor(100);
  return page;
}

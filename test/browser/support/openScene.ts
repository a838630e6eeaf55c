// Opens a scene in Chromium. The test fails on a console error, an uncaught
// exception or a request to any host but loopback.

import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';

import {
  launchChromium,
  PHONE_VIEWPORT,
} from '../../../dev/automation/chromium';
import { installCommitCounter } from '../../../dev/automation/renderProbe';

const NOON_EPOCH_MS = Date.UTC(2027, 0, 8, 12);

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/**
 * `query` is the address's query, such as `scene=home&mode=drive`. With
 * `isClockPaused`, time moves only through `page.clock`.
 */
export async function openScene(
  query,
  { isClockPaused = false, ...contextOptions } = {}
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    timezoneId: 'UTC',
    ...contextOptions,
  });
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') problems.push(message.text());
  });
  page.on('request', request => {
    const { hostname } = new URL(request.url());
    if (!['', '127.0.0.1'].includes(hostname)) problems.push(request.url());
  });
  onTestFinished(async () => {
    await context.close();
    expect(problems).toEqual([]);
  });
  if (isClockPaused) {
    await page.clock.install({ time: NOON_EPOCH_MS - 60_000 });
    await page.clock.pauseAt(NOON_EPOCH_MS);
  }
  await installCommitCounter(page);
  await page.goto(`${inject('appUrl')}?${query}`);
  // The workbench runs the app in its only iframe.
  await expect
    .poll(() => page.evaluate(() => 'nodkin' in (window.frames[0] ?? window)))
    .toBe(true);
  return page;
}

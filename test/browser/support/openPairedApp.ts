// Opens Home, paired with a new stand-in bridge.

import { expect } from 'vitest';

import { startBridge } from '../../support/pairedRuntime';
import { openScene } from './openScene';

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export async function submitPairingForm(page, address, code) {
  await page.getByLabel('Address').fill(address);
  await page.getByLabel('Pairing code').fill(code);
  await getButton(page, 'Pair').click();
}

export async function openPairingScreen(page) {
  await page.getByRole('button', { name: /^Agents/ }).click();
  await getButton(page, 'Add computer').click();
}

export async function openPairedApp({
  mode = 'code',
  confirmsDecisions = true,
  ...sceneOptions
} = {}) {
  // Started first, so that it closes after the page does.
  const bridge = await startBridge({ confirmsDecisions });
  const page = await openScene(`scene=home&mode=${mode}`, sceneOptions);
  await page.evaluate(
    ([address, port, code]) =>
      window.nodkin.runtime.services.agents.pairHost({ address, port }, code),
    [bridge.host, bridge.port, bridge.code]
  );
  await expect
    .poll(() =>
      page.evaluate(() => window.nodkin.runtime.store.getState().agents.hosts)
    )
    .toMatchObject([{ status: 'connected' }]);
  return { page, bridge };
}

export async function swipeLeft(page, locator) {
  const { x, y, width } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + 20);
  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 10 });
  await page.mouse.up();
}

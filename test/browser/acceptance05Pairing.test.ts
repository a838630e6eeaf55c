import { expect, it } from 'vitest';

import { startBridge } from '../support/pairedRuntime';
import {
  getButton,
  openPairedApp,
  openPairingScreen,
  submitPairingForm,
  swipeLeft,
} from './support/openPairedApp';
import { openScene } from './support/openScene';

async function startPairing(mode = 'code') {
  const bridge = await startBridge();
  const page = await openScene(`scene=home&mode=${mode}`);
  await openPairingScreen(page);
  return { page, bridge };
}

const pollAlerts = page =>
  expect.poll(async () =>
    (await page.getByRole('alert').allInnerTexts()).join()
  );
const pollHost = page =>
  expect.poll(() => page.getByTestId('host').innerText());

it('acceptance check 5: a wrong code shows an error, and the right one connects', async () => {
  const { page, bridge } = await startPairing();
  const wrongCode = bridge.code === '000000' ? '000001' : '000000';
  await submitPairingForm(page, bridge.address, wrongCode);
  await pollAlerts(page).toContain('Wrong code');

  const spacedCode = `${bridge.code.slice(0, 3)} ${bridge.code.slice(3)}`;
  await submitPairingForm(page, ` ws://${bridge.address}/ `, spacedCode);
  await pollHost(page).toMatch(/Test computer\s+Connected/);
});

it('pairs with a discovered computer, after leaving StandBy from the form', async () => {
  const { page, bridge } = await startPairing('standby');
  await page.evaluate(
    found => window.nodkin.device.discovery.setState([found]),
    { name: 'Desk', address: bridge.host, port: bridge.port, bridgeId: null }
  );
  expect(await getButton(page, 'Pair').isDisabled()).toBe(true);
  await page.getByRole('button', { name: /^Switch to Code/ }).click();
  await page.getByRole('button', { name: /^Desk/ }).click();
  await page.keyboard.type(`${bridge.code}\n`);
  await pollHost(page).toContain('Connected');
});

it('leads to the system settings when the local network is refused', async () => {
  const { page, bridge } = await startPairing();
  await page.evaluate(() => {
    window.nodkin.device.permissions.promptAnswers.localNetwork = 'denied';
  });
  await submitPairingForm(page, bridge.address, bridge.code);
  await pollAlerts(page).toContain('local network');
  await getButton(page, 'Open settings').click();
  expect(
    await page.evaluate(
      () => window.nodkin.device.permissions.openSettingsCount
    )
  ).toBe(1);
});

it('removes a computer with a swipe, and shows the empty state', async () => {
  const { page, bridge } = await openPairedApp();
  await page.getByRole('button', { name: /^Agents/ }).click();
  await swipeLeft(page, page.getByTestId('host'));
  await getButton(page, 'Remove Test computer').click();
  await page.getByRole('heading', { name: 'No computer paired' }).waitFor();
  await expect.poll(bridge.getConnectionCount).toBe(0);
});

it('asks for the same Wi-Fi in Code mode when there is none', async () => {
  const page = await openScene('scene=home&mode=code');
  await page.evaluate(() => window.nodkin.device.wifi.setState(null));
  await expect
    .poll(() => page.getByTestId('agent-panel').innerText())
    .toContain('Join the same Wi-Fi as your computer');
});

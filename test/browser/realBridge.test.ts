// The screens against the built bridge and the real hook process.

import { expect, it, onTestFinished } from 'vitest';

import {
  createScriptedSession,
  spawnBridge,
} from '../../packages/bridge/testing';
import { createTestHome } from '../../packages/bridge/testing/testHome';
import {
  getButton,
  openPairingScreen,
  submitPairingForm,
} from './support/openPairedApp';
import { openScene } from './support/openScene';

it('shows a transcript line, and a tap on Allow makes the hook print the allow', async () => {
  const home = createTestHome();
  const bridge = await spawnBridge(home);
  onTestFinished(() => bridge.stop());
  const page = await openScene('scene=home&mode=code');
  await openPairingScreen(page);
  await submitPairingForm(page, bridge.address, bridge.code);
  await page.getByTestId('host').getByText('Connected').waitFor();

  const session = createScriptedSession(home, { project: 'orchard' });
  session.writePrompt('Remove the old build');
  await page.getByTestId('session-row').getByText('orchard').click();
  await expect
    .poll(() => page.getByTestId('prompt').allInnerTexts())
    .toEqual(['Remove the old build']);

  const hook = session.callHook('PermissionRequest', {
    tool_name: 'Bash',
    tool_input: { command: 'rm -r build' },
  });
  const request = page.getByTestId('pinned-request');
  await request.getByText('rm -r build').waitFor();
  expect(hook.child.exitCode).toBeNull();
  await getButton(request, 'Allow').click();

  const { exitCode, stdout } = await hook.result;
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout).hookSpecificOutput.decision).toEqual({
    behavior: 'allow',
  });
  await request.waitFor({ state: 'detached' });
});

it('opens the code scene paired, with two working agents', async () => {
  const page = await openScene('scene=code');
  for (const project of ['storefront', 'billing-api']) {
    const bubble = page
      .getByTestId('agent-bubble')
      .filter({ hasText: project });
    await expect.poll(() => bubble.innerText()).toMatch(/\d tok\/s/);
  }
});

// Walks through every screen, sheet and banner, for the checks that apply to all
// of them. The page's clock must be paused.

import { onTestFinished } from 'vitest';

import { getButton } from './openPairedApp';
import { runUntilVisible } from './runUntilVisible';

export const CONTROL_SELECTOR =
  'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider]';

const SETTLE_STEP_COUNT = 6;
const SETTLE_STEP_MS = 200;

/** Layout events need real time between the steps, and animations need the clock. */
export async function settlePage(page) {
  for (let index = 0; index < SETTLE_STEP_COUNT; index += 1) {
    await page.evaluate(
      () =>
        new Promise(resolve => {
          const observer = new ResizeObserver(() =>
            resolve(observer.disconnect())
          );
          observer.observe(document.body);
        })
    );
    await page.clock.fastForward(SETTLE_STEP_MS);
  }
}

async function pressControl(page, locator) {
  await runUntilVisible(page, locator);
  await locator.click();
  await settlePage(page);
}

const pressButton = (page, name) =>
  pressControl(page, getButton(page, name).first());

function setLocationStatus(page, status) {
  return page.evaluate(location => {
    window.nodkin.device.permissions.statuses.location = location;
    window.nodkin.device.lifecycle.setState('active');
  }, status);
}

/** Takes the onboarding scene. Yields the name of each screen while it shows. */
export async function* visitOnboarding(page) {
  await runUntilVisible(page, page.getByTestId('safety-notice'));
  yield 'Safety notice';
  await pressButton(page, 'I understand');
  yield 'Buddy choice';
  await pressButton(page, 'Continue');
  yield 'Location step';
  await pressButton(page, 'Skip');
  yield 'Motion step';
  await pressButton(page, 'Allow motion');
  yield 'Home without location';
  await pressControl(page, page.getByLabel('Drive, unavailable'));
  yield 'Drive explanation';
  await pressButton(page, 'Allow location');
  yield 'Home in Drive';
  await setLocationStatus(page, 'approximate');
  await settlePage(page);
  yield 'Home in Drive without location';
  await pressControl(page, page.getByRole('radio', { name: 'Code' }));
  yield 'Home in Code without a computer';
  await pressButton(page, 'Agents');
  yield 'Empty Agents';
  await pressButton(page, 'History');
  yield 'Empty History';
}

async function* visitSettings(page) {
  await pressButton(page, 'Settings');
  yield 'Settings';
  await pressButton(page, /^Buddy/);
  yield 'Buddy picker';
  await pressButton(page, 'Close');
  await pressControl(page, page.getByRole('radio', { name: '7 days' }));
  await runUntilVisible(page, getButton(page, 'Cancel'));
  yield 'Retention confirmation';
  await pressButton(page, 'Cancel');
  await pressButton(page, /^About/);
  yield 'About';
  await pressButton(page, /^OFL/);
  yield 'Licence text';
  for (const name of ['Close', 'Back', 'Back']) await pressButton(page, name);
}

async function* visitAgents(page, bridge) {
  await pressButton(page, 'Agents');
  yield 'Agents';
  await pressButton(page, 'Add computer');
  yield 'Pairing';
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await runUntilVisible(page, getButton(page, /^Delete project/));
  yield 'History';
  await pressButton(page, /^Delete project/);
  yield 'Delete confirmation';
  for (const name of ['Cancel', 'Back', 'Back']) await pressButton(page, name);

  bridge.emitRequest();
  await runUntilVisible(page, getButton(page, 'Deny'));
  await settlePage(page);
  yield 'Approval banner';
  await pressButton(page, 'Open conversation');
  await runUntilVisible(page, page.getByTestId('tool-group'));
  yield 'Conversation';
}

/** Takes a paired app in Auto. Yields the name of each screen while it shows. */
export async function* visitPairedApp({ page, bridge }) {
  // The page's clock outruns the bridge's own heartbeat.
  const heartbeatTimer = setInterval(bridge.sendHeartbeat, 100);
  onTestFinished(() => clearInterval(heartbeatTimer));
  bridge.emitSession({ id: 'finished', project: 'billing-api', state: 'done' });
  bridge.emitSession();
  bridge.emitItem({ kind: 'prompt', text: 'Fix the total' });
  bridge.emitItem({
    text: '# Plan\n\n- Round `sum` **once**\n\n```\nround(sum)\n```',
  });
  bridge.emitItem({ kind: 'tool', toolName: 'Bash', text: 'npm test' });
  await runUntilVisible(page, getButton(page, /^billing-api/));
  await settlePage(page);
  yield 'Home with agents';
  await pressButton(page, 'Sounds');
  yield 'Soundscapes';
  await pressButton(page, 'Close');
  yield* visitSettings(page);
  yield* visitAgents(page, bridge);
}

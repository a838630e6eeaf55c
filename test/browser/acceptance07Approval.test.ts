import { expect, it } from 'vitest';

import { getButton, openPairedApp, swipeLeft } from './support/openPairedApp';

async function openWithRequest(requestFields = {}, appOptions = {}) {
  const { page, bridge } = await openPairedApp(appOptions);
  bridge.emitSession();
  const request = bridge.emitRequest(requestFields);
  const banner = page.getByTestId('approval-banner');
  await expect.poll(() => banner.isVisible()).toBe(true);
  return { page, bridge, request, banner };
}

it('acceptance check 7: Deny reaches the bridge, and the request is denied', async () => {
  const { page, bridge, request, banner } = await openWithRequest();
  await getButton(banner, 'Deny').click();
  await expect
    .poll(() => bridge.decisions)
    .toEqual([{ requestId: request.id, decision: 'deny' }]);
  await expect
    .poll(() =>
      page.evaluate(
        id => window.nodkin.runtime.services.history.storage.loadRequests(id),
        request.sessionId
      )
    )
    .toMatchObject([{ id: request.id, state: 'denied' }]);
  expect(await banner.count()).toBe(0);
});

it('names the project, the agent and the computer that ask', async () => {
  const { banner } = await openWithRequest();
  await expect
    .poll(() => banner.innerText())
    .toContain('garden · Claude Code · Test computer');
});

it('ignores Allow for 0.5 s after the request under it changes', async () => {
  const { page, bridge, request, banner } = await openWithRequest(
    {},
    { isClockPaused: true, confirmsDecisions: false }
  );
  const tapAllow = () => getButton(banner, 'Allow').click({ force: true });
  await page.clock.runFor(500);
  const next = bridge.emitRequest({ summary: 'git push --force' });
  bridge.resolveRequest(request.id);
  await expect.poll(() => banner.innerText()).toContain(next.summary);

  await page.clock.runFor(499);
  await tapAllow();
  expect(await banner.innerText()).not.toContain('Sent');
  await page.clock.runFor(1);
  await expect.poll(() => getButton(banner, 'Allow').isEnabled()).toBe(true);
  await tapAllow();
  await expect.poll(() => banner.innerText()).toContain('Sent');
  await expect
    .poll(() => bridge.decisions)
    .toEqual([{ requestId: next.id, decision: 'allow' }]);
});

it('denies one request for each close or swipe, oldest first', async () => {
  const { page, bridge, request, banner } = await openWithRequest();
  const second = bridge.emitRequest({ summary: 'second' });
  bridge.emitRequest({ summary: 'third' });
  await expect.poll(() => banner.innerText()).toMatch(/1 of 3[^]*denies it/);
  await getButton(banner, 'Close and deny').click();
  await banner.getByText('second').waitFor();
  await swipeLeft(page, banner);
  await banner.getByText('third').waitFor();
  await expect
    .poll(() => bridge.decisions)
    .toEqual([
      { requestId: request.id, decision: 'deny' },
      { requestId: second.id, decision: 'deny' },
    ]);
});

it('pins the request in its conversation, where it can be allowed', async () => {
  const { page, bridge, request, banner } = await openWithRequest();
  await getButton(banner, 'Open conversation').click();
  await banner.waitFor({ state: 'detached' });
  await getButton(page.getByTestId('pinned-request'), 'Allow').click();
  await expect
    .poll(() => bridge.decisions)
    .toEqual([{ requestId: request.id, decision: 'allow' }]);
});

it('counts down, then offers no buttons once the question has gone back', async () => {
  const { page, bridge, request, banner } = await openWithRequest(
    { expiresInMs: 25_000 },
    { isClockPaused: true }
  );
  await page.clock.runFor(2000);
  await expect.poll(() => banner.innerText()).toContain('in 23 s');
  bridge.emitRequest({ ...request, actionable: false, expiresInMs: null });
  await expect.poll(() => banner.innerText()).toContain('on your computer');
  expect(await banner.getByRole('button', { name: /Allow|Deny/ }).count()).toBe(
    0
  );
});

it('shows the whole of a long command, with its hidden characters', async () => {
  const padding = 'echo ok\n'.repeat(1000);
  const { page, banner } = await openWithRequest(
    { summary: `${padding}rm \u202Etxt.sh` },
    { viewport: { width: 320, height: 568 } }
  );
  await banner.getByText('Scroll to read all of it').waitFor();
  expect(await page.getByTestId('request-command').innerText()).toBe(
    `${padding}rm ‹U+202E›txt.sh`
  );
  const { y, height } = await getButton(banner, 'Allow').boundingBox();
  expect(y + height).toBeLessThan(568);
});

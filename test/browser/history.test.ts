import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';

import { PROJECTS_PER_PAGE } from '../../packages/mobile/src/config/history';
import { createFinishedBatch, START_MS } from '../support/historyFixtures';
import { getButton, swipeLeft } from './support/openPairedApp';
import { openScene } from './support/openScene';

const countRows = page => page.getByTestId('history-session').count();

/** The first page can load before the launch purge has committed. */
async function openPurgedHistory() {
  const page = await openScene('scene=history');
  await expect.poll(() => countRows(page)).toBe(1);
  return page;
}

describe('History', () => {
  it('opens a session as a conversation', async () => {
    const page = await openPurgedHistory();
    await page.getByTestId('history-session').click();

    await expect
      .poll(() => page.getByText('Frost warning added').isVisible())
      .toBe(true);
  });

  it('deletes a session with a swipe, and restores it with Undo', async () => {
    const page = await openPurgedHistory();
    // The time to undo must not run out on a slow machine.
    await page.evaluate(() => {
      window.nodkin.device.clock.setTimeout = () => () => {};
    });
    await swipeLeft(page, page.getByTestId('history-session'));
    await page
      .getByRole('button', { name: 'Delete session: Add a frost' })
      .click();
    await page.getByText('No finished sessions').waitFor();

    await getButton(page, 'Undo').click();

    await expect.poll(() => countRows(page)).toBe(1);
  });

  it('deletes a session without a swipe, and it stays deleted after a reload', async () => {
    const page = await openScene('scene=history&retention=forever');
    await page
      .getByRole('button', { name: 'Delete session: Why does' })
      .press('Enter');
    await expect.poll(() => countRows(page)).toBe(2);

    await page.reload();

    await expect
      .poll(() => page.getByTestId('history-project').allTextContents())
      .toEqual(['garden-planner']);
  });

  it('asks before it deletes a project', async () => {
    const page = await openScene('scene=history&retention=forever');
    await getButton(page, 'Delete project garden-planner').click();
    await page.getByText('This deletes 2 sessions').waitFor();
    expect(await countRows(page)).toBe(3);

    await getButton(page, 'Delete project').click();

    await expect
      .poll(() => page.getByTestId('history-project').allTextContents())
      .toEqual(['recipe-box']);
  });

  it("shows a project's older sessions on request", async () => {
    const page = await openScene(
      'scene=history&retention=forever&sessions=13',
      {
        viewport: { width: 390, height: 1600 },
      }
    );
    await expect.poll(() => countRows(page)).toBe(11);

    await getButton(page, 'Show older, 2 sessions').click();

    await expect.poll(() => countRows(page)).toBe(13);
  });

  it('loads further projects at the end of the list', async () => {
    const page = await openScene('scene=history&retention=forever&sessions=0');
    const batches = range(PROJECTS_PER_PAGE + 1).map(index =>
      createFinishedBatch(`session-${index}`, {
        project: `project-${index}`,
        endedAt: START_MS + index,
      })
    );
    await page.evaluate(
      batches =>
        Promise.all(
          batches.map(window.nodkin.runtime.services.history.storage.saveBatch)
        ),
      batches
    );
    await page.getByText(`Prompt of session-${PROJECTS_PER_PAGE}`).hover();

    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 600);
        return page.getByText('Prompt of session-0').isVisible();
      })
      .toBe(true);
  });
});

describe('History in Settings', () => {
  async function openSettings() {
    const page = await openScene('scene=history&retention=forever');
    await getButton(page, 'Back').click();
    await page.getByText('No computer paired').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, 'Settings').click();
    return page;
  }

  it('says how many sessions a shorter retention deletes, and waits for the answer', async () => {
    const page = await openSettings();
    const countStored = () =>
      page.evaluate(() =>
        window.nodkin.runtime.services.history.archive.countExpiredSessions(0)
      );
    await page.getByRole('radio', { name: '7 days' }).click();
    await page.getByText('2 sessions will be deleted now').waitFor();
    expect(await countStored()).toBe(3);

    await getButton(page, 'Delete 2 sessions').click();

    await expect.poll(countStored).toBe(1);
  });

  it('shows an error beside the toggle when the cloud is full', async () => {
    const page = await openSettings();
    await page.evaluate(() => window.nodkin.device.cloud.setCondition('full'));
    await page.getByRole('switch', { name: 'Cloud sync' }).click();

    await expect
      .poll(() => page.getByRole('alert').allInnerTexts())
      .toEqual([expect.stringContaining('storage is full')]);
  });
});

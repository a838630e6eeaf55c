import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createFinishedBatch } from '../support/historyFixtures';
import { openScene } from './support/openScene';
import { readSpeed } from './support/readDashboard';
import { runUntilVisible } from './support/runUntilVisible';

async function openWorkbench() {
  const page = await openScene('', {
    isClockPaused: true,
    viewport: { width: 1280, height: 800 },
  });
  const clickButton = name =>
    page.getByRole('button', { name, exact: true }).click();
  return { page, app: page.frameLocator('iframe'), clickButton };
}

function chooseFiles(page, textsByName) {
  return page.getByLabel('Choose files').setInputFiles(
    Object.entries(textsByName).map(([name, text]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    }))
  );
}

it('takes a fresh install on a drive with one button', async () => {
  const { page, app, clickButton } = await openWorkbench();
  await clickButton('Take a drive');
  await runUntilVisible(page, app.getByTestId('dashboard-speed'));
  await clickButton('+10 s');
  await clickButton('+10 s');

  await runUntilVisible(page, app.getByTestId('steering-wheel'));
  expect(await app.getByTestId('pet').getAttribute('aria-label')).toBe(
    'Classic, turning left'
  );
});

it('drives by the arrow keys until the car is stopped', async () => {
  const { page, clickButton } = await openWorkbench();
  await clickButton('Take a drive');
  await page.keyboard.down('ArrowUp');
  await clickButton('+10 s');
  await page.keyboard.up('ArrowUp');
  await runUntilVisible(page, page.getByText(/^1\d\d km\/h$/));
  await page.getByLabel('Locked: yes').waitFor();

  await clickButton('Stop the car');
  await clickButton('+1 min');
  await runUntilVisible(page, page.getByText('0 km/h', { exact: true }));
  expect(await page.getByLabel('Locked: no').count()).toBe(1);
});

it('plays a recording from disk', async () => {
  const { page, app } = await openWorkbench();
  const motionRows = range(500).map(index => `${index / 50},0,1,0,,,`);
  await chooseFiles(page, {
    'motion.csv': ['t,ax,ay,az,gx,gy,gz', ...motionRows].join('\n'),
    'location.csv': 't,speed,heading,accuracy\n0.2,25,90,5\n',
  });
  await page.getByRole('button', { name: 'Replay' }).waitFor();
  await page.clock.runFor(300);
  await runUntilVisible(page, app.getByTestId('dashboard-speed'));
  await page.clock.runFor(100);

  expect(await readSpeed(app)).toBe('90km/h');
});

it('names the file and line of a malformed recording', async () => {
  const { page } = await openWorkbench();
  await chooseFiles(page, {
    'motion.csv': 't,ax,ay,az,gx,gy,gz\n0,left,1,0,,,\n',
    'location.csv': 't,speed,heading,accuracy\n',
  });

  expect(await page.getByRole('alert').textContent()).toMatch(
    /^motion\.csv:2: ax/
  );
});

it('keeps settings and permissions across a reload, until reset', async () => {
  const { page, app, clickButton } = await openWorkbench();
  await clickButton('Take a drive');
  await clickButton('Neon');
  await page.reload();
  await runUntilVisible(page, app.getByTestId('dashboard-speed'));
  expect(await app.getByTestId('pet').getAttribute('aria-label')).toMatch(
    /^Neon/
  );

  page.once('dialog', dialog => dialog.accept());
  await clickButton('Reset');
  await page.getByRole('button', { name: 'Classic', pressed: true }).waitFor();
  expect(await page.getByLabel('Location', { exact: true }).inputValue()).toBe(
    'undetermined'
  );
});

it('erases the history on reset', async () => {
  const { page, clickButton } = await openWorkbench();
  const loadSession = () =>
    page.evaluate(() =>
      window.frames[0]?.nodkin?.runtime.services.history.storage.loadSession(
        'finished'
      )
    );
  await page.evaluate(
    batch =>
      window.frames[0].nodkin.runtime.services.history.storage.saveBatch(batch),
    createFinishedBatch('finished')
  );
  expect(await loadSession()).toMatchObject({ id: 'finished' });

  page.once('dialog', dialog => dialog.accept());
  await Promise.all([
    page.waitForEvent('framenavigated'),
    clickButton('Reset'),
  ]);

  await expect.poll(loadSession).toBeNull();
});

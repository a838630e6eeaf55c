import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openConfirmedDrive } from './support/openConfirmedDrive';
import {
  readForce,
  readHeading,
  readPart,
  readSpeed,
} from './support/readDashboard';
import { skipAhead } from './support/skipAhead';

function openDashboard() {
  return openConfirmedDrive({ speedKmh: 48, headingDeg: 315 });
}

it('shows the latest fix', async () => {
  const page = await openDashboard();
  await page.clock.runFor(1500);

  expect(await readSpeed(page)).toBe('48km/h');
  expect(await readHeading(page)).toBe('NW');
  expect((await readPart(page, 'mirror-car')).rotationDeg).toBeCloseTo(-45, 0);
  expect(await page.getByLabel('Location fix: Good').textContent()).toBe(
    'Good'
  );
});

it('describes its readings to a screen reader', async () => {
  const page = await openDashboard();
  await page.clock.runFor(1500);

  expect(
    await page.getByTestId('dashboard-label').getAttribute('aria-label')
  ).toBe('48 kilometres per hour, heading north-west, 0.00 G');
});

it('shows a left turn on the G disc', async () => {
  const page = await openDashboard();
  await feedSensors(page, { lateralG: 0.4 });
  await page.clock.runFor(1000);

  expect(await readForce(page)).toMatch(/^0\.(3[89]|40)g$/);
  expect((await readPart(page, 'force-dot')).x).toBeGreaterThan(25);
});

it('shows a left turn on the mirror car', async () => {
  const page = await openDashboard();
  await feedSensors(page, { lateralG: 0.4 });
  await page.clock.runFor(1000);

  expect((await readPart(page, 'mirror-car-body')).x).toBeGreaterThan(2);
  expect((await readPart(page, 'mirror-car-wheel')).rotationDeg).toBeLessThan(
    -20
  );
});

it('lights the brake lights and moves the dot up under braking', async () => {
  const page = await openDashboard();
  expect((await readPart(page, 'mirror-car-brake-lights')).opacity).toBe(0);
  await feedSensors(page, { longitudinalG: -0.3 });
  await page.clock.runFor(1000);

  expect((await readPart(page, 'mirror-car-brake-lights')).opacity).toBe(1);
  expect((await readPart(page, 'force-dot')).y).toBeLessThan(-20);
});

it('shows dashes and None in a tunnel', async () => {
  const page = await openDashboard();
  await feedSensors(page, { speedKmh: null });
  await skipAhead(page, 5000);
  await page.clock.runFor(200);

  expect(await readSpeed(page)).toBe('--km/h');
  expect(await page.getByTestId('fix-badge').textContent()).toBe('None');
});

it('shows 0 within 3 s of stopping', async () => {
  const page = await openDashboard();
  await feedSensors(page, { speedKmh: 0 });
  await page.clock.runFor(3000);

  expect(await readSpeed(page)).toBe('0km/h');
});

import { expect, it } from 'vitest';

import { feedSensors } from './support/feedSensors';
import { openConfirmedDrive } from './support/openConfirmedDrive';

const INJECTION_MS = 600;

async function injectLeftTurn(page) {
  await feedSensors(page, { lateralG: 0.4 });
  await page.clock.runFor(INJECTION_MS);
  await feedSensors(page, { lateralG: 0 });
}

/** Records each drive event, and each label that the pet takes on. */
function recordReactions(page) {
  return page.getByTestId('pet').evaluateHandle(pet => {
    const record = { events: [], labels: [] };
    window.nodkin.runtime.services.drive.events.on('event', ({ kind, level }) =>
      record.events.push(`${level} ${kind}`)
    );
    new MutationObserver(() => record.labels.push(pet.ariaLabel)).observe(pet, {
      attributeFilter: ['aria-label'],
    });
    window.nodkin.device.audio.playedSounds.length = 0;
    return record;
  });
}

it.each([
  ['start', 1000 - INJECTION_MS],
  ['end', 1000],
])(
  'acceptance check 3: one turn reaction with sound, and none 1 s after its %s',
  async (_reference, pauseMs) => {
    const page = await openConfirmedDrive();
    const record = await recordReactions(page);

    await injectLeftTurn(page);
    await page.clock.runFor(pauseMs);
    const { events: firstEvents } = await record.jsonValue();
    await injectLeftTurn(page);
    await page.clock.runFor(1500);

    const { events, labels } = await record.jsonValue();
    expect(firstEvents).toContain('full left');
    expect(events).toEqual(firstEvents);
    expect(labels.filter(label => label.includes('turning'))).toEqual([
      'Classic, turning left',
    ]);
    expect(
      await page.evaluate(() => window.nodkin.device.audio.playedSounds)
    ).toEqual([expect.stringMatching(/^classic_turn_/)]);
  }
);

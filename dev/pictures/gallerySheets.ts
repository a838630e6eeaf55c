// Saves the gallery's contact sheet and frame strips of one group.

import { BUDDY_IDS } from '@nodkin/mobile/src/buddies';
import type { Browser } from 'playwright-core';

import type { GroupName } from '../gallery/catalog';

export async function writeGallerySheets(
  browser: Browser,
  appUrl: string,
  group: GroupName,
  outputDirectory: string
) {
  const page = await browser.newPage();
  async function saveSheet(query: string, fileName: string) {
    await page.goto(`${appUrl}?scene=gallery&sheet=${group}${query}`);
    await page.locator('.sheet').screenshot({
      path: `${outputDirectory}/${fileName}.png`,
      timeout: 120_000,
    });
  }

  await saveSheet('', group);
  for (const buddyId of group === 'expressions' ? [] : BUDDY_IDS) {
    await saveSheet(`&buddy=${buddyId}`, `${group}-${buddyId}`);
  }
  await page.close();
}

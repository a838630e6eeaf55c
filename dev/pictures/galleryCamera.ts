// Operates the gallery in Chromium, and returns one picture for each buddy.

import { BUDDY_IDS } from '@nodkin/mobile/src/buddies';
import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import type { GroupName } from '../gallery/catalog';

export async function openGalleryCamera(browser: Browser, appUrl: string) {
  const page = await browser.newPage({
    viewport: { width: 1100, height: 700 },
  });
  await page.goto(`${appUrl}?scene=gallery`);
  await page.getByRole('button', { name: 'Pause' }).click();

  return {
    async selectEntry(group: GroupName, index: number): Promise<void> {
      await page.getByLabel('Groups').getByText(group).click();
      await page.getByLabel('Clips').locator('button').nth(index).click();
    },

    /** In the order of BUDDY_IDS. */
    async captureBuddies(timeMs: number): Promise<Buffer[]> {
      await page.getByLabel('Time').fill(String(Math.round(timeMs)));
      const row = await page.getByTestId('gallery-stages').screenshot();
      const size = Math.floor(
        (await sharp(row).metadata()).width / BUDDY_IDS.length
      );
      return Promise.all(
        BUDDY_IDS.map((_, column) =>
          sharp(row)
            .extract({ left: column * size, top: 0, width: size, height: size })
            .toBuffer()
        )
      );
    },
  };
}

export type GalleryCamera = Awaited<ReturnType<typeof openGalleryCamera>>;

// Renders contact sheets and frame strips from the app's real components.

import { mkdir } from 'node:fs/promises';

import { Argument, program } from 'commander';

import { startAppServer } from '../automation/appServer';
import { launchChromium } from '../automation/chromium';
import { GROUP_NAMES } from '../gallery/catalog';
import { writeGallerySheets } from './gallerySheets';
import { writeReadmePictures } from './readmePictures';

const OUTPUT_DIRECTORY = 'build/pictures';

program
  .name('npm run pictures --')
  .description(
    `Writes sheets and strips to ${OUTPUT_DIRECTORY}, and "readme" to docs/images.`
  )
  .addArgument(
    new Argument('[groups...]', 'all by default').choices([
      ...GROUP_NAMES,
      'readme',
    ])
  )
  .parse();
const isRequested = (name: string) =>
  program.args.length === 0 || program.args.includes(name);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const server = await startAppServer();
const browser = await launchChromium();
try {
  for (const group of GROUP_NAMES.filter(isRequested)) {
    await writeGallerySheets(browser, server.url, group, OUTPUT_DIRECTORY);
    console.log(`${OUTPUT_DIRECTORY}/${group}*.png`);
  }
  if (isRequested('readme')) await writeReadmePictures(browser, server.url);
} finally {
  await browser.close();
  await server.close();
}

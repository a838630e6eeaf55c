// Renders the layers in icon/ to every icon size of both native projects.

import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { ANDROID_MAIN_DIRECTORY, IOS_DIRECTORY } from './paths';

/** A layer is Android's 108 dp canvas, of which launchers show the middle 72. */
const LAYER_SIZE_PX = 1536;
const VISIBLE_SIZE_PX = 1024;
const SILHOUETTE_SIZE_PX = 720;

const ANDROID_SIZES_DP = { adaptive: 108, legacy: 48, notification: 24 };
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_GROUPS = [
  { idiom: 'iphone', sizesPt: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizesPt: [20, 29, 40, 76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizesPt: [1024], scales: [1] },
];
const CIRCLE_MASK = Buffer.from(
  `<svg viewBox="0 0 ${VISIBLE_SIZE_PX} ${VISIBLE_SIZE_PX}"><circle cx="50%" cy="50%" r="48%"/></svg>`
);

function renderLayer(name: string): Promise<Buffer> {
  return sharp(join(import.meta.dirname, 'icon', `${name}.svg`)).toBuffer();
}

function cropCentre(layer: Buffer, sizePx: number): Promise<Buffer> {
  const offsetPx = (LAYER_SIZE_PX - sizePx) / 2;
  return sharp(layer)
    .extract({ left: offsetPx, top: offsetPx, width: sizePx, height: sizePx })
    .toBuffer();
}

async function writePng(image: Sharp, sizePx: number, path: string) {
  await mkdir(dirname(path), { recursive: true });
  await image
    .resize(sizePx)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
}

const background = await renderLayer('background');
const foreground = await renderLayer('foreground');
const monochrome = await renderLayer('monochrome');
const squareIcon = await cropCentre(
  await sharp(background)
    .composite([{ input: foreground }])
    .toBuffer(),
  VISIBLE_SIZE_PX
);

async function writeIosIcons() {
  const directory = join(
    IOS_DIRECTORY,
    'Nodkin/Images.xcassets/AppIcon.appiconset'
  );
  const images = [];
  for (const { idiom, sizesPt, scales } of IOS_ICON_GROUPS) {
    for (const sizePt of sizesPt) {
      for (const scale of scales) {
        const filename = `icon-${sizePt * scale}.png`;
        // The App Store rejects an icon that has an alpha channel.
        const image = sharp(squareIcon).removeAlpha();
        await writePng(image, sizePt * scale, join(directory, filename));
        images.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: `${sizePt}x${sizePt}`,
        });
      }
    }
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`
  );
}

async function writeAndroidIcons() {
  const roundIcon = await sharp(squareIcon)
    .composite([{ input: CIRCLE_MASK, blend: 'dest-in' }])
    .toBuffer();
  const silhouette = await cropCentre(monochrome, SILHOUETTE_SIZE_PX);
  const { adaptive, legacy, notification } = ANDROID_SIZES_DP;
  const resources = [
    ['mipmap', 'ic_launcher', roundIcon, legacy],
    ['mipmap', 'ic_launcher_background', background, adaptive],
    ['mipmap', 'ic_launcher_foreground', foreground, adaptive],
    ['mipmap', 'ic_launcher_monochrome', monochrome, adaptive],
    ['drawable', 'ic_notification', silhouette, notification],
  ] as const;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, image, sizeDp] of resources) {
      const path = `res/${type}-${density}/${name}.png`;
      await writePng(
        sharp(image),
        sizeDp * scale,
        join(ANDROID_MAIN_DIRECTORY, path)
      );
    }
  }
}

await writeIosIcons();
await writeAndroidIcons();

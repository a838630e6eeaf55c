// Lays square pictures out as one PNG.

import sharp, { type OverlayOptions } from 'sharp';

export interface GridCell {
  picture: Buffer;
  label?: string;
}

const BACKGROUND = '#05060A';

export async function writeGrid(
  path: string,
  cells: readonly GridCell[],
  columnCount: number,
  cellSize: number
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  for (const [index, { picture, label }] of cells.entries()) {
    const left = (index % columnCount) * cellSize;
    const top = Math.floor(index / columnCount) * cellSize;
    overlays.push({
      input: await sharp(picture).resize(cellSize).toBuffer(),
      left,
      top,
    });
    if (label === undefined) continue;
    const svg = `<svg width="${cellSize}" height="18"><text x="4" y="13" font-family="sans-serif" font-size="12" fill="#A0A5B8">${label}</text></svg>`;
    overlays.push({ input: Buffer.from(svg), left, top });
  }
  const width = columnCount * cellSize;
  const height = Math.ceil(cells.length / columnCount) * cellSize;
  await sharp({
    create: { width, height, channels: 3, background: BACKGROUND },
  })
    .composite(overlays)
    .toFile(path);
}

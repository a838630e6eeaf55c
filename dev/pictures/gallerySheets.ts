// Contact sheets and frame strips of the gallery's groups.

import { join } from 'node:path';

import { BUDDIES, DEFAULT_BUDDY_ID } from '@nodkin/mobile/src/buddies';
import type { Clip } from '@nodkin/mobile/src/buddies/clipTypes';
import {
  getClipDurationMs,
  sumDurationsMs,
} from '@nodkin/mobile/src/buddies/compileClip';

import {
  listEntries,
  listSideBySide,
  type GroupName,
} from '../gallery/catalog';
import type { GalleryCamera } from './galleryCamera';
import { writeGrid, type GridCell } from './writeGrid';

/** Denser at the start, where a reaction's hit is. */
const STRIP_FRACTIONS = [0.05, 0.13, 0.22, 0.33, 0.45, 0.58, 0.71, 0.85, 1];

function getTypicalTimeMs({ start, loop }: Clip): number {
  return loop
    ? sumDurationsMs(start) + 0.3 * sumDurationsMs(loop)
    : 0.6 * sumDurationsMs(start);
}

/** One moment of every entry, on all buddies. */
export async function writeContactSheet(
  camera: GalleryCamera,
  group: GroupName,
  outputDirectory: string
) {
  const cells: GridCell[] = [];
  for (const [index, { name, clip }] of listEntries(
    BUDDIES[DEFAULT_BUDDY_ID],
    group
  ).entries()) {
    await camera.selectEntry(group, index);
    const pictures = await camera.captureBuddies(getTypicalTimeMs(clip));
    cells.push(
      ...pictures.map((picture, column) => ({
        picture,
        label: column === 0 ? name : undefined,
      }))
    );
  }
  await writeGrid(
    join(outputDirectory, `${group}.png`),
    cells,
    2 * Object.keys(BUDDIES).length,
    200
  );
}

/** One file for each buddy, with a row of frames for each entry. */
export async function writeFrameStrips(
  camera: GalleryCamera,
  group: GroupName,
  outputDirectory: string
) {
  const sheets = Object.keys(BUDDIES).map(buddyId => ({
    buddyId,
    cells: [] as GridCell[],
  }));
  for (const index of listEntries(BUDDIES[DEFAULT_BUDDY_ID], group).keys()) {
    const entries = listSideBySide(group, index).map(({ entry }) => entry);
    const durationMs = Math.max(
      ...entries.map(({ clip }) => getClipDurationMs(clip, 'whole'))
    );
    await camera.selectEntry(group, index);
    for (const [frameIndex, fraction] of STRIP_FRACTIONS.entries()) {
      const pictures = await camera.captureBuddies(fraction * durationMs);
      pictures.forEach((picture, column) =>
        sheets[column]?.cells.push({
          picture,
          label: frameIndex === 0 ? entries[column]?.name : undefined,
        })
      );
    }
  }
  for (const { buddyId, cells } of sheets) {
    await writeGrid(
      join(outputDirectory, `${group}-${buddyId}.png`),
      cells,
      STRIP_FRACTIONS.length,
      170
    );
  }
}

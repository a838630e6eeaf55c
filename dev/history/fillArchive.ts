// Fills a history with made-up sessions, through the app's own write path.

import { NOW_MS, type NodeHistory } from './nodeHistory';
import { createSampleBatch } from './sampleSessions';

export const ITEMS_PER_SESSION = 100;
const ARCHIVE_PERIOD_DAYS = 300;

export async function fillArchive(
  { storage }: NodeHistory,
  sessionCount: number
) {
  // Both the number of projects and the size of each grow with the archive.
  const projectCount = Math.round(Math.sqrt(sessionCount));
  for (let index = 0; index < sessionCount; index += 1) {
    const ageDays = (1 - index / sessionCount) * ARCHIVE_PERIOD_DAYS;
    const batch = createSampleBatch(index, ageDays, NOW_MS, {
      itemCount: ITEMS_PER_SESSION,
      project: `project-${index % projectCount}`,
    });
    if (!(await storage.saveBatch(batch))) {
      throw new Error(`Session ${index} was not saved`);
    }
  }
}

// Measures the CPU time that a page uses while it is left alone.

import type { Browser, Page } from 'playwright-core';

/** In fractions of one core. */
export interface PageCost {
  mainThread: number;
  allProcesses: number;
}

/** `page` must be the only page of `browser`. */
export async function measurePageCost(
  browser: Browser,
  page: Page,
  durationMs: number
): Promise<PageCost> {
  const browserSession = await browser.newBrowserCDPSession();
  const pageSession = await page.context().newCDPSession(page);
  await pageSession.send('Performance.enable', { timeDomain: 'threadTicks' });

  async function readTotalsSec() {
    const { processInfo } = await browserSession.send(
      'SystemInfo.getProcessInfo'
    );
    const { metrics } = await pageSession.send('Performance.getMetrics');
    const taskDuration = metrics.find(({ name }) => name === 'TaskDuration');
    if (!taskDuration) throw new Error('Chromium reported no TaskDuration');
    return {
      elapsed: performance.now() / 1000,
      mainThread: taskDuration.value,
      allProcesses: processInfo.reduce((sum, { cpuTime }) => sum + cpuTime, 0),
    };
  }

  const start = await readTotalsSec();
  await page.waitForTimeout(durationMs);
  const end = await readTotalsSec();
  const elapsedSec = end.elapsed - start.elapsed;
  return {
    mainThread: (end.mainThread - start.mainThread) / elapsedSec,
    allProcesses: (end.allProcesses - start.allProcesses) / elapsedSec,
  };
}

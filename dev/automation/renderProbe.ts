// Counts what a page renders: frames, React commits and redrawn SVG area.

import type { Page } from 'playwright-core';

export interface RenderCounts {
  /** Frames in which the app requested another animation frame. */
  requestedFrameCount: number;
  /** Frames in which anything but an ARIA attribute changed in the DOM. */
  changedFrameCount: number;
  commitCount: number;
  /** The most of the viewport that the SVGs changing in one frame cover. */
  maxChangedSvgShare: number;
  durationMs: number;
}

interface ReactDevToolsHook {
  onCommitFiberRoot?: () => void;
}

declare global {
  interface Window {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: ReactDevToolsHook;
  }
}

/** Call before navigating: React looks for its DevTools hook as it loads. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject() {
          return 1;
        },
        onCommitFiberRoot() {},
      },
    });
  });
}

/** Runs in the page, so it can reference nothing outside itself. */
function startProbe() {
  const startTimeMs = performance.now();
  const requestFrame = window.requestAnimationFrame.bind(window);
  const counts = {
    requestedFrameCount: 0,
    changedFrameCount: 0,
    commitCount: 0,
    maxChangedSvgShare: 0,
  };
  const changedNodes = new Set<Node>();
  let isFrameRequested = false;
  let frameId = 0;

  const observer = new MutationObserver(records => {
    for (const { target, attributeName } of records) {
      if (!attributeName?.startsWith('aria-')) changedNodes.add(target);
    }
  });
  const probe = {
    measureChangedSvgShare() {
      // A phone redraws the whole of an Svg when any node in it changes.
      const changedSvgs = new Set(
        [...changedNodes].map(node =>
          node instanceof SVGElement ? node.closest('svg') : null
        )
      );
      let area = 0;
      for (const svg of changedSvgs) {
        if (svg !== null) area += svg.clientWidth * svg.clientHeight;
      }
      return area / (innerWidth * innerHeight);
    },
    countFrame() {
      if (isFrameRequested) counts.requestedFrameCount += 1;
      if (changedNodes.size > 0) counts.changedFrameCount += 1;
      counts.maxChangedSvgShare = Math.max(
        counts.maxChangedSvgShare,
        probe.measureChangedSvgShare()
      );
      isFrameRequested = false;
      changedNodes.clear();
      frameId = requestFrame(() => probe.countFrame());
    },
    stop(): RenderCounts {
      cancelAnimationFrame(frameId);
      observer.disconnect();
      window.requestAnimationFrame = requestFrame;
      return { ...counts, durationMs: performance.now() - startTimeMs };
    },
  };

  observer.observe(document.body, {
    subtree: true,
    attributes: true,
    childList: true,
    characterData: true,
  });
  window.requestAnimationFrame = callback => {
    isFrameRequested = true;
    return requestFrame(callback);
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__.onCommitFiberRoot = () => {
    counts.commitCount += 1;
  };
  probe.countFrame();
  return probe;
}

/** Counts while `passTime` runs, on the real clock or on a paused one. */
export async function countRendering(
  page: Page,
  advanceTime: () => Promise<void>
): Promise<RenderCounts> {
  const probe = await page.evaluateHandle(startProbe);
  await advanceTime();
  return probe.evaluate(activeProbe => activeProbe.stop());
}

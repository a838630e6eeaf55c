import fc from 'fast-check';

import {
  BADGE_SIZE,
  getDashboardLayout,
  LINE_HEIGHT_EM,
  SPEED_WIDTH_EM,
} from '../dashboardLayout';

function checkEveryLayout(assertLayout) {
  fc.assert(
    fc.property(
      fc.integer({ min: 260, max: 800 }),
      fc.integer({ min: 96, max: 400 }),
      fc.boolean(),
      (width, maxHeight, hasMotion) =>
        assertLayout(getDashboardLayout(width, maxHeight, hasMotion), {
          width,
          maxHeight,
        })
    ),
    { seed: 1, numRuns: 300 }
  );
}

it('fits the available width', () => {
  checkEveryLayout(
    ({ variant, padding, speedFontSize, dialSize }, { width }) => {
      const speedWidth = speedFontSize * SPEED_WIDTH_EM;
      const contentWidth =
        variant === 'row'
          ? Math.max(speedWidth, BADGE_SIZE.width) + 2 * dialSize
          : Math.max(speedWidth + BADGE_SIZE.width, 2 * dialSize);
      expect(contentWidth + 2 * padding).toBeLessThanOrEqual(width);
    }
  );
});

it('fits the available height', () => {
  checkEveryLayout((layout, { maxHeight }) => {
    const dialHeight =
      layout.dialSize + layout.captionFontSize * LINE_HEIGHT_EM;
    const contentHeight =
      layout.variant === 'row'
        ? Math.max(layout.speedFontSize + BADGE_SIZE.height, dialHeight)
        : layout.speedFontSize + dialHeight;
    expect(contentHeight + 2 * layout.padding).toBeLessThanOrEqual(
      layout.height
    );
    expect(layout.height).toBeLessThanOrEqual(maxHeight);
  });
});

it('keeps the speed at 36 points or more', () => {
  checkEveryLayout(({ speedFontSize }) => {
    expect(speedFontSize).toBeGreaterThanOrEqual(36);
  });
});

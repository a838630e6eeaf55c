import fc from 'fast-check';

import { getHomeLayout } from '../homeLayout';

describe('getHomeLayout', () => {
  it.each([
    ['a small phone', 320, 548, false, false],
    ['a phone', 390, 763, false, true],
    ['a phone in landscape', 750, 369, true, true],
    ['a small phone in landscape', 568, 320, true, true],
    ['the top half of a split screen', 412, 400, false, true],
    ['a tablet', 820, 1136, false, true],
    ['a tablet in landscape', 1180, 776, true, true],
  ])(
    'arranges %s',
    (_description, width, height, isLandscape, isHeaderSingleRow) => {
      expect(getHomeLayout({ width, height, fontScale: 1 })).toMatchObject({
        isLandscape,
        isHeaderSingleRow,
      });
    }
  );

  it('gives the mode switcher its own row with large text', () => {
    const layout = getHomeLayout({ width: 390, height: 763, fontScale: 2 });
    expect(layout.isHeaderSingleRow).toBe(false);
  });

  it('keeps the column and the dashboard inside any safe area', () => {
    const safeAreas = fc.record({
      width: fc.integer({ min: 280, max: 1400 }),
      height: fc.integer({ min: 240, max: 1400 }),
      fontScale: fc.double({ min: 0.8, max: 3.5, noNaN: true }),
    });
    fc.assert(
      fc.property(safeAreas, safeArea => {
        const layout = getHomeLayout(safeArea);
        expect(
          layout.columnWidth + 2 * layout.columnMargin
        ).toBeLessThanOrEqual(safeArea.width);
        expect(layout.dashboardMaxHeight).toBeLessThanOrEqual(
          layout.panelMaxHeight
        );
      }),
      { seed: 1 }
    );
  });
});

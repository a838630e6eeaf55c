import fc from 'fast-check';

import { DRIFT_INTERVAL_MS } from '../../../config/display';
import { HOUR_MS } from '../../../config/units';
import { getDriftOffset } from '../pixelDrift';

const hourOfOffsets = Array.from(
  { length: HOUR_MS / DRIFT_INTERVAL_MS },
  (_, index) => getDriftOffset(index * DRIFT_INTERVAL_MS)
);

describe('getDriftOffset', () => {
  it('moves exactly one point in each interval', () => {
    fc.assert(
      fc.property(fc.nat(), timeMs => {
        const before = getDriftOffset(timeMs);
        const after = getDriftOffset(timeMs + DRIFT_INTERVAL_MS);
        expect(Math.hypot(after.x - before.x, after.y - before.y)).toBe(1);
      }),
      { seed: 1 }
    );
  });

  it.each([
    ['x', 5],
    ['y', 4],
  ])('spans axis %s by ±%d points within an hour', (axis, amplitude) => {
    const values = hourOfOffsets.map(offset => offset[axis]);
    expect([Math.min(...values), Math.max(...values)]).toEqual([
      -amplitude,
      amplitude,
    ]);
  });

  it('covers an area, not a line', () => {
    const positions = new Set(hourOfOffsets.map(({ x, y }) => `${x},${y}`));
    expect(positions.size).toBeGreaterThan(80);
  });
});

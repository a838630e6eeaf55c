import fc from 'fast-check';

import {
  COMPASS_POINTS,
  getBodyTilt,
  getBrakeLightOpacity,
  getCompassIndex,
  getDiscRadius,
  getDotPosition,
  getSteeringDeg,
} from '../dashboardGeometry';

const forceG = fc.integer({ min: -8000, max: 8000 }).map(value => value / 1000);

describe('the G dot', () => {
  it('moves right in a left turn', () => {
    expect(getDotPosition(0.3, 0).x).toBeGreaterThan(0);
  });

  it('moves up under braking', () => {
    expect(getDotPosition(0, -0.3).y).toBeLessThan(0);
  });

  it('reaches the rim at 1.5 g', () => {
    expect(getDiscRadius(1.49)).toBeLessThan(1);
    expect(getDiscRadius(1.5)).toBe(1);
  });

  it('is about a third of the way out at 0.15 g', () => {
    expect(getDiscRadius(0.15)).toBeCloseTo(1 / 3, 1);
  });

  it('stays on the disc for any force', () => {
    fc.assert(
      fc.property(forceG, forceG, (lateralG, longitudinalG) => {
        const { x, y } = getDotPosition(lateralG, longitudinalG);
        expect(Math.hypot(x, y)).toBeLessThanOrEqual(1 + 1e-9);
      }),
      { seed: 1, examples: [[0, 0]] }
    );
  });
});

describe('the mirror car', () => {
  it('steers counterclockwise in a left turn', () => {
    expect(getSteeringDeg(0.15)).toBeLessThan(-15);
  });

  it('tilts to the outside of a bend', () => {
    expect(getBodyTilt(0.3, 0).x).toBeGreaterThan(0.5);
    expect(getBodyTilt(-0.3, 0).x).toBeLessThan(-0.5);
  });

  it.each([
    ['accelerating', 0.3, 0],
    ['coasting', -0.04, 0],
    ['braking gently', -0.15, 1],
  ])(
    'has the right brake lights while %s',
    (_name, longitudinalG, expected) => {
      expect(getBrakeLightOpacity(longitudinalG)).toBe(expected);
    }
  );
});

it.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [350, 'N'],
  [-90, 'W'],
  [900, 'S'],
])('names a heading of %d degrees %s', (headingDeg, expected) => {
  expect(COMPASS_POINTS[getCompassIndex(headingDeg)].abbreviation).toBe(
    expected
  );
});

import { SETTLE_DURATION_MS } from '../../../config/dashboard';
import { advanceMotion, INITIAL_MOTION } from '../dashboardMotion';
import { formatSpeed, UNKNOWN_READING } from '../dashboardReading';

/** Returns the motion of every frame. */
function playFrames(motion, reading, durationMs, frameMs = 10) {
  const frames = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += frameMs) {
    motion = advanceMotion(motion, { ...UNKNOWN_READING, ...reading }, frameMs);
    frames.push(motion);
  }
  return frames;
}

function settleMotion(reading, motion = INITIAL_MOTION) {
  return playFrames(motion, reading, SETTLE_DURATION_MS).at(-1);
}

describe('speed', () => {
  it('counts through every value between two fixes', () => {
    const frames = playFrames(settleMotion({ speed: 40 }), { speed: 45 }, 1000);
    const figures = new Set(frames.map(({ speed }) => formatSpeed(speed)));
    expect([...figures]).toEqual(['40', '41', '42', '43', '44', '45']);
  });

  it('becomes unknown without counting down to zero', () => {
    const [frame] = playFrames(
      settleMotion({ speed: 80 }),
      { speed: null },
      10
    );
    expect(formatSpeed(frame.speed)).toBe('--');
  });

  it('returns after a tunnel without counting up from zero', () => {
    const [frame] = playFrames(
      settleMotion({ speed: null }),
      { speed: 80 },
      10
    );
    expect(formatSpeed(frame.speed)).toBe('80');
  });
});

it('fades the brake lights in, so that a jolt does not flash them', () => {
  const frames = playFrames(INITIAL_MOTION, { longitudinalG: -0.3 }, 1000);
  expect(frames[10].brakeLightOpacity).toBeLessThan(0.3);
  expect(frames.at(-1).brakeLightOpacity).toBeGreaterThan(0.9);
});

describe('force', () => {
  it('shows the magnitude of both axes to two decimals', () => {
    const motion = settleMotion({ lateralG: 0.3, longitudinalG: -0.4 });
    expect(motion.forceText).toBe('0.50');
  });

  it('changes its figure at most seven times a second', () => {
    const frames = playFrames(INITIAL_MOTION, { lateralG: 1 }, 1000);
    const figures = new Set(frames.map(({ forceText }) => forceText));
    expect(figures.size).toBeGreaterThan(3);
    expect(figures.size).toBeLessThanOrEqual(7);
  });

  it('leaves a trail behind a moving dot', () => {
    const { dot, trail } = playFrames(
      INITIAL_MOTION,
      { lateralG: 0.4 },
      400
    ).at(-1);
    expect(dot.x).toBeGreaterThan(trail[0].x);
    expect(trail[0].x).toBeGreaterThan(trail[1].x);
  });

  it('has no trail left once it has settled', () => {
    const { dot, trail } = settleMotion({ lateralG: 1.5 });
    expect(trail.at(-1).x).toBeCloseTo(dot.x, 2);
  });

  it('moves equally fast at any frame rate', () => {
    const getDotX = frameMs =>
      playFrames(INITIAL_MOTION, { lateralG: 0.4 }, 160, frameMs).at(-1).dot.x;
    expect(getDotX(8)).toBeCloseTo(getDotX(32), 6);
  });
});

import { getStageBrightness, isNightTime } from '../stageBrightness';

describe('isNightTime', () => {
  it.each([
    ['20:59', false],
    ['21:00', true],
    ['00:00', true],
    ['05:59', true],
    ['06:00', false],
  ])('at %s local time is %s', (localTime, expected) => {
    expect(isNightTime(Date.parse(`2027-01-08T${localTime}`))).toBe(expected);
  });
});

describe('getStageBrightness', () => {
  it('is full for a pet that is awake by day', () => {
    expect(getStageBrightness(false, false)).toBe(1);
  });

  it('is lowest for a pet that dozes at night', () => {
    expect(getStageBrightness(true, true)).toBeLessThan(
      Math.min(getStageBrightness(true, false), getStageBrightness(false, true))
    );
  });
});

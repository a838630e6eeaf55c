import { createRandomPicker } from '../randomPicker';

function pickRepeatedly(variants, pickCount) {
  const picker = createRandomPicker(() => 0);
  return Array.from({ length: pickCount }, () => picker.pickVariant(variants));
}

it('skips the most recent half of the variants', () => {
  expect(pickRepeatedly([1, 2, 3, 4], 6)).toEqual([1, 2, 3, 1, 2, 3]);
});

it('repeats the only variant', () => {
  expect(pickRepeatedly([1], 2)).toEqual([1, 1]);
});

// The art through react-native-svg's phone code, which is stricter than a
// browser: it drops what it cannot parse, and Android throws on a bad path.

import { render, renderHook, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { CHANNELS, REST_POSE } from '../../../animation/channels';
import { buildEyePaths } from '../../../animation/face/eyePaths';
import { buildMouthPaths } from '../../../animation/face/mouthPaths';
import { createSignals } from '../../../animation/signals';
import { BUDDIES } from '../../../buddies';
import { PASTIMES } from '../../../pastimes';
import { StillPicture } from '../rig/StillPicture';
import { useRig } from '../rig/useRig';

const ARGUMENT_COUNTS = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
};
const NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:e-?\d+)?/g;
/** The share of its range by which a spring may overshoot a channel's limits. */
const OVERSHOOT_FRACTION = 0.2;

function isValidSegment(segment) {
  const command = segment.replace(NUMBER_PATTERN, '').replace(/[\s,]/g, '');
  const argumentCount = segment.match(NUMBER_PATTERN)?.length ?? 0;
  if (command === 'z') return argumentCount === 0;
  return argumentCount > 0 && argumentCount % ARGUMENT_COUNTS[command] === 0;
}

function isValidPath(path) {
  const segments = path.toLowerCase().split(/(?=[mlhvcsqtaz])/);
  return segments[0].startsWith('m') && segments.every(isValidSegment);
}

function findSvgStrings(value) {
  if (typeof value !== 'object' || value === null) return [];
  const nestedStrings = Object.values(value).flatMap(findSvgStrings);
  return value.svg ? [value.svg, ...nestedStrings] : nestedStrings;
}

function listRigLayers(buddy) {
  const parts = { buddy, hasGlow: true, hasWheel: true, hasEffects: true };
  const signals = createSignals(REST_POSE, buddy.physique);
  const { nodes } = renderHook(() => useRig(parts, signals)).result.current;
  return Object.values(nodes).map(node => node.layer);
}

function renderAllPictures() {
  const rigs = Object.values(BUDDIES).map(listRigLayers);
  const svgStrings = [...new Set(findSvgStrings([BUDDIES, PASTIMES, rigs]))];
  render(
    <>
      {svgStrings.map(svg => (
        <StillPicture key={svg} svg={svg} bounds={[0, 0, 400, 400]} />
      ))}
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

it('parses every colour, gradient stop and transform without a warning', () => {
  const logMessage = jest.fn();
  jest.spyOn(console, 'warn').mockImplementation(logMessage);
  jest.spyOn(console, 'error').mockImplementation(logMessage);
  renderAllPictures();
  expect(logMessage).not.toHaveBeenCalled();
});

it('sends only valid path data to the native views', () => {
  renderAllPictures();
  const paths = screen
    .UNSAFE_getAllByType('RNSVGPath')
    .map(view => view.props.d);
  expect(paths.filter(path => !isValidPath(path))).toEqual([]);
});

it.each(Object.values(BUDDIES))(
  'builds valid face paths for $name while the springs overshoot',
  ({ art: { faceSet } }) => {
    const channelArbitraries = Object.entries(CHANNELS).map(
      ([name, { min, rest, max }]) => {
        const overshoot = OVERSHOOT_FRACTION * (max - min);
        const values = [min - overshoot, min, rest, max, max + overshoot];
        return [name, fc.constantFrom(...values)];
      }
    );
    fc.assert(
      fc.property(fc.record(Object.fromEntries(channelArbitraries)), pose => {
        const paths = [
          ...Object.values(buildEyePaths(faceSet, pose)),
          ...Object.values(buildMouthPaths(faceSet, pose)),
        ];
        expect(paths.filter(path => !isValidPath(path))).toEqual([]);
      }),
      { seed: 2027, numRuns: 100 }
    );
  }
);

it.each(['L1 1', 'M0 0L1', 'M0 0LNaN 1', 'M0 0Z1 1', 'M0 0LInfinity 1'])(
  'treats %s as invalid, as Android does',
  path => expect(isValidPath(path)).toBe(false)
);

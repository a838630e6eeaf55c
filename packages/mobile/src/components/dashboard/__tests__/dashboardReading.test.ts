import { createReading, describeReading } from '../dashboardReading';

const TELEMETRY = {
  speedMps: 25,
  headingDeg: 90,
  lateralG: 0.02,
  longitudinalG: 0,
  verticalG: 0,
};

it.each([
  ['metric', 90],
  ['imperial', 56],
])('converts 25 m/s to %s units', (units, expected) => {
  expect(createReading(TELEMETRY, units).speed).toBe(expected);
});

it('hides engine vibration only while the car stands', () => {
  expect(createReading({ ...TELEMETRY, speedMps: 0 }, 'metric').lateralG).toBe(
    0
  );
  expect(createReading(TELEMETRY, 'metric').lateralG).toBe(0.02);
});

it('shows a pull-away before the first fix reports it', () => {
  const telemetry = { ...TELEMETRY, speedMps: 0, longitudinalG: 0.1 };
  expect(createReading(telemetry, 'metric').longitudinalG).toBe(0.1);
});

it('describes an unknown speed as unknown, not as zero', () => {
  const reading = createReading({ ...TELEMETRY, speedMps: null }, 'metric');
  expect(describeReading(reading, 'metric', true)).toBe(
    'Speed unknown, heading east, 0.02 G'
  );
});

it('describes the speed alone without motion access', () => {
  const reading = createReading(TELEMETRY, 'imperial');
  expect(describeReading(reading, 'imperial', false)).toBe('56 miles per hour');
});

import { fireEvent, screen } from '@testing-library/react-native';

import { playFrames, renderApp } from '../../../../test/renderApp';
import { LiveBuddy } from '../rig/LiveBuddy';

jest.useFakeTimers();
// Records the rig's props. Drawing the buddy is most of the cost of a render.
jest.mock('../rig/LiveBuddy', () => ({ LiveBuddy: jest.fn(() => null) }));

function getRigForces() {
  const [{ controls }] = LiveBuddy.mock.lastCall;
  return controls.forces.get();
}

it.each([
  ['drive', 3, 0.08],
  ['auto', 3, 0],
  ['auto', 11, 0.08],
])(
  'in %s, %d s into a drive, passes %d g of a 0.08 g bend to the rig',
  async (mode, durationSec, expectedG) => {
    const { setSensorInput, advanceDeviceClock } = await renderApp({ mode });
    await setSensorInput({ speedKmh: 30 });
    await advanceDeviceClock(1000 * durationSec);
    await setSensorInput({ lateralG: 0.08 });
    await advanceDeviceClock(500);
    expect(getRigForces().lateralG).toBeCloseTo(expectedG, 1);
  }
);

it('is shown with the fix badge while Auto waits to confirm a drive', async () => {
  const { setSensorInput, advanceDeviceClock } = await renderApp({
    mode: 'auto',
  });
  expect(screen.queryByTestId('fix-badge')).toBeNull();
  await setSensorInput({ speedKmh: 30, accuracyM: 60 });
  await advanceDeviceClock(3000);
  expect(screen.getByLabelText('Location fix: Weak')).toBeOnTheScreen();
});

it.each([
  [0, 'Classic, answering your tap'],
  [6, 'Classic, resting'],
])(
  'at %d km/h, a screen reader’s activation leaves the label "%s"',
  async (speedKmh, expectedLabel) => {
    const { setSensorInput } = await renderApp();
    await setSensorInput({ speedKmh });
    fireEvent(screen.getByTestId('pet'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await playFrames();
    expect(screen.getByTestId('pet')).toHaveAccessibleName(expectedLabel);
  }
);

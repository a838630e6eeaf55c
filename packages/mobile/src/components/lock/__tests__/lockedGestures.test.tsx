// A gesture that began before the lock engaged, or that comes from a screen
// reader, does not pass through the lock's overlay.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { REQUEST } from '../../../../test/pendingRequest';
import {
  playFrames,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { setRequests } from '../../../store/agents/agentsSlice';
import { SwipeToDismiss } from '../../agents/approval/SwipeToDismiss';
import { PetTouchArea } from '../../pet/PetTouchArea';

jest.useFakeTimers();
// Drawing the buddy is most of the cost of a render, and no test here needs it.
jest.mock('../../pet/rig/LiveBuddy', () => ({ LiveBuddy: () => null }));

function hasEnabledGesture(componentType) {
  const { gesture } = screen
    .UNSAFE_getByType(componentType)
    .findByType(GestureDetector).props;
  return gesture
    .toGestureArray()
    .some(({ config }) => config.enabled !== false);
}

it.each([
  ['pet', PetTouchArea],
  ['approval banner', SwipeToDismiss],
])('disables every gesture of the %s', async (_name, componentType) => {
  const { store, setSensorInput } = await renderApp();
  await act(async () => store.dispatch(setRequests([REQUEST])));
  expect(hasEnabledGesture(componentType)).toBe(true);
  await setSensorInput({ speedKmh: 10 });
  expect(hasEnabledGesture(componentType)).toBe(false);
});

it.each([
  [0, true],
  [10, false],
])(
  'at %d km/h lets VoiceOver’s escape gesture close a sheet: %s',
  async (speedKmh, expected) => {
    const { setSensorInput } = await renderApp();
    await pressControl('Sounds');
    await setSensorInput({ speedKmh });
    fireEvent(
      screen.getByRole('heading', { name: 'Soundscapes' }),
      'accessibilityEscape'
    );
    await playFrames();
    // An open sheet hides Home from screen readers.
    expect(screen.queryByTestId('home') !== null).toBe(expected);
  }
);

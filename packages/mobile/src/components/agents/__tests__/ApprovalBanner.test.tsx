// What the browser cannot show: Android's Back, the keyboard and screen readers.

import { act, cleanup, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { REQUEST } from '../../../../test/pendingRequest';
import { renderApp, simulateAndroidBack } from '../../../../test/renderApp';
import { setRequests } from '../../../store/agents/agentsSlice';

jest.useFakeTimers();
// Drawing the buddy is most of the cost of a render, and no test here needs it.
jest.mock('../../pet/rig/LiveBuddy', () => ({ LiveBuddy: () => null }));

afterEach(() => {
  cleanup();
  jest.restoreAllMocks();
});

async function renderWithRequest() {
  const app = await renderApp();
  const sendDecision = jest.spyOn(app.services.agents, 'sendDecision');
  await act(async () => app.store.dispatch(setRequests([REQUEST])));
  return { ...app, sendDecision };
}

it('denies its request on Android’s Back', async () => {
  const pressBack = simulateAndroidBack();
  const { sendDecision } = await renderWithRequest();
  expect(await pressBack()).toBe(true);
  expect(sendDecision.mock.calls).toEqual([[REQUEST.key, 'deny']]);
  expect(screen.queryByTestId('approval-banner')).toBeNull();
});

it('sends nothing on Android’s Back under the lock', async () => {
  const pressBack = simulateAndroidBack();
  const { sendDecision, setSensorInput } = await renderWithRequest();
  await setSensorInput({ speedKmh: 30 });
  await pressBack();
  expect(sendDecision).not.toHaveBeenCalled();
});

it('closes the keyboard and announces itself', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWithRequest();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Input needed: Bash'
  );
});

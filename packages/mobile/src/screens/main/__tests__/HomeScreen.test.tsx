import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  playFrames,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { LAYOUT_TRANSITION_MS, RECENT_TOUCH_MS } from '../../../config/display';
import {
  restoreSessions,
  setHosts,
  setRequests,
} from '../../../store/agents/agentsSlice';

jest.useFakeTimers();
// Drawing the buddy is most of the cost of a render, and no test here needs it.
jest.mock('../../../components/pet/rig/LiveBuddy', () => ({
  LiveBuddy: () => null,
}));

describe('while the pet dozes in a parked car', () => {
  async function renderParkedCar() {
    const app = await renderApp({ mode: 'drive' });
    await app.advanceDeviceClock(70_000);
    return app;
  }

  it('lets the user change the mode after a tap on the chip', async () => {
    const { store } = await renderParkedCar();
    await pressControl('Mode: Drive');
    await pressControl('Code');
    expect(store.getState().settings.mode).toBe('code');
  });

  it('shows the chip again once the touch is no longer recent', async () => {
    const { advanceDeviceClock } = await renderParkedCar();
    await pressControl('Mode: Drive');
    await advanceDeviceClock(RECENT_TOUCH_MS);
    expect(screen.queryByLabelText('Code')).toBeNull();
  });
});

it.each([
  [0, 0],
  [50, 1],
])(
  'with a request pending at %d km/h on a drive, the dashboard’s opacity is %d',
  async (speedKmh, opacity) => {
    const app = await renderApp({ mode: 'auto' });
    await app.setSensorInput({ speedKmh: 50 });
    await app.advanceDeviceClock(11_000);
    await app.setSensorInput({ speedKmh });
    await app.advanceDeviceClock(5000);
    const request = {
      key: 'key',
      tool: 'Bash',
      summary: 'make',
      deadlineMs: null,
    };
    await act(async () => app.store.dispatch(setRequests([request])));
    await playFrames(2 * LAYOUT_TRANSITION_MS);
    expect(screen.getByTestId('home-panel')).toHaveAnimatedStyle({ opacity });
  }
);

it('says that a bubble’s computer is offline', async () => {
  const { store } = await renderApp({ mode: 'auto' });
  const session = {
    id: 'session',
    hostId: 'host',
    project: 'garden',
    agentKind: 'codex',
    state: 'typing',
    lastEventMs: 0,
  };
  await act(async () => {
    store.dispatch(setHosts([{ id: 'host', status: 'offline' }]));
    store.dispatch(restoreSessions({ sessions: [session], nowMs: 0 }));
  });
  expect(screen.getByTestId('agent-bubble')).toHaveTextContent(/Offline$/);
});

it('scrolls to the end when the list grows with no working session', async () => {
  await renderApp({ mode: 'code' });
  ScrollView.prototype.scrollToEnd.mockClear();
  fireEvent(screen.getByTestId('agent-panel'), 'contentSizeChange', 366, 400);
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/renderApp';
import { RECENT_TOUCH_MS } from '../../../config/display';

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

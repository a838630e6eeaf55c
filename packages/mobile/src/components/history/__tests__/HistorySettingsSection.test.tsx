import { render, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { App } from '../../../../App';
import { playFrames } from '../../../../test/renderApp';

jest.useFakeTimers();

it('says that sync is not available on a phone with no private cloud', async () => {
  const device = createTestDevice({ cloud: null });
  const runtime = await startTestRuntime({ syncEnabled: true }, device);
  render(
    <App
      runtime={runtime}
      initialNavigationState={{ routes: [{ name: 'Settings' }] }}
    />
  );
  await playFrames();

  expect(screen.getByText(/has no private cloud/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Cloud sync/ })).not.toBeChecked();
});

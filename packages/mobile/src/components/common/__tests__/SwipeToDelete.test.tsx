import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import { startTestRuntime } from '../../../../../../test/support/testRuntime';
import { RuntimeProvider } from '../../../context/RuntimeContext';
import { ThemeProvider } from '../../../context/ThemeContext';
import { Row } from '../Row';
import { SwipeToDelete } from '../SwipeToDelete';

jest.useFakeTimers();

it.each([
  [0, 1],
  [30, 0],
])(
  'at %d km/h, the screen-reader action deletes %d times',
  async (speedKmh, expectedCount) => {
    const runtime = await startTestRuntime();
    const onDelete = jest.fn();
    render(
      <RuntimeProvider runtime={runtime}>
        <ThemeProvider>
          <SwipeToDelete itemId="1" label="Remove Desk" onDelete={onDelete}>
            <Row title="Desk" onPress={jest.fn()} />
          </SwipeToDelete>
        </ThemeProvider>
      </RuntimeProvider>
    );
    const row = await screen.findByLabelText('Desk');
    const [action] = row.props.accessibilityActions;

    act(() => void startSensorFeed(runtime.device, { speedKmh }));
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });

    expect(onDelete).toHaveBeenCalledTimes(expectedCount);
  }
);

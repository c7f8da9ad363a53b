import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {requestConfirmation, useOverlays} from '../store/overlays';
import {ConfirmationHost} from './ConfirmationHost';

const METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 0, right: 0, bottom: 0, left: 0}};

beforeEach(() => {
  useOverlays.setState({confirmation: null});
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ConfirmationHost />
    </SafeAreaProvider>,
  );
});

function showConfirmation(title) {
  act(() => void requestConfirmation({title, message: 'This cannot be undone.', confirmLabel: 'Continue'}));
}

test('the answer waits for the dismissal of the modal on iOS only', () => {
  showConfirmation('Void the expense?');
  fireEvent.press(screen.getByText('Continue'));
  expect(useOverlays.getState().confirmation !== null).toBe(Platform.OS === 'ios');
});

test('a confirmation shows after an earlier one was answered', () => {
  showConfirmation('Void the expense?');
  const {onDismiss} = screen.UNSAFE_getByType(Modal).props;
  fireEvent.press(screen.getByText('Continue'));
  act(onDismiss);
  showConfirmation('Close the shift?');
  expect(screen.getByText('Close the shift?')).toBeOnTheScreen();
});

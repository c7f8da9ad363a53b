import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';

import {renderInSafeArea} from '../../test/support/renderInSafeArea';
import {requestConfirmation, useOverlays} from '../store/overlays';
import {ConfirmationHost} from './ConfirmationHost';

beforeEach(() => {
  useOverlays.setState({confirmation: null});
  renderInSafeArea(<ConfirmationHost />);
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

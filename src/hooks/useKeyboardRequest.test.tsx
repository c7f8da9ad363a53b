import {act, renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {useKeyboardRequest} from './useKeyboardRequest';

function renderRequestedKeyboard() {
  const inputRef = {current: {blur: jest.fn(() => result.current.handleBlur())}};
  const {result} = renderHook(() => useKeyboardRequest(inputRef));
  act(() => result.current.requestKeyboard());
  return {input: inputRef.current, result};
}

test('a request blurs the input on Android only', () => {
  expect(renderRequestedKeyboard().input.blur).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a request outlasts its own blur', () => {
  expect(renderRequestedKeyboard().result.current.isKeyboardRequested).toBe(true);
});

test('a tap outside the input ends the request', () => {
  const {result} = renderRequestedKeyboard();
  act(() => result.current.handleBlur());
  expect(result.current.isKeyboardRequested).toBe(false);
});

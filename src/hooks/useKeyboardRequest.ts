import {useEffect, useRef, useState, type RefObject} from 'react';
import {Keyboard, Platform, type TextInput} from 'react-native';

export interface KeyboardRequest {
  /** The input's `showSoftInputOnFocus`. */
  isKeyboardRequested: boolean;
  requestKeyboard(): void;
  handleBlur(): void;
}

/** For an input that takes the focus back after each blur: opens the soft keyboard on request, until it is dismissed. */
export function useKeyboardRequest(inputRef: RefObject<TextInput | null>): KeyboardRequest {
  const [isKeyboardRequested, setIsKeyboardRequested] = useState(false);
  const isRefocusing = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsKeyboardRequested(false));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // Android reads `showSoftInputOnFocus` only at the next focus. A blur in `onPress` would be
    // undone, because TextInput focuses itself right after calling it.
    if (isKeyboardRequested && Platform.OS === 'android') {
      isRefocusing.current = true;
      inputRef.current?.blur();
    }
  }, [isKeyboardRequested, inputRef]);

  return {
    isKeyboardRequested,
    requestKeyboard: () => setIsKeyboardRequested(true),
    handleBlur() {
      // After any other blur, the returning focus must not bring the keyboard back.
      if (!isRefocusing.current) {
        setIsKeyboardRequested(false);
      }
      isRefocusing.current = false;
    },
  };
}

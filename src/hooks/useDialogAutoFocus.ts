import {createContext, use, useEffect, type RefObject} from 'react';
import type {TextInput} from 'react-native';

/** True inside a dialog once it has been presented. */
export const DialogShownContext = createContext(false);

/** Repeats `autoFocus` once the input's dialog is presented. Until then, what is under the dialog can keep the focus. */
export function useDialogAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): void {
  const isDialogShown = use(DialogShownContext);
  useEffect(() => {
    if (autoFocus && isDialogShown) {
      inputRef.current?.focus();
    }
  }, [autoFocus, isDialogShown, inputRef]);
}

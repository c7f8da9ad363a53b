import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {common, editing} from '../constants/strings/common';
import {requestConfirmation, type Confirmation} from '../store/overlays';

export const DISCARD_QUESTION: Confirmation = {
  title: editing.discardTitle,
  message: editing.discardMessage,
  confirmLabel: common.discard,
  cancelLabel: editing.keepEditing,
  isDestructive: true,
};

/** Asks before the screen closes with unsaved input. Returns the function to call once the input is saved. */
export function useLeaveGuard(
  hasUnsavedInput: boolean,
  question = DISCARD_QUESTION,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else if (await requestConfirmation(question)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    isSaved.current = true;
  }, []);
}

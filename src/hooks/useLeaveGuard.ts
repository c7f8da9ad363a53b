import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

import {common, editing} from '../constants/strings/common';
import {requestConfirmation} from '../store/overlays';

/** Asks before the screen closes with unsaved input. Returns the function to call once the input is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const question = {
      title: editing.discardTitle,
      message: editing.discardMessage,
      confirmLabel: common.discard,
      cancelLabel: editing.keepEditing,
      isDestructive: true,
    };
    if (isSaved.current || (await requestConfirmation(question))) {
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    isSaved.current = true;
  }, []);
}

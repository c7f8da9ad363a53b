import {useRef, useState} from 'react';
import {Platform, type ModalProps} from 'react-native';

export interface ModalVisibility {
  modalProps: Pick<ModalProps, 'visible' | 'onDismiss'>;
  show(): void;
  /** Hides the modal, and calls `onHidden` once it is gone. */
  hide(onHidden?: () => void): void;
}

/**
 * For a modal whose answer opens or closes another. Until a modal is dismissed, iOS cannot present
 * a dialog or share sheet, and closing the dialog under it leaves that one blocking the screen.
 */
export function useModalVisibility(isInitiallyVisible: boolean): ModalVisibility {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const pendingCallback = useRef<(() => void) | undefined>(undefined);

  function runPendingCallback(): void {
    const callback = pendingCallback.current;
    pendingCallback.current = undefined;
    callback?.();
  }

  return {
    modalProps: {visible: isVisible, onDismiss: runPendingCallback},
    show: () => setIsVisible(true),
    hide(onHidden) {
      pendingCallback.current = onHidden;
      setIsVisible(false);
      // Android has no `onDismiss`.
      if (Platform.OS !== 'ios') {
        runPendingCallback();
      }
    },
  };
}

import {delay} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform, type ModalProps} from 'react-native';

import {registerModal} from '../store/overlays';

/** iOS reports no dismissal for a modal that it never presented. */
const DISMISSAL_TIMEOUT_MS = 1000;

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

/** Returns the props of a modal that `dismissOverlays` can hide, on top of its owner's `modalProps`. */
export function useStackedModal(ownerProps?: ModalVisibility['modalProps']): ModalVisibility['modalProps'] {
  const {modalProps, hide} = useModalVisibility(true);
  const isVisible = modalProps.visible && (ownerProps?.visible ?? true);
  const hideAndWait = useEffectEvent(() =>
    Promise.race([new Promise<void>(resolve => hide(resolve)), delay(DISMISSAL_TIMEOUT_MS)]),
  );
  useEffect(() => (isVisible ? registerModal(() => hideAndWait()) : undefined), [isVisible]);
  return {visible: isVisible, onDismiss: modalProps.visible ? ownerProps?.onDismiss : modalProps.onDismiss};
}

import {create} from 'zustand';

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 12_000;

export interface Toast {
  message: string;
  action?: {label: string; onPress(): void};
  /** In milliseconds since the epoch. It holds when another screen or dialog takes the toast over. */
  expiryTime: number;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & {resolve(isConfirmed: boolean): void}) | null;
  /** Open dialogs, outermost first. The last one shows toasts and confirmations, because it covers the screen. */
  dialogIds: string[];
  /** The form field that has the focus. A scan field takes the focus back only when there is none. */
  focusedFieldId: string | null;
}

export const useOverlays = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  dialogIds: [],
  focusedFieldId: null,
}));

export function showToast(message: string, action?: Toast['action']): void {
  const expiryTime = Date.now() + (action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  useOverlays.setState({toast: {message, action, expiryTime}});
}

export function hideToast(): void {
  useOverlays.setState({toast: null});
}

/** Asks before something irreversible. Resolves to true when the user goes on. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useOverlays.getState().confirmation?.resolve(false);
  return new Promise(resolvePromise => {
    const resolveConfirmation = (isConfirmed: boolean): void => {
      useOverlays.setState({confirmation: null});
      resolvePromise(isConfirmed);
    };
    useOverlays.setState({confirmation: {...confirmation, resolve: resolveConfirmation}});
  });
}

/** Registers an open dialog, and returns the function that removes it. */
export function registerDialog(dialogId: string): () => void {
  useOverlays.setState(({dialogIds}) => ({dialogIds: [...dialogIds, dialogId]}));
  return () => useOverlays.setState(({dialogIds}) => ({dialogIds: dialogIds.filter(id => id !== dialogId)}));
}

/** The hide function of each presented modal, outermost first. */
const modalHiders = new Set<() => Promise<void>>();

/** Registers a presented modal, and returns the function that removes it. */
export function registerModal(hide: () => Promise<void>): () => void {
  modalHiders.add(hide);
  return () => modalHiders.delete(hide);
}

/**
 * Prepares for the unmounting of every screen: declines the confirmation, drops the toast, and hides stacked
 * modals from the top. When several unmount at once, iOS dismisses one, and the rest block the screen.
 */
export async function dismissOverlays(): Promise<void> {
  for (const hide of [...modalHiders].slice(1).reverse()) {
    await hide();
  }
  useOverlays.getState().confirmation?.resolve(false);
  hideToast();
}

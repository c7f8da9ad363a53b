import {pos} from '../constants/strings/pos';
import {usePosCart} from '../hooks/contexts';
import {useAction, type Action} from '../hooks/useAction';
import {useWarehouseId} from '../hooks/useSessionState';
import {requestConfirmation, showToast} from '../store/overlays';

/** The action of a Hold button. */
export function useHoldAction(onHeld?: () => void): Action<[]> {
  const cart = usePosCart();
  const warehouseId = useWarehouseId();
  return useAction(pos.holdAction, async () => {
    await cart.hold(warehouseId);
    showToast(pos.cartHeld);
    onHeld?.();
  });
}

/** Returns a function that empties the POS cart by holding its lines. It resolves to false if the user declines. */
export function useConfirmedHold(): () => Promise<boolean> {
  const cart = usePosCart();
  const warehouseId = useWarehouseId();
  return async () => {
    if (cart.store.getState().lines.length === 0) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: pos.holdCurrentTitle,
      message: pos.holdCurrentMessage,
      confirmLabel: pos.holdCart,
    });
    if (isConfirmed) {
      await cart.hold(warehouseId);
    }
    return isConfirmed;
  };
}

import {RefusalError, type PayloadInput, type Tender} from '@cratewell/domain';
import {useState} from 'react';
import {useStore} from 'zustand';

import {cartText, payment} from '../../constants/strings/pos';
import {describeRefusal} from '../../format/describeError';
import {usePosCart, useSession} from '../../hooks/contexts';
import {useAction, type Action} from '../../hooks/useAction';
import {useNewId} from '../../hooks/useSubmitOperation';
import {useOpenShiftId} from '../../hooks/useOpenShiftId';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat, useWarehouseId} from '../../hooks/useSessionState';
import {requestConfirmation} from '../../store/overlays';
import {checkOverridableRules, loadCachedCart} from '../../sync/plans/pos';
import {pullLatestChanges} from '../../sync/remoteReads';

const OVERRIDABLE_REASONS = ['insufficientStock', 'priceChanged', 'discountLimitExceeded'];

type SalePayload = PayloadInput<'postSale'>;

export interface Checkout {
  /** What needs a manager's approval, by the cached figures. */
  overrideCauses: string[];
  /** Set while the sale waits for that approval. */
  pendingOverride: {payload: SalePayload; causes: string[]; isPriceRefused: boolean} | null;
  cancelOverride(): void;
  /** Reprices the cart at the server's prices, in place of the pending override. */
  applyCurrentPrices: Action<[]>;
  completeSale(tenders: Tender[]): void;
  completeApprovedSale(payload: SalePayload, clientOpId: string): void;
  isCompleting: boolean;
}

/** Turns the POS cart into an invoice, by way of an override when a rule needs one. */
export function useCheckout(onCompleted: (salesDocId: string) => void): Checkout {
  const session = useSession();
  const cart = usePosCart();
  const format = useFormat();
  const saleId = useNewId();
  const warehouseId = useWarehouseId();
  const shiftId = useOpenShiftId();
  const [pendingOverride, setPendingOverride] = useState<Checkout['pendingOverride']>(null);
  useStore(cart.store, state => state.lines);
  const cartPayload = cart.buildPayload(saleId, warehouseId);

  const {data: overrideCauses = []} = useLocalQuery(['overrideCauses', cartPayload], ['stockLevels'], async sql => {
    const context = session.createPlanContext(sql, saleId);
    const violations = await checkOverridableRules(await loadCachedCart(cartPayload, context), context);
    return violations.map(violation => describeRefusal(violation.error.details, format));
  });

  const applyCurrentPrices = useAction(cartText.changeAction, async () => {
    await pullLatestChanges(session);
    await cart.applyCurrentPrices();
    setPendingOverride(null);
  });

  /** The cart turns the pack into single units once the cache has the product. Other lines keep their prices. */
  async function offerSingleUnits(packName: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: cartText.packChangedTitle,
      message: cartText.packChangedMessage(packName),
      confirmLabel: cartText.useTodaysPrices,
    });
    if (isConfirmed) {
      await pullLatestChanges(session);
    }
  }

  const completeCheckout = useAction(payment.action, async (payload: SalePayload, clientOpId?: string) => {
    try {
      await cart.submit('postSale', payload, clientOpId);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      const {reason, packId, name = ''} = error.details;
      if (packId) {
        await offerSingleUnits(name);
      } else if (OVERRIDABLE_REASONS.includes(reason)) {
        const causes = [...new Set([describeRefusal(error.details, format), ...overrideCauses])];
        setPendingOverride({payload, causes, isPriceRefused: reason === 'priceChanged'});
      } else {
        throw error;
      }
      return;
    }
    onCompleted(saleId);
  });

  return {
    overrideCauses: completeCheckout.isRunning ? [] : overrideCauses,
    pendingOverride,
    cancelOverride: () => setPendingOverride(null),
    applyCurrentPrices,
    completeSale: tenders => completeCheckout.run({...cartPayload, tenders, shiftId}),
    completeApprovedSale: completeCheckout.run,
    isCompleting: completeCheckout.isRunning,
  };
}

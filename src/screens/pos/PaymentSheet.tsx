import type {TenderMethod} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {common} from '../../constants/strings/common';
import {cartText, customerStrip, payment, pos} from '../../constants/strings/pos';
import {usePosCart} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {DISCARD_QUESTION, useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useIsTablet} from '../../hooks/useWindowSize';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {hasHeldPrices} from '../../store/Cart';
import {CustomerPickerDialog} from '../../widgets/CustomerPickerDialog';
import {OverrideDialog} from '../../widgets/OverrideDialog';
import {useHoldAction} from '../../widgets/useCartHold';
import {HeldPricesNotice} from './HeldPricesNotice';
import {Keypad} from './Keypad';
import {PaymentLayout} from './PaymentLayout';
import {BalancePanel, TenderRows, TotalPanel} from './PaymentSummary';
import {setTenderText, summarizeTenders, type TenderEntry} from './tenderEntry';
import {TenderInput} from './TenderInput';
import {useCheckout} from './useCheckout';

const SPLIT_DISCARD_QUESTION = {...DISCARD_QUESTION, title: payment.discardTitle, message: payment.discardMessage};

export function PaymentSheet({navigation}: SheetScreenProps<'Payment'>): ReactElement {
  const cart = usePosCart();
  const format = useFormat();
  const isTablet = useIsTablet();
  const {lines, totals, customer} = useStore(cart.store);
  const isHeldPriceShown = useStore(cart.store, hasHeldPrices);
  const [entry, setEntry] = useState<TenderEntry>({method: 'cash', texts: {}});
  const [hasTriedToComplete, setHasTriedToComplete] = useState(false);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const {tenders, settlement, amountDue, errorMessage} = summarizeTenders(entry, totals.total, customer, format);
  // One amount is quick to type again, but part of a split may have been taken on the card terminal.
  const markSaved = useLeaveGuard(tenders.length > 1, SPLIT_DISCARD_QUESTION);
  const checkout = useCheckout(salesDocId => {
    markSaved();
    navigation.reset({
      routes: [...navigation.getState().routes.slice(0, 1), {name: 'Receipt', params: {salesDocId}}],
    } as Parameters<typeof navigation.reset>[0]);
  });
  const setCustomer = useAction(cartText.changeAction, (customerId: string | null) => cart.setCustomer(customerId));
  const hold = useHoldAction(() => {
    markSaved();
    navigation.popToTop();
  });

  function changeEntry(newEntry: TenderEntry): void {
    setEntry(newEntry);
    setHasTriedToComplete(false);
  }

  function completeSale(): void {
    setHasTriedToComplete(true);
    if (errorMessage === null) {
      checkout.completeSale(tenders);
    }
  }

  const removeTender = (method: TenderMethod): void => changeEntry({...entry, texts: {...entry.texts, [method]: ''}});
  const [overrideCause] = checkout.overrideCauses;
  // An amount that is too small is normal while it is being typed.
  const isErrorShown = errorMessage !== null && (hasTriedToComplete || settlement.remaining === 0);
  const errorActions =
    errorMessage === payment.needsCustomer ? [{label: common.choose, onPress: () => setIsPickingCustomer(true)}] : [];
  const warning = isHeldPriceShown ? (
    <HeldPricesNotice />
  ) : (
    overrideCause && <Notice tone="warning" message={payment.needsApproval(overrideCause)} />
  );
  const notice = isErrorShown ? <Notice tone="error" message={errorMessage} actions={errorActions} /> : warning;
  const totalPanel = (
    <TotalPanel total={totals.total} summary={payment.summary(customer?.name ?? common.walkInCustomer, lines.length)} />
  );
  const tenderInput = (
    <TenderInput entry={entry} amountDue={amountDue} onChange={changeEntry} onSubmit={completeSale} />
  );
  const completeButton = (
    <Button
      isLarge
      variant="commit"
      icon="check"
      label={payment.complete}
      isBusy={checkout.isCompleting}
      onPress={completeSale}
    />
  );

  const keypad = (
    <Keypad text={entry.texts[entry.method] ?? ''} onChange={text => changeEntry(setTenderText(entry, text))} />
  );
  const tenderRows = (
    <TenderRows
      tenders={tenders.filter(tender => isTablet || tender.method !== entry.method)}
      entry={entry}
      onRemove={removeTender}
    />
  );
  const slots = {totalPanel, tenderRows, tenderInput, keypad, notice, completeButton};

  return (
    <Sheet hasOwnToastHost title={payment.title}>
      <PaymentLayout {...slots} balancePanel={<BalancePanel settlement={settlement} />} />
      {isPickingCustomer && (
        <CustomerPickerDialog
          noCustomerLabel={customerStrip.walkIn}
          onSelect={setCustomer.run}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
      {checkout.pendingOverride && (
        <OverrideDialog
          op="postSale"
          payload={checkout.pendingOverride.payload}
          causes={checkout.pendingOverride.causes}
          remedy={
            checkout.pendingOverride.isPriceRefused && {
              label: cartText.useTodaysPrices,
              isBusy: checkout.applyCurrentPrices.isRunning,
              onPress: () => checkout.applyCurrentPrices.run(),
            }
          }
          alternative={{label: pos.holdCart, onPress: hold.run}}
          onApproved={checkout.completeApprovedSale}
          onClose={checkout.cancelOverride}
        />
      )}
    </Sheet>
  );
}

import type {TenderMethod} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {common} from '../../constants/strings/common';
import {cartText, customerStrip, payment, pos} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {usePosCart} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useIsWide} from '../../hooks/useIsWide';
import {useFormat, useWarehouseId} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {CustomerPickerDialog} from '../../widgets/CustomerPickerDialog';
import {OverrideDialog} from '../../widgets/OverrideDialog';
import {BalancePanel, TenderRows, TotalPanel} from './PaymentSummary';
import {summarizeTenders, type TenderEntry} from './tenderEntry';
import {TenderInput} from './TenderInput';
import {useCheckout} from './useCheckout';

export function PaymentSheet({navigation}: SheetScreenProps<'Payment'>): ReactElement {
  const cart = usePosCart();
  const format = useFormat();
  const isWide = useIsWide();
  const warehouseId = useWarehouseId();
  const {lines, totals, customer} = useStore(cart.store);
  const [entry, setEntry] = useState<TenderEntry>({method: 'cash', texts: {}});
  const [hasTriedToComplete, setHasTriedToComplete] = useState(false);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const {tenders, settlement, amountDue, problem} = summarizeTenders(entry, totals.total, customer, format);
  const checkout = useCheckout(salesDocId =>
    navigation.reset({
      routes: [...navigation.getState().routes.slice(0, 1), {name: 'Receipt', params: {salesDocId}}],
    } as Parameters<typeof navigation.reset>[0]),
  );
  const setCustomer = useAction(cartText.changeAction, (customerId: string | null) => cart.setCustomer(customerId));
  const hold = useAction(pos.holdAction, async () => {
    await cart.hold(warehouseId);
    showToast(pos.cartHeld);
    navigation.popToTop();
  });

  function changeEntry(newEntry: TenderEntry): void {
    setEntry(newEntry);
    setHasTriedToComplete(false);
  }

  function completeSale(): void {
    setHasTriedToComplete(true);
    if (problem === null) {
      checkout.completeSale(tenders);
    }
  }

  const removeTender = (method: TenderMethod): void => changeEntry({...entry, texts: {...entry.texts, [method]: ''}});
  const [overrideCause] = checkout.overrideCauses;
  // An amount that is too small is normal while it is being typed.
  const isProblemShown = problem !== null && (hasTriedToComplete || settlement.remaining === 0);
  const problemActions =
    problem === payment.needsCustomer ? [{label: common.choose, onPress: () => setIsPickingCustomer(true)}] : [];
  const notice = isProblemShown ? (
    <Notice tone="error" message={problem} actions={problemActions} />
  ) : (
    overrideCause && <Notice tone="warning" message={payment.needsApproval(overrideCause)} />
  );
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

  return (
    <Sheet
      title={payment.title}
      footer={
        !isWide && (
          <Column gap="sm" style={styles.footer}>
            {notice}
            <BalancePanel settlement={settlement} />
            {completeButton}
          </Column>
        )
      }>
      {isWide ? (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.panes}>
          <Column gap="gutter" style={styles.summaryPane}>
            {totalPanel}
            <Card title={payment.payments} style={styles.flexible}>
              <View style={styles.flexible}>
                <TenderRows tenders={tenders} entry={entry} onRemove={removeTender} />
              </View>
              {notice}
              <BalancePanel settlement={settlement} />
            </Card>
          </Column>
          <Column style={styles.entryPane}>
            {tenderInput}
            {completeButton}
          </Column>
        </ScrollView>
      ) : (
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.column}>
          {totalPanel}
          <TenderRows
            tenders={tenders.filter(tender => tender.method !== entry.method)}
            entry={entry}
            onRemove={removeTender}
          />
          {tenderInput}
        </ScrollView>
      )}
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
          {...checkout.pendingOverride}
          alternative={{label: pos.holdCart, onPress: hold.run}}
          onApproved={checkout.completeApprovedSale}
          onClose={checkout.cancelOverride}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1088,
    maxHeight: 860,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  summaryPane: {flex: 7},
  entryPane: {flex: 10},
  flexible: {flexGrow: 1},
  column: {flexGrow: 1, gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.sm},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});

import type {Customer} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {ChoiceChips} from '../../components/Chip';
import {DetailSheet} from '../../components/DetailSheet';
import {ExportMenu} from '../../components/ExportMenu';
import {HeaderAction} from '../../components/Header';
import {QuerySheet} from '../../components/Sheet';
import {accounts, recordPayment} from '../../constants/strings/accounts';
import {common} from '../../constants/strings/common';
import {customerDetail, statement} from '../../constants/strings/customers';
import {salesList} from '../../constants/strings/sales';
import {usePosCart} from '../../hooks/contexts';
import {useAction, type Action} from '../../hooks/useAction';
import {useRecord} from '../../hooks/useQueries';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {ACCOUNT_HISTORY_EXPORT_COLUMNS, getAccountHistoryLayout} from '../../widgets/accountHistory';
import {PaymentDetailDialog} from '../../widgets/PaymentDetailDialog';
import {useConfirmedHold} from '../../widgets/useCartHold';
import {CustomerCards} from './CustomerCards';
import type {HistoryRow} from './historyRows';
import {StatementDialog} from './StatementDialog';
import {useAccountHistory, useUnpaidRows} from './useAccountLists';

const UNPAID_CHOICES = [
  {value: false, label: common.all},
  {value: true, label: accounts.unpaid},
];

/** Opens the POS for a customer. Another customer's cart is held first. */
function useNewSale(customerId: string): Action<[]> {
  const navigation = useNavigation();
  const cart = usePosCart();
  const holdCurrentCart = useConfirmedHold();
  return useAction(customerDetail.newSaleAction, async () => {
    if (cart.store.getState().customer?.id === customerId || (await holdCurrentCart())) {
      await cart.setCustomer(customerId);
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'POS'}));
    }
  });
}

function CustomerDetail({customer}: {customer: Customer}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const can = useAccess();
  const customerId = customer.id;
  const newSale = useNewSale(customerId);
  const history = useAccountHistory(customer);
  const unpaidRows = useUnpaidRows(customerId);
  const [isUnpaidOnly, setIsUnpaidOnly] = useState(false);
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const [paymentGroupId, setPaymentGroupId] = useState<string | null>(null);
  const list = isUnpaidOnly ? unpaidRows : history;

  function openRow({target}: HistoryRow): void {
    switch (target.kind) {
      case 'salesDoc':
        return navigation.navigate('SalesDocDetail', {salesDocId: target.id});
      case 'creditNote':
        return navigation.navigate('CreditNoteDetail', {creditNoteId: target.id});
      case 'payment':
        return setPaymentGroupId(target.id);
      case 'queue':
        return navigation.navigate('SyncQueue');
    }
  }

  const newOrder = {
    label: salesList.newOrder,
    icon: 'clipboard-plus-outline',
    onPress: () => navigation.navigate('SalesOrderEditor', {customerId}),
  } as const;
  const exportTitle = isUnpaidOnly ? accounts.unpaid : accounts.historyTitle;
  return (
    <>
      <DetailSheet<HistoryRow>
        title={customer.name}
        actions={
          <>
            <HeaderAction
              icon="file-document-outline"
              label={statement.title}
              onPress={() => setIsStatementOpen(true)}
            />
            <HeaderAction
              icon="pencil-outline"
              label={common.edit}
              onPress={() => navigation.navigate('CustomerEditor', {customerId})}
            />
            <ExportMenu
              variant="header"
              list={list}
              table={{title: exportTitle, subtitle: customer.name, columns: ACCOUNT_HISTORY_EXPORT_COLUMNS}}
              items={[can('manageSalesOrders') && newOrder]}
            />
          </>
        }
        summary={<CustomerCards customer={customer} />}
        buttons={
          <>
            <Button
              isFlexible
              variant="outline"
              label={recordPayment.title}
              onPress={() => navigation.navigate('CustomerPayment', {customerId})}
            />
            <Button
              isFlexible
              variant="commit"
              label={customerDetail.newSale}
              isBusy={newSale.isRunning}
              onPress={newSale.run}
            />
          </>
        }
        listTitle={accounts.historyTitle}
        listAccessory={<ChoiceChips choices={UNPAID_CHOICES} value={isUnpaidOnly} onChange={setIsUnpaidOnly} />}
        listProps={{
          ...getAccountHistoryLayout(format, isUnpaidOnly ? customerDetail.leftToPay : undefined),
          list,
          onPress: openRow,
          empty: isUnpaidOnly
            ? {
                icon: 'check-circle-outline',
                tone: 'success',
                title: customerDetail.nothingUnpaidTitle,
                message: customerDetail.nothingUnpaidMessage,
              }
            : {icon: 'history', title: customerDetail.noHistoryTitle, message: customerDetail.noHistoryMessage},
        }}
      />
      {isStatementOpen && <StatementDialog customer={customer} onClose={() => setIsStatementOpen(false)} />}
      {paymentGroupId && <PaymentDetailDialog groupId={paymentGroupId} onClose={() => setPaymentGroupId(null)} />}
    </>
  );
}

export function CustomerDetailSheet({route}: SheetScreenProps<'CustomerDetail'>): ReactElement {
  return (
    <QuerySheet title={customerDetail.title} query={useRecord('customers', route.params.customerId)}>
      {customer => <CustomerDetail customer={customer} />}
    </QuerySheet>
  );
}

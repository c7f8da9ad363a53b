import type {Supplier} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmailRow, PhoneRow} from '../../../components/ContactRows';
import {DetailSheet} from '../../../components/DetailSheet';
import {ExportMenu} from '../../../components/ExportMenu';
import {HeaderAction} from '../../../components/Header';
import {QuerySheet} from '../../../components/Sheet';
import {IconRow} from '../../../components/ValueRow';
import {accounts, recordPayment} from '../../../constants/strings/accounts';
import {common} from '../../../constants/strings/common';
import {billing, orderList, purchases, supplierText} from '../../../constants/strings/purchasing';
import {useRecord} from '../../../hooks/useQueries';
import {useAccess, useFormat} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {AgeingCard, BalanceCard} from '../../../widgets/AccountCards';
import {ACCOUNT_HISTORY_EXPORT_COLUMNS, getAccountHistoryLayout} from '../../../widgets/accountHistory';
import {BillingDetailDialog, type BillingRecordKey} from '../orders/BillingDetailDialog';
import {PaySupplierDialog} from './PaySupplierDialog';
import {useSupplierHistory, type SupplierHistoryRow} from './useSupplierHistory';

function SupplierDetail({supplier}: {supplier: Supplier}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const can = useAccess();
  const history = useSupplierHistory(supplier);
  const [isPaying, setIsPaying] = useState(false);
  const {id: supplierId, name, phone, email, address, balance} = supplier;
  const [openedKey, setOpenedKey] = useState<BillingRecordKey | null>(null);

  function openOrder({purchaseOrderId}: BillingRecordKey): void {
    setOpenedKey(null);
    navigation.navigate('PurchaseOrderDetail', {purchaseOrderId});
  }

  return (
    <>
      <DetailSheet<SupplierHistoryRow>
        title={name}
        actions={
          <>
            <HeaderAction
              icon="pencil-outline"
              label={common.edit}
              onPress={() => navigation.navigate('SupplierEditor', {supplierId})}
            />
            <ExportMenu
              variant="header"
              list={history}
              table={{title: accounts.historyTitle, subtitle: name, columns: ACCOUNT_HISTORY_EXPORT_COLUMNS}}
            />
          </>
        }
        summary={
          <>
            <BalanceCard label={supplierText.youOwe} balance={balance} />
            <AgeingCard account={supplier} />
            <Card title={accounts.detailsTitle}>
              {phone !== null && <PhoneRow phone={phone} />}
              {email !== null && <EmailRow email={email} />}
              {address !== null && <IconRow icon="map-marker-outline" text={address} />}
              <IconRow icon="calendar-outline" text={accounts.daysToPay(supplier.paymentTermsDays)} />
            </Card>
          </>
        }
        buttons={
          <>
            {balance > 0 && can('paySuppliers') && (
              <Button isFlexible variant="outline" label={recordPayment.title} onPress={() => setIsPaying(true)} />
            )}
            <Button
              isFlexible
              label={orderList.newOrder}
              onPress={() => navigation.navigate('PurchaseOrderEditor', {supplierId})}
            />
          </>
        }
        listTitle={accounts.historyTitle}
        listProps={{
          ...getAccountHistoryLayout(format),
          list: history,
          onPress: row => setOpenedKey(row.recordKey),
          empty: {
            icon: 'receipt-text-outline',
            title: supplierText.noHistoryTitle,
            message: supplierText.noHistoryMessage,
          },
        }}
      />
      {isPaying && <PaySupplierDialog supplierId={supplierId} onClose={() => setIsPaying(false)} />}
      {openedKey && (
        <BillingDetailDialog
          recordKey={openedKey}
          otherAction={{label: billing.viewOrder, onPress: () => openOrder(openedKey)}}
          onClose={() => setOpenedKey(null)}
        />
      )}
    </>
  );
}

export function SupplierDetailSheet({route}: SheetScreenProps<'SupplierDetail'>): ReactNode {
  const query = useRecord('suppliers', route.params.supplierId);
  return (
    <QuerySheet title={purchases.supplier} query={query}>
      {supplier => <SupplierDetail supplier={supplier} />}
    </QuerySheet>
  );
}

import {useState, type ReactElement} from 'react';

import {DataList} from '../../../components/DataList';
import {Dialog} from '../../../components/Dialog';
import {billing} from '../../../constants/strings/purchasing';
import {toListState} from '../../../hooks/useLists';
import {useRecord} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import {getBillBadge} from '../badges';
import {SupplierPaymentDialog} from '../orders/SupplierPaymentDialog';
import {useOpenBills} from './useSupplierHistory';

/** A payment belongs to one order, so the user first picks an unpaid bill. */
export function PaySupplierDialog({supplierId, onClose}: {supplierId: string; onClose(): void}): ReactElement {
  const format = useFormat();
  const billsQuery = useOpenBills(supplierId);
  const [purchaseOrderId, setPurchaseOrderId] = useState<string | null>(null);
  const orderQuery = useRecord('purchaseOrders', purchaseOrderId);
  if (orderQuery.data) {
    return <SupplierPaymentDialog order={orderQuery.data} onClose={onClose} />;
  }
  return (
    <Dialog hasList title={billing.chooseBill} onClose={onClose}>
      <DataList
        list={toListState(billsQuery.data, orderQuery.error ? orderQuery : billsQuery)}
        getKey={bill => bill.id}
        getSummary={bill => ({
          title: `${billing.bill} ${bill.reference}`,
          details: [bill.purchaseOrderNumber],
          amount: format.formatMoney(bill.amount - bill.paid),
          badge: getBillBadge(bill, format),
        })}
        onPress={bill => setPurchaseOrderId(bill.purchaseOrderId)}
        empty={{icon: 'check', tone: 'success', title: billing.nothingToPay}}
      />
    </Dialog>
  );
}

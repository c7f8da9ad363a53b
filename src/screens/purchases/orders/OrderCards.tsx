import {getBillDifference, QUERIES, type PurchaseOrder} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {IconRow, ValueRow} from '../../../components/ValueRow';
import {accounts} from '../../../constants/strings/accounts';
import {common, paymentMethodNames, states} from '../../../constants/strings/common';
import {billing, orderDetail, purchases} from '../../../constants/strings/purchasing';
import {useRemoteList} from '../../../hooks/useLists';
import {useMemberName, useWarehouseName} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';
import {getBillBadge, getOrderBadge, REVERSED_BADGE} from '../badges';
import type {BillingRecordKey} from './BillingDetailDialog';

export function BillDifferenceNotice({order}: {order: PurchaseOrder}): ReactElement | null {
  const format = useFormat();
  const difference = getBillDifference(order);
  const amount = format.formatMoney(Math.abs(difference));
  if (difference === 0) {
    return null;
  }
  return difference > 0 ? (
    <Notice tone="warning" message={orderDetail.billedAbove(amount)} />
  ) : (
    <Notice tone="info" message={orderDetail.billedBelow(amount)} />
  );
}

export function OrderFiguresCard({order}: {order: PurchaseOrder}): ReactElement {
  const format = useFormat();
  const {total, receivedTotal, billed, billedTax, paid} = order;
  const formatFigure = (amount: number): string => (amount === 0 ? common.emptyValue : format.formatMoney(amount));
  return (
    <Card title={order.supplierName} accessory={<Badge {...getOrderBadge(order)} />}>
      <ValueRow emphasis="strong" label={purchases.ordered} value={format.formatMoney(total)} />
      {order.sentAt !== null && (
        <>
          <ValueRow label={purchases.received} value={formatFigure(receivedTotal)} />
          <ValueRow
            label={billedTax > 0 ? orderDetail.billedWithTax(format.formatMoney(billedTax)) : purchases.billed}
            value={formatFigure(billed)}
          />
          <ValueRow label={purchases.paid} value={formatFigure(paid)} />
        </>
      )}
      {billed > paid && (
        <ValueRow emphasis="strong" label={orderDetail.leftToPay} value={format.formatMoney(billed - paid)} />
      )}
      <BillDifferenceNotice order={order} />
    </Card>
  );
}

export function OrderFactsCard({order}: {order: PurchaseOrder}): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  const getMemberName = useMemberName();
  const {expectedDate, sentAt, closedAt, note} = order;
  return (
    <Card title={accounts.detailsTitle}>
      <IconRow icon="warehouse" text={getWarehouseName(order.warehouseId)} />
      {expectedDate !== null && (
        <IconRow icon="truck-outline" text={purchases.expectedOn(format.formatDate(expectedDate))} />
      )}
      <IconRow
        icon="account-outline"
        text={orderDetail.raisedBy(format.formatDate(order.date), getMemberName(order.createdBy))}
      />
      {sentAt !== null && <IconRow icon="send-outline" text={orderDetail.sentAt(format.formatDateTime(sentAt))} />}
      {closedAt !== null && order.status !== 'cancelled' && (
        <IconRow icon="close-circle-outline" text={orderDetail.closedShort} />
      )}
      {note !== null && <IconRow icon="note-text-outline" text={note} />}
    </Card>
  );
}

interface OrderBillsCardProps {
  order: PurchaseOrder;
  onOpen(recordKey: BillingRecordKey): void;
}

export function OrderBillsCard({order, onOpen}: OrderBillsCardProps): ReactElement | null {
  const format = useFormat();
  const purchaseOrderId = order.id;
  const bills = useRemoteList(QUERIES.supplierBillsByDueDate({where: {purchaseOrderId}}));
  const payments = useRemoteList(QUERIES.supplierPayments({where: {docId: purchaseOrderId}}));
  const retry = {label: common.retry, onPress: () => void Promise.all([bills.refresh(), payments.refresh()])};
  // `billed` is also 0 when every bill is voided, and those stay listed.
  if (order.billed === 0 && bills.items.length === 0) {
    return null;
  }
  return (
    <Card isFlush title={orderDetail.billsAndPayments}>
      {bills.items.map(bill => (
        <ListRow
          key={bill.id}
          title={billing.billNamed(bill.reference)}
          details={[format.formatRelativeDate(bill.date)]}
          amount={format.formatMoney(bill.amount)}
          amountColor={bill.reversal && 'textSecondary'}
          badge={getBillBadge(bill, format)}
          onPress={() => onOpen({kind: 'bill', id: bill.id, purchaseOrderId})}
        />
      ))}
      {payments.items.map(payment => (
        <ListRow
          key={payment.id}
          title={billing.payment}
          details={[format.formatRelativeDate(payment.date), paymentMethodNames[payment.method]]}
          amount={format.formatMoney(-payment.amount)}
          amountColor={payment.reversal ? 'textSecondary' : 'success'}
          badge={payment.reversal && REVERSED_BADGE}
          onPress={() => onOpen({kind: 'payment', id: payment.id, purchaseOrderId})}
        />
      ))}
      {bills.isFromCache && <Notice isBanner tone="neutral" icon="cloud-off-outline" message={states.cachedNotice} />}
      {Boolean(bills.error ?? payments.error) && (
        <Notice isBanner tone="error" message={states.loadFailedTitle} actions={[retry]} />
      )}
    </Card>
  );
}

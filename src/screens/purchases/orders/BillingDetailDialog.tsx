import {canActInWarehouse, getExcessPaymentAfterVoid, type Reversal} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import type {ButtonProps} from '../../../components/Button';
import {ListStatus} from '../../../components/DataList';
import {Notice} from '../../../components/Notice';
import {ValueRow} from '../../../components/ValueRow';
import {accounts, paymentReversal} from '../../../constants/strings/accounts';
import {paymentMethodNames, states} from '../../../constants/strings/common';
import {billing, billVoid, orderDetail} from '../../../constants/strings/purchasing';
import {useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {toListState} from '../../../hooks/useLists';
import {useMemberName} from '../../../hooks/useLookups';
import {useRecord} from '../../../hooks/useQueries';
import {useAccess, useFormat, useMember} from '../../../hooks/useSessionState';
import {ReversalDialog} from '../../../widgets/ReversalDialog';

/** A supplier's bill or a payment to a supplier. */
export interface BillingRecordKey {
  kind: 'bill' | 'payment';
  id: string;
  purchaseOrderId: string;
}

interface BillingDetailDialogProps {
  recordKey: BillingRecordKey;
  otherAction?: ButtonProps;
  onClose(): void;
}

function RecordStatus({query}: {query: UseQueryResult<unknown>}): ReactElement {
  return (
    <ListStatus
      list={toListState(query.data === null ? [] : undefined, query)}
      empty={{icon: 'file-search-outline', title: states.notFoundTitle, message: states.notFoundMessage}}
    />
  );
}

function ReversalNotice({verb, reversal}: {verb: string; reversal: Reversal}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const {userId, occurredAt, reason} = reversal;
  const message = billing.reversedBy(verb, getMemberName(userId), format.formatDateTime(occurredAt), reason);
  return <Notice tone="warning" message={message} />;
}

function BillDetailDialog({recordKey, otherAction, onClose}: BillingDetailDialogProps): ReactElement {
  const format = useFormat();
  const member = useMember();
  const submitOperation = useSubmitOperation();
  const query = useRecord('supplierBills', recordKey.id);
  const {data: order} = useRecord('purchaseOrders', recordKey.purchaseOrderId);
  const bill = query.data;
  const amountText = format.formatMoney(bill?.amount ?? 0);
  const isCorrectable = !!bill && !!order && !bill.reversal && canActInWarehouse(member, order.warehouseId);
  const excessAmount = isCorrectable ? getExcessPaymentAfterVoid(order, bill) : 0;

  const content = bill ? (
    <>
      <ValueRow emphasis="grand" label={billing.total} value={amountText} />
      {bill.taxAmount > 0 && <ValueRow label={billing.taxAmount} value={format.formatMoney(bill.taxAmount)} />}
      {!bill.reversal && <ValueRow label={orderDetail.leftToPay} value={format.formatMoney(bill.amount - bill.paid)} />}
      <ValueRow label={billing.dueDate} value={format.formatDate(bill.dueDate)} />
      <ValueRow label={billing.recorded} value={format.formatDateTime(bill.occurredAt)} />
      <ValueRow label={billing.order} value={bill.purchaseOrderNumber} />
      {bill.reversal && <ReversalNotice verb={billing.voided} reversal={bill.reversal} />}
      {excessAmount > 0 && <Notice tone="neutral" message={billVoid.needsReversal} />}
    </>
  ) : (
    <RecordStatus query={query} />
  );
  return (
    <ReversalDialog
      text={billVoid}
      amountText={amountText}
      submit={reason => submitOperation('voidSupplierBill', {id: recordKey.id, reason})}
      details={{
        title: bill ? billing.billNamed(bill.reference) : billing.bill,
        content,
        isReversible: isCorrectable && excessAmount === 0,
        otherAction,
      }}
      onClose={onClose}
    />
  );
}

function PaymentDetailDialog({recordKey, otherAction, onClose}: BillingDetailDialogProps): ReactElement {
  const format = useFormat();
  const can = useAccess();
  const submitOperation = useSubmitOperation();
  const query = useRecord('supplierPayments', recordKey.id);
  const payment = query.data;
  const amountText = format.formatMoney(payment?.amount ?? 0);
  const isReversible = !!payment && !payment.reversal && can('reversePayments');

  const content = payment ? (
    <>
      <ValueRow emphasis="grand" label={paymentMethodNames[payment.method]} value={amountText} />
      <ValueRow label={billing.recorded} value={format.formatDateTime(payment.at)} />
      <ValueRow label={billing.order} value={payment.docNumber} />
      {payment.reversal && <ReversalNotice verb={accounts.reversed} reversal={payment.reversal} />}
    </>
  ) : (
    <RecordStatus query={query} />
  );
  return (
    <ReversalDialog
      text={paymentReversal}
      amountText={amountText}
      submit={reason => submitOperation('reverseSupplierPayment', {id: recordKey.id, reason})}
      details={{title: billing.payment, content, isReversible, otherAction}}
      onClose={onClose}
    />
  );
}

/** The details of a bill or a payment, from which it can be voided or reversed. */
export function BillingDetailDialog(props: BillingDetailDialogProps): ReactElement {
  return props.recordKey.kind === 'bill' ? <BillDetailDialog {...props} /> : <PaymentDetailDialog {...props} />;
}

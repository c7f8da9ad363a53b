import type {SalesDoc} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow, type RowSummary} from '../../components/ListRow';
import {paymentMethodNames} from '../../constants/strings/common';
import {paymentKindNames, salesDetail, salesKindNames} from '../../constants/strings/sales';
import {useFormat} from '../../hooks/useSessionState';
import {PaymentDetailDialog} from '../../widgets/PaymentDetailDialog';
import type {InvoiceActivity} from './useInvoiceActivity';

type RelatedRow = RowSummary & {id: string; onPress?(): void};

/** Links a document to its other shipments, its credit notes and its payments. */
export function RelatedCard({
  document,
  activity,
}: {
  document: SalesDoc;
  activity?: InvoiceActivity;
}): ReactElement | null {
  const navigation = useNavigation();
  const format = useFormat();
  const [paymentGroupId, setPaymentGroupId] = useState<string | null>(null);

  // `navigate` would replace this sheet's parameters, and Back would then skip the document.
  const listShipment = (salesDocId: string | null, title: string, detail: string): RelatedRow[] =>
    salesDocId === null
      ? []
      : [
          {
            id: salesDocId,
            title,
            details: [detail],
            onPress: () => navigation.dispatch(StackActions.push('SalesDocDetail', {salesDocId})),
          },
        ];

  const rows: RelatedRow[] = [
    ...listShipment(document.backorderId, salesDetail.backorder, salesDetail.backorderDetail),
    ...listShipment(document.parentOrderId, salesDetail.parentOrder, salesDetail.parentOrderDetail),
    ...(activity?.creditNotes ?? []).map(({id, number, date, total}) => ({
      id,
      title: salesKindNames.creditNote,
      details: [format.formatDate(date), number],
      amount: format.formatMoney(total),
      onPress: () => navigation.navigate('CreditNoteDetail', {creditNoteId: id}),
    })),
    ...(activity?.payments ?? []).map(({id, kind, method, date, amount, groupId}) => ({
      id,
      title: paymentKindNames[kind],
      details: [format.formatDate(date), paymentMethodNames[method]],
      amount: format.formatMoney(amount),
      onPress: kind === 'collection' || kind === 'reversal' ? () => setPaymentGroupId(groupId) : undefined,
    })),
  ];
  return rows.length === 0 ? null : (
    <Card isFlush title={salesDetail.related}>
      {rows.map(({id, ...row}) => (
        <ListRow key={id} {...row} accessory={row.onPress && <Icon name="chevron-right" />} />
      ))}
      {paymentGroupId && <PaymentDetailDialog groupId={paymentGroupId} onClose={() => setPaymentGroupId(null)} />}
    </Card>
  );
}

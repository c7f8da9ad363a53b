import type {PurchaseOrder} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {billing} from '../../../constants/strings/purchasing';
import {useNewId, useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useFormat} from '../../../hooks/useSessionState';
import {showToast} from '../../../store/overlays';
import {RecordPaymentDialog} from '../../../widgets/RecordPaymentDialog';

export function SupplierPaymentDialog({order, onClose}: {order: PurchaseOrder; onClose(): void}): ReactElement {
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const id = useNewId();
  return (
    <RecordPaymentDialog
      subject={`${order.supplierName}, ${order.number}`}
      outstandingAmount={order.billed - order.paid}
      onSubmit={async payment => {
        await submitOperation('recordSupplierPayment', {...payment, id, purchaseOrderId: order.id});
        showToast(billing.paymentRecorded(format.formatMoney(payment.amount)));
      }}
      onClose={onClose}
    />
  );
}

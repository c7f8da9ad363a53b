import {addDaysToDate, OPERATIONS, type PurchaseOrder} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {EditorDialog} from '../../../components/EditorDialog';
import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/Field';
import {NumberField} from '../../../components/fields/NumberField';
import {TextField} from '../../../components/fields/TextField';
import {ValueRow} from '../../../components/ValueRow';
import {billing} from '../../../constants/strings/purchasing';
import {useNewId, useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useEditor} from '../../../hooks/useEditor';
import {useRecord} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import {showToast} from '../../../store/overlays';
import {BillDifferenceNotice} from './OrderCards';

interface BillValues {
  reference: string;
  amount: number | null;
  taxAmount: number | null;
  /** Null leaves it to the supplier's terms. */
  dueDate: string | null;
}

export function BillDialog({order, onClose}: {order: PurchaseOrder; onClose(): void}): ReactElement {
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const id = useNewId();
  const {data: supplier} = useRecord('suppliers', order.supplierId);
  const unbilledAmount = Math.max(order.receivedTotal - order.billed + order.billedTax, 0);
  const initialValues: BillValues = {reference: '', amount: unbilledAmount || null, taxAmount: null, dueDate: null};
  const editor = useEditor({
    actionName: billing.billAction,
    schema: OPERATIONS.recordSupplierBill.schema,
    initialValues,
    toRequest: values => ({...values, id, purchaseOrderId: order.id}),
    submit: request => submitOperation('recordSupplierBill', request),
    onSaved: () => {
      onClose();
      showToast(billing.billRecorded);
    },
    getRefusedField: ({reason}) => (reason === 'duplicateReference' ? 'reference' : undefined),
  });
  const {amount, taxAmount, dueDate} = editor.values;
  const defaultDueDate = supplier ? addDaysToDate(format.getToday(), supplier.paymentTermsDays) : null;
  const billedOrder = {...order, billed: order.billed + (amount || 0), billedTax: order.billedTax + (taxAmount || 0)};

  return (
    <EditorDialog
      title={billing.billTitle}
      editor={editor}
      saveButton={{variant: 'commit', label: billing.recordBill}}
      onClose={onClose}>
      <AppText color="textSecondary">{`${order.supplierName}, ${order.number}`}</AppText>
      <ValueRow label={billing.unbilled} value={format.formatMoney(unbilledAmount)} />

      <TextField autoFocus autoCapitalize="characters" label={billing.reference} {...editor.bindField('reference')} />
      <FieldRow isCompact>
        <NumberField kind="money" label={billing.amount} {...editor.bindField('amount')} />
        <NumberField isOptional kind="money" label={billing.taxAmount} {...editor.bindField('taxAmount')} />
      </FieldRow>
      <DateField label={billing.dueDate} {...editor.bindField('dueDate')} value={dueDate ?? defaultDueDate} />

      {!editor.isSaving && <BillDifferenceNotice order={billedOrder} />}
    </EditorDialog>
  );
}

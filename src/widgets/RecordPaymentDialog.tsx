import {paymentMethodSchema, positiveAmountSchema} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {z} from 'zod';

import {AppText} from '../components/AppText';
import {EditorDialog} from '../components/EditorDialog';
import {ValueRow} from '../components/ValueRow';
import {recordPayment} from '../constants/strings/accounts';
import {useEditor} from '../hooks/useEditor';
import {useFormat} from '../hooks/useSessionState';
import {PaymentFields, type MoneyMethod} from './PaymentFields';

const paymentSchema = z.object({method: paymentMethodSchema, amount: positiveAmountSchema});

interface RecordPaymentDialogProps {
  /** Who is paid, and for which document. */
  subject: string;
  outstandingAmount: number;
  /** Submits the operation. An `overpayment` refusal shows beside the amount. */
  onSubmit(payment: {method: MoneyMethod; amount: number}): Promise<unknown>;
  onClose(): void;
}

/** Takes a payment of at most `outstandingAmount` against one document. */
export function RecordPaymentDialog({
  subject,
  outstandingAmount,
  onSubmit,
  onClose,
}: RecordPaymentDialogProps): ReactElement {
  const format = useFormat();
  const editor = useEditor({
    actionName: recordPayment.action,
    schema: paymentSchema,
    initialValues: {method: 'bank' as MoneyMethod, amount: outstandingAmount as number | null},
    toRequest: values => values,
    submit: onSubmit,
    onSaved: onClose,
    getRefusedField: ({reason}) => (reason === 'overpayment' ? 'amount' : undefined),
  });
  const amount = editor.values.amount || 0;
  return (
    <EditorDialog
      title={recordPayment.title}
      editor={editor}
      saveButton={{variant: 'commit', label: recordPayment.submit(format.formatMoney(amount))}}
      onClose={onClose}>
      <AppText color="textSecondary">{subject}</AppText>
      <ValueRow emphasis="strong" label={recordPayment.outstanding} value={format.formatMoney(outstandingAmount)} />
      <PaymentFields method={editor.bindField('method')} amount={editor.bindField('amount')} />
      <ValueRow label={recordPayment.remaining} value={format.formatMoney(Math.max(outstandingAmount - amount, 0))} />
    </EditorDialog>
  );
}

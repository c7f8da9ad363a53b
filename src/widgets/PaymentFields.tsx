import type {PaymentMethod} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Field} from '../components/fields/Field';
import {NumberField} from '../components/fields/NumberField';
import {SegmentedControl} from '../components/SegmentedControl';
import {recordPayment} from '../constants/strings/accounts';
import {paymentMethodNames} from '../constants/strings/common';
import type {FieldBinding} from '../hooks/useEditor';

export type MoneyMethod = Exclude<PaymentMethod, 'account'>;

export const MONEY_METHOD_CHOICES = [
  {value: 'cash', label: paymentMethodNames.cash},
  {value: 'card', label: paymentMethodNames.card},
  {value: 'bank', label: recordPayment.bank},
] as const;

interface PaymentFieldsProps {
  method: FieldBinding<MoneyMethod>;
  amount: FieldBinding<number | null>;
}

/** How much was paid, and how. */
export function PaymentFields({method, amount}: PaymentFieldsProps): ReactElement {
  return (
    <>
      <Field label={recordPayment.method} error={method.error}>
        <SegmentedControl<MoneyMethod> choices={MONEY_METHOD_CHOICES} value={method.value} onChange={method.onChange} />
      </Field>
      <NumberField kind="money" label={recordPayment.amount} {...amount} />
    </>
  );
}

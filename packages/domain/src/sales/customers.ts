import {mergeFields} from '../mergeFields';
import type {Payload} from '../operations';
import type {RecordFields} from '../records';
import type {Customer} from './records';

type EditableFields = Omit<RecordFields<Customer>, 'balance' | 'outstandingByDueDate'>;

/** The fields that need the `editCustomerTerms` permission. */
export const CUSTOMER_TERM_FIELDS = ['creditLimit', 'paymentTermsDays', 'priceListId', 'taxExempt'] as const;

export const CUSTOMER_DEFAULTS: EditableFields = {
  name: '',
  phone: null,
  email: null,
  taxId: null,
  address: null,
  creditLimit: 0,
  paymentTermsDays: 30,
  priceListId: null,
  taxExempt: false,
};

/** Returns a customer's fields after `payload` is applied to `current`. */
export function buildCustomerFields(payload: Payload<'saveCustomer'>, current?: Customer): RecordFields<Customer> {
  return {
    ...mergeFields(CUSTOMER_DEFAULTS, current, payload),
    balance: current?.balance ?? 0,
    outstandingByDueDate: current?.outstandingByDueDate ?? {},
  };
}

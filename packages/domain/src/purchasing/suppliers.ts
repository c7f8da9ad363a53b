import type {RecordFields} from '../records';
import type {Supplier} from './records';

export const SUPPLIER_DEFAULTS: RecordFields<Supplier> = {
  name: '',
  phone: null,
  email: null,
  address: null,
  paymentTermsDays: 30,
  balance: 0,
  outstandingByDueDate: {},
};

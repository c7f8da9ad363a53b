import type {SheetScreens} from '../../navigation/routes';
import {CustomerDetailSheet} from './CustomerDetailSheet';
import {CustomerEditorSheet} from './CustomerEditorSheet';
import {CustomerPaymentSheet} from './CustomerPaymentSheet';
import {ReceivablesSheet} from './ReceivablesSheet';

export const CUSTOMERS_SHEETS = {
  CustomerDetail: CustomerDetailSheet,
  CustomerEditor: CustomerEditorSheet,
  CustomerPayment: CustomerPaymentSheet,
  Receivables: ReceivablesSheet,
} satisfies SheetScreens;

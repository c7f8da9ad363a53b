import {cancelSalesOrder} from './cancelSalesOrder';
import {confirmSalesOrder} from './confirmSalesOrder';
import {invoiceSalesOrder} from './invoiceSalesOrder';
import {postReturn} from './postReturn';
import {recordCustomerPayment} from './recordCustomerPayment';
import {reverseCustomerPayment} from './reverseCustomerPayment';
import {saveCustomer} from './saveCustomer';
import {saveSalesOrder} from './saveSalesOrder';

export const SALES_HANDLERS = {
  cancelSalesOrder,
  confirmSalesOrder,
  invoiceSalesOrder,
  postReturn,
  recordCustomerPayment,
  reverseCustomerPayment,
  saveCustomer,
  saveSalesOrder,
};

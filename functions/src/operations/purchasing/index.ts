import {cancelPurchaseOrder} from './cancelPurchaseOrder';
import {receivePurchaseOrder} from './receivePurchaseOrder';
import {recordSupplierBill} from './recordSupplierBill';
import {recordSupplierPayment} from './recordSupplierPayment';
import {savePurchaseOrder} from './savePurchaseOrder';
import {saveSupplier} from './saveSupplier';
import {sendPurchaseOrder} from './sendPurchaseOrder';

export const PURCHASING_HANDLERS = {
  cancelPurchaseOrder,
  receivePurchaseOrder,
  recordSupplierBill,
  recordSupplierPayment,
  savePurchaseOrder,
  saveSupplier,
  sendPurchaseOrder,
};

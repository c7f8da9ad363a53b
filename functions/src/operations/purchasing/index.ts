import {cancelPurchaseOrder} from './cancelPurchaseOrder';
import {receivePurchaseOrder} from './receivePurchaseOrder';
import {recordSupplierBill} from './recordSupplierBill';
import {recordSupplierPayment} from './recordSupplierPayment';
import {reverseSupplierPayment} from './reverseSupplierPayment';
import {savePurchaseOrder} from './savePurchaseOrder';
import {saveSupplier} from './saveSupplier';
import {sendPurchaseOrder} from './sendPurchaseOrder';
import {voidSupplierBill} from './voidSupplierBill';

export const PURCHASING_HANDLERS = {
  cancelPurchaseOrder,
  receivePurchaseOrder,
  recordSupplierBill,
  recordSupplierPayment,
  reverseSupplierPayment,
  savePurchaseOrder,
  saveSupplier,
  sendPurchaseOrder,
  voidSupplierBill,
};

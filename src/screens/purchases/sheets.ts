import type {SheetScreens} from '../../navigation/routes';
import {OrderDetailSheet} from './orders/OrderDetailSheet';
import {OrderEditorSheet} from './orders/OrderEditorSheet';
import {DeliverySheet} from './receiving/DeliverySheet';
import {PayablesSheet} from './suppliers/PayablesSheet';
import {SupplierDetailSheet} from './suppliers/SupplierDetailSheet';
import {SupplierEditorSheet} from './suppliers/SupplierEditorSheet';

export const PURCHASES_SHEETS = {
  PurchaseOrderDetail: OrderDetailSheet,
  PurchaseOrderEditor: OrderEditorSheet,
  Delivery: DeliverySheet,
  SupplierDetail: SupplierDetailSheet,
  SupplierEditor: SupplierEditorSheet,
  Payables: PayablesSheet,
} satisfies SheetScreens;

import type {DateRange, Period, ReportType} from '@cratewell/domain';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type TabRoutes = {
  Dashboard: undefined;
  POS: undefined;
  /** With `showsLowStock`, the list opens on low stock over all warehouses. */
  Inventory: {showsLowStock?: boolean} | undefined;
  /** With `invoiceRange`, the list opens on the invoices of those days. */
  Sales: {invoiceRange?: DateRange} | undefined;
  Purchases: undefined;
  Customers: undefined;
  More: undefined;
};

/** The full-screen sheets that open over the current tab. */
export type SheetRoutes = {
  Cart: undefined;
  Payment: undefined;
  Receipt: {salesDocId: string};
  SyncQueue: undefined;

  ProductDetail: {productId: string};
  /** `barcode` prefills a new product. */
  ProductEditor: {productId?: string; barcode?: string};
  AdjustStock: {productId?: string};
  TransferStock: {productId?: string};
  StockCount: undefined;
  /** The variances of the member's unsent count. */
  CountPreview: undefined;
  StockHistory: undefined;
  /** An adjustment, or any part of a count. */
  AdjustmentDetail: {adjustmentId: string};
  TransferDetail: {transferId: string};
  Reviews: undefined;
  Warehouses: undefined;

  SalesDocDetail: {salesDocId: string};
  /** Edits the draft `salesDocId`, or starts an order from `copiedDocId` or for `customerId`. */
  SalesOrderEditor: {salesDocId?: string; copiedDocId?: string; customerId?: string};
  InvoiceOrder: {salesDocId: string};
  SalesReturn: {invoiceId: string};
  /** `invoiceId` preselects the invoice to pay. */
  CustomerPayment: {customerId: string; invoiceId?: string};
  CreditNoteDetail: {creditNoteId: string};
  CustomerDetail: {customerId: string};
  CustomerEditor: {customerId?: string};
  Receivables: undefined;

  PurchaseOrderDetail: {purchaseOrderId: string};
  /** `supplierId` and `lines` prefill a new order. */
  PurchaseOrderEditor: {
    purchaseOrderId?: string;
    supplierId?: string;
    lines?: {productId: string; packId: string | null; unitCount?: number; qtyOrdered: number}[];
  };
  SupplierDetail: {supplierId: string};
  SupplierEditor: {supplierId?: string};
  /** A purchase order's quantities, which a clerk may see. */
  Delivery: {purchaseOrderId: string};
  Payables: undefined;

  PriceLists: undefined;
  PriceListDetail: {priceListId: string};
  ProductPrices: {priceListId: string; productId: string};
  Reprice: undefined;
  Shifts: undefined;
  ShiftReport: {shiftId: string};

  Reports: undefined;
  Report: {type: ReportType; period?: Period};
  StockValuation: undefined;
  Expenses: {range?: DateRange; category?: string} | undefined;
  ExpenseEditor: {expenseId?: string};
  Activity: undefined;

  Team: undefined;
  /** Without `userId`, it invites a new member. */
  MemberEditor: {userId?: string};
  Settings: undefined;
  BusinessEditor: undefined;
  /** A rate without a name is one that products use and the settings do not list. */
  TaxRateEditor: {rate?: {name: string | null; rateBp: number}};
  OverridePin: undefined;

  Import: {type?: 'products' | 'customers' | 'suppliers' | 'prices'; priceListId?: string} | undefined;
};

export type RootRoutes = SheetRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type SheetScreenProps<Name extends keyof SheetRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type SheetScreens = {[Name in keyof SheetRoutes]?: ComponentType<SheetScreenProps<Name>>};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares its default route list here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}

// Written from the roles table and the API reference, and not derived from the product's own tables.

const ADMIN = ['admin'];
const MANAGEMENT = ['admin', 'manager'];
const SELLERS = [...MANAGEMENT, 'cashier'];
const STOCK_HANDLERS = [...MANAGEMENT, 'clerk'];
const BUYERS = [...MANAGEMENT, 'purchaser'];
const MEMBERS = [...MANAGEMENT, 'cashier', 'clerk', 'purchaser'];

const id = 'unknown';
const existing = {id, version: 1};
const salesLines = [{productId: id, qty: 1, unitPrice: 100, discount: 0, taxRateBp: 0}];
const lineSelections = [{lineIndex: 0, qty: 1}];

/** For each operation: who may post it, whether this payload can be queued, and a well-formed payload. */
export function buildOperationSamples(warehouseId) {
  const cart = {id, warehouseId, lines: salesLines};
  const product = {sku: 'A', name: 'A', unit: 'each', salePrice: 1, taxRateBp: 0, reorderLevel: 0, active: true};
  const expense = {id, version: 0, date: '2026-01-05', category: 'Rent', amount: 1, method: 'cash'};
  const countLines = [{productId: id, countedQty: 1, countedAt: '2026-01-05T00:00:00.000Z'}];
  const purchaseLines = [{productId: id, qtyOrdered: 1, unitCost: 1}];
  const rows = [
    ['saveBusiness', ADMIN, false, {version: 9, name: 'A', taxRates: [{name: 'A', rateBp: 1}]}],
    ['saveWarehouse', ADMIN, false, {...existing, name: 'A', active: true}],
    ['changeProductTaxRates', MANAGEMENT, false, {fromTaxRateBp: 0, toTaxRateBp: 1, lines: [{productId: id}]}],
    ['repriceProducts', MANAGEMENT, false, {changeBp: 1, lines: [{productId: id, version: 1}]}],
    ['saveProduct', MANAGEMENT, false, {...existing, ...product, packs: [{id, name: 'A', unitCount: 2, salePrice: 1}]}],
    ['importRecords', MANAGEMENT, false, {id, lines: [{op: 'saveSupplier', payload: null}]}],
    ['savePriceList', MANAGEMENT, false, {...existing, name: 'A', discountBp: 1}],
    [
      'savePrices',
      MANAGEMENT,
      false,
      {priceListId: id, productId: id, version: 0, priceBreaks: [{minQty: 1, unitPrice: 1}]},
    ],
    ['saveExpense', MANAGEMENT, true, expense],
    ['voidExpense', MANAGEMENT, false, existing],
    ['adjustStock', STOCK_HANDLERS, true, {id, warehouseId, productId: id, qty: 1, reason: 'other', note: 'A'}],
    ['postStockCount', STOCK_HANDLERS, true, {id, warehouseId, lines: countLines}],
    [
      'transferStock',
      STOCK_HANDLERS,
      true,
      {id, fromWarehouseId: warehouseId, toWarehouseId: id, lines: [{productId: id, qty: 1}]},
    ],
    ['reviewAdjustment', MANAGEMENT, false, {id, approved: true}],
    ['resolveReviewItem', MANAGEMENT, false, {id}],
    ['postSale', SELLERS, true, {...cart, tenders: [{method: 'cash', amount: 100}]}],
    ['holdSale', SELLERS, true, cart],
    ['discardHeldSale', SELLERS, true, {id}],
    ['saveCustomer', SELLERS, true, {id: 'customer', version: 0, name: 'A', email: 'a@test.example'}],
    ['recordCustomerPayment', SELLERS, true, {id, customerId: id, method: 'cash', amount: 1, docIds: [id]}],
    ['reverseCustomerPayment', MANAGEMENT, false, {id}],
    // A cashier needs an approved override.
    [
      'postReturn',
      MANAGEMENT,
      false,
      {id, invoiceId: id, lines: [{lineIndex: 0, qty: 1, restock: true}], refundMethod: 'cash'},
    ],
    ['saveSalesOrder', MANAGEMENT, true, {...cart, version: 0, customerId: id}],
    ['confirmSalesOrder', MANAGEMENT, false, {...existing, override: {reason: 'A'}}],
    ['invoiceSalesOrder', MANAGEMENT, false, {...existing, lines: lineSelections}],
    ['cancelSalesOrder', MANAGEMENT, false, existing],
    ['openShift', SELLERS, true, {id: 'shift', warehouseId, openingFloat: 0}],
    ['recordCashMovement', SELLERS, true, {id, shiftId: id, direction: 'in', amount: 1, reason: 'A'}],
    ['closeShift', SELLERS, true, {id, countedCash: 0}],
    ['saveSupplier', BUYERS, false, {...existing, name: 'A'}],
    ['savePurchaseOrder', BUYERS, false, {id, version: 0, supplierId: id, warehouseId, lines: purchaseLines}],
    ['sendPurchaseOrder', BUYERS, false, existing],
    ['cancelPurchaseOrder', BUYERS, false, existing],
    ['receivePurchaseOrder', STOCK_HANDLERS, true, {id, purchaseOrderId: id, lines: lineSelections}],
    ['recordSupplierBill', BUYERS, false, {id, purchaseOrderId: id, reference: 'A', amount: 1}],
    ['recordSupplierPayment', MANAGEMENT, false, {id, purchaseOrderId: id, method: 'bank', amount: 1}],
    ['voidSupplierBill', BUYERS, false, {id}],
    ['reverseSupplierPayment', MANAGEMENT, false, {id}],
  ];
  return rows.map(([op, roles, isQueueable, payload]) => ({op, roles, isQueueable, payload}));
}

/** For each callable: who may make this request, and a well-formed request. */
export function buildCallableSamples(warehouseId) {
  const request = {op: 'saveWarehouse', payload: {...existing, name: 'A', active: true}, clientOpId: id};
  const approval = {managerId: id, pin: '123456', op: 'postSale', clientOpId: id};
  const sale = {id, warehouseId, lines: salesLines, tenders: [], override: {reason: 'A'}};
  const rows = [
    ['postOp', ADMIN, request],
    ['getOperationResults', MEMBERS, {clientOpIds: [id]}],
    ['dashboard', MANAGEMENT, {period: {from: '2026-01-01', to: '2026-01-31'}}],
    ['getReport', MANAGEMENT, {type: 'taxByRate', period: 'today'}],
    ['getReorderSuggestions', BUYERS, {warehouseId, productIds: [id]}],
    ['inviteMember', ADMIN, {email: 'invited@test.example', role: 'clerk', warehouseIds: [warehouseId]}],
    ['setRole', ADMIN, {userId: id, role: 'clerk', active: true}],
    ['setOverridePin', MANAGEMENT, {pin: '123456'}],
    ['approveOverride', SELLERS, {...approval, payload: sale}],
  ];
  return rows.map(([name, roles, data]) => ({name, roles, data}));
}

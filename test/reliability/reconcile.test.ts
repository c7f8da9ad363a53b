import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {getBusinessReference} from '../../functions/src/firebaseAdmin';
import {reconcileBusiness} from '../../scripts/reconcile/index';
import {addProduct, addWarehouse, buildLine, buildSale, createRequest, EmulatorBusiness} from '../support/fixtures';

let business;
let product;

function buildOpeningBalanceLine(id, amount) {
  return {op: 'saveCustomer', payload: {id, version: 0, name: id}, openingBalance: {id: `${id}-opening`, amount}};
}

function buildTradeRequests(otherWarehouseId) {
  const {warehouseId} = business;
  const productId = product.id;
  const lines = [buildLine(product, {qty: 2.5, discount: 7})];
  const shiftId = 'shift';
  const customerId = 'customer';
  const purchaseOrderId = 'purchase';
  const operations = [
    [
      'importRecords',
      {id: 'import', lines: [buildOpeningBalanceLine('debtor', 900), buildOpeningBalanceLine('creditor', -400)]},
    ],
    ['saveCustomer', {id: customerId, version: 0, name: 'Corner Deli', creditLimit: 100_000}],
    ['openShift', {id: shiftId, warehouseId, openingFloat: 0}],
    ['recordCashMovement', {id: 'cash', shiftId, direction: 'in', amount: 50, reason: 'Float'}],
    ['postSale', buildSale(business, lines, {id: 'cash-sale', shiftId})],
    ['postSale', buildSale(business, lines, {id: 'account-sale', customerId, method: 'account'})],
    ['postSale', buildSale(business, lines, {customerId: 'creditor'})],
    ['recordCustomerPayment', {id: 'payment', customerId, method: 'card', amount: 500, shiftId}],
    ['recordCustomerPayment', {id: 'wrong', customerId, method: 'bank', amount: 9000, keepAsCredit: true}],
    ['reverseCustomerPayment', {id: 'wrong'}],
    [
      'postReturn',
      {
        id: 'return',
        invoiceId: 'account-sale',
        lines: [{lineIndex: 0, qty: 1, restock: true}],
        refundMethod: 'account',
      },
    ],
    [
      'postReturn',
      {
        id: 'refund',
        invoiceId: 'cash-sale',
        lines: [{lineIndex: 0, qty: 1, restock: false}],
        refundMethod: 'cash',
        shiftId,
      },
    ],
    ['saveSalesOrder', {id: 'order', version: 0, warehouseId, customerId, lines}],
    ['confirmSalesOrder', {id: 'order', version: 1}],
    ['invoiceSalesOrder', {id: 'order', version: 2, lines: [{lineIndex: 0, qty: 1}], backorderId: 'backorder'}],
    ['saveSupplier', {id: 'supplier', version: 0, name: 'Mill'}],
    [
      'savePurchaseOrder',
      {
        id: purchaseOrderId,
        version: 0,
        supplierId: 'supplier',
        warehouseId,
        lines: [{productId, qtyOrdered: 10, unitCost: 300}],
      },
    ],
    ['sendPurchaseOrder', {id: purchaseOrderId, version: 1}],
    ['receivePurchaseOrder', {id: 'receipt', purchaseOrderId, lines: [{lineIndex: 0, qty: 4}]}],
    ['recordSupplierBill', {id: 'bill', purchaseOrderId, reference: 'B-1', amount: 1200}],
    ['recordSupplierPayment', {id: 'paid-bill', purchaseOrderId, method: 'bank', amount: 200}],
    ['recordSupplierBill', {id: 'wrong-bill', purchaseOrderId, reference: 'B-2', amount: 900}],
    ['recordSupplierPayment', {id: 'wrong-payment', purchaseOrderId, method: 'bank', amount: 1500}],
    ['reverseSupplierPayment', {id: 'wrong-payment'}],
    ['voidSupplierBill', {id: 'wrong-bill'}],
    ['adjustStock', {id: 'damage', warehouseId, productId, qty: -1, reason: 'damage'}],
    [
      'transferStock',
      {id: 'transfer', fromWarehouseId: warehouseId, toWarehouseId: otherWarehouseId, lines: [{productId, qty: 3}]},
    ],
    ['saveExpense', {id: 'expense', version: 0, date: '2026-01-05', category: 'Rent', amount: 700, method: 'bank'}],
  ];
  return operations.map(([op, payload]) => createRequest(op, payload));
}

/** Runs `work` while the first record of `collection` that satisfies `isTarget` has `changes`, or is deleted for null. */
async function runWithInjectedChange({collection, isTarget = () => true, changes}, work) {
  const businessReference = getBusinessReference(business.businessId);
  const record = collection ? (await business.listRecords(collection)).find(isTarget) : await business.getBusiness();
  const reference = collection ? businessReference.collection(collection).doc(record.id) : businessReference;
  await (changes ? reference.update(changes) : reference.delete());
  try {
    return await work();
  } finally {
    await reference.set(record);
  }
}

function hasId(id) {
  return record => record.id === id;
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business, {avgCost: 333, taxRateBp: 2000});
  await business.admin.postAll(buildTradeRequests((await addWarehouse(business)).id));
});

test('a business with every kind of document has no discrepancy', async () => {
  expect(await reconcileBusiness(business.businessId)).toEqual([]);
});

test.each([
  ['stockLevels', 'onHand', {collection: 'stockLevels', changes: {onHand: 7}}],
  ['stockLevels', 'reserved', {collection: 'stockLevels', changes: {reserved: 7}}],
  ['stockLevels', 'onOrder', {collection: 'stockLevels', changes: {onOrder: 7}}],
  ['salesDocs', 'movements.sale', {collection: 'stockMovements', isTarget: ({type}) => type === 'sale'}],
  [
    'stockTransfers',
    'movements.transferIn',
    {collection: 'stockMovements', isTarget: ({type}) => type === 'transferIn'},
  ],
  ['purchaseOrders', 'lines.0.qtyReceived', {collection: 'goodsReceipts'}],
  ['businesses', 'lowStockCount', {changes: {lowStockCount: 7}}],
  ['salesDocs', 'total', {collection: 'salesDocs', isTarget: hasId('cash-sale'), changes: {total: 7}}],
  ['salesDocs', 'status', {collection: 'salesDocs', isTarget: hasId('order'), changes: {status: 'paid'}}],
  ['salesDocs', 'paid', {collection: 'payments', isTarget: ({kind}) => kind === 'refund'}],
  ['salesDocs', 'credited', {collection: 'creditNotes'}],
  ['customers', 'balance', {collection: 'customers', changes: {balance: 7}}],
  ['customers', 'accountEntries', {collection: 'accountEntries', isTarget: ({type}) => type === 'payment'}],
  [
    'customers',
    'outstandingByDueDate.2026-01-01',
    {collection: 'customers', changes: {outstandingByDueDate: {'2026-01-01': 7}}},
  ],
  ['suppliers', 'balance', {collection: 'suppliers', changes: {balance: 7}}],
  ['suppliers', 'supplierEntries', {collection: 'supplierPayments'}],
  ['purchaseOrders', 'billed', {collection: 'purchaseOrders', changes: {billed: 7}}],
  ['shifts', 'totals.sales.cash', {collection: 'shifts', changes: {'totals.sales.cash': 7}}],
  ['dailyTotals', 'revenue', {collection: 'dailyTotals', changes: {revenue: 7}}],
  ['dailyTotals', 'costOfGoods', {collection: 'documentCosts', isTarget: hasId('salesDocs_cash-sale')}],
  ['dailyTotals', 'stockWrittenOff', {collection: 'documentCosts', isTarget: ({isWriteOff}) => isWriteOff}],
  ['dailyTotals', 'expenses', {collection: 'expenses', changes: {status: 'voided'}}],
  ['dailyTotals', 'taxByTaxRateBp.500', {collection: 'dailyTotals', changes: {taxByTaxRateBp: {500: 7}}}],
  ['dailyTotals', 'paymentsByMethod.card', {collection: 'dailyTotals', changes: {paymentsByMethod: {card: 7}}}],
  ['dailyBreakdowns', 'ghost.revenue', {collection: 'dailyBreakdowns', changes: {entriesJson: '[["ghost",[0,7,0]]]'}}],
  ['businesses', 'nextInvoiceNo.documentCount.1', {collection: 'salesDocs', isTarget: hasId('cash-sale')}],
  [
    'businesses',
    'nextOrderNo.documentCount.1',
    {collection: 'salesDocs', isTarget: hasId('backorder'), changes: {number: 'SO-000001'}},
  ],
  ['businesses', 'nextCreditNoteNo.documentCount.3', {changes: {nextCreditNoteNo: 4}}],
  ['businesses', 'nextPurchaseOrderNo.documentCount.1', {changes: {nextPurchaseOrderNo: 1}}],
])('an injected discrepancy in %s %s is named', async (collection, field, injectedChange) => {
  const discrepancies = await runWithInjectedChange(injectedChange, () => reconcileBusiness(business.businessId));
  expect(discrepancies).toContainEqual(expect.objectContaining({collection, field}));
});

test('the command prints the discrepancies as JSON and exits with status 1', async () => {
  const args = ['--import', 'tsx', 'scripts/reconcile.ts', '--business', business.businessId, '--json'];
  const {code, stdout} = await runWithInjectedChange({collection: 'suppliers', changes: {balance: 7}}, () =>
    promisify(execFile)(process.execPath, args, {env: process.env}).catch(error => error),
  );
  expect([code, JSON.parse(stdout)]).toEqual([
    1,
    {discrepancies: [{collection: 'suppliers', id: 'supplier', field: 'balance', expected: 1000, actual: 7}]},
  ]);
});

test('an invoice prefix that ends in digits causes no discrepancy', async () => {
  await business.admin.post('saveBusiness', {version: 1, invoicePrefix: 'A2026'});
  await business.admin.post('postSale', buildSale(business, [buildLine(product)]));
  expect(await reconcileBusiness(business.businessId)).toEqual([]);
});

test('sales that post during a run cause no discrepancy', async () => {
  let postedCount = 0;
  const postSales = async () => {
    for (; postedCount < 10; postedCount++) {
      await business.admin.post('postSale', buildSale(business, [buildLine(product)]));
    }
  };
  const reconcileRepeatedly = async () => {
    const discrepancies = [];
    while (postedCount < 10) {
      discrepancies.push(...(await reconcileBusiness(business.businessId)));
    }
    return discrepancies;
  };
  const [discrepancies] = await Promise.all([reconcileRepeatedly(), postSales()]);
  expect(discrepancies).toEqual([]);
});

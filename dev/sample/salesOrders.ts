import {randomUUID} from 'node:crypto';

import type {PayloadInput} from '@cratewell/domain';
import {range, uniq} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {calculateTotal} from '../support/calculateTotal';
import {allocateStock, buildSalesLine, getCustomer, getUnallocatedQty, type Sample} from './sample';

/** More than the largest line takes. */
const MIN_UNALLOCATED_QTY = 80;
const ORDER_TIME = '08:20';

const SETTLED_ORDERS = [
  {customerName: 'Lakeside Hotel', daysAgo: 47, paidDaysAgo: 19},
  {customerName: 'Mill Lane School', daysAgo: 33, paidDaysAgo: 12},
  {customerName: 'Trattoria Bellini', daysAgo: 20, paidDaysAgo: 5},
];

type Order = PayloadInput<'saveSalesOrder'>;

function addDraftOrder(sample: Sample, customerName: string, daysAgo: number, fields: Partial<Order> = {}): Order {
  const {history, random, products, mainWarehouseId: warehouseId} = sample;
  const customer = getCustomer(sample, customerName);
  const stockedProducts = products.filter(product => getUnallocatedQty(sample, product) >= MIN_UNALLOCATED_QTY);
  const lines = uniq(range(6).map(() => random.pickItem(stockedProducts))).map(product => {
    const [pack] = product.packs;
    const qty = pack ? random.getInteger(1, 2) : random.getInteger(4, 12);
    allocateStock(sample, product, qty * (pack?.unitCount ?? 1));
    return buildSalesLine(sample, product, {qty, packId: pack?.id}, customer);
  });
  const order = {...fields, id: randomUUID(), version: 0, warehouseId, customerId: customer.id, lines};
  history.add('manager', daysAgo, ORDER_TIME, [createRequest('saveSalesOrder', order)]);
  return order;
}

function addConfirmedOrder(sample: Sample, customerName: string, daysAgo: number, fields?: Partial<Order>): Order {
  const order = addDraftOrder(sample, customerName, daysAgo, fields);
  sample.history.add('manager', daysAgo, ORDER_TIME, [createRequest('confirmSalesOrder', {id: order.id, version: 1})]);
  return order;
}

function buildPayment({id, customerId}: Order, amount: number): PayloadInput<'recordCustomerPayment'> {
  return {id: randomUUID(), customerId, method: 'bank', amount, docIds: [id]};
}

/** Ships all but the last line. One item comes back, and a mistyped payment is reversed and entered again. */
function addPartShipment(sample: Sample): void {
  const {history} = sample;
  const order = addConfirmedOrder(sample, 'Lakeside Hotel', 4, {
    customerReference: 'LH-20418',
    note: 'Goods entrance, before 9.',
  });
  const {id} = order;
  const lines = order.lines.slice(0, -1).map(({qty}, lineIndex) => ({lineIndex, qty}));
  history.add('manager', 3, '08:10', [
    createRequest('invoiceSalesOrder', {id, version: 2, lines, backorderId: randomUUID()}),
  ]);
  history.add('manager', 2, '17:15', [
    createRequest('postReturn', {
      id: randomUUID(),
      invoiceId: id,
      lines: [{lineIndex: 0, qty: 1, restock: false}],
      refundMethod: 'account',
      note: 'Damaged in the van.',
    }),
  ]);
  const mistypedPayment = buildPayment(order, 1000);
  history.add('manager', 1, '17:20', [createRequest('recordCustomerPayment', mistypedPayment)]);
  history.add('manager', 1, '17:24', [
    createRequest('reverseCustomerPayment', {id: mistypedPayment.id, reason: 'Wrong amount'}),
  ]);
  history.add('manager', 1, '17:25', [createRequest('recordCustomerPayment', buildPayment(order, 10_000))]);
}

/** Orders in every status, and a prepayment that is kept as credit. */
export function addSalesOrders(sample: Sample): void {
  const {history} = sample;
  for (const {customerName, daysAgo, paidDaysAgo} of SETTLED_ORDERS) {
    const order = addConfirmedOrder(sample, customerName, daysAgo);
    const payment = buildPayment(order, calculateTotal(order.lines));
    history.add('manager', daysAgo - 1, '08:10', [createRequest('invoiceSalesOrder', {id: order.id, version: 2})]);
    history.add('manager', paidDaysAgo, '17:20', [createRequest('recordCustomerPayment', payment)]);
  }

  const cancelledOrder = addDraftOrder(sample, 'Corner Deli', 7);
  history.add('manager', 6, '08:40', [createRequest('cancelSalesOrder', {id: cancelledOrder.id, version: 1})]);
  addPartShipment(sample);
  addConfirmedOrder(sample, 'Northgate Bakery', 1, {customerReference: 'PO 7731'});
  addDraftOrder(sample, 'Riverside Care Home', 0, {note: 'Call the kitchen to agree a delivery day.'});

  const {id: customerId} = getCustomer(sample, 'Señor Taco Truck');
  history.add('manager', 0, '08:45', [
    createRequest('recordCustomerPayment', {
      id: randomUUID(),
      customerId,
      method: 'bank',
      amount: 15_000,
      keepAsCredit: true,
    }),
  ]);
}

import {getBillDifference, getPurchaseOrderStatus} from './purchaseOrders';

const TIMESTAMP = '2030-01-01T09:00:00.000Z';

test.each([
  ['draft', {sentAt: null}],
  ['cancelled', {sentAt: null, closedAt: TIMESTAMP}],
  ['sent', {}],
  ['sent', {billed: 100, paid: 100}],
  ['partReceived', {qtyReceived: 4, billed: 100}],
  ['received', {qtyReceived: 10}],
  ['received', {qtyReceived: 4, closedAt: TIMESTAMP}],
  ['billed', {qtyReceived: 10, billed: 100, paid: 99}],
  ['billed', {closedAt: TIMESTAMP, billed: 100}],
  ['paid', {qtyReceived: 12, billed: 100, paid: 100}],
])('an order of 10 is %s with %j', (status, {qtyReceived = 0, ...fields}) => {
  const order = {
    lines: [{qtyOrdered: 10, qtyReceived}],
    sentAt: TIMESTAMP,
    closedAt: null,
    billed: 0,
    paid: 0,
    ...fields,
  };
  expect(getPurchaseOrderStatus(order)).toBe(status);
});

test.each([
  [0, 0, 0],
  [1150, 150, 0],
  [1200, 150, 50],
  [900, 0, -100],
])('bills of %i with tax %i differ by %i from 1000 received', (billed, billedTax, difference) => {
  expect(getBillDifference({billed, billedTax, receivedTotal: 1000})).toBe(difference);
});

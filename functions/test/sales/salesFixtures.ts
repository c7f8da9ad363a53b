import {randomUUID} from 'node:crypto';

import {buildLine, buildSale} from '../../../test/support/fixtures';

export function buildOrder(business, customer, lines, fields = {}) {
  return {id: randomUUID(), version: 0, warehouseId: business.warehouseId, customerId: customer.id, lines, ...fields};
}

export function buildPayment(customer, amount, fields = {}) {
  return {id: randomUUID(), customerId: customer.id, method: 'bank', amount, ...fields};
}

/** Returns a `postReturn` payload for `qty` of the invoice's first line. */
export function buildReturn(invoice, {qty = 1, restock = true, ...fields} = {}) {
  return {
    id: randomUUID(),
    invoiceId: invoice.id,
    lines: [{lineIndex: 0, qty, restock}],
    refundMethod: 'cash',
    ...fields,
  };
}

export async function addInvoice(business, lines, fields) {
  const {id} = await business.admin.post('postSale', buildSale(business, lines, fields));
  return business.getRecord('salesDocs', id);
}

/** Sells one unit of `product` for `total` on the customer's account. */
export function addAccountInvoice(business, customer, product, total) {
  return addInvoice(business, [buildLine(product, {unitPrice: total})], {customerId: customer.id, method: 'account'});
}

export async function listPayments(business, groupId) {
  return (await business.listRecords('payments')).filter(payment => payment.groupId === groupId);
}

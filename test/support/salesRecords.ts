import {buildSalesDocFields, calculateLineAmounts, CUSTOMER_DEFAULTS} from '@cratewell/domain';

// Records for tests that need no server.

export function buildBusiness(fields = {}) {
  return {name: 'Portside Provisions', currency: 'USD', timeZone: 'UTC', ...fields};
}

export function buildCustomer(fields = {}) {
  const account = {balance: 0, outstandingByDueDate: {}, changeSeq: 1};
  return {...CUSTOMER_DEFAULTS, ...account, id: 'customer', name: 'Harbour Street Café', ...fields};
}

export function buildSalesLine(fields = {}) {
  const product = {productId: 'oil', sku: 'OIL-1', name: 'Olive oil', unit: 'each', tracksStock: true};
  const pack = {packId: null, packName: null, unitCount: 1};
  const line = {...product, ...pack, qty: 1, unitPrice: 1000, discount: 0, taxRateBp: 0, ...fields};
  return {...line, ...calculateLineAmounts(line)};
}

export function buildSalesDoc({id = 'invoice', lines = [buildSalesLine()], ...fields} = {}) {
  const time = {date: '2026-03-10', occurredAt: '2026-03-10T09:00:00.000Z'};
  const documentFields = buildSalesDocFields({
    id,
    lines,
    kind: 'invoice',
    status: 'invoiced',
    customer: buildCustomer(),
    ...time,
  });
  return {...documentFields, id, number: 'INV-000001', dueDate: '2026-04-09', changeSeq: 1, ...fields};
}

export function buildCreditNote(fields = {}) {
  const invoice = buildSalesDoc(fields);
  const settlement = {appliedAmount: 0, refundAmount: invoice.total, refundMethod: 'cash'};
  return {...invoice, ...settlement, number: 'CN-000001', invoiceId: invoice.id, invoiceNumber: invoice.number};
}

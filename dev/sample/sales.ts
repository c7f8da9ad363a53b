import {randomUUID} from 'node:crypto';

import {getAvailableQty, type Product, type SalesLineInput} from '@cratewell/domain';

import {getBackdatedOptions, type Sample} from './sample';
import {buildSampleLine} from './trade';

/** Enough for a product's line on every sample order. */
const MIN_AVAILABLE_QTY = 80;

async function listStockedProducts({business, products, mainWarehouseId}: Sample): Promise<Product[]> {
  const levels = await business.listRecords('stockLevels');
  const stockedIds = levels
    .filter(level => level.warehouseId === mainWarehouseId && getAvailableQty(level) >= MIN_AVAILABLE_QTY)
    .map(level => level.productId);
  return products.filter(product => stockedIds.includes(product.id));
}

function buildOrderLine(product: Product, qty: number): SalesLineInput {
  const [pack] = product.packs;
  return pack
    ? {...buildSampleLine(product, 1), packId: pack.id, unitPrice: pack.salePrice}
    : buildSampleLine(product, qty);
}

function getCustomerId({customers}: Sample, name: string): string {
  const customer = customers.find(candidate => candidate.name === name);
  if (!customer) {
    throw new Error(`The sample has no customer named ${name}.`);
  }
  return customer.id;
}

/** Orders in every status, a part shipment with a return against it, and payments that were reversed or kept as credit. */
export async function addSalesSamples(sample: Sample): Promise<void> {
  const {clients, random, mainWarehouseId: warehouseId} = sample;
  const {manager} = clients;
  const stockedProducts = await listStockedProducts(sample);

  async function addOrder(customerName: string, daysAgo: number, fields: object = {}): Promise<string> {
    const products = new Set(Array.from({length: 6}, () => random.pickItem(stockedProducts)));
    const lines = [...products].map(product => buildOrderLine(product, random.getInteger(4, 12)));
    const customerId = getCustomerId(sample, customerName);
    const payload = {id: randomUUID(), version: 0, warehouseId, customerId, lines, ...fields};
    return (await manager.post('saveSalesOrder', payload, getBackdatedOptions(daysAgo))).id;
  }

  const cancelledId = await addOrder('Corner Deli', 6);
  await manager.post('cancelSalesOrder', {id: cancelledId, version: 1});

  const shippedId = await addOrder('Lakeside Hotel', 3, {
    customerReference: 'LH-20418',
    note: 'Goods entrance, before 9.',
  });
  await manager.post('confirmSalesOrder', {id: shippedId, version: 1});
  const {lines} = await sample.business.getRecord('salesDocs', shippedId);
  const shippedLines = lines.slice(0, -1).map(({qty}, lineIndex) => ({lineIndex, qty}));
  await manager.post('invoiceSalesOrder', {id: shippedId, version: 2, lines: shippedLines, backorderId: randomUUID()});
  await manager.post('postReturn', {
    id: randomUUID(),
    invoiceId: shippedId,
    lines: [{lineIndex: 0, qty: 1, restock: false}],
    refundMethod: 'account',
    note: 'Damaged in the van.',
  });

  const hotelPayment = {
    customerId: getCustomerId(sample, 'Lakeside Hotel'),
    method: 'bank' as const,
    docIds: [shippedId],
  };
  const mistypedPayment = await manager.post('recordCustomerPayment', {...hotelPayment, id: randomUUID(), amount: 200});
  await manager.post('reverseCustomerPayment', {id: mistypedPayment.id, reason: 'Wrong amount'});
  await manager.post('recordCustomerPayment', {...hotelPayment, id: randomUUID(), amount: 2000});
  await manager.post('recordCustomerPayment', {
    id: randomUUID(),
    customerId: getCustomerId(sample, 'Señor Taco Truck'),
    method: 'bank',
    amount: 15_000,
    keepAsCredit: true,
  });

  const confirmedId = await addOrder('Northgate Bakery', 0, {customerReference: 'PO 7731'});
  await manager.post('confirmSalesOrder', {id: confirmedId, version: 1});
  await addOrder('Riverside Care Home', 0, {note: 'Call the kitchen to agree a delivery day.'});
}

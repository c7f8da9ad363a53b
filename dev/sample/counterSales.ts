import {randomUUID} from 'node:crypto';

import type {PayloadInput, Product, TenderMethod} from '@cratewell/domain';
import {range, sumBy, uniq} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {calculateTotal} from '../support/calculateTotal';
import {allocateStock, buildSalesLine, getCustomer, SET_UP_DAYS_AGO, type Sample} from './sample';
import {addShift, SAMPLE_SHIFTS} from './shifts';

/** Each customer's unpaid counter sales, oldest first. */
type UnpaidSales = Map<string, {id: string; total: number}[]>;

/** Squaring favours the first products of a fixed shuffle, so some sell out and others barely move. */
function pickProducts({random, products}: Sample): Product[] {
  const indexes = range(random.getInteger(2, 7)).map(
    () => (Math.floor(random.getFraction() ** 2 * products.length) * 37) % products.length,
  );
  return uniq(indexes).flatMap(index => products[index] ?? []);
}

function buildSale(sample: Sample, unpaidSales: UnpaidSales): PayloadInput<'postSale'> {
  const {random, customers, mainWarehouseId: warehouseId} = sample;
  const customer = random.getFraction() < 0.6 ? random.pickItem(customers) : undefined;
  const lines = pickProducts(sample).flatMap(product => {
    const qty = allocateStock(sample, product, random.getInteger(1, 9));
    return qty > 0 ? [buildSalesLine(sample, product, {qty}, customer)] : [];
  });
  const total = calculateTotal(lines);
  const id = randomUUID();
  let method: TenderMethod = random.pickItem(['cash', 'card', 'card'] as const);
  const accountSales = [...(unpaidSales.get(customer?.id ?? '') ?? []), {id, total}];
  if (customer && sumBy(accountSales, sale => sale.total) < customer.creditLimit * 0.8 && random.getFraction() < 0.8) {
    method = 'account';
    unpaidSales.set(customer.id, accountSales);
  }
  return {id, warehouseId, customerId: customer?.id, lines, tenders: [{method, amount: total}]};
}

function addDaySales(sample: Sample, unpaidSales: UnpaidSales, daysAgo: number): void {
  const {history, random} = sample;
  // Trade grows, and one day a week is quiet.
  const minSaleCount = 5 - Math.floor(daysAgo / 20);
  const saleCount = daysAgo % 7 === 3 ? random.getInteger(1, 2) : minSaleCount + random.getInteger(0, 4);
  const sales = range(saleCount)
    .map(() => buildSale(sample, unpaidSales))
    .filter(({lines}) => lines.length > 0);
  const shift = SAMPLE_SHIFTS.find(candidate => candidate.daysAgo === daysAgo);
  const shiftId = randomUUID();
  if (shift) {
    const cashTenders = sales.flatMap(({tenders}) => tenders).filter(({method}) => method === 'cash');
    addShift(
      sample,
      shift,
      shiftId,
      sumBy(cashTenders, ({amount}) => amount),
    );
  }
  sales.forEach((sale, index) => {
    const timeOfDay = `${9 + Math.floor((index * 8) / sales.length)}:${random.getInteger(0, 59)}`;
    history.add(shift?.role ?? 'cashier', daysAgo, timeOfDay, [
      createRequest('postSale', {...sale, shiftId: shift && shiftId}),
    ]);
  });
}

/** One customer settles the older two thirds of their invoices. */
function addBankPayment({history, random, customers}: Sample, unpaidSales: UnpaidSales, daysAgo: number): void {
  const {id: customerId} = random.pickItem(customers);
  const sales = unpaidSales.get(customerId) ?? [];
  const paidSales = sales.splice(0, Math.round((sales.length * 2) / 3));
  if (paidSales.length > 0) {
    const settlement = {amount: sumBy(paidSales, sale => sale.total), docIds: paidSales.map(sale => sale.id)};
    history.add('cashier', daysAgo, '17:05', [
      createRequest('recordCustomerPayment', {...settlement, id: randomUUID(), customerId, method: 'bank'}),
    ]);
  }
}

function addHeldCarts(sample: Sample): void {
  const {history, random, products, mainWarehouseId: warehouseId} = sample;
  [getCustomer(sample, 'Golden Lotus Kitchen'), undefined].forEach((customer, index) => {
    const lines = range(3).map(() =>
      buildSalesLine(sample, random.pickItem(products), {qty: random.getInteger(1, 4)}, customer),
    );
    history.add('cashier', 0, `17:${10 + index * 35}`, [
      createRequest('holdSale', {id: randomUUID(), warehouseId, customerId: customer?.id, lines}),
    ]);
  });
}

/** Each day's counter sales, the last five days' in shifts, customers' payments, and two carts on hold. */
export function addCounterSales(sample: Sample): void {
  const unpaidSales: UnpaidSales = new Map();
  for (const daysAgo of range(SET_UP_DAYS_AGO - 1, -1, -1)) {
    addDaySales(sample, unpaidSales, daysAgo);
    if (daysAgo % 2 === 0) {
      addBankPayment(sample, unpaidSales, daysAgo);
    }
  }
  addHeldCarts(sample);
}

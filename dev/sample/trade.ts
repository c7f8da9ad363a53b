import {randomUUID} from 'node:crypto';

import {
  calculateLineAmounts,
  calculateTotals,
  type OperationRequest,
  type Product,
  type SalesLineInput,
  type TenderMethod,
} from '@cratewell/domain';
import {range, uniq} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {getBackdatedOptions, type Sample} from './sample';

const TRADING_DAY_COUNT = 60;
const MINUTES_BETWEEN_SALES = 11;

export function buildSampleLine(product: Product, qty: number): SalesLineInput {
  return {productId: product.id, qty, unitPrice: product.salePrice, discount: 0, taxRateBp: product.taxRateBp};
}

/** Tracks stock and balances, so that no generated sale breaks a rule. */
interface Books {
  stockByProductId: Map<string, number>;
  balancesByCustomerId: Map<string, number>;
}

function buildSale(sample: Sample, books: Books, options: ReturnType<typeof getBackdatedOptions>): OperationRequest[] {
  const {random, products, customers, mainWarehouseId} = sample;
  // Squaring favours the first products of a fixed shuffle, so some sell out and others barely move.
  const pickProduct = (): Product | undefined =>
    products[(Math.floor(random.getFraction() ** 2 * products.length) * 37) % products.length];
  const lines = uniq(range(random.getInteger(2, 7)).map(pickProduct)).flatMap(product => {
    const stock = books.stockByProductId.get(product?.id ?? '') ?? 0;
    const qty = Math.min(random.getInteger(1, 9), stock);
    books.stockByProductId.set(product?.id ?? '', stock - qty);
    return product && qty > 0 ? [buildSampleLine(product, qty)] : [];
  });
  const {total} = calculateTotals(lines.map(line => calculateLineAmounts(line)));
  const customer = random.getFraction() < 0.6 ? random.pickItem(customers) : null;
  const balance = books.balancesByCustomerId.get(customer?.id ?? '') ?? 0;
  let method: TenderMethod = random.pickItem(['cash', 'card', 'card'] as const);
  if (customer && balance + total < customer.creditLimit * 0.8 && random.getFraction() < 0.8) {
    method = 'account';
    books.balancesByCustomerId.set(customer.id, balance + total);
  }
  const payload = {
    id: randomUUID(),
    warehouseId: mainWarehouseId,
    customerId: customer?.id,
    lines,
    tenders: [{method, amount: total}],
  };
  return lines.length > 0 ? [createRequest('postSale', payload, options)] : [];
}

function buildCollection(
  {random, customers}: Sample,
  books: Books,
  options: ReturnType<typeof getBackdatedOptions>,
): OperationRequest[] {
  const {id: customerId} = random.pickItem(customers);
  const balance = books.balancesByCustomerId.get(customerId) ?? 0;
  const amount = Math.floor((balance * (0.4 + random.getFraction() * 0.5)) / 1000) * 1000;
  books.balancesByCustomerId.set(customerId, balance - amount);
  return amount > 0
    ? [createRequest('recordCustomerPayment', {id: randomUUID(), customerId, method: 'bank', amount}, options)]
    : [];
}

/** Sixty days of counter sales and customers' payments, and two carts on hold. */
export async function addTrade(sample: Sample): Promise<void> {
  const {business, clients, random, products, customers, mainWarehouseId} = sample;
  const levels = (await business.listRecords('stockLevels')).filter(level => level.warehouseId === mainWarehouseId);
  const books: Books = {
    stockByProductId: new Map(levels.map(level => [level.productId, level.onHand])),
    balancesByCustomerId: new Map(),
  };
  const requests = range(TRADING_DAY_COUNT - 1, -1, -1).flatMap(daysAgo => {
    const isQuietDay = daysAgo > 0 && daysAgo % 7 === 3;
    const saleCount = isQuietDay ? random.getInteger(1, 2) : random.getInteger(4, 8);
    const sales = range(saleCount, 0, -1).flatMap(saleIndex =>
      buildSale(sample, books, getBackdatedOptions(daysAgo, saleIndex * MINUTES_BETWEEN_SALES)),
    );
    return [...sales, ...(daysAgo % 2 === 0 ? buildCollection(sample, books, getBackdatedOptions(daysAgo)) : [])];
  });
  const heldCarts = [customers[3]?.id, null].map(customerId => {
    const lines = range(3).map(() => buildSampleLine(random.pickItem(products), random.getInteger(1, 4)));
    return createRequest('holdSale', {id: randomUUID(), warehouseId: mainWarehouseId, customerId, lines});
  });
  await clients.cashier.postAll([...requests, ...heldCarts]);
}

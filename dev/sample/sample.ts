import {
  getPriceQuote,
  STANDARD_PRICING,
  type Customer,
  type CustomerPricing,
  type Product,
  type SalesLineInput,
} from '@cratewell/domain';

import type {EmulatorBusiness} from '../support/EmulatorBusiness';
import type {SeededRandom} from '../support/random';
import type {History} from './History';

/** The business is set up this many days ago, and trades from the next day on. */
export const SET_UP_DAYS_AGO = 60;

/** What each part of the sample business builds on. */
export interface Sample {
  business: EmulatorBusiness;
  history: History;
  mainWarehouseId: string;
  secondWarehouseId: string;
  products: Product[];
  customers: Customer[];
  pricingByPriceListId: ReadonlyMap<string, CustomerPricing>;
  /** Opening stock by product id. */
  openingStock: Record<'main' | 'second', ReadonlyMap<string, number>>;
  /** The main warehouse's opening stock that no operation has taken yet, by product id. */
  unallocatedStock: Map<string, number>;
  random: SeededRandom;
}

export function getCustomer({customers}: Sample, name: string): Customer {
  const customer = customers.find(candidate => candidate.name === name);
  if (!customer) {
    throw new Error(`The sample has no customer named ${name}.`);
  }
  return customer;
}

export function getUnallocatedQty({unallocatedStock}: Sample, product: Product): number {
  return unallocatedStock.get(product.id) ?? 0;
}

/** Sets aside up to `qty` units, and returns how many. Operations that allocate never run out, in any order. */
export function allocateStock(sample: Sample, product: Product, qty: number): number {
  const unallocatedQty = getUnallocatedQty(sample, product);
  const allocatedQty = Math.min(qty, unallocatedQty);
  sample.unallocatedStock.set(product.id, unallocatedQty - allocatedQty);
  return allocatedQty;
}

export function buildSalesLine(
  {pricingByPriceListId}: Sample,
  product: Product,
  amount: {qty: number; packId?: string},
  customer?: Customer,
): SalesLineInput {
  const pricing = pricingByPriceListId.get(customer?.priceListId ?? '') ?? STANDARD_PRICING;
  const {unitPrice} = getPriceQuote(product, amount, pricing);
  return {...amount, productId: product.id, unitPrice, discount: 0, taxRateBp: product.taxRateBp};
}

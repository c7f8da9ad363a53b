import {getPricesId, STANDARD_PRICING, type Customer, type CustomerPricing} from '@cratewell/domain';

import type {UnitOfWork} from '../runner/UnitOfWork';

export async function loadCustomerPricing(
  unit: UnitOfWork,
  customer: Customer | null,
  productIds: readonly string[],
): Promise<CustomerPricing> {
  if (!customer?.priceListId) {
    return {...STANDARD_PRICING, taxExempt: customer?.taxExempt ?? false};
  }
  const {priceListId, taxExempt} = customer;
  await unit.load([
    {collection: 'priceLists', id: priceListId},
    ...productIds.map(productId => ({collection: 'prices', id: getPricesId(priceListId, productId)}) as const),
  ]);
  return {
    priceList: unit.require('priceLists', priceListId),
    priceBreaksByProductId: new Map(
      productIds.map(productId => [
        productId,
        unit.peek('prices', getPricesId(priceListId, productId))?.priceBreaks ?? [],
      ]),
    ),
    taxExempt,
  };
}

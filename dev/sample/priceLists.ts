import {randomUUID} from 'node:crypto';

import {
  calculateChangedPrice,
  type CustomerPricing,
  type OperationRequest,
  type PriceBreak,
  type Product,
} from '@cratewell/domain';

import {createRequest} from '../support/ApiClient';

const PRICE_LISTS = [
  {
    name: 'Trade',
    discountBp: 500,
    customerNames: ['Bean There Coffee', 'Harbour Street Café', 'Olive Tree Bistro'],
    skuPattern: /^(DRY-10(0[125]|13)|OIL-100[13])$/,
  },
  {name: 'Key accounts', discountBp: 1200, customerNames: ['Northgate Bakery'], skuPattern: /^DRK-100[1-3]$/},
  {
    name: 'Schools and charities',
    discountBp: 1000,
    customerNames: ['Mill Lane School', 'Riverside Care Home'],
    skuPattern: null,
  },
];

export interface SamplePriceList {
  id: string;
  customerNames: string[];
  pricing: CustomerPricing;
  /** Saves the list and its prices. */
  requests: OperationRequest[];
}

function buildPriceBreaks({sku, salePrice, packs: [pack]}: Product, discountBp: number): PriceBreak[] {
  // One deep break shows the below-cost warning.
  const largestDiscountBp = sku === 'DRY-1005' ? 4000 : discountBp + 700;
  const standardPrice = pack?.salePrice ?? salePrice;
  const packId = pack?.id ?? null;
  return [
    {packId, minQty: pack ? 2 : 5, unitPrice: calculateChangedPrice(standardPrice, -discountBp - 300)},
    {packId, minQty: pack ? 10 : 20, unitPrice: calculateChangedPrice(standardPrice, -largestDiscountBp)},
  ];
}

export function buildPriceLists(products: readonly Product[]): SamplePriceList[] {
  return PRICE_LISTS.map(({name, discountBp, customerNames, skuPattern}) => {
    const priceList = {id: randomUUID(), name, discountBp};
    const priceBreaksByProductId = new Map(
      products
        .filter(product => skuPattern?.test(product.sku))
        .map(product => [product.id, buildPriceBreaks(product, discountBp)]),
    );
    const priceRequests = [...priceBreaksByProductId].map(([productId, priceBreaks]) =>
      createRequest('savePrices', {priceListId: priceList.id, productId, priceBreaks, version: 0}),
    );
    return {
      id: priceList.id,
      customerNames,
      pricing: {priceList, priceBreaksByProductId, taxExempt: false},
      requests: [createRequest('savePriceList', {...priceList, version: 0}), ...priceRequests],
    };
  });
}

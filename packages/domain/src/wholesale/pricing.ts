import type {Product} from '../inventory/records';
import {getPack} from '../inventory/stock';
import {applyRateBp, BASIS_POINTS} from '../money';
import type {PriceBreak, PriceList} from './records';

/** What decides one customer's prices. */
export interface CustomerPricing {
  priceList: Pick<PriceList, 'id' | 'name' | 'discountBp'> | null;
  priceBreaksByProductId: ReadonlyMap<string, readonly PriceBreak[]>;
  taxExempt: boolean;
}

export const STANDARD_PRICING: CustomerPricing = {priceList: null, priceBreaksByProductId: new Map(), taxExempt: false};

export interface PriceQuote {
  unitPrice: number;
  source: 'priceBreak' | 'listDiscount' | 'standard';
  /** The nearest larger quantity that has a lower price. */
  nextBreak: PriceBreak | null;
}

export function getPricesId(priceListId: string, productId: string): string {
  return `${priceListId}_${productId}`;
}

/** Prices a line: the highest break that `qty` reaches, else the list's percentage off, else the standard price. */
export function getPriceQuote(
  product: Product,
  line: {qty: number; packId?: string | null},
  {priceList, priceBreaksByProductId}: CustomerPricing,
): PriceQuote {
  const pack = getPack(product, line.packId);
  const priceBreaks = (priceBreaksByProductId.get(product.id) ?? [])
    .filter(priceBreak => priceBreak.packId === (pack?.id ?? null))
    .sort((a, b) => a.minQty - b.minQty);
  const createQuote = (unitPrice: number, source: PriceQuote['source']): PriceQuote => ({
    unitPrice,
    source,
    nextBreak: priceBreaks.find(priceBreak => priceBreak.minQty > line.qty && priceBreak.unitPrice < unitPrice) ?? null,
  });

  const reachedBreak = priceBreaks.filter(priceBreak => priceBreak.minQty <= line.qty).pop();
  if (reachedBreak) {
    return createQuote(reachedBreak.unitPrice, 'priceBreak');
  }
  const standardPrice = (pack ?? product).salePrice;
  if (priceList && priceList.discountBp > 0) {
    return createQuote(applyRateBp(standardPrice, BASIS_POINTS - priceList.discountBp), 'listDiscount');
  }
  return createQuote(standardPrice, 'standard');
}

export function getTaxRateBp(product: Product, pricing: CustomerPricing): number {
  return pricing.taxExempt ? 0 : product.taxRateBp;
}

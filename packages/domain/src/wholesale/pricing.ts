import {z} from 'zod';

import type {Product} from '../inventory/records';
import {getPack} from '../inventory/stock';
import {MAX_UNIT_PRICE} from '../limits';
import {applyRateBp, BASIS_POINTS} from '../money';
import type {PriceBreak, PriceList} from './records';

export const MAX_PRICE_BREAKS = 50;

/** A rise of up to 100%, or when negative, a reduction of less than 100%. */
export const priceChangeBpSchema = z.int().gt(-BASIS_POINTS).max(BASIS_POINTS);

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

/** Identifies a break among those of one product and price list. */
export function getPriceBreakKey({packId, minQty}: {packId: string | null; minQty: number | null}): string {
  return `${packId ?? ''}_${minQty}`;
}

/** Returns the breaks for single units and for the packs that `product` has now. */
export function filterCurrentBreaks(priceBreaks: readonly PriceBreak[], {packs}: Product): PriceBreak[] {
  return priceBreaks.filter(({packId}) => packId === null || packs.some(pack => pack.id === packId));
}

/** Returns `price` raised by `changeBp`, or lowered when it is negative. */
export function calculateChangedPrice(price: number, changeBp: number): number {
  return Math.min(applyRateBp(price, BASIS_POINTS + changeBp), MAX_UNIT_PRICE);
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
    return createQuote(calculateChangedPrice(standardPrice, -priceList.discountBp), 'listDiscount');
  }
  return createQuote(standardPrice, 'standard');
}

export function getTaxRateBp(product: Product, pricing: CustomerPricing): number {
  return pricing.taxExempt ? 0 : product.taxRateBp;
}

import {
  applyRateBp,
  calculateGrossAmount,
  calculateLineAmounts,
  createProductSnapshot,
  getPriceQuote,
  getTaxRateBp,
  type CustomerPricing,
  type PriceQuote,
  type Product,
  type SalesLine,
} from '@cratewell/domain';

/** What the user chose for a line. Prices follow from it and from the cache. */
export interface CartLineInput {
  key: string;
  productId: string;
  packId: string | null;
  qty: number;
  /** Null follows the customer's pricing. */
  priceOverride: number | null;
  /** Minor units, or basis points of the line's value. */
  discount: {kind: 'money' | 'percent'; value: number};
}

export interface CartLine {
  input: CartLineInput;
  product: Product;
  pricing: CustomerPricing;
  quote: PriceQuote;
  salesLine: SalesLine;
}

export const NO_DISCOUNT: CartLineInput['discount'] = {kind: 'money', value: 0};

/** Prices a line. A discount never exceeds the line's value, also after its quantity falls. */
export function buildCartLine(input: CartLineInput, product: Product, pricing: CustomerPricing): CartLine {
  const {qty, packId, priceOverride} = input;
  const quote = getPriceQuote(product, input, pricing);
  const unitPrice = priceOverride ?? quote.unitPrice;
  const grossAmount = calculateGrossAmount({qty, unitPrice});
  const discount =
    input.discount.kind === 'percent' ? applyRateBp(grossAmount, input.discount.value) : input.discount.value;
  const pricedLine = {
    qty,
    unitPrice,
    discount: Math.min(discount, grossAmount),
    taxRateBp: getTaxRateBp(product, pricing),
  };
  return {
    input,
    product,
    pricing,
    quote,
    salesLine: {...createProductSnapshot(product, packId), ...pricedLine, ...calculateLineAmounts(pricedLine)},
  };
}

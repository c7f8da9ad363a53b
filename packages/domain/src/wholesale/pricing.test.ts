import {PRODUCT_DEFAULTS} from '../inventory/products';
import {getPriceQuote, getTaxRateBp, STANDARD_PRICING} from './pricing';

const PRODUCT = {
  ...PRODUCT_DEFAULTS,
  id: 'oil',
  salePrice: 105,
  taxRateBp: 1500,
  packs: [{id: 'case', name: 'Case', unitCount: 12, salePrice: 1000, barcode: null}],
};
const PRICE_BREAKS = [
  {minQty: 50, unitPrice: 70, packId: null},
  {minQty: 10, unitPrice: 80, packId: null},
  {minQty: 5, unitPrice: 850, packId: 'case'},
];
const TRADE_PRICING = {
  priceList: {id: 'trade', name: 'Trade', discountBp: 1000},
  priceBreaksByProductId: new Map([['oil', PRICE_BREAKS]]),
  taxExempt: false,
};

test.each([
  [null, 105],
  ['case', 1000],
])('without a price list, packId %s costs %i', (packId, unitPrice) => {
  expect(getPriceQuote(PRODUCT, {qty: 99, packId}, STANDARD_PRICING)).toEqual({
    unitPrice,
    source: 'standard',
    nextBreak: null,
  });
});

test.each([
  [9.999, null, 95, 'listDiscount'],
  [10, null, 80, 'priceBreak'],
  [50, null, 70, 'priceBreak'],
  [4, 'case', 900, 'listDiscount'],
  [50, 'case', 850, 'priceBreak'],
])('on a price list, qty %d of packId %s costs %i by %s', (qty, packId, unitPrice, source) => {
  expect(getPriceQuote(PRODUCT, {qty, packId}, TRADE_PRICING)).toMatchObject({unitPrice, source});
});

test('a quote names the nearest cheaper break', () => {
  expect(getPriceQuote(PRODUCT, {qty: 1}, TRADE_PRICING).nextBreak).toMatchObject({minQty: 10, unitPrice: 80});
});

test.each([
  [false, 1500],
  [true, 0],
])('taxExempt %s gives taxRateBp %i', (taxExempt, taxRateBp) => {
  expect(getTaxRateBp(PRODUCT, {...STANDARD_PRICING, taxExempt})).toBe(taxRateBp);
});

import {listPayloads, listStatuses, planFile} from '../../../../test/support/importFixtures';

const CASE_OF_12 = {id: 'case', name: 'Case', unitCount: 12};
const UNIT_BREAK = {minQty: 1, unitPrice: 900, packId: null};

function planPrices(lines, {packs = [CASE_OF_12], priceBreaks = [UNIT_BREAK]} = {}) {
  return planFile('prices', ['SKU,Pack,Minimum quantity,Price', ...lines].join('\n'), {
    priceListId: 'trade',
    existing: {
      products: [{id: 'oil', sku: 'OIL-1', name: 'Oil', packs}],
      priceLists: [{id: 'trade'}],
      prices: [{priceListId: 'trade', productId: 'oil', version: 2, priceBreaks}],
    },
  });
}

test('a product’s rows are added to its existing breaks', async () => {
  expect(listPayloads(await planPrices(['OIL-1,,10,8', 'OIL-1,case,1,80']))[0]).toMatchObject({
    version: 2,
    priceBreaks: [UNIT_BREAK, {minQty: 10, unitPrice: 800}, {minQty: 1, unitPrice: 8000, packId: 'case'}],
  });
});

test.each([
  ['OIL-1,,1,9', 'unchanged'],
  ['OIL-1,,1,7', 'update'],
  ['OIL-2,,1,7', 'error'],
  ['OIL-1,Pallet,1,7', 'error'],
])('%s is planned as %s', async (line, status) => {
  expect(listStatuses(await planPrices([line]))).toEqual([status]);
});

test('a price without a minimum quantity also applies below one unit', async () => {
  const plan = await planPrices(['OIL-1,,,8'], {priceBreaks: []});
  expect(listPayloads(plan)[0].priceBreaks).toEqual([{minQty: 0, unitPrice: 800, packId: null}]);
});

test('a price without a minimum quantity replaces the stored price of one unit', async () => {
  expect(listPayloads(await planPrices(['OIL-1,,,8']))[0].priceBreaks).toEqual([{...UNIT_BREAK, unitPrice: 800}]);
});

test('a stored break of a removed pack is dropped', async () => {
  const plan = await planPrices(['OIL-1,,1,9'], {priceBreaks: [{minQty: 1, unitPrice: 50_000, packId: 'pallet'}]});
  expect(listPayloads(plan)[0].priceBreaks).toEqual([UNIT_BREAK]);
});

test('a name that two packs share is an error without their size', async () => {
  const {rows} = await planPrices(['OIL-1,Case,1,80'], {
    packs: [CASE_OF_12, {id: 'large', name: 'Case', unitCount: 24}],
  });
  expect(rows).toMatchObject([{status: 'error', issues: [{code: 'ambiguousRecord'}]}]);
});

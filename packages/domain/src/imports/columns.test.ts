import {listPayloads, planFile} from '../../../../test/support/importFixtures';

test('of prices with and without tax, the one without is imported', async () => {
  const plan = await planFile('products', 'SKU,Name,Price (inc VAT),Price (ex VAT)\nA,T,12.00,10.00');
  expect(listPayloads(plan)).toMatchObject([{salePrice: 1000}]);
});

test('of stock and stock on order, only the stock is imported', async () => {
  const plan = await planFile('products', 'SKU,Name,Price,Stock,Stock (on order)\nA,T,10.00,5,40');
  expect(listPayloads(plan)).toMatchObject([{openingStock: [{qty: 5}]}]);
});

test.each([
  'Cost (case)',
  'Quantity (per case)',
  'Price (inc VAT)',
  'Price [inc VAT]',
  'Price (EUR)',
  'Stock [on order]',
  'Barcode (case)',
])('the column %s needs a choice', async header => {
  await expect(planFile('products', `SKU;${header}\nA;1`)).rejects.toMatchObject({
    code: 'ambiguousColumn',
    message: expect.stringContaining(header),
  });
});

test.each([
  'Price (USD)',
  'Price (USD, excl. tax)',
  'Cost (each)',
  'Cost （each）',
  'Stock (pcs)',
  'Stock (Main)',
  'Barcode (EAN)',
  'Opening stock [Airport]',
  'Current Quantity Airport (T2)',
])('the column %s is imported', async header => {
  expect((await planFile('products', `SKU;${header}\nA;1`)).ignoredHeaders).toEqual([]);
});

test('two plain stock columns need a choice instead of being summed', async () => {
  await expect(planFile('products', 'SKU,Stock,Stock (units)\nA,2,24')).rejects.toMatchObject({
    code: 'ambiguousColumn',
  });
});

test('the first of several qualified phone numbers is used', async () => {
  const plan = await planFile('customers', 'Name,Phone (work),Phone (home)\nAnn,0101,0202');
  expect(listPayloads(plan)).toMatchObject([{phone: '0101'}]);
});

test('a purchase cost beside an average cost is left out', async () => {
  const plan = await planFile('products', 'SKU,Name,Price,Average cost,Purchase cost\nA,Oil,9,5,7');
  expect(listPayloads(plan)).toMatchObject([{avgCost: 500}]);
});

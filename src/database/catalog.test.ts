import {getSearchTerms, matchesSearch, PRODUCT_DEFAULTS} from '@cratewell/domain';
import fc from 'fast-check';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {findProductByCode, listCategories} from './catalog';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
import {listProducts} from './productStock';
import {tags} from './recordIndex';
import {putRecords} from './records';
import {searchRecords} from './search';

const PRODUCTS = [
  {id: 'oil', sku: 'OIL-5001', name: 'Extra virgin olive oil', category: 'Oils', barcode: '036000291452'},
  {
    id: 'puree',
    sku: 'TOM-1',
    name: 'Tomato purée',
    category: 'Tinned',
    packs: [{id: 'case', barcode: '5000000000012'}],
  },
  {id: 'olives', sku: '036000291452', name: 'Olives, black olives', category: 'Tinned'},
  {id: 'tea', sku: 'TEA-1', name: '台湾高山乌龙茶'},
  {id: 'sauce', sku: 'SAU-1', name: 'น้ำปลาแท้'},
];

let database;

function putProducts(products, changeSeq) {
  return database.transact(transaction =>
    putRecords(
      transaction,
      'products',
      products.map(product => ({...PRODUCT_DEFAULTS, changeSeq, ...product})),
    ),
  );
}

async function searchIds(filter) {
  return (await searchRecords(database, 'products', filter, {limit: 50, offset: 0})).map(product => product.id);
}

beforeEach(async () => {
  database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  await putProducts(PRODUCTS, 5);
});

describe('a scanned code', () => {
  test.each([
    ['a barcode with another leading zero', '0036000291452', 'oil', null],
    ['a barcode before a SKU', '036000291452', 'oil', null],
    ['a SKU in any case', ' oil-5001 ', 'oil', null],
    ["a pack's barcode", '5000000000012', 'puree', 'case'],
  ])('matches %s', async (_, code, id, packId) => {
    expect(await findProductByCode(database, code)).toMatchObject({product: {id}, packId});
  });

  test('does not match part of a SKU', async () => {
    expect(await findProductByCode(database, 'OIL')).toBeNull();
  });
});

describe('search', () => {
  test.each([
    ['word prefixes in any order', 'oil EXT', ['oil']],
    ['without accents', 'puree', ['puree']],
    ['a product once, however many words match', 'oliv', ['oil', 'olives']],
    ['part of a SKU', '500', ['puree', 'oil']],
    ['a word of the name with part of the SKU', 'puree 1', ['puree']],
    ['no product whose name only contains the second word', 'extra irgin', []],
    ['anywhere in Chinese', '乌龙', ['tea']],
    ['anywhere in Thai', 'ปลา', ['sauce']],
    ['nothing in the middle of a Latin word', 'irgin', []],
    ['SQL syntax as text', `%' OR 1=1 --`, []],
  ])('finds %s', async (_, text, expectedIds) => {
    expect(await searchIds({text})).toEqual(expectedIds);
  });

  test('finds a word of the SKU that the name has only inside another word', async () => {
    await putProducts([{id: 'steak', sku: 'TEA-2', name: 'Sirloin steak'}], 5);
    expect(await searchIds({text: 'sirloin tea'})).toEqual(['steak']);
  });

  test('agrees with the domain rule for any punctuation and script', async () => {
    const text = fc.string({unit: fc.constantFrom(...`abÉя1茶ปั -'*[`), minLength: 1, maxLength: 8});
    const page = {limit: 50, offset: 0};
    let changeSeq = 5;
    const property = fc.asyncProperty(
      fc.array(fc.record({name: text, sku: text}), {minLength: PRODUCTS.length, maxLength: PRODUCTS.length}),
      fc.array(fc.nat(), {minLength: 2, maxLength: 3}),
      async (fields, termIndexes) => {
        const products = PRODUCTS.map(({id}, index) => ({id, ...fields[index]}));
        await putProducts(products, ++changeSeq);
        const terms = getSearchTerms([products[0].name, products[0].sku]);
        const query = termIndexes.map(index => terms[index % terms.length]?.slice(0, 2)).join(' ');
        const expectedIds = products.filter(({name, sku}) => matchesSearch(query, [name, sku])).map(({id}) => id);
        const listedIds = (await listProducts(database, {text: query}, page)).map(({id}) => id);
        expect(new Set(await searchIds({text: query}))).toEqual(new Set(expectedIds));
        expect(new Set(listedIds)).toEqual(new Set(expectedIds));
      },
    );
    await fc.assert(property, {seed: 3, numRuns: 200});
  });

  test('combines text with a category', async () => {
    expect(await searchIds({text: 'oliv', tags: [tags.category('Tinned')]})).toEqual(['olives']);
  });

  test('forgets the old name of a renamed product', async () => {
    await putProducts([{...PRODUCTS[0], name: 'Rapeseed oil'}], 6);
    expect([await searchIds({text: 'virgin'}), await searchIds({text: 'rapeseed'})]).toEqual([[], ['oil']]);
  });

  test('keeps the newer copy when an older one arrives late', async () => {
    await putProducts([{...PRODUCTS[0], name: 'Rapeseed oil'}], 4);
    expect(await searchIds({text: 'virgin'})).toEqual(['oil']);
  });
});

test('each category is listed once', async () => {
  expect(await listCategories(database)).toEqual(['Oils', 'Tinned']);
});

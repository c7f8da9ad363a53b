import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../dev/support/HeadlessDevice';
import {findProductByCode, listCategories} from './catalog';
import {Database} from './Database';
import {BUSINESS_MIGRATIONS} from './migrations';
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

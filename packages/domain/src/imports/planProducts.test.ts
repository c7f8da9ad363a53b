import {listPayloads, listStatuses, MAIN_WAREHOUSE, planFile} from '../../../../test/support/importFixtures';
import {PRODUCT_DEFAULTS} from '../inventory/products';

const CASE_PACK = {id: 'case', name: 'Case', unitCount: 12, salePrice: 9000, barcode: '5000000000012'};
const OIL = {
  ...PRODUCT_DEFAULTS,
  id: 'oil',
  version: 3,
  sku: 'OIL-1',
  name: 'Oil',
  salePrice: 1000,
  packs: [CASE_PACK],
};
const existing = {
  warehouses: [MAIN_WAREHOUSE, {id: 'north', name: 'North', active: true}],
  products: [OIL],
  productCosts: [{id: 'oil', avgCost: 600}],
  stockLevels: [{id: 'oil_main', onHand: 4}],
};

const planProducts = (lines, options = {}) => planFile('products', lines.join('\n'), {existing, ...options});

describe('an existing product', () => {
  test('is updated by SKU in any case, and a blank cell keeps its value', async () => {
    const {rows} = await planProducts(['SKU,Name,Price', 'oil-1,,12']);
    expect(rows).toMatchObject([
      {
        changedFields: ['salePrice'],
        line: {payload: {id: 'oil', version: 3, sku: 'OIL-1', name: 'Oil', salePrice: 1200}},
      },
    ]);
  });

  test('is unchanged by its own export', async () => {
    const {rows} = await planProducts(['SKU,Name,Price,Cost,On hand,Reserved,Available', 'OIL-1,Oil,10.00,6.00,4,1,3']);
    expect(rows).toMatchObject([{status: 'unchanged', issues: []}]);
  });

  test('is not changed by a nameless row when a named row has its SKU', async () => {
    const plan = await planProducts(['SKU,Name,Price', 'oil-1,,0', 'OIL-1,Oil,10']);
    expect(listStatuses(plan)).toEqual(['error', 'unchanged']);
  });

  test('gets a warning instead of stock', async () => {
    const plan = await planProducts(['SKU,Price,Opening stock', 'OIL-1,12,50']);
    expect(plan).toMatchObject({rows: [{issues: [{code: 'stockIgnored'}]}], totals: {openingQty: 0}});
  });

  test('takes an average cost when it has no cost', async () => {
    const plan = await planProducts(['SKU,Average cost', 'OIL-1,5'], {existing: {products: [OIL]}});
    expect(plan.rows).toMatchObject([{changedFields: ['avgCost'], line: {payload: {avgCost: 500}}}]);
  });

  test('has its cost replaced by a Cost column', async () => {
    const plan = await planProducts(['SKU,Average cost,Cost', 'OIL-1,6,7']);
    expect(listPayloads(plan)).toMatchObject([{avgCost: 700}]);
  });

  test('keeps its pack’s barcode from a new product', async () => {
    const {rows} = await planProducts(['SKU,Name,Price,Barcode', 'B,Rice,1,05000000000012']);
    expect(rows).toMatchObject([{status: 'error', issues: [{code: 'duplicateBarcode'}]}]);
  });
});

describe('new products', () => {
  test('need a name and a price', async () => {
    const {rows} = await planProducts(['SKU,Name,Price', 'A,,']);
    expect(rows[0].issues.map(({column}) => column)).toEqual(['Name', 'Price']);
  });

  test('a repeated SKU is skipped when equal and an error when different', async () => {
    const plan = await planProducts(['SKU,Name,Price', 'a,Rice,1', 'A,Rice,1', 'A,Rice,2']);
    expect(listStatuses(plan)).toEqual(['create', 'skipped', 'error']);
  });

  test('are totalled at cost', async () => {
    const {totals} = await planProducts(['SKU,Name,Price,Cost,Qty', 'A,Rice,3,1.50,2.5', 'B,Tea,3,2,10']);
    expect(totals).toMatchObject({openingQty: 12.5, stockValue: 2375});
  });

  test('take stock in the warehouse that the row names', async () => {
    const plan = await planProducts(['SKU,Name,Price,Qty,Warehouse', 'A,Rice,3,5,north']);
    expect(listPayloads(plan)[0].openingStock).toEqual([{warehouseId: 'north', qty: 5}]);
  });

  test('need a warehouse for each of several stock columns', async () => {
    const plan = planProducts(['Handle,SKU,In stock [Main],In stock [Airport]', 'a,A,1,2']);
    await expect(plan).rejects.toMatchObject({code: 'warehouseRequired'});
  });
});

describe('a Square export', () => {
  const LINES = [
    '\ufeffToken,Item Name,Variation Name,SKU,Description,GTIN,Categories,Price,Online Sale Price,Default Unit Cost,Current Quantity Main,New Quantity Main,Current Quantity North',
    't1,Latte,Small,L-S,Milky,012345678905,Drinks,3.50,3.00,1.00,5,,7',
    't2,Latte,Large,,Milky,,Drinks,4.50,,,,,',
    't3,Scone,Regular,S-1,,,Food,2.00,,,,,',
  ];

  test('gives a product for each variation, with stock by shop', async () => {
    const openingStock = [
      {warehouseId: 'main', qty: 5},
      {warehouseId: 'north', qty: 7},
    ];
    expect(listPayloads(await planProducts(LINES))).toMatchObject([
      {name: 'Latte - Small', barcode: '012345678905', category: 'Drinks', salePrice: 350, avgCost: 100, openingStock},
      {name: 'Scone'},
    ]);
  });

  test('counts the rows that need a SKU', async () => {
    expect((await planProducts(LINES)).totals.missingSkuCount).toBe(1);
  });

  test('generates a SKU that stays the same between imports and releases', async () => {
    expect(listPayloads(await planProducts(LINES, {generateSkus: true}))[1].sku).toBe('LATTEL-D0N3DMKN');
  });
});

describe('a Loyverse export', () => {
  let rows;

  beforeAll(async () => {
    ({rows} = await planProducts([
      'Handle,SKU,Name,Category,Option 1 name,Option 1 value,Cost,Barcode,Price [ร้าน],In stock [ร้าน],Low stock [ร้าน]',
      'tea,10001,ชาเย็น,เครื่องดื่ม,Size,S,8,885001,25,10,2',
      'tea,10002,,,,L,9,,35,-3,',
      'ice,10003,Ice,,,,0,,variable,,',
      'cup,10004,Cup,,,,0,885001,5,,',
    ]));
  });

  test('gives a variant its product’s name and category', () => {
    expect(rows[1].line.payload).toMatchObject({name: 'ชาเย็น - L', category: 'เครื่องดื่ม', salePrice: 3500});
  });

  test('starts negative stock at 0 with a warning', () => {
    expect(rows[1]).toMatchObject({issues: [{code: 'stockIgnored'}], line: {payload: {openingStock: []}}});
  });

  test('fails a variable price', () => {
    expect(rows[2]).toMatchObject({status: 'error', issues: [{column: 'Price [ร้าน]'}]});
  });

  test('fails a repeated barcode', () => {
    expect(rows[3]).toMatchObject({status: 'error', issues: [{code: 'duplicateBarcode'}]});
  });
});

test('a Shopify export gives its variants and skips image rows', async () => {
  const {rows} = await planProducts([
    'Handle,Title,Option1 Value,Option2 Value,Variant SKU,Variant Price,Variant Barcode,Variant Inventory Qty,Image Src',
    "tee,Tee,Red,S,T-1,20.00,'0012345678905,3,a.jpg",
    'tee,,Red,M,T-2,22.00,,4,',
    'tee,,,,,,,,b.jpg',
    'mug,Mug,Default Title,,M-1,8.00,,0,',
  ]);
  expect(rows).toMatchObject([
    {line: {payload: {name: 'Tee - Red / S', barcode: '0012345678905'}}},
    {line: {payload: {name: 'Tee - Red / M'}}},
    {status: 'skipped'},
    {line: {payload: {name: 'Mug'}}},
  ]);
});

test('a WooCommerce export gives variations at the regular price, in their parent’s category', async () => {
  const {rows} = await planProducts([
    'ID,Type,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent',
    '1,variable,cap,Cap,1,,,,Hats,',
    '2,variation,cap-red,Cap - Red,1,,15,18,,cap',
  ]);
  expect(rows).toMatchObject([
    {status: 'skipped'},
    {line: {payload: {sku: 'cap-red', salePrice: 1800, category: 'Hats'}}},
  ]);
});

test('a stock column needs a choice when two warehouses have its name', async () => {
  const warehouses = [MAIN_WAREHOUSE, {...MAIN_WAREHOUSE, id: 'second'}];
  await expect(
    planFile('products', 'SKU,Name,Price,Stock [Main]\nA,Rice,1,5', {existing: {warehouses}}),
  ).rejects.toMatchObject({code: 'warehouseRequired'});
});

test('an unchanged cost is not sent, so it cannot overwrite a receipt that posts after the preview', async () => {
  const existing = {products: [OIL], productCosts: [{id: 'oil', avgCost: 600}]};
  const [payload] = listPayloads(await planFile('products', 'SKU,Price,Cost\nOIL-1,12,6', {existing}));
  expect(payload.avgCost).toBeUndefined();
});

test.each([
  ['an existing category', 'dry\u00a0GOODS', 'Dry goods'],
  ['the category of an earlier row', 'ＴＥＡ', 'Tea'],
])('another spelling of %s takes its spelling', async (_, category, expectedCategory) => {
  const existing = {products: [{...OIL, category: 'Dry goods'}]};
  const plan = await planFile('products', `SKU,Name,Price,Category\nA,Assam,1,Tea\nB,Other,1,${category}`, {existing});
  expect(listPayloads(plan)[1].category).toBe(expectedCategory);
});

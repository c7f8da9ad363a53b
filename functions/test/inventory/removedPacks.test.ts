import {randomUUID} from 'node:crypto';

import {getPricesId} from '@cratewell/domain';

import {
  addCustomer,
  addProduct,
  addWarehouse,
  buildLine,
  buildProductPayload,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildCount, buildCountLine, buildOfflineOptions, CASE_OF_12, getOnHand} from './fixtures';

const UNIT_BREAK = {minQty: 10, unitPrice: 900, packId: null};

let business;
let product;

async function savePacks(packs) {
  const {id, version, sku} = await business.getRecord('products', product.id);
  await business.admin.post('saveProduct', buildProductPayload({id, version, sku, packs}));
}

function buildCaseSale(lineFields = {}) {
  return buildSale(business, [buildLine(product, {packId: 'case', unitPrice: CASE_OF_12.salePrice, ...lineFields})]);
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

beforeEach(async () => {
  product = await addProduct(business, {onHand: 100, packs: [CASE_OF_12]});
});

describe('a price of 90.00 for a case of 12 at 100.00', () => {
  const CASE_BREAK = {minQty: 5, unitPrice: 9000, packId: 'case'};

  async function getPriceBreaks() {
    return (await business.getRecord('prices', getPricesId('trade', product.id))).priceBreaks;
  }

  beforeAll(() => business.admin.post('savePriceList', {id: 'trade', version: 0, name: 'Trade', discountBp: 0}));

  beforeEach(() => {
    const priceBreaks = [UNIT_BREAK, CASE_BREAK];
    return business.admin.post('savePrices', {priceListId: 'trade', productId: product.id, version: 0, priceBreaks});
  });

  test('is deleted with the case', async () => {
    await savePacks([]);
    expect(await getPriceBreaks()).toEqual([UNIT_BREAK]);
  });

  test('becomes 180.00 when the case becomes 24 at 200.00', async () => {
    await savePacks([{...CASE_OF_12, unitCount: 24, salePrice: 20_000}]);
    expect(await getPriceBreaks()).toEqual([UNIT_BREAK, {...CASE_BREAK, unitPrice: 18_000}]);
  });

  test.each([{unitCount: 24}, {salePrice: 20_000}])('stays when the only change is %j', async changes => {
    await savePacks([{...CASE_OF_12, ...changes}]);
    expect(await getPriceBreaks()).toEqual([UNIT_BREAK, CASE_BREAK]);
  });
});

describe('a removed pack', () => {
  beforeEach(() => savePacks([]));

  test('is refused online', async () => {
    await expect(business.admin.post('postSale', buildCaseSale())).rejects.toMatchObject(
      buildRefusal('inactiveRecord', {name: 'Olive oil (Case of 12)'}),
    );
  });

  test('flags an offline sale', async () => {
    expect((await business.admin.post('postSale', buildCaseSale(), buildOfflineOptions())).flags).toEqual([
      'inactiveRecord',
    ]);
  });

  test('keeps its size in an offline sale', async () => {
    await business.admin.post('postSale', buildCaseSale(), buildOfflineOptions());
    expect(await getOnHand(business, product)).toBe(88);
  });

  test('keeps its size in an offline order', async () => {
    const {id, warehouseId, lines} = buildCaseSale();
    const order = {id, version: 0, warehouseId, lines, customerId: (await addCustomer(business)).id};
    await business.admin.post('saveSalesOrder', order, buildOfflineOptions());
    expect((await business.getRecord('salesDocs', id)).lines).toMatchObject([{unitCount: 12}]);
  });

  test('keeps its size in an offline transfer', async () => {
    const transfer = {
      id: randomUUID(),
      fromWarehouseId: business.warehouseId,
      toWarehouseId: (await addWarehouse(business)).id,
      lines: [{productId: product.id, packId: 'case', qty: 2}],
    };
    await business.admin.post('transferStock', transfer, buildOfflineOptions());
    expect(await getOnHand(business, product)).toBe(76);
  });

  test('keeps its size in an offline count', async () => {
    const count = buildCount(business, [buildCountLine(product, 3, {packId: 'case'})]);
    await business.admin.post('postStockCount', count, buildOfflineOptions());
    expect(await getOnHand(business, product)).toBe(36);
  });

  test('sells again once it is added back', async () => {
    await savePacks([CASE_OF_12]);
    expect((await business.admin.post('postSale', buildCaseSale())).flags).toEqual([]);
  });
});

describe('a line with the earlier unitCount of a resized pack', () => {
  beforeEach(() => savePacks([{...CASE_OF_12, unitCount: 6}]));

  test('is refused online', async () => {
    await expect(business.admin.post('postSale', buildCaseSale({unitCount: 12}))).rejects.toMatchObject(
      buildRefusal('inactiveRecord'),
    );
  });

  test('deducts that unitCount offline', async () => {
    await business.admin.post('postSale', buildCaseSale({unitCount: 12}), buildOfflineOptions());
    expect(await getOnHand(business, product)).toBe(88);
  });
});

import {randomUUID} from 'node:crypto';

import {
  addCustomer,
  addProduct,
  buildLine,
  buildRefusal,
  buildSale,
  EmulatorBusiness,
  getStockLevel,
} from '../../../test/support/fixtures';

const CASE_OF_12 = {id: 'case', name: 'Case', unitCount: 12, salePrice: 1000};

let business;
let cashier;
let priceListId;
let customer;
let product;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
  priceListId = randomUUID();
  await business.admin.post('savePriceList', {id: priceListId, version: 0, name: 'Trade', discountBp: 1000});
  customer = await addCustomer(business, {priceListId});
});

beforeEach(async () => {
  product = await addProduct(business, {salePrice: 100, packs: [CASE_OF_12]});
});

function savePrices(priceBreaks, version = 0, client = business.admin) {
  return client.post('savePrices', {priceListId, productId: product.id, version, priceBreaks});
}

async function sellAsCashier(lineFields, customerId) {
  const {id} = await cashier.post('postSale', buildSale(business, [buildLine(product, lineFields)], {customerId}));
  return business.getRecord('salesDocs', id);
}

async function listAuditedChanges(subjectId) {
  const events = await business.listRecords('auditEvents');
  return events
    .filter(event => event.type === 'price' && event.subjectId === subjectId)
    .flatMap(event => event.changes);
}

describe("a cashier's sale", () => {
  test('of a case of 12 costs 10.00 and takes 12 from stock', async () => {
    expect((await sellAsCashier({packId: 'case', unitPrice: 1000})).total).toBe(1000);
    expect((await getStockLevel(business, product)).onHand).toBe(88);
  });

  test("takes the percentage of the customer's price list off", async () => {
    expect((await sellAsCashier({unitPrice: 90}, customer.id)).total).toBe(90);
  });

  test('cannot give the list price to a walk-in customer', async () => {
    await expect(sellAsCashier({unitPrice: 90})).rejects.toMatchObject(
      buildRefusal('priceChanged', {currentPrice: 100}),
    );
  });

  test('uses the break that its quantity of cases reaches', async () => {
    await savePrices([{minQty: 5, unitPrice: 800, packId: 'case'}]);
    expect((await sellAsCashier({packId: 'case', qty: 5, unitPrice: 800}, customer.id)).total).toBe(4000);
  });

  test('cannot use a break that its quantity does not reach', async () => {
    await savePrices([{minQty: 5, unitPrice: 80}]);
    await expect(sellAsCashier({qty: 4, unitPrice: 80}, customer.id)).rejects.toMatchObject(
      buildRefusal('priceChanged', {currentPrice: 90}),
    );
  });

  test('charges a tax-exempt customer no tax', async () => {
    product = await addProduct(business, {taxRateBp: 1500});
    const {id} = await addCustomer(business, {taxExempt: true});
    expect((await sellAsCashier({taxRateBp: 0}, id)).taxTotal).toBe(0);
  });

  test('cannot waive tax for another customer', async () => {
    product = await addProduct(business, {taxRateBp: 1500});
    await expect(sellAsCashier({taxRateBp: 0})).rejects.toMatchObject(buildRefusal('priceChanged'));
  });
});

describe('savePrices', () => {
  test('audits changed and removed breaks', async () => {
    await savePrices([
      {minQty: 1, unitPrice: 95},
      {minQty: 5, unitPrice: 800, packId: 'case'},
    ]);
    await savePrices([{minQty: 1, unitPrice: 92}], 1);
    expect(await listAuditedChanges(product.id)).toEqual(
      expect.arrayContaining([
        {field: 'priceBreaks.each.1', before: 95, after: 92},
        {field: 'priceBreaks.Case.5', before: 800, after: null},
      ]),
    );
  });

  test('refuses a pack that the product does not have', async () => {
    await expect(savePrices([{minQty: 1, unitPrice: 95, packId: 'pallet'}])).rejects.toMatchObject(
      buildRefusal('notFound'),
    );
  });

  test('refuses two prices for one quantity', async () => {
    await expect(
      savePrices([
        {minQty: 1, unitPrice: 95},
        {minQty: 1, unitPrice: 90},
      ]),
    ).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('refuses a cashier', async () => {
    await expect(savePrices([], 0, cashier)).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});

test('savePriceList audits the percentage', async () => {
  expect(await listAuditedChanges(priceListId)).toEqual([{field: 'discountBp', before: 0, after: 1000}]);
});

describe('repriceProducts', () => {
  function repriceProduct(changeBp, client = business.admin) {
    return client.post('repriceProducts', {changeBp, lines: [{productId: product.id, version: product.version}]});
  }

  test('changes the prices of the unit and its packs', async () => {
    await repriceProduct(250);
    expect(await business.getRecord('products', product.id)).toMatchObject({
      salePrice: 103,
      packs: [{salePrice: 1025}],
    });
  });

  test('audits each price', async () => {
    await repriceProduct(-1000);
    expect(await listAuditedChanges(product.id)).toEqual([
      {field: 'salePrice', before: 100, after: 90},
      {field: 'packs.Case', before: 1000, after: 900},
    ]);
  });

  test('skips and reports a product that changed since the preview', async () => {
    await repriceProduct(1000);
    const {lineErrors} = await repriceProduct(1000);
    expect(lineErrors).toMatchObject([{lineIndex: 0, reason: 'versionConflict'}]);
    expect((await business.getRecord('products', product.id)).salePrice).toBe(110);
  });

  test('refuses a reduction of 100%', async () => {
    await expect(repriceProduct(-10_000)).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('refuses a cashier', async () => {
    await expect(repriceProduct(1000, cashier)).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});

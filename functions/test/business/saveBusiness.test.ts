import {
  addCustomer,
  addProduct,
  buildLine,
  buildProductPayload,
  buildRefusal,
  buildSale,
  createRequest,
  EmulatorBusiness,
} from '../../../test/support/fixtures';
import {buildExpense} from './fixtures';

let business;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

async function saveSettings(fields, target = business) {
  const {version} = await target.getBusiness();
  await target.admin.post('saveBusiness', {version, ...fields});
  return target.getBusiness();
}

async function listAuditChanges(subjectId) {
  const events = await business.listRecords('auditEvents');
  return events.filter(event => event.subjectId === subjectId).flatMap(event => event.changes);
}

describe('saveBusiness', () => {
  test('stores the profile and the settings', async () => {
    const fields = {
      name: 'Harbour Wholesale',
      address: '1 Quay Road',
      taxId: 'GB123',
      receiptFooter: 'Thank you',
      defaultTaxRateBp: 2000,
      taxRates: [{name: 'Standard', rateBp: 2000}],
      maxCashierDiscountBp: 1000,
    };
    expect(await saveSettings(fields)).toMatchObject(fields);
  });

  test('keeps an omitted field and restores the default of a null field', async () => {
    await saveSettings({phone: '555 0100', maxCashierDiscountBp: 500});
    expect(await saveSettings({maxCashierDiscountBp: null})).toMatchObject({
      phone: '555 0100',
      maxCashierDiscountBp: 2500,
    });
  });

  test('refuses a stale version with the current record', async () => {
    const {version} = await saveSettings({name: 'First edit'});
    await expect(
      business.admin.post('saveBusiness', {version: version - 1, name: 'Second edit'}),
    ).rejects.toMatchObject(buildRefusal('versionConflict', {currentRecord: {name: 'First edit', version}}));
  });

  test('continues the invoice sequence under a new prefix', async () => {
    const lines = [buildLine(await addProduct(business))];
    const {version} = await business.getBusiness();
    await business.admin.post('postSale', buildSale(business, lines));
    await business.admin.post('saveBusiness', {version, invoicePrefix: 'HW/'});
    expect((await business.admin.post('postSale', buildSale(business, lines))).number).toBe('HW/000002');
  });

  test('logs a changed tax rate with both values', async () => {
    await saveSettings({taxRates: [{name: 'Reduced', rateBp: 500}]});
    await saveSettings({taxRates: [{name: 'Reduced', rateBp: 700}]});
    expect(await listAuditChanges(business.businessId)).toContainEqual({
      field: 'taxRates.Reduced',
      before: 500,
      after: 700,
    });
  });

  test('is forbidden to a manager', async () => {
    const manager = await business.addMember('manager');
    await expect(manager.post('saveBusiness', {version: 1, name: 'Renamed'})).rejects.toMatchObject(
      buildRefusal('forbidden'),
    );
  });
});

describe('currency and time zone', () => {
  function addProductWithoutStock({admin}) {
    return admin.post('saveProduct', buildProductPayload());
  }

  test('can change while nothing is posted', async () => {
    const fields = {currency: 'JPY', timeZone: 'Asia/Tokyo'};
    expect(await saveSettings(fields, await EmulatorBusiness.create())).toMatchObject(fields);
  });

  test.each([
    ['currency', 'EUR'],
    ['timeZone', 'Europe/Paris'],
  ])('%s is locked by a posting', async (field, value) => {
    await business.admin.post('saveExpense', buildExpense());
    await expect(saveSettings({[field]: value})).rejects.toMatchObject(
      buildRefusal('validation', {fieldErrors: {[field]: ['cannot change once anything is posted']}}),
    );
  });

  test.each([
    ['product', addProductWithoutStock],
    ['customer', addCustomer],
  ])('a currency with other decimals is refused once a %s exists', async (_, addRecord) => {
    const newBusiness = await EmulatorBusiness.create();
    await addRecord(newBusiness);
    await expect(saveSettings({currency: 'JPY'}, newBusiness)).rejects.toMatchObject(
      buildRefusal('validation', {
        fieldErrors: {currency: ['must have as many decimals as USD once amounts are stored']},
      }),
    );
  });

  test('a currency with the same decimals is accepted when products exist', async () => {
    const newBusiness = await EmulatorBusiness.create();
    await addProductWithoutStock(newBusiness);
    expect(await saveSettings({currency: 'EUR'}, newBusiness)).toMatchObject({currency: 'EUR'});
  });

  test('can be sent unchanged after a posting', async () => {
    await business.admin.post('saveExpense', buildExpense());
    expect(await saveSettings({currency: 'USD', timeZone: 'UTC', taxId: 'US9'})).toMatchObject({taxId: 'US9'});
  });

  test('are locked by a posting earlier in the same batch', async () => {
    const {admin} = await EmulatorBusiness.create();
    const requests = [
      createRequest('saveExpense', buildExpense()),
      createRequest('saveBusiness', {version: 1, currency: 'EUR'}),
    ];
    await expect(admin.postAll(requests)).rejects.toMatchObject(buildRefusal('validation'));
  });
});

describe('changeProductTaxRates from 15% to 17.5%', () => {
  let matchingProduct;
  let otherProduct;

  beforeAll(async () => {
    matchingProduct = await addProduct(business, {taxRateBp: 1500});
    otherProduct = await addProduct(business, {taxRateBp: 500});
    await business.admin.post('changeProductTaxRates', {
      fromTaxRateBp: 1500,
      toTaxRateBp: 1750,
      lines: [{productId: matchingProduct.id}, {productId: otherProduct.id}],
    });
  });

  test('edits a product at 15%', async () => {
    expect(await business.getRecord('products', matchingProduct.id)).toMatchObject({taxRateBp: 1750, version: 2});
  });

  test('skips a listed product at another rate', async () => {
    expect(await business.getRecord('products', otherProduct.id)).toEqual(otherProduct);
  });

  test('logs the change', async () => {
    expect(await listAuditChanges(matchingProduct.id)).toEqual([{field: 'taxRateBp', before: 1500, after: 1750}]);
  });
});

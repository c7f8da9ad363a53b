import {addWarehouse, buildProductPayload, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {CASE_OF_12, getOnHand, listMovements} from './fixtures';

let business;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

async function createProduct(fields) {
  const {id} = await business.admin.post('saveProduct', buildProductPayload(fields));
  return business.getRecord('products', id);
}

async function editProduct({id, version, sku}, fields) {
  await business.admin.post('saveProduct', buildProductPayload({id, version, sku, ...fields}));
  return business.getRecord('products', id);
}

function buildOpeningStock(qty, warehouseId = business.warehouseId) {
  return {openingStock: [{warehouseId, qty}]};
}

describe('codes', () => {
  test('a SKU that differs only in case and outer spaces names its owner', async () => {
    const owner = await createProduct({sku: 'RICE-5', name: 'Rice'});
    await expect(createProduct({sku: ' rice-5 '})).rejects.toMatchObject(
      buildRefusal('duplicateSku', {recordId: owner.id, name: 'Rice'}),
    );
  });

  test('a barcode that differs only in leading zeros names its owner', async () => {
    const owner = await createProduct({barcode: '036000291452', name: 'Tissues'});
    await expect(createProduct({barcode: '0036000291452'})).rejects.toMatchObject(
      buildRefusal('duplicateBarcode', {recordId: owner.id, name: 'Tissues', barcode: '0036000291452'}),
    );
  });

  test('leading zeros distinguish barcodes of fewer than 8 digits', async () => {
    await createProduct({barcode: '123'});
    expect(await createProduct({barcode: '00123'})).toMatchObject({barcode: '00123'});
  });

  test("a pack's barcode is refused for another product", async () => {
    const owner = await createProduct({packs: [{...CASE_OF_12, barcode: 'CASE-1'}]});
    await expect(createProduct({barcode: 'CASE-1'})).rejects.toMatchObject(
      buildRefusal('duplicateBarcode', {recordId: owner.id}),
    );
  });

  test('a pack cannot share the barcode of its own product', async () => {
    await expect(createProduct({barcode: 'SHARED', packs: [{...CASE_OF_12, barcode: 'SHARED'}]})).rejects.toMatchObject(
      buildRefusal('duplicateBarcode'),
    );
  });

  test('codes that an edit released can be used again', async () => {
    const codes = {sku: 'OLD-SKU', barcode: 'OLD-BARCODE'};
    await editProduct(await createProduct(codes), {sku: 'NEW-SKU', barcode: null});
    expect(await createProduct(codes)).toMatchObject(codes);
  });

  test('a barcode that an edit omitted stays claimed', async () => {
    await editProduct(await createProduct({barcode: 'KEPT'}), {name: 'Renamed'});
    await expect(createProduct({barcode: 'KEPT'})).rejects.toMatchObject(buildRefusal('duplicateBarcode'));
  });

  test('a refused product claims no code', async () => {
    await createProduct({barcode: 'TAKEN'});
    await expect(createProduct({sku: 'FREE', barcode: 'TAKEN'})).rejects.toMatchObject(
      buildRefusal('duplicateBarcode'),
    );
    expect(await createProduct({sku: 'FREE'})).toMatchObject({sku: 'FREE'});
  });
});

describe('edits', () => {
  test('a stale version is refused with the current record and its cost', async () => {
    const product = await createProduct({avgCost: 600});
    await editProduct(product, {salePrice: 1200});
    await expect(editProduct(product, {salePrice: 900})).rejects.toMatchObject(
      buildRefusal('versionConflict', {currentRecord: {version: 2, salePrice: 1200, avgCost: 600}}),
    );
  });

  test('version 0 with an existing id is refused', async () => {
    const {id} = await createProduct();
    await expect(createProduct({id})).rejects.toMatchObject(buildRefusal('duplicateId'));
  });

  test('omitted fields keep their values', async () => {
    const fields = {barcode: 'OMITTED', category: 'Oils', packs: [CASE_OF_12]};
    expect(await editProduct(await createProduct(fields), {})).toMatchObject(fields);
  });

  test('null clears fields', async () => {
    const product = await createProduct({barcode: 'CLEARED', category: 'Oils', packs: [CASE_OF_12]});
    expect(await editProduct(product, {barcode: null, category: null, packs: null})).toMatchObject({
      barcode: null,
      category: null,
      packs: [],
    });
  });

  test('an omitted avgCost keeps its value', async () => {
    const {id} = await editProduct(await createProduct({avgCost: 600}), {});
    expect(await business.getRecord('productCosts', id)).toMatchObject({avgCost: 600, avgCostScaled: 6_000_000});
  });

  test('the record that every member reads holds no cost', async () => {
    expect(JSON.stringify(await createProduct({avgCost: 600}))).not.toMatch(/cost/i);
  });

  test('a product with stock cannot stop tracking it', async () => {
    const product = await createProduct(buildOpeningStock(1));
    await expect(editProduct(product, {tracksStock: false})).rejects.toMatchObject(buildRefusal('validation'));
  });

  test('a clerk is refused', async () => {
    const clerk = await business.addMember('clerk');
    await expect(clerk.post('saveProduct', buildProductPayload())).rejects.toMatchObject(buildRefusal('forbidden'));
  });
});

describe('opening stock', () => {
  test('enters the named warehouse', async () => {
    const warehouse = await addWarehouse(business);
    const product = await createProduct(buildOpeningStock(12.5, warehouse.id));
    expect(await getOnHand(business, product, warehouse.id)).toBe(12.5);
  });

  test('is traced to a movement', async () => {
    const product = await createProduct(buildOpeningStock(12));
    expect(await listMovements(business, product.id)).toMatchObject([{qty: 12, type: 'adjust', reason: 'opening'}]);
  });

  test('is refused on an edit', async () => {
    await expect(editProduct(await createProduct(), buildOpeningStock(1))).rejects.toMatchObject(
      buildRefusal('validation'),
    );
  });

  test('is refused for a product that does not track stock', async () => {
    await expect(createProduct({tracksStock: false, ...buildOpeningStock(1)})).rejects.toMatchObject(
      buildRefusal('validation'),
    );
  });

  test('is refused in an unknown warehouse', async () => {
    await expect(createProduct(buildOpeningStock(1, 'unknown'))).rejects.toMatchObject(buildRefusal('notFound'));
  });
});

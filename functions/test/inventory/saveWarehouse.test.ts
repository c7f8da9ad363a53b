import {randomUUID} from 'node:crypto';

import {addProduct, addWarehouse, buildLine, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {buildAdjustment, buildOfflineOptions} from './fixtures';

let business;
let product;
let warehouse;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  product = await addProduct(business);
});

beforeEach(async () => {
  warehouse = await addWarehouse(business);
});

async function editWarehouse(fields) {
  const {id, version, name, active} = warehouse;
  await business.admin.post('saveWarehouse', {id, version, name, active, ...fields});
  return business.getRecord('warehouses', id);
}

function adjustStock(member, qty, options) {
  return member.post('adjustStock', buildAdjustment(business, product, qty, {warehouseId: warehouse.id}), options);
}

test('renames a warehouse and raises its version', async () => {
  expect(await editWarehouse({name: 'Harbour'})).toMatchObject({name: 'Harbour', version: 2});
});

test('refuses a stale version with the current record', async () => {
  await editWarehouse({name: 'Harbour'});
  await expect(editWarehouse({name: 'Depot'})).rejects.toMatchObject(
    buildRefusal('versionConflict', {currentRecord: {name: 'Harbour'}}),
  );
});

test('refuses a manager', async () => {
  const manager = await business.addMember('manager');
  await expect(
    manager.post('saveWarehouse', {id: randomUUID(), version: 0, name: 'Depot', active: true}),
  ).rejects.toMatchObject(buildRefusal('forbidden'));
});

describe('deactivation', () => {
  test('is accepted once the stock is zero', async () => {
    await adjustStock(business.admin, 1);
    await adjustStock(business.admin, -1);
    expect(await editWarehouse({active: false})).toMatchObject({active: false});
  });

  test.each([0.001, -0.001])('is refused with %d on hand', async qty => {
    await adjustStock(business.admin, qty, buildOfflineOptions());
    await expect(editWarehouse({active: false})).rejects.toMatchObject(buildRefusal('warehouseInUse'));
  });

  test('is refused with a held sale', async () => {
    await business.admin.post('holdSale', {id: randomUUID(), warehouseId: warehouse.id, lines: [buildLine(product)]});
    await expect(editWarehouse({active: false})).rejects.toMatchObject(buildRefusal('warehouseInUse'));
  });

  test('is refused with a pending adjustment', async () => {
    await adjustStock(await business.addMember('clerk'), 1);
    await expect(editWarehouse({active: false})).rejects.toMatchObject(buildRefusal('warehouseInUse'));
  });

  test('is refused for the last active warehouse', async () => {
    const {admin, warehouseId} = await EmulatorBusiness.create();
    await expect(
      admin.post('saveWarehouse', {id: warehouseId, version: 1, name: 'Main', active: false}),
    ).rejects.toMatchObject(buildRefusal('warehouseInUse'));
  });
});

import {randomUUID} from 'node:crypto';

import {addProduct, buildLine, buildRefusal, EmulatorBusiness, getStockLevel} from '../../../test/support/fixtures';
import {postSaleAs} from './fixtures';

let business;
let cashier;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
});

const postSale = (...args) => postSaleAs(business, cashier, ...args);

describe('a held sale', () => {
  async function holdSale() {
    const product = await addProduct(business);
    const lines = [buildLine(product)];
    const {id} = await cashier.post('holdSale', {id: randomUUID(), warehouseId: business.warehouseId, lines});
    return {heldSaleId: id, lines, product};
  }

  test('reserves nothing', async () => {
    const {product} = await holdSale();
    expect(await getStockLevel(business, product)).toMatchObject({onHand: 100, reserved: 0});
  });

  test('is cancelled by selling it', async () => {
    const {heldSaleId, lines} = await holdSale();
    await postSale(lines, {heldSaleId});
    expect((await business.getRecord('salesDocs', heldSaleId)).status).toBe('cancelled');
  });

  test('is replaced by holding it again', async () => {
    const {heldSaleId, lines} = await holdSale();
    await cashier.post('holdSale', {id: randomUUID(), warehouseId: business.warehouseId, lines, heldSaleId});
    expect((await business.getRecord('salesDocs', heldSaleId)).status).toBe('cancelled');
  });

  test('cannot be sold after it was discarded', async () => {
    const {heldSaleId, lines} = await holdSale();
    await cashier.post('discardHeldSale', {id: heldSaleId});
    await expect(postSale(lines, {heldSaleId})).rejects.toMatchObject(buildRefusal('invalidStatus'));
  });

  test('sold a second time offline is flagged', async () => {
    const {heldSaleId, lines} = await holdSale();
    await postSale(lines, {heldSaleId});
    expect((await postSale(lines, {heldSaleId}, {offline: true})).flags).toEqual(['duplicateHeldSale']);
  });

  test('cannot be an invoice', async () => {
    const invoice = await postSale([buildLine(await addProduct(business))]);
    await expect(cashier.post('discardHeldSale', {id: invoice.id}, {offline: true})).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });
});

import {randomUUID} from 'node:crypto';

import {addCustomer, addProduct, buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {addAccountInvoice} from './salesFixtures';

let business;
let cashier;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  cashier = await business.addMember('cashier');
});

async function saveAsCashier(fields, options) {
  const {id} = await cashier.post(
    'saveCustomer',
    {id: randomUUID(), version: 0, name: 'Corner Deli', ...fields},
    options,
  );
  return business.getRecord('customers', id);
}

test('a new customer has no credit and 30 days to pay', async () => {
  expect(await saveAsCashier()).toMatchObject({creditLimit: 0, paymentTermsDays: 30, balance: 0});
});

test.each([{creditLimit: 100}, {paymentTermsDays: 60}, {priceListId: 'trade'}, {taxExempt: true}])(
  'a cashier cannot set %j',
  async fields => {
    await expect(saveAsCashier(fields)).rejects.toMatchObject(buildRefusal('forbidden'));
  },
);

test("a cashier's edit of contact fields keeps the terms and the balance", async () => {
  const customer = await addCustomer(business, {creditLimit: 9000});
  await addAccountInvoice(business, customer, await addProduct(business), 500);
  expect(await saveAsCashier({id: customer.id, version: 1, phone: '555 0100'})).toMatchObject({
    phone: '555 0100',
    creditLimit: 9000,
    balance: 500,
  });
});

test('a customer can be created offline', async () => {
  expect((await saveAsCashier({}, {offline: true})).version).toBe(1);
});

test('a customer cannot be edited offline', async () => {
  const {id} = await addCustomer(business);
  await expect(saveAsCashier({id, version: 1}, {offline: true})).rejects.toMatchObject(buildRefusal('validation'));
});

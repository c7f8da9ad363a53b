import {randomUUID} from 'node:crypto';

import {buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {buildPayment, buildReturn} from './salesFixtures';

let business;
const customer = {id: randomUUID(), version: 0, name: 'Corner Deli'};
const openingBalance = {id: randomUUID(), amount: 5000, dueDate: '2026-01-31'};

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  await business.admin.post('importRecords', {
    id: randomUUID(),
    lines: [{op: 'saveCustomer', payload: customer, openingBalance}],
  });
});

test('an opening balance is paid like an invoice', async () => {
  await business.admin.post('recordCustomerPayment', buildPayment(customer, 2000));
  expect(await business.getRecord('customers', customer.id)).toMatchObject({
    balance: 3000,
    outstandingByDueDate: {'2026-01-31': 3000},
  });
});

test('an opening balance cannot be returned', async () => {
  await expect(business.admin.post('postReturn', buildReturn(openingBalance))).rejects.toMatchObject(
    buildRefusal('invalidStatus'),
  );
});

import {buildRefusal, EmulatorBusiness} from '../../../test/support/fixtures';
import {buildExpense} from './fixtures';

let business;

beforeAll(async () => {
  business = await EmulatorBusiness.create();
});

async function addExpense(fields, options?) {
  const expense = buildExpense(fields);
  await business.admin.post('saveExpense', expense, options);
  return {...expense, version: 1};
}

async function getExpenseTotal(date) {
  return (await business.getRecord('dailyTotals', date)).expenses;
}

test('an offline expense counts on its own date', async () => {
  await addExpense({date: '2025-03-01', amount: 1200}, {offline: true, occurredAt: new Date().toISOString()});
  expect(await getExpenseTotal('2025-03-01')).toBe(1200);
});

test('an edit replaces the amount in the total', async () => {
  const expense = await addExpense({date: '2025-03-02', amount: 1200});
  await business.admin.post('saveExpense', {...expense, amount: 900});
  expect(await getExpenseTotal('2025-03-02')).toBe(900);
});

test('an edit of the date moves the amount between days', async () => {
  const expense = await addExpense({date: '2025-03-03', amount: 1200});
  await business.admin.post('saveExpense', {...expense, date: '2025-03-04'});
  expect([await getExpenseTotal('2025-03-03'), await getExpenseTotal('2025-03-04')]).toEqual([0, 1200]);
});

test('an edit keeps an omitted note', async () => {
  const expense = await addExpense({note: 'March'});
  await business.admin.post('saveExpense', {...expense, note: undefined});
  expect((await business.getRecord('expenses', expense.id)).note).toBe('March');
});

test('an edit cannot be queued', async () => {
  const expense = await addExpense({});
  await expect(business.admin.post('saveExpense', expense, {offline: true})).rejects.toMatchObject(
    buildRefusal('validation'),
  );
});

test('a cashier cannot add an expense', async () => {
  const cashier = await business.addMember('cashier');
  await expect(cashier.post('saveExpense', buildExpense())).rejects.toMatchObject(buildRefusal('forbidden'));
});

describe('a voided expense', () => {
  let expense;

  beforeAll(async () => {
    expense = await addExpense({date: '2025-03-05'});
    await business.admin.post('voidExpense', {id: expense.id, version: 1, reason: 'Entered twice'});
  });

  test('stays stored with the reason', async () => {
    expect(await business.getRecord('expenses', expense.id)).toMatchObject({
      status: 'voided',
      voidReason: 'Entered twice',
      amount: 1500,
    });
  });

  test('leaves the total', async () => {
    expect(await getExpenseTotal('2025-03-05')).toBe(0);
  });

  test('cannot be edited', async () => {
    await expect(business.admin.post('saveExpense', {...expense, version: 2})).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });

  test('cannot be voided again', async () => {
    await expect(business.admin.post('voidExpense', {id: expense.id, version: 2})).rejects.toMatchObject(
      buildRefusal('invalidStatus'),
    );
  });
});

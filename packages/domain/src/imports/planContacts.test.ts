import {listPayloads, listStatuses, planFile} from '../../../../test/support/importFixtures';
import {CUSTOMER_DEFAULTS} from '../sales/customers';

const ANN = {
  ...CUSTOMER_DEFAULTS,
  id: 'ann',
  version: 1,
  name: 'Ann Lee',
  email: 'ann@example.com',
  phone: '0101',
  balance: 500,
};

const planCustomers = (lines, customers = []) => planFile('customers', lines.join('\n'), {existing: {customers}});

test('a name and an address are joined from their parts', async () => {
  const plan = await planCustomers([
    'First Name,Last Name,Company,Address 1,City,Zip',
    'Bob,Ray,,1 High St,Leeds,05021',
  ]);
  expect(listPayloads(plan)).toMatchObject([{name: 'Bob Ray', address: '1 High St, Leeds, 05021'}]);
});

test('a supplier is named after the company, not the contact', async () => {
  const plan = await planFile('suppliers', 'ContactName,CompanyName\nCharlie,Acme');
  expect(listPayloads(plan)).toMatchObject([{name: 'Acme'}]);
});

test('a ruled line is no customer', async () => {
  expect(listStatuses(await planCustomers(['Name,Phone', '-----,-----']))).toEqual(['error']);
});

test('debts and credits are totalled apart', async () => {
  const {totals} = await planCustomers(['Name,Opening balance', 'Ann,10', 'Bob,5.50', 'Cy,(2.00)']);
  expect(totals).toMatchObject({openingDebt: 1550, openingCredit: 200});
});

test('an invalid email address names its column', async () => {
  const {rows} = await planCustomers(['Name,E-mail', 'Ann,ann at home']);
  expect(rows[0].issues).toMatchObject([{column: 'E-mail', message: '“ann at home” is not an email address.'}]);
});

test('an exported customer is unchanged', async () => {
  const {rows} = await planCustomers(
    ['Name,Phone,Email,Credit limit,Balance', 'Ann Lee,0101,ann@example.com,0,5.00'],
    [ANN],
  );
  expect(rows).toMatchObject([{status: 'unchanged', issues: []}]);
});

test('an existing customer gets a warning instead of a balance', async () => {
  const plan = await planCustomers(['Name,Balance', 'Ann Lee,9'], [ANN]);
  expect(plan).toMatchObject({rows: [{issues: [{code: 'balanceIgnored'}]}], totals: {openingDebt: 0}});
});

test.each([
  ['another phone number', 'Ann Lee,0202,', 'update'],
  ['another email address and the same phone number', 'Ann Lee,0101,new@example.com', 'update'],
  ['another email address', 'Ann Lee,,other@example.com', 'create'],
])('a known name with %s (%s) is planned as %s', async (_, line, status) => {
  expect(listStatuses(await planCustomers(['Name,Phone,Email', line], [ANN]))).toEqual([status]);
});

test.each([
  ['another phone number and an account code', 'C2,Ann Lee,0202,'],
  ['another phone number and a balance', ',Ann Lee,0202,50.00'],
  ['an account code and another balance', 'C2,Ann Lee,,50.00'],
])('a known name with %s is an error', async (_, line) => {
  const {rows} = await planCustomers(['Code,Name,Phone,Balance', line], [ANN]);
  expect(rows).toMatchObject([{status: 'error', issues: [{code: 'ambiguousRecord'}]}]);
});

test('a known name and phone number with an account code is the same customer', async () => {
  const plan = await planCustomers(['Code,Name,Phone,Balance', 'C1,Ann Lee,0101,50.00'], [ANN]);
  expect(listStatuses(plan)).toEqual(['unchanged']);
});

test('a second row with the same name and another phone number is another customer', async () => {
  const plan = await planCustomers(['Name,Phone', 'Ann Lee,0101', 'Ann Lee,0202'], [ANN]);
  expect(listStatuses(plan)).toEqual(['unchanged', 'create']);
});

test('a name that two customers share is an error without more details', async () => {
  const {rows} = await planCustomers(['Name,Credit limit', 'Ann Lee,5'], [ANN, {...ANN, id: 'ann-2'}]);
  expect(rows).toMatchObject([{status: 'error', issues: [{code: 'ambiguousRecord'}]}]);
});

test('the Cratewell ID finds a customer under a new name', async () => {
  const plan = await planCustomers(['Cratewell ID,Name', 'ann,Ann Ray'], [ANN]);
  expect(listPayloads(plan)).toMatchObject([{id: 'ann', name: 'Ann Ray'}]);
});

test('a name that two price lists share is an error', async () => {
  const priceLists = ['old', 'new'].map(id => ({id, name: 'Trade'}));
  const {rows} = await planFile('customers', 'Name,Price list\nBob,Trade', {existing: {priceLists}});
  expect(rows).toMatchObject([{status: 'error', issues: [{code: 'ambiguousRecord'}]}]);
});

test('the totals row above a footer is no customer', async () => {
  const plan = await planCustomers(['Name,Balance', 'Ann,10', 'Bob,5', 'TOTAL,15', '', 'Printed on 10 January']);
  expect(listStatuses(plan)).toEqual(['create', 'create', 'skipped', 'skipped']);
});

test('a customer named Total above other customers is imported', async () => {
  expect(listStatuses(await planCustomers(['Name,Balance', 'Total,15', 'Uma,5']))).toEqual(['create', 'create']);
});

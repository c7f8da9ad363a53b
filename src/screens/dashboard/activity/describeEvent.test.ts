import {Formatter} from '../../../format/Formatter';
import {describeEvent} from './describeEvent';

const context = {
  format: new Formatter('USD', 'UTC', 'en-US'),
  getMemberName: userId => ({manager: 'Dana', cashier: 'Luis'})[userId],
  getPriceListName: () => 'Trade',
};

function describeFields(fields) {
  const subject = {subjectId: 'subject-id', subjectName: 'Olive oil'};
  const event = {type: 'price', op: 'saveProduct', userId: 'cashier', managerId: null, changes: [], reason: null};
  return describeEvent({...event, ...subject, ...fields}, context);
}

test.each([
  ['salePrice', 1000, 1250, 'Sale price', '$10.00 → $12.50'],
  ['taxRateBp', 500, 1500, 'Tax rate', '5% → 15%'],
  ['packs.Case 0.5 L', null, 900, 'Case 0.5 L price', 'None → $9.00'],
  ['priceBreaks.kg.2.5', 400, null, 'Price per kg from 2.5', '$4.00 → None'],
  ['taxRates.Reduced', 500, 700, 'Reduced tax rate', '5% → 7%'],
  ['paymentTermsDays', 30, 1, 'Time to pay', '30 days → 1 day'],
  ['priceListId', null, 'list-id', 'Price list', 'None → Trade'],
  ['role', 'clerk', 'manager', 'Role', 'Warehouse clerk → Manager'],
  ['active', true, false, 'Can sign in', 'Yes → No'],
])('a change of %s is worded with both values', (field, before, after, label, value) => {
  expect(describeFields({changes: [{field, before, after}]}).facts).toEqual([{label, value}]);
});

test("a member's first role is an invitation", () => {
  const changes = [{field: 'role', before: null, after: 'clerk'}];
  expect(describeFields({type: 'role', subjectName: 'Priya', changes}).title).toBe('Invited Priya');
});

test('an override names its approver and reason', () => {
  expect(describeFields({type: 'override', managerId: 'manager', reason: 'Dented tin'}).facts).toEqual([
    {label: 'Approved by', value: 'Dana'},
    {label: 'Reason', value: 'Dented tin'},
  ]);
});

test('a subject without a number is named by its operation instead of its id', () => {
  const fields = {type: 'submittedForMember', op: 'transferStock', subjectName: 'subject-id'};
  expect(describeFields(fields).title).toBe('Left “Transfer” unsent on a device');
});

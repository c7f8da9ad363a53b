import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {createMemorySqlite} from '../../../../dev/support/HeadlessDevice';
import {Database} from '../../../database/Database';
import {BUSINESS_MIGRATIONS} from '../../../database/migrations';
import {putRecords} from '../../../database/records';
import {addLine, changePack, changeSupplier, getLineTotal, loadEditorLines} from './editorLines';
import {toOrderDraft} from './orderForm';

const CASE = {id: 'case', name: 'Case', unitCount: 12};
const LINE = {
  productId: 'oil',
  packId: null,
  unitCount: 1,
  qtyOrdered: 2,
  unitCost: 100,
  supplierCosts: [
    {supplierId: 'valley', packId: null, unitCount: 1, unitCost: 100},
    {supplierId: 'valley', packId: 'case', unitCount: 12, unitCost: 1000},
    {supplierId: 'verde', packId: null, unitCount: 1, unitCost: 90},
  ],
};

test('the same product and pack adds to its line', () => {
  expect(addLine([LINE], LINE)).toMatchObject([{qtyOrdered: 4}]);
});

test('another pack of the product gets its own line', () => {
  expect(addLine([LINE], {...LINE, packId: 'case'})).toHaveLength(2);
});

test('changing the supplier prefills their last cost', () => {
  expect(changeSupplier([LINE], 'valley', 'verde')).toMatchObject([{unitCost: 90}]);
});

test('changing the supplier keeps a typed cost', () => {
  expect(changeSupplier([{...LINE, unitCost: 95}], 'valley', 'verde')).toMatchObject([{unitCost: 95}]);
});

test('changing the pack prefills the last cost of that pack', () => {
  expect(changePack(LINE, CASE, 'valley').unitCost).toBe(1000);
});

test('changing the pack converts a typed cost', () => {
  expect(changePack({...LINE, unitCost: 95}, CASE, 'valley').unitCost).toBe(1140);
});

test('a cost that is not a number adds nothing to the total', () => {
  expect(getLineTotal({...LINE, unitCost: NaN})).toBe(0);
});

test.each([
  ['removed', []],
  ['resized', [{...CASE, unitCount: 24}]],
])('10 cases of 12 in unsaved input load as 120 units once the case is %s', async (_, packs) => {
  const database = await Database.open(createMemorySqlite(), 'test', BUSINESS_MIGRATIONS);
  const product = {...PRODUCT_DEFAULTS, id: 'oil', packs, changeSeq: 1};
  await database.transact(transaction => putRecords(transaction, 'products', [product]));
  const line = {productId: 'oil', packId: 'case', unitCount: 12, qtyOrdered: 10, unitCost: 1000};
  const draft = toOrderDraft({lines: [line]}, 'order', 0);
  expect(await loadEditorLines(database, draft.lines, null)).toMatchObject([
    {packId: null, qtyOrdered: 120, unitCost: null},
  ]);
});

import {addLine, changePack, changeSupplier, getLineTotal} from './editorLines';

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

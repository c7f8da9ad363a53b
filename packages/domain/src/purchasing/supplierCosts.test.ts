import {addSupplierCost, findLastCost} from './supplierCosts';

const CASE_COST = {supplierId: 'valley', packId: 'case', unitCount: 24, unitCost: 1000};
const UNIT_COST = {supplierId: 'valley', packId: null, unitCount: 1, unitCost: 50};

test('a new cost replaces the one for the same supplier and pack, and comes first', () => {
  const latestCost = {...CASE_COST, unitCost: 1100};
  expect(addSupplierCost([UNIT_COST, CASE_COST], latestCost)).toEqual([latestCost, UNIT_COST]);
});

test('the cost of the same pack is preferred to a later one', () => {
  expect(findLastCost([UNIT_COST, CASE_COST], 'valley', {id: 'case', unitCount: 24})).toBe(1000);
});

test('the cost of another pack is converted', () => {
  expect(findLastCost([CASE_COST], 'valley', null)).toBe(42);
});

test("another supplier's cost is not used", () => {
  expect(findLastCost([CASE_COST], 'harbour', null)).toBeNull();
});

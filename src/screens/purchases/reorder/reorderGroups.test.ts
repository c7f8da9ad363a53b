import {groupBySupplier} from './reorderGroups';

function buildLine(productId, fields = {}) {
  return {productId, supplierId: 'valley', suggestedQty: 3, unitCost: 100, draft: null, ...fields};
}

test('products without a supplier come last', () => {
  const lines = [buildLine('oil', {supplierId: null}), buildLine('rice', {supplierId: 'verde'}), buildLine('salt')];
  expect(groupBySupplier(lines, {}).map(group => group.supplierId)).toEqual(['verde', 'valley', null]);
});

test('the user’s quantity replaces the suggested one', () => {
  expect(groupBySupplier([buildLine('oil'), buildLine('rice')], {oil: 5})).toMatchObject([{total: 800}]);
});

test('a quantity of 0 leaves the product off the order', () => {
  expect(groupBySupplier([buildLine('oil')], {oil: 0})).toMatchObject([{orderedLines: []}]);
});

test('a product that is on a draft is not ordered again', () => {
  const line = buildLine('oil', {draft: {id: 'order', number: 'PO-000001'}});
  expect(groupBySupplier([line], {})).toMatchObject([{orderedLines: []}]);
});

import {listShippableQuantities} from './orders';

const line = {productId: 'oil', qty: 4, unitCount: 1, tracksStock: true};

test.each([
  ['earlier lines take the stock first', [line, line], 5, [4, 1]],
  ['a pack is not split', [{...line, unitCount: 12}], 30, [2]],
  ['negative stock ships nothing', [line], -2, [0]],
  ['an untracked product ships whole', [{...line, tracksStock: false}], 0, [4]],
])('%s', (_, lines, onHand, expectedQuantities) => {
  expect(listShippableQuantities(lines, () => onHand)).toEqual(expectedQuantities);
});

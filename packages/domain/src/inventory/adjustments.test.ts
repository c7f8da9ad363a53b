import {groupAdjustments} from './adjustments';

test('groupAdjustments groups the parts of a count and leaves single adjustments apart', () => {
  const [firstPart, secondPart] = [
    {id: 'a', countId: 'count'},
    {id: 'b', countId: 'count'},
  ];
  const [damage, loss] = [
    {id: 'c', countId: null},
    {id: 'd', countId: null},
  ];
  expect(groupAdjustments([firstPart, damage, secondPart, loss])).toEqual([[firstPart, secondPart], [damage], [loss]]);
});

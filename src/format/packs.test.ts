import {Formatter} from './Formatter';
import {describeInPacks} from './packs';

const format = new Formatter('USD', 'UTC', 'en-US');
const CASE = {name: 'Case', unitCount: 12};

test.each([
  [149, [CASE], '12 cases + 5'],
  [12, [CASE], '1 case'],
  [12.5, [CASE], '1 case + 0.5'],
  [505, [CASE, {name: 'Pallet', unitCount: 480}], '1 pallet + 2 cases + 1'],
  [20, [{name: 'Box', unitCount: 10}], '2 boxes'],
  [12, [{name: '6-pack', unitCount: 6}], '2 × 6-pack'],
  [11, [CASE], undefined],
  [-30, [CASE], undefined],
])('describes %d units in %j as %s', (units, packs, expected) => {
  expect(describeInPacks(units, packs, format)).toBe(expected);
});

import {Formatter} from '../../format/Formatter';
import {describeMetric} from './metrics';

const format = new Formatter('USD', 'UTC', 'en-US');

test.each([
  ['revenue', 10_000, 10_820, {direction: 'up', size: '8.2%', color: 'success'}],
  ['expenses', 10_000, 10_200, {direction: 'up', size: '2%', color: 'error'}],
  ['costOfGoods', 10_000, 5000, {direction: 'down', size: '50%', color: 'textSecondary'}],
  ['invoiceCount', 600, 569, {direction: 'down', size: '31', color: 'error'}],
  ['revenue', 0, 2500, {direction: 'up', size: '$25.00', color: 'success'}],
  ['netProfit', -1000, 500, {direction: 'up', size: '$15.00', color: 'success'}],
  ['revenue', 0, 0, {direction: null, size: 'No change', color: 'textSecondary'}],
])('the change of %s from %d to %d', (name, previous, current, expectedChange) => {
  const figures = {revenue: 0, costOfGoods: 0, [name]: current, previous: {[name]: previous}};
  expect(describeMetric(name, figures, format).change).toEqual(expectedChange);
});

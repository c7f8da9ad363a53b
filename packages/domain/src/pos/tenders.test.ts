import fc from 'fast-check';

import {getQuickCashAmounts, settleTenders} from './tenders';

const tendersArbitrary = fc.array(
  fc.record({method: fc.constantFrom('cash', 'card', 'account'), amount: fc.integer({min: 1, max: 5000})}),
);

test('cash 20.00 and then card 20.00 on 34.50 give 5.50 change', () => {
  expect(
    settleTenders(3450, [
      {method: 'cash', amount: 2000},
      {method: 'card', amount: 2000},
    ]),
  ).toMatchObject({card: 2000, cash: 1450, change: 550});
});

test('the parts of a settlement add up to the total', () => {
  fc.assert(
    fc.property(fc.nat(10_000), tendersArbitrary, (total, tenders) => {
      const {cash, card, account, remaining, nonCashExcess} = settleTenders(total, tenders);
      expect(cash + card + account + remaining - nonCashExcess).toBe(total);
    }),
    {seed: 1},
  );
});

test.each([
  [7698, 'USD', [7700, 8000, 10_000]],
  [2000, 'USD', [5000, 10_000]],
  [347, 'JPY', [400, 500, 1000]],
])('quick cash for %i %s is %j', (amountDue, currency, expectedAmounts) => {
  expect(getQuickCashAmounts(amountDue, currency)).toEqual(expectedAmounts);
});

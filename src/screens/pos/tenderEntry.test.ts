import {Formatter} from '../../format/Formatter';
import {summarizeTenders} from './tenderEntry';

const format = new Formatter('USD', 'UTC', 'en-US');

test('the selected method takes what is left until an amount is typed', () => {
  expect(summarizeTenders({method: 'card', texts: {cash: '20'}}, 3450, null, format).tenders).toEqual([
    {method: 'cash', amount: 2000},
    {method: 'card', amount: 1450},
  ]);
});

test('a zero total needs no tender', () => {
  expect(summarizeTenders({method: 'cash', texts: {}}, 0, null, format)).toMatchObject({
    tenders: [],
    errorMessage: null,
  });
});

test('a decimal comma is read where the locale types one', () => {
  expect(
    summarizeTenders({method: 'cash', texts: {cash: '40,5'}}, 3450, null, new Formatter('EUR', 'UTC', 'de-DE'))
      .settlement.change,
  ).toBe(600);
});

test.each([
  ['card above the total', {method: 'card', texts: {card: '40'}}, 'Only cash gives change'],
  ['too little cash', {method: 'cash', texts: {cash: '30'}}, '$4.50 is still to pay'],
  ['an account without a customer', {method: 'account', texts: {}}, 'Choose a customer'],
  ['a barcode scanned into the amount', {method: 'cash', texts: {cash: '96385074'}}, 'looks like a barcode'],
  ['text that is no amount', {method: 'cash', texts: {cash: '4o'}}, 'isn’t an amount'],
])('%s stops the sale', (_, entry, expectedText) => {
  expect(summarizeTenders(entry, 3450, null, format).errorMessage).toContain(expectedText);
});

test('cash 10 and account 20 on a balance of 90 exceed a limit of 100 by 10', () => {
  const customer = {id: 'cafe', name: 'Café', balance: 9000, creditLimit: 10_000};
  expect(summarizeTenders({method: 'account', texts: {cash: '10'}}, 3000, customer, format).errorMessage).toBe(
    'Credit limit exceeded by 10.00',
  );
});

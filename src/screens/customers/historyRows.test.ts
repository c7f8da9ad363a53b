import {buildCustomer} from '../../../test/support/salesRecords';
import {Formatter} from '../../format/Formatter';
import {buildHistoryRows} from './historyRows';

const format = new Formatter('USD', 'UTC', 'en-US');
const invoice = {id: '1', date: '2026-03-10', type: 'invoice', amount: 5000, refId: 'sale', method: null, changeSeq: 4};
const payment = {...invoice, id: '2', type: 'payment', amount: -2000, refId: 'group', method: 'bank', changeSeq: 5};

function buildRows(customerFields, items, isFromCache = false) {
  return buildHistoryRows(buildCustomer(customerFields), {items, isFromCache}, undefined, format);
}

test('cached entries have running balances when they reach the account’s last change', () => {
  const rows = buildRows({balance: 4000, changeSeq: 5}, [payment, invoice], true);

  expect(rows.map(row => row.balance)).toEqual([4000, 6000]);
});

test('cached entries have no running balance when a later entry may be missing', () => {
  const rows = buildRows({balance: 4000, changeSeq: 9}, [{...payment, changeSeq: 0}, invoice], true);

  expect(rows.map(row => row.balance)).toEqual([4000, null]);
});

test('a reversed payment is marked', () => {
  const [, paymentRow] = buildRows({}, [{...payment, id: '3', type: 'reversal', amount: 2000}, payment]);

  expect(paymentRow.badge.label).toBe('Reversed');
});

test('the tender of a counter sale opens its invoice', () => {
  const [tenderRow] = buildRows({}, [{...payment, refId: 'sale'}, invoice]);

  expect(tenderRow.target).toEqual({kind: 'salesDoc', id: 'sale'});
});

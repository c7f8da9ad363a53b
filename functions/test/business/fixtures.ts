import {randomUUID} from 'node:crypto';

import {addDaysToDate, getBusinessDate} from '@cratewell/domain';

import {buildSale} from '../../../test/support/fixtures';

/** Returns the UTC date `dayCount` days ago. */
export function getPastDate(dayCount) {
  return addDaysToDate(getBusinessDate(new Date(), 'UTC'), -dayCount);
}

export function buildExpense(fields = {}) {
  return {
    id: randomUUID(),
    version: 0,
    date: getPastDate(0),
    category: 'Rent',
    amount: 1500,
    method: 'cash',
    ...fields,
  };
}

/** Posts an offline sale that occurred at `occurredAt`, within the last 90 days. */
export function postSaleAt(business, occurredAt, lines, fields) {
  return business.admin.post('postSale', buildSale(business, lines, fields), {offline: true, occurredAt});
}

export function getDashboardOfDate(business, date) {
  return business.admin.call('dashboard', {period: {from: date, to: date}});
}

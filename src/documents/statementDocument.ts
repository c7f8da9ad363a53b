import {
  AGEING_BUCKETS,
  buildStatement,
  calculateAccountAgeing,
  type Business,
  type Customer,
  type DateRange,
} from '@cratewell/domain';

import {accounts, ageingBucketNames} from '../constants/strings/accounts';
import {dateRanges} from '../constants/strings/common';
import {statement} from '../constants/strings/customers';
import type {Formatter} from '../format/Formatter';
import {listPresentValues} from '../format/LabelledValue';
import type {PrintableDocument} from '../services/types';
import {toFileName} from './fileName';
import {getCustomerParty} from './invoiceDocument';
import {renderPageDocument, type PageTable} from './pageDocument';

interface StatementContent {
  customer: Customer;
  period: DateRange;
  /** Newest first, from `period.from` to the present. */
  entries: readonly {date: string; title: string; reference: string | null; amount: number}[];
}

function buildAgeingTable(customer: Customer, format: Formatter): PageTable {
  const today = format.getToday();
  const ageing = calculateAccountAgeing(customer, today);
  return {
    title: statement.ageingTitle(format.formatFullDate(today)),
    columns: AGEING_BUCKETS.map(bucket => ({header: ageingBucketNames[bucket], isNumeric: true})),
    rows: [AGEING_BUCKETS.map(bucket => format.formatMoney(ageing[bucket]))],
  };
}

export function renderStatement(
  {customer, period, entries}: StatementContent,
  business: Business,
  format: Formatter,
): PrintableDocument {
  const {name, address, taxId, balance} = customer;
  const {openingBalance, rows, debitTotal, creditTotal, closingBalance} = buildStatement(entries, balance, period);
  const entryTable: PageTable = {
    title: accounts.historyTitle,
    columns: [
      {header: accounts.date, isDate: true},
      ...[accounts.entry, accounts.reference].map(header => ({header})),
      ...[statement.charges, statement.credits, accounts.balance].map(header => ({header, isNumeric: true})),
    ],
    rows: [
      [format.formatFullDate(period.from), statement.openingBalance, '', '', '', format.formatMoney(openingBalance)],
      ...rows.map(row => [
        format.formatFullDate(row.date),
        row.title,
        row.reference,
        row.amount >= 0 && format.formatMoney(row.amount),
        row.amount < 0 && format.formatMoney(-row.amount),
        format.formatMoney(row.balance),
      ]),
    ],
  };
  const document = renderPageDocument(business, {
    title: statement.title,
    party: getCustomerParty({customerName: name, customerAddress: address, customerTaxId: taxId}, statement.account),
    details: listPresentValues({
      [dateRanges.from]: format.formatFullDate(period.from),
      [dateRanges.to]: format.formatFullDate(period.to),
    }),
    tables: [...(balance > 0 ? [buildAgeingTable(customer, format)] : []), entryTable],
    totals: [
      {label: statement.openingBalance, value: format.formatMoney(openingBalance)},
      {label: statement.charges, value: format.formatMoney(debitTotal)},
      {label: statement.credits, value: format.formatMoney(0 - creditTotal)},
      {label: statement.closingBalance, value: format.formatMoney(closingBalance), isEmphasized: true},
    ],
  });
  return {...document, fileName: toFileName(`${statement.title} ${period.to} ${name}`)};
}

import {uniq} from 'es-toolkit';

import {FIXED_PREFIXES} from '../business/settings';
import {formatDocumentNumber} from '../codes';
import type {RecordQuery} from '../query';
import {SALES_QUERIES} from './queries';

export interface SalesSearchQueries {
  salesDocs: RecordQuery<'salesDocs'>[];
  creditNotes: RecordQuery<'creditNotes'>;
}

/** `42` stands for that number in every series, and `so-42` for `SO-000042`. */
function listNumberCandidates(text: string, invoicePrefix: string): string[] {
  const [, typedPrefix = '', digits] = /^(.*?)(\d{1,15})$/.exec(text.toUpperCase().replace(/[\s#-]/g, '')) ?? [];
  const prefixes = [invoicePrefix, FIXED_PREFIXES.nextOrderNo, FIXED_PREFIXES.nextCreditNoteNo].filter(prefix =>
    prefix.toUpperCase().startsWith(typedPrefix),
  );
  const numbers = digits ? prefixes.map(prefix => formatDocumentNumber(prefix, Number(digits))) : [];
  return uniq([text, text.toUpperCase(), ...numbers]);
}

/**
 * Returns the queries that find documents by number, order number, offline reference or the
 * customer's own reference. The caller merges their results by id.
 */
export function buildSalesSearchQueries(searchText: string, invoicePrefix: string): SalesSearchQueries {
  const text = searchText.trim();
  const numbers = listNumberCandidates(text, invoicePrefix);
  const shortReference = text.toUpperCase().replace(/^(\w{4})[\s-]?(\w{4})$/, '$1-$2');
  const filters = [{number: numbers}, {orderNumber: numbers}, {shortReference}, {customerReference: text}];
  return {
    salesDocs: filters.map(where => SALES_QUERIES.salesDocsByReference({where})),
    creditNotes: SALES_QUERIES.creditNotesByNumber({where: {number: numbers}}),
  };
}

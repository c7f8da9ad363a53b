import type {Business} from '@cratewell/domain';

import {exporting} from '../constants/strings/common';
import type {Formatter} from '../format/Formatter';
import type {PrintableDocument} from '../services/types';
import {renderPageDocument} from './pageDocument';

/** `money` takes minor units, `percent` basis points and `date` `YYYY-MM-DD`. Codes are `text`. */
export type ExportColumn<Row> = {
  header: string;
  /** Left off the PDF, which has room for about eight columns. */
  isSpreadsheetOnly?: boolean;
} & (
  | {type: 'text' | 'date'; getValue(row: Row): string | null}
  | {type: 'money' | 'number' | 'percent'; getValue(row: Row): number | null}
);

export interface ExportTable<Row> {
  title: string;
  /** The filter or period, shown on the PDF. */
  subtitle?: string;
  columns: readonly ExportColumn<Row>[];
}

/** Joins the labels of the filters that are on, and the search text, into a `subtitle`. */
export function formatSubtitle(labels: readonly (string | false | null | undefined)[], searchText = ''): string {
  return [...labels, searchText !== '' && exporting.matching(searchText)].filter(Boolean).join(', ');
}

export function isNumericColumn<Row>({type}: ExportColumn<Row>): boolean {
  return type !== 'text' && type !== 'date';
}

export function formatCell<Row>(column: ExportColumn<Row>, row: Row, format: Formatter): string {
  const value = column.getValue(row);
  if (typeof value !== 'number') {
    return value !== null && column.type === 'date' ? format.formatFullDate(value) : (value ?? '');
  }
  if (column.type === 'money') {
    return format.formatMoney(value);
  }
  return column.type === 'percent' ? format.formatPercent(value) : format.formatQty(value);
}

export function renderTableDocument<Row>(
  {title, subtitle, columns}: ExportTable<Row>,
  rows: readonly Row[],
  business: Business,
  format: Formatter,
): PrintableDocument {
  const pageColumns = columns.filter(column => !column.isSpreadsheetOnly);
  return renderPageDocument(business, {
    title,
    number: subtitle ?? format.formatFullDate(format.getToday()),
    tables: [
      {
        columns: pageColumns.map(column => ({
          header: column.header,
          isNumeric: isNumericColumn(column),
          isDate: column.type === 'date',
        })),
        rows: rows.map(row => pageColumns.map(column => formatCell(column, row, format))),
      },
    ],
  });
}

import {readFileSync} from 'node:fs';

import {read, utils} from 'xlsx';

export type CsvRow<Column extends string> = Record<Column, string>;

/** Reads a CSV file with a header row. Every value stays text, and an empty one is the empty string. */
export function readCsvRows<Row>(path: string): Row[] {
  const workbook = read(readFileSync(path, 'utf8'), {type: 'string', raw: true});
  return Object.values(workbook.Sheets).flatMap(sheet => utils.sheet_to_json<Row>(sheet, {defval: ''}));
}

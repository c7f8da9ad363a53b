import type {z} from 'zod';

import {listByName, type ColumnMapping} from './columns';
import {CellError, type ImportIssue, type ImportIssueCode} from './errors';
import type {ImportField} from './fields';
import type {NumberFormat} from './numbers';
import {getCellText, type ImportCell} from './readFile';
import type {ImportRow} from './table';
import {checkCell, parseTextCell, type DateOrder} from './values';

const MAX_QUOTED_LENGTH = 40;

type CellParser<Value> = (cell: ImportCell, format: NumberFormat) => Value;

/** A column is given by its field or by its index. */
type ColumnReference = ImportField | number;

export interface TableLayout {
  headers: readonly string[];
  rows: readonly ImportRow[];
  mapping: ColumnMapping;
  columnIndexByField: ReadonlyMap<string, number>;
  format: NumberFormat;
  dateOrder: DateOrder | null;
}

function describeSchemaIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? `is longer than ${issue.maximum} characters.` : `is above ${issue.maximum}.`;
  }
  return issue.code === 'invalid_format' && issue.format === 'email' ? 'is not an email address.' : 'is not allowed.';
}

/** Reads the values of one row and collects its errors and warnings. */
export class RowReader {
  readonly rowNumber: number;
  /** The row's cells, with the values that it inherits. */
  readonly cells: ImportCell[];
  readonly errors: ImportIssue[] = [];
  readonly warnings: ImportIssue[] = [];

  constructor(
    readonly layout: TableLayout,
    row: ImportRow,
  ) {
    this.rowNumber = row.rowNumber;
    this.cells = [...row.cells];
  }

  /** Returns the unparsed text, which is empty for a blank cell or an unmapped field. */
  getText(column: ColumnReference): string {
    return getCellText(this.cells[this.getColumnIndex(column)]);
  }

  /** Returns undefined for a blank cell, and for an invalid one, whose error it records. */
  read<Value>(column: ColumnReference, parse: CellParser<Value>): Value | undefined {
    const cell = this.cells[this.getColumnIndex(column)];
    if (!cell) {
      return undefined;
    }
    try {
      checkCell(cell);
      const value = parse(cell, this.layout.format);
      return value === '' ? undefined : value;
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      this.addError(error.code, column, `${this.quote(column)} ${error.message}`);
      return undefined;
    }
  }

  /** Returns the one record that the cell names. `noun` is for the error. Without `records`, any name is accepted. */
  readNamedRecord<Named extends {name: string}>(
    field: ImportField,
    records: readonly Named[] | undefined,
    noun: string,
  ): Named | undefined {
    const name = this.read(field, parseTextCell);
    if (!name || !records) {
      return undefined;
    }
    const matches = listByName(records, name);
    if (matches.length === 0) {
      this.addError('notFound', field, `No ${noun} is named ${this.quote(field)}.`);
    } else if (matches.length > 1) {
      this.addError('ambiguousRecord', field, `More than one ${noun} is named ${this.quote(field)}. Rename one.`);
    }
    return matches[0];
  }

  /** Fills the blank cells of `fields` from `parent`. */
  inherit(parent: RowReader, fields: readonly ImportField[]): void {
    for (const columnIndex of fields.map(field => this.getColumnIndex(field)).filter(index => index >= 0)) {
      this.cells[columnIndex] ||= parent.cells[columnIndex] ?? '';
    }
  }

  quote(column: ColumnReference): string {
    const text = this.getText(column);
    return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
  }

  createIssue(code: ImportIssueCode, column: ColumnReference | null, message: string): ImportIssue {
    return {code, column: column === null ? null : (this.layout.headers[this.getColumnIndex(column)] ?? null), message};
  }

  addError(code: ImportIssueCode, column: ColumnReference | null, message: string): void {
    this.errors.push(this.createIssue(code, column, message));
  }

  addWarning(code: ImportIssueCode, column: ColumnReference, message: string): void {
    this.warnings.push(this.createIssue(code, column, message));
  }

  /** Records an error when the cell of `field` is blank. */
  requireValue(field: ImportField, message: string): void {
    if (!this.getText(field)) {
      this.addError('missingValue', field, message);
    }
  }

  /** Applies the server's schema to `payload`, unless the row has failed already. Returns whether the row is valid. */
  validate(schema: z.ZodType, payload: unknown): boolean {
    const issues = this.errors.length === 0 ? schema.safeParse(payload).error?.issues : [];
    for (const issue of issues ?? []) {
      const field = String(issue.path[0]) as ImportField;
      const subject = this.getText(field) ? this.quote(field) : 'A value';
      this.addError('invalidValue', field, `${subject} ${describeSchemaIssue(issue)}`);
    }
    return this.errors.length === 0;
  }

  private getColumnIndex(column: ColumnReference): number {
    return typeof column === 'number' ? column : (this.layout.columnIndexByField.get(column) ?? -1);
  }
}

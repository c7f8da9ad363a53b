/** An error in the whole file or its column mapping. `message` is shown to the user. */
export class ImportFileError extends Error {
  constructor(
    readonly code:
      | 'tooLarge'
      | 'tooManyRows'
      | 'unreadable'
      | 'empty'
      | 'unclosedQuote'
      | 'missingColumn'
      | 'duplicateColumn'
      | 'ambiguousColumn'
      | 'warehouseRequired'
      | 'priceListRequired',
    message: string,
  ) {
    super(message);
    this.name = 'ImportFileError';
  }
}

export type ImportIssueCode =
  | 'unreadableText'
  | 'formulaError'
  | 'scientificNotation'
  | 'unexpectedDate'
  | 'invalidValue'
  | 'ambiguousNumber'
  | 'ambiguousDate'
  | 'tooManyDecimals'
  | 'otherCurrency'
  | 'extraCells'
  | 'missingValue'
  | 'missingSku'
  | 'duplicateRow'
  | 'duplicateBarcode'
  | 'ambiguousRecord'
  | 'notFound'
  | 'refused'
  | 'notARecord'
  | 'rounded'
  | 'stockIgnored'
  | 'costIgnored'
  | 'balanceIgnored';

/** Why a row failed or was skipped, or a warning about a row that is imported. */
export interface ImportIssue {
  code: ImportIssueCode;
  /** The header of the column, as the file spells it. */
  column: string | null;
  /** A sentence for the user. */
  message: string;
}

/** Thrown by a value parser. `message` completes a sentence that starts with the cell's text. */
export class CellError extends Error {
  constructor(
    readonly code: ImportIssueCode,
    message: string,
  ) {
    super(message);
  }
}

/** Returns one line that names the row, and the column and cause of each issue. */
export function describeImportIssues(rowNumber: number, issues: readonly ImportIssue[]): string {
  const sentences = issues.map(({column, message}) => (column ? `Column “${column}”: ${message}` : message));
  return `Row ${rowNumber}. ${sentences.join(' ')}`;
}

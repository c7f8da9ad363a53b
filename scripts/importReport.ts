import {
  describeImportIssues,
  getCurrencyDecimals,
  sumQty,
  toMajorUnits,
  type ImportPlan,
  type PlannedRow,
} from '@cratewell/domain';
import {omit} from 'es-toolkit';

function describeRecord({line}: PlannedRow): object {
  switch (line?.op) {
    case 'saveProduct': {
      const {openingStock, ...fields} = omit(line.payload, ['id', 'version']);
      return {...fields, openingQty: openingStock ? sumQty(openingStock.map(({qty}) => qty)) : undefined};
    }
    case 'saveCustomer':
      return {
        ...omit(line.payload, ['id', 'version']),
        openingBalance: line.openingBalance?.amount,
        dueDate: line.openingBalance?.dueDate,
      };
    case 'saveSupplier':
      return omit(line.payload, ['id', 'version']);
    default:
      return {productId: line?.payload.productId, priceBreaks: line?.payload.priceBreaks};
  }
}

function listMessages(rows: readonly PlannedRow[]): {rowNumber: number; message: string}[] {
  return rows.map(({rowNumber, issues}) => ({rowNumber, message: describeImportIssues(rowNumber, issues)}));
}

function groupMessages({rows}: ImportPlan): Record<'errors' | 'skipped' | 'warnings', ReturnType<typeof listMessages>> {
  return {
    errors: listMessages(rows.filter(row => row.status === 'error')),
    skipped: listMessages(rows.filter(row => row.status === 'skipped')),
    warnings: listMessages(rows.filter(row => row.line && row.issues.length > 0)),
  };
}

/** Every row of the file is in exactly one of `rows`, `errors` and `skipped`. */
export function formatJsonReport(plan: ImportPlan): string {
  const rows = plan.rows
    .filter(row => row.line)
    .map(row => ({rowNumber: row.rowNumber, status: row.status, ...describeRecord(row)}));
  return JSON.stringify({rows, ...groupMessages(plan), ignoredColumns: plan.ignoredHeaders, totals: plan.totals});
}

export function formatTextReport(plan: ImportPlan, currency: string, isDryRun: boolean): string {
  const {rowCounts, openingQty, stockValue, openingDebt, openingCredit} = plan.totals;
  const formatAmount = (amount: number): string =>
    `${toMajorUnits(amount, currency).toFixed(getCurrencyDecimals(currency))} ${currency}`;
  const lines = [
    ...Object.entries(groupMessages(plan)).flatMap(([group, messages]) =>
      messages.map(({message}) => `[${group}] ${message}`),
    ),
    plan.ignoredHeaders.length > 0 && `Columns left out: ${plan.ignoredHeaders.join(', ')}`,
    `${plan.rows.length} rows: ${rowCounts.create} new, ${rowCounts.update} updated, ${rowCounts.unchanged} unchanged, ${rowCounts.skipped} skipped, ${rowCounts.error} failed.`,
    openingQty > 0 && `Opening stock: ${openingQty} units, ${formatAmount(stockValue)} at cost.`,
    openingDebt + openingCredit > 0 &&
      `Opening balances: ${formatAmount(openingDebt)} owed, ${formatAmount(openingCredit)} in credit.`,
    isDryRun && 'This was a dry run; nothing was written.',
  ];
  return lines.filter(Boolean).join('\n');
}

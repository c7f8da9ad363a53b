import {chunk} from 'es-toolkit';

import type {RefusalDetails} from '../errors';
import {MAX_DOCUMENT_LINES} from '../limits';
import type {OperationResult, PayloadInput} from '../operations';
import type {ImportIssue} from './errors';
import {calculateImportTotals, type ImportPlan, type PlannedRow} from './plan';
import type {ImportLine} from './planning';

export interface ImportRequest {
  op: 'importRecords';
  payload: PayloadInput<'importRecords'>;
  clientOpId: string;
}

function describeRefusal({reason, name, barcode, fieldErrors}: RefusalDetails): string {
  switch (reason) {
    case 'duplicateSku':
      return `The SKU was given to ${name} after the preview. Import the row again to update that product.`;
    case 'duplicateBarcode':
      return `The barcode ${barcode} already belongs to ${name}.`;
    case 'duplicateId':
    case 'versionConflict':
      return 'Someone saved this record after the preview. Import the row again to update it.';
    case 'inactiveRecord':
      return `${name} is no longer active.`;
    case 'notFound':
      return 'Its warehouse, price list or pack no longer exists.';
    case 'forbidden':
      return 'Your role may not make this change.';
    default:
      return fieldErrors?.tracksStock
        ? 'Stock tracking cannot be turned off while the product is in stock, reserved or on order.'
        : 'One of its values was not accepted.';
  }
}

/** Posts a confirmed plan in batches. After `post` rejects, calling it again resumes with the same `clientOpId`. */
export class ImportRun {
  private readonly batches: {id: string; lines: ImportLine[]}[];
  private readonly issuesByLine = new Map<ImportLine, ImportIssue>();
  private postedBatchCount = 0;

  constructor(
    private readonly plan: ImportPlan,
    createId: () => string,
  ) {
    const lines = new Set(plan.rows.flatMap(({status, line}) => (line && status !== 'unchanged' ? line : [])));
    this.batches = chunk([...lines], MAX_DOCUMENT_LINES).map(batchLines => ({id: createId(), lines: batchLines}));
  }

  /** Returns the plan with the rows that the server refused as errors. `onProgress` gets values up to 1. */
  async post(
    postOperation: (request: ImportRequest) => Promise<OperationResult>,
    onProgress?: (progress: number) => void,
  ): Promise<ImportPlan> {
    for (const batch of this.batches.slice(this.postedBatchCount)) {
      // The callable SDK sends undefined as null, which would clear the field of a blank cell.
      const payload = JSON.parse(JSON.stringify(batch)) as ImportRequest['payload'];
      const {lineErrors = []} = await postOperation({op: 'importRecords', payload, clientOpId: batch.id});
      for (const details of lineErrors) {
        const line = batch.lines[details.lineIndex];
        if (line) {
          this.issuesByLine.set(line, {code: 'refused', column: null, message: describeRefusal(details)});
        }
      }
      this.postedBatchCount += 1;
      onProgress?.(this.postedBatchCount / this.batches.length);
    }
    const rows = this.plan.rows.map((row): PlannedRow => {
      const issue = row.line && row.status !== 'unchanged' && this.issuesByLine.get(row.line);
      return issue ? {rowNumber: row.rowNumber, cells: row.cells, status: 'error', issues: [issue]} : row;
    });
    return {...this.plan, rows, totals: calculateImportTotals(rows)};
  }
}

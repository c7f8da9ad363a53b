import {
  createValidationError,
  OPERATIONS,
  parseInput,
  RefusalError,
  type LineError,
  type Payload,
  type RecordKey,
} from '@cratewell/domain';
import {omit} from 'es-toolkit';

import {requirePermission} from '../../runner/authorization';
import {catchRefusal} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';
import type {OperationContext} from '../../runner/OperationContext';
import {saveProduct} from '../inventory/saveProduct';
import {saveSupplier} from '../purchasing/saveSupplier';
import {saveCustomer} from '../sales/saveCustomer';
import {savePrices} from '../wholesale/savePrices';
import {postOpeningBalance} from './openingBalances';

type Line = Payload<'importRecords'>['lines'][number];

interface PreparedLine {
  reads: RecordKey[];
  run(): Promise<void>;
}

const LINE_HANDLERS = {saveProduct, saveCustomer, saveSupplier, savePrices};

/** Validates and authorizes a line as the runner does a whole operation. */
function prepareLine(context: OperationContext, {op, openingBalance, ...line}: Line): PreparedLine {
  requirePermission(context.member, OPERATIONS[op].permission);
  const handler = LINE_HANDLERS[op] as OperationHandler<Line['op']>;
  const payload = parseInput(OPERATIONS[op].schema, line.payload);
  if (openingBalance && (op !== 'saveCustomer' || payload.version !== 0)) {
    throw createValidationError('openingBalance', 'is allowed only when creating a customer');
  }
  const reads = handler.listReads?.(payload, {business: context.unit.business, date: context.time.date}) ?? [];
  return {
    reads: openingBalance ? [...reads, {collection: 'salesDocs', id: openingBalance.id}] : reads,
    async run() {
      const {id} = await handler.run(context, payload);
      if (openingBalance) {
        await postOpeningBalance(context, id, openingBalance);
      }
    },
  };
}

/** Saves many records in one operation. A refused line leaves nothing behind and does not stop the rest. */
export const importRecords: OperationHandler<'importRecords'> = {
  async run(context, {id, lines}) {
    const {unit} = context;
    const preparedLines = await Promise.all(lines.map(line => catchRefusal(() => prepareLine(context, line))));
    await unit.load(preparedLines.flatMap(line => (line instanceof RefusalError ? [] : line.reads)));

    const lineErrors: LineError[] = [];
    for (const [lineIndex, line] of preparedLines.entries()) {
      const outcome = line instanceof RefusalError ? line : await catchRefusal(() => unit.runWithSavepoint(line.run));
      if (outcome instanceof RefusalError) {
        // The result is stored in one document, which 200 whole records could overflow.
        lineErrors.push({...omit(outcome.details, ['currentRecord']), lineIndex});
      }
    }
    return {id, lineErrors};
  },
};

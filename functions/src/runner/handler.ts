import type {Business, LineError, OperationName, Payload, RecordKey} from '@cratewell/domain';

import type {Caller} from './authorization';
import type {OperationContext, ValidatedRequest} from './OperationContext';

export interface HandlerResult {
  id: string;
  number?: string | null;
  /** The operation's amount, shown to the manager if the operation is flagged. */
  amount?: number;
  lineErrors?: LineError[];
}

export interface ReadScope {
  business: Business;
  /** The business date on which the operation posts. */
  date: string;
}

export interface OperationHandler<Name extends OperationName> {
  /** Records to read in one request for the whole batch. Only a speed-up: `run` loads what it needs. */
  listReads?(payload: Payload<Name>, scope: ReadScope): RecordKey[];
  run(context: OperationContext, payload: Payload<Name>): Promise<HandlerResult>;
  /**
   * Finishes work that is too large for one transaction, before the response is sent. It runs again
   * for a repeated `clientOpId`, so it must be idempotent. `documentId` is the id that `run` returned.
   */
  runAfterCommit?(caller: Caller, request: ValidatedRequest, documentId: string): Promise<void>;
}

import type {Business, OperationName, Payload, RecordKey} from '@cratewell/domain';

import type {OperationContext} from './OperationContext';

export interface HandlerResult {
  id: string;
  number?: string | null;
  /** The money at stake, shown to the manager if the operation is flagged. */
  amount?: number;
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
}

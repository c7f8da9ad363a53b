import type {OperationName, OperationResult} from '@cratewell/domain';

/** Changes to the model's figures, such as `onHand/PRODUCT_WAREHOUSE`, `customer/ID` or `revenue`. */
export type FigureChanges = [figure: string, amount: number][];

export interface SubmittedOperation {
  op: OperationName;
  recordId: unknown;
  changes: FigureChanges;
  /** The server's result, when the user saw it. */
  result: OperationResult | null;
}

/**
 * What the business must hold, judged only by what the devices told their users. It imports no
 * rule of the product: each operation states its own effect on a few sums.
 */
export class Model {
  /** By `clientOpId`: the operations that were shown as done, whether posted or queued. */
  readonly acceptedOperations = new Map<string, SubmittedOperation>();
  /** How often each outcome and fault occurred. */
  readonly eventCounts = new Map<string, number>();
  private readonly recordIdsByOp = new Map<OperationName, string[]>();

  acceptOperation(clientOpId: string, operation: SubmittedOperation): void {
    this.acceptedOperations.set(clientOpId, operation);
    this.countEvent(operation.result ? 'outcome: posted' : 'outcome: queued');
    const recordIds = this.recordIdsByOp.get(operation.op) ?? [];
    recordIds.push(String(operation.recordId));
    this.recordIdsByOp.set(operation.op, recordIds);
  }

  /** Records a person's decision to drop a refused entry. */
  discardOperation(clientOpId: string, reason: string): void {
    this.countEvent(`discarded: ${this.acceptedOperations.get(clientOpId)?.op} ${reason}`);
    this.acceptedOperations.delete(clientOpId);
  }

  countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  /** Returns the payload ids of the accepted operations named `op`, oldest first. Some may still be queued. */
  listRecordIds(op: OperationName): readonly string[] {
    return this.recordIdsByOp.get(op) ?? [];
  }

  sumFigures(): Map<string, number> {
    return sumChanges([...this.acceptedOperations.values()].flatMap(operation => operation.changes));
  }
}

export function sumChanges(changes: FigureChanges): Map<string, number> {
  const sums = new Map<string, number>();
  changes.forEach(([figure, amount]) => sums.set(figure, (sums.get(figure) ?? 0) + amount));
  return sums;
}

import type {ReportCallables} from './business/reports';
import type {OperationOutcome, OperationRequest, OperationResult, PostedOperation} from './operations';
import type {PurchasingCallables} from './purchasing/reorder';
import type {TeamCallables} from './team/requests';

/** The request and response of each callable function. */
export interface Callables extends PurchasingCallables, ReportCallables, TeamCallables {
  postOp: {request: OperationRequest; response: OperationResult};
  postOps: {request: {ops: OperationRequest[]}; response: {results: OperationOutcome[]}};
  getOperationResults: {request: {clientOpIds: string[]}; response: {results: PostedOperation[]}};
}

export type CallableName = keyof Callables;

import {operationBatchSchema, RefusalError, type OperationOutcome} from '@cratewell/domain';
import {z} from 'zod';

import {defineCallable} from '../runner/callable';
import {runOperations} from '../runner/runOperations';

export const postOp = defineCallable(z.unknown(), async (caller, request) => {
  const [outcome] = await runOperations(caller, [request]);
  if (outcome instanceof RefusalError) {
    throw outcome;
  }
  return outcome;
});

export const postOps = defineCallable(operationBatchSchema, async (caller, {ops}) => {
  const outcomes = await runOperations(caller, ops);
  return {
    results: outcomes.map((outcome): OperationOutcome =>
      outcome instanceof RefusalError ? {error: outcome.toJSON()} : {result: outcome},
    ),
  };
});

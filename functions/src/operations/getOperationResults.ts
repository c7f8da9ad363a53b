import {hasPermission, operationResultsRequestSchema, OPERATIONS, type PostedOperation} from '@cratewell/domain';

import {readRecordsById} from '../firestoreQuery';
import {authorizeCaller} from '../runner/authorization';
import {defineCallable} from '../runner/callable';

/** Tells any member which of `clientOpIds` have posted, so that a shared device can acknowledge another member's queue. */
export const getOperationResults = defineCallable(operationResultsRequestSchema, async (caller, {clientOpIds}) => {
  const {member} = await authorizeCaller(caller, 'viewCatalog');
  const storedResults = await readRecordsById(caller.businessId, 'operationResults', clientOpIds);
  return {
    results: [...storedResults].map(([clientOpId, {op, documentId, number, changeSeq}]): PostedOperation => {
      const documentFields = {id: documentId, ...(number !== null && {number})};
      return {clientOpId, changeSeq, ...(hasPermission(member.role, OPERATIONS[op].permission) && documentFields)};
    }),
  };
});

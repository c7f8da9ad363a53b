import {createHash} from 'node:crypto';

import {overrideSchema, RefusalError} from '@cratewell/domain';

import type {OperationContext} from './OperationContext';

/** `payload` must be the schema's output, whose key order does not depend on the client. */
export function hashOperation(op: string, payload: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify([op, payload]))
    .digest('hex');
}

/** Returns the payload's override if the member may override or a manager approved this exact operation. */
export async function authorizeOverride(context: OperationContext): Promise<OperationContext['override']> {
  const {unit, member, request} = context;
  if (!request.payload.override) {
    return null;
  }
  const {reason} = overrideSchema.parse(request.payload.override);
  if (context.hasPermission('override')) {
    return {reason, managerId: member.userId};
  }
  const approval = await unit.find('overrideApprovals', request.clientOpId);
  if (approval?.userId !== member.userId || approval.operationHash !== hashOperation(request.op, request.payload)) {
    throw new RefusalError('forbidden', `No manager approved the override of operation ${request.clientOpId}.`);
  }
  return {reason, managerId: approval.managerId};
}

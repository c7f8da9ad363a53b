import type {OperationName, OperationResult, PayloadInput} from '@cratewell/domain';
import {useCallback, useRef, useState} from 'react';

import {createId} from '../sync/createId';
import type {SubmitOptions} from '../sync/Session';
import {useSession} from './contexts';

export type SubmitOperation = <Name extends OperationName>(
  op: Name,
  payload: PayloadInput<Name>,
  options?: SubmitOptions,
) => Promise<OperationResult | null>;

/**
 * Returns `Session.submitOperation`. Repeating a failed submission with the same payload reuses
 * its `clientOpId`, so a lost response cannot post twice. Create the payload's `id` once, with `useNewId`.
 */
export function useSubmitOperation(): SubmitOperation {
  const session = useSession();
  const unacknowledgedIds = useRef(new Map<string, string>());
  return useCallback(
    async (op, payload, options) => {
      const key = JSON.stringify([op, payload]);
      const clientOpId = options?.clientOpId ?? unacknowledgedIds.current.get(key) ?? createId();
      unacknowledgedIds.current.set(key, clientOpId);
      const result = await session.submitOperation(op, payload, {...options, clientOpId});
      unacknowledgedIds.current.delete(key);
      return result;
    },
    [session],
  );
}

/** Returns an id that stays the same for the life of the component. */
export function useNewId(): string {
  return useState(createId)[0];
}

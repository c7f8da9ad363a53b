import {RefusalError, type OperationResult, type PayloadInput} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {describeRefusal} from '../../format/describeError';
import {useAction} from '../../hooks/useAction';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useFormat} from '../../hooks/useSessionState';
import {OverrideDialog} from '../../widgets/OverrideDialog';

type OverridableName = 'confirmSalesOrder' | 'invoiceSalesOrder' | 'postReturn';

interface OverridableOperation<Name extends OverridableName> {
  /** Posts the operation, and asks for an override if the stock is too low. */
  submit(payload: PayloadInput<Name>): void;
  /** Asks for an override first. */
  requestOverride(payload: PayloadInput<Name>, cause: string): void;
  isRunning: boolean;
  /** The screen renders this. */
  overrideDialog: ReactElement | null;
}

export function useOverridableOperation<Name extends OverridableName>(
  op: Name,
  actionName: string,
  onPosted: (result: OperationResult | null) => void,
): OverridableOperation<Name> {
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const [request, setRequest] = useState<{payload: PayloadInput<Name>; cause: string} | null>(null);

  const action = useAction(actionName, async (payload: PayloadInput<Name>, clientOpId?: string) => {
    try {
      onPosted(await submitOperation(op, payload, {clientOpId}));
    } catch (error) {
      if (!(error instanceof RefusalError) || error.details.reason !== 'insufficientStock') {
        throw error;
      }
      setRequest({payload, cause: describeRefusal(error.details, format)});
    }
  });

  return {
    submit: action.run,
    requestOverride: (payload, cause) => setRequest({payload, cause}),
    isRunning: action.isRunning,
    overrideDialog: request && (
      <OverrideDialog
        op={op}
        payload={request.payload}
        causes={[request.cause]}
        onApproved={action.run}
        onClose={() => setRequest(null)}
      />
    ),
  };
}

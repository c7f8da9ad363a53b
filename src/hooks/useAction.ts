import {RefusalError} from '@cratewell/domain';
import {useCallback, useRef, useState} from 'react';

import {common} from '../constants/strings/common';
import {errors} from '../constants/strings/errors';
import {describeError} from '../format/describeError';
import {showToast} from '../store/overlays';
import {useFormat} from './useSessionState';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is running, so a button cannot fire twice. */
  run(...args: Arguments): void;
  isRunning: boolean;
}

/**
 * Runs something that the user asked for. A failure shows a toast with `actionName`, such as
 * "save the product", and offers Retry unless the server refused it.
 */
export function useAction<Arguments extends unknown[]>(
  actionName: string,
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const format = useFormat();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const latestPerform = useRef(perform);
  latestPerform.current = perform;

  const run = useCallback(
    function runAction(...args: Arguments): void {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      latestPerform
        .current(...args)
        .catch((error: unknown) => {
          const retry =
            error instanceof RefusalError ? undefined : {label: common.retry, onPress: () => runAction(...args)};
          showToast(`${errors.actionFailed(actionName)} ${describeError(error, format)}`, retry);
        })
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [actionName, format],
  );
  return {run, isRunning};
}

import {useEffect, useId, type ReactElement} from 'react';

import {registerDialog} from '../store/overlays';
import {ConfirmationHost} from './ConfirmationHost';
import {DialogFrame, type DialogProps} from './DialogFrame';
import {ToastHost} from './ToastHost';

/** A dialog over the current screen. It is open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const dialogId = useId();
  useEffect(() => registerDialog(dialogId), [dialogId]);
  return (
    <DialogFrame
      {...props}
      overlay={
        <>
          <ToastHost dialogId={dialogId} />
          <ConfirmationHost dialogId={dialogId} />
        </>
      }
    />
  );
}

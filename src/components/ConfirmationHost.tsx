import type {ReactElement} from 'react';

import {common} from '../constants/strings/common';
import {useModalVisibility} from '../hooks/useModalVisibility';
import {useOverlays} from '../store/overlays';
import {AppText} from './AppText';
import {Button} from './Button';
import {DialogFrame} from './DialogFrame';

/** Shows the pending confirmation. iOS presents a modal only from the top one, so each dialog has a host of its own. */
export function ConfirmationHost({dialogId}: {dialogId?: string}): ReactElement | null {
  const confirmation = useOverlays(state =>
    state.dialogIds[state.dialogIds.length - 1] === dialogId ? state.confirmation : null,
  );
  const {modalProps, show, hide} = useModalVisibility(true);
  if (!confirmation) {
    return null;
  }
  const {title, message, confirmLabel, cancelLabel = common.cancel, isDestructive, resolve} = confirmation;
  const submitAnswer = (isConfirmed: boolean): void =>
    hide(() => {
      resolve(isConfirmed);
      // The host stays mounted, and must show the next confirmation.
      show();
    });
  return (
    <DialogFrame
      modalProps={modalProps}
      title={title}
      onClose={() => submitAnswer(false)}
      actions={
        <>
          <Button isFlexible variant="outline" label={cancelLabel} onPress={() => submitAnswer(false)} />
          <Button
            isFlexible
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
        </>
      }>
      <AppText color="textSecondary">{message}</AppText>
    </DialogFrame>
  );
}

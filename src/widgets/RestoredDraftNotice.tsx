import type {ReactElement} from 'react';

import {Notice} from '../components/Notice';
import {editing} from '../constants/strings/common';
import {DISCARD_QUESTION} from '../hooks/useLeaveGuard';
import {requestConfirmation} from '../store/overlays';

/** Explains why a form opened with input in it, and offers to discard that input. */
export function RestoredDraftNotice({onDiscard}: {onDiscard(): unknown}): ReactElement {
  async function confirmAndDiscard(): Promise<void> {
    if (await requestConfirmation(DISCARD_QUESTION)) {
      onDiscard();
    }
  }

  return (
    <Notice
      isBanner
      tone="info"
      icon="restore"
      message={editing.restored}
      actions={[{label: editing.startAgain, onPress: confirmAndDiscard}]}
    />
  );
}

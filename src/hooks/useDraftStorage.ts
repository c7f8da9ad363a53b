import type {Permission} from '@cratewell/domain';
import {useEffect, useEffectEvent, useRef} from 'react';

import {editing} from '../constants/strings/common';
import type {SqlTransaction} from '../database/Database';
import {deleteSetting, putSetting} from '../database/settings';
import {showToast} from '../store/overlays';
import type {SubmitOptions} from '../sync/Session';
import {useSession} from './contexts';

export interface DraftStorage {
  /** For a queued operation, so that a crash leaves either the draft or the operation, never both. */
  submitOptions: SubmitOptions;
  /** Deletes the stored draft and ignores later changes. Call it once the input is saved or discarded. */
  close(): Promise<void>;
}

/**
 * Stores `draft` in the setting `key` on every change, so that it survives a restart; null deletes it.
 * Read it back with `getSetting` before mounting. `permission` is that of `putSetting`.
 */
export function useDraftStorage(key: string, draft: object | null, permission?: Permission): DraftStorage {
  const {database} = useSession();
  const isClosed = useRef(false);
  const deleteDraft = (transaction: SqlTransaction): Promise<void> => deleteSetting(transaction, key);
  const writeDraft = (transaction: SqlTransaction): Promise<void> =>
    draft ? putSetting(transaction, key, draft, permission) : deleteDraft(transaction);
  const commitDraft = (work: typeof writeDraft): Promise<void> =>
    database.transact(work).catch(() => showToast(editing.draftNotStored));

  const storeDraft = useEffectEvent(() => void (isClosed.current || commitDraft(writeDraft)));
  const draftJson = JSON.stringify(draft);
  useEffect(() => storeDraft(), [draftJson]);

  return {
    submitOptions: {onQueued: deleteDraft, onReverted: writeDraft},
    close() {
      isClosed.current = true;
      return commitDraft(deleteDraft);
    },
  };
}

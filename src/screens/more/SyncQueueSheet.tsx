import {getShortReference} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {ActionMenu} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {DataList} from '../../components/DataList';
import {Dialog} from '../../components/Dialog';
import {HeaderAction} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {ValueRow} from '../../components/ValueRow';
import {common} from '../../constants/strings/common';
import {operationNames, sync} from '../../constants/strings/shell';
import {listUnsentEntries, type QueueEntry} from '../../database/queue';
import {describeRefusal} from '../../format/describeError';
import type {Formatter} from '../../format/Formatter';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useLocalList} from '../../hooks/useLists';
import {useMemberName} from '../../hooks/useLookups';
import {useAccess, useFormat, useIsOffline, useMember} from '../../hooks/useSessionState';
import {requestConfirmation} from '../../store/overlays';

function getTitle({op, subject}: QueueEntry): string {
  return [operationNames[op] ?? sync.otherChange, subject].filter(Boolean).join(': ');
}

function describeLastError({lastError}: QueueEntry, format: Formatter): string {
  return lastError?.details ? describeRefusal(lastError.details, format) : sync.serverFault;
}

/** Another member's amounts and names may be above this member's role, so only a manager sees them. */
function useVisibleEntry(): (entry: QueueEntry) => QueueEntry {
  const {userId} = useMember();
  const isManager = useAccess()('review');
  return entry => (isManager || entry.userId === userId ? entry : {...entry, subject: null, amount: null});
}

function EntryDialog({entry, onClose}: {entry: QueueEntry; onClose(): void}): ReactElement {
  const session = useSession();
  const format = useFormat();
  const authorName = useMemberName()(entry.userId);
  const isOwn = entry.senderId === useMember().userId;
  const isManager = useAccess()('review');
  const isRefused = entry.status === 'refused';
  const updateQueue = useAction(sync.updateQueueAction, async (change: () => Promise<void>) => {
    await change();
    onClose();
  });

  async function discardEntry(): Promise<void> {
    if (
      await requestConfirmation({
        title: sync.discardTitle,
        message: sync.discardMessage,
        confirmLabel: common.discard,
        isDestructive: true,
      })
    ) {
      await session.discardEntry(entry.clientOpId);
    }
  }

  const ownActions = isRefused && (
    <>
      <Button isFlexible variant="outline" label={common.discard} onPress={() => updateQueue.run(discardEntry)} />
      <Button
        isFlexible
        label={sync.tryAgain}
        onPress={() => updateQueue.run(() => session.retryEntry(entry.clientOpId))}
      />
    </>
  );
  const managerActions = isManager && (
    <Button
      isFlexible
      label={sync.sendForMember}
      onPress={() => updateQueue.run(() => session.takeOverEntries(entry.userId))}
    />
  );
  return (
    <Dialog title={getTitle(entry)} onClose={onClose} actions={isOwn ? ownActions : managerActions}>
      {isRefused ? (
        <Notice tone="error" message={describeLastError(entry, format)} />
      ) : (
        <Notice tone="info" message={isOwn ? sync.waitsForNetwork : sync.waitsForMember(authorName)} />
      )}
      {entry.amount !== null && <ValueRow label={sync.amount} value={format.formatMoney(entry.amount)} />}
      <ValueRow label={sync.madeBy} value={authorName} />
      <ValueRow label={sync.madeAt} value={format.formatDateTime(entry.occurredAt)} />
      <ValueRow label={sync.reference} value={getShortReference(String(entry.payload.id))} />
      {entry.attempts > 0 && <ValueRow label={sync.attempts} value={format.formatQty(entry.attempts)} />}
    </Dialog>
  );
}

export function SyncQueueSheet(): ReactElement {
  const session = useSession();
  const format = useFormat();
  const isOffline = useIsOffline();
  const getMemberName = useMemberName();
  const toVisibleEntry = useVisibleEntry();
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const list = useLocalList(['queue'], ['queue'], async (sql, page) =>
    (await listUnsentEntries(sql, page)).map(toVisibleEntry),
  );
  const openEntry = list.items.find(entry => entry.clientOpId === openEntryId);
  const rebuildCache = useAction(sync.rebuildCacheAction, async () => {
    if (
      await requestConfirmation({
        title: sync.rebuildCache,
        message: sync.rebuildCacheMessage,
        confirmLabel: sync.download,
      })
    ) {
      await session.rebuildCache();
    }
  });

  return (
    <Sheet
      title={sync.queueTitle}
      actions={
        <>
          <HeaderAction icon="sync" label={sync.syncNow} onPress={() => session.retrySync()} />
          <ActionMenu
            variant="header"
            items={[
              !isOffline && {label: sync.rebuildCache, icon: 'cloud-download-outline', onPress: rebuildCache.run},
            ]}
          />
        </>
      }>
      {isOffline && <Notice isBanner tone="warning" icon="cloud-off-outline" message={sync.offlineIdle} />}
      <DataList
        list={list}
        getKey={entry => entry.clientOpId}
        getSummary={entry => ({
          title: getTitle(entry),
          details:
            entry.status === 'refused'
              ? [describeLastError(entry, format)]
              : [format.formatDateTime(entry.occurredAt), getMemberName(entry.userId)],
          amount: entry.amount === null ? undefined : format.formatMoney(entry.amount),
          badge:
            entry.status === 'refused'
              ? {tone: 'error', label: sync.needsAttentionBadge}
              : {tone: 'warning', label: sync.waitingBadge},
        })}
        onPress={entry => setOpenEntryId(entry.clientOpId)}
        empty={{
          icon: 'cloud-check-outline',
          tone: 'success',
          title: sync.allSyncedTitle,
          message: sync.allSyncedMessage,
        }}
      />
      {openEntry && <EntryDialog entry={openEntry} onClose={() => setOpenEntryId(null)} />}
    </Sheet>
  );
}

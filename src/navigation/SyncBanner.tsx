import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';

import {Notice} from '../components/Notice';
import {common} from '../constants/strings/common';
import {sync} from '../constants/strings/shell';
import {useSession} from '../hooks/contexts';
import {useQueueCounts} from '../hooks/useLookups';
import {useIsOffline} from '../hooks/useSessionState';
import {ONLINE_ATTEMPT_TIMEOUT_MS} from '../sync/QueueSender';

/** Every sale passes through the queue, so a change counts as waiting only once it has been there for a while. */
function useHasBacklog(hasPendingEntries: boolean): boolean {
  const [hasBacklog, setHasBacklog] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasBacklog(hasPendingEntries), hasPendingEntries ? ONLINE_ATTEMPT_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [hasPendingEntries]);
  return hasBacklog && hasPendingEntries;
}

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  const isOffline = useIsOffline();
  const {pendingCount, refusedCount} = useQueueCounts();
  const hasBacklog = useHasBacklog(pendingCount > 0);
  const viewAction = {label: sync.view, onPress: () => navigation.navigate('SyncQueue')};
  const retryAction = {label: common.retry, onPress: () => session.retrySync()};
  const offlineMessage = pendingCount > 0 ? `${sync.offline} ${sync.waiting(pendingCount)}` : sync.offlineIdle;
  return (
    <>
      {isOffline && (
        <Notice isBanner tone="warning" icon="cloud-off-outline" message={offlineMessage} actions={[retryAction]} />
      )}
      {!isOffline && hasBacklog && (
        <Notice
          isBanner
          tone="info"
          icon="cloud-sync-outline"
          message={sync.waiting(pendingCount)}
          actions={[viewAction, retryAction]}
        />
      )}
      {refusedCount > 0 && (
        <Notice isBanner tone="error" message={sync.needsAttention(refusedCount)} actions={[viewAction]} />
      )}
    </>
  );
}

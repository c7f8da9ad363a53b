import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {common} from '../../constants/strings/common';
import {account, sync} from '../../constants/strings/shell';
import {useSession, useSessionManager} from '../../hooks/contexts';
import {useIsOffline, useSyncState} from '../../hooks/useSessionState';
import {AuthLayout} from './AuthLayout';

export function FirstSyncScreen(): ReactElement {
  const session = useSession();
  const manager = useSessionManager();
  const progress = useSyncState(state => state.progress);
  const isOffline = useIsOffline();
  const {completedCount = 0, totalCount = 0} = progress ?? {};
  return (
    <AuthLayout
      title={sync.firstSyncTitle}
      message={sync.firstSyncMessage}
      footer={<Button variant="text" label={account.signOut} onPress={() => void manager.signOut()} />}>
      <ProgressBar label={sync.firstSyncTitle} fraction={completedCount / totalCount} />
      <AppText color="textSecondary" align="center">
        {progress ? sync.firstSyncProgress(Math.min(completedCount, totalCount), totalCount) : sync.connecting}
      </AppText>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={sync.firstSyncOffline}
          actions={[{label: common.retry, onPress: () => session.retrySync()}]}
        />
      )}
    </AuthLayout>
  );
}

import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {common} from '../../constants/strings/common';
import {dashboard} from '../../constants/strings/dashboard';
import type {CallableSnapshot} from '../../hooks/useQueries';
import {useFormat, useIsOffline} from '../../hooks/useSessionState';

/** Gives the time of the figures on screen when the server did not respond to the last call. */
export function StaleFiguresNotice({
  query,
}: {
  query: UseQueryResult<CallableSnapshot<'dashboard' | 'getReport'>>;
}): ReactElement | null {
  const format = useFormat();
  const isOffline = useIsOffline();
  if (!query.data || !(query.data.isFromCache || query.isError)) {
    return null;
  }
  const time = format.formatDateTime(query.data.fetchedAt);
  return isOffline ? (
    <Notice isBanner tone="neutral" icon="clock-outline" message={dashboard.offlineFigures(time)} />
  ) : (
    <Notice
      isBanner
      tone="error"
      message={dashboard.outdatedFigures(time)}
      actions={[{label: common.retry, onPress: () => void query.refetch()}]}
    />
  );
}

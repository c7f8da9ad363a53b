import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';

import {ConnectionError} from '../api/errors';
import {common, states} from '../constants/strings/common';
import {describeError} from '../format/describeError';
import {useSession} from '../hooks/contexts';
import {useFormat, useIsOffline} from '../hooks/useSessionState';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {Skeleton} from './Skeleton';

/** For data that only the server has, when the device is offline or the server does not respond. */
export function UnreachableState({actions}: Pick<EmptyStateProps, 'actions'>): ReactElement {
  const title = useIsOffline() ? states.offlineTitle : states.unreachableTitle;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={title}
      message={states.offlineMessage}
      actions={actions}
    />
  );
}

export function LoadError({error, onRetry}: {error: unknown; onRetry(): unknown}): ReactElement {
  const session = useSession();
  const format = useFormat();
  const retryLoad = (): void => {
    session.retrySync();
    onRetry();
  };
  const actions = [{label: common.retry, onPress: retryLoad}];
  return error instanceof ConnectionError ? (
    <UnreachableState actions={actions} />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={states.loadFailedTitle}
      message={describeError(error, format)}
      actions={actions}
    />
  );
}

export interface QueryViewProps<Data> {
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading, error and not-found states, and passes its data to `children`. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
  if (query.data === null) {
    return <EmptyState icon="file-search-outline" title={states.notFoundTitle} message={states.notFoundMessage} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

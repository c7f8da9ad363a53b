import {COLLECTION_NAMES, type CollectionName} from '@cratewell/domain';
import {QueryClient} from '@tanstack/react-query';

import type {Topic} from '../database/Database';
import type {Session} from '../sync/Session';

/** `server:products` fires when the collection changes on the server; `products` when it changes in the cache. */
export type QueryTopic = Topic | `server:${CollectionName}` | 'connection';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {topics: readonly QueryTopic[]};
  }
}

/** Results stay fresh until a topic invalidates them, and the cache answers without a network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {staleTime: Infinity, gcTime: 60_000, retry: false, networkMode: 'always'},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Invalidates each query when one of its topics fires. Returns the unsubscribe function. */
export function watchTopics(session: Session, queryClient: QueryClient): () => void {
  const invalidate = (topics: ReadonlySet<QueryTopic>): void => {
    const affectedQueries = queryClient
      .getQueryCache()
      .findAll({predicate: query => query.meta?.topics.some(topic => topics.has(topic)) ?? false});
    for (const query of affectedQueries) {
      const invalidateQuery = (): Promise<void> =>
        queryClient.invalidateQueries({queryKey: query.queryKey, exact: true}, {cancelRefetch: false});
      // A fetch in flight may have read before the change. It finishes first, so that steady changes cannot starve it.
      void (query.state.fetchStatus === 'fetching' && query.promise
        ? query.promise.then(invalidateQuery, invalidateQuery)
        : invalidateQuery());
    }
  };
  const stopWatchingDatabase = session.database.subscribe(invalidate);
  const stopWatchingStore = session.store.subscribe((state, previous) => {
    const topics = new Set<QueryTopic>(state.isOffline === previous.isOffline ? [] : ['connection']);
    for (const collection of state.business === previous.business ? [] : COLLECTION_NAMES) {
      if (state.business?.changeSeqByCollection[collection] !== previous.business?.changeSeqByCollection[collection]) {
        topics.add(`server:${collection}`);
      }
    }
    if (topics.size > 0) {
      invalidate(topics);
    }
  });
  return () => {
    stopWatchingDatabase();
    stopWatchingStore();
  };
}

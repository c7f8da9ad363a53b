import {COLLECTION_NAMES, type CollectionName} from '@cratewell/domain';
import {notifyManager, QueryClient, type Query} from '@tanstack/react-query';

import type {Topic} from '../database/Database';
import type {Session} from '../sync/Session';

/** `server:products` fires when the collection changes on the server; `products` when it changes in the cache. */
export type QueryTopic = Topic | `server:${CollectionName}` | 'connection';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {topics: readonly QueryTopic[]; minIntervalMs?: number};
  }
}

/** Results stay fresh until a topic invalidates them, and the cache serves reads without a network. */
export function createQueryClient(): QueryClient {
  // The default scheduler is a timer, which delays a result from SQLite by up to a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      queries: {staleTime: Infinity, gcTime: 60_000, retry: false, networkMode: 'always'},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Returns how long a query on screen must wait to keep its `minIntervalMs` between two fetches. */
function getInvalidationDelayMs(query: Query): number {
  const minIntervalMs = query.meta?.minIntervalMs ?? 0;
  const lastFetchTime = Math.max(query.state.dataUpdatedAt, query.state.errorUpdatedAt);
  return query.isActive() ? Math.min(lastFetchTime + minIntervalMs - Date.now(), minIntervalMs) : 0;
}

/** Invalidates each query when one of its topics fires. Returns the unsubscribe function. */
export function watchTopics(session: Session, queryClient: QueryClient): () => void {
  const timersByQuery = new Map<Query, ReturnType<typeof setTimeout>>();
  const invalidateQuery = (query: Query): void => {
    timersByQuery.delete(query);
    void queryClient.invalidateQueries({queryKey: query.queryKey, exact: true}, {cancelRefetch: false});
  };
  const scheduleInvalidation = (query: Query): void => {
    clearTimeout(timersByQuery.get(query));
    const delayMs = getInvalidationDelayMs(query);
    if (delayMs > 0) {
      timersByQuery.set(
        query,
        setTimeout(() => invalidateQuery(query), delayMs),
      );
    } else {
      invalidateQuery(query);
    }
  };
  const invalidateTopics = (topics: ReadonlySet<QueryTopic>): void => {
    const affectedQueries = queryClient
      .getQueryCache()
      .findAll({predicate: query => query.meta?.topics.some(topic => topics.has(topic)) ?? false});
    for (const query of affectedQueries) {
      const scheduleQuery = (): void => scheduleInvalidation(query);
      // A fetch in flight may have read before the change. It finishes first, so that steady changes cannot starve it.
      void (query.state.fetchStatus === 'fetching' && query.promise
        ? query.promise.then(scheduleQuery, scheduleQuery)
        : scheduleQuery());
    }
  };
  const stopWatchingDatabase = session.database.subscribe(invalidateTopics);
  const stopWatchingStore = session.store.subscribe((state, previous) => {
    const topics = new Set<QueryTopic>(state.isOffline === previous.isOffline ? [] : ['connection']);
    for (const collection of state.business === previous.business ? [] : COLLECTION_NAMES) {
      if (state.business?.changeSeqByCollection[collection] !== previous.business?.changeSeqByCollection[collection]) {
        topics.add(`server:${collection}`);
      }
    }
    if (topics.size > 0) {
      invalidateTopics(topics);
    }
  });
  return () => {
    stopWatchingDatabase();
    stopWatchingStore();
    timersByQuery.forEach(timer => clearTimeout(timer));
  };
}

import {PAGE_SIZE, type CollectionName, type FieldValue, type RecordQuery, type Records} from '@cratewell/domain';
import {keepPreviousData, useInfiniteQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import {delay} from 'es-toolkit';
import {useMemo} from 'react';

import {ConnectionError} from '../api/errors';
import type {SqlReader} from '../database/Database';
import type {OffsetPage} from '../database/search';
import {readQueryPage, type ListPage} from '../sync/remoteReads';
import type {Session} from '../sync/Session';
import {useSession} from './contexts';
import type {QueryTopic} from './queryClient';
import {useIsScreenFocused} from './useIsScreenFocused';
import {getServerTopics} from './useQueries';

const EXPORT_PAGE_SIZE = 1000;

/** What `DataList` shows and `useExport` exports. */
export interface ListState<Item> {
  items: readonly Item[];
  isLoading: boolean;
  isLoadingMore: boolean;
  isFromCache: boolean;
  error: unknown;
  loadMore(): void;
  refresh(): Promise<unknown>;
  /** Reads every row that matches, not only the pages on screen. */
  loadAll(onProgress: (rowCount: number) => void): Promise<readonly Item[]>;
}

/** Pages through any source, 50 at a time. `key` holds every input of `readListPage`. */
export function usePagedList<Item, Cursor>(
  key: QueryKey,
  topics: readonly QueryTopic[],
  readListPage: (session: Session, cursor: Cursor | null, limit: number) => Promise<ListPage<Item, Cursor>>,
  {keepsPreviousData = false} = {},
): ListState<Item> {
  const session = useSession();
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({pageParam}) => readListPage(session, pageParam as Cursor | null, PAGE_SIZE),
    initialPageParam: null as Cursor | null,
    getNextPageParam: page => page.nextCursor,
    meta: {topics},
    subscribed: useIsScreenFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]),
    isLoading: query.isPending,
    isLoadingMore: query.isFetchingNextPage,
    isFromCache: pages?.some(page => page.isFromCache) ?? false,
    error: query.error,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({cancelRefetch: false})),
    refresh: () => {
      session.retrySync();
      return query.refetch();
    },
    async loadAll(onProgress) {
      const items: Item[] = [];
      let cursor: Cursor | null = null;
      do {
        const page: ListPage<Item, Cursor> = await readListPage(session, cursor, EXPORT_PAGE_SIZE);
        if (page.isFromCache) {
          throw new ConnectionError('The server did not answer, and the cache may hold only some of the rows.');
        }
        items.push(...page.items);
        onProgress(items.length);
        // Lets the screen show the progress between two pages.
        await delay(0);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return items;
    },
  };
}

/** Pages through SQLite. The previous rows stay on screen while a new filter loads. */
export function useLocalList<Item>(
  key: QueryKey,
  topics: readonly QueryTopic[],
  read: (sql: SqlReader, page: OffsetPage) => Promise<Item[]>,
): ListState<Item> {
  return usePagedList<Item, number>(
    key,
    topics,
    async ({database}, cursor, limit) => {
      const offset = cursor ?? 0;
      const items = await read(database, {limit, offset});
      return {items, isFromCache: false, nextCursor: items.length < limit ? null : offset + limit};
    },
    {keepsPreviousData: true},
  );
}

/** Pages through a declared Firestore query, and through the cache when the server does not answer. */
export function useRemoteList<Collection extends CollectionName>(
  query: RecordQuery<Collection>,
): ListState<Records[Collection]> {
  return usePagedList<Records[Collection], FieldValue[]>(
    ['remoteList', query],
    getServerTopics(query.collection),
    (session, after, limit) => readQueryPage(session, query, after, limit),
  );
}

/** Presents rows that are already in memory, or that `query` is loading, as a list. */
export function toListState<Item>(
  items: readonly Item[] | undefined,
  query?: Pick<UseQueryResult, 'error' | 'refetch'>,
): ListState<Item> {
  return {
    items: items ?? [],
    isLoading: !items && !query?.error,
    isLoadingMore: false,
    isFromCache: false,
    error: query?.error,
    loadMore: () => undefined,
    refresh: async () => query?.refetch(),
    loadAll: async () => items ?? [],
  };
}

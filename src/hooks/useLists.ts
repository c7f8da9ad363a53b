import {PAGE_SIZE, type CollectionName, type FieldValue, type RecordQuery, type Records} from '@cratewell/domain';
import {keepPreviousData, useInfiniteQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import {chunk, delay} from 'es-toolkit';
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

/** Returns whether to go on to the next page. */
type PageVisitor<Item> = (items: readonly Item[]) => boolean;

/** What `DataList` shows and `ExportMenu` exports. */
export interface ListState<Item> {
  items: readonly Item[];
  isLoading: boolean;
  isLoadingMore: boolean;
  isFromCache: boolean;
  error: unknown;
  loadMore(): void;
  refresh(): Promise<unknown>;
  /** Reads every row that matches, not only the pages on screen. */
  forEachPage(visit: PageVisitor<Item>): Promise<unknown>;
}

/** Resolves to false if `visit` stopped it. Yields after each page, so that the screen can show progress. */
async function visitInPages<Item>(items: readonly Item[], visit: PageVisitor<Item>): Promise<boolean> {
  for (const pageItems of chunk(items, EXPORT_PAGE_SIZE)) {
    if (!visit(pageItems)) {
      return false;
    }
    await delay(0);
  }
  return true;
}

export async function readAllItems<Item>(list: Pick<ListState<Item>, 'forEachPage'>): Promise<Item[]> {
  const allItems: Item[] = [];
  await list.forEachPage(items => {
    allItems.push(...items);
    return true;
  });
  return allItems;
}

/** Derives a list whose rows can depend on each other, such as through a running balance. */
export function mapList<Item, Row>(
  list: ListState<Item>,
  toRows: (items: readonly Item[], isFromCache: boolean) => readonly Row[],
): ListState<Row> {
  return {
    ...list,
    items: toRows(list.items, list.isFromCache),
    forEachPage: async visit => visitInPages(toRows(await readAllItems(list), false), visit),
  };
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
    async forEachPage(visit) {
      let cursor: Cursor | null = null;
      do {
        const page: ListPage<Item, Cursor> = await readListPage(session, cursor, EXPORT_PAGE_SIZE);
        if (page.isFromCache) {
          throw new ConnectionError('The server did not respond, and the cache may hold only some of the rows.');
        }
        cursor = (await visitInPages(page.items, visit)) ? page.nextCursor : null;
      } while (cursor !== null);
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

/** Pages through a declared Firestore query, and through the cache when the server does not respond. */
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
    forEachPage: visit => visitInPages(items ?? [], visit),
  };
}

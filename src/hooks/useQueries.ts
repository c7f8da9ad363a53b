import {
  COLLECTIONS,
  type CallableName,
  type Callables,
  type CollectionName,
  type Permission,
  type Records,
} from '@cratewell/domain';
import {keepPreviousData, useQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';

import {ConnectionError} from '../api/errors';
import type {SqlReader} from '../database/Database';
import {findRecord} from '../database/records';
import {getSetting, putSetting} from '../database/settings';
import {readRecord, tryFetch} from '../sync/remoteReads';
import type {Session} from '../sync/Session';
import {useSession} from './contexts';
import type {QueryTopic} from './queryClient';
import {useIsScreenFocused} from './useIsScreenFocused';
import {useFormat} from './useSessionState';

const CALLABLE_TIMEOUT_MS = 60_000;

interface QueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's data while the new key loads, as a search does. */
  keepsPreviousData?: boolean;
  /** The shortest time between two reads that topics cause. */
  minIntervalMs?: number;
}

/** Runs `read`, and again whenever one of `topics` fires while the screen is in front. `key` holds every input of `read`. */
export function useSessionQuery<Data>(
  key: QueryKey,
  topics: readonly QueryTopic[],
  read: (session: Session) => Promise<Data>,
  {isEnabled = true, keepsPreviousData = false, minIntervalMs}: QueryOptions = {},
): UseQueryResult<Data> {
  const session = useSession();
  return useQuery({
    queryKey: key,
    queryFn: () => read(session),
    meta: {topics, minIntervalMs},
    enabled: isEnabled,
    subscribed: useIsScreenFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** A `useSessionQuery` that reads SQLite only. */
export function useLocalQuery<Data>(
  key: QueryKey,
  topics: readonly QueryTopic[],
  read: (sql: SqlReader) => Promise<Data>,
  options?: QueryOptions,
): UseQueryResult<Data> {
  return useSessionQuery(key, topics, session => read(session.database), options);
}

/** Returns the topics on which a read through Firestore must run again. */
export function getServerTopics(...collections: CollectionName[]): QueryTopic[] {
  return [...collections.map(collection => `server:${collection}` as const), 'queue', 'connection'];
}

/** Keeps one record current: from the cache if its collection is synced whole, else through Firestore. Null when there is none. */
export function useRecord<Collection extends CollectionName>(
  collection: Collection,
  id: string | null | undefined,
): UseQueryResult<Records[Collection] | null> {
  const {sync} = COLLECTIONS[collection];
  const isCachedWhole = sync !== undefined && !sync.where;
  return useSessionQuery(
    ['record', collection, id],
    isCachedWhole ? [collection] : getServerTopics(collection),
    session =>
      id && !isCachedWhole ? readRecord(session, collection, id) : findRecord(session.database, collection, id),
  );
}

export interface CallableSnapshot<Name extends CallableName> {
  response: Callables[Name]['response'];
  fetchedAt: string;
  isFromCache: boolean;
}

export interface CallableQueryOptions extends Pick<QueryOptions, 'minIntervalMs'> {
  collections: CollectionName[];
  keepOfflineFor?: Permission;
}

/**
 * Calls a read-only function again whenever one of `collections` changes. With `keepOfflineFor`,
 * the last response is stored for offline use, until a role without that permission uses the device.
 */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  request: Callables[Name]['request'],
  {collections, keepOfflineFor, minIntervalMs}: CallableQueryOptions,
): UseQueryResult<CallableSnapshot<Name>> {
  const settingKey = `response:${name}:${JSON.stringify(request)}`;
  const topics = getServerTopics(...collections).filter(topic => topic !== 'queue');
  const readSnapshot = async (session: Session): Promise<CallableSnapshot<Name>> => {
    const response = await tryFetch(session, () => session.backend.call(name, request), CALLABLE_TIMEOUT_MS);
    if (response) {
      const snapshot = {response, fetchedAt: new Date().toISOString(), isFromCache: false};
      if (keepOfflineFor) {
        await session.database.transact(transaction => putSetting(transaction, settingKey, snapshot, keepOfflineFor));
      }
      return snapshot;
    }
    const storedSnapshot = await getSetting<CallableSnapshot<Name>>(session.database, settingKey);
    if (!storedSnapshot) {
      throw new ConnectionError(`${name} did not respond, and no earlier response is stored.`);
    }
    return {...storedSnapshot, isFromCache: true};
  };
  // A response can depend on the date, as that of the period `today` does.
  return useSessionQuery([settingKey, useFormat().getToday()], topics, readSnapshot, {minIntervalMs});
}

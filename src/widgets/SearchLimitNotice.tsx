import type {ReactElement} from 'react';

import {Notice} from '../components/Notice';
import {searchRecords} from '../database/search';
import {useLocalQuery} from '../hooks/useQueries';

interface SearchLimitNoticeProps {
  collection: 'customers' | 'suppliers';
  text: string;
  /** How many of the matching records the list covers. */
  limit: number;
  formatMessage(limit: number): string;
}

/** Shows when `text` matches more than `limit` records. */
export function SearchLimitNotice({
  collection,
  text,
  limit,
  formatMessage,
}: SearchLimitNoticeProps): ReactElement | null {
  const {data: excessRecords = []} = useLocalQuery(['searchExcess', collection, text, limit], [collection], sql =>
    searchRecords(sql, collection, {text}, {limit: 1, offset: limit}),
  );
  return excessRecords.length > 0 ? <Notice isBanner tone="neutral" message={formatMessage(limit)} /> : null;
}

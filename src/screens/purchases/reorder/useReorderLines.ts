import {QUERIES} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {ConnectionError} from '../../../api/errors';
import {listReorderCandidateIds} from '../../../database/reorderCandidates';
import {getServerTopics, useSessionQuery} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import {readPage, tryFetch} from '../../../sync/remoteReads';
import {loadReorderLines, type ReorderLine} from './reorderGroups';

const MAX_DRAFTS = 200;
const REQUEST_TIMEOUT_MS = 30_000;
/** Every sale changes stock, and each read is a function call. */
const MIN_REFRESH_INTERVAL_MS = 2000;

/** Finds the candidates in the cache, so that the server reads only those products. */
export function useReorderLines(warehouseId: string): UseQueryResult<{lines: ReorderLine[]; salesDayCount: number}> {
  const today = useFormat().getToday();
  return useSessionQuery(
    ['reorderLines', warehouseId, today],
    ['products', 'stockLevels', 'purchaseCosts', 'suppliers', ...getServerTopics('purchaseOrders')],
    async session => {
      const productIds = await listReorderCandidateIds(session.database, warehouseId, today);
      const [response, drafts] = await Promise.all([
        tryFetch(
          session,
          () => session.backend.call('getReorderSuggestions', {warehouseId, productIds}),
          REQUEST_TIMEOUT_MS,
        ),
        readPage(session, QUERIES.purchaseOrders({where: {status: 'draft', warehouseId}}), {limit: MAX_DRAFTS}),
      ]);
      if (!response) {
        throw new ConnectionError('getReorderSuggestions did not respond.');
      }
      const lines = await loadReorderLines(session.database, response.suggestions, drafts.items);
      return {lines, salesDayCount: response.salesDayCount};
    },
    {minIntervalMs: MIN_REFRESH_INTERVAL_MS},
  );
}

import type {Period, ReportType} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {useCallableQuery, type CallableQueryOptions, type CallableSnapshot} from '../../hooks/useQueries';

/** However fast sales post, a device calls each function at most this often. */
const MIN_REFRESH_INTERVAL_MS = 5000;

/** Custom ranges are not stored for offline use, because their number is unbounded. */
function getOptions(period: Period): CallableQueryOptions {
  return {
    collections: ['dailyTotals', 'expenses'],
    minIntervalMs: MIN_REFRESH_INTERVAL_MS,
    keepOfflineFor: typeof period === 'string' ? 'viewCost' : undefined,
  };
}

export function useDashboard(period: Period): UseQueryResult<CallableSnapshot<'dashboard'>> {
  return useCallableQuery('dashboard', {period}, getOptions(period));
}

export function useReport(type: ReportType, period: Period): UseQueryResult<CallableSnapshot<'getReport'>> {
  const options = getOptions(period);
  // Sales do not change the expense report, whose total is shown under a list that updates at once.
  const expenseOptions: CallableQueryOptions = {...options, collections: ['expenses'], minIntervalMs: 0};
  return useCallableQuery('getReport', {type, period}, type === 'expensesByCategory' ? expenseOptions : options);
}

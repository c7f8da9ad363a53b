import {useState} from 'react';

/** Returns the props of a list or a `RefreshControl`. The spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): {refreshing: boolean; onRefresh(): void} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}

import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';

/** The spinner shows only for the user's own pull, not for a refetch in the background. */
export function usePullToRefresh(refresh?: () => unknown): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    // Offline, a refetch waits for the connection, and the spinner would never stop.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  }
  return {refreshing, onRefresh};
}

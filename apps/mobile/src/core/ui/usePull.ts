import { useState } from 'react';

interface Pull {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Pull to refresh. The spinner shows only for a pull, and not while the query waits for a network. */
export function usePull(query: { isFetching: boolean; refetch: () => Promise<unknown> }): Pull {
  const [pulled, setPulled] = useState(false);
  return {
    refreshing: pulled && query.isFetching,
    onRefresh() {
      setPulled(true);
      void query.refetch().finally(() => setPulled(false));
    },
  };
}

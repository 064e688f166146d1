import type { NearbyPulse, Page } from '@hereabouts/contracts';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { pulseKeys } from '../queries';

export interface NearbyPage extends Page<NearbyPulse> {
  /** On the server's clock. */
  fetchedAt: number;
}

/** Takes pulses out of every nearby list, including the one that is stored on the phone. */
export function unlist(queryClient: QueryClient, isOver: (pulse: NearbyPulse) => boolean): void {
  queryClient.setQueriesData<InfiniteData<NearbyPage>>({ queryKey: pulseKeys.nearby }, list => {
    if (!list?.pages.some(page => page.items.some(isOver))) return undefined;
    const pages = list.pages.map(page => ({
      ...page,
      items: page.items.filter(pulse => !isOver(pulse)),
    }));
    return { ...list, pages };
  });
}

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { hasErrorCode } from '../../api/ApiError';
import { conversationKey } from '../../core/queries/conversationKey';
import { useChat } from '../ChatContext';

export interface PhotoLoad {
  uri?: string;
  status: 'shown' | 'closed' | 'loading' | 'offline' | 'failed' | 'gone';
  retry: () => void;
}

/** A sent photo's copy on this phone. It is fetched only while `wanted`. */
export function usePhoto(conversationId: string, id: string, wanted: boolean): PhotoLoad {
  const { photos } = useChat();
  const uri = useStore(photos.state, state => state.fetched[id]);
  const { error, isFetching, isPaused, refetch } = useQuery({
    queryKey: [...conversationKey(conversationId, 'photo'), id],
    queryFn: ({ signal }) => photos.fetch(id, signal).then(() => null),
    enabled: wanted && !uri,
    staleTime: 0,
    gcTime: 0,
    meta: { live: true },
  });

  function status(): PhotoLoad['status'] {
    if (uri) return 'shown';
    if (!wanted) return 'closed';
    if (isPaused) return 'offline';
    if (isFetching || !error) return 'loading';
    return hasErrorCode(error, 'not_found') ? 'gone' : 'failed';
  }
  return { uri, status: status(), retry: () => void refetch() };
}

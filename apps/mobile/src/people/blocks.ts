import { blockEndpoints, type Block, type Person } from '@hereabouts/contracts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { t } from '../i18n';
import { personName } from './person';

const BLOCKS_KEY = ['blocks'];

export type BlockTarget = { userId: string } | { personaId: string };

export function blockTargetOf({ id, userId }: Person): BlockTarget {
  return userId ? { userId } : { personaId: id };
}

export function useBlocks(): UseQueryResult<Block[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: async () => (await api.call(blockEndpoints.list)).items,
    gcTime: Infinity,
    meta: { persist: 'blocks', live: true },
  });
}

/** My block on the person known by this account or persona id, if there is one. */
export function useBlockOn(personId: string | undefined): Block | undefined {
  const { data: blocks } = useBlocks();
  if (!personId) return undefined;
  return blocks?.find(({ person }) => person.id === personId || person.userId === personId);
}

export function useBlock(): (target: BlockTarget) => Promise<void> {
  const { api, queryClient } = useServices();
  return async body => {
    const { person } = await api.call(blockEndpoints.create, { body });
    showToast(t('people:block.done', { name: personName(person) }));
    void queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
  };
}

export function useUnblock(): UseMutationResult<void, Error, Block> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ id }: Block) => api.call(blockEndpoints.remove, { params: { id } }),
    onSuccess(_, lifted) {
      showToast(t('people:unblock.done', { name: personName(lifted.person) }));
      queryClient.setQueryData<Block[]>(BLOCKS_KEY, blocks =>
        blocks?.filter(({ id }) => id !== lifted.id)
      );
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: BLOCKS_KEY }),
  });
}

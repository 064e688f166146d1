import {
  pollEndpoints,
  pollStandingSchema,
  type Poll,
  type PollStanding,
  type Voter,
} from '@hereabouts/contracts';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebounced } from '../core/services/hooks';
import { useServices, type Services } from '../core/services/services';
import { pollKey, pollsKey, type PollRef } from './cache';
import { readWithNews } from './news';

/** Longer than the gap between updates, so that a rush of votes causes one fetch. */
const VOTERS_CALM_MS = 400;

/** Words and names are held only while they are shown. */
const WHILE_SHOWN = { gcTime: 0, meta: { live: true } };

function fetchPoll({ api, socket }: Services, id: string): Promise<Poll> {
  return readWithNews(socket, id, () => api.call(pollEndpoints.get, { params: { id } }));
}

/** Kept on the phone, and only numbers: a poll's words are stored once, with its message. */
export function standingQuery(services: Services, poll: PollRef): UseQueryOptions<PollStanding> {
  return {
    queryKey: [...pollKey(poll), 'standing'],
    queryFn: async () => pollStandingSchema.parse(await fetchPoll(services, poll.id)),
    gcTime: Infinity,
    meta: { live: true, persist: 'pollStanding' },
  };
}

export function usePoll(poll: PollRef): UseQueryResult<Poll> {
  const services = useServices();
  return useQuery({
    ...WHILE_SHOWN,
    queryKey: [...pollKey(poll), 'whole'],
    queryFn: () => fetchPoll(services, poll.id),
  });
}

export function usePolls(id: string): UseInfiniteQueryResult<Poll[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...WHILE_SHOWN,
    queryKey: [...pollsKey(id), 'list'],
    queryFn: ({ pageParam: cursor }) =>
      api.call(pollEndpoints.list, { params: { id }, query: { cursor } }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => (nextCursor ? Number(nextCursor) : null),
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useVoters(poll: Poll, option: number | undefined): UseInfiniteQueryResult<Voter[]> {
  const { api } = useServices();
  const { id, conversationId } = poll;
  const voters = useInfiniteQuery({
    ...WHILE_SHOWN,
    queryKey: [...pollsKey(conversationId), 'voters', id, option],
    queryFn: ({ pageParam: cursor }) =>
      api.call(pollEndpoints.voters, { params: { id }, query: { option, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });

  const { refetch } = voters;
  const version = useDebounced(poll.version, VOTERS_CALM_MS);
  useEffect(() => void refetch(), [refetch, version]);
  return voters;
}

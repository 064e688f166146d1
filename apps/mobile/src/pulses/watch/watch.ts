import {
  haversineM,
  limits,
  positionSchema,
  roundPosition,
  type NearbyPulse,
  type Position,
} from '@hereabouts/contracts';
import { queryOptions, skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import type { ChatState } from '../../chat/engine/state';
import { useChatState } from '../../chat/hooks';
import { replaceAnswer } from '../../core/queries/queryClient';
import { useServices, type Services } from '../../core/services/services';

/** Times are on the server's clock. */
const watchSchema = z.object({
  spot: positionSchema,
  until: z.number(),
  /** Pulses that had started by then are no news. */
  seenAt: z.number(),
  notifiedAt: z.number(),
});
export type Watch = z.infer<typeof watchSchema>;

const storedWatch = { key: 'pulses.watch', schema: watchSchema };
const WATCH_KEY = ['pulses', 'watch'];

/** The one spot that this phone watches. The server is asked about it, and keeps nothing. */
export function watchQuery({ storage }: Services): UseQueryOptions<Watch | null> {
  return {
    queryKey: WATCH_KEY,
    queryFn: async () => (await storage.read(storedWatch)) ?? null,
    networkMode: 'always',
    staleTime: Infinity,
  };
}

/** The server's last answer about the spot, which `startWatching` puts here. */
export const startedQuery = queryOptions<NearbyPulse[]>({
  queryKey: ['pulses', 'startedAtSpot'],
  queryFn: skipToken,
  gcTime: Infinity,
});

export function currentWatch({ queryClient }: Services): Watch | null {
  return queryClient.getQueryData<Watch | null>(WATCH_KEY) ?? null;
}

/** Takes the place of any earlier watch. */
export async function beginWatch(services: Services, position: Position): Promise<void> {
  const { clock, storage, queryClient } = services;
  const now = clock.now();
  const watch = {
    spot: roundPosition(position),
    until: now + limits.watch.lastsMs,
    seenAt: now,
    notifiedAt: currentWatch(services)?.notifiedAt ?? 0,
  };
  await storage.write(storedWatch, watch);
  replaceAnswer(queryClient, WATCH_KEY, watch);
}

export async function updateWatch(services: Services, changes: Partial<Watch>): Promise<void> {
  const watch = currentWatch(services);
  if (!watch) return;
  const changed = { ...watch, ...changes };
  replaceAnswer(services.queryClient, WATCH_KEY, changed);
  await services.storage.write(storedWatch, changed);
}

export async function endWatch({ storage, queryClient }: Services): Promise<void> {
  replaceAnswer(queryClient, WATCH_KEY, null);
  await storage.remove(storedWatch.key);
}

export function isAt({ spot }: Watch, position: Position | undefined): boolean {
  return !!position && haversineM(spot, position) < Math.min(...limits.pulse.radiiM);
}

/** Those that I have neither seen, nor started or joined myself. */
export function newsAmong(
  started: NearbyPulse[],
  { seenAt }: Watch,
  { conversations }: Pick<ChatState, 'conversations'>
): NearbyPulse[] {
  return started.filter(
    ({ id, createdAt }) => Date.parse(createdAt) > seenAt && !conversations[id]
  );
}

export function useWatch(): Watch | null {
  return useQuery(watchQuery(useServices())).data ?? null;
}

export function useWatchNews(): NearbyPulse[] {
  const watch = useWatch();
  const started = useQuery(startedQuery).data ?? [];
  return useChatState(useShallow(state => (watch ? newsAmong(started, watch, state) : [])));
}

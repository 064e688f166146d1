import { randomUUID } from 'node:crypto';
import { pollEndpoints, type NewPoll, type VotersQuery } from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';

export const QUESTION = 'Where are we eating?';
export const OPTIONS = ['Thai', 'New pizza place', 'Ramen'];

export function postPoll(member: ApiClient, id: string, poll: Partial<NewPoll> = {}) {
  return member.call(pollEndpoints.create, {
    params: { id },
    body: { clientId: randomUUID(), question: QUESTION, options: OPTIONS, ...poll },
  });
}

export function pollOf(member: ApiClient, id: string) {
  return member.call(pollEndpoints.get, { params: { id } });
}

export async function pollsIn(member: ApiClient, id: string, cursor?: number) {
  return (await member.call(pollEndpoints.list, { params: { id }, query: { cursor } })).items;
}

export function closePoll(member: ApiClient, id: string) {
  return member.call(pollEndpoints.close, { params: { id } });
}

/** Every page. */
export async function votersOf(member: ApiClient, id: string, query: VotersQuery = {}) {
  const { items, nextCursor } = await member.call(pollEndpoints.voters, { params: { id }, query });
  if (nextCursor) items.push(...(await votersOf(member, id, { ...query, cursor: nextCursor })));
  return items;
}

import { searchEndpoints, type EndpointInput, type Position } from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';

type Narrowing = Omit<EndpointInput<typeof searchEndpoints.messages>['query'], 'q'>;

export function askPlace(member: ApiClient, { lat, lng }: Position, q: string) {
  return member.call(searchEndpoints.place, { query: { lat, lng, q } });
}

export async function answersTo(member: ApiClient, position: Position, q: string) {
  return (await askPlace(member, position, q)).items.map(({ message }) => message.text);
}

export function searchChats(member: ApiClient, q: string, narrowing: Narrowing = {}) {
  return member.call(searchEndpoints.messages, { query: { q, ...narrowing } });
}

export async function textsFound(member: ApiClient, q: string, narrowing?: Narrowing) {
  return (await searchChats(member, q, narrowing)).items.map(({ text }) => text);
}

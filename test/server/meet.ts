import {
  meEndpoints,
  meetChatEndpoints,
  meetEndpoints,
  waveEndpoints,
  type Arrival,
  type EndpointInput,
  type MeUpdate,
  type Position,
  type WaveOpener,
  type WaveTarget,
} from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';
import type { Member } from './testServer';

export type CardInput = Partial<EndpointInput<typeof meetEndpoints.open>['body']>;

export function openCard(member: ApiClient, position: Position, input: CardInput = {}) {
  return member.call(meetEndpoints.open, {
    body: { ...position, intent: 'food', minutes: 120, listed: true, adult: true, ...input },
  });
}

export function setWaves(member: ApiClient, wavesOn: boolean) {
  return member.call(meetEndpoints.settings, { body: { wavesOn, adult: true } });
}

export function changeSettings(member: ApiClient, body: MeUpdate) {
  return member.call(meEndpoints.update, { body });
}

export function statusOf(member: ApiClient) {
  return member.call(meetEndpoints.status);
}

export async function peopleOf(member: ApiClient) {
  return (await member.call(meetEndpoints.people)).items;
}

export async function cardIdsOf(member: ApiClient) {
  return (await peopleOf(member)).map(card => card.id);
}

export function waveAt(member: ApiClient, to: WaveTarget, opener: WaveOpener = 'food') {
  return member.call(waveEndpoints.send, { body: { to, opener } });
}

/** A wave that must not open a chat by itself. */
export async function pendingWave(member: ApiClient, to: WaveTarget, opener?: WaveOpener) {
  const outcome = await waveAt(member, to, opener);
  if (!('wave' in outcome)) throw new Error('The wave opened a chat');
  return outcome.wave;
}

export async function acceptWave(member: ApiClient, id: string) {
  return (await member.call(waveEndpoints.accept, { params: { id } })).conversationId;
}

export function passWave(member: ApiClient, id: string) {
  return member.call(waveEndpoints.pass, { params: { id } });
}

export function withdrawWave(member: ApiClient, id: string) {
  return member.call(waveEndpoints.withdraw, { params: { id } });
}

export function meetChatOf(member: ApiClient, id: string) {
  return member.call(meetChatEndpoints.get, { params: { id } });
}

export function proposePlan(member: ApiClient, id: string, place: string, time: number) {
  const body = { place, at: new Date(time).toISOString() };
  return member.call(meetChatEndpoints.propose, { params: { id }, body });
}

export function confirmPlan(member: ApiClient, id: string, planId = '') {
  return member.call(meetChatEndpoints.confirm, { params: { id }, body: { planId } });
}

export function keepInTouch(member: ApiClient, id: string, agreed = true) {
  return member.call(meetChatEndpoints.keep, { params: { id }, body: { agreed } });
}

export function cancelPlan(member: ApiClient, id: string, planId?: string) {
  return member.call(meetChatEndpoints.cancel, { params: { id }, query: { planId } });
}

export function arrive(member: ApiClient, id: string, planId: string, arrival: Arrival) {
  return member.call(meetChatEndpoints.arrive, { params: { id }, body: { planId, arrival } });
}

export function endChat(member: ApiClient, id: string) {
  return member.call(meetChatEndpoints.end, { params: { id } });
}

/** Everything that reaches a member's socket while `act` runs. */
export async function eventsDuring(member: Member, act: () => Promise<unknown>) {
  await member.socket.settle();
  const earlier = member.socket.received.length;
  await act();
  await member.socket.settle();
  return member.socket.received.slice(earlier, -1);
}

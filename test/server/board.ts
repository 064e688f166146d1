import { hostEndpoints, pinEndpoints, tipEndpoints, type Message } from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';

type Place = Pick<Message, 'conversationId' | 'seq'>;

export function answerTip(member: ApiClient, { conversationId: id, seq }: Place, stillTrue = true) {
  return member.call(tipEndpoints.answer, { params: { id, seq }, body: { stillTrue } });
}

export async function tipsOf(member: ApiClient, id: string) {
  return (await member.call(tipEndpoints.list, { params: { id } })).items;
}

export function pin(member: ApiClient, { conversationId: id, seq }: Place) {
  return member.call(pinEndpoints.add, { params: { id, seq } });
}

export async function pinsOf(member: ApiClient, id: string) {
  return (await member.call(pinEndpoints.list, { params: { id } })).items;
}

/** Gives the Host badge to the persona that wrote `message`. */
export function makeHost(creator: ApiClient, { conversationId: id, sender }: Message) {
  return creator.call(hostEndpoints.add, { params: { id, personId: sender.id } });
}

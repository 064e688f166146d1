import { blockEndpoints, conversationEndpoints, messageEndpoints } from '@hereabouts/contracts';
import type { Member } from './testServer';

export async function directChat(from: Member, to: Member) {
  return (await from.call(conversationEndpoints.create, { body: { userIds: [to.id] } })).id;
}

export async function groupChat(admin: Member, others: Member[], title = 'Friday dinner') {
  const body = { userIds: others.map(member => member.id), title };
  return (await admin.call(conversationEndpoints.create, { body })).id;
}

export function accept(member: Member, id: string) {
  return member.call(conversationEndpoints.accept, { params: { id } });
}

export async function chatsOf(member: Member) {
  return (await member.call(conversationEndpoints.list)).items;
}

export function chatOf(member: Member, id: string) {
  return member.call(conversationEndpoints.get, { params: { id } });
}

/** The newest page, oldest message first. */
export async function historyOf(member: Member, id: string) {
  const { items } = await member.call(messageEndpoints.history, { params: { id }, query: {} });
  return items.reverse();
}

export async function textsOf(member: Member, id: string) {
  return (await historyOf(member, id)).flatMap(({ text }) => text ?? []);
}

/** The texts that reached the member's socket so far. */
export async function liveTexts(member: Member) {
  await member.socket.settle();
  return member.socket.all('message.new').flatMap(({ message }) => message.text ?? []);
}

export function block(member: Member, body: { userId: string } | { personaId: string }) {
  return member.call(blockEndpoints.create, { body });
}

import type { CallMedia, ClientEvent } from '@hereabouts/contracts';
import type { SocketClient } from '../../dev/client/socketClient';
import { directChat, historyOf } from './conversations';
import type { Member } from './testServer';

export const OFFER = { kind: 'offer', round: 1, sdp: 'v=0' } as const;

/** Resolves, once the server has handled it, to the code of its refusal or to 'ok'. */
export async function tell(socket: SocketClient, event: ClientEvent) {
  const before = socket.all('error').length;
  socket.send(event);
  await socket.settle();
  return socket.all('error')[before]?.error.code ?? 'ok';
}

export async function ringingCall(caller: Member, callee: Member, media: CallMedia = 'video') {
  const conversationId = await directChat(caller, callee);
  caller.socket.send({ type: 'call.invite', conversationId, media });
  const { callId } = await caller.socket.next('call.ringing', ({ outgoing }) => outgoing);
  return { callId, conversationId };
}

export async function connectedCall(caller: Member, callee: Member) {
  const call = await ringingCall(caller, callee);
  await tell(callee.socket, { type: 'call.accept', callId: call.callId });
  const { ice } = await caller.socket.next('call.accepted', ({ callId }) => callId === call.callId);
  return { ...call, ice };
}

export async function callLogOf(member: Member, conversationId: string) {
  return (await historyOf(member, conversationId)).flatMap(({ call }) => call ?? []);
}

/** The types of the call events that have reached a socket so far. */
export async function heardBy(socket: SocketClient) {
  await socket.settle();
  return socket.received.map(({ type }) => type).filter(type => type.startsWith('call.'));
}

import { authEndpoints, limits, MINUTE_MS } from '@hereabouts/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { SocketClient } from '../../../../dev/client/socketClient';
import { directCalls } from '../../../../dev/server/directCalls';
import {
  callLogOf,
  connectedCall,
  heardBy,
  OFFER,
  ringingCall,
  tell,
} from '../../../../test/server/calls';
import { LinkedBus } from '../../../../test/server/linkedBus';
import type { Member } from '../../../../test/server/testServer';
import { useServer } from '../../../../test/server/useServer';
import { createApp } from '../app';
import { Session } from '../auth/entities';
import { newSession } from '../auth/sessions';
import { CallLine } from './entities';

const buses: LinkedBus[] = [];
const server = useServer({
  // A restarted process gets a new one.
  get bus() {
    return new LinkedBus(buses);
  },
});

async function anotherDevice(member: Member) {
  const { token, session } = newSession(member.id, server.clock.now());
  await server.db.manager.insert(Session, session);
  return SocketClient.open(server.url, token);
}

async function loseSocket({ id: userId, socket }: Member) {
  await socket.close();
  await expect
    .poll(() => server.db.manager.findOneBy(CallLine, { userId }))
    .toMatchObject({ connectionId: null });
}

const signal = (socket: SocketClient, callId: string) =>
  tell(socket, { type: 'call.signal', callId, signal: OFFER });

test('every device rings, also one that connects meanwhile, and the first answer wins', async () => {
  const [ana, ben] = await server.members(2);
  const { callId } = await ringingCall(ana, ben);
  const devices = [ben.socket, await anotherDevice(ben)];
  await Promise.all(devices.map(device => device.next('call.ringing')));

  const answers = await Promise.all(devices.map(one => tell(one, { type: 'call.accept', callId })));
  expect(answers.toSorted()).toEqual(['not_in_call', 'ok']);
  const loser = devices[answers.indexOf('not_in_call')];
  expect((await loser.next('call.ended')).reason).toBe('elsewhere');

  await tell(loser, { type: 'call.decline', callId });
  await tell(loser, { type: 'call.end', callId });
  await tell(loser, { type: 'call.resume', callId });
  expect(loser.all('call.accepted')).toEqual([]);
  expect(await heardBy(ana.socket)).toEqual(['call.ringing', 'call.accepted']);
});

test('signals pass only between the two devices in the call, and none before accept', async () => {
  const [ana, ben, eve] = await server.members(3);
  const bystanders = [await anotherDevice(ana), await anotherDevice(ben), eve.socket];
  const { callId } = await ringingCall(ana, ben);
  for (const { socket } of [ana, ben]) expect(await signal(socket, callId)).toBe('not_in_call');

  await tell(ben.socket, { type: 'call.accept', callId });
  for (const { socket } of [ana, ben]) expect(await signal(socket, callId)).toBe('ok');
  for (const socket of bystanders) {
    expect(await signal(socket, callId)).toBe('not_in_call');
    expect(socket.all('call.signal')).toEqual([]);
  }

  await tell(ana.socket, { type: 'call.end', callId });
  for (const { socket } of [ana, ben]) {
    expect(await signal(socket, callId)).toBe('not_in_call');
    expect(socket.all('call.signal')).toEqual([{ type: 'call.signal', callId, signal: OFFER }]);
  }
});

test('a device that reconnects keeps its call, even if its old socket closes later', async () => {
  const [ana, ben] = await server.members(2);
  const { callId } = await connectedCall(ana, ben);
  const renewed = await ben.connect();
  await tell(renewed, { type: 'call.resume', callId });
  await ben.socket.close();
  await server.advance(10 * MINUTE_MS);

  await signal(ana.socket, callId);
  expect(await heardBy(renewed)).toEqual(['call.check', 'call.accepted', 'call.signal']);
});

test('a side that stays gone ends the call as of when it went, and frees both', async () => {
  const [ana, ben] = await server.members(2);
  const { callId, conversationId } = await connectedCall(ana, ben);
  await server.advance(3 * MINUTE_MS);
  await loseSocket(ben);
  ben.socket = await anotherDevice(ben);

  await server.advance(limits.call.absenceMs - 1);
  expect(await signal(ana.socket, callId)).toBe('ok');
  expect(await heardBy(ben.socket)).toEqual([]);
  await server.advance(1);
  expect(await callLogOf(ana, conversationId)).toMatchObject([{ durationMs: 3 * MINUTE_MS }]);
  await connectedCall(ana, ben);
});

test('a phone whose app was restarted can call back at once', async () => {
  const [ana, ben] = await server.members(2);
  const { callId } = await connectedCall(ana, ben);
  await loseSocket(ben);
  ben.socket = await ben.connect();
  await connectedCall(ben, ana);
  expect(ana.socket.all('call.ended')).toMatchObject([{ callId }]);
});

test('signing out ends the call at once', async () => {
  const [ana, ben] = await server.members(2);
  await connectedCall(ana, ben);
  await ben.call(authEndpoints.signOut);
  expect((await ana.socket.next('call.ended')).reason).toBe('ended');
});

test('across a restart, a ringing call is missed on time and a connected one goes on', async () => {
  const [ana, ben, cleo, dev] = await server.members(4);
  const { conversationId } = await ringingCall(ana, ben);
  const { callId } = await connectedCall(cleo, dev);
  await server.restart(30_000);
  for (const member of [ben, cleo, dev]) member.socket = await member.connect();
  for (const { socket } of [cleo, dev]) await tell(socket, { type: 'call.resume', callId });
  expect(await heardBy(ben.socket)).toEqual(['call.ringing']);

  await server.advance(15_000);
  expect(await callLogOf(ana, conversationId)).toMatchObject([{ outcome: 'missed' }]);
  await server.advance(10 * MINUTE_MS);
  await signal(cleo.socket, callId);
  expect(await heardBy(dev.socket)).toEqual(['call.check', 'call.accepted', 'call.signal']);
});

test('calls cross processes, and one that is killed leaves nobody busy', async () => {
  const settings = { sms: server.sms, ice: directCalls, secret: 'unused', operatorContact: '' };
  const other = createApp({
    ...server.app.platform,
    ...settings,
    files: server.files,
    bus: new LinkedBus(buses),
  });
  const url = `http://127.0.0.1:${await other.listen(0, '127.0.0.1')}`;
  onTestFinished(() => other.close());
  const [ana, ben, cleo, dev] = await server.members(4);
  for (const member of [ana, ben, cleo]) member.socket = await SocketClient.open(url, member.token);
  const abandoned = await connectedCall(ana, ben);
  const { callId } = await connectedCall(cleo, dev);
  await signal(cleo.socket, callId);
  await dev.socket.next('call.signal');

  // To the database this is a kill: nothing is renewed, and no socket is reported closed.
  await other.platform.deadlines.stop();
  for (const member of [ana, ben, cleo]) member.socket = await member.connect();
  await tell(cleo.socket, { type: 'call.resume', callId });
  await server.advance(limits.call.absenceMs);

  expect(await callLogOf(ana, abandoned.conversationId)).toMatchObject([{ outcome: 'ended' }]);
  await connectedCall(ben, ana);
  await signal(dev.socket, callId);
  expect(await heardBy(cleo.socket)).toEqual(['call.check', 'call.accepted', 'call.signal']);
});

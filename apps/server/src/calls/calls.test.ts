import { createHmac, randomUUID } from 'node:crypto';
import { contactEndpoints, DAY_MS, HOUR_MS, meEndpoints } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import {
  callLogOf,
  connectedCall,
  heardBy,
  ringingCall,
  tell,
} from '../../../../test/server/calls';
import { block, chatOf, directChat, groupChat } from '../../../../test/server/conversations';
import { pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { useServer } from '../../../../test/server/useServer';
import { coturnPolicy } from './ice';

const TURN_URLS = ['turn:turn.invalid:3478?transport=udp', 'turns:turn.invalid:5349'];
const TURN_SECRET = 'shared with the relay';
const server = useServer({ ice: coturnPolicy({ TURN_URLS, TURN_SECRET }) });

const invite = (member: Member, conversationId: string, clientId?: string) =>
  tell(member.socket, { type: 'call.invite', conversationId, media: 'audio', clientId });

const addContact = (owner: Member, { id }: Member) =>
  owner.call(contactEndpoints.add, { params: { id } });

describe('outcomes', () => {
  test('an answered call is logged for both with its length, and is not unread', async () => {
    const [ana, ben] = await server.members(2);
    const { callId, conversationId } = await ringingCall(ana, ben);
    expect(await ben.socket.next('call.ringing')).toMatchObject({
      callId,
      media: 'video',
      outgoing: false,
      peer: { userId: ana.id },
    });
    await server.advance(10_000);
    await tell(ben.socket, { type: 'call.accept', callId });
    await server.advance(HOUR_MS);
    await tell(ben.socket, { type: 'call.end', callId });
    await tell(ana.socket, { type: 'call.end', callId });

    for (const member of [ana, ben]) {
      expect(member.socket.all('call.ended')).toMatchObject([{ callId, reason: 'ended' }]);
      expect(await callLogOf(member, conversationId)).toEqual([
        { media: 'video', outcome: 'ended', durationMs: HOUR_MS },
      ]);
      expect((await chatOf(member, conversationId)).unreadCount).toBe(0);
    }
    await server.advance(DAY_MS);
    expect(await server.tablesHolding(callId)).toEqual([]);
  });

  test('it is missed after 45 s, which is unread for the callee alone', async () => {
    const [ana, ben] = await server.members(2);
    const { conversationId } = await ringingCall(ana, ben);
    await server.advance(44_999);
    expect(await heardBy(ben.socket)).toEqual(['call.ringing']);
    await server.advance(1);

    for (const member of [ana, ben]) {
      expect(await heardBy(member.socket)).toEqual(['call.ringing', 'call.missed']);
      expect(await chatOf(member, conversationId)).toMatchObject({
        unreadCount: member === ben ? 1 : 0,
        lastMessage: { type: 'call', call: { media: 'video', outcome: 'missed' } },
      });
    }
  });

  test('an accept after 45 s is refused even if no timer has run', async () => {
    const [ana, ben] = await server.members(2);
    const { callId } = await ringingCall(ana, ben);
    server.clock.advance(45_000);
    expect(await tell(ben.socket, { type: 'call.accept', callId })).toBe('not_in_call');
  });

  test('only the callee can accept or decline', async () => {
    const [ana, ben, eve] = await server.members(3);
    const { callId, conversationId } = await ringingCall(ana, ben);
    expect(await tell(ana.socket, { type: 'call.accept', callId })).toBe('not_in_call');
    expect(await tell(eve.socket, { type: 'call.accept', callId })).toBe('not_found');
    await tell(ana.socket, { type: 'call.decline', callId });
    expect(await callLogOf(ben, conversationId)).toEqual([]);

    await tell(ben.socket, { type: 'call.decline', callId });
    expect((await ana.socket.next('call.ended')).reason).toBe('declined');
    expect((await chatOf(ben, conversationId)).unreadCount).toBe(0);
  });

  test('a failed set-up is logged without a length', async () => {
    const [ana, ben] = await server.members(2);
    const { callId, conversationId } = await connectedCall(ana, ben);
    await tell(ana.socket, { type: 'call.end', callId, failed: true });
    expect((await ben.socket.next('call.ended')).reason).toBe('failed');
    expect(await callLogOf(ben, conversationId)).toEqual([{ media: 'video', outcome: 'failed' }]);
  });

  test('a call in which no sound ever passed has failed, whoever ends it', async () => {
    const [ana, ben] = await server.members(2);
    const { callId, conversationId } = await connectedCall(ana, ben);
    await tell(ben.socket, { type: 'call.timer', callId, elapsedMs: 0, running: false });
    await server.advance(19_000);
    await tell(ana.socket, { type: 'call.end', callId });
    expect(await callLogOf(ben, conversationId)).toEqual([{ media: 'video', outcome: 'failed' }]);
  });

  test('its length is that of the timers, and a returning device hears that it was lost', async () => {
    const [ana, ben] = await server.members(2);
    const { callId, conversationId } = await connectedCall(ana, ben);
    await server.advance(2000);
    await tell(ben.socket, { type: 'call.timer', callId, elapsedMs: 0, running: true });
    await server.advance(8000);
    await tell(ben.socket, { type: 'call.timer', callId, elapsedMs: 8000, running: false });
    await server.advance(60_000);
    await tell(ben.socket, { type: 'call.end', callId, lost: true });

    const returned = await ana.connect();
    await tell(returned, { type: 'call.resume', callId });
    expect(await returned.next('call.ended')).toMatchObject({ lost: true, durationMs: 8000 });
    expect(await callLogOf(ana, conversationId)).toMatchObject([{ durationMs: 8000 }]);
  });

  test('no timer makes a call longer than the time since its answer', async () => {
    const [ana, ben] = await server.members(2);
    const { callId, conversationId } = await connectedCall(ana, ben);
    await server.advance(5000);
    await tell(ana.socket, { type: 'call.end', callId, elapsedMs: Number.MAX_SAFE_INTEGER });
    expect(await callLogOf(ben, conversationId)).toMatchObject([{ durationMs: 5000 }]);
  });

  test('a second caller finds either side busy, and nobody can be in two calls', async () => {
    const [ana, ben, cleo] = await server.members(3);
    await connectedCall(ana, ben);
    for (const member of [ana, ben]) {
      const id = await directChat(cleo, member);
      await invite(cleo, id);
      expect((await cleo.socket.next('call.ended')).reason).toBe('busy');
      expect(await invite(member, id)).toBe('already_in_call');
      expect(await callLogOf(member, id)).toEqual([{ media: 'audio', outcome: 'busy' }]);
      expect((await chatOf(member, id)).unreadCount).toBe(1);
      expect(member.socket.all('call.ringing')).toHaveLength(1);
    }
  });
});

describe('races', () => {
  test.each(['online', 'offline'])('cancelling at once, with the callee %s', async presence => {
    const [ana, ben] = await server.members(2);
    const conversationId = await directChat(ana, ben);
    if (presence === 'offline') await ben.socket.close();
    const callId = randomUUID();
    ana.socket.send({ type: 'call.invite', conversationId, media: 'audio', clientId: callId });
    await tell(ana.socket, { type: 'call.end', callId });

    const socket = presence === 'online' ? ben.socket : await ben.connect();
    expect(await tell(socket, { type: 'call.accept', callId })).toBe('not_in_call');
    expect(await heardBy(socket)).toEqual(
      presence === 'online' ? ['call.ringing', 'call.missed'] : []
    );
    expect(await callLogOf(ben, conversationId)).toEqual([{ media: 'audio', outcome: 'missed' }]);
  });

  test('two who call each other at once get one connected call', async () => {
    const [ana, ben] = await server.members(2);
    const id = await directChat(ana, ben);
    expect(await Promise.all([invite(ana, id), invite(ben, id)])).toEqual(['ok', 'ok']);
    const { callId } = await ana.socket.next('call.accepted');
    expect((await ben.socket.next('call.accepted')).callId).toBe(callId);
    await tell(ana.socket, { type: 'call.end', callId });
    expect(await callLogOf(ben, id)).toMatchObject([{ outcome: 'ended' }]);
  });

  test('of five who call one person at once, one rings', async () => {
    const [ben, ...callers] = await server.members(6);
    const ids = await Promise.all(callers.map(caller => directChat(caller, ben)));
    await Promise.all(callers.map((caller, index) => invite(caller, ids[index])));
    expect(callers.flatMap(({ socket }) => socket.all('call.ringing'))).toHaveLength(1);
    expect(callers.flatMap(({ socket }) => socket.all('call.ended'))).toHaveLength(4);
  });

  test("an invitation sent twice rings once, and another's id cannot be taken", async () => {
    const [ana, ben, eve] = await server.members(3);
    const { callId, conversationId } = await ringingCall(ana, ben);
    expect(await invite(ana, conversationId, callId)).toBe('ok');
    expect(await invite(eve, await directChat(eve, ben), callId)).toBe('not_found');
    expect(await heardBy(ben.socket)).toEqual(['call.ringing']);
  });
});

describe('who may call', () => {
  test('groups and pulses have no calls', async () => {
    const [ana, ...others] = await server.members(3);
    expect(await invite(ana, await groupChat(ana, others))).toBe('not_callable');
    expect(await invite(ana, await pulseWith(ana, others))).toBe('not_callable');
  });

  test('"contacts only" guards every call, in an existing chat too', async () => {
    const [ana, ben] = await server.members(2);
    const id = await directChat(ana, ben);
    await ben.call(meEndpoints.update, { body: { messagePolicy: 'contacts' } });
    await addContact(ana, ben);
    expect(await invite(ana, id)).toBe('contacts_only');
    expect(await heardBy(ben.socket)).toEqual([]);
    await addContact(ben, ana);
    expect(await invite(ana, id)).toBe('ok');
  });

  test.each([
    [ringingCall, 'call.missed'],
    [connectedCall, 'call.ended'],
  ] as const)('a block ends a call, leaves no badge and bars the next (%#)', async (start, end) => {
    const [ana, ben] = await server.members(2);
    const { conversationId } = await start(ana, ben);
    await block(ben, { userId: ana.id });
    await Promise.all([ana.socket.next(end), ben.socket.next(end)]);
    expect(await invite(ana, conversationId)).toBe('not_delivered');
    expect(await invite(ben, conversationId)).toBe('blocked_by_you');
    expect(await callLogOf(ben, conversationId)).toHaveLength(1);
    expect((await chatOf(ben, conversationId)).unreadCount).toBe(0);
  });

  test('a call outlasts blocking someone else, or an alias that it would unmask', async () => {
    const [ana, ben, eve] = await server.members(3, { pulseVisibility: 'alias' });
    const personaId = (await chatOf(ben, await pulseWith(ana, [ben]))).me.id;
    await connectedCall(ana, ben);
    await block(ana, { userId: eve.id });
    await block(ana, { personaId });
    expect(await heardBy(ana.socket)).toEqual(['call.ringing', 'call.accepted']);
  });

  test('deleting an account ends its call', async () => {
    const [ana, ben] = await server.members(2);
    const { conversationId } = await connectedCall(ana, ben);
    await ana.call(meEndpoints.remove);
    await ben.socket.next('call.ended');
    expect(await callLogOf(ben, conversationId)).toMatchObject([{ outcome: 'ended' }]);
    expect(await invite(ben, conversationId)).toBe('not_delivered');
  });
});

describe('the route', () => {
  test.each([
    [0, 'relay'],
    [1, 'relay'],
    [2, 'all'],
  ])('where %i of the two has the other as a contact, it is "%s"', async (contacts, policy) => {
    const [ana, ben] = await server.members(2);
    if (contacts > 0) await addContact(ana, ben);
    if (contacts > 1) await addContact(ben, ana);
    expect((await connectedCall(ana, ben)).ice.iceTransportPolicy).toBe(policy);
    expect((await ben.socket.next('call.accepted')).ice.iceTransportPolicy).toBe(policy);
  });

  test('it knows a member by one name for a day, so that more calls bring no more quota', async () => {
    const [ana, ben] = await server.members(2);
    async function nameInCall(caller, callee) {
      const { callId, ice } = await connectedCall(caller, callee);
      caller.socket.send({ type: 'call.end', callId });
      await callee.socket.next('call.ended', event => event.callId === callId);
      return ice.iceServers[1].username.split(':')[1];
    }
    const name = await nameInCall(ana, ben);
    expect(await nameInCall(ana, await server.member())).toBe(name);
    expect(await nameInCall(await server.member(), await server.member())).not.toBe(name);
    server.clock.advance(DAY_MS);
    expect(await nameInCall(ana, await server.member())).not.toBe(name);
  });

  test('its credentials expire, and name no account', async () => {
    const [ana, ben] = await server.members(2);
    const { ice } = await connectedCall(ana, ben);
    const { username } = ice.iceServers[1];
    const expiry = Math.floor(server.clock.now() / 1000) + 6 * 3600;
    expect(username).toMatch(new RegExp(`^${expiry}:[0-9a-f]{64}$`));
    const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
    expect(ice.iceServers).toEqual([
      { urls: ['stun:turn.invalid:3478'] },
      { urls: TURN_URLS, username, credential },
    ]);
  });
});

import {
  conversationEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  block,
  chatOf,
  chatsOf,
  groupChat,
  historyOf,
} from '../../../../../test/server/conversations';
import { pulseWith } from '../../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';
import { MentionsMigration } from '../../db/migrations/16-mentions';

const server = useServer();

const update = (member, body) => member.call(meEndpoints.update, { body });
const appearanceOf = async (member, id) => (await chatOf(member, id)).me;
const mention = (member, id, person, options = {}) =>
  member.socket.say(id, `🎪 @${person.name}, over here`, { mentions: [person], ...options });

async function heardLive(member) {
  await member.socket.settle();
  return member.socket
    .all('message.new')
    .flatMap(({ message }) => (message.forMe ? message.seq : []));
}

async function allThatReaches(member, id) {
  await member.socket.settle();
  return JSON.stringify([
    member.socket.received,
    await historyOf(member, id),
    await chatsOf(member),
  ]);
}

test('replies and mentions are marked and counted for their addressee alone, until read or deleted', async () => {
  const [ana, ben, cy] = await server.members(3);
  const id = await pulseWith(ana, [ben, cy]);
  const params = { id };
  const question = await ben.socket.say(id, 'Is the side gate open?');
  const replyToSeq = question.seq;
  await mention(ben, id, question.sender, { replyToSeq });
  const reply = await ana.socket.say(id, 'Until ten', { replyToSeq });
  const named = await mention(cy, id, question.sender);
  await mention(cy, id, question.sender, { clientId: named.clientId });
  const both = await mention(ana, id, question.sender, { replyToSeq });
  await ana.socket.say(id, 'For everyone');

  const seqs = [reply.seq, named.seq, both.seq];
  expect(await heardLive(ben)).toEqual(seqs);
  expect(await heardLive(cy)).toEqual([]);
  expect(await chatsOf(ben)).toMatchObject([{ mentionCount: 3, mentionSeqs: seqs }]);
  expect(await chatsOf(cy)).toMatchObject([{ mentionCount: 0 }]);
  const { items } = await ben.call(conversationEndpoints.mentions, { params });
  expect(items.map(({ text }) => text)).toEqual([both.text, named.text, 'Until ten']);

  await ben.call(conversationEndpoints.read, { params, body: { seq: reply.seq } });
  await cy.call(messageEndpoints.remove, { params: { id, seq: named.seq } });
  expect(await chatsOf(ben)).toMatchObject([{ mentionCount: 1, mentionSeqs: [both.seq] }]);
});

test('a mention of an alias leads to no account, and alerts nobody across a block', async () => {
  const [ana, ben, cy] = await server.members(3);
  await update(ben, { displayName: 'Benedikt Oyelaran' });
  const id = await pulseWith(ana, [ben, cy]);
  const alias = await appearanceOf(ben, id);
  const first = await mention(ana, id, alias);
  expect(first.mentions).toEqual([{ id: alias.id, name: alias.name, start: 3 }]);

  await block(ana, { personaId: alias.id });
  await mention(ana, id, alias);
  await mention(ben, id, first.sender, { replyToSeq: first.seq });

  expect(await heardLive(ben)).toEqual([first.seq]);
  expect(await heardLive(ana)).toEqual([]);
  for (const member of [ana, ben]) expect((await chatOf(member, id)).mentionCount).toBe(0);
  for (const member of [ana, cy])
    expect(await allThatReaches(member, id)).not.toMatch(new RegExp(`${ben.id}|Benedikt`));
});

test('a dropped name leaves the mentions of someone who never wrote, and their quotes', async () => {
  const [ana, ben, cy] = await server.members(3);
  await update(ben, { displayName: 'Benedikt Oyelaran', pulseVisibility: 'named' });
  const id = await pulseWith(ana, [ben, cy]);
  const person = await appearanceOf(ben, id);
  const { seq, text } = await mention(ana, id, person);
  await mention(ana, id, person, { replyToSeq: seq });
  expect(text).toBe('🎪 @Benedikt Oyelaran, over here');
  await block(cy, { userId: ben.id });
  await ana.socket.settle();
  ana.socket.received.length = 0;

  await update(ben, { pulseVisibility: 'alias' });
  server.clock.advance(limits.flood.copiesWithinMs);
  const queuedBefore = await mention(ana, id, person);

  expect(queuedBefore.text).toBe('🎪 @Earlier participant, over here');
  expect(await allThatReaches(ana, id)).not.toMatch(new RegExp(`${ben.id}|Benedikt`));
  for (const { socket } of [ana, cy])
    expect((await socket.next('people.updated')).people).toMatchObject([{ kind: 'earlier' }]);
  const stored = await server.app.platform.db.manager.query('SELECT text, details FROM messages');
  expect(JSON.stringify(stored)).not.toContain('Benedikt');
});

test('in a group a mention tells namesakes apart, and follows a new name', async () => {
  const [ana, ben, cy] = await server.members(3);
  for (const member of [ben, cy]) await update(member, { displayName: 'Sam' });
  const id = await groupChat(ana, [ben, cy]);
  const mentions = [cy, ben].map(member => ({ id: member.id, name: 'Sam' }));
  await ana.socket.say(id, '  @Sam drives, @Sam pays', { mentions });

  await update(cy, { displayName: 'Samira' });

  expect(await chatOf(ben, id)).toMatchObject({
    mentionCount: 1,
    lastMessage: { text: '@Samira drives, @Sam pays' },
  });
});

test('an account, a stranger, an unwritten name and a sixth mention are refused', async () => {
  const [ana, ben, outsider] = await server.members(3);
  const id = await pulseWith(ana, [ben]);
  const person = await appearanceOf(ben, id);
  const elsewhere = await appearanceOf(ben, await pulseWith(ben, []));
  const times = count => [
    `@${person.name} `.repeat(count),
    { mentions: Array(count).fill(person) },
  ];

  await expectRefusal(mention(ana, id, { ...person, id: ben.id }), 'invalid_request');
  await expectRefusal(mention(ana, id, elsewhere), 'invalid_request');
  await expectRefusal(ana.socket.say(id, 'Psst', { mentions: [person] }), 'invalid_request');
  await expectRefusal(ana.socket.say(id, ...times(6)), 'invalid_request');
  for (const target of [person, elsewhere])
    await expectRefusal(mention(outsider, id, target), 'not_found');
  expect((await ana.socket.say(id, ...times(5))).mentions).toHaveLength(5);
});

test('people to mention are found by how they appear, never by the name behind an alias', async () => {
  const [ana, ben, cy] = await server.members(3);
  await update(ben, { displayName: 'Zoë Quintana', pulseVisibility: 'named' });
  await update(cy, { displayName: 'Zoe Quintero' });
  const id = await pulseWith(ana, [ben, cy]);
  const find = async q => {
    const { items } = await ana.call(conversationEndpoints.mentionable, {
      params: { id },
      query: { q },
    });
    return items.map(({ name }) => name);
  };

  expect(await find('QUINT zoe')).toEqual(['Zoë Quintana']);
  expect(await find('')).toEqual([(await appearanceOf(cy, id)).name, 'Zoë Quintana']);
});

test('the alert level is mine alone, and muted is its lowest', async () => {
  const [ana, ben] = await server.members(2);
  const params = { id: await pulseWith(ana, [ben]) };
  const set = async (endpoint, body) => {
    const { alerts, muted } = await ana.call(endpoint, { params, body });
    return [alerts, muted];
  };
  const { setAlerts, mute } = conversationEndpoints;

  expect(await set(setAlerts, { alerts: 'mentions' })).toEqual(['mentions', false]);
  expect(await set(mute, { muted: true })).toEqual(['none', true]);
  expect(await set(mute, { muted: false })).toEqual([undefined, false]);
  expect(await set(setAlerts, { alerts: 'none' })).toEqual(['none', true]);
  expect((await chatOf(ben, params.id)).muted).toBe(false);
});

test('the migration keeps a chat muted, and finds the replies that were still unread', async () => {
  const [ana, ben, cy] = await server.members(3);
  const id = await groupChat(ana, [ben, cy]);
  const { seq: replyToSeq } = await ana.socket.say(id, 'Who drives?');
  const { seq } = await ben.socket.say(id, 'I do', { replyToSeq });
  await ana.call(conversationEndpoints.mute, { params: { id }, body: { muted: true } });

  const runner = server.app.platform.db.manager.connection.createQueryRunner();
  await new MentionsMigration().down(runner);
  await new MentionsMigration().up(runner);
  await runner.release();

  expect(await chatOf(ana, id)).toMatchObject({ muted: true, mentionSeqs: [seq] });
  expect(await chatOf(cy, id)).toMatchObject({ muted: false, mentionCount: 0 });
});

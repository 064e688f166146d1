import {
  blockEndpoints,
  conversationEndpoints,
  groupEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
} from '@hereabouts/contracts';
import { beforeAll, describe, expect, test } from 'vitest';
import { chatOf, groupChat, historyOf } from '../../../../test/server/conversations';
import { joinPulse, pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();
let host, guests, id;
beforeAll(async () => {
  [host, ...guests] = await server.members(limits.conversation.crowd + 2);
  id = await pulseWith(host, guests);
});

async function heardDuring(listeners, act) {
  await Promise.all(listeners.map(({ socket }) => socket.settle()));
  for (const { socket } of listeners) socket.received.length = 0;
  await act();
  await Promise.all(listeners.map(({ socket }) => socket.settle()));
  return listeners.map(({ socket }) => socket.received.filter(({ type }) => type !== 'pong'));
}

describe('a new name', () => {
  const rename = member => member.call(meEndpoints.update, { body: { displayName: 'Kim' } });
  const leave = (member, from = id) =>
    member.call(conversationEndpoints.leave, { params: { id: from } });

  test('or a deleted account stirs nobody, if they never wrote', async () => {
    const visitor = await server.member({ pulseVisibility: 'named' });
    await joinPulse(visitor, id);
    await leave(visitor);
    const before = await chatOf(host, id);

    const act = () => rename(visitor).then(() => visitor.call(meEndpoints.remove));
    expect(await heardDuring([host], act)).toEqual([[]]);
    expect(await chatOf(host, id)).toEqual(before);
  });

  test('comes as a patch, which links no alias and crosses no block', async () => {
    const [writer, blocker] = await server.members(2);
    for (const member of [writer, blocker]) await joinPulse(member, id);
    const { me: alias } = await chatOf(writer, id);
    await host.socket.say(id, `@${alias.name}`, { mentions: [alias] });
    await writer.call(meEndpoints.update, { body: { pulseVisibility: 'named' } });
    const { sender, rev } = await writer.socket.say(id, 'Under my name');
    await blocker.call(blockEndpoints.create, { body: { personaId: sender.id } });

    const heard = await heardDuring([host, blocker], () => rename(writer));

    const update = { type: 'people.updated', conversationId: id, rev };
    expect(heard).toEqual([
      [{ ...update, people: [{ ...sender, name: 'Kim' }], epoch: 1 }],
      [{ ...update, people: [], epoch: 2 }],
    ]);
    // An app that does not know the event finds the new epoch in its list.
    expect([await chatOf(host, id), await chatOf(blocker, id)]).toMatchObject([
      { epoch: 1 },
      { epoch: 2 },
    ]);
  });

  test('is not told to someone who joined a group after its bearer left', async () => {
    const [admin, leaver, other, latecomer] = await server.members(4);
    const group = await groupChat(admin, [leaver, other]);
    await leave(leaver, group);
    server.clock.advance(1);
    await admin.call(groupEndpoints.add, {
      params: { id: group },
      body: { userIds: [latecomer.id] },
    });

    const heard = await heardDuring([admin, latecomer], () => rename(leaver));
    expect(heard.map(events => JSON.stringify(events).includes('Kim'))).toEqual([true, false]);
  });
});

describe('reactions', () => {
  const react = (member, seq, emoji) =>
    member.call(messageEndpoints.react, { params: { id, seq }, body: { emoji } });

  test('from a whole crowd reach each phone as a few revisions, with none skipped', async () => {
    const { seq, rev } = await host.socket.say(id, 'Who is ready?');
    const outsider = await server.member();
    const [answers] = await Promise.all([
      Promise.all(guests.map(guest => react(guest, seq, '🎉'))),
      expectRefusal(react(outsider, seq, '🎉'), 'not_found'),
      expectRefusal(react(host, seq + 1, '🎉'), 'not_found'),
    ]);
    expect(answers.every(({ reactions }) => reactions[0].mine)).toBe(true);
    await react(guests[0], seq, null);
    await react(guests[1], seq, '👍');

    const { socket } = guests[2];
    const { message } = await socket.next(
      'message.updated',
      event => event.message.reactions.length === 2
    );
    expect(message.reactions).toEqual([
      { emoji: '👍', count: 1, mine: false },
      { emoji: '🎉', count: guests.length - 2, mine: true },
    ]);
    expect((await historyOf(guests[2], id)).at(-1)).toEqual(message);
    await host.socket.settle();
    const revs = host.socket.all('message.updated').map(event => event.message.rev);
    expect(revs).toEqual(Array.from({ length: message.rev - rev }, (_, index) => rev + index + 1));
    expect(revs.length).toBeLessThan(guests.length / 3);
  });

  test('that a stopped process had not announced yet are still found by catching up', async () => {
    const { seq } = await host.socket.say(id, 'One more song?');
    const answers = await Promise.all(guests.slice(0, 5).map(guest => react(guest, seq, '🙏')));
    const firstTold = answers.sort((a, b) => a.reactions[0].count - b.reactions[0].count)[0];
    await server.restart();
    await server.advance(0);

    const { items } = await host.call(messageEndpoints.changes, {
      params: { id },
      query: { after: firstTold.rev },
    });
    expect(items).toMatchObject([{ seq, reactions: [{ count: 5 }] }]);
  });
});

import {
  blockEndpoints,
  conversationEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
} from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  accept,
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
} from '../../../../test/server/conversations';
import { joinPulse, pulseWith } from '../../../../test/server/pulses';
import { useServer } from '../../../../test/server/useServer';
import { LocalBus } from '../bus/bus';
import { scaledRateLimits } from '../platform/rateLimits';
import { ConversationRow, MessageRow, ParticipantRow } from './entities';
import { Rosters } from './rosters';

const server = useServer({ rateLimits: scaledRateLimits(1000) });

const update = (member, body) => member.call(meEndpoints.update, { body });

const ACTS = {
  speak: (member, _, id) => member.socket.say(id, 'Hello'),
  async withdraw(member, _, id) {
    const { seq } = await member.socket.say(id, 'Oops');
    await chatsOf(member);
    await member.call(messageEndpoints.remove, { params: { id, seq } });
  },
  read: (member, _, id) =>
    member.call(conversationEndpoints.read, { params: { id }, body: { seq: 1000 } }),
  leave: (member, _, id) => member.call(conversationEndpoints.leave, { params: { id } }),
  join: (member, _, id) => joinPulse(member, id),
  block: (member, other) => block(member, { userId: other.id }),
  async unblock(member) {
    for (const { id } of (await member.call(blockEndpoints.list)).items)
      await member.call(blockEndpoints.remove, { params: { id } });
  },
  rename: (member, other) => update(member, { displayName: `Not ${other.user.displayName}` }),
  unmask: member => update(member, { pulseVisibility: 'named' }),
  mask: member => update(member, { pulseVisibility: 'alias' }),
};

async function crowd() {
  const [host, ...others] = await server.members(limits.conversation.crowd + 4);
  return { host, others, pulse: await pulseWith(host, others) };
}

async function rosterOf(rosters, id) {
  const { manager } = server.db;
  const row = await manager.findOneByOrFail(ConversationRow, { id });
  const { members, userIds, blocks } = await rosters.of(manager, row);
  return { members, userIds: userIds.toSorted(), blocks: blocks.map(JSON.stringify).sort() };
}

test('whatever members do, cached lists and rosters equal those read afresh', async () => {
  const { host, others, pulse } = await crowd();
  const cast = [host, ...others.slice(0, 3)];
  const ids = [pulse, pulse, await groupChat(host, cast.slice(1)), await directChat(host, cast[1])];
  const following = new Rosters(server.app.platform.bus);
  const anyOf = values => fc.constantFrom(...values);
  const step = fc.tuple(anyOf(Object.keys(ACTS)), anyOf(cast), anyOf(cast), anyOf(ids));
  const done = new Set();

  for (const [act, ...details] of fc.sample(step, { seed: 7, numRuns: 80, unbiased: true })) {
    const [{ status }] = await Promise.allSettled([ACTS[act](...details)]);
    if (status === 'fulfilled') done.add(act);

    const fresh = await rosterOf(new Rosters(new LocalBus()), pulse);
    expect(await rosterOf(following, pulse), act).toEqual(fresh);
    for (const member of cast.slice(0, 2)) {
      const list = await chatsOf(member);
      expect(list, act).toEqual(await Promise.all(list.map(({ id }) => chatOf(member, id))));
    }
  }
  expect(done).toEqual(new Set(Object.keys(ACTS)));
});

test('after an arrival in a crowd, only the newcomer is read', async () => {
  const { pulse } = await crowd();
  const rosters = new Rosters(server.app.platform.bus);
  await rosterOf(rosters, pulse);
  const newcomer = await server.member();
  await joinPulse(newcomer, pulse);
  const query = vi.spyOn(server.db.manager, 'query');
  onTestFinished(() => query.mockRestore());

  expect((await rosterOf(rosters, pulse)).userIds).toContain(newcomer.id);
  const rows = query.mock.settledResults.flatMap(({ value }) => value ?? []);
  expect(rows.flatMap(row => row.userId ?? [])).toEqual([newcomer.id]);
});

test('what the database lost in an outage is not remembered', async () => {
  const [ana, ben] = await server.members(2);
  const conversationId = await directChat(ana, ben);
  await accept(ben, conversationId);
  const { manager } = server.db;
  const before = await manager.findOneByOrFail(ConversationRow, { id: conversationId });
  await ana.socket.say(conversationId, 'Lost');
  await ACTS.read(ben, ana, conversationId);
  await chatsOf(ana);

  await manager.delete(MessageRow, { conversationId });
  await manager.update(ParticipantRow, { conversationId }, { lastReadSeq: 0 });
  await manager.save(before);
  server.app.platform.bus.reportGap();
  await ana.socket.say(conversationId, 'Kept');

  expect(await chatsOf(ana)).toMatchObject([{ lastMessage: { text: 'Kept' }, othersReadSeq: 0 }]);
  await ACTS.read(ben, ana, conversationId);
  await ana.socket.settle();
  expect(ana.socket.all('read')).toHaveLength(2);
});

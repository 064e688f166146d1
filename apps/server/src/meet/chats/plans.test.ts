import { DAY_MS, HOUR_MS, meEndpoints, MINUTE_MS, planStage } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { block, chatOf, historyOf } from '../../../../../test/server/conversations';
import {
  arrive,
  cancelPlan,
  confirmPlan,
  endChat,
  eventsDuring,
  keepInTouch,
  meetChatOf,
  proposePlan,
  statusOf,
} from '../../../../../test/server/meet';
import { acquaintances } from '../../../../../test/server/neighbours';
import type { Member } from '../../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';

const server = useServer();

type Pair = Awaited<ReturnType<typeof acquaintances>>;

async function proposed({ ana, id }: Pair, aheadMs = 30 * HOUR_MS) {
  return (await proposePlan(ana, id, 'Night market', server.clock.now() + aheadMs)).plan!;
}

async function confirmed(pair: Pair, aheadMs?: number) {
  return (await confirmPlan(pair.ben, pair.id, (await proposed(pair, aheadMs)).id)).plan!;
}

/** Ben agrees first. Gives their direct chat. */
async function bothKeep({ ana, ben, id }: Pair) {
  await keepInTouch(ben, id);
  return (await keepInTouch(ana, id)).kept!.conversationId;
}

async function blockInChat({ ana, id }: Pair) {
  await block(ana, { personaId: (await chatOf(ana, id)).peer!.id });
}

async function stageOf(member: Member, id: string) {
  const { plan } = await meetChatOf(member, id);
  return plan && planStage(plan, server.clock.now());
}

const states = {
  none: async () => {},
  proposed: pair => proposed(pair),
  lapsed: pair => proposed(pair, 1).then(() => server.clock.advance(1)),
  cancelled: pair => confirmed(pair).then(() => cancelPlan(pair.ben, pair.id)),
  confirmed: pair => confirmed(pair),
  near: pair => confirmed(pair, 20 * MINUTE_MS),
  met: async pair => arrive(pair.ben, pair.id, (await confirmed(pair, MINUTE_MS)).id, 'met'),
  past: pair => confirmed(pair, 1).then(() => server.clock.advance(90 * MINUTE_MS)),
} satisfies Record<string, (pair: Pair) => Promise<unknown>>;

const endings = {
  end: ({ ana, id }) => endChat(ana, id),
  block: blockInChat,
  blockByName: ({ ana, ben }) => block(ana, { userId: ben.id }),
  deleteAccount: ({ ana }) => ana.call(meEndpoints.remove),
  keep: bothKeep,
  async fade({ ben, id }) {
    const { lifetime } = await chatOf(ben, id);
    await server.advance(Date.parse(lifetime!.fadesAt) + 1 - server.clock.now());
  },
} satisfies Record<string, (pair: Pair) => Promise<unknown>>;

// For each ending that Ana causes: the stage of the plan that Ben is left with, and what notifies him.
test.each([
  ['none', null, []],
  ['proposed', 'proposed', ['meet.cancelled']],
  ['lapsed', null, []],
  ['cancelled', null, []],
  ['confirmed', 'confirmed', ['meet.cancelled']],
  ['near', 'near', ['meet.cancelled']],
  ['met', 'met', []],
  ['past', 'past', []],
] as const)('each way that a chat can end, when its plan is %s', async (state, moved, told) => {
  const outcomes = {};
  for (const [ending, act] of Object.entries(endings)) {
    const pair = await acquaintances(server);
    const { ben, id } = pair;
    await states[state](pair);
    const lines = (await eventsDuring(ben, () => act(pair)))
      .filter(event => event.type === 'message.new' && !event.message.silent)
      .map(({ message }) => message.system.event);
    expect((await chatOf(ben, id)).lifetime?.state, ending).not.toBe('active');
    const { kept } = await meetChatOf(ben, id);
    outcomes[ending] = [await stageOf(ben, kept?.conversationId ?? id), lines];
  }
  expect(outcomes).toEqual({
    end: [null, told],
    block: [null, told],
    blockByName: [null, told],
    deleteAccount: [null, told],
    keep: [moved, ['meet.kept']],
    fade: [null, []],
  });
});

test.each([
  ['none', 'alias'],
  ['proposed', 'named'],
  ['confirmed', 'alias'],
] as const)('with a plan that is %s, a block by %s looks just like End chat', async (state, as) => {
  async function allThatBenGets(ending: 'end' | 'block') {
    const pair = await acquaintances(server, { pulseVisibility: as });
    const { ana, ben, id } = pair;
    await ana.socket.say(id, 'See you there');
    const plan = await states[state](pair);
    const all = JSON.stringify([
      await eventsDuring(ben, () => endings[ending](pair)),
      await chatOf(ben, id),
      await historyOf(ben, id),
      await meetChatOf(ben, id),
      await statusOf(ben),
      await ben.socket.attempt(id, 'Hello?'),
      await confirmPlan(ben, id, plan?.id ?? id).catch(({ code }) => code),
      await keepInTouch(ben, id).catch(({ code }) => code),
    ]);
    const names = `${pair.anaCard.name}|${pair.benCard.name}|${pair.anaCard.line}`;
    return all.replace(new RegExp(`${names}|[\\da-f]{8}-[\\da-f-]{27}`, 'g'), '…');
  }
  const afterEnd = await allThatBenGets('end');
  expect(afterEnd).toMatch(/pulse\.faded.*See you there.*"plan":null.*"faded","faded"/);
  expect(JSON.parse(await allThatBenGets('block'))).toEqual(JSON.parse(afterEnd));
});

describe('a plan', () => {
  test('lapses if it is unconfirmed at its time', async () => {
    const pair = await acquaintances(server);
    const { ben, id } = pair;
    const plan = await proposed(pair, HOUR_MS);
    server.clock.advance(HOUR_MS);
    await expectRefusal(confirmPlan(ben, id, plan.id), 'plan_passed');
    expect(await meetChatOf(ben, id)).toMatchObject({ plan: null, lapsedPlan: { id: plan.id } });
  });

  test('is unread for the other at each step, once, and is cancelled only as it was seen', async () => {
    const pair = await acquaintances(server);
    const { ana, ben, id } = pair;
    const unread = () =>
      Promise.all([ana, ben].map(async one => (await chatOf(one, id)).unreadCount));
    const first = await confirmed(pair);
    expect(await unread()).toEqual([1, 2]);
    const second = await proposed(pair, HOUR_MS);
    await expectRefusal(cancelPlan(ben, id, first.id), 'plan_changed');
    await Promise.all([cancelPlan(ben, id, second.id), cancelPlan(ben, id, second.id)]);
    expect(await unread()).toEqual([2, 3]);
    expect((await statusOf(ana)).planned).toEqual([]);
  });

  test('once confirmed, keeps the chat open until 12 h after it, whatever is written', async () => {
    const pair = await acquaintances(server);
    const { ana, id } = pair;
    await confirmed(pair, 30 * HOUR_MS);
    await ana.socket.say(id, 'Until tomorrow');
    await server.advance(42 * HOUR_MS);
    await ana.socket.say(id, 'Just in time');
    await server.advance(1);
    await expectRefusal(ana.socket.say(id, 'Too late'), 'faded');
  });

  test('has one sign for both, and takes word of arriving from an hour before', async () => {
    const pair = await acquaintances(server);
    const { ana, ben, id } = pair;
    const { id: planId, sign: early } = await proposed(pair, HOUR_MS + 1);
    expect(early).toBeUndefined();
    const { sign } = (await confirmPlan(ben, id, planId)).plan!;
    expect(sign).toEqual({ color: expect.any(String), symbol: expect.any(String) });
    await expectRefusal(arrive(ana, id, planId, 'here'), 'plan_not_near');

    server.clock.advance(1);
    await Promise.all([arrive(ana, id, planId, 'here'), arrive(ana, id, planId, 'here')]);
    await arrive(ben, id, planId, 'late');
    expect(await meetChatOf(ana, id)).toMatchObject({
      met: false,
      plan: { sign, myArrival: 'here', theirArrival: 'late' },
    });
    for (const member of [ben, ana]) await arrive(member, id, planId, 'met');
    expect((await meetChatOf(ana, id)).met).toBe(true);
    const events = (await historyOf(ben, id)).slice(4).map(({ system }) => system.event);
    expect(events).toEqual(['meet.here', 'meet.late', 'meet.met']);
  });
});

describe('in the direct chat', () => {
  test('a plan can still be confirmed, and outlasts the meet chat', async () => {
    const pair = await acquaintances(server);
    const { ana, ben, id } = pair;
    const { id: planId } = await proposed(pair, 38 * HOUR_MS);
    const directId = await bothKeep(pair);
    expect((await chatOf(ben, directId)).unreadCount).toBe(1);
    await confirmPlan(ben, directId, planId);
    await expectRefusal(endChat(ben, directId), 'not_found');

    await server.advance(38 * HOUR_MS);
    await expectRefusal(meetChatOf(ana, id), 'not_found');
    expect((await statusOf(ana)).planned).toEqual([directId]);
    await arrive(ben, directId, planId, 'here');
    expect((await meetChatOf(ana, directId)).plan).toMatchObject({ theirArrival: 'here' });
    await server.advance(DAY_MS / 2);
    expect(await server.tablesHolding(planId)).toEqual([]);
    expect((await chatOf(ana, directId)).lifetime).toBeNull();
  });

  test.each(['block', 'blockByName'] as const)('no plan stands after %s', async ending => {
    const pair = await acquaintances(server);
    await confirmed(pair);
    const id = await bothKeep(pair);
    await endings[ending](pair);
    expect(await stageOf(pair.ben, id)).toBeNull();
    await expectRefusal(proposed({ ...pair, ana: pair.ben, id }), 'not_delivered');
  });
});

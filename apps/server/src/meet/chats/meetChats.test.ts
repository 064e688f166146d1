import { aiEndpoints, DAY_MS, HOUR_MS, meEndpoints, meetEndpoints } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { cannedAi } from '../../../../../dev/ai/cannedAi';
import { ringingCall } from '../../../../../test/server/calls';
import {
  block,
  chatOf,
  chatsOf,
  directChat,
  historyOf,
} from '../../../../../test/server/conversations';
import {
  changeSettings,
  confirmPlan,
  endChat,
  eventsDuring,
  keepInTouch,
  meetChatOf,
  openCard,
  pendingWave,
  peopleOf,
  proposePlan,
  statusOf,
} from '../../../../../test/server/meet';
import { acquaintances } from '../../../../../test/server/neighbours';
import type { Member } from '../../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';

let lastAiInput = '';
const server = useServer({
  ai: {
    ...cannedAi,
    draft(input, signal) {
      lastAiInput = JSON.stringify(input);
      return cannedAi.draft(input, signal);
    },
  },
});

async function propose(member: Member, id: string, place: string, aheadMs = HOUR_MS) {
  return (await proposePlan(member, id, place, server.clock.now() + aheadMs)).plan;
}

describe('a meet chat', () => {
  test('fades after a day however lively, and is deleted a day later with all it held', async () => {
    const { ana, ben, anaCard, id } = await acquaintances(server);
    await propose(ana, id, 'Night market, north gate');
    await server.advance(DAY_MS);
    await ben.socket.say(id, 'Just in time');
    server.clock.advance(1);
    await expectRefusal(ben.socket.say(id, 'Too late'), 'faded');
    await expectRefusal(keepInTouch(ben, id), 'faded');
    expect((await meetChatOf(ben, id)).card).toMatchObject({ line: anaCard.line });

    await server.advance(DAY_MS);
    await expectRefusal(meetChatOf(ben, id), 'not_found');
    for (const trace of [id, anaCard.id, anaCard.line, 'north gate']) {
      expect(await server.tablesHolding(trace)).toEqual([]);
    }
  });

  test('is closed to outsiders, and a direct chat is not one', async () => {
    const { ana, ben, id } = await acquaintances(server);
    const outsider = await server.member();
    await expectRefusal(meetChatOf(outsider, id), 'not_found');
    await expectRefusal(keepInTouch(outsider, id), 'not_found');
    await expectRefusal(propose(ana, await directChat(ana, ben), 'Here'), 'not_found');
  });

  test('can be ended by either, whom the other’s waves then miss', async () => {
    const { ana, ben, benCard, id } = await acquaintances(server);
    expect(await endChat(ben, id)).toEqual(await endChat(ben, id));
    expect((await ana.socket.next('pulse.faded')).lifetime.state).toBe('ended');
    expect(await eventsDuring(ben, () => pendingWave(ana, { cardId: benCard.id }))).toEqual([]);
  });

  test('ends with an account, whose meet data goes', async () => {
    const { ana, ben, anaCard, id } = await acquaintances(server);
    await propose(ana, id, 'The fountain');
    await ana.call(meEndpoints.remove);
    expect(await chatOf(ben, id)).toMatchObject({
      peer: { kind: 'deleted' },
      lifetime: { state: 'ended' },
    });
    expect(await meetChatOf(ben, id)).toMatchObject({ card: null, plan: null, kept: null });
    expect(await server.tablesHolding(anaCard.line)).toEqual([]);
    expect((await server.tablesHolding(ana.id)).join()).not.toContain('meet_');
  });
});

describe('a plan', () => {
  test('is confirmed by the other, and only as it stands', async () => {
    const { ana, ben, id } = await acquaintances(server);
    const first = await propose(ana, id, '  Night\nmarket ');
    expect(await propose(ana, id, 'Night market')).toEqual(first);
    expect((await ben.socket.next('meet.chat')).chat.plan).toEqual({ ...first, mine: false });
    await expectRefusal(confirmPlan(ana, id, first?.id), 'forbidden');

    const second = await propose(ben, id, 'The bridge');
    await expectRefusal(confirmPlan(ben, id, first?.id), 'plan_changed');
    await Promise.all([confirmPlan(ana, id, second?.id), confirmPlan(ana, id, second?.id)]);
    expect((await meetChatOf(ben, id)).plan).toEqual({
      ...second,
      confirmed: true,
      sign: expect.anything(),
    });
    expect((await historyOf(ben, id)).slice(2)).toMatchObject([
      { system: { event: 'meet.proposed' }, text: 'Night market' },
      { system: { event: 'meet.proposed' }, text: 'The bridge' },
      { system: { event: 'meet.confirmed' } },
    ]);
    expect(await propose(ana, id, 'The bridge', 2 * HOUR_MS)).toMatchObject({ confirmed: false });
  });

  test('needs a place, and a time within two days', async () => {
    const { ana, id } = await acquaintances(server);
    await expectRefusal(propose(ana, id, ' '), 'invalid_request');
    await expectRefusal(propose(ana, id, 'My place, slut'), 'offensive_words');
    await expectRefusal(propose(ana, id, 'Here', -1), 'plan_time');
    await expectRefusal(propose(ana, id, 'Here', 2 * DAY_MS + 1), 'plan_time');
  });
});

describe('keeping in touch', () => {
  test('tells the other nothing while one has agreed, and can be withdrawn', async () => {
    const { ana, ben, id } = await acquaintances(server);
    const before = await meetChatOf(ben, id);
    expect(await eventsDuring(ben, () => keepInTouch(ana, id))).toEqual([]);
    expect(await meetChatOf(ben, id)).toEqual(before);
    await keepInTouch(ana, id, false);
    expect(await keepInTouch(ben, id)).toMatchObject({ agreed: true, kept: null });
    expect(await chatsOf(ben)).toHaveLength(1);
  });

  test('reveals both names together, in one direct chat, whatever the message policy', async () => {
    const { ana, ben, id } = await acquaintances(server);
    for (const member of [ana, ben]) await changeSettings(member, { messagePolicy: 'contacts' });
    await Promise.all([keepInTouch(ana, id), keepInTouch(ben, id)]);
    const { kept } = await meetChatOf(ana, id);
    const conversationId = kept?.conversationId ?? '';
    expect(kept?.person).toMatchObject({ name: 'Ben Okoro', userId: ben.id });
    const { chat } = await ben.socket.next('meet.chat', event => event.chat.kept !== null);
    expect(chat.kept).toMatchObject({ person: { name: 'Ana Silva' }, conversationId });
    expect((await keepInTouch(ana, id)).kept).toEqual(kept);
    await expectRefusal(keepInTouch(ana, id, false), 'faded');

    await server.advance(2 * DAY_MS);
    const [line] = await historyOf(ben, conversationId);
    await ana.socket.say(conversationId, 'Still here');
    expect(await chatsOf(ben)).toMatchObject([
      { id: conversationId, kind: 'direct', unreadCount: line?.mine ? 1 : 2 },
    ]);
  });

  test('lets two who are contacts-only ring each other', async () => {
    const { ana, ben, id } = await acquaintances(server);
    await changeSettings(ben, { messagePolicy: 'contacts' });
    await keepInTouch(ana, id);
    await keepInTouch(ben, id);
    await ringingCall(ana, ben);
    await ben.socket.next('call.ringing');
  });

  test('makes their card lead to our chat, and a later one only if it shows their name', async () => {
    const { spot, ana, ben, benCard, id } = await acquaintances(server);
    await keepInTouch(ana, id);
    const { conversationId } = (await keepInTouch(ben, id)).kept!;
    const { chats } = await statusOf(ana);
    for (const knownAs of [benCard.id, ben.id]) {
      expect(chats).toContainEqual({ conversationId, knownAs });
    }
    await ben.call(meetEndpoints.hide);
    await openCard(ben, spot);
    expect(JSON.stringify(await peopleOf(ana))).not.toContain(ben.id);
    await changeSettings(ben, { pulseVisibility: 'named' });
    await openCard(ben, spot);
    expect(await peopleOf(ana)).toMatchObject([{ name: 'Ben', userId: ben.id }]);
  });

  test('leads two who already have a direct chat back to it', async () => {
    const { ana, ben, id } = await acquaintances(server);
    const conversationId = await directChat(ana, ben);
    await keepInTouch(ana, id);
    expect((await keepInTouch(ben, id)).kept).toMatchObject({ conversationId });
  });
});

test('after a block nothing arrives or is revealed', async () => {
  const { ana, ben, id } = await acquaintances(server);
  await keepInTouch(ben, id);
  await block(ben, { personaId: (await chatOf(ana, id)).me.id });
  const events = await eventsDuring(ben, async () => {
    await expectRefusal(propose(ana, id, 'Outside your door'), 'faded');
    await expectRefusal(keepInTouch(ana, id), 'faded');
  });
  expect(events).toEqual([]);
  expect(await meetChatOf(ben, id)).toMatchObject({ plan: null, kept: null });
  expect(JSON.stringify(await historyOf(ben, id))).not.toContain('your door');
});

test('the AI is told the two cards and the plan, no name, and nothing of someone blocked', async () => {
  const { ana, ben, anaCard, id } = await acquaintances(server);
  const { mode } = await ana.call(aiEndpoints.drafts, { body: { conversationId: id } });
  expect(mode).toBe('opener');
  expect(lastAiInput).toContain('Their card: up for food; likes live music');

  await propose(ana, id, 'The bandstand');
  await ben.call(aiEndpoints.drafts, { body: { conversationId: id } });
  expect(lastAiInput).toContain('My card: up for food; likes live music; speaks de');
  expect(lastAiInput).toContain('Their card: up for food; likes film, live music');
  expect(lastAiInput).toContain('The bandstand');
  expect(lastAiInput).toContain('Want to grab some food?');
  for (const secret of [ana.id, ben.id, 'Silva', 'Okoro'])
    expect(lastAiInput).not.toContain(secret);

  await block(ben, { personaId: anaCard.id });
  await expectRefusal(ben.call(aiEndpoints.drafts, { body: { conversationId: id } }), 'faded');
});

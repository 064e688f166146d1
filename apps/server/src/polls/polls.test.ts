import { randomUUID } from 'node:crypto';
import {
  conversationEndpoints,
  DAY_MS,
  HOUR_MS,
  messageEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { vote } from '../../../../dev/client/vote';
import { makeHost } from '../../../../test/server/board';
import { chatOf, directChat, groupChat, historyOf } from '../../../../test/server/conversations';
import {
  closePoll,
  OPTIONS,
  pollOf,
  pollsIn,
  postPoll,
  QUESTION,
} from '../../../../test/server/polls';
import { joinPulse, pulseOf, pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { PollTurnoutMigration } from '../db/migrations/11-pollTurnout';

const server = useServer();

const inMs = (ms: number) => new Date(server.clock.now() + ms).toISOString();

async function pair() {
  const [ana, ben] = await server.members(2);
  return { ana, ben, chat: await directChat(ana, ben) };
}

async function resultsIn(member: Member, chat: string) {
  return (await historyOf(member, chat)).flatMap(({ system }) => (system ? [system.values] : []));
}

describe('posting', () => {
  test('a poll arrives as an unread message, cleaned of stray spaces', async () => {
    const { ana, ben, chat } = await pair();
    const options = [' Thai', 'New  pizza\nplace', 'Ramen\t'];
    const poll = await postPoll(ana, chat, { question: ` ${QUESTION}\r\n`, options });

    expect(poll).toMatchObject({ state: 'open', counts: [0, 0, 0], closesAt: null, mine: true });
    expect((await ben.socket.next('message.new')).message).toMatchObject({
      text: QUESTION,
      pollId: poll.id,
      poll: { options: OPTIONS, multi: false, anonymous: false },
    });
    expect((await chatOf(ben, chat)).unreadCount).toBe(1);
  });

  test('the largest poll is taken, and one past any limit leaves nothing', async () => {
    const { ana, chat } = await pair();
    const numbered = (length: number) => Array.from({ length }, (_, n) => '🍜'.repeat(99) + n);
    for (const wrong of [
      { question: ' ' },
      { question: 'a'.repeat(201) },
      { options: ['Thai'] },
      { options: [...numbered(10), 'Thai'] },
      { options: ['Thai', ''] },
      { options: ['Thai', ' THAI'] },
      { options: ['Thai', 'a'.repeat(101)] },
    ]) {
      await expectRefusal(postPoll(ana, chat, wrong), 'invalid_request');
    }
    for (const ms of [0, 30 * DAY_MS + 1]) {
      await expectRefusal(postPoll(ana, chat, { closesAt: inMs(ms) }), 'poll_deadline');
    }
    await expectRefusal(postPoll(await server.member(), chat), 'not_found');
    expect(await historyOf(ana, chat)).toEqual([]);

    const largest = { question: '🍜'.repeat(200), options: numbered(10), multi: true };
    const { id } = await postPoll(ana, chat, { ...largest, closesAt: inMs(30 * DAY_MS) });
    await vote(ana, id, [0, 9]);
    expect(await pollOf(ana, id)).toMatchObject({ ...largest, myVote: [0, 9] });
  });

  test('retries give the same poll, at once or after its deadline', async () => {
    const { ana, chat } = await pair();
    const input = { clientId: randomUUID(), closesAt: inMs(MINUTE_MS) };
    const polls = await Promise.all([1, 2, 3].map(() => postPoll(ana, chat, input)));
    await server.advance(HOUR_MS);
    polls.push(await postPoll(ana, chat, input));

    expect(new Set(polls.map(({ id }) => id)).size).toBe(1);
    expect(await pollsIn(ana, chat)).toHaveLength(1);
  });

  test('a poll gives a pulse more time; a vote and a result do not', async () => {
    const ana = await server.member();
    const pulse = await pulseWith(ana, []);
    const { id } = await postPoll(ana, pulse);
    await vote(ana, id, [0]);
    await closePoll(ana, id);
    expect((await pulseOf(ana, pulse)).expiresAt).toBe(inMs(90 * MINUTE_MS));
  });
});

describe('closing', () => {
  test('only the creator closes, and the result is posted once', async () => {
    const { ana, ben, chat } = await pair();
    const { id } = await postPoll(ana, chat);
    await vote(ben, id, [2]);
    await expectRefusal(closePoll(ben, id), 'forbidden');
    await Promise.all([closePoll(ana, id), closePoll(ana, id)]);

    await ben.socket.next('poll.update', ({ state }) => state === 'closed');
    expect(await resultsIn(ben, chat)).toEqual([[QUESTION, 'Ramen']]);
  });

  test.each([
    ['group', groupChat],
    ['pulse', pulseWith],
  ])('whoever runs a %s can close a poll once its creator has left', async (_, start) => {
    const [host, ben, cy] = await server.members(3);
    const chat = await start(host, [ben, cy]);
    const { id } = await postPoll(ben, chat);
    await vote(cy, id, [2]);
    await expectRefusal(closePoll(host, id), 'forbidden');

    await ben.call(conversationEndpoints.leave, { params: { id: chat } });
    expect(await pollsIn(host, chat)).toMatchObject([{ mine: false, canClose: true }]);
    await expectRefusal(closePoll(cy, id), 'forbidden');
    expect((await closePoll(host, id)).state).toBe('closed');
    expect(await resultsIn(cy, chat)).toContainEqual([QUESTION, 'Ramen']);
  });

  test('so can a co-host', async () => {
    const [host, coHost, ben] = await server.members(3);
    const id = await pulseWith(host, [coHost, ben]);
    for (const member of [host, coHost]) await makeHost(host, await member.socket.say(id, 'Hello'));
    const poll = await postPoll(ben, id);
    await expectRefusal(closePoll(coHost, poll.id), 'forbidden');

    await ben.call(conversationEndpoints.leave, { params: { id } });
    expect(await pollsIn(coHost, id)).toMatchObject([{ canClose: true }]);
    expect((await closePoll(coHost, poll.id)).state).toBe('closed');
  });

  test('a closed poll remembers how many could vote, whoever joins later', async () => {
    const [ana, ben, late] = await server.members(3);
    const pulse = await pulseWith(ana, [ben]);
    const { id } = await postPoll(ana, pulse);
    await closePoll(ana, id);
    expect(await ben.socket.next('poll.update')).toMatchObject({ participantCount: 2 });

    await joinPulse(late, pulse);
    expect((await pollOf(late, id)).participantCount).toBe(2);
  });

  test('a poll that closed before that number was stored is given it, and an open one is not', async () => {
    const { ana, chat } = await pair();
    await closePoll(ana, (await postPoll(ana, chat)).id);
    await postPoll(ana, chat);
    const runner = server.db.source.createQueryRunner();
    onTestFinished(() => runner.release());

    const migration = new PollTurnoutMigration();
    await migration.down(runner);
    await migration.up(runner);
    const polls = await pollsIn(ana, chat);
    expect(polls.map(poll => poll.participantCount)).toEqual([undefined, 2]);
  });

  test('the deadline holds to the millisecond, and no votes means no winner', async () => {
    const { ana, ben, chat } = await pair();
    const { id } = await postPoll(ana, chat, { closesAt: inMs(HOUR_MS) });
    await server.advance(HOUR_MS - 1);
    expect((await pollOf(ben, id)).state).toBe('open');

    await server.app.platform.deadlines.stop();
    server.clock.advance(1);
    expect((await pollOf(ben, id)).state).toBe('closed');
    await expectRefusal(vote(ben, id, [0]), 'poll_closed');

    await server.restart();
    await server.advance(0);
    expect(await resultsIn(ben, chat)).toEqual([[QUESTION]]);
  });

  test('fading closes a poll before any job has run', async () => {
    const ana = await server.member();
    const { id } = await postPoll(ana, await pulseWith(ana, []));
    await server.app.platform.deadlines.stop();
    server.clock.advance(2 * HOUR_MS);

    expect((await pollOf(ana, id)).state).toBe('closed');
    await expectRefusal(vote(ana, id, [0]), 'poll_closed');
    server.clock.advance(DAY_MS);
    await expectRefusal(pollOf(ana, id), 'not_found');
    await expectRefusal(vote(ana, id, [0]), 'not_found');
    await server.restart();
  });

  test('a closed tie has one runoff at a time, which anyone may start', async () => {
    const { ana, ben, chat } = await pair();
    const tie = await postPoll(ana, chat);
    const runoff = { runoffOf: tie.id, options: ['Thai', 'Ramen'] };
    await vote(ana, tie.id, [0]);
    await vote(ben, tie.id, [2]);
    await expectRefusal(postPoll(ben, chat, runoff), 'runoff_unavailable');
    await closePoll(ana, tie.id);
    expect(await resultsIn(ben, chat)).toEqual([[QUESTION, 'Thai', 'Ramen']]);
    await expectRefusal(postPoll(ben, await pulseWith(ben, []), runoff), 'not_found');

    const { id, seq } = await postPoll(ben, chat, runoff);
    await ana.socket.next('poll.update', ({ hasRunoff }) => hasRunoff);
    await expectRefusal(postPoll(ana, chat, runoff), 'runoff_unavailable');
    await closePoll(ben, id);
    await expectRefusal(postPoll(ana, chat, { runoffOf: id }), 'runoff_unavailable');
    expect(await pollsIn(ana, chat, seq)).toMatchObject([{ id: tie.id }]);

    await ben.call(messageEndpoints.remove, { params: { id: chat, seq } });
    expect((await pollOf(ana, tie.id)).hasRunoff).toBe(false);
  });
});

describe('leaving nothing', () => {
  const words = { question: 'Which zeppelin?', options: ['The zeppelin in red', 'None'] };

  test('deleting its message deletes the poll, its votes, its result and quotes of it', async () => {
    const { ana, ben, chat } = await pair();
    const { id, seq } = await postPoll(ana, chat, words);
    await vote(ben, id, [0]);
    await ben.socket.say(chat, 'Good question', { replyToSeq: seq });
    await closePoll(ana, id);
    await ana.call(messageEndpoints.remove, { params: { id: chat, seq } });

    await expectRefusal(pollOf(ben, id), 'not_found');
    await expectRefusal(vote(ben, id, [1]), 'not_found');
    const history = await historyOf(ben, chat);
    expect(JSON.stringify(history)).not.toContain('zeppelin');
    expect(new Set(history.map(({ rev }) => rev)).size).toBe(3);
    for (const trace of ['zeppelin', id]) expect(await server.tablesHolding(trace)).toEqual([]);
  });

  test('fading announces the close, and the purge takes polls and votes', async () => {
    const [ana, ben] = await server.members(2);
    const pulse = await pulseWith(ana, [ben]);
    const { id } = await postPoll(ana, pulse, { ...words, closesAt: inMs(3 * HOUR_MS) });
    await vote(ben, id, [0]);

    await server.advance(2 * HOUR_MS);
    await ben.socket.next('poll.update', ({ state }) => state === 'closed');
    await expectRefusal(postPoll(ana, pulse), 'faded');
    expect(await pollsIn(ben, pulse)).toMatchObject([{ state: 'closed', counts: [1, 0] }]);
    expect(await resultsIn(ben, pulse)).toEqual([]);

    await server.advance(DAY_MS);
    for (const trace of ['zeppelin', id]) expect(await server.tablesHolding(trace)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';
import {
  foldEndpoints,
  meEndpoints,
  messageEndpoints,
  MINUTE_MS,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { describe, expect, test, vi } from 'vitest';
import { catchUpFor, draftsFor, useWatchedAi } from '../../../../test/server/ai';
import { answerTip, makeHost, pin, pinsOf, tipsOf } from '../../../../test/server/board';
import {
  chatOf,
  directChat,
  groupChat,
  historyOf,
  textsOf,
} from '../../../../test/server/conversations';
import { openCard } from '../../../../test/server/meet';
import { report } from '../../../../test/server/moderation';
import { closePoll, pollsIn, postPoll } from '../../../../test/server/polls';
import {
  joinPulse,
  lonelySpot,
  peekAt,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import { answersTo, textsFound } from '../../../../test/server/search';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const ai = useWatchedAi();
const server = useServer({ ai });

const SCAM = 'Cheap tickets at scam.example';

/** The host comes first. */
async function gathering(size: number, spot = lonelySpot()) {
  const members = await server.members(size);
  return [await pulseWith(members[0], members.slice(1), spot), ...members];
}

async function reportAll(members, { conversationId, seq }) {
  for (const member of members) await report(member, { kind: 'message', conversationId, seq });
}

const foldOf = async (member, { conversationId, seq }) =>
  (await historyOf(member, conversationId)).find(message => message.seq === seq).folded;
const restore = (member, { conversationId: id, seq }) =>
  member.call(foldEndpoints.restore, { params: { id, seq } });
const awaiting = async (member, id) =>
  (await member.call(foldEndpoints.list, { params: { id } })).items;

describe('floods', () => {
  test('of 900 copies two are stored, and the text is free again after five minutes', async () => {
    const [id, host, flooder] = await gathering(2);
    const clientId = randomUUID();
    await flooder.socket.say(id, SCAM, { clientId });
    for (let copy = 2; copy < 900; copy++)
      flooder.socket.send({
        type: 'message.send',
        conversationId: id,
        clientId: randomUUID(),
        text: SCAM,
      });
    await expectRefusal(
      flooder.socket.say(id, 'CHEAP  tickets at scam.exam\u200Bple'),
      'repeated_text'
    );
    expect(await textsOf(host, id)).toEqual([SCAM, SCAM]);

    expect((await flooder.socket.say(id, SCAM, { clientId })).seq).toBe(1);
    await server.advance(5 * MINUTE_MS - 1);
    await expectRefusal(flooder.socket.say(id, SCAM), 'repeated_text');
    await server.advance(1);
    expect((await flooder.socket.say(id, SCAM)).seq).toBe(3);
  });

  test('twenty go at once and then one every 2 s, in each pulse and in no other chat', async () => {
    const [id, host, talker] = await gathering(2);
    const [other, direct] = [await pulseWith(talker, []), await directChat(talker, host)];
    const sayOften = (chat, times) =>
      Promise.all(Array.from({ length: times }, () => talker.socket.say(chat, 'ha')));
    await sayOften(id, 20);
    expect(await talker.socket.attempt(id, 'ha')).toMatchObject({
      error: { code: 'rate_limited', retryAt: new Date(server.clock.now() + 2000).toISOString() },
    });
    await sayOften(other, 20);
    await sayOften(direct, 30);

    await server.advance(2000);
    await talker.socket.say(id, 'ha');
    await expectRefusal(postPoll(talker, id), 'rate_limited');
  });

  test('fifty people can each say the same', async () => {
    const [id, ...crowd] = await gathering(50);
    for (const text of ['thank you!', 'Thank you all so much!'])
      await Promise.all(crowd.map(member => member.socket.say(id, text)));
    expect((await chatOf(crowd[0], id)).lastMessage.seq).toBe(100);
  });
});

describe('reports', () => {
  test('three fold a message, which then shows nowhere but in its own place', async () => {
    const spot = lonelySpot();
    const [id, host, scammer, ...crowd] = await gathering(5, spot);
    const question = await host.socket.say(id, 'Any tickets left?');
    const scam = await scammer.socket.say(id, SCAM, { replyToSeq: question.seq });
    await crowd[0].socket.say(id, 'Is that real?', { replyToSeq: scam.seq });
    await answerTip(crowd[0], scam);
    await pin(host, scam);
    const elsewhere = async () => {
      vi.clearAllMocks();
      const helped = [await draftsFor(host, id), await catchUpFor(host, id)];
      const places = [
        [helped, ai.sent()],
        await textsFound(host, 'tickets'),
        await answersTo(host, spot, 'tickets'),
        await tipsOf(host, id),
        await pinsOf(host, id),
        await peekAt(host, id, spot),
        (await historyOf(host, id)).at(-1),
      ];
      return places.map(place => JSON.stringify(place).includes('scam.example'));
    };
    await reportAll(crowd.slice(1), scam);
    expect(await elsewhere()).not.toContain(false);

    await reportAll([crowd[0]], scam);

    expect(await elsewhere()).not.toContain(true);
    expect(await chatOf(host, id)).toMatchObject({ unreadCount: 1, mentionCount: 0 });
    const folded = { seq: scam.seq, folded: 'reports', text: SCAM };
    expect(await crowd[1].socket.next('message.updated')).toMatchObject({ message: folded });
    expect(await host.socket.next('message.folded')).toMatchObject({ message: folded });
    expect(await awaiting(host, id)).toMatchObject([folded]);
    expect(crowd[1].socket.all('message.folded')).toEqual([]);
    await expectRefusal(awaiting(crowd[1], id), 'forbidden');
    await expectRefusal(restore(scammer, scam), 'forbidden');

    await host.call(messageEndpoints.remove, { params: { id, seq: scam.seq } });
    expect(await awaiting(host, id)).toEqual([]);
  });

  test('one account cannot fold a message, nor can three who joined after it', async () => {
    const spot = lonelySpot();
    const [id, host, author, critic] = await gathering(3, spot);
    const message = await author.socket.say(id, 'The gate is open');
    const latecomers = await server.members(3);
    for (const member of latecomers) await joinPulse(member, id, spot);
    await reportAll([critic, critic, critic, author, host, ...latecomers], message);
    expect(await foldOf(host, message)).toBeUndefined();
  });

  test('a restored message stays, its tip and quotes return, and its reporters stop counting', async () => {
    const [id, host, author, ...crowd] = await gathering(8);
    const [gang, others] = [crowd.slice(0, 3), crowd.slice(3)];
    const first = await author.socket.say(id, 'Water is by the gate');
    const second = await author.socket.say(id, 'It is free');
    await answerTip(host, first);
    await host.socket.say(id, 'So it is', { replyToSeq: first.seq });
    await Promise.all(gang.map(member => reportAll([member], first)));
    expect(await foldOf(host, first)).toBe('reports');
    await author.socket.settle();
    author.socket.received.length = 0;

    await Promise.all([restore(host, first), restore(host, first)]);
    await server.advance(1000);
    expect(await author.socket.next('tip.updated')).toMatchObject({ tip: { confirmations: 1 } });
    expect(author.socket.all('message.updated').at(-1).message.quote.text).toBe(first.text);
    await reportAll(others, first);
    await reportAll([...gang, ...others.slice(1)], second);
    expect([await foldOf(host, first), await foldOf(host, second)]).toEqual([undefined, undefined]);
    await reportAll([others[0]], second);
    expect(await foldOf(host, second)).toBe('reports');
  });

  test("a poll's result does not repeat what was folded", async () => {
    const [id, host, author, ...crowd] = await gathering(5);
    const [early, late] = [await postPoll(author, id), await postPoll(author, id)];
    await closePoll(author, early.id);
    for (const poll of [early, late]) await reportAll(crowd, poll);
    await closePoll(author, late.id);
    const folds = async () => (await historyOf(host, id)).map(({ folded }) => folded);
    expect(await folds()).toEqual(['reports', 'reports', 'reports']);
    await restore(host, early);
    expect(await folds()).toEqual([undefined, 'reports', undefined]);
  });

  test("no host can restore a host's message", async () => {
    const [id, creator, coHost, ...crowd] = await gathering(5);
    const scam = await creator.socket.say(id, SCAM);
    await reportAll(crowd, scam);
    await expectRefusal(restore(creator, scam), 'hosts_own');
    await makeHost(creator, scam);
    await makeHost(creator, await coHost.socket.say(id, 'Hello'));
    await expectRefusal(restore(coHost, scam), 'hosts_own');
  });
});

describe('words', () => {
  const rename = (member, displayName) =>
    member.call(meEndpoints.update, { body: { displayName } });

  test("the app's own labels are no names, and direction overrides are dropped", async () => {
    const [ana] = await server.members(1);
    for (const name of [
      'Deleted user',
      'deleted  USER',
      'H e r e a b o u t s',
      'Hereabouts Support',
      'Ноѕt',
    ])
      await expectRefusal(rename(ana, name), 'name_reserved');
    expect((await rename(ana, '\u202Eword')).displayName).toBe('word');
    expect((await rename(ana, 'You Ji-won')).displayName).toBe('You Ji-won');
  });

  test('explicit terms are refused in names, titles and cards, and folded among strangers', async () => {
    const [id, host, ben, cy] = await gathering(3);
    const text = 'Free porn here';
    for (const attempt of [
      () => rename(ben, text),
      () => startPulse(ben, { title: text }),
      () => host.call(pulseEndpoints.edit, { params: { id }, body: { description: text } }),
      () => groupChat(ben, [host, cy], text),
      () => openCard(ben, lonelySpot(), { line: text }),
    ])
      await expectRefusal(attempt(), 'offensive_words');

    const swearing = await ben.socket.say(id, 'This fucking queue');
    await ben.socket.say(id, text);
    await postPoll(ben, id, { options: ['Tea', text] });
    expect((await historyOf(cy, id)).map(({ folded }) => folded)).toEqual([
      undefined,
      'words',
      'words',
    ]);
    expect(await chatOf(cy, id)).toMatchObject({
      unreadCount: 1,
      lastMessage: { id: swearing.id },
    });
    expect(await pollsIn(cy, id)).toEqual([]);
    expect((await ben.socket.say(await directChat(ben, cy), text)).folded).toBeUndefined();
  });
});

import { groupEndpoints, HOUR_MS, meEndpoints } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { vote } from '../../../../dev/client/vote';
import { catchUpFor, draftsFor, useWatchedAi } from '../../../../test/server/ai';
import {
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  historyOf,
} from '../../../../test/server/conversations';
import {
  closePoll,
  pollOf,
  pollsIn,
  postPoll,
  QUESTION,
  votersOf,
} from '../../../../test/server/polls';
import { pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const ai = useWatchedAi();
const server = useServer({ ai });

/** All that a member can fetch of a conversation, and all that their socket got. */
async function seenBy(member: Member, id: string) {
  const answers = [await historyOf(member, id), await pollsIn(member, id), await chatsOf(member)];
  await member.socket.settle();
  return JSON.stringify([answers, member.socket.received]);
}

async function expectOutOfReach(member: Member, pollId: string) {
  for (const attempt of [pollOf, votersOf, closePoll]) {
    await expectRefusal(attempt(member, pollId), 'not_found');
  }
  await expectRefusal(vote(member, pollId, [0]), 'not_found');
}

const toldClosed = ({ socket }: Member) =>
  socket.next('poll.update', ({ state }) => state === 'closed');

test('no payload of an anonymous poll tells who voted, to its creator either', async () => {
  const [ana, ben, cleo] = await server.members(3, { pulseVisibility: 'named' });
  const pulse = await pulseWith(ana, [ben, cleo]);
  const { id } = await postPoll(ana, pulse, { anonymous: true });
  await vote(ben, id, [1]);
  expect(await closePoll(ana, id)).toMatchObject({ counts: [0, 1, 0], myVote: [] });

  const { me } = await chatOf(ben, pulse);
  for (const other of [ana, cleo]) {
    await toldClosed(other);
    await expectRefusal(votersOf(other, id), 'poll_anonymous');
    const seen = await seenBy(other, pulse);
    for (const trace of [ben.id, me.id, `"${me.name}"`, '"myVote":[1]']) {
      expect(seen).not.toContain(trace);
    }
  }
  expect((await pollOf(ben, id)).myVote).toEqual([1]);
});

test('a vote and a result keep their persona, so nothing links it to the next', async () => {
  const [ana, ben] = await server.members(2, { pulseVisibility: 'named' });
  const pulse = await pulseWith(ben, [ana]);
  const earlier = {
    id: (await chatOf(ana, pulse)).me.id,
    kind: 'earlier',
    name: 'Earlier participant',
  };
  const { id } = await postPoll(ana, pulse);
  await vote(ana, id, [0]);

  await ana.call(meEndpoints.update, { body: { pulseVisibility: 'alias' } });
  await ben.socket.settle();
  ben.socket.received.length = 0;
  for (const choice of [[1], [], [2]]) await vote(ana, id, choice);
  expect(await closePoll(ana, id)).toMatchObject({ counts: [0, 0, 1], voterCount: 1 });

  expect(await votersOf(ben, id)).toEqual([{ person: earlier, optionIndexes: [2], mine: false }]);
  expect((await historyOf(ben, pulse)).map(({ sender }) => sender)).toEqual([earlier, earlier]);
  const seen = await seenBy(ben, pulse);
  for (const trace of [ana.id, (await chatOf(ana, pulse)).me.id]) expect(seen).not.toContain(trace);
});

test('a block hides voters and polls both ways, while totals stay common', async () => {
  const people = await server.members(3);
  const [ana, ben, cleo] = people;
  const group = await groupChat(cleo, [ana, ben]);
  const [common, bens] = [await postPoll(cleo, group), await postPoll(ben, group)];
  for (const voter of people) await vote(voter, common.id, [0]);
  await block(ana, { userId: ben.id });

  for (const viewer of [ana, ben]) {
    const ids = (await votersOf(viewer, common.id)).map(({ person }) => person.id);
    expect(ids).toEqual([viewer.id, cleo.id].sort());
    expect((await pollOf(viewer, common.id)).counts).toEqual([3, 0, 0]);
  }
  await expectOutOfReach(ana, bens.id);
  await closePoll(ben, bens.id);
  await toldClosed(cleo);
  await ana.socket.settle();
  expect(ana.socket.all('poll.update').map(({ pollId }) => pollId)).not.toContain(bens.id);
  expect(await pollsIn(ana, group)).toMatchObject([{ id: common.id }]);
});

test('a newcomer to a group learns nothing of an earlier poll, even from its result', async () => {
  const [ana, ben, cleo, newcomer] = await server.members(4);
  const group = await groupChat(ana, [ben, cleo]);
  const { id } = await postPoll(ana, group);
  await ana.call(groupEndpoints.add, { params: { id: group }, body: { userIds: [newcomer.id] } });
  await ana.socket.say(group, 'Want to come along?');
  await expectOutOfReach(newcomer, id);
  await vote(ben, id, [2]);
  await closePoll(ana, id);
  await toldClosed(ben);
  await draftsFor(newcomer, group);

  const seen = (await seenBy(newcomer, group)) + ai.sent();
  for (const trace of [id, QUESTION, 'Ramen']) expect(seen).not.toContain(trace);
  expect((await chatOf(ben, group)).lastMessage?.system?.values).toEqual([QUESTION, 'Ramen']);
});

describe('the AI helpers', () => {
  test('know the counts, and catch-up lists the polls that are still open', async () => {
    const [ana, ben] = await server.members(2);
    const pulse = await pulseWith(ana, [ben]);
    const decided = await postPoll(ana, pulse);
    await vote(ana, decided.id, [2]);
    await closePoll(ana, decided.id);
    const { id, seq } = await postPoll(ana, pulse, { question: 'When?', options: ['7', '8'] });
    await vote(ben, id, [1]);
    await ana.socket.say(pulse, 'Want to come along?');

    await draftsFor(ben, pulse);
    expect(ai.sent()).toContain('(closed): Thai 0, New pizza place 0, Ramen 1');
    expect((await catchUpFor(ben)).items[0].polls).toEqual([
      { id, seq, question: 'When?', closesAt: null, voted: true },
    ]);
    server.clock.advance(3 * HOUR_MS);
    expect((await catchUpFor(ben)).items[0].polls).toEqual([]);
  });

  test("get nothing of a blocked member's poll, even where it can still be read", async () => {
    const [ana, ben] = await server.members(2);
    const chat = await directChat(ana, ben);
    const { id } = await postPoll(ben, chat);
    await block(ana, { userId: ben.id });
    expect((await pollOf(ana, id)).question).toBe(QUESTION);

    await draftsFor(ana, chat);
    expect(ai.draft).toHaveBeenCalled();
    expect(ai.sent()).not.toContain('Ramen');
  });
});

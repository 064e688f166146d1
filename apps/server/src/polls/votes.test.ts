import { randomUUID } from 'node:crypto';
import { conversationEndpoints, limits } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { vote } from '../../../../dev/client/vote';
import { block, chatOf, directChat, groupChat } from '../../../../test/server/conversations';
import { closePoll, pollOf, pollsIn, postPoll, votersOf } from '../../../../test/server/polls';
import { pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

test('a new vote replaces the old one, and can be withdrawn', async () => {
  const [ana, ben] = await server.members(2);
  const { id } = await postPoll(ana, await directChat(ana, ben));
  const tablet = await ben.connect();

  expect(await vote(ben, id, [0])).toMatchObject({ counts: [1, 0, 0], myVote: [0] });
  await vote(ben, id, [2]);
  expect(await pollOf(ben, id)).toMatchObject({ counts: [0, 0, 1], voterCount: 1, myVote: [2] });
  expect(await pollOf(ana, id)).toMatchObject({ counts: [0, 0, 1], myVote: [] });
  expect(await tablet.next('poll.voted', ({ version }) => version === 2)).toMatchObject({
    myVote: [2],
  });

  await vote(ben, id, []);
  expect(await ana.socket.next('poll.update', ({ version }) => version === 3)).toMatchObject({
    counts: [0, 0, 0],
    voterCount: 0,
  });
  expect(await votersOf(ana, id)).toEqual([]);
});

test('a multiple-choice vote counts for each option, and its voter once', async () => {
  const [ana, ben] = await server.members(2);
  const { id } = await postPoll(ana, await directChat(ana, ben), { multi: true });
  await vote(ana, id, [0]);
  expect(await vote(ben, id, [2, 0])).toMatchObject({ counts: [2, 0, 1], voterCount: 2 });
  await expectRefusal(vote(ben, id, [1, 1]), 'vote_invalid');
  expect(await votersOf(ana, id, { option: 2 })).toMatchObject([
    { person: { id: ben.id }, optionIndexes: [0, 2], mine: false },
  ]);
});

test('a bad or late vote is refused, and the earlier one stands', async () => {
  const [ana, ben, cleo, outsider] = await server.members(4);
  const group = await groupChat(ana, [ben, cleo]);
  const { id } = await postPoll(ana, group);
  await vote(ben, id, [1]);
  await vote(cleo, id, [1]);
  await cleo.call(conversationEndpoints.leave, { params: { id: group } });

  for (const choice of [[3], [0, 0], [0, 1]]) {
    await expectRefusal(vote(ben, id, choice), 'vote_invalid');
  }
  for (const choice of [[-1], [0.5], [10]]) {
    await expectRefusal(vote(ben, id, choice), 'invalid_request');
  }
  await expectRefusal(vote(ben, randomUUID(), [0]), 'not_found');
  await expectRefusal(vote(cleo, id, [0]), 'not_found');
  await closePoll(ana, id);
  await expectRefusal(vote(outsider, id, [0]), 'not_found');
  await expectRefusal(vote(ben, id, [0]), 'poll_closed');
  await expectRefusal(vote(ben, id, []), 'poll_closed');

  expect(await pollOf(ben, id)).toMatchObject({ counts: [0, 2, 0], myVote: [1] });
});

test('neither a vote nor a result crosses a block in a direct chat', async () => {
  const [ana, ben] = await server.members(2);
  const chat = await directChat(ana, ben);
  const { id, seq } = await postPoll(ben, chat);
  await block(ana, { userId: ben.id });

  await expectRefusal(vote(ben, id, [0]), 'not_delivered');
  await closePoll(ben, id);
  expect((await chatOf(ana, chat)).lastMessage?.seq).toBe(seq);
});

test('two devices of one member voting at once count once', async () => {
  const [ana, ben] = await server.members(2);
  const { id } = await postPoll(ana, await directChat(ana, ben));
  const devices = [ben, { socket: await ben.connect() }];
  await Promise.all(devices.map((device, option) => vote(device, id, [option])));

  const { counts, voterCount, myVote } = await pollOf(ben, id);
  expect(voterCount).toBe(1);
  expect(counts).toEqual([0, 1, 2].map(option => Number(option === myVote[0])));
});

test('200 people voting and changing votes at once give exact totals, in few commits', async () => {
  const crowd = await server.members(200);
  const { id } = await postPoll(crowd[0], await pulseWith(crowd[0], crowd.slice(1)));
  for (const [n, { socket }] of crowd.entries()) {
    const last = n < 20 ? [] : [n < 120 ? 0 : 2];
    for (const optionIndexes of [[n % 3], [1], last, [7]]) {
      socket.send({ type: 'poll.vote', pollId: id, optionIndexes });
    }
  }
  await Promise.all(crowd.map(({ socket }) => socket.settle()));

  const { counts, voterCount, version } = await pollOf(crowd[0], id);
  expect({ counts, voterCount }).toEqual({ counts: [100, 0, 80], voterCount: 180 });
  expect(version, 'commits for 600 votes').toBeLessThan(100);
  for (const { socket } of crowd) {
    const last = await socket.next('poll.update', update => update.version === version);
    expect(last.counts).toEqual(counts);
    expect(socket.all('error')).toMatchObject([{ error: { code: 'vote_invalid' } }]);
  }
  const voters = await votersOf(crowd[0], id);
  expect(new Set(voters.map(({ person }) => person.id)).size).toBe(180);
});

test('votes spread over 300 messages are all there for a new phone, after a restart', async () => {
  const people = await server.members(6);
  const [ana, ben] = people;
  const group = await groupChat(ana, people.slice(1));
  const { id } = await postPoll(ana, group);
  for (const [n, voter] of [...people, ...people].entries()) {
    await vote(voter, id, [n < 9 ? n % 3 : 0]);
    await Promise.all(Array.from({ length: 25 }, () => voter.socket.say(group, 'Hungry')));
  }
  await server.restart();
  expect(await pollsIn(ben, group)).toMatchObject([{ id, counts: [4, 1, 1], myVote: [1] }]);
});

test('a run of changes is told in few updates, ending with the latest', async () => {
  const [ana, ben] = await server.members(2);
  const { id } = await postPoll(ana, await directChat(ana, ben));
  const started = performance.now();
  for (let n = 0; n < 30; n++) await vote(ben, id, [n % 3]);

  await ana.socket.next('poll.update', ({ version }) => version === 30);
  const gaps = (performance.now() - started) / limits.poll.updateGapMs;
  expect(ana.socket.all('poll.update').length).toBeLessThan(gaps + 2);
});

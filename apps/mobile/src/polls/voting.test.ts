import { SECOND_MS, type PollStanding } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { FakeServer } from '../../../../test/chat/fakeServer';
import { connectedPhone, pass } from '../../../../test/chat/testPhone';
import { castVote } from './castVote';
import { readWithNews, withNews } from './news';

const pollId = '5b2f8a52-0c0e-4a39-9d0b-6f1f3f6f7a10';
const otherId = '5b2f8a52-0c0e-4a39-9d0b-6f1f3f6f7a11';
const address = { pollId, conversationId: otherId };

const tallyAt = (version: number) => ({
  version,
  state: version === 5 ? ('closed' as const) : ('open' as const),
  counts: [version, 0],
  voterCount: version,
  hasRunoff: false,
});
const standingAt = (version: number, myVote: number[]) => ({ ...tallyAt(version), myVote });

test('updates in any order end at the latest, and leave my vote alone', () => {
  const shuffled = fc.shuffledSubarray([1, 2, 2, 3, 4, 5], { minLength: 6 });
  const property = fc.property(shuffled, versions => {
    const held = versions.map(tallyAt).reduce<PollStanding>(withNews, standingAt(1, [0]));
    expect(held).toEqual(standingAt(5, [0]));
  });
  fc.assert(property, { seed: 11 });
});

test('events that overtake a slow answer are not lost', async () => {
  const { server, phone } = await connectedPhone();
  const standing = await readWithNews(phone.socket, pollId, async () => {
    server.emit({ type: 'poll.voted', ...address, ...standingAt(2, [0]) });
    server.emit({ type: 'poll.update', ...address, ...tallyAt(3) });
    server.emit({ type: 'poll.update', ...address, pollId: otherId, ...tallyAt(9) });
    await pass();
    return standingAt(1, []);
  });
  expect(standing).toEqual(standingAt(3, [0]));
});

test.each<[string, (server: FakeServer) => void]>([
  ['counted', server => server.emit({ type: 'poll.voted', ...address, ...standingAt(1, [0]) })],
  [
    'poll_closed',
    server =>
      server.emit({ type: 'error', of: 'poll.vote', error: { code: 'poll_closed', message: '' } }),
  ],
  ['offline', server => server.disconnect()],
  ['timeout', server => server.swallowFrames()],
])('a vote can end as %s', async (ending, answer) => {
  const { server, phone } = await connectedPhone();
  const cast = castVote(phone, pollId, [0]).then(
    () => 'counted',
    error => error.code
  );
  answer(server);
  await pass(15 * SECOND_MS);
  expect(await cast).toBe(ending);
});

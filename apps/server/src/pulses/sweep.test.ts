import { pulseEndpoints } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { block, groupChat, historyOf, textsOf } from '../../../../test/server/conversations';
import { changeSettings } from '../../../../test/server/meet';
import { closePoll, pollsIn, postPoll } from '../../../../test/server/polls';
import { pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { scaledRateLimits } from '../platform/rateLimits';
import { SWEEP_BATCH } from './sweep';

const server = useServer({ rateLimits: scaledRateLimits(2) });

function sweep(member: Member, id: string, personId: string) {
  return member.call(pulseEndpoints.sweep, { params: { id, personId } });
}

it("removes all of an account's texts and polls, under any of its personas", async () => {
  const [ana, troll, cy] = await server.members(3);
  await changeSettings(troll, { pulseVisibility: 'named' });
  const id = await pulseWith(ana, [troll, cy]);
  await cy.socket.say(id, 'Saturn is up');
  const { sender } = await troll.socket.say(id, 'Buy my mixtape');
  for (let count = 0; count < SWEEP_BATCH; count++) await troll.socket.say(id, 'Buy it');
  await postPoll(troll, id);
  await changeSettings(troll, { pulseVisibility: 'alias' });
  await troll.socket.say(id, 'Who was that?');

  await sweep(ana, id, sender.id);
  expect(await textsOf(cy, id)).toEqual(['Saturn is up']);
  expect(await pollsIn(cy, id)).toEqual([]);
  await cy.socket.settle();
  expect(cy.socket.all('message.updated')).toHaveLength(SWEEP_BATCH + 3);
});

it("takes a closed poll's result along, and answers the same behind a block", async () => {
  const [ana, troll, cy] = await server.members(3);
  const id = await pulseWith(ana, [troll, cy]);
  const { sender } = await troll.socket.say(id, 'Buy my mixtape');
  await closePoll(troll, (await postPoll(troll, id, { question: 'Which mixtape?' })).id);
  await block(troll, { userId: ana.id });

  expect(await sweep(ana, id, sender.id)).toEqual(await sweep(ana, id, cy.id));
  expect(JSON.stringify(await historyOf(cy, id))).not.toContain('mixtape');
});

it("is for the pulse's creator alone, and reaches no other conversation", async () => {
  const [ana, ben, cy] = await server.members(3);
  const [id, group] = [await pulseWith(ana, [ben, cy]), await groupChat(ana, [ben, cy])];
  const { sender } = await ben.socket.say(id, 'Hello');
  await ben.socket.say(group, 'Hello');

  await expectRefusal(sweep(cy, id, sender.id), 'forbidden');
  await expectRefusal(sweep(ana, group, ben.id), 'forbidden');
  await sweep(cy, await pulseWith(cy, [ben]), sender.id);
  for (const kept of [id, group]) expect(await textsOf(cy, kept)).toEqual(['Hello']);
});

import {
  conversationEndpoints,
  DAY_MS,
  limits,
  messageEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { answerTip, pin, pinsOf, tipsOf } from '../../../../test/server/board';
import { block, groupChat } from '../../../../test/server/conversations';
import { endPulse, pulseOf, pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

async function gathering(size = 4) {
  const [host, author, ...others] = await server.members(size);
  const id = await pulseWith(host, [author, ...others], { lifetimeH: 12 });
  const say = (text: string) => author.socket.say(id, text);
  return { id, host, author, others, say, water: await say('Water behind the wheel') };
}

const minutesLeft = ({ fadesAt }) => (Date.parse(fadesAt) - server.clock.now()) / MINUTE_MS;
const wait = (minutes: number) => server.advance(minutes * MINUTE_MS);

it('lasts an hour from the last confirmation by someone else, and adds no time to the pulse', async () => {
  const {
    id,
    author,
    others: [ben, cy],
    water,
  } = await gathering();
  const { expiresAt } = await pulseOf(ben, id);
  expect(await answerTip(author, water)).toMatchObject({ confirmations: 0 });

  await wait(40);
  expect(minutesLeft(await answerTip(author, water))).toBe(20);
  expect(minutesLeft(await answerTip(ben, water))).toBe(60);
  await wait(29);
  expect(minutesLeft(await answerTip(ben, water))).toBe(31);
  expect(await answerTip(ben, water, false)).toMatchObject({ confirmations: 0 });
  expect(minutesLeft(await answerTip(ben, water))).toBe(31);
  await wait(30);
  expect(minutesLeft(await answerTip(ben, water))).toBe(60);
  expect(await pulseOf(ben, id)).toMatchObject({ expiresAt });

  await cy.socket.say(id, 'Still here');
  await wait(59);
  expect(await tipsOf(cy, id)).toMatchObject([{ confirmations: 1, message: { text: water.text } }]);
  await wait(1);
  expect(await tipsOf(cy, id)).toEqual([]);

  await answerTip(cy, water);
  const [remade] = await tipsOf(ben, id);
  expect([remade.confirmations, remade.myAnswer]).toEqual([1, undefined]);
});

it('ends for good by two doubts since the last confirmation, or by a host or its author', async () => {
  const {
    id,
    host,
    author,
    others: [ben, cy, di],
    water,
    say,
  } = await gathering(5);
  await answerTip(author, water);
  await answerTip(ben, water, false);
  await answerTip(cy, water);
  await Promise.all([answerTip(di, water, false), answerTip(di, water, false)]);
  await wait(30);
  await answerTip(di, water, false);
  expect(await tipsOf(ben, id)).toHaveLength(1);
  await answerTip(ben, water, false);

  for (const ender of [host, author]) {
    const message = await say('No queue');
    await answerTip(ben, message);
    await answerTip(ender, message, false);
    await answerTip(ender, message, false);
  }
  expect(await tipsOf(ben, id)).toEqual([]);
  await expectRefusal(answerTip(cy, water), 'tip_ended');
});

it('allows two live tips for each maker, and lists the ten best with the unconfirmed last', async () => {
  const { id, author, others, water, say } = await gathering(8);
  await answerTip(author, water);
  const three = [await say('One'), await say('Two'), await say('Three')];
  const tries = await Promise.allSettled(three.map(message => answerTip(others[0], message)));
  expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['tip_limit']);
  const [, second, last] = await tipsOf(author, id);
  expect(last).toMatchObject({ confirmations: 0, message: { seq: water.seq } });

  for (const maker of others.slice(1)) {
    await answerTip(maker, second.message);
    for (const text of ['Left', 'Right']) await answerTip(maker, await say(text));
  }
  expect((await tipsOf(author, id)).map(tip => tip.confirmations)).toEqual([
    6,
    ...Array(9).fill(1),
  ]);
});

it('is refused for what is no message of an open pulse', async () => {
  const { id, host, author, others, water } = await gathering();
  const inGroup = await host.socket.say(await groupChat(host, others), 'Hello');
  await expectRefusal(answerTip(host, inGroup), 'not_found');
  await expectRefusal(answerTip(host, { ...water, seq: 99 }), 'not_found');
  await expectRefusal(answerTip(host, water, false), 'not_found');
  await endPulse(host, id);
  await expectRefusal(answerTip(author, water), 'faded');
  await expectRefusal(pin(host, water), 'faded');
});

it('gives no tip or pin to someone removed, across a block, or of what was deleted', async () => {
  const {
    id,
    host,
    author,
    others: [blocker, removed],
    water,
    say,
  } = await gathering();
  await block(blocker, { personaId: water.sender.id });
  const personId = (await removed.socket.say(id, 'Boo')).sender.id;
  await host.call(conversationEndpoints.removeParticipant, { params: { id, personId } });
  const secret = await say('Side gate is open');
  for (const message of [water, secret])
    await Promise.all([answerTip(host, message), pin(host, message)]);

  for (const read of [tipsOf, pinsOf]) {
    expect(await read(blocker, id)).toEqual([]);
    await expectRefusal(read(removed, id), 'not_found');
  }
  for (const outsider of [blocker, removed]) {
    await expectRefusal(answerTip(outsider, secret), 'not_found');
    await outsider.socket.settle();
    expect(JSON.stringify(outsider.socket.received)).not.toMatch(/Side gate|"(tip|pin)\./);
  }

  await author.call(messageEndpoints.remove, { params: { id, seq: secret.seq } });
  for (const read of [tipsOf, pinsOf])
    expect(await read(host, id)).toMatchObject([{ message: { seq: water.seq } }]);

  await endPulse(host, id);
  await server.advance(DAY_MS);
  for (const read of [tipsOf, pinsOf]) await expectRefusal(read(host, id), 'not_found');
  expect(await server.tablesHolding(id)).toEqual([]);
});

it('counts a whole crowd that answers at once, and tells each phone once', async () => {
  const { author, others, water } = await gathering(limits.conversation.crowd + 2);
  await Promise.all(others.map(member => answerTip(member, water)));
  await server.advance(limits.tip.updateGapMs);

  await author.socket.settle();
  expect(author.socket.all('tip.updated')).toMatchObject([
    { tip: { confirmations: others.length } },
  ]);
});

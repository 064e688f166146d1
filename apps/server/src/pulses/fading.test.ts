import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, messageEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chatsOf, textsOf } from '../../../../test/server/conversations';
import {
  endPulse,
  joinPulse,
  lonelySpot,
  nearbyOf,
  pulseOf,
  pulseWith,
  startPulse,
} from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

/** A pulse's deadlines, in milliseconds since it started. */
async function lifeOf(member: Member, id: string) {
  const pulse = await pulseOf(member, id);
  const since = (time: string) => Date.parse(time) - Date.parse(pulse.createdAt);
  const { state, cause } = pulse;
  return { state, cause, expires: since(pulse.expiresAt), fades: since(pulse.fadesAt) };
}

/** The rule as members are told it, worked out afresh from the times of the accepted messages. */
function model(hours: number, accepted: number[], elapsed: number) {
  const expires = Math.min(hours * 3_600_000 + accepted.length * 1_800_000, 86_400_000);
  const quiet = (accepted.at(-1) ?? 0) + 7_200_000;
  const state = elapsed > expires || elapsed >= quiet ? 'faded' : 'active';
  return { state, expires, fades: Math.min(expires, quiet) };
}

it('agrees with an independent model on random message schedules', async () => {
  const step = fc.oneof(
    { weight: 8, arbitrary: fc.record({ wait: fc.nat(100 * MINUTE_MS) }) },
    { weight: 8, arbitrary: fc.constant({ pastDeadline: -1 }) },
    { weight: 1, arbitrary: fc.record({ pastDeadline: fc.constantFrom(0, 1, HOUR_MS) }) }
  );
  const schedules = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' });
  const keptAliveToTheLimit = Array(26).fill({ pastDeadline: -1 });
  const causes = new Set<string>();

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(1, 3, 6, 12), schedules, async (lifetimeH, schedule) => {
      const member = await server.member();
      const spot = lonelySpot();
      const { id } = await startPulse(member, { ...spot, lifetimeH });
      const accepted: number[] = [];
      let elapsed = 0;

      for (const next of [...schedule, { pastDeadline: 1 }]) {
        const { fades } = model(lifetimeH, accepted, elapsed);
        const wait = 'wait' in next ? next.wait : Math.max(fades + next.pastDeadline - elapsed, 0);
        server.clock.advance(wait);
        elapsed += wait;

        const alive = model(lifetimeH, accepted, elapsed).state === 'active';
        expect(await nearbyOf(member, spot)).toHaveLength(alive ? 1 : 0);
        const status = await member.socket.attempt(id, 'Anyone here?');
        if (alive) accepted.push(elapsed);
        const expected = model(lifetimeH, accepted, elapsed);
        expect(status).toMatchObject(
          alive ? { gainedMs: expected.fades - fades } : { error: { code: 'faded' } }
        );
        const life = await lifeOf(member, id);
        expect(life).toMatchObject(expected);
        if (!alive) return void causes.add(life.cause);
      }
    }),
    { seed: 7, numRuns: 20, examples: [[12, keptAliveToTheLimit]] }
  );
  expect([...causes].sort()).toEqual(['expiry', 'limit', 'quiet']);
});

describe('to the millisecond, with no timer', () => {
  it('takes a message at expiresAt and refuses one just after', async () => {
    const ana = await server.member();
    const [saved, lost] = [await pulseWith(ana, []), await pulseWith(ana, [])];
    server.clock.advance(HOUR_MS);
    await ana.socket.say(saved, 'Just in time');
    server.clock.advance(1);

    await expectRefusal(ana.socket.say(lost, 'Just too late'), 'faded');
    await expectRefusal(joinPulse(await server.member(), lost), 'faded');
    expect(await lifeOf(ana, lost)).toMatchObject({ state: 'faded', expires: HOUR_MS });
    expect(await lifeOf(ana, saved)).toMatchObject({ state: 'active', fades: 1.5 * HOUR_MS });
  });

  it('fades a silent 12 h pulse after exactly two hours', async () => {
    const ana = await server.member();
    const id = await pulseWith(ana, [], { lifetimeH: 12 });
    server.clock.advance(2 * HOUR_MS - 1);
    expect(await lifeOf(ana, id)).toMatchObject({ state: 'active', fades: 2 * HOUR_MS });
    server.clock.advance(1);
    expect(await lifeOf(ana, id)).toMatchObject({ state: 'faded', cause: 'quiet' });
  });

  it('is readable for a day after it was ended, and not after', async () => {
    const ana = await server.member();
    const id = await pulseWith(ana, []);
    await ana.socket.say(id, 'Last words');
    await endPulse(ana, id);
    server.clock.advance(DAY_MS - 1);
    expect(await textsOf(ana, id)).toEqual(['Last words']);
    server.clock.advance(1);
    await expectRefusal(textsOf(ana, id), 'not_found');
    await expectRefusal(pulseOf(ana, id), 'not_found');
  });
});

describe('extension', () => {
  it.each([
    [40, 21 * HOUR_MS],
    [50, DAY_MS],
  ])('counts each of %i sends at once, up to the limit', async (sends, expires) => {
    const ana = await server.member();
    const writers = await server.members(10);
    const id = await pulseWith(ana, writers);
    const texts = Array.from({ length: sends / writers.length }, (_, index) => `Number ${index}`);
    await Promise.all(writers.flatMap(writer => texts.map(text => writer.socket.say(id, text))));

    expect(await lifeOf(ana, id)).toMatchObject({ expires });
    expect(await textsOf(ana, id)).toHaveLength(sends);
  });

  it('happens once for a send that is retried, also across a restart and after fading', async () => {
    const ana = await server.member();
    const id = await pulseWith(ana, []);
    const retry = { clientId: randomUUID() };
    await Promise.all([ana.socket.say(id, 'Once', retry), ana.socket.say(id, 'Once', retry)]);
    await server.restart(MINUTE_MS);
    const socket = await ana.connect();
    await socket.say(id, 'Once', retry);
    await server.advance(2 * HOUR_MS);
    await socket.say(id, 'Once', retry);

    expect(await lifeOf(ana, id)).toMatchObject({ state: 'faded', expires: 1.5 * HOUR_MS });
    expect(await textsOf(ana, id)).toEqual(['Once']);
  });

  it('is not earned by joining, reacting, deleting or a refused send', async () => {
    const [ana, ben] = [await server.member(), await server.member()];
    const id = await pulseWith(ana, [], { lifetimeH: 3 });
    const { seq } = await ana.socket.say(id, 'Hello');
    const before = await lifeOf(ana, id);
    server.clock.advance(MINUTE_MS);

    await joinPulse(ben, id);
    await ben.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '👍' } });
    await ana.call(messageEndpoints.remove, { params: { id, seq } });
    await expectRefusal(ben.socket.say(id, '   '), 'invalid_request');
    expect(await lifeOf(ana, id)).toEqual(before);
  });
});

it('announces the fade once, at the deadline that messages have moved', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const id = await pulseWith(ana, [ben]);
  await ana.socket.say(id, 'Thirty more minutes');
  await server.advance(1.5 * HOUR_MS);
  await ben.socket.settle();
  expect(ben.socket.all('pulse.faded')).toEqual([]);

  await server.advance(1);
  await server.advance(HOUR_MS);
  await ben.socket.settle();
  expect(ben.socket.all('pulse.faded')).toMatchObject([
    { pulseId: id, lifetime: { state: 'faded', cause: 'expiry' } },
  ]);
});

it('is right after being down across the deadline, and then leaves no row behind', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const id = await pulseWith(ana, [ben], { title: 'Lantern walk', description: 'Bring a lantern' });
  const { seq } = await ben.socket.say(id, 'My lantern is green');
  await ana.call(messageEndpoints.react, { params: { id, seq }, body: { emoji: '🎉' } });

  await server.restart(5 * HOUR_MS);
  const socket = await ben.connect();
  expect(await lifeOf(ana, id)).toMatchObject({ state: 'faded', fades: 1.5 * HOUR_MS });
  await expectRefusal(socket.say(id, 'Anyone?'), 'faded');

  // The day is counted from the deadline, not from when the server noticed.
  await server.advance(DAY_MS + 1.5 * HOUR_MS - 5 * HOUR_MS - 1);
  expect(await server.tablesHolding('antern')).toEqual(['conversations', 'messages', 'pulses']);
  await server.advance(1);
  expect(await socket.next('conversation.gone')).toMatchObject({ conversationId: id });
  expect(await server.tablesHolding('antern')).toEqual([]);
  expect(await server.tablesHolding(id)).toEqual([]);
  expect(await chatsOf(ana)).toEqual([]);
});

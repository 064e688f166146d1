import { once } from 'node:events';
import { connect } from 'node:net';
import { limits, meEndpoints } from '@hereabouts/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cannedAi } from '../../../dev/ai/cannedAi';
import { actionsOf, attemptFrame, inputsFor } from '../../../test/server/actions';
import { groupChat } from '../../../test/server/conversations';
import { expectRefusal, useServer } from '../../../test/server/useServer';

const server = useServer({ ai: cannedAi });

const TRIES_PER_ACTION = 16;

// prettier-ignore
const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'grapheme-ascii' }),
  fc.constantFrom(undefined, null, -1, 0.5, 91, 2 ** 31, 1e308, [], [null], { length: 1 }),
  fc.constantFrom('', ' ', '\0', '%', '?', "' OR 1=1 --", '__proto__', '🎉'.repeat(300)),
);

/** Copies of `input` in which one value, at any depth, is odd. */
function spoiled(input: unknown): fc.Arbitrary<unknown>[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, value]) =>
    [oddValue, ...spoiled(value)].map(odd =>
      odd.map(replacement => Object.assign(structuredClone(input), { [key]: replacement }))
    )
  );
}

const BROKEN_JSON = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"type":{},"displayName":{}}',
  '['.repeat(50_000),
];

test('no route or event fails on a seeded run of odd values', async () => {
  const [member, ...others] = await server.members(3);
  const id = await groupChat(member, others);
  const outcomes = new Set<string>();
  for (const [seed, action] of actionsOf(server).entries()) {
    const inputs = inputsFor(action, id).flatMap(spoiled);
    if (inputs.length === 0) continue;
    for (const input of fc.sample(fc.oneof(...inputs), { seed, numRuns: TRIES_PER_ACTION })) {
      const outcome = await action.attempt(member, JSON.parse(JSON.stringify(input)));
      expect(outcome, `${action.name} ${JSON.stringify(input)}`).not.toBe('internal');
      outcomes.add(outcome);
    }
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'invalid_request', 'not_found']));
});

test('a body that is not the JSON expected, or is too large, is refused', async () => {
  const member = await server.member();
  const headers = { authorization: `Bearer ${member.token}` };
  for (const body of BROKEN_JSON) {
    const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  }
  const body = { displayName: 'a'.repeat(limits.transport.jsonBytes) };
  await expectRefusal(member.call(meEndpoints.update, { body }), 'too_large');
});

test.each(['content-length: 99', 'transfer-encoding: chunked'])(
  'hanging up halfway through a body with %s is no error of the server',
  async framing => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
    socket.end(`POST /auth/code HTTP/1.1\r\nhost: test\r\n${framing}\r\n\r\n9\r\n{"ph`);
    await expect.poll(() => server.logLines.join()).toContain('"status":400');
  }
);

test('a broken frame is refused, and only an oversized one closes the socket', async () => {
  const member = await server.member();
  for (const frame of [...BROKEN_JSON, '', Buffer.from([0xff, 0x00])]) {
    expect(await attemptFrame(member, frame)).toBe('invalid_request');
  }
  member.socket.raw.send('a'.repeat(limits.transport.frameBytes + 1));
  expect((await once(member.socket.raw, 'close'))[0]).toBe(1009);
  await (await member.connect()).settle();
});

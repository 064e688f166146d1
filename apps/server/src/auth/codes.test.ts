import { BlockList } from 'node:net';
import {
  authEndpoints,
  DAY_MS,
  hashPhone,
  limits,
  meEndpoints,
  MINUTE_MS,
} from '@hereabouts/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../dev/client/apiClient';
import { requestCode, signIn, verify } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

async function outcomes(calls: Promise<unknown>[]) {
  const settled = await Promise.allSettled(calls);
  return settled.map(call => (call.status === 'fulfilled' ? 'ok' : call.reason.code)).sort();
}

let count = 0;
let phone: string;
const newNumber = () => `+447500${100_000 + ++count}`;
beforeEach(() => void (phone = newNumber()));

describe('codes', () => {
  const server = useServer();
  const timeIn = (ms: number) => new Date(server.clock.now() + ms).toISOString();
  const guess = (number = phone) =>
    verify(server, number, server.sms.codes.get(phone) === '000000' ? '000001' : '000000');

  test('a code works once, even when used twice at once', async () => {
    await requestCode(server, phone);
    expect(server.sms.codes.get(phone)).toMatch(/^\d{6}$/);
    const both = [verify(server, phone), verify(server, phone)];
    expect(await outcomes(both)).toEqual(['code_expired', 'ok']);
  });

  describe('when the answer to a right code is lost', () => {
    async function attempt() {
      await requestCode(server, phone);
      const body = { phone, code: server.sms.codes.get(phone), clientId: crypto.randomUUID() };
      return changes =>
        server.visitor.call(authEndpoints.verify, { body: { ...body, ...changes } });
    }

    test('a repeat gives the one session, and only to its sender', async () => {
      const send = await attempt();
      const [first, second] = await Promise.all([send(), send()]);
      expect(second).toEqual(first);
      await expectRefusal(send({ clientId: crypto.randomUUID() }), 'code_expired');
      await expectRefusal(send({ clientId: undefined }), 'code_expired');

      await new ApiClient(server.url, first.token).call(authEndpoints.signOut);
      await expectRefusal(send(), 'code_expired');
    });

    test('it can be repeated for ten minutes, across a restart', async () => {
      const send = await attempt();
      const first = await send();
      await server.restart(10 * MINUTE_MS - 1);
      expect(await send()).toEqual(first);
      server.clock.advance(1);
      await expectRefusal(send(), 'code_expired');
    });
  });

  test('a number with two spellings has one wait and one lockout', async () => {
    phone = '+5491155550001';
    await requestCode(server, phone);
    await expectRefusal(requestCode(server, '+541155550001'), 'code_too_soon');
    for (let tries = 0; tries < 4; tries++) await expectRefusal(guess(), 'code_wrong');
    await expectRefusal(guess('+541155550001'), 'code_locked');
  });

  test('a code lasts ten minutes', async () => {
    const late = newNumber();
    await Promise.all([requestCode(server, phone), requestCode(server, late)]);
    server.clock.advance(10 * MINUTE_MS - 1);
    expect(await verify(server, phone)).toMatchObject({ isNew: true });
    server.clock.advance(1);
    await expectRefusal(verify(server, late), 'code_expired');
  });

  test('a member is new until they have a name', async () => {
    await signIn(server, phone);
    const { client, isNew } = await signIn(server, phone);
    expect(isNew).toBe(true);
    await client.call(meEndpoints.update, { body: { displayName: 'Ada' } });
    expect(await signIn(server, phone)).toMatchObject({ isNew: false });
  });

  test('another code comes after 60 s, and many requests at once send one', async () => {
    const retryAt = timeIn(MINUTE_MS);
    expect(await requestCode(server, phone)).toEqual({ resendAt: retryAt });
    server.clock.advance(MINUTE_MS - 1);
    await expect(requestCode(server, phone)).rejects.toMatchObject({ status: 429, retryAt });
    server.clock.advance(1);
    const requests = [1, 2, 3].map(() => requestCode(server, phone));
    expect(await outcomes(requests)).toEqual(['code_too_soon', 'code_too_soon', 'ok']);
  });

  test('the fifth wrong code locks for ten minutes, across a resend and a restart', async () => {
    await requestCode(server, phone);
    for (let tries = 0; tries < 4; tries++) await expectRefusal(guess(), 'code_wrong');
    await server.restart(MINUTE_MS);
    await requestCode(server, phone);

    const locked = { status: 429, code: 'code_locked', retryAt: timeIn(10 * MINUTE_MS) };
    await expect(guess()).rejects.toMatchObject(locked);
    await server.advance(10 * MINUTE_MS - 1);
    await expect(verify(server, phone)).rejects.toMatchObject(locked);
    await expect(requestCode(server, phone)).rejects.toMatchObject(locked);
    await server.advance(1);
    expect(await signIn(server, phone)).toMatchObject({ isNew: true });
  });

  test('of 20 wrong codes at once only five are tried, and no session ends', async () => {
    const { client } = await signIn(server, phone);
    await requestCode(server, phone);
    const answers = await outcomes(Array.from({ length: 20 }, () => guess()));
    expect(answers).toEqual([...Array(16).fill('code_locked'), ...Array(4).fill('code_wrong')]);
    await expectRefusal(verify(server, phone), 'code_locked');
    expect(await client.call(meEndpoints.get)).toMatchObject({ phone });
  });

  test('guesses at a number that asked for no code lock nobody out', async () => {
    const answers = await outcomes(Array.from({ length: 20 }, () => guess()));
    expect(answers).toEqual(Array(20).fill('code_expired'));
    expect(await signIn(server, phone)).toMatchObject({ isNew: true });
  });

  test('every spelling of a number has one account and one lock counter', async () => {
    phone = '+447400123456';
    const spellings = [
      '+44 (0)7400 123456',
      '\u202a+44\u00a07400\u00a0123456\u202c',
      '＋４４ ７４００ １２３４５６',
      '+44-7400-123456 ',
    ];
    const ids = new Set();
    for (const spelling of spellings) {
      await requestCode(server, spelling);
      const { token } = await verify(server, phone);
      ids.add((await new ApiClient(server.url, token).call(meEndpoints.get)).id);
    }
    expect(ids.size).toBe(1);

    await requestCode(server, phone);
    for (const spelling of spellings) await expectRefusal(guess(spelling), 'code_wrong');
    await expectRefusal(guess(), 'code_locked');
  });

  test.each(['', '07400 123456', '+44 74', 'hello'])('%j is not a number', async text => {
    await expectRefusal(requestCode(server, text), 'invalid_request');
  });

  test('a number gets ten codes in any day', async () => {
    const retryAt = timeIn(DAY_MS);
    for (let sent = 0; sent < limits.code.perNumberPerDay; sent++) {
      await requestCode(server, phone);
      server.clock.advance(MINUTE_MS);
    }
    const refusal = { code: 'code_daily_limit', retryAt };
    await expect(requestCode(server, phone)).rejects.toMatchObject(refusal);
    server.clock.advance(Date.parse(retryAt) - server.clock.now());
    await requestCode(server, phone);
  });

  test('no table holds a token, or the number of someone who never signed up', async () => {
    await requestCode(server, phone);
    await expectRefusal(guess(), 'code_wrong');
    const { token } = await signIn(server, newNumber());
    const code = `"${server.sms.codes.get(phone)}"`;
    for (const secret of [phone.slice(1), hashPhone(phone), code, token]) {
      expect(await server.tablesHolding(secret)).toEqual([]);
    }

    await server.advance(DAY_MS);
    const leftovers = 'SELECT 1 FROM sign_ins UNION SELECT 1 FROM quotas';
    expect(await server.db.manager.query(leftovers)).toEqual([]);
  });
});

describe('the SMS bill', () => {
  let isGatewayDown = false;
  const server = useServer({
    smsPerDay: 3,
    smsCountries: ['GB'],
    sms: {
      async sendCode(number, code) {
        if (isGatewayDown) throw new Error('The gateway is down');
        await server.sms.sendCode(number, code);
      },
    },
  });
  beforeEach(() => server.advance(DAY_MS));

  test('a failed SMS starts no wait and uses no allowance', async () => {
    isGatewayDown = true;
    for (let tries = 0; tries < 12; tries++) {
      await expectRefusal(requestCode(server, phone), 'sms_failed');
    }
    isGatewayDown = false;
    expect(await signIn(server, phone)).toMatchObject({ isNew: true });
  });

  test('a failed resend leaves the earlier code working', async () => {
    await requestCode(server, phone);
    server.clock.advance(MINUTE_MS);
    isGatewayDown = true;
    await expectRefusal(requestCode(server, phone), 'sms_failed');
    isGatewayDown = false;
    expect(await verify(server, phone)).toMatchObject({ isNew: true });
  });

  test('the overall cap holds for requests made at once', async () => {
    const answers = await outcomes([1, 2, 3, 4, 5].map(() => requestCode(server, newNumber())));
    expect(answers).toEqual(['code_daily_limit', 'code_daily_limit', 'ok', 'ok', 'ok']);
  });

  test.each(['+819012345678', '+881612345678'])('%s is outside the countries served', async to => {
    await expectRefusal(requestCode(server, to), 'country_not_served');
  });
});

describe("the shares of a day's 60 texts", () => {
  const trustedProxies = new BlockList();
  trustedProxies.addAddress('127.0.0.1');
  const server = useServer({ smsPerDay: 60, trustedProxies });
  beforeEach(() => server.advance(DAY_MS));

  async function textsSent(addresses: string[], number = newNumber) {
    const answers = await Promise.all(
      addresses.map(address =>
        fetch(server.url + authEndpoints.requestCode.path, {
          method: 'POST',
          headers: { 'x-forwarded-for': address },
          body: JSON.stringify({ phone: number() }),
        })
      )
    );
    return answers.filter(answer => answer.ok).length;
  }
  const twenty = address => Array.from({ length: 20 }, (_, index) => address(index + 1));

  test('an address gets a quarter, however it is written, and is not stored', async () => {
    expect(await textsSent(twenty(n => (n % 2 ? '192.0.2.1' : '::ffff:192.0.2.1')))).toBe(12);
    expect(await textsSent(twenty(n => (n % 2 ? `2001:db8::${n}` : `2001:db8:0:${n}::1`)))).toBe(
      12
    );
    expect(await textsSent(['192.0.2.2', '2001:db8:1::1'])).toBe(2);
    expect(await server.tablesHolding('192.0.2')).toEqual([]);
  });

  test('new numbers leave a fifth to members, also to those at the same addresses', async () => {
    const flood = [1, 2, 3, 4, 5].flatMap(host => twenty(() => `192.0.2.${host}`));
    expect(await textsSent(flood)).toBe(48);

    const members = await server.members(15);
    const known = () => members.pop().user.phone;
    expect(await textsSent(Array(11).fill('192.0.2.1'), known)).toBe(10);
    expect(await textsSent(Array(4).fill('192.0.2.9'), known)).toBe(2);
  });
});

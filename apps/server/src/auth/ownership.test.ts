import { once } from 'node:events';
import {
  authEndpoints,
  conversationEndpoints,
  DAY_MS,
  deviceEndpoints,
  exportEndpoints,
  groupEndpoints,
  limits,
  meEndpoints,
  MINUTE_MS,
  peopleEndpoints,
} from '@hereabouts/contracts';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../../dev/client/apiClient';
import { SocketClient } from '../../../../dev/client/socketClient';
import { block, chatsOf, directChat, groupChat } from '../../../../test/server/conversations';
import { pulseWith } from '../../../../test/server/pulses';
import { requestCode, signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();
const { dormantMs, withoutNumberMs, exportLinkMs } = limits.account;

async function codeFor(phone: string) {
  server.clock.advance(MINUTE_MS);
  await requestCode(server, phone);
  return server.sms.codes.get(phone);
}

/** Whoever holds the number, with a right code to try things with. */
async function holderOf(phone: string) {
  const code = await codeFor(phone);
  return async (more = {}) => {
    const body = { phone, code, ...more };
    const { token, isNew } = await server.visitor.call(authEndpoints.verify, { body });
    return Object.assign(new ApiClient(server.url, token), { isNew });
  };
}

async function whyEnded(client: ApiClient) {
  const { error } = await (await client.request(meEndpoints.get)).json();
  return [error.code, error.sessionEnd];
}

async function idOf(client: ApiClient) {
  return (await client.call(meEndpoints.get)).id;
}

/** A member who has written to Zoë, and to nobody else. */
async function writer() {
  const [owner, friend] = [
    await server.member(),
    await server.member({ displayName: 'Zoë O’Neil' }),
  ];
  await owner.socket.say(await directChat(owner, friend), 'Something private');
  return { owner, friend, phone: owner.user.phone };
}

test('a sign-in is announced on each other device until that one dismisses it', async () => {
  const me = await server.member();
  const intruder = await (await holderOf(me.user.phone))({ deviceName: 'Pixel 9' });
  await me.socket.next('sessions.changed');
  const { items } = await me.call(deviceEndpoints.list);
  expect(items).toMatchObject([{ current: true }, { current: false, deviceName: 'Pixel 9' }]);

  const params = { id: items[1].id };
  expect((await intruder.call(deviceEndpoints.notices)).items).toEqual([]);
  await intruder.call(deviceEndpoints.dismissNotice, { params });
  await intruder.call(authEndpoints.signOut);
  expect((await me.call(deviceEndpoints.notices)).items).toMatchObject([{ deviceName: 'Pixel 9' }]);
  await me.call(deviceEndpoints.dismissNotice, { params });
  expect((await me.call(deviceEndpoints.notices)).items).toEqual([]);
});

test('only I can sign my devices out, and each learns why its session ended', async () => {
  const [me, outsider] = await server.members(2);
  const lost = await (await holderOf(me.user.phone))();
  const tablet = await (await holderOf(me.user.phone))();
  const closed = once((await SocketClient.open(server.url, lost.token)).raw, 'close');
  const params = { id: (await lost.call(deviceEndpoints.list)).items[0].id };

  await outsider.call(deviceEndpoints.signOut, { params });
  expect((await lost.call(deviceEndpoints.list)).items).toHaveLength(3);
  await me.call(deviceEndpoints.signOut, { params });
  expect((await closed).map(String)).toEqual(['4401', 'signedOutElsewhere']);
  expect(await whyEnded(lost)).toEqual(['unauthorized', 'signedOutElsewhere']);

  expect(await idOf(tablet)).toBe(me.id);
  await me.call(deviceEndpoints.signOutOthers);
  expect(await whyEnded(tablet)).toEqual(['unauthorized', 'signedOutElsewhere']);
  await me.call(meEndpoints.remove);
  expect(await whyEnded(me)).toEqual(['unauthorized', 'accountDeleted']);
});

test('a code alone opens an account that was used lately, or wrote only in pulses', async () => {
  const { owner, phone } = await writer();
  const visitor = await server.member();
  await visitor.socket.say(await pulseWith(visitor, []), 'Only in public');
  await server.advance(dormantMs - DAY_MS);
  await owner.call(authEndpoints.signOut);
  await server.advance(dormantMs - DAY_MS);
  expect(await idOf((await signIn(server, phone)).client)).toBe(owner.id);
  expect(await idOf((await signIn(server, visitor.user.phone)).client)).toBe(visitor.id);
});

test('an account that was only written to is dormant too, and opens to someone it heard from', async () => {
  const [reader, absent, mum, accomplice] = await server.members(4);
  const id = await directChat(mum, reader);
  const { seq } = await mum.socket.say(id, 'Something private');
  await reader.call(conversationEndpoints.read, { params: { id }, body: { seq } });
  await server.advance(dormantMs);
  await accomplice.socket.say(await directChat(accomplice, reader), 'Hi');
  await mum.socket.say(await directChat(mum, absent), 'Never seen');

  await expectRefusal((await holderOf(absent.user.phone))(), 'account_dormant');
  const attempt = await holderOf(reader.user.phone);
  await expectRefusal(attempt(), 'account_dormant');
  await expectRefusal(attempt({ answer: accomplice.user.phone }), 'answer_wrong');
  expect(await idOf(await attempt({ answer: mum.user.phone }))).toBe(reader.id);
});

test('a dormant account opens to the whole name or the number of someone it wrote to', async () => {
  const { owner, friend, phone } = await writer();
  for (const answer of [" zoe  o'neil", friend.user.phone.replace('+44', '0')]) {
    await server.advance(dormantMs);
    const attempt = await holderOf(phone);
    await expectRefusal(attempt(), 'account_dormant');
    await expectRefusal(attempt({ answer: 'Zoë' }), 'answer_wrong');
    expect(await idOf(await attempt({ answer }))).toBe(owner.id);
  }
});

test('a guesser cannot plant an answer, and learns nothing past five tries a day or twenty in all', async () => {
  const { owner, friend, phone } = await writer();
  const namesake = await server.member({ displayName: owner.user.displayName });
  const group = await groupChat(friend, [owner, namesake]);
  await owner.socket.say(group, 'Hello all');
  await server.advance(dormantMs);
  const accomplice = await server.member({ displayName: 'Planted Name' });
  await accomplice.socket.say(await directChat(accomplice, owner), 'Hi');
  await friend.call(groupEndpoints.add, {
    params: { id: group },
    body: { userIds: [accomplice.id] },
  });

  const guesses = ['Planted Name', accomplice.user.phone, owner.user.displayName, phone, 'Nobody'];
  for (const limit of [...Array(3).fill('answer_daily_limit'), 'answers_used_up']) {
    const attempt = await holderOf(phone);
    const refusalOf = (answer: string) => attempt({ answer }).catch(error => error);
    const refusals = await Promise.all([...guesses, 'A sixth'].map(refusalOf));
    expect(refusals.filter(({ code }) => code === 'answer_wrong')).toHaveLength(5);
    const right = await refusalOf('Zoë O’Neil');
    expect(right).toMatchObject({ code: limit });
    expect(right).toEqual(await refusalOf('Nobody'));
    await server.advance(DAY_MS);
  }
  await expectRefusal((await holderOf(phone))({ answer: 'Zoë O’Neil' }), 'answers_used_up');
});

test("a number's new owner starts afresh and reads nothing; the old account needs a new one", async () => {
  const [returning, gone] = [await writer(), await writer()];
  await expectRefusal((await holderOf(gone.phone))({ startAfresh: true }), 'phone_in_use');
  await server.advance(365 * DAY_MS);
  for (const { phone } of [returning, gone]) {
    const newcomer = await (await holderOf(phone))({ startAfresh: true });
    expect(newcomer.isNew).toBe(true);
    await newcomer.call(meEndpoints.update, { body: { displayName: 'New owner' } });
    expect(await chatsOf(newcomer)).toEqual([]);
    const found = await gone.friend.call(peopleEndpoints.search, { query: { q: phone } });
    expect(found.items).toMatchObject([{ displayName: 'New owner' }]);
  }

  expect((await returning.owner.socket.next('me.updated')).me.deleteAt).toBeDefined();
  const phone = '+447700900301';
  const body = { phone, code: await codeFor(phone) };
  expect(await returning.owner.call(authEndpoints.changeNumber, { body })).not.toHaveProperty(
    'deleteAt'
  );
  await server.advance(withoutNumberMs);
  expect(await chatsOf(returning.owner)).toHaveLength(1);
  expect(await whyEnded(gone.owner)).toEqual(['unauthorized', 'accountDeleted']);
});

test('changing my number takes a code to each, and frees the old one', async () => {
  const [me, other] = await server.members(2);
  const change = (body: object) => me.call(authEndpoints.changeNumber, { body });
  const phone = '+447700900302';
  const [code, currentCode] = [await codeFor(phone), await codeFor(me.user.phone)];
  const otherThan = (right: string) => (right === '000000' ? '111111' : '000000');

  await expectRefusal(change({ phone, code }), 'current_code_wrong');
  await expectRefusal(change({ phone, code: otherThan(code), currentCode }), 'code_wrong');
  const taken = { phone: other.user.phone, code: await codeFor(other.user.phone), currentCode };
  await expectRefusal(change(taken), 'phone_in_use');

  expect(await change({ phone, code, currentCode })).toMatchObject({ id: me.id, phone });
  expect(await change({ phone, code, currentCode })).toMatchObject({ id: me.id, phone });
  expect(await idOf((await signIn(server, phone)).client)).toBe(me.id);
  expect((await signIn(server, me.user.phone)).isNew).toBe(true);
});

test('a change of number takes it from a long unused account only when told to', async () => {
  const [me, old] = await server.members(2);
  await server.advance(limits.account.dormantMs + DAY_MS);
  const { phone } = old.user;
  const body = { phone, code: await codeFor(phone), currentCode: await codeFor(me.user.phone) };
  await expectRefusal(me.call(authEndpoints.changeNumber, { body }), 'account_dormant');
  const changed = await me.call(authEndpoints.changeNumber, { body: { ...body, takeOver: true } });
  expect(changed).toMatchObject({ phone });
  expect(await old.call(meEndpoints.get)).toHaveProperty('deleteAt');
});

test('the export holds what is mine, unmasks no alias, and its link soon stops working', async () => {
  const { owner, friend } = await writer();
  const aliased = await server.member({ displayName: 'Hidden Name' });
  await friend.socket.say(await directChat(friend, owner), 'Her words');
  const { sender } = await aliased.socket.say(await pulseWith(owner, [aliased]), 'Their words');
  await block(owner, { personaId: sender.id });
  const params = { id: await groupChat(friend, [owner, await server.member()]) };
  const mentions = [{ id: friend.id, name: 'Zoë O’Neil' }];
  await owner.socket.say(params.id, 'Bye, @Zoë O’Neil', { mentions });
  await owner.call(conversationEndpoints.leave, { params });
  await friend.call(groupEndpoints.rename, { params, body: { title: 'Surprise party' } });

  const { path } = await owner.call(exportEndpoints.create);
  const archive = unzipSync(new Uint8Array(await (await fetch(server.url + path)).arrayBuffer()));
  const files = Object.fromEntries(
    Object.entries(archive).map(([name, bytes]) => [name, JSON.parse(strFromU8(bytes))])
  );
  expect(files).toMatchObject({
    'account.json': { phone: owner.user.phone },
    'blocked.json': [{ person: { name: sender.name } }],
    'pulses-started.json': [{ radiusM: expect.any(Number) }],
  });
  const texts = files['messages.json'].map(({ text }) => text);
  expect(texts.toSorted()).toEqual(['Bye, @Zoë O’Neil', 'Something private']);
  const titles = files['conversations.json'].map(({ title }) => title);
  expect(titles).toContain('Zoë O’Neil');
  expect(titles).not.toContain('Surprise party');
  const secrets = [aliased.id, 'Hidden Name', friend.user.phone, 'Her words', 'Their words'];
  expect(secrets.filter(secret => JSON.stringify(files).includes(secret))).toEqual([]);

  expect((await fetch(server.url + path.replace(/\.\d/, '.9'))).status).toBe(404);
  server.clock.advance(exportLinkMs);
  expect((await fetch(server.url + path)).status).toBe(404);
  const another = await owner.call(exportEndpoints.create);
  await owner.call(authEndpoints.signOut);
  expect((await fetch(server.url + another.path)).status).toBe(404);
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, meEndpoints } from '@hereabouts/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { directChat, textsOf } from '../../../../test/server/conversations';
import { moderate, report } from '../../../../test/server/moderation';
import { setPhoto } from '../../../../test/server/photos';
import { nearbyOf, pulseWith, SPOT } from '../../../../test/server/pulses';
import { signIn } from '../../../../test/server/signIn';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { Suspension } from '../auth/entities';
import { keyedHash } from '../auth/keyedHash';

const server = useServer();

test('a report is listed, read and dismissed', async () => {
  const [ada, ben] = await server.members(2);
  const { avatarUrl } = await setPhoto(ben);
  await report(ada, { kind: 'user', userId: ben.id }, 'One\n"accusedId": \u202etwo');

  const [id, , reason, kind, accusedId] = (await moderate(server, 'list')).split(/ +/);
  expect([reason, kind, accusedId]).toEqual(['harassment', 'user', ben.id]);
  expect(await moderate(server, 'show', id)).toContain('"One\\n\\"accusedId\\": \\u202etwo"');

  const file = join(tmpdir(), `${id}.jpg`);
  onTestFinished(() => rm(file));
  await moderate(server, 'save-photo', id, file);
  const shown = await (await fetch(server.url + avatarUrl)).arrayBuffer();
  expect(await readFile(file)).toEqual(Buffer.from(shown));
  await expect(moderate(server, 'save-photo', id, file)).rejects.toThrow(/^Not saved: .*exists/);

  await moderate(server, 'dismiss', id);
  expect(await moderate(server, 'list')).toBe('No open reports.');
});

test('removing a message and ending a pulse reach open sockets', async () => {
  const [ada, ben] = await server.members(2);
  const id = await pulseWith(ada, [ben]);
  const { seq } = await ada.socket.say(id, 'Something vile');
  expect(await nearbyOf(ben, SPOT)).toHaveLength(1);

  await moderate(server, 'remove-message', id, String(seq));
  const { message } = await ben.socket.next('message.updated');
  expect(message).toMatchObject({ seq, text: null, deleted: 'removed' });

  await moderate(server, 'end-pulse', id);
  expect(await ben.socket.next('pulse.faded')).toMatchObject({ lifetime: { state: 'ended' } });
  expect(await nearbyOf(ben, SPOT)).toEqual([]);
});

test('a suspension closes sockets and bars signing in until it is lifted', async () => {
  const member = await server.member();
  const closed = once(member.socket.raw, 'close');
  await moderate(server, 'suspend', member.id);
  await closed;
  await expectRefusal(member.call(meEndpoints.get), 'unauthorized');
  await expectRefusal(signIn(server, member.user.phone), 'account_suspended');
  expect(await moderate(server, 'suspended')).toContain(member.id);

  await moderate(server, 'restore', member.id);
  await server.advance(DAY_MS);
  const { client } = await signIn(server, member.user.phone);
  expect(await client.call(meEndpoints.get)).toMatchObject({ id: member.id });
});

test('a command does more than its name says only with a flag', async () => {
  const [ada, ben, cy, rex] = await server.members(4);
  const id = await pulseWith(ada, [ben, cy, rex]);
  const reportAll = async (text: string) => {
    const { seq } = await rex.socket.say(id, text);
    for (const member of [ada, ben, cy])
      await report(member, { kind: 'message', conversationId: id, seq });
  };
  const listed = async (...flags: string[]) =>
    (await moderate(server, 'list', ...flags)).match(/^[\da-f-]{36}/gm) ?? [];

  await reportAll('A poor joke');
  expect(await moderate(server, 'list', '--cases')).toMatch(/^.* x3 +"A poor joke"$/);
  const [first, ...others] = await listed();
  await moderate(server, 'dismiss', first);
  expect((await listed()).toSorted()).toEqual(others.toSorted());
  await moderate(server, 'dismiss', others[0], '--case');
  expect(await listed()).toEqual([]);

  await reportAll('Cheap tickets');
  expect(await moderate(server, 'suspend', rex.id)).toContain('--remove-messages');
  await server.advance(0);
  expect(await textsOf(ada, id)).toEqual(['A poor joke', 'Cheap tickets']);
  expect(await listed()).toHaveLength(3);

  await expect(moderate(server, 'suspend', rex.id, '--remove')).rejects.toThrow('Usage');
  await moderate(server, 'suspend', '--remove-messages', rex.id);
  await server.advance(0);
  expect(await textsOf(ada, id)).not.toContain('Cheap tickets');
  expect(await listed()).toEqual([]);
});

test('a suspension outlasts deleting the account, without keeping the number', async () => {
  const { id, user } = await server.member();
  await moderate(server, 'suspend', id);
  await moderate(server, 'delete-account', id);
  await server.advance(365 * DAY_MS);

  await expectRefusal(signIn(server, user.phone), 'account_suspended');
  for (const trace of [user.phone, user.phoneHash]) {
    expect(await server.tablesHolding(trace)).toEqual([]);
  }
});

test('a suspended account stays so when the secret changes', async () => {
  const { id, user } = await server.member();
  await moderate(server, 'suspend', id);
  const phoneKey = keyedHash('an earlier secret', user.phone);
  await server.db.manager.update(Suspension, { userId: id }, { phoneKey });
  await expectRefusal(signIn(server, user.phone), 'account_suspended');
});

test('a mistaken command says what is wrong', async () => {
  const chat = await directChat(await server.member(), await server.member());
  await expect(moderate(server, 'ban')).rejects.toThrow('Usage: npm run moderate');
  await expect(moderate(server, 'suspend')).rejects.toThrow('suspend <userId>');
  await expect(moderate(server, 'suspend', 'ada')).rejects.toThrow('userId: ');
  await expect(moderate(server, 'dismiss', randomUUID())).rejects.toThrow('does not exist');
  await expect(moderate(server, 'end-pulse', chat)).rejects.toThrow('does not exist');
});

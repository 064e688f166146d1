import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  groupEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
  reportEndpoints,
} from '@hereabouts/contracts';
import { beforeEach, expect, test } from 'vitest';
import { block, directChat, groupChat } from '../../../../test/server/conversations';
import { moderate, report } from '../../../../test/server/moderation';
import { setPhoto } from '../../../../test/server/photos';
import { pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { Case, Report } from './entities';

const server = useServer();
beforeEach(async () => {
  for (const entity of [Report, Case]) await server.db.manager.deleteAll(entity);
});

async function onlyReport() {
  const [id] = (await moderate(server, 'list')).split(' ');
  return JSON.parse(await moderate(server, 'show', id));
}

test('the evidence outlasts the message, the pulse and the account, for 30 days', async () => {
  const [troll, ada] = await server.members(2);
  const id = await pulseWith(troll, [ada]);
  await ada.socket.say(id, 'Lovely evening');
  const { seq } = await troll.socket.say(id, 'Something vile');
  await ada.socket.say(id, 'Afterwards');
  await report(ada, { kind: 'message', conversationId: id, seq }, 'Please look');

  await troll.call(messageEndpoints.remove, { params: { id, seq } });
  await troll.call(meEndpoints.remove);
  await server.advance(30 * DAY_MS - 1);
  expect(await server.tablesHolding('Something vile')).toEqual(['reports']);
  expect(await onlyReport()).toMatchObject({
    accusedId: troll.id,
    reporterId: ada.id,
    note: 'Please look',
    evidence: {
      messages: [
        { text: 'Lovely evening' },
        { from: troll.user.pulseAlias, text: 'Something vile' },
      ],
    },
  });

  await server.advance(1);
  expect(await server.tablesHolding('Something vile')).toEqual([]);
});

test('nothing from before the reporter was added is reported or copied', async () => {
  const [admin, newcomer, ...others] = await server.members(4);
  const id = await groupChat(admin, others);
  const earlier = await admin.socket.say(id, 'Before you came');
  await admin.call(groupEndpoints.add, { params: { id }, body: { userIds: [newcomer.id] } });
  const visible = await admin.socket.say(id, 'In plain view');

  const reportOf = ({ seq }) => report(newcomer, { kind: 'message', conversationId: id, seq });
  for (const unseen of [earlier, { seq: 999 }]) await expectRefusal(reportOf(unseen), 'not_found');
  await reportOf(visible);
  const { messages } = (await onlyReport()).evidence;
  expect(messages.flatMap(({ text }) => text ?? [])).toEqual(['In plain view']);
});

test.each(['message', 'persona'])("a block keeps nothing out of a %s's report", async kind => {
  const [troll, ada] = await server.members(2);
  const conversationId = await pulseWith(ada, [troll]);
  const { seq, sender } = await troll.socket.say(conversationId, 'A threat');
  await block(troll, { userId: ada.id });
  await block(ada, { personaId: sender.id });

  await report(ada, { kind, conversationId, seq, personaId: sender.id });
  expect((await onlyReport()).evidence.messages).toMatchObject([{ text: 'A threat' }]);
});

test('a pulse can be reported without joining it, and its place is not copied', async () => {
  const [creator, passerBy] = await server.members(2);
  const words = { title: 'Cheap watches', description: 'Genuine' };
  await report(passerBy, { kind: 'pulse', pulseId: await pulseWith(creator, [], words) });
  const { accusedId, evidence } = await onlyReport();
  expect([accusedId, evidence]).toEqual([creator.id, words]);
});

test("a person's report copies their name, photo and words to me, also after a block", async () => {
  const [pest, ada] = await server.members(2, { displayName: 'Rude name' });
  await setPhoto(pest);
  const chat = await directChat(pest, ada);
  await pest.socket.say(chat, 'Answer me');
  await ada.socket.say(chat, 'No');
  await block(ada, { userId: pest.id });
  await report(ada, { kind: 'user', userId: pest.id });

  await pest.call(meEndpoints.remove);
  expect(await onlyReport()).toMatchObject({
    hasPhoto: true,
    evidence: { name: 'Rude name', messages: [{ text: 'Answer me' }] },
  });
});

test("an alias's report leads to the account, without its name or photo", async () => {
  const [masked, ada, outsider] = await server.members(3);
  await setPhoto(masked);
  const { sender } = await masked.socket.say(await pulseWith(ada, [masked]), 'Boo');
  const target = { kind: 'persona', personaId: sender.id } as const;
  await expectRefusal(report(outsider, target), 'not_found');
  await report(ada, target);
  expect(await onlyReport()).toMatchObject({
    accusedId: masked.id,
    hasPhoto: false,
    evidence: { name: masked.user.pulseAlias, messages: [{ text: 'Boo' }] },
  });
});

test('a member files only so many reports a day', async () => {
  const [ada, ben] = await server.members(2);
  const again = () => report(ada, { kind: 'user', userId: ben.id });
  await Promise.all(Array.from({ length: limits.report.perDay }, again));
  await expectRefusal(again(), 'report_limit');
});

test('a report that is sent again is stored once, with its latest reason and note', async () => {
  const [troll, ada, ben] = await server.members(3);
  const first = {
    clientId: randomUUID(),
    target: { kind: 'user', userId: troll.id },
    reason: 'spam',
  };
  const send = (member, body) => member.call(reportEndpoints.create, { body });
  await Promise.all([send(ada, first), send(ada, first)]);
  await send(ada, { ...first, reason: 'danger', note: 'He follows me' });
  expect(await server.db.manager.find(Report)).toMatchObject([
    { reason: 'danger', note: 'He follows me' },
  ]);

  await send(ben, first);
  await send(ada, { ...first, target: { kind: 'user', userId: ben.id } });
  expect(await server.db.manager.count(Report)).toBe(3);
});

import {
  conversationEndpoints,
  DAY_MS,
  editEndpoints,
  groupEndpoints,
  limits,
  messageEndpoints,
  pinEndpoints,
  readerEndpoints,
  reportEndpoints,
  searchEndpoints,
  shownAsReadSeq,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  accept,
  block,
  chatOf,
  chatsOf,
  directChat,
  groupChat,
  historyOf,
} from '../../../../test/server/conversations';
import { pulseWith } from '../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../test/server/useServer';

const server = useServer();

const edit = (member, { conversationId: id, seq }, text, mentions?) =>
  member.call(editEndpoints.edit, { params: { id, seq }, body: { text, mentions } });

test('an edit shows in quotes, pins, search and Chats, and is no new message', async () => {
  const [ana, ben, cy] = await server.members(3);
  const id = await groupChat(ana, [ben, cy]);
  const said = await ana.socket.say(id, 'Meet at the harbour');
  const { rev } = await ben.socket.say(id, 'OK', { replyToSeq: said.seq });
  const params = { id, seq: said.seq };
  await expectRefusal(ben.call(pinEndpoints.add, { params }), 'forbidden');
  await ana.call(pinEndpoints.add, { params });
  const find = async q => (await cy.call(searchEndpoints.messages, { query: { q } })).items;
  expect(await find('harbour')).toHaveLength(1);

  const { text, editedAt } = await edit(ana, said, 'Meet at the station');

  const edited = { text, editedAt };
  expect(edited).toEqual({ text: 'Meet at the station', editedAt: expect.any(String) });
  expect((await cy.socket.next('message.updated')).message).toMatchObject(edited);
  expect((await historyOf(cy, id)).at(-1).quote).toMatchObject(edited);
  expect((await cy.call(pinEndpoints.list, { params })).items).toMatchObject([{ message: edited }]);
  expect([await find('harbour'), await find('station')]).toMatchObject([[], [edited]]);
  const missed = await cy.call(messageEndpoints.changes, { params, query: { after: rev } });
  expect(missed.items).toMatchObject([edited]);
  expect((await chatOf(cy, id)).unreadCount).toBe(2);
});

test('mentions move with the text, and are counted only for those it still names', async () => {
  const [ana, ben, cy] = await server.members(3);
  const id = await groupChat(ana, [ben, cy]);
  const [b, c] = [(await chatOf(ben, id)).me, (await chatOf(cy, id)).me];
  const counts = async () => [
    (await chatOf(ben, id)).mentionCount,
    (await chatOf(cy, id)).mentionCount,
  ];
  const said = await ana.socket.say(id, `@${b.name} drives`, { mentions: [b] });

  const moved = await edit(ana, said, `So @${b.name} drives`);
  expect(moved).toMatchObject({ text: `So @${b.name} drives`, mentions: [{ id: b.id, start: 3 }] });
  expect(await counts()).toEqual([1, 0]);
  await edit(ana, said, `@${c.name} drives`, [c]);
  expect(await counts()).toEqual([0, 1]);
  await expectRefusal(edit(ana, said, 'Nobody', [c]), 'invalid_request');
  expect((await edit(ana, said, 'I drive')).mentions).toBeUndefined();
  expect(await counts()).toEqual([0, 0]);
});

test('a report holds all that a message ever said, and deleting erases the rest', async () => {
  const [ana, ben] = await server.members(2);
  const id = await directChat(ana, ben);
  const said = await ana.socket.say(id, 'A nasty threat');
  for (let n = 0; n < limits.message.edits; n++) await edit(ana, said, `Lovely day ${n}`);
  await expectRefusal(edit(ana, said, 'Once more'), 'edit_limit');

  const target = { kind: 'message', conversationId: id, seq: said.seq };
  await ben.call(reportEndpoints.create, { body: { target, reason: 'harassment' } });
  await ana.call(messageEndpoints.remove, { params: { id, seq: said.seq } });

  expect(await server.tablesHolding('nasty threat')).toEqual(['reports']);
  await expectRefusal(edit(ana, said, 'Back again'), 'not_found');
});

test('a message is read once all who were sent it have read it, and its author sees who has', async () => {
  const [ana, ben, cy, dee, late] = await server.members(5);
  const id = await groupChat(ana, [ben, cy, dee]);
  await Promise.all([accept(ben, id), accept(cy, id)]);
  const { seq } = await ana.socket.say(id, 'Train at nine');
  const params = { id, seq };
  await ana.call(groupEndpoints.add, { params, body: { userIds: [late.id] } });
  const read = (member, seq) => member.call(conversationEndpoints.read, { params, body: { seq } });
  const shownAsRead = async () => shownAsReadSeq((await chatsOf(ana))[0]);
  async function readers() {
    const { items } = await ana.call(readerEndpoints.list, { params });
    return Object.fromEntries(items.map(reader => [reader.id, reader.hasRead]));
  }

  for (const member of [ben, cy, dee]) await read(member, seq);
  expect(await readers()).toEqual({ [ben.id]: true, [cy.id]: true, [dee.id]: false });
  expect(await shownAsRead()).toBe(0);
  expect(ana.socket.all('read.all')).toEqual([]);
  await accept(dee, id);
  expect(await shownAsRead()).toBe(seq);

  await late.call(conversationEndpoints.leave, { params });
  const next = await ana.socket.say(id, 'Platform two');
  await Promise.all([ben, cy, dee].map(member => read(member, next.seq)));
  await ana.socket.next('read.all', event => event.seq === next.seq);

  await block(ben, { userId: ana.id });
  expect(await readers()).toEqual({ [cy.id]: true, [dee.id]: true });
  const unseenByBen = await ana.socket.say(id, 'Coach C');
  await Promise.all([cy, dee].map(member => read(member, unseenByBen.seq)));
  expect(await shownAsRead()).toBe(unseenByBen.seq);
  await ana.socket.next('read.all', event => event.seq === unseenByBen.seq);
  await expectRefusal(cy.call(readerEndpoints.list, { params }), 'not_found');
});

test('how I arrange a chat reaches my other devices, and nobody else', async () => {
  const [ana, ben] = await server.members(2);
  const id = await directChat(ana, ben);
  const tablet = await ana.connect();
  const arrange = body => ana.call(conversationEndpoints.arrange, { params: { id }, body });

  for (const body of [{ pinned: true, archivedSeq: 0 }, { markedUnread: true }, {}])
    await arrange(body);

  await tablet.next('conversation.changed');
  expect(await chatsOf(ana)).toMatchObject([{ pinned: true, archivedSeq: 0, markedUnread: true }]);
  expect(await chatOf(ben, id)).not.toHaveProperty('pinned');
  expect(await arrange({ archivedSeq: null })).not.toHaveProperty('archivedSeq');
});

test('only its author edits, among friends, for a day, and not across a block', async () => {
  const [ana, ben, cy] = await server.members(3);
  const said = await ana.socket.say(await directChat(ana, ben), 'At 7');
  const blocked = await ana.socket.say(await directChat(ana, cy), 'Hello');
  const inPulse = await ana.socket.say(await pulseWith(ana, [ben]), 'Water here');
  await block(cy, { userId: ana.id });

  await expectRefusal(edit(ben, said, 'At 7'), 'forbidden');
  await expectRefusal(edit(cy, said, 'At 9'), 'not_found');
  await expectRefusal(edit(ana, said, ' '), 'invalid_request');
  await expectRefusal(edit(ana, inPulse, 'Pay here'), 'forbidden');
  await expectRefusal(edit(ana, blocked, 'Answer me'), 'not_delivered');

  await server.clock.advance(DAY_MS);
  const edited = await edit(ana, said, 'At 8');
  await server.clock.advance(1);
  expect(await edit(ana, said, 'At 8')).toEqual(edited);
  await expectRefusal(edit(ana, said, 'At 9'), 'edit_too_late');
});

import { conversationEndpoints, limits, messageEndpoints } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { block, chatOf, groupChat } from '../../../../../test/server/conversations';
import { endPulse, joinPulse, pulseWith } from '../../../../../test/server/pulses';
import { expectRefusal, useServer } from '../../../../../test/server/useServer';
import { MessageRow, viewMessages, Visibility, visibleWhere } from '..';

const server = useServer();
const { historyPage, joiningPage } = limits.conversation;

const seqsOf = page => page.items.map(({ seq }) => seq);
const sayMany = (member, id, length) =>
  Promise.all(Array.from({ length }, (_, index) => member.socket.say(id, `Line ${index}`)));

test('history opens at any message, and pages both ways past what a block hides', async () => {
  const [ana, ben, cam, outsider] = await server.members(4);
  const id = await groupChat(ana, [ben, cam]);
  await sayMany(ana, id, 90);
  const [hidden] = await sayMany(cam, id, 30);
  const [quoted] = await sayMany(ana, id, 90);
  await block(ben, { userId: cam.id });
  const read = (query, reader = ben) =>
    reader.call(messageEndpoints.history, { params: { id }, query });

  const middle = await read({ around: quoted.seq });
  expect(middle.items).toHaveLength(historyPage);
  expect(seqsOf(middle).slice(24, 26)).toEqual([quoted.seq, hidden.seq - 1]);
  expect(await read({ around: hidden.seq })).toEqual(middle);

  const pages = [middle];
  while (pages[0].newerCursor) pages.unshift(await read({ newerCursor: pages[0].newerCursor }));
  while (pages.at(-1).nextCursor) pages.push(await read({ cursor: pages.at(-1).nextCursor }));
  const all = Array.from({ length: 211 }, (_, index) => 211 - index);
  expect(pages.flatMap(seqsOf)).toEqual(all.filter(seq => seq < hidden.seq || seq >= quoted.seq));
  // Each page also leads back the way it came.
  expect(await read({ cursor: pages[1].nextCursor })).toEqual(middle);
  expect(await read({ newerCursor: pages[3].newerCursor })).toEqual(middle);

  expect(await read({ around: 0 })).toMatchObject({ nextCursor: null, newerCursor: '25' });
  expect(await read({ around: 9999 })).toMatchObject({ nextCursor: '187', newerCursor: null });
  expect(await read({ newerCursor: '211' })).toMatchObject({ items: [], newerCursor: null });
  await expectRefusal(read({ around: 5, cursor: '9' }), 'invalid_request');
  await expectRefusal(read({ around: 5 }, outsider), 'not_found');
});

test('joining a pulse answers with its conversation and a screenful of history', async () => {
  const [ana, ben, cam] = await server.members(3);
  const id = await pulseWith(ana, [cam]);
  await sayMany(ana, id, 15);
  await sayMany(cam, id, 15);

  const { conversation, history } = await joinPulse(ben, id);

  expect(conversation).toEqual(await chatOf(ben, id));
  const newest = await ben.call(messageEndpoints.history, { params: { id }, query: {} });
  expect(history).toEqual({
    ...newest,
    items: newest.items.slice(0, joiningPage),
    nextCursor: '11',
  });
});

test('without joining, one may read an open pulse, but not across a block or after removal', async () => {
  const [ana, ben, cam, dev] = await server.members(4);
  const open = await pulseWith(ana, [cam]);
  const left = await pulseWith(ana, [ben]);
  const ended = await pulseWith(ana, []);
  const barred = await pulseWith(dev, [ana, ben]);
  const endedWithBen = await pulseWith(dev, [ana, ben]);
  const group = await groupChat(ana, [cam, dev]);
  const ids = { open, left, ended, barred, endedWithBen, group };
  for (const [name, id] of Object.entries(ids)) await ana.socket.say(id, name);
  await cam.socket.say(open, 'blocked');
  await block(cam, { userId: ben.id });
  const params = { id: barred, personId: (await chatOf(ben, barred)).me.id };
  await dev.call(conversationEndpoints.removeParticipant, { params });
  await endPulse(ana, ended);
  await endPulse(dev, endedWithBen);

  const { manager } = server.db;
  const visibility = await Visibility.of(manager, ben.id);
  const viewers = await visibility.viewersOf(Object.values(ids), server.clock.now());
  const [visible, values] = visibleWhere(viewers);

  for (const messages of [
    await viewMessages(manager, viewers, await manager.find(MessageRow)),
    await manager.query(`SELECT text FROM messages m WHERE ${visible}`, values),
  ]) {
    expect(messages.map(({ text }) => text).sort()).toEqual(['endedWithBen', 'left', 'open']);
  }
});

import { randomUUID } from 'node:crypto';
import {
  conversationEndpoints,
  DAY_MS,
  editEndpoints,
  exportEndpoints,
  limits,
  meEndpoints,
  messageEndpoints,
  pulseEndpoints,
  SECOND_MS,
} from '@hereabouts/contracts';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import {
  block,
  chatOf,
  directChat,
  groupChat,
  historyOf,
} from '../../../../test/server/conversations';
import { acceptWave, openCard, pendingWave } from '../../../../test/server/meet';
import { fetchPhoto, filesIn, sendPhoto, uploadPhoto } from '../../../../test/server/photos';
import { endPulse, lonelySpot, pulseWith } from '../../../../test/server/pulses';
import type { Member } from '../../../../test/server/testServer';
import { expectRefusal, useServer } from '../../../../test/server/useServer';
import { QuotaUsage } from '../platform/quotas';

const server = useServer();

const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const statusFor = async (member: Member, id: string) => (await fetchPhoto(member, id)).status;
const isStored = (id: string) => filesIn(server.photoFolder).includes(`${id}.jpg`);

test('a photo comes out upright, without metadata, not black where it was clear, and whole', async () => {
  const [ana, ben] = await server.members(2);
  const chat = await directChat(ana, ben);
  async function received(file: Buffer) {
    const { id, message } = await sendPhoto(ana, chat, '', file);
    const picture = sharp(await (await fetchPhoto(ben, id)).arrayBuffer());
    const { width, height, exif, orientation } = await picture.metadata();
    expect(message).toMatchObject({ photo: { id, width, height } });
    return { width, height, exif, orientation, red: (await picture.stats()).channels[0].min };
  }
  const sideways = plain(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 });

  expect(await received(await sideways.jpeg().toBuffer())).toMatchObject({
    width: 300,
    height: 400,
    exif: undefined,
    orientation: undefined,
  });
  expect(await received(await plain(50, 50, '#0000').png().toBuffer())).toMatchObject({ red: 255 });
  expect(await received(await plain(6400, 400).jpeg().toBuffer())).toMatchObject({
    width: 1600,
    height: 100,
  });
});

test('it is a text message, with words in place of a missing caption, and a retry sends it once', async () => {
  const [ana, ben] = await server.members(2);
  const conversationId = await directChat(ana, ben);
  const photo = await uploadPhoto(ana, conversationId);
  const sending = { clientId: randomUUID(), photoId: photo.id };
  ana.socket.send({ type: 'message.send', conversationId, ...sending });
  const { seq } = await ana.socket.say(conversationId, '', sending);
  await ben.socket.say(conversationId, 'Lovely', { replyToSeq: seq });
  const lake = await sendPhoto(ana, conversationId, 'The lkae');
  const params = { id: conversationId, seq: lake.message.seq };
  await ana.call(editEndpoints.edit, { params, body: { text: 'The lake' } });

  expect(await historyOf(ben, conversationId)).toMatchObject([
    { type: 'text', text: '📷 Photo', photo },
    { quote: { text: '📷 Photo' } },
    { text: 'The lake', photo: { id: lake.id } },
  ]);
  await expectRefusal(ana.socket.say(conversationId, ' '), 'invalid_request');

  const empty = (member, seq) =>
    member.call(editEndpoints.edit, { params: { ...params, seq }, body: { text: ' ' } });
  expect(await empty(ana, params.seq)).toMatchObject({ text: '📷 Photo', photo: { id: lake.id } });
  await expectRefusal(empty(ben, seq + 1), 'invalid_request');
});

test('an upload serves one message, of its uploader, in its conversation, and is swept if unsent', async () => {
  const [ana, ben, cleo] = await server.members(3);
  const [chat, other] = [await directChat(ana, ben), await directChat(ana, cleo)];
  const sent = await sendPhoto(ana, chat);
  const { id: photoId } = await uploadPhoto(ana, chat);

  await expectRefusal(ben.socket.say(chat, '', { photoId }), 'photo_missing');
  await expectRefusal(ana.socket.say(other, '', { photoId }), 'photo_missing');
  await expectRefusal(ana.socket.say(chat, '', { photoId: sent.id }), 'photo_missing');
  expect(await statusFor(ben, photoId)).toBe(404);

  await server.advance(limits.photo.unsentMs);
  expect([photoId, sent.id].map(isStored)).toEqual([false, true]);
  await expectRefusal(ana.socket.say(chat, '', { photoId }), 'photo_missing');
});

test('what is too large, unreadable or past the allowance is refused, and says so', async () => {
  const [ana, ben] = await server.members(2);
  const chat = await directChat(ana, ben);
  const emptyAt = new Date(server.clock.now() + DAY_MS);
  const uses = { [emptyAt.getTime()]: limits.photo.perDay - 1 };
  await server.db.manager.insert(QuotaUsage, { name: 'photos', subject: ana.id, uses, emptyAt });

  await expectRefusal(uploadPhoto(ana, chat, Buffer.alloc(limits.photo.bytes + 1)), 'too_large');
  for (const text of ['', '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>']) {
    await expectRefusal(uploadPhoto(ana, chat, Buffer.from(text)), 'photo_unreadable');
  }
  await uploadPhoto(ana, chat);
  await expectRefusal(uploadPhoto(ana, chat), 'photo_limit');
  await server.advance(DAY_MS);
  await uploadPhoto(ana, chat);
});

test("a pulse's creator alone can switch photos off", async () => {
  const [ana, ben] = await server.members(2);
  const id = await pulseWith(ana, [ben]);
  const edit = (member: Member, body: object) =>
    member.call(pulseEndpoints.edit, { params: { id }, body });
  const { id: photoId } = await uploadPhoto(ben, id);

  await expectRefusal(edit(ben, { photosOff: true }), 'forbidden');
  await edit(ana, { photosOff: true });
  await edit(ana, { title: 'Renamed' });
  expect(await ben.socket.next('pulse.edited')).toMatchObject({ photosOff: true });
  expect(await chatOf(ben, id)).toMatchObject({ photosOff: true });
  await expectRefusal(uploadPhoto(ben, id), 'photos_off');
  await expectRefusal(ben.socket.say(id, '', { photoId }), 'photos_off');

  await edit(ana, { photosOff: false });
  await ben.socket.say(id, '', { photoId });
});

test('a meet chat takes no photos', async () => {
  const [ana, ben] = await server.members(2);
  const spot = lonelySpot();
  await openCard(ana, spot);
  const { id: cardId } = await openCard(ben, spot);
  const chat = await acceptWave(ben, (await pendingWave(ana, { cardId })).id);
  await expectRefusal(uploadPhoto(ana, chat), 'photos_off');
});

test('only those who can see the message can fetch it', async () => {
  const [ana, blocker, leaver, stayer, outsider] = await server.members(5);
  const pulse = await pulseWith(ana, [blocker, leaver, stayer]);
  const { id, message } = await sendPhoto(ana, pulse);
  const statuses = () =>
    Promise.all([blocker, leaver, stayer, outsider].map(one => statusFor(one, id)));
  expect(await statuses()).toEqual([200, 200, 200, 404]);

  await block(blocker, { personaId: message.sender.id });
  await leaver.call(conversationEndpoints.leave, { params: { id: pulse } });
  expect(await statuses()).toEqual([404, 404, 200, 404]);

  const direct = await sendPhoto(ana, await directChat(ana, outsider));
  await block(outsider, { userId: ana.id });
  expect([await statusFor(outsider, direct.id), await statusFor(ana, direct.id)]).toEqual([
    404, 200,
  ]);

  await ana.call(messageEndpoints.remove, { params: { id: pulse, seq: message.seq } });
  expect([await statusFor(ana, id), await statusFor(stayer, id)]).toEqual([404, 404]);
  await server.advance(0);
  expect(isStored(id)).toBe(false);
});

test('a purge leaves no file, even if the store fails and the server restarts', async () => {
  const ana = await server.member();
  const pulse = await pulseWith(ana, []);
  const ids = [(await sendPhoto(ana, pulse)).id, (await uploadPhoto(ana, pulse)).id];
  await endPulse(ana, pulse);

  const remove = vi.spyOn(server.files, 'remove').mockRejectedValue(new Error('The disk is away'));
  await server.advance(limits.fading.readOnlyMs);
  expect(await statusFor(ana, ids[0])).toBe(404);
  expect(ids.map(isStored)).toEqual([true, true]);

  remove.mockRestore();
  await server.restart();
  await server.advance(SECOND_MS);
  expect(ids.map(isStored)).toEqual([false, false]);
  expect(await server.tablesHolding(pulse)).toEqual([]);
  server.logLines.length = 0;
});

test('my photos are in my export, and go with my account', async () => {
  const [ana, ben, cleo] = await server.members(3);
  const group = await groupChat(ben, [ana, cleo]);
  const [mine, theirs] = [await sendPhoto(ana, group), await sendPhoto(ben, group)];

  const { path } = await ana.call(exportEndpoints.create);
  const archive = unzipSync(new Uint8Array(await (await fetch(server.url + path)).arrayBuffer()));
  expect(Object.keys(archive).filter(name => name.endsWith('.jpg'))).toEqual([
    `photos/${group}/${mine.message.seq}.jpg`,
  ]);

  await ana.call(meEndpoints.remove);
  await server.advance(0);
  expect([mine.id, theirs.id].map(isStored)).toEqual([false, true]);
});

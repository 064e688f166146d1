import {
  limits,
  MINUTE_MS,
  photoEndpoints,
  SECOND_MS,
  UNCAPTIONED_TEXT,
} from '@hereabouts/contracts';
import { assert, expect, it } from 'vitest';
import { connectedPhone, pass, type TestPhone } from '../../../../../test/chat/testPhone';
import { strandedItems } from '../list/listItems';

const keep = (phone: TestPhone, bytes = 8) =>
  phone.chat.photos.keep({ bytes: new Uint8Array(bytes), width: 4, height: 3 });

async function filesOn({ photoFolders: { unsent, fetched } }: TestPhone) {
  return Object.keys({ ...(await unsent.list()), ...(await fetched.list()) });
}

it('uploads a photo only once, though its ack is lost and the app restarts', async () => {
  const { server, phone, room, id } = await connectedPhone();
  server.loses = event => event.type === 'message.status';
  await phone.chat.outbox.send(id, { text: 'The lake', photo: await keep(phone) });
  await pass();
  server.loses = () => false;
  await phone.restart();
  await pass();
  expect(room.texts).toEqual(['The lake']);
  expect(server.requests.filter(request => request === photoEndpoints.upload)).toHaveLength(1);
});

it('sends no photo that is deleted during its upload, and keeps no file of it', async () => {
  const { server, phone, room, id } = await connectedPhone();
  server.answerDelayMs = 5 * SECOND_MS;
  await phone.chat.outbox.send(id, { text: 'Wrong one', photo: await keep(phone) });
  await phone.send(id, 'Next');
  await pass();
  expect(room.texts).toEqual([]);
  const [uploading] = phone.state.outbox;
  assert(uploading);
  phone.chat.outbox.discard(uploading);
  await pass(MINUTE_MS);
  expect(room.texts).toEqual(['Next']);
  expect(await filesOn(phone)).toEqual([]);
});

it('keeps a refused photo to retry, says why, and lets the rest pass', async () => {
  const { phone, room, id } = await connectedPhone({ photosOff: true });
  const lost = await keep(phone);
  await phone.photoFolders.unsent.remove(lost.id);
  for (const photo of [await keep(phone), await keep(phone, limits.photo.bytes + 1), lost]) {
    await phone.chat.outbox.send(id, { text: 'Look', photo });
  }
  await phone.send(id, 'Next');
  await pass(MINUTE_MS);
  const { outbox } = phone.state;
  expect(outbox.map(({ failure }) => failure)).toEqual([
    'photosOff',
    'photoTooLarge',
    'photoUnreadable',
  ]);

  room.facts.photosOff = false;
  assert(outbox[0]);
  await phone.chat.outbox.retry(outbox[0]);
  await pass();
  expect(room.texts).toEqual(['Next', 'Look']);
});

it('forgets a photo that the system took out of its cache, so that it loads again', async () => {
  const { phone, room } = await connectedPhone();
  const [evicted, spared] = [crypto.randomUUID(), crypto.randomUUID()];
  for (const id of [evicted, spared]) {
    room.say('Look', { photo: { id, width: 4, height: 3, thumbHash: '' } });
    await phone.photoFolders.fetched.write(id, new Uint8Array(8));
  }
  await pass(MINUTE_MS);
  await phone.restart();
  await pass();
  await phone.photoFolders.fetched.remove(evicted);
  await phone.chat.photos.forgetEvicted();
  expect(Object.keys(phone.chat.photos.state.getState().fetched)).toEqual([spared]);
});

it("keeps a draft's photo across a restart, and deletes one that a kill left behind", async () => {
  const { phone, id } = await connectedPhone();
  const photo = await keep(phone);
  phone.chat.drafts.set(id, { text: '', photos: [photo] });
  await pass(MINUTE_MS);
  await keep(phone);
  await phone.restart();
  await pass(MINUTE_MS);
  expect(await filesOn(phone)).toEqual([photo.id]);
});

it("keeps a draft's photos, and says so, when its conversation is erased", async () => {
  const { server, phone, id } = await connectedPhone();
  const photo = await keep(phone);
  phone.chat.drafts.set(id, { text: '', photos: [photo] });
  server.emit({ type: 'conversation.gone', conversationId: id, reason: 'removed' });
  await pass(SECOND_MS);
  expect(strandedItems(phone.state)).toMatchObject([{ id, text: UNCAPTIONED_TEXT }]);
  expect(await filesOn(phone)).toEqual([photo.id]);

  phone.chat.drafts.clear(id);
  await pass(MINUTE_MS);
  expect(await filesOn(phone)).toEqual([]);
});

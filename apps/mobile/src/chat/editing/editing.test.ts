import { MINUTE_MS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { createComposer } from '../composer/composerModel';

async function editingOffline() {
  const scene = await connectedPhone();
  const message = scene.room.say('At 7', { mine: true });
  await pass();
  scene.server.setReachable(false);
  const composer = () => createComposer(scene.phone.chat, scene.id);
  composer().type('My draft');
  composer().edit(message);
  composer().type('At 8');
  await pass(MINUTE_MS);
  await scene.phone.restart();
  async function reconnect() {
    scene.server.setReachable(true);
    await pass(MINUTE_MS);
  }
  return { ...scene, message, composer, reconnect };
}

it('keeps a refused edit as a failed message, which can be sent as a new one', async () => {
  const { phone, room, message, composer, reconnect } = await editingOffline();
  composer().send();
  expect(composer().getText()).toBe('My draft');
  room.change(message, { text: null, deleted: 'withdrawn' });
  await reconnect();

  expect(phone.state).toMatchObject({ changes: [], outbox: [{ text: 'At 8', failure: 'edit' }] });
  void phone.chat.outbox.retry(phone.state.outbox[0]);
  await pass();
  expect(room.messages.at(-1).text).toBe('At 8');
});

it('an edit can empty a caption, but not a message', async () => {
  const { phone, message, composer } = await editingOffline();
  composer().type(' ');
  composer().send();
  expect(composer().getEditedSeq()).toBe(message.seq);
  composer().edit({ ...message, photo: { id: message.id, width: 4, height: 3, thumbHash: '' } });
  composer().type(' ');
  composer().send();
  await pass();
  expect(phone.state.changes).toMatchObject([{ kind: 'edit', text: '' }]);
});

it('keeps an unfinished edit and the draft behind it when the conversation goes', async () => {
  const { phone, id } = await editingOffline();
  phone.chat.erase(id, 'removed');
  await pass();
  expect(phone.state.drafts[id].text).toBe('My draft\nAt 8');
});

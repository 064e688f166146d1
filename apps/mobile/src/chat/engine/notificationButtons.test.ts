import { SECOND_MS } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { peer } from '../../../../../test/chat/builders';
import { connectedPhone, pass } from '../../../../../test/chat/testPhone';
import { systemTimers } from '../../api/clock';
import { createSignal } from '../../api/signal';
import type { NotificationData } from '../../native/device';
import { actionsFor, obeyButtons } from './notificationButtons';

async function notifiedPhone() {
  const scene = await connectedPhone();
  const { chat } = scene.phone;
  const presses = createSignal<NotificationData>();
  const tray = new Map<string, string>();
  obeyButtons({
    chat,
    clock: systemTimers,
    notifications: {
      onPress: presses.subscribe,
      show: ({ id, title }) => Promise.resolve(void tray.set(id, title)),
      cancel: id => Promise.resolve(void tray.delete(id)),
    },
  });
  const message = scene.room.say('Dinner?');
  await pass();
  const conversation = () => chat.view.getState().conversations[scene.id]!;
  const alert = { reason: 'message', conversation: conversation(), message } as const;
  const press = (button: NotificationData) =>
    presses.emit({ ...actionsFor(alert).data, ...button });
  return { ...scene, alert, conversation, press, titles: () => [...tray.values()] };
}

it('Mark read reads, and neither it nor a blank reply sends anything', async () => {
  const { phone, id, conversation, press } = await notifiedPhone();
  press({});
  await pass();
  expect(conversation().unreadCount).toBe(1);
  press({ action: 'markRead' });
  await pass();
  expect(conversation().unreadCount).toBe(0);
  press({ action: 'reply', input: ' ' });
  await pass();
  expect(phone.bubbles(id)).toEqual(['Dinner?']);
});

it('a reply that cannot go out says so, until it has', async () => {
  const { phone, id, press, titles } = await notifiedPhone();
  press({ action: 'reply', input: 'Yes' });
  await pass(10 * SECOND_MS);
  expect(titles()).toEqual([]);

  phone.socket.setOnline(false);
  press({ action: 'reply', input: 'At eight' });
  await pass(10 * SECOND_MS);
  expect(titles()).toEqual(["Your reply hasn't been sent"]);

  phone.socket.setOnline(true);
  await pass(10 * SECOND_MS);
  expect(titles()).toEqual([]);
  expect(phone.bubbles(id)).toEqual(['Dinner?', 'Yes', 'At eight']);
});

it('a message that failed earlier is not taken for the reply', async () => {
  const { phone, id, press, titles } = await notifiedPhone();
  phone.chat.outbox.keepRefusedEdit(id, { text: 'Too late' });
  await pass(SECOND_MS);
  press({ action: 'reply', input: 'Yes' });
  await pass(10 * SECOND_MS);
  expect(titles()).toEqual([]);
});

it('a request has no buttons', async () => {
  const { alert } = await notifiedPhone();
  const conversation = { ...alert.conversation, request: { from: peer } };
  expect(actionsFor(alert).buttons).toMatchObject([{ title: 'Reply' }, { title: 'Mark read' }]);
  expect(actionsFor({ ...alert, conversation }).buttons).toBeUndefined();
});

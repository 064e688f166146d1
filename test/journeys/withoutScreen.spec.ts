import { tell } from '../server/calls';
import { directChat } from '../server/conversations';
import { expectAllReleased, expectHardware } from './steps/calls';
import { messageRow } from './steps/chat';
import { expect, test } from './support';

test('with no component mounted, the session receives a message, notifies and rings', async ({
  world,
}) => {
  const noor = await world.member('Noor Haddad');
  const sam = await world.member('Sam Rivera');
  const conversationId = await directChat(sam, noor);
  await sam.socket.say(conversationId, 'Ring me when you get here');
  const phone = await world.phone(sam, { appMounted: false });
  await phone.setInFront(false);
  const stored = () => expect.poll(async () => JSON.stringify(await phone.storage()));
  await stored().toContain('Ring me when you get here');

  await noor.socket.say(conversationId, 'At the gate');
  await phone
    .expectState('notifications')
    .toMatchObject([{ title: 'Noor Haddad', body: 'At the gate' }]);
  await stored().toContain('At the gate');

  await tell(noor.socket, { type: 'call.invite', conversationId, media: 'audio' });
  await expectHardware(phone).toMatchObject({ ringing: true, notice: 'incoming' });
  const { callId } = await noor.socket.next('call.ringing');
  await phone.page.evaluate(data => window.phone.device.notifications.press({ id: 'call', data }), {
    callId,
    action: 'decline',
  });
  await noor.socket.next('call.ended', ({ reason }) => reason === 'declined');
  await expectAllReleased(phone);

  await test.step('a notification pressed meanwhile opens its conversation once there is a screen', async () => {
    await phone.pressNotification('At the gate');
    await expect(phone.page.locator('#root')).toBeEmpty();
    await phone.mountApp();
    await expect(messageRow(phone.page, 'At the gate')).toBeVisible();
  });
});

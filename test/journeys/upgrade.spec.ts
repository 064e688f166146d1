import { Member } from '../../dev/town/member';
import { chatsOf, directChat, textsOf } from '../server/conversations';
import { oldPhone } from '../upgrade/firstRelease';
import { chatRow, composer, expectMessages, expectStatus, openChat } from './steps/chat';
import { callEntries, callScreen } from './steps/calls';
import { expectText, openNearby, press, pulseButton } from './steps/pulses';
import { expect, test } from './support';

test('a phone that 1.0.0 left offline opens whole, and then sends what was queued', async ({
  world,
  backend,
}) => {
  const { token, storage, writtenAt } = oldPhone;
  await backend.command('restoreFirstRelease');
  const clockSkewMs = Date.parse(writtenAt) - Date.now();
  const sam = await Member.connect(backend.serverUrl, token);
  const phone = await world.phone(sam, { storage, clockSkewMs, online: false });
  const { page } = phone;

  await expect(chatRow(page, 'Friday dinner')).toContainText('Table for three at eight');
  await openChat(page, 'Friday dinner');
  await expect(page.getByLabel(/^Ramen, 2 votes/)).toBeChecked();
  await press(phone, 'Back');
  await openChat(page, 'Plucky Koala');
  await expectText(phone, 'I will wear a red scarf');
  await expectText(phone, 'You both confirmed');
  await press(phone, 'Back');
  await openNearby(phone);
  await pulseButton(phone).click();
  await expectMessages(page, ['About twenty minutes', 'There is free water', 'Is it cash only?']);
  await phone
    .expectState('scheduled')
    .toMatchObject([{ body: 'Night market' }, { title: 'Taco truck queue' }]);
  await press(phone, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Appearance' })).toContainText('Light');

  await page.getByRole('tab', { name: 'Chats' }).click();
  await openChat(page, 'Noor Haddad');
  await expect(callEntries(phone)).toContainText('Video call');
  await expect(composer(page)).toHaveValue('And bring a coat');
  await expectText(phone, 'On my way');

  await phone.goOnline();
  await expectText(phone, 'Hereabouts now has terms of use');
  await phone.checkpoint('accept-terms');
  const caller = await Member.signUp(backend.serverUrl, '+447700900777', { displayName: 'Priya' });
  const conversationId = await directChat(caller, sam);
  caller.socket.send({ type: 'call.invite', conversationId, media: 'audio' });
  await expect(callScreen(phone)).toContainText('Priya');
  await press(phone, 'Decline');
  await press(phone, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  await press(phone, 'Back');
  await press(phone, 'Continue');
  await openChat(page, 'Noor Haddad');
  await expectStatus(page, 'On my way', 'Sent');
  const direct = (await chatsOf(sam)).find(({ peer }) => peer?.name === 'Noor Haddad')!;
  expect((await textsOf(sam, direct.id)).slice(1)).toEqual([
    'Two, for the café stage 🎟️',
    'On my way',
  ]);
});

import { blockEndpoints, meEndpoints } from '@hereabouts/contracts';
import {
  callEntries,
  callScreen,
  expectAllReleased,
  expectHardware,
  openChatWith,
} from './steps/calls';
import { chatRow, composer, openChat } from './steps/chat';
import { press } from './steps/controls';
import { expect, test } from './support';

test('acceptance check 8: an ignored video call is a missed call for both after 45 s', async ({
  world,
}) => {
  const priya = await world.phone('Priya Nair');
  const ben = await world.phone('Ben Okafor');
  await openChatWith(priya, ben.member);

  await press(priya.page, 'Video call');
  await expect(callScreen(priya)).toContainText('Ringing…');
  await expect(callScreen(ben)).toContainText('Incoming video call');
  await expectHardware(ben).toEqual({ open: [], ringing: true });
  await ben.checkpoint('call-incoming');
  await priya.checkpoint('call-ringing');

  // An ending is shown for a few seconds only, so it is watched for from the start.
  await Promise.all([expect(callScreen(priya)).toContainText('No answer'), world.advance(45_000)]);
  await expect(callEntries(priya)).toHaveText([/Missed video call/]);
  await expect(chatRow(ben.page, 'Priya Nair')).toContainText('Missed video call');
  await expect(ben.page.getByRole('img', { name: '1 unread' })).toBeVisible();
  await ben.expectState('notifications').toMatchObject([{ body: 'Missed video call' }]);
  for (const phone of [priya, ben]) await expectAllReleased(phone);

  await openChat(ben.page, 'Priya Nair');
  await expect(callEntries(ben)).toHaveText([/Missed video call/]);
  await press(ben.page, 'Call back');
  await Promise.all([
    expect(callScreen(ben)).toContainText('Call declined'),
    press(priya.page, 'Decline'),
  ]);
  await expect(callScreen(ben)).toBeHidden();
  await expect(callEntries(ben)).toHaveText([/Missed/, /Declined video call/]);
  await ben.checkpoint('call-log');
});

test('a call rings over an open sheet, and leaves typed text as it was', async ({ world }) => {
  const ana = await world.phone('Ana', { size: { width: 320, height: 568 } });
  const caller = await world.member('Maximiliana Wolfeschlegel-Steinhausen II');
  const conversationId = await openChatWith(ana, caller);
  await composer(ana.page).fill('Nearly th');
  await ana.page.getByTestId('message').getByText('Ring me').click();
  const sheet = ana.page.getByRole('dialog', { name: 'Message options' });
  await expect(sheet).toBeVisible();

  caller.socket.send({ type: 'call.invite', conversationId, media: 'video' });
  const { callId } = await caller.socket.next('call.ringing');
  await expect(callScreen(ana)).toBeVisible();
  await ana.checkpoint('call-incoming-small');
  await press(ana.page, 'Answer without video');
  await caller.socket.next('call.accepted');
  await expectHardware(ana).toMatchObject({ open: ['audio'], route: 'earpiece' });

  // The chat is open beneath the call, but nobody can read it there.
  const unseen = await caller.socket.say(conversationId, 'Sent during the call');
  await ana.expectState('notifications').toMatchObject([{ body: 'Sent during the call' }]);

  const signal = { kind: 'offer', round: 1, sdp: 'not a session description' } as const;
  caller.socket.send({ type: 'call.signal', callId, signal });
  await expect(callScreen(ana)).toContainText('Call failed');
  expect((await caller.socket.next('call.ended')).reason).toBe('failed');
  await expectAllReleased(ana);
  await ana.checkpoint('call-failed-small');
  await callScreen(ana).getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeVisible();
  await expect(composer(ana.page)).toHaveValue('Nearly th');
  await caller.socket.next('read', ({ seq }) => seq >= unseen.seq);
});

test('without the microphone, a network or their consent, nobody is rung', async ({ world }) => {
  const ana = await world.phone('Ana', { permissions: { microphone: 'undetermined' } });
  const ben = await world.member('Ben Okafor');
  await openChatWith(ana, ben);

  await press(ana.page, 'Voice call');
  await press(ana.page, 'Don’t allow');
  await expect(callScreen(ana)).toContainText('Microphone needed');
  await ana.checkpoint('call-microphone');
  await press(ana.page, 'Open Settings');
  await ana.page.getByRole('checkbox', { name: 'Microphone' }).check();
  await press(ana.page, 'Done');

  await ben.call(meEndpoints.update, { body: { messagePolicy: 'contacts' } });
  await ana.goOffline();
  await press(ana.page, 'Voice call');
  await expect(callScreen(ana)).toContainText('Check your connection');
  await ana.goOnline();
  await press(ana.page, 'Call again');
  await expect(callScreen(ana)).toContainText('only hears from their contacts');
  await press(ana.page, 'Close');
  await expect(ana.page.locator('[aria-modal]')).toHaveCount(0);

  await ben.call(blockEndpoints.create, { body: { userId: ana.member.id } });
  await press(ana.page, 'Video call');
  await expect(callScreen(ana)).toContainText("The call couldn't be connected.");
  await expectAllReleased(ana);
  expect(ben.socket.all('call.ringing')).toEqual([]);
});

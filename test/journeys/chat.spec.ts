import { DAY_MS, HOUR_MS, limits } from '@hereabouts/contracts';
import { directChat, groupChat, textsOf } from '../server/conversations';
import {
  chatRow,
  chooseFromMenu,
  composer,
  expectStatus,
  messageRow,
  openChat,
  send,
  sendButton,
} from './steps/chat';
import { answer, press } from './steps/controls';
import { expect, test } from './support';

test('acceptance check 3: a direct message arrives live with a badge of 1', async ({ world }) => {
  const ben = await world.phone('Ben Okafor');
  await expect(ben.page.getByText('No conversations yet')).toBeVisible();
  await ben.checkpoint('chats-empty');
  const anaMember = await world.member('Ana Silva');
  await directChat(anaMember, ben.member);
  const ana = await world.phone(anaMember);

  await openChat(ana.page, 'Ben Okafor');
  await send(ana.page, 'Are you at the gate?');
  await expect(chatRow(ben.page, 'Ana Silva')).toContainText('Are you at the gate?');
  await expect(chatRow(ben.page, 'Ana Silva').getByLabel('1 unread')).toBeVisible();
  await expectStatus(ana.page, 'Are you at the gate?', 'Sent');

  await openChat(ben.page, 'Ana Silva');
  // The sign goes by itself after a few seconds, so Ben types until it has been seen.
  await expect(async () => {
    await composer(ben.page).clear();
    await composer(ben.page).fill('Nearly');
    expect(await ana.page.getByRole('button', { name: 'typing…' }).isVisible()).toBe(true);
  }).toPass();
  await expectStatus(ana.page, 'Are you at the gate?', 'Read');

  await press(ben.page, 'Back');
  await expect(chatRow(ben.page, 'Ana Silva')).toContainText('Draft:Nearly');
  await expect(ben.page.getByLabel('unread')).toHaveCount(0);
  await openChat(ben.page, 'Ana Silva');
  await sendButton(ben.page).click();
  await expect(messageRow(ana.page, 'Nearly')).toBeVisible();
  await press(ben.page, 'Back');
  await expect(chatRow(ben.page, 'Ana Silva').getByLabel('Read', { exact: true })).toBeVisible();
});

test('acceptance check 4: messages queued offline outlast a reload, then send', async ({
  world,
}) => {
  const ben = await world.member('Ben Okafor');
  const ana = await world.phone('Ana Silva', { clockSkewMs: -2 * HOUR_MS });
  const id = await directChat(ben, ana.member);
  await ben.socket.say(id, 'Where are you?');
  await openChat(ana.page, 'Ben Okafor');
  await expect(messageRow(ana.page, 'Where are you?')).toBeVisible();

  await ana.goOffline();
  await send(ana.page, 'In the tunnel');
  await send(ana.page, 'Two minutes');
  await expectStatus(ana.page, 'Two minutes', 'Queued');
  await ana.openApp();
  await expect(chatRow(ana.page, 'Ben Okafor').getByLabel('Queued')).toBeVisible();
  await openChat(ana.page, 'Ben Okafor');
  await expect(messageRow(ana.page, 'Where are you?')).toBeVisible();
  await expectStatus(ana.page, 'In the tunnel', 'Queued');
  await ana.checkpoint('conversation-offline');

  await ana.goOnline();
  await expectStatus(ana.page, 'In the tunnel', 'Sent');
  await expectStatus(ana.page, 'Two minutes', 'Sent');
  expect(await textsOf(ben, id)).toEqual(['Where are you?', 'In the tunnel', 'Two minutes']);

  await ana.goOffline();
  await send(ana.page, 'Lost in the hills');
  await expectStatus(ana.page, 'Lost in the hills', 'Queued');
  await ana.advanceClock(DAY_MS);
  await expectStatus(ana.page, 'Lost in the hills', 'Failed');
  await ana.goOnline();
  await press(ana.page, 'Back');
  await ben.socket.say(id, 'Still there?');
  await expect(chatRow(ana.page, 'Ben Okafor').getByLabel('1 unread')).toBeVisible();
  await expect(chatRow(ana.page, 'Ben Okafor').getByLabel('Not sent')).toBeVisible();
  await openChat(ana.page, 'Ben Okafor');
  await press(ana.page, 'Retry');
  await expectStatus(ana.page, 'Lost in the hills', 'Sent');
});

test("acceptance check 12: a blocked person's message is rejected unseen", async ({ world }) => {
  const ana = await world.phone('Ana Silva');
  const ben = await world.phone('Ben Okafor');
  const id = await directChat(ben.member, ana.member);
  await ben.member.socket.say(id, 'Hey');

  await openChat(ana.page, 'Ben Okafor');
  await chooseFromMenu(ana.page, 'Hey', 'Block Ben Okafor');
  await answer(ana.page, 'Block');
  await expect(ana.page.getByText('You blocked Ben Okafor')).toBeVisible();

  await openChat(ben.page, 'Ana Silva');
  await send(ben.page, 'Answer me');
  await expect(messageRow(ben.page, 'Answer me')).toContainText("Couldn't be delivered");
  await expect(ben.page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
  await ben.checkpoint('conversation-refused');

  await press(ana.page, 'Unblock');
  await expect(composer(ana.page)).toBeVisible();
  await send(ben.page, 'Sorry');
  await expect(messageRow(ana.page, 'Sorry')).toBeVisible();
  expect(await ana.received()).not.toContain('Answer me');
  expect(await textsOf(ana.member, id)).toEqual(['Hey', 'Sorry']);
});

test('replying, reacting, copying and deleting', async ({ world }) => {
  const [noor, jonas] = [await world.member('Noor Haddad'), await world.member('Jonas Keller')];
  const sam = await world.phone('Sam Rivera');
  const { page } = sam;
  const id = await groupChat(noor, [jonas, sam.member], 'Friday dinner');
  await jonas.socket.say(id, 'Thai or pizza?');
  await openChat(page, 'Friday dinner');
  await expect(page.getByText('Noor Haddad created the group “Friday dinner”')).toBeVisible();

  await chooseFromMenu(page, 'Thai or pizza?', 'Copy');
  await sam.expectState('clipboard').toBe('Thai or pizza?');
  await expect(page.getByRole('dialog')).toBeHidden();

  await messageRow(page, 'Thai or pizza?').getByText('Thai or pizza?').click({ delay: 700 });
  await sam.checkpoint('message-menu');
  const reaction = await sam.holdRequest(/reaction/);
  await answer(page, 'React with 👍');
  await expect(page.getByRole('checkbox', { name: '👍 1' })).toBeChecked();
  await reaction.letThrough();
  const { message: liked } = await jonas.socket.next('message.updated');
  expect(liked.reactions).toEqual([{ emoji: '👍', count: 1, mine: false }]);
  await page.getByRole('checkbox', { name: '👍 1' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await page.getByRole('button', { name: 'Show options' }).press('Enter');
  await answer(page, 'Reply');
  await expect(page.getByText('Replying to Jonas Keller')).toBeVisible();
  await expect(composer(page)).toBeFocused();
  await send(page, 'Pizza');
  const reply = await jonas.socket.next('message.new', ({ message }) => message.text === 'Pizza');
  expect(reply.message.quote?.text).toBe('Thai or pizza?');
  await expectStatus(page, 'Pizza', 'Sent');
  await expect(messageRow(page, 'Pizza')).toContainText('Thai or pizza?');

  await chooseFromMenu(page, 'Pizza', 'Delete');
  await expect(page.getByText('Delete this message?')).toBeVisible();
  await answer(page, 'Delete');
  await expect(messageRow(page, 'This message was deleted')).toBeVisible();
  expect(await textsOf(jonas, id)).toEqual(['Thai or pizza?']);
});

test('notifications are asked for at the first message, and open their chat once', async ({
  world,
}) => {
  const [ben, noor] = [await world.member('Ben Okafor'), await world.member('Noor Haddad')];
  const ana = await world.phone('Ana Silva', { permissions: { notifications: 'undetermined' } });
  const withBen = await directChat(ben, ana.member);
  await ben.socket.say(withBen, 'Morning');
  await ana.page.getByRole('button', { name: 'Allow', exact: true }).click();
  await openChat(ana.page, 'Ben Okafor');

  await ben.socket.say(withBen, 'On screen already');
  await noor.socket.say(await directChat(noor, ana.member), 'Coffee?');
  await ana.expectState('notifications').toMatchObject([{ title: 'Noor Haddad', body: 'Coffee?' }]);
  await ana.pressNotification('Coffee?');
  await expect(ana.page.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
  await expect(messageRow(ana.page, 'Coffee?')).toBeVisible();
  await ana.expectState('notifications').toEqual([]);

  const group = await groupChat(ben, [ana.member, noor], 'Picnic');
  await ana.pressNotification('created the group');
  await expect(ana.page.getByRole('heading', { name: 'Picnic' })).toBeVisible();
  await composer(ana.page).fill('I can bring bread');
  await press(ana.page, 'Info');
  await expect(ana.page.getByRole('button', { name: /^Alerts/ })).toBeVisible();
  await noor.socket.say(group, 'Who brings what?');
  await ana.pressNotification('Who brings what?');
  await sendButton(ana.page).click();
  await composer(ana.page).fill('And cheese');
  await press(ana.page, 'Back');
  await expect(chatRow(ana.page, 'Picnic')).toContainText('Draft:And cheese');
  await expect.poll(() => textsOf(ben, group)).toEqual(['Who brings what?', 'I can bring bread']);
});

test('text stays text, within its limit, and only web links open', async ({ world }) => {
  const ben = await world.member('Ben Okafor');
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const id = await directChat(ben, ana.member);
  const markup = '<b>100%</b> _ {{name}} $t(x)';
  await ben.socket.say(id, 'שלום Ana!');
  await ben.socket.say(id, 'Menu (example.com/menu), not ftp://example.com');
  await ben.socket.say(id, markup);
  await expect(chatRow(page, 'Ben Okafor')).toContainText(markup);

  await openChat(page, 'Ben Okafor');
  await expect(messageRow(page, markup)).toBeVisible();
  await expect(page.getByText('שלום Ana!')).toHaveCSS('direction', 'rtl');
  await press(page, 'Accept');
  await page.getByTestId('messages').getByRole('link').click();
  await ana.expectState('openedUrls').toEqual(['https://example.com/menu']);

  // As little room as an open keyboard leaves.
  await page.setViewportSize({ width: 320, height: 260 });
  await expect(messageRow(page, markup)).toBeInViewport({ ratio: 0.9 });

  const fullLength = '🎉'.repeat(limits.message.length);
  await composer(page).fill(' \n ');
  await expect(sendButton(page)).toBeDisabled();
  await composer(page).fill(`${fullLength}🎉`);
  await expect(page.getByText('Too long · 4,001 / 4,000')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await send(page, fullLength);
  await ben.socket.next('message.new', ({ message }) => message.text === fullLength);
});

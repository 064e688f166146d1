import { conversationEndpoints, editEndpoints, pinEndpoints } from '@hereabouts/contracts';
import { accept, chatOf, directChat, groupChat, textsOf } from '../server/conversations';
import {
  chatRow,
  chooseFromMenu,
  composer,
  expectRows,
  expectStatus,
  messageRow,
  openChat,
  send,
} from './steps/chat';
import { press } from './steps/controls';
import { expect, test } from './support';

test('six friends on a trip edit, pin, see who has read, and tidy their chats', async ({
  world,
}) => {
  const names = ['Ben Okafor', 'Noor Haddad', 'Cy Tanaka', 'Dee Walsh', 'Eli Novak'];
  const friends = await Promise.all(names.map(name => world.member(name)));
  const [ben, noor] = friends;
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const direct = await directChat(ana.member, noor);
  const guests = [ana.member, ...friends.slice(1)];
  const id = await groupChat(ben, guests, 'Lake weekend');
  await Promise.all(guests.map(guest => accept(guest, id)));
  const mine = () => chatOf(ana.member, id);

  await test.step('an edit reaches a phone that was offline: its notification, quote and pin', async () => {
    await openChat(page, 'Lake weekend');
    await press(page, 'Back');
    const { seq } = await ben.socket.say(id, 'Train leaves at 8');
    const notified = text => [expect.objectContaining({ body: `Ben: ${text}` })];
    await ana.expectState('notifications').toEqual(notified('Train leaves at 8'));
    await ana.member.socket.say(id, 'So early', { replyToSeq: seq });
    await expect(chatRow(page, 'So early')).toBeVisible();

    await ana.goOffline();
    const edit = text => ben.call(editEndpoints.edit, { params: { id, seq }, body: { text } });
    await edit('Train leaves at 9');
    await ana.goOnline();
    await ana.expectState('notifications').toEqual(notified('Train leaves at 9'));
    await openChat(page, 'Lake weekend');
    await expect(messageRow(page, 'So early')).toContainText(/edited.*Train leaves at 9/);

    await ben.call(pinEndpoints.add, { params: { id, seq } });
    await edit('Train leaves at 9:15');
    await press(page, 'Pinned: Train leaves at 9:15');
    await ana.checkpoint('group-pins');
    await page.getByRole('dialog').getByText('Train leaves at 9:15').click();
  });

  await test.step('a message is read once everyone has read it', async () => {
    await send(page, 'I have the tickest');
    await expectStatus(page, 'I have the tickest', 'Sent');
    const body = { seq: (await mine()).lastMessage.seq };
    const read = friend => friend.call(conversationEndpoints.read, { params: { id }, body });
    await Promise.all([ben, noor].map(read));
    await chooseFromMenu(page, 'I have the tickest', 'Read by');
    await expect(page.getByRole('dialog', { name: 'Read by' })).toContainText(
      /2 of 5.*Ben.*Noor.*Not yet.*Cy/
    );
    await ana.checkpoint('read-by');
    await page.keyboard.press('Escape');
    await expectStatus(page, 'I have the tickest', 'Sent');
    await Promise.all(friends.map(read));
    await expectStatus(page, 'I have the tickest', 'Read');
  });

  await test.step('my edit waits out a restart without signal, and spares my draft', async () => {
    await noor.socket.say(id, 'The cabin is on +44 20 7946 0958');
    await expect(page.getByRole('link', { name: '+44 20 7946 0958' })).toBeVisible();
    await composer(page).fill('Who brings');
    await ana.goOffline();
    await chooseFromMenu(page, 'I have the tickest', 'Edit');
    await expect(composer(page)).toHaveValue('I have the tickest');
    await composer(page).fill('I have the tickets');
    await ana.checkpoint('editing');
    await press(page, 'Save edit');
    await expect(composer(page)).toHaveValue('Who brings');
    await expectStatus(page, 'I have the tickets', 'Queued');
    await ana.openApp();
  });

  await test.step('a long press arranges Chats, also offline', async () => {
    async function arrange(title, action) {
      await chatRow(page, title).click({ delay: 700 });
      await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
    }
    await arrange('Noor Haddad', 'Pin to top');
    await expectRows(page.getByRole('button', { name: /Noor Haddad|Lake weekend/ }), [
      'Noor Haddad',
      'Lake weekend',
    ]);
    await arrange('Lake weekend', 'Archive');
    await expect(chatRow(page, 'Lake weekend')).toBeHidden();
    await page.getByRole('button', { name: 'Chat options' }).press('Enter');
    await ana.checkpoint('chat-options');
    await press(page, 'Mark as unread');
    await ana.goOnline();
    await expect
      .poll(() => chatOf(ana.member, direct))
      .toMatchObject({ pinned: true, markedUnread: true });
    await expect.poll(() => textsOf(ben, id)).toContain('I have the tickets');
    await ana.checkpoint('chats-arranged');

    await page.getByRole('button', { name: 'Archived 1' }).click();
    await expect(chatRow(page, 'Lake weekend')).toBeVisible();
    await ben.socket.say(id, 'Home safe');
    await expect(page.getByText('Nothing archived')).toBeVisible();
    await press(page, 'Back');
    await openChat(page, 'Noor Haddad');
    await expect.poll(() => chatOf(ana.member, direct)).not.toHaveProperty('markedUnread');
  });

  await test.step('a search that finds nobody offers to invite them', async () => {
    await press(page, 'Back');
    await press(page, 'New chat');
    await page.getByRole('textbox', { name: 'Search' }).fill('Zbigniew');
    await press(page, 'Invite to Hereabouts');
    await ana.expectState('shares').toEqual([expect.stringMatching(/my number: \+\d+$/)]);
  });
});

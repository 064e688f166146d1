import { DAY_MS, groupEndpoints, meEndpoints } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { chatOf, directChat, groupChat } from '../server/conversations';
import { chatRow, openChat } from './steps/chat';
import { answer, expectShown, press } from './steps/controls';
import { expect, test } from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('a stranger writes, calls and adds me to a group, and each time I decide', async ({
  world,
}) => {
  const [sam, kit] = [await world.member('Sam Weller'), await world.member('Kit Lane')];
  const me = await world.phone('Ana Silva');
  const { page } = me;

  await test.step('a group that I leave takes me back only when I accept', async () => {
    const params = { id: await groupChat(sam, [me.member, kit]) };
    await openChat(page, 'Friday dinner');
    await press(page, 'Leave');
    await answer(page, 'Leave');
    await sam.call(groupEndpoints.add, { params, body: { userIds: [me.member.id] } });
    await expectShown(page, 'Go back to Friday dinner?');
    await expectShown(page, 'No conversations yet');
    // The card must go without the list being fetched again.
    await page.route(/invitations$/, route => route.abort());
    await press(page, 'Accept');
    await expectShown(page, 'You came back');
    await press(page, /^Back$/);
    await expect(chatRow(page, 'Friday dinner')).toBeVisible();
    await expect(page.getByText('Go back to Friday dinner?')).toHaveCount(0);
  });

  const conversationId = await directChat(sam, me.member);
  await test.step('the call rings, marked', async () => {
    sam.socket.send({ type: 'call.invite', conversationId, media: 'audio' });
    await expectShown(page, 'Not in your contacts');
    await expect(page.getByRole('tab')).toHaveCount(0);
    await press(page, 'Decline');
  });

  await test.step('the link is closed, and my reading private, until I accept', async () => {
    const { seq } = await sam.socket.say(conversationId, 'Hi! Tickets are at example.org/tickets');
    await openChat(page, 'Sam Weller');
    await expectShown(page, 'Do you know Sam?');
    await expect.poll(() => chatOf(me.member, conversationId)).toMatchObject({ lastReadSeq: seq });
    expect(await chatOf(sam, conversationId)).toMatchObject({ othersReadSeq: 0 });
    await expect(page.getByRole('link')).toHaveCount(0);
    await me.checkpoint('first-message');
    await press(page, 'Accept');
    await expect(page.getByRole('link', { name: 'example.org/tickets' })).toBeVisible();
    await expect(page.getByText('Not in your contacts')).toBeHidden();
    expect(await chatOf(sam, conversationId)).toMatchObject({ othersReadSeq: seq });
  });
});

test('an account stays its owner’s through a recycled number and a lost phone', async ({
  world,
}) => {
  const [ana, ben] = [await world.member('Ana Silva'), await world.member('Ben Okafor')];
  await ana.socket.say(await directChat(ana, ben), 'The key is under the mat');
  const { phone: oldNumber } = await ana.call(meEndpoints.get);
  const { phone: newNumber } = (await world.member('Long Gone')).me;
  await world.advance(365 * DAY_MS);
  const other = await world.freshPhone();

  async function enterCode(page: Page, number: string) {
    await expect(page.getByText(new RegExp(`code to .*${number.slice(-6)}\\.$`))).toBeVisible();
    await field(page, '6-digit code').fill(await world.codeFor(number));
  }

  async function signInOnOther(number: string) {
    await field(other.page, 'Your phone number').fill(number);
    await press(other.page, 'Send code');
    await enterCode(other.page, number);
  }

  await test.step("the number's new owner cannot answer, and starts afresh", async () => {
    await signInOnOther(oldNumber);
    await field(other.page, 'Someone you wrote to').fill('Mum');
    await press(other.page, 'Open my account');
    await expectShown(other.page, "That doesn't match");
    await other.checkpoint('dormant-account');
    await press(other.page, 'Start afresh');
    await answer(other.page, 'Start afresh');
    await field(other.page, 'Your name').fill('Noor Haddad');
    await press(other.page, 'Continue');
    await expectShown(other.page, 'No conversations yet');
    expect(await other.received()).not.toMatch(/Ana Silva|Ben Okafor|under the mat/);
  });

  await test.step('deleting an account says so, even if the answer is lost', async () => {
    await other.page.getByRole('tab', { name: 'Settings' }).click();
    await press(other.page, 'Delete account');
    await press(other.page, 'Delete my account');
    await other.loseAnswer(/^DELETE \/me$/);
    await answer(other.page, 'Delete');
    await expectShown(other.page, 'Your account has been deleted');
  });

  const mine = await world.phone(ana, { permissions: { notifications: 'granted' } });
  const { page } = mine;
  await test.step('the phone that is still signed in is asked for a new number', async () => {
    await expectShown(page, 'Your account needs a new number');
    await press(page, 'Add a number');
    await field(page, 'Your new number').fill(oldNumber);
    await press(page, 'Send code');
    await enterCode(page, oldNumber);
    await expect(chatRow(page, 'Ben Okafor')).toBeVisible();
    await expect(page.getByText('Your account needs a new number')).toHaveCount(0);
  });

  await test.step('changing it takes both codes, and asks again for a wrong one', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await press(page, 'Change number');
    await field(page, 'Your new number').fill(newNumber);
    await press(page, 'Send code');
    await expectShown(page, 'Confirm your current number');
    const wrong = (await world.codeFor(oldNumber)) === '000000' ? '111111' : '000000';
    await field(page, '6-digit code').fill(wrong);
    await enterCode(page, newNumber);
    await expectShown(page, 'The code for your current number is wrong');
    await enterCode(page, oldNumber);
    await expectShown(page, 'This number has another account');
    await mine.checkpoint('take-over');
    await answer(page, 'Take number');
    await expectShown(page, 'Your number is now +44 7700 900503');
  });

  await test.step('my data downloads as a file', async () => {
    await press(page, 'Export my data');
    await press(page, 'Download my data');
    await mine.expectState('openedUrls').toHaveLength(1);
    const file = await page.request.get((await mine.state()).openedUrls[0]);
    expect(await file.text()).toContain('messages.json');
    await press(page, /^Back$/);
    await page.getByRole('tab', { name: 'Chats' }).click();
  });

  await test.step('a sign-in made while I was offline is announced, and I end it', async () => {
    await mine.goOffline();
    await signInOnOther(newNumber);
    await expect.poll(async () => JSON.stringify(await other.storage())).toContain('under the mat');
    await mine.goOnline();
    await expectShown(page, 'Was this you?');
    await mine.checkpoint('new-sign-in');
    await mine.pressNotification('New sign-in');
    await expectShown(page, 'Last used');
    await mine.checkpoint('devices');
    await press(page, 'Sign out Preview phone');
    await answer(page, 'Sign out');
    await expectShown(other.page, 'signed out from another of your devices');
    await other.expectState('token').toBeNull();
    expect(JSON.stringify(await other.storage())).not.toMatch(/Ben Okafor|under the mat/);
    await expectShown(page, "You aren't signed in anywhere else");
  });
});

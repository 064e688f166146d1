import { blockEndpoints, conversationEndpoints, meEndpoints } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { answer, press } from './steps/controls';
import { expect, test, type MemberPhone, type World } from './support';

const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();
const saved = ({ member }: MemberPhone) => expect.poll(() => member.call(meEndpoints.get));

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /(Add|Change) photo/);
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Ana's phone, holding a chat with Ben and a notification of his reply. */
async function phoneInUse(world: World) {
  const [ana, ben] = [await world.phone('Ana'), await world.member('Ben')];
  const { id } = await ben.call(conversationEndpoints.create, {
    body: { userIds: [ana.member.id] },
  });
  await ana.member.socket.say(id, 'Where are you?');
  await expect(ana.page.getByText('Where are you?')).toBeVisible();
  await ben.socket.say(id, 'By the gate');
  await ana.expectState('notifications').toHaveLength(1);
  await expect.poll(async () => JSON.stringify(await ana.storage())).toContain('By the gate');
  await openSettings(ana.page);
  return { ana, ben };
}

async function expectWiped(phone: MemberPhone) {
  await expect(phone.page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await phone.storage()).toEqual({});
  expect(await phone.state()).toMatchObject({ token: null, notifications: [] });
  await expect(phone.member.call(meEndpoints.get)).rejects.toThrow(/unauthorized/);
}

test('a profile gets a new name and a photo only on Save, and a file that is no picture is refused', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  const { page } = ana;
  await openSettings(page);
  await press(page, 'Edit profile, Ana');

  await choosePhoto(page, Buffer.from('A shopping list'));
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText("That file isn't a picture");
  await choosePhoto(page, await page.screenshot());
  await expect(page.getByRole('alert')).toBeHidden();

  const name = page.getByRole('textbox', { name: 'Your name' });
  await name.fill('a'.repeat(41));
  await expect(page.getByRole('alert')).toContainText('Use 40 characters or fewer.');
  await name.fill('Ana {{name}} $t(save) <b>');
  await press(page, 'Back');
  await answer(page, 'Keep editing');
  await ana.checkpoint('edit-profile');
  await press(page, 'Save');
  await press(page, 'Edit profile, Ana {{name}} $t(save) <b>');
  await expect(page.locator('img[src*="/avatars/"]').last()).not.toHaveJSProperty(
    'naturalWidth',
    0
  );

  await press(page, 'Remove photo');
  await press(page, 'Back');
  await answer(page, 'Discard');
  await saved(ana).toMatchObject({ avatarUrl: expect.any(String) });

  await press(page, 'Edit profile');
  await press(page, 'Remove photo');
  await press(page, /^Save$/);
  await saved(ana).toMatchObject({ displayName: 'Ana {{name}} $t(save) <b>', avatarUrl: null });
});

test('every row of Settings does what it says', async ({ world }) => {
  const [member, ben] = [await world.member('Sam Rivera'), await world.member('Ben')];
  await member.call(blockEndpoints.create, { body: { userId: ben.id } });
  const sam = await world.phone(member, { permissions: { notifications: 'undetermined' } });
  const { page } = sam;
  await openSettings(page);
  await sam.checkpoint('settings');

  await test.step('visibility and alias', async () => {
    await press(page, 'Pulse visibility');
    await press(page, 'Shuffle alias');
    await saved(sam).not.toMatchObject({ pulseAlias: member.me.pulseAlias });
    await page.getByRole('radio', { name: 'Sam Rivera' }).click();
    await answer(page, 'Close');
    await expect(page.getByText('Your name shows in pulses')).toBeVisible();
    await saved(sam).toMatchObject({ pulseVisibility: 'named' });
  });

  await test.step('who can message me', async () => {
    await press(page, 'Who can message me');
    await page.getByRole('radio', { name: 'Contacts only' }).click();
    await answer(page, 'Close');
    await saved(sam).toMatchObject({ messagePolicy: 'contacts' });
  });

  await test.step('notifications', async () => {
    await press(page, 'Notifications Off');
    await page.getByRole('switch', { name: 'Show notifications' }).click();
    await sam.setPermission('notifications', 'granted');
    await answer(page, 'Close');
    await expect(page.getByRole('button', { name: 'Notifications On' })).toBeVisible();
  });

  await test.step('rules, privacy and contact', async () => {
    await press(page, 'Community rules');
    await expect(page.getByText('Let people stay anonymous.')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Your privacy');
    await expect(page.getByText('Messages are not end-to-end encrypted')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Contact us');
    await press(page, 'Write an email');
    await sam.expectState('openedUrls').toEqual([expect.stringMatching(/^mailto:/)]);
    await answer(page, 'Close');
  });

  await test.step('appearance, which outlasts a restart', async () => {
    await press(page, 'Appearance');
    await page.getByRole('radio', { name: 'Light' }).click();
    await sam.openApp();
    await openSettings(page);
    const title = page.getByRole('heading', { name: 'Settings' });
    await expect(title).toHaveCSS('color', 'rgb(18, 28, 36)');
  });

  await test.step('location sharing, which moves back if it cannot be saved', async () => {
    const sharing = page.getByRole('switch', { name: 'Location sharing' });
    await sam.goOffline();
    await sharing.click();
    await expect(page.getByRole('alert')).toContainText("Can't connect");
    await expect(sharing).toBeChecked();
    await sam.goOnline();
    await sharing.click();
    await saved(sam).toMatchObject({ locationSharing: false });
  });

  await test.step('the blocked list', async () => {
    await press(page, 'Blocked 1');
    await press(page, 'Unblock Ben');
    await expect(page.getByText('Nobody is blocked')).toBeVisible();
    expect((await member.call(blockEndpoints.list)).items).toEqual([]);
  });
});

test('signing out ends the session and wipes the phone', async ({ world }) => {
  const { ana } = await phoneInUse(world);
  await press(ana.page, 'Sign out');
  await answer(ana.page, 'Sign out');
  await expectWiped(ana);
});

test('signing out offline wipes the phone, and ends the session once the server is in reach', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  await openSettings(ana.page);
  await ana.goOffline();
  await press(ana.page, 'Sign out');
  await answer(ana.page, 'Sign out');
  await ana.expectState('token').toBeNull();

  await ana.openApp();
  await ana.goOnline();
  await ana.expectState('retiredTokens').toEqual([]);
  await expectWiped(ana);
});

test('deleting an account wipes the phone and leaves "Deleted user" behind', async ({ world }) => {
  const { ana, ben } = await phoneInUse(world);
  await press(ana.page, 'Delete account');
  await ana.checkpoint('delete-account');
  await press(ana.page, 'Delete my account');
  await answer(ana.page, 'Delete');
  await expect(ana.page.getByText('Your account has been deleted')).toBeVisible();
  await expectWiped(ana);

  const { page } = await world.phone(ben);
  await press(page, 'Deleted user');
  await expect(page.getByText('Where are you?')).toBeVisible();
  await expect(page.getByText('This account was deleted')).toBeVisible();
});

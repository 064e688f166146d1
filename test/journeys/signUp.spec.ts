import { authEndpoints, HOUR_MS, limits, MINUTE_MS } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

const NUMBER = '+447400123456';

const numberField = (page: Page) => page.getByRole('textbox', { name: 'Your phone number' });
const codeField = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });

async function sendCode(page: Page, typed: string) {
  await numberField(page).fill(typed);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('acceptance check 1: a new user signs up and finds Chats empty', async ({ world }) => {
  const phone = await world.freshPhone({ region: 'US' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Country: United States +1' }).click();
  await page.getByLabel('Search by name or code').fill('united');
  await phone.checkpoint('country-picker');
  await page.getByRole('button', { name: 'United Kingdom +44' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.checkpoint('welcome');

  await sendCode(page, '07400 123456');
  await expect(page.getByText('We sent a 6-digit code to +44 7400 123456.')).toBeVisible();
  await expect(page.getByText(/^Resend code in (1:00|0:\d\d)$/)).toBeVisible();
  await codeField(page).fill(`Your Hereabouts code is ${await world.codeFor(NUMBER)}.`);

  await expect(page.getByRole('radio', { name: 'Anonymous alias' })).toBeChecked();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Sam   Rivera ');
  await expect(page.getByText('Meet in public')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('By continuing')).toBeInViewport({ ratio: 1 });
  await phone.checkpoint('profile-setup');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await test.step('the session survives a restart, even offline', async () => {
    await phone.goOffline();
    await phone.openApp();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('button', { name: 'Edit profile, Sam Rivera' })).toBeVisible();
  });
});

test('acceptance check 2: five wrong codes lock the input for ten minutes', async ({ world }) => {
  const phone = await world.freshPhone({ clockSkewMs: 2 * HOUR_MS });
  const { page } = phone;
  await sendCode(page, NUMBER);
  await expect(codeField(page)).toBeEditable();
  const wrong = (await world.codeFor(NUMBER)) === '000000' ? '111111' : '000000';

  for (let tries = 1; tries < limits.code.wrongTries; tries++) {
    await codeField(page).fill(wrong);
    await expect(codeField(page)).toHaveValue('');
    await expect(page.getByRole('alert')).toContainText("That code isn't right");
  }
  await codeField(page).fill(wrong);
  await expect(page.getByText(/^Try again in (10:00|9:\d\d)$/)).toBeVisible();
  await expect(codeField(page)).not.toBeEditable();
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeHidden();
  await phone.checkpoint('code-locked');

  await test.step('a restart and another spelling of the number meet the same lock', async () => {
    await world.advance(8 * MINUTE_MS);
    await phone.openApp();
    await sendCode(page, '+44 (0)7400 123456');
    await expect(page.getByText(/^Try again in (2:00|[01]:\d\d)$/)).toBeVisible();
    await expect(codeField(page)).not.toBeEditable();
  });

  await test.step('once it has run out, a new code works', async () => {
    await world.advance(2 * MINUTE_MS);
    await phone.advanceClock(2 * MINUTE_MS);
    await page.getByRole('button', { name: 'Resend code' }).click();
    await expect(page.getByText('A new code is on its way')).toBeVisible();
    await codeField(page).fill(await world.codeFor(NUMBER));
    await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  });
});

test('a returning member keeps their number through failures, and skips setup', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const phone = await world.freshPhone();
  const { page } = phone;

  await sendCode(page, '+44 77');
  await expect(page.getByRole('alert')).toContainText("doesn't look like a phone number");

  await phone.setReachable(false);
  await sendCode(page, ana.me.phone);
  await expect(page.getByRole('alert')).toContainText('try again');
  await expect(numberField(page)).toHaveValue(ana.me.phone);

  await phone.setReachable(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(codeField(page)).toBeEditable();
  await phone.setReachable(false);
  await codeField(page).fill(await world.codeFor(ana.me.phone));
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  await phone.setReachable(true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a missing digit, another spelling and a lost answer cost nobody their account', async ({
  world,
}) => {
  const phone = await world.freshPhone({ region: 'GB' });
  const { page } = phone;
  const sendAnyway = page.getByRole('button', { name: 'Send anyway' });

  await sendCode(page, '07700 90010');
  await expect(page.getByRole('alert')).toContainText('Check the digits');
  await expect(world.codeFor('+44770090010')).rejects.toMatchObject({ code: 'not_found' });
  await phone.checkpoint('welcome-check-digits');
  await sendAnyway.click();
  await expect(codeField(page)).toBeEditable();
  await page.getByRole('button', { name: 'Back' }).click();

  await test.step('a right code whose answer is lost works on a second try', async () => {
    await numberField(page).fill('+54 9');
    await expect(sendAnyway).toBeHidden();
    await sendCode(page, '+5491123456789');
    await expect(codeField(page)).toBeEditable();
    await phone.loseAnswer(/^POST \/auth\/verify$/);
    await codeField(page).fill(await world.codeFor('+5491123456789'));
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Sol');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByText('No conversations yet')).toBeVisible();
  });

  await test.step('the number as it is written at home opens the same account', async () => {
    const { page: second } = await world.freshPhone({ region: 'AR' });
    await sendCode(second, '11 2345 6789');
    await expect(codeField(second)).toBeEditable();
    await codeField(second).fill(await world.codeFor('+541123456789'));
    await second.getByRole('tab', { name: 'Settings' }).click();
    await expect(second.getByRole('button', { name: 'Edit profile, Sol' })).toBeVisible();
  });
});

test('a session that ends elsewhere returns the app to Welcome', async ({ world }) => {
  const ana = await world.phone('Ana');
  await expect(ana.page.getByText('No conversations yet')).toBeVisible();

  await ana.member.call(authEndpoints.signOut);

  await expect(numberField(ana.page)).toBeVisible();
  await ana.expectState('token').toBeNull();
});

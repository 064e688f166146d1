import { contactEndpoints, conversationEndpoints, hashPhone } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { chooseAlerts } from './steps/chat';
import { answer, press } from './steps/controls';
import { expect, test } from './support';

const search = (page: Page, text: string) =>
  page.getByLabel('Search by name or number').filter({ visible: true }).fill(text);

async function pick(page: Page, name: string) {
  await search(page, name);
  await page.getByRole('checkbox', { name }).click();
}

test('a member is found by name or number, then added, muted, reported and blocked', async ({
  world,
}) => {
  const zoe = await world.member('Zoë Müller');
  const ana = await world.phone('Ana');
  const { page } = ana;
  await page.getByRole('button', { name: 'New chat' }).first().click();

  await search(page, 'ZOE mul');
  await expect(page.getByRole('button', { name: /^Zoë Müller/ })).toBeVisible();
  await search(page, '%');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await search(page, zoe.me.phone.replace('+447700', '07700 '));
  await press(page, /^Zoë Müller/);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();

  await press(page, 'Info');
  await press(page, 'Add contact');
  await expect(page.getByText('In your contacts')).toBeVisible();
  await chooseAlerts(page, 'None');
  await expect
    .poll(() => ana.member.call(conversationEndpoints.list))
    .toMatchObject({ items: [{ muted: true }] });
  await ana.checkpoint('profile');
  await press(page, 'Remove contact');
  await expect.poll(() => ana.member.call(contactEndpoints.list)).toMatchObject({ items: [] });

  await press(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await ana.checkpoint('report');
  await answer(page, 'Send report');

  await press(page, /^Block$/);
  await answer(page, 'Block');
  await expect(page.getByText("You've blocked this person")).toBeVisible();
  await press(page, /^Unblock$/);
  await press(page, /^Message$/);
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('an untidy address book of over 5,000 is matched, and only hashes leave the phone', async ({
  world,
}) => {
  const [ben, cleo] = [await world.member('Ben Okafor'), await world.member('Cleo Marsh')];
  await world.member('Dev Stranger');
  const others = Array.from({ length: 5000 }, (_, index) => `+44${7_400_100_000 + index}`);
  const local = (phone: string) => phone.replace(/^\+44(\d{4})/, '0$1 ');
  const ana = await world.phone('Ana', {
    permissions: { contacts: 'denied' },
    contacts: [local(ben.me.phone), '', '999', ...others, others[0] ?? '', `${cleo.me.phone} x12`],
  });
  const { page } = ana;
  const sent: string[] = [];
  page.on('request', request => sent.push(`${request.url()} ${request.postData()}`));

  await page.getByRole('button', { name: 'New chat' }).first().click();
  await press(page, 'Find friends in my contacts');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await ana.checkpoint('contacts-denied');

  await ana.setPermission('contacts', 'granted');
  await press(page, 'Find friends in my contacts');
  await expect(page.getByText('2 of your contacts are here')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Ben|Cleo|Dev) / })).toHaveText([/Ben/, /Cleo/]);
  await ana.checkpoint('new-chat');

  await ana.goOffline();
  await search(page, 'cleo');
  await expect(page.getByText('Only the people saved on this phone are shown')).toBeVisible();
  await press(page, 'Profile of Cleo Marsh');
  await expect(page.getByText('In your contacts')).toBeVisible();

  const traffic = sent.join('\n');
  const hashes = /[0-9a-f]{64}/g;
  expect(traffic.match(hashes)).toEqual([ben.me.phone, ...others, cleo.me.phone].map(hashPhone));
  expect(traffic.replace(hashes, '')).not.toMatch(/74001\d{5}|7700\D*900\d{3}/);
});

test("a group's life: created, renamed, grown, trimmed and handed over", async ({ world }) => {
  const [ben, cleo] = [await world.member('Ben Okafor'), await world.member('Cleo Marsh')];
  const dev = await world.member('Dev Patel');
  await world.member('Eli Guarded', { messagePolicy: 'contacts' });
  const ana = await world.phone('Ana');
  const { page } = ana;
  const direct = await ben.call(conversationEndpoints.create, {
    body: { userIds: [ana.member.id] },
  });
  await ben.socket.say(direct.id, 'Shall we all eat on Friday?');
  await expect(page.getByText('Shall we all eat')).toBeVisible();

  await press(page, 'New chat');
  await press(page, 'New group');
  await page.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await pick(page, 'Cleo Marsh');
  await pick(page, 'Eli Guarded');
  await ana.checkpoint('new-group');
  await press(page, 'Next');
  await press(page, 'Create group');
  await expect(page.getByText('Give the group a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Dinner');
  await press(page, 'Create group');
  await expect(page.getByRole('alert')).toContainText(/Eli Guarded\W+can't be added/);
  await answer(page, 'Close');
  await press(page, 'Remove Eli Guarded');
  await press(page, 'Next');
  await answer(page, 'Create group');
  await expect(page.getByRole('heading', { name: 'Dinner' })).toBeVisible();

  await press(page, 'Info');
  await press(page, 'Rename group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Friday dinner');
  await answer(page, 'Save');

  await press(page, 'Add people');
  await search(page, 'Ben');
  await expect(page.getByRole('checkbox', { name: 'Ben Okafor' })).toBeDisabled();
  await pick(page, 'Dev Patel');
  await press(page, /^Add$/);
  await expect(page.getByText('Group · 4 people')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dev Patel' })).toBeVisible();
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await ana.checkpoint('group-info');

  await press(page, 'Cleo Marsh');
  await press(page, 'Remove from group');
  await answer(page, 'Remove');
  await expect(page.getByText('Group · 3 people')).toBeVisible();

  await press(page, 'Leave group');
  await answer(page, 'Leave');
  await expect(page.getByText('Shall we all eat')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Friday dinner' })).toBeHidden();

  const lists = await Promise.all(
    [ben, cleo, dev].map(who => who.call(conversationEndpoints.list))
  );
  expect(lists.map(({ items }) => items)).toMatchObject([
    [{ title: 'Friday dinner', role: 'admin', participantCount: 2 }, { kind: 'direct' }],
    [],
    [{ title: 'Friday dinner', role: 'member' }],
  ]);
});

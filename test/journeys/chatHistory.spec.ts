import { conversationEndpoints } from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { groupChat } from '../server/conversations';
import { messageRow, openChat, send } from './steps/chat';
import { press } from './steps/controls';
import { expect, test, type World } from './support';

/** The browser rounds each of the list's corrections to a pixel. A real jump is a line or more. */
const ROUNDING_PX = 3;

const line = (n: number) => `Line ${n}${'\nand more'.repeat(n % 4)}`;

/** Ana's phone, in a group of 130 messages of mixed height of which she has read some. */
async function longGroup(world: World, readLines: number) {
  const names = ['Ana Silva', 'Noor Haddad', 'Jonas Keller', 'Priya Nair', 'Ben Okafor'];
  const [member, noor, ...others] = await Promise.all(names.map(name => world.member(name)));
  if (!member || !noor) throw new Error('The cast is incomplete');
  const id = await groupChat(noor, [member, ...others], 'Festival crew');
  const seqs = [0];
  for (let n = 1; n <= 130; n += 1) {
    const speaker = others[Math.floor(n / 3) % 4] ?? noor;
    seqs.push((await speaker.socket.say(id, line(n))).seq);
  }
  const body = { seq: seqs[readLines] ?? 0 };
  await member.call(conversationEndpoints.read, { params: { id }, body });
  const ana = await world.phone(member);
  return { ana, page: ana.page, noor, id, seqs };
}

/** Where a row is, once it has stopped moving. */
async function restingTop(page: Page, text: string) {
  const row = await messageRow(page, text).elementHandle();
  await row?.waitForElementState('stable');
  return (await row?.boundingBox())?.y ?? NaN;
}

test('the row being read stays put as older pages load and messages arrive', async ({ world }) => {
  const { ana, page, noor, id } = await longGroup(world, 130);
  await openChat(page, 'Festival crew');
  await expect(messageRow(page, line(130))).toBeInViewport({ ratio: 0.9 });

  const olderPage = await ana.holdRequest(/cursor=/);
  const list = page.getByTestId('messages');
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByLabel('Loading earlier messages')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const top = await restingTop(page, line(84));
  const drift = async () => Math.abs((await restingTop(page, line(84))) - top);

  await olderPage.letThrough();
  await expect(page.getByLabel('Loading earlier messages')).not.toBeInViewport();
  await expect.poll(drift).toBeLessThanOrEqual(ROUNDING_PX);

  await noor.socket.say(id, 'Anyone?');
  await expect(page.getByLabel('1 unread message')).toBeVisible();
  expect(await drift()).toBeLessThanOrEqual(ROUNDING_PX);

  await press(page, 'Jump to latest');
  await expect(messageRow(page, 'Anyone?')).toBeInViewport({ ratio: 0.9 });
  await noor.socket.say(id, 'There you are');
  await expect(messageRow(page, 'There you are')).toBeInViewport({ ratio: 0.9 });
});

test('a chat opens at its first unread, and a quote leads back to its original', async ({
  world,
}) => {
  const { ana, page, noor, id, seqs } = await longGroup(world, 60);
  await noor.socket.say(id, 'About that', { replyToSeq: seqs[4] });
  await expect(page.getByLabel('71 unread')).toBeVisible();
  await openChat(page, 'Festival crew');
  await expect(page.getByText('71 unread messages')).toBeInViewport();
  await expect(messageRow(page, line(61))).toBeInViewport();
  await ana.checkpoint('conversation-unread');

  await send(page, 'Caught up');
  await expect(messageRow(page, 'Caught up')).toBeInViewport({ ratio: 0.9 });
  await press(page, 'Go to the original');
  await expect(messageRow(page, line(5))).toBeInViewport();

  const params = { id, personId: ana.member.id };
  await noor.call(conversationEndpoints.removeParticipant, { params });
  await expect(page.getByText('You were removed from this conversation')).toBeVisible();
  await ana.checkpoint('conversation-gone');
  await press(page, 'Go to Chats');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(JSON.stringify(await ana.storage())).not.toMatch(/Festival crew|Line/);
});

test('Chats keeps its place while a conversation is read', async ({ world }) => {
  const ana = await world.member('Ana Silva');
  const noor = await world.member('Noor Haddad');
  const ben = await world.member('Ben Okafor');
  for (let n = 10; n < 30; n += 1) {
    await noor.socket.say(await groupChat(noor, [ana, ben], `Group ${n}`), 'Hello');
  }
  const { page } = await world.phone(ana);
  const oldest = page.getByRole('button', { name: 'Group 10' });
  await page.getByText('Group 29').hover();
  await page.mouse.wheel(0, 1500);
  await expect(oldest).toBeInViewport();

  await openChat(page, 'Group 10');
  await expect(messageRow(page, 'Hello')).toBeVisible();
  await press(page, 'Back');
  await expect(oldest).not.toHaveAccessibleName(/unread/);
  await expect(oldest).toBeInViewport();
});

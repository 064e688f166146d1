import { conversationEndpoints, messageEndpoints } from '@hereabouts/contracts';
import type { Locator, Page } from '@playwright/test';
import { groupChat } from '../server/conversations';
import { joinPulse } from '../server/pulses';
import { chatRow, chooseFromMenu, expectMessages, messageRow, openChat, send } from './steps/chat';
import { press } from './steps/controls';
import { joinFromNearby, openNearby, startInTown } from './steps/pulses';
import { expect, test, TOWN_CENTRE, type World } from './support';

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

async function scrollUntil(page: Page, step: number, sought: Locator) {
  await page.getByTestId('messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(sought).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

/** Gathers, from now on, the requests whose address holds `part`. */
function requestsOf(page: Page, part: string) {
  const requests: string[] = [];
  page.on('request', request => {
    const path = /\/(conversations|pulses)\/.*/.exec(request.url())?.[0] ?? request.url();
    if (path.includes(part)) requests.push(`${request.method()} ${path}`);
  });
  return requests;
}

test('the row being read stays put as older pages load and messages arrive', async ({ world }) => {
  const { ana, page, noor, id } = await longGroup(world, 130);
  await openChat(page, 'Festival crew');
  await expect(messageRow(page, line(130))).toBeInViewport({ ratio: 0.9 });

  const olderPage = await ana.holdRequest(/cursor=/);
  await scrollUntil(page, -1500, page.getByLabel('Loading earlier messages'));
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
  await expect(page.getByLabel(/^6\d unread messages/)).toBeVisible();
  await ana.checkpoint('conversation-unread');

  await send(page, 'Caught up');
  await expect(messageRow(page, 'Caught up')).toBeInViewport({ ratio: 0.9 });
  await press(page, 'Go to the original');
  await expect(messageRow(page, line(5))).toBeInViewport();

  await test.step('Read more at the end keeps my place', async () => {
    const list = `To bring:${'\nsocks'.repeat(80)}`;
    await send(page, list);
    await expect(page.getByRole('button', { name: 'Read more' })).toBeInViewport();
    await ana.checkpoint('conversation-own-folded');
    await press(page, 'Read more');
    expect(await restingTop(page, list)).toBeGreaterThan(0);
  });

  const params = { id, personId: ana.member.id };
  await noor.call(conversationEndpoints.removeParticipant, { params });
  await expect(page.getByText('You were removed from this conversation')).toBeVisible();
  await ana.checkpoint('conversation-gone');
  await press(page, 'Go to Chats');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(JSON.stringify(await ana.storage())).not.toMatch(/Festival crew|Line/);
});

test('an old message opens with one request, stays live, and leads back to the newest', async ({
  world,
}) => {
  const { ana, page, noor, id, seqs } = await longGroup(world, 130);
  await openChat(page, 'Festival crew');
  await noor.socket.say(id, 'About that', { replyToSeq: seqs[9] });
  await expect(messageRow(page, 'About that')).toBeInViewport();
  const asked = requestsOf(page, `${id}/messages`);
  await press(page, 'Go to the original');
  await expect(messageRow(page, line(9))).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect(messageRow(page, line(9))).toBeInViewport({ ratio: 0.9 });
  await ana.checkpoint('conversation-old-message');
  expect(asked).toEqual([`GET /conversations/${id}/messages?around=${seqs[9]}`]);

  await noor.call(messageEndpoints.remove, { params: { id, seq: seqs[10] ?? 0 } });
  await expect(page.getByText('This message was deleted')).toBeInViewport();
  await noor.socket.say(id, `top${'\n'.repeat(3900)}bottom`);
  await noor.socket.say(id, `a${'\u0E4E'.repeat(100)} e${'\u0301'.repeat(100)} Tiếng Việt`);
  await expect(page.getByLabel('2 unread messages')).toBeVisible();

  await chooseFromMenu(page, line(12), 'Reply');
  await send(page, 'Better late');
  await expect(messageRow(page, 'Better late')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Read more' })).toBeInViewport();
  await ana.checkpoint('conversation-folded');

  await press(page, `: ${line(12)}`);
  await expect(messageRow(page, line(13))).toBeInViewport();
  const newerPage = await ana.holdRequest(/newerCursor=/);
  await scrollUntil(page, 1500, page.getByLabel('Loading later messages'));
  const top = await restingTop(page, line(32));
  await newerPage.letThrough();
  await expect(page.getByLabel('Loading later messages')).toBeHidden();
  expect(Math.abs((await restingTop(page, line(32))) - top)).toBeLessThanOrEqual(ROUNDING_PX);

  await scrollUntil(page, 1500, messageRow(page, 'Better late'));
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
  await noor.socket.say(id, 'Welcome back');
  await expect(messageRow(page, 'Welcome back')).toBeInViewport({ ratio: 0.9 });
});

test('a pulse is drawn from the one answer to joining it', async ({ world }) => {
  const noor = await world.member('Noor Haddad');
  const { id } = await startInTown(noor);
  const ben = await world.member('Ben Okafor');
  await joinPulse(ben, id, TOWN_CENTRE);
  for (let n = 1; n <= 24; n += 1) await (n % 2 ? noor : ben).socket.say(id, `Taco ${n}`);
  const ana = await world.phone('Ana Silva');
  await openNearby(ana);
  const asked = requestsOf(ana.page, id);

  await joinFromNearby(ana);
  await expect(messageRow(ana.page, 'Taco 24')).toBeInViewport();
  await noor.socket.say(id, 'Welcome');
  await expect(messageRow(ana.page, 'Welcome')).toBeInViewport();
  expect(asked.filter(request => !/peek|pins|tips/.test(request))).toEqual([
    `POST /pulses/${id}/join`,
  ]);

  await scrollUntil(ana.page, -1500, messageRow(ana.page, 'Taco 1'));
});

test('what only a newer app can show asks for an update, and the rest is drawn', async ({
  world,
}) => {
  const ana = await world.phone('Ana Silva');
  const { page } = ana;
  const noor = await world.member('Noor Haddad');
  const others = [ana.member, await world.member('Ben Okafor')];
  await ana.closeApp();
  await groupChat(noor, others, 'Announcements');
  const id = await groupChat(noor, others, 'Festival crew');
  for (const text of ['Look at this', 'A sticker']) await noor.socket.say(id, text);
  await page.route(/\/conversations/, async route => {
    const response = await route.fetch();
    if (response.status() === 304) return route.fulfill({ response });
    const json = JSON.parse(await response.text(), (_, value) => {
      if (value?.title === 'Announcements') return { ...value, kind: 'channel' };
      return value?.text === 'A sticker' ? { ...value, type: 'sticker' } : value;
    });
    await route.fulfill({ response, json });
  });
  await ana.openApp();

  const update = 'Update the app to see this';
  await expect(page.getByRole('button', { name: update })).toHaveCount(2);
  await openChat(page, 'Festival crew');
  await expectMessages(page, ['Look at this', update]);
  await press(page, 'Back');
  await chatRow(page, 'Announcements').click();
  await expect(page.getByRole('heading', { name: update })).toBeVisible();
  await ana.checkpoint('conversation-unknown');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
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

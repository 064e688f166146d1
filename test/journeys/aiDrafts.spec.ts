import {
  aiEndpoints,
  editEndpoints,
  HOUR_MS,
  meEndpoints,
  messageEndpoints,
} from '@hereabouts/contracts';
import type { Page } from '@playwright/test';
import { directChat, groupChat, historyOf, textsOf } from '../server/conversations';
import { pulseWith } from '../server/pulses';
import { chooseFromMenu, composer, messageRow, openChat, sendButton } from './steps/chat';
import { expect, test, type World } from './support';

/** Drafts show as they are written. Leaving before the answer is whole cancels it, and it is not kept. */
const expectAllWritten = (page: Page) =>
  expect(page.getByRole('button', { name: 'New suggestions' })).toBeVisible();

/** Sam has Priya's message open. */
async function receive(world: World, text: string) {
  const sam = await world.member('Sam Rivera');
  const priya = await world.member('Priya Nair');
  const id = await directChat(priya, sam);
  await priya.socket.say(id, text);
  const phone = await world.phone(sam);
  const { page } = phone;
  await openChat(page, 'Priya Nair');
  return {
    sam,
    priya,
    id,
    phone,
    page,
    panel: page.getByRole('group', { name: 'Suggested replies' }),
    drafts: page.getByTestId('draft'),
    field: composer(page),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),
    requestsLeft: async () => (await sam.call(aiEndpoints.quota)).remaining,
  };
}

test('acceptance check 10: a draft goes into the composer, and only Send sends it', async ({
  world,
}) => {
  const { priya, id, phone, panel, drafts, field, press, requestsLeft } = await receive(
    world,
    'I can order for you. Fish or mushroom?'
  );
  await expect(field).toBeVisible();
  expect(await requestsLeft()).toBe(30);

  await press('Suggest replies');
  await expect(drafts).toHaveText([/^Fish/, /^Mushroom/, /\?Ask/]);
  await expect(panel).toContainText(/Replies to Priya.*Fish or mushroom\?/);
  await phone.checkpoint('drafts');

  await drafts.first().click();
  await expect(field).toHaveValue('Fish please, thank you!');
  expect(await textsOf(priya, id)).toHaveLength(1);

  await field.press('End');
  await field.pressSequentially(' Extra lime');
  await press('Send');
  await expect.poll(() => textsOf(priya, id)).toContain('Fish please, thank you! Extra lime');
});

test('drafts can be steered, reopened for free, go stale, and rework my text', async ({
  world,
}) => {
  const { priya, id, phone, page, panel, drafts, field, press, requestsLeft } = await receive(
    world,
    'Want to grab some food?'
  );
  await press('Suggest replies');
  await expect(drafts).toHaveText([/Yes$/, /No$/, /Ask$/]);
  await panel.getByRole('checkbox', { name: 'Polite no' }).click();
  await expect(drafts).toHaveText([/No$/, /Later$/, /no thanks/]);
  await expectAllWritten(page);

  await press('Close suggestions');
  await press('Suggest replies');
  await expect(drafts).toHaveText([/I’ll pass/, /Later$/, /no thanks/]);
  expect(await requestsLeft()).toBe(28);
  await press('New suggestions');
  await expect(drafts.first()).toContainText('Sorry, not this time');

  await priya.socket.say(id, 'Thai or pizza?');
  await expect(panel).toContainText('New message');
  await phone.checkpoint('drafts-stale');
  expect(await requestsLeft()).toBe(27);
  await press('Update');
  await expect(drafts).toHaveText([/Thai/, /Pizza/, /Ask/]);

  await chooseFromMenu(page, 'Want to grab some food?', 'Suggest replies');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(drafts).toHaveCount(3);
  await priya.socket.say(id, 'Sushi or ramen?');
  await press('Update');
  await expect(panel).not.toContainText('New message');
  await expect(drafts).toHaveText([/Yes$/, /No$/, /Ask$/]);
  await drafts.first().click();
  await expect(page.getByText('Replying to Priya Nair')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 480 });
  await press('Suggest replies');
  await expect(panel.getByText('Want to grab some food?')).toBeInViewport({ ratio: 1 });

  await field.fill('blah '.repeat(60));
  await press('Suggest replies');
  await expect(page.getByText('Your text is too long to reword')).toBeVisible();

  await field.fill('running late');
  await press('Suggest replies');
  await expect(panel).toContainText('Ways to say');
  await drafts.first().click();
  await expect(field).toHaveValue('Running late, if that works for you');
  await phone.checkpoint('drafts-undo');
  await press('Back');
  await openChat(page, 'Priya Nair');
  await press('Undo');
  await expect(field).toHaveValue('running late');

  await test.step('an edited or deleted message is gone from suggestions that are opened again', async () => {
    await field.fill('');
    await press('Cancel reply');
    const { seq } = await priya.socket.say(id, 'Is my door code 4177?');
    await expect(messageRow(page, 'Is my door code 4177?')).toBeVisible();
    await press('Back');
    await openChat(page, 'Priya Nair');
    await press('Suggest replies');
    await expect(panel).toContainText('4177');
    const body = { text: 'Is my door code 4711?' };
    await priya.call(editEndpoints.edit, { params: { id, seq }, body });
    await expect(panel).toBeHidden();
    await press('Suggest replies');
    await expect(panel).toContainText('4711');
    await press('Close suggestions');
    await priya.call(messageEndpoints.remove, { params: { id, seq } });
    await expect(messageRow(page, 'This message was deleted')).toBeVisible();
    await press('Suggest replies');
    await expect(drafts).toHaveCount(3);
    await expect(panel).not.toContainText('4711');
    await field.fill('running late');
  });

  await press('Suggest replies');
  await phone.goOffline();
  await press('Send');
  await expect(panel).toBeHidden();
});

test('among many, a draft quotes its question, names its source, and never pays first', async ({
  world,
}) => {
  const [priya, ben] = [await world.member('Priya Nair'), await world.member('Ben Okafor')];
  const phone = await world.phone('Sam Rivera');
  const { page, member: sam } = phone;
  const id = await groupChat(priya, [sam, ben]);
  const { seq } = await priya.socket.say(id, 'Sam, can you book a table?');
  await ben.socket.say(id, 'The brass band has started');
  await openChat(page, 'Friday dinner');
  await expect(messageRow(page, 'The brass band has started')).toBeVisible();

  for (const choice of [0, 1]) {
    await page.getByRole('button', { name: 'Suggest replies' }).click();
    await expectAllWritten(page);
    await page.getByTestId('draft').nth(choice).click();
  }
  await sendButton(page).click();

  await expect.poll(async () => (await historyOf(priya, id)).at(-1)?.quote?.seq).toBe(seq);
  expect(await sam.call(aiEndpoints.quota)).toMatchObject({ remaining: 29 });

  const pulseId = await pulseWith(priya, [sam, ben]);
  await priya.socket.say(pulseId, 'Free water behind the big wheel');
  await ben.socket.say(pulseId, 'Where can I get water?');
  await page.getByRole('button', { name: 'Back' }).click();
  await openChat(page, 'Taco truck queue');
  await page.getByRole('button', { name: 'Suggest replies' }).click();
  const drafts = page.getByTestId('draft');
  await expect(drafts.first()).toContainText(/behind the big wheel.*From an earlier message by/);
  await phone.checkpoint('drafts-source');

  await priya.socket.say(pulseId, 'Spare ticket, pay me first?');
  await page.getByRole('button', { name: 'Update' }).click();
  await expect(drafts.first()).toContainText('I don’t send money');
  await phone.checkpoint('drafts-risk');
});

test('drafts that fail, are offline, off or over the limit say so and keep my text', async ({
  world,
}) => {
  const { sam, priya, id, phone, panel, drafts, field, press, requestsLeft } = await receive(
    world,
    'Are you there? #fail'
  );
  await field.fill('on my way');
  await press('Suggest replies');
  await expect(panel).toContainText('Suggestions unavailable');
  await phone.checkpoint('drafts-failed');
  expect(await requestsLeft()).toBe(30);

  await priya.socket.say(id, 'Hello?');
  await expect(messageRow(phone.page, 'Hello?')).toBeVisible();
  await phone.goOffline();
  await press('Try again');
  await expect(panel).toContainText("You're offline");
  await phone.goOnline();
  await expect(panel).toContainText("Couldn't connect");
  await press('Try again');
  await expect(drafts).toHaveCount(3);
  await expect(panel).not.toContainText('New message');

  await sam.call(meEndpoints.update, { body: { aiDrafts: false } });
  await press('New suggestions');
  await expect(panel).toContainText('Switched off in Settings');
  await phone.checkpoint('drafts-off');
  await press('Turn on');
  await expect(drafts).toHaveCount(3);

  const body = { conversationId: id };
  await Promise.all(Array.from({ length: 28 }, () => sam.call(aiEndpoints.drafts, { body })));
  await press('New suggestions');
  await expect(panel).toContainText(/AI limit reached, try later.*You can ask again at \d/);
  await phone.checkpoint('drafts-limit');
  await world.advance(HOUR_MS);
  await press('Try again');
  await expect(drafts).toHaveCount(3);
  await expect(field).toHaveValue('on my way');
});

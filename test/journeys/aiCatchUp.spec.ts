import { messageEndpoints } from '@hereabouts/contracts';
import { block, directChat, groupChat } from '../server/conversations';
import { composer, messageRow, openChat } from './steps/chat';
import { expect, test, type World } from './support';

const DINNER = [
  'Thai again, or that new pizza place?',
  'The pizza place is booked out, so I got us a table at the Thai for eight',
  'It is by the station',
  'Cash only',
  'Lena is coming too',
  'Sam, are you bringing Alex?',
];

/** Sam's phone on Chats, with unread messages from Priya and in a group. */
async function comeBack(world: World, fromPriya: string[], inGroup = DINNER) {
  const sam = await world.member('Sam Rivera');
  const priya = await world.member('Priya Nair');
  const jonas = await world.member('Jonas Keller');
  const directId = await directChat(priya, sam);
  for (const text of fromPriya) await priya.socket.say(directId, text);
  const groupId = await groupChat(jonas, [sam, priya], 'Friday dinner');
  for (const text of inGroup) await jonas.socket.say(groupId, text);
  const phone = await world.phone(sam);
  const { page } = phone;
  return {
    phone,
    page,
    priyaSays: (text: string) => priya.socket.say(directId, text),
    priyaDeletes: (seq: number) =>
      priya.call(messageEndpoints.remove, { params: { id: directId, seq } }),
    jonasSays: (text: string) => jonas.socket.say(groupId, text),
    blockPriya: () => block(sam, { userId: priya.id }),
    catchUp: page.getByRole('button', { name: 'Catch up' }),
    sheet: page.getByRole('dialog', { name: 'Catch up' }),
    summaries: page.getByTestId('summary'),
    badges: page.getByRole('img', { name: /unread/ }),
  };
}

test('acceptance check 9: 20 unread in 2 chats give 2 summaries, and "Read all" clears the badges', async ({
  world,
}) => {
  const stops = Array.from({ length: 13 }, (_, n) => `${14 - n} stops to go`);
  const { phone, page, catchUp, sheet, summaries, badges } = await comeBack(world, [
    ...stops,
    'I am at the gate',
  ]);
  await expect(badges).toHaveCount(2);
  await expect(page.getByText('20 unread')).toBeVisible();
  await phone.checkpoint('catch-up-prompt');

  await catchUp.click();
  await expect(summaries).toHaveText([
    /Friday dinner.*6 unread.*a table at the Thai.*Waiting for you.*are you bringing Alex\?/,
    /Priya Nair.*14 unread.*I am at the gate/,
  ]);
  await phone.checkpoint('catch-up');

  await sheet.getByRole('button', { name: 'Read all' }).click();
  await expect(sheet).toBeHidden();
  await expect(badges).toHaveCount(0);
  await expect(catchUp).toBeHidden();
});

test('a failed catch-up or card can be retried, and a later message stays unread', async ({
  world,
}) => {
  const {
    phone,
    page,
    priyaSays,
    priyaDeletes,
    jonasSays,
    blockPriya,
    catchUp,
    sheet,
    summaries,
    badges,
  } = await comeBack(world, ['Hello', '#fail'], [...DINNER, '#fail']);
  await catchUp.click();
  await expect(sheet).toContainText('Summary unavailable, try again');
  await expect(summaries.first()).toContainText('are you bringing Alex?');
  await expect(sheet).toContainText('also clears 9 messages that no summary covers');
  await phone.checkpoint('catch-up-failed');

  await jonasSays('See you there');
  await sheet.getByRole('button', { name: 'Try again' }).click();
  await expect(summaries).toHaveText([/See you there/, /Summary unavailable, try again/]);
  await phone.checkpoint('catch-up-card-failed');

  await priyaSays('I am at the gate');
  await sheet.getByRole('button', { name: 'Try again' }).click();
  await expect(summaries).toHaveText([/See you there/, /I am at the gate/]);

  await test.step('a deleted message is gone, whether the sheet is open or opened again', async () => {
    const close = () => sheet.getByRole('button', { name: 'Close' }).click();
    await close();
    const [door, safe] = [
      await priyaSays('Is the door 4711?'),
      await priyaSays('Is the safe 0815?'),
    ];
    await expect(page.getByText('Is the safe 0815?')).toBeVisible();
    await catchUp.click();
    await expect(sheet).toContainText('0815');
    await close();
    await priyaDeletes(safe.seq);
    await expect(page.getByText('This message was deleted')).toBeVisible();
    await catchUp.click();
    await expect(sheet).toContainText('4711');
    await expect(sheet).not.toContainText('0815');
    await priyaDeletes(door.seq);
    await expect(sheet).not.toContainText('4711');
    await sheet.getByRole('button', { name: 'Try again' }).click();
    await expect(sheet).toContainText('I am at the gate');
  });

  await priyaSays('One more thing');
  await sheet.getByRole('button', { name: 'Read all' }).click();
  await expect(badges).toHaveCount(1);
  await expect(badges).toHaveAccessibleName('1 unread');

  await test.step('blocking the sender of three unread leaves no badge and no "Catch up"', async () => {
    await priyaSays('Hello?');
    await priyaSays('Hello??');
    await expect(catchUp).toBeVisible();
    await blockPriya();
    await expect(catchUp).toBeHidden();
    await expect(badges).toHaveCount(0);
  });
});

test('a waiting question opens at its message, and the switches take the AI buttons away', async ({
  world,
}) => {
  const days = Array.from({ length: 7 }, (_, n) => `Free on day ${n + 1}?`);
  const chatter = Array.from({ length: 25 }, (_, n) => `Stop ${n}`);
  const { phone, page, catchUp, sheet } = await comeBack(world, days.toSpliced(1, 0, ...chatter));
  const suggest = page.getByRole('button', { name: 'Suggest replies' });
  const back = () => page.getByRole('button', { name: 'Back' }).click();
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  await catchUp.click();
  const questions = sheet.getByRole('button', { name: /Free on day/ });
  await expect(questions).toHaveText([/day 7/, /day 6/, /day 5/, /day 4/, /day 3/]);
  await sheet.getByRole('button', { name: '2 more' }).click();
  await questions.filter({ hasText: 'day 1' }).click();
  await expect(sheet).toBeHidden();
  await expect(messageRow(page, 'Free on day 1?')).toBeInViewport();
  await expect(suggest).toBeVisible();
  await back();

  await tab('Settings');
  await phone.checkpoint('ai-settings-rows');
  await page.getByRole('button', { name: 'AI features' }).click();
  await expect(page.getByText('29 of 30 requests left')).toBeVisible();
  await page.getByRole('switch', { name: 'Catch-up' }).click();
  await phone.checkpoint('ai-settings');
  await back();
  await tab('Chats');
  await expect(page.getByRole('img', { name: '6 unread' })).toBeVisible();
  await expect(catchUp).toBeHidden();

  await tab('Settings');
  await page.getByRole('button', { name: 'AI features' }).click();
  await page.getByRole('switch', { name: 'AI features' }).click();
  await expect(page.getByText('Others in a conversation can still use AI')).toBeVisible();
  await back();
  await tab('Chats');
  await openChat(page, 'Priya Nair');
  await expect(composer(page)).toBeVisible();
  await expect(suggest).toBeHidden();
});

import { messageEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { answerTip } from '../server/board';
import { directChat, groupChat } from '../server/conversations';
import { joinPulse, north } from '../server/pulses';
import { composer, messageRow } from './steps/chat';
import { press } from './steps/controls';
import { openNearby, startInTown } from './steps/pulses';
import { expect, test, TOWN_CENTRE } from './support';

const TIP = 'Free water refill behind the big wheel, no queue';
const LONG_QUESTION = 'Does anyone around here sell ponchos, wellies or even just bin bags?';
const ADDRESS = 'Łukasz has the key, the door code is 4711';

test('a visitor asks the place for water, and finds a message 5,000 back in their chats', async ({
  world,
  backend,
}) => {
  const [ana, noor, jonas] = await Promise.all([
    world.member('Ana Silva'),
    world.member('Noor Haddad'),
    world.member('Jonas Keller'),
  ]);
  const stage = await startInTown(noor, { title: 'Main stage', lifetimeH: 6 });
  const lost = await startInTown(noor, { title: 'Lost and found', ...north(TOWN_CENTRE, 300) });
  await startInTown(jonas, { title: 'Swim in the lake', description: 'The water is warm today' });
  for (const { id } of [stage, lost]) await joinPulse(jonas, id, TOWN_CENTRE);
  await answerTip(jonas, await noor.socket.say(stage.id, TIP));
  for (let song = 1; song <= 15; song++) {
    await Promise.all([noor, jonas].map(({ socket }) => socket.say(stage.id, `Song ${song}!`)));
  }
  const question = await jonas.socket.say(lost.id, 'Any water on this side of the field?');
  const reply = await noor.socket.say(lost.id, 'Next to the first aid tent', {
    replyToSeq: question.seq,
  });
  await noor.socket.say(await groupChat(noor, [ana, jonas], 'Weekend trip'), ADDRESS);
  await backend.command('lengthenGroups');
  const gossip = await jonas.socket.say(
    await directChat(jonas, ana),
    'Is Lukasz always this late?'
  );

  const phone = await world.phone(ana, { clockSkewMs: 0 });
  const { page } = phone;
  const result = (text: string) => page.getByRole('button').filter({ hasText: text });

  await test.step('a tip comes first, then a question with its reply, then a pulse', async () => {
    await openNearby(phone);
    await press(page, 'Ask this place');
    await page.getByRole('textbox', { name: 'Ask this place' }).fill('where is water');
    await expect(result('water')).toHaveText([
      /1 confirmed.*Free water refill.*Main stage/,
      /Any water on this side.*Next to the first aid tent.*Lost and found.*300\sm/,
      /Swim in the lake/,
    ]);
    await phone.checkpoint('ask-this-place');
  });

  await test.step('a deleted answer leaves the screen of someone who has not joined', async () => {
    await noor.call(messageEndpoints.remove, { params: { id: lost.id, seq: reply.seq } });
    await phone.advanceClock(MINUTE_MS);
    await expect(result('first aid tent')).toBeHidden();
  });

  await test.step('a result opens at its message, through the preview', async () => {
    await result(TIP).click();
    await press(page, 'Join');
    await expect(messageRow(page, TIP)).toBeInViewport();
    await press(page, 'Back');
  });

  await test.step('an unanswered question is carried into the busiest pulse', async () => {
    await page.getByRole('textbox', { name: 'Ask this place' }).fill('Who sells ponchos?');
    await expect(page.getByText('Nothing about that yet')).toBeVisible();
    await press(page, /^Ask in .*Main stage.* 3 people/);
    await expect(composer(page)).toHaveValue('Who sells ponchos?');
    await press(page, 'Back');
  });

  await test.step('a question that is too long for a title is kept as the description', async () => {
    await page.getByRole('textbox', { name: 'Ask this place' }).fill(LONG_QUESTION);
    await press(page, 'Start a pulse about it');
    await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(LONG_QUESTION);
    await press(page, 'Close');
    await press(page, 'Cancel');
  });

  await test.step('all chats are searched, and a deleted message leaves the results', async () => {
    await page.getByRole('tab', { name: 'Chats' }).click();
    await press(page, 'Search all chats');
    await page.getByRole('textbox', { name: 'Search all chats' }).fill('lukasz');
    await expect(result('ukasz')).toHaveText([/Jonas Keller.*this late/, /Weekend trip.*4711/]);
    await phone.checkpoint('search-chats');
    await jonas.call(messageEndpoints.remove, {
      params: { id: gossip.conversationId, seq: gossip.seq },
    });
    await expect(result('ukasz')).toHaveCount(1);
    await result(ADDRESS).click();
    await expect(messageRow(page, ADDRESS)).toBeInViewport();
  });

  await test.step('a search within the conversation waits for signal, and leads back into it', async () => {
    await press(page, 'Search this conversation');
    await phone.goOffline();
    await page.getByRole('textbox', { name: 'Search this conversation' }).fill('line 2500');
    await expect(page.getByText("This will load as soon as you're back online")).toBeVisible();
    await phone.goOnline();
    await result('Line 2500').click();
    await expect(messageRow(page, 'Line 2500')).toBeInViewport();
  });
});

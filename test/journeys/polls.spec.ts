import { DAY_MS, HOUR_MS, messageEndpoints } from '@hereabouts/contracts';
import type { Locator, Page } from '@playwright/test';
import { vote } from '../../dev/client/vote';
import { groupChat } from '../server/conversations';
import { closePoll, pollOf, pollsIn, postPoll, QUESTION } from '../server/polls';
import { joinPulse } from '../server/pulses';
import { chatRow, openChat } from './steps/chat';
import { answer } from './steps/controls';
import { expectText, press, startInTown } from './steps/pulses';
import { expect, test, TOWN_CENTRE, type World } from './support';

/** The newest on the screen in front. */
const pollCard = (page: Page) => page.getByTestId('poll').filter({ visible: true }).last();

const option = (card: Locator, name: string) => card.getByLabel(new RegExp(`^${name}`));

async function dinner(world: World) {
  const noor = await world.member('Noor Haddad');
  const jonas = await world.member('Jonas Keller');
  const sam = await world.member('Sam Rivera');
  const group = await groupChat(noor, [jonas, sam]);
  await jonas.socket.say(group, 'Thai again, or that new pizza place?');
  await noor.socket.say(group, 'How about ramen?');
  return { noor, jonas, sam, group, phone: await world.phone(sam) };
}

test('acceptance check 11: after a change of vote in a single-choice poll, only the latest counts', async ({
  world,
}) => {
  const { noor, jonas, group, phone } = await dinner(world);
  const { page } = phone;
  const closesAt = new Date(Date.now() + HOUR_MS).toISOString();
  const { id, seq } = await postPoll(noor, group, { closesAt });
  await expect(chatRow(page, 'Friday dinner')).toContainText(`Noor: Poll · ${QUESTION}`);
  await openChat(page, 'Friday dinner');
  const card = pollCard(page);

  await card.getByRole('radio', { name: 'Ramen' }).click();
  await noor.socket.next('poll.update', ({ counts }) => counts[2] === 1);
  await option(card, 'Thai').click();
  await expect(option(card, 'Thai, 1 vote')).toBeChecked();
  await expect(option(card, 'Ramen, 0 votes')).not.toBeChecked();
  await expect.poll(() => pollOf(noor, id)).toMatchObject({ counts: [1, 0, 0], voterCount: 1 });

  await vote(jonas, id, [0]);
  await vote(noor, id, [2]);
  await expect(card).toContainText('3 of 3 voted · closes');
  await phone.checkpoint('poll-card');

  await press(phone, 'Details');
  await expectText(phone, 'Sam Rivera (you)');
  await phone.checkpoint('poll-detail');
  await press(phone, 'Withdraw my vote');
  await expect(page.getByText('Sam Rivera (you)')).toBeHidden();
  await page.getByRole('radio', { name: 'Ramen', exact: true }).click();
  await expect(page.getByRole('button', { name: /Keller|Haddad/ })).toHaveText([/Noor Haddad/]);

  await noor.call(messageEndpoints.remove, { params: { id: group, seq } });
  await expectText(phone, 'This poll is no longer here');
  await expect.poll(async () => JSON.stringify(await phone.storage())).not.toContain(QUESTION);
});

test('a vote that cannot be sent is taken back, and missed votes arrive on reconnecting', async ({
  world,
}) => {
  const { noor, group, phone } = await dinner(world);
  const { id } = await postPoll(noor, group, { multi: true });
  await openChat(phone.page, 'Friday dinner');
  const card = pollCard(phone.page);
  await card.getByRole('checkbox', { name: 'Thai' }).click();
  await option(card, 'Ramen').click();
  await noor.socket.next('poll.update', ({ counts }) => counts.join() === '1,0,1');

  await phone.goOffline();
  await option(card, 'New pizza place').click();
  await expectText(phone, "Couldn't save your vote");
  await expect(option(card, 'New pizza place, 0 votes')).not.toBeChecked();

  await vote(noor, id, [0]);
  await phone.goOnline();
  await expect(option(card, 'Thai, 2 votes')).toBeChecked();
});

test('my vote shows before the server has it, and is taken back if it comes too late', async ({
  world,
}) => {
  const { noor, group, phone } = await dinner(world);
  const { id } = await postPoll(noor, group);
  const delayed: (() => void)[] = [];
  await phone.page.context().routeWebSocket(/\/ws$/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame =>
      frame.includes('poll.vote') ? delayed.push(() => server.send(frame)) : server.send(frame)
    );
  });
  await phone.openApp();
  await openChat(phone.page, 'Friday dinner');
  const card = pollCard(phone.page);
  await card.getByRole('radio', { name: 'Thai' }).click();
  await expect(option(card, 'Thai, 1 vote')).toBeChecked();

  await closePoll(noor, id);
  for (const deliver of delayed) deliver();
  await expectText(phone, "Couldn't save your vote. This poll has closed.");
  await expect(option(card, 'Thai, 0 votes')).toBeVisible();
  await expect(card).toContainText('No votes, so no winner');
});

test('a poll with suggested options is closed in a tie, which a runoff settles', async ({
  world,
}) => {
  const { noor, jonas, group, phone } = await dinner(world);
  const { page } = phone;
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await openChat(page, 'Friday dinner');
  await press(phone, 'Add to conversation');
  await press(phone, 'Poll');
  await press(phone, 'Post poll');
  await expectText(phone, 'Ask a question.');

  const questionHeight = async () => (await field('Question').boundingBox())!.height;
  const oneLine = await questionHeight();
  await field('Question').fill('Where shall we all go for dinner once the last band has finished?');
  expect(await questionHeight()).toBeGreaterThan(oneLine);
  await field('Question').fill(QUESTION);
  await field('Question').press('Enter');
  await expect(field('Option 1')).toBeFocused();
  await press(phone, 'Suggest options');
  await expect(field('Option 3')).toHaveValue('Ramen');
  await field('Option 1').fill('ramen');
  await expectText(phone, 'This option is already there.');
  await field('Option 1').fill('Thai');
  await phone.checkpoint('poll-composer');
  await press(phone, 'Post poll');

  const card = pollCard(page);
  await expect(card).toContainText('0 of 3 voted');
  const [tie] = await pollsIn(noor, group);
  await vote(jonas, tie.id, [0]);
  await vote(noor, tie.id, [2]);
  await press(phone, 'Details');
  await press(phone, 'Close poll');
  await answer(page, 'Close poll');
  await expect(card).toContainText('2 of 3 voted · closed');
  await press(phone, 'Back');
  await expectText(phone, /Poll closed: .* Tie between Thai and Ramen/);
  await phone.checkpoint('poll-tie');

  await press(phone, 'Start a runoff');
  await page.getByRole('radio', { name: 'Choose a time' }).click();
  await press(phone, 'An hour later');
  await phone.checkpoint('poll-runoff');
  await press(phone, 'Post poll');
  const runoff = page.getByTestId('poll').filter({ hasText: `Runoff: ${QUESTION}` });
  await expect(runoff.getByRole('radio')).toHaveText([/Thai/, /Ramen/]);
  await expect(page.getByRole('button', { name: 'Start a runoff' })).toBeHidden();
  await option(runoff, 'Ramen').click();
  await noor.socket.next('poll.update', ({ counts }) => counts.join() === '0,1');

  await world.advance(3 * HOUR_MS);
  await expect(runoff).toContainText('Ramen won');
  await expect(runoff.getByRole('radio')).toHaveCount(0);
});

test("an anonymous poll's result joins the closing card, and goes with the pulse", async ({
  world,
}) => {
  const [ana, ben] = [await world.member('Ana'), await world.member('Ben')];
  const pulse = await startInTown(ana);
  await joinPulse(ben, pulse.id, TOWN_CENTRE);
  const { id } = await postPoll(ana, pulse.id, { anonymous: true });
  await vote(ana, id, [2]);
  const phone = await world.phone(ben);
  const kept = expect.poll(async () => JSON.stringify(await phone.storage()));
  await openChat(phone.page, pulse.title);
  await expect(option(pollCard(phone.page), 'Ramen, 1 vote')).toBeVisible();

  await world.advance(2 * HOUR_MS);
  const result = phone.page.getByRole('button', { name: 'Ramen won' });
  await expect(result).toContainText(QUESTION);
  await phone.checkpoint('poll-faded');
  await result.click();
  await expectText(phone, 'This poll is anonymous');
  await kept.toContain(id);

  await world.advance(DAY_MS);
  await kept.not.toMatch(new RegExp(`${id}|Ramen`));
});

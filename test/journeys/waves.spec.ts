import { blockEndpoints, HOUR_MS, meetEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { residentTurns } from '../../dev/residents/residents';
import { acceptWave, openCard, pendingWave, proposePlan, setWaves, statusOf } from '../server/meet';
import { pulseWith } from '../server/pulses';
import { answer, dismiss, press } from './steps/controls';
import { cardOf, completeIntro, openPeople } from './steps/meet';
import { expect, test, TOWN_CENTRE, walk } from './support';

test('a wave from a faded pulse leads to a meet chat, which can be ended', async ({ world }) => {
  const [me, ben] = await Promise.all([world.member('Ana'), world.member('Ben')]);
  await setWaves(ben, true);
  const { sender } = await ben.socket.say(await pulseWith(ben, [me]), 'Mushroom is great');
  await world.advance(2 * HOUR_MS);

  const ana = await world.phone(me);
  const { page } = ana;
  await page.getByRole('button', { name: 'Taco truck queue' }).click();
  await press(page, 'Wave to someone you met');
  await expect(page.getByRole('dialog')).toContainText('Mushroom is great');
  await ana.checkpoint('wave-someone');
  await press(page, `Wave at ${sender.name}`);
  await completeIntro(ana);
  await answer(page, 'Send wave');
  const { wave } = await ben.socket.next('wave.new');
  expect(wave).toMatchObject({ opener: 'again', person: { name: me.me.pulseAlias } });

  const id = await acceptWave(ben, wave.id);
  await page.getByRole('button', { name: sender.name, exact: true }).click();
  await answer(page, `Chat with ${sender.name}`);
  await expect(page.getByText('Met in a pulse')).toBeVisible();
  await expect(page.getByText('This chat fades in 24 h')).toBeVisible();

  for (const word of ['one', 'two', 'three', 'four']) {
    for (const { socket } of [me, ben]) await socket.say(id, word);
  }
  await expect(page.getByText('Keep in touch?')).toBeHidden();
  await ben.socket.say(id, 'five');
  await expect(page.getByText('Keep in touch?')).toBeVisible();

  await proposePlan(ben, id, 'The fountain', Date.now() + 3 * HOUR_MS);
  await press(page, 'Confirm');
  await ana.expectState('scheduled').toMatchObject([{ body: 'The fountain' }]);
  await press(page, 'More about the plan');
  await press(page, 'Cancel plan');
  await expect(page.getByText('Cancel this plan?')).toBeVisible();
  await answer(page, 'Cancel plan');
  await ana.expectState('scheduled').toEqual([]);
  await proposePlan(ben, id, 'The bridge', Date.now() + 3 * HOUR_MS);
  await world.advance(HOUR_MS);
  await expect(page.getByText('That time has passed')).toBeVisible();

  await press(page, 'Safety');
  await press(page, 'Block');
  await expect(page.getByRole('dialog')).toContainText('may notice the block in a pulse');
  await answer(page, 'Cancel');
  await press(page, 'Safety');
  await press(page, 'End chat');
  await expect(page.getByText('End this chat?')).toBeVisible();
  await answer(page, 'End chat');
  await expect(page.getByRole('heading', { name: 'This chat has ended' })).toBeVisible();
  await ana.checkpoint('meet-ended');
});

test('passing, blocking and reporting a wave tell its sender nothing', async ({ world }) => {
  const ana = await world.phone('Ana');
  const { page } = ana;
  const { id: cardId } = await openCard(ana.member, TOWN_CENTRE);
  const senders = await Promise.all(
    ['Pat', 'Rae', 'Blake'].map(async name => {
      const member = await world.member(name, {
        pulseVisibility: name === 'Blake' ? 'alias' : 'named',
      });
      const card = await openCard(member, TOWN_CENTRE);
      return { member, name: card.name, wave: await pendingWave(member, { cardId }) };
    })
  );
  const alias = senders[2]?.name ?? '';

  await openPeople(ana);
  await press(page, '3 waves waiting for you');
  await cardOf(ana, 'Pat').getByRole('button', { name: 'Pass' }).click();
  await dismiss(page, 'Passed.');
  await expect(cardOf(ana, 'Pat')).toBeHidden();

  await press(page, `More about ${alias}`);
  await press(page, 'Block');
  await expect(page.getByText(`Block ${alias}?`)).toBeVisible();
  await answer(page, 'Block');
  await dismiss(page, 'is blocked');
  await expect(cardOf(ana, alias)).toBeHidden();

  await press(page, 'More about Rae');
  await press(page, 'Report');
  await page.getByRole('radio').first().click();
  const reported = page.waitForResponse('**/reports');
  await answer(page, 'Send report');
  expect((await reported).status()).toBe(204);

  expect((await ana.member.call(blockEndpoints.list)).items).toMatchObject([
    { person: { name: alias } },
  ]);
  expect(await ana.received()).not.toContain('Blake');
  for (const { member, wave } of senders) expect((await statusOf(member)).sent).toEqual([wave]);

  await world.advance(HOUR_MS);
  await expect(page.getByText('No waves right now')).toBeVisible();
  await ana.expectState('notifications').toEqual([]);
  await press(page, 'See people nearby');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Waves' }).click();
  await expect.poll(async () => (await statusOf(ana.member)).wavesOn).toBe(false);
});

test('People follows a walk, and says when a card is stale or the phone offline', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  const { page } = ana;
  const ben = await world.member('Ben', { pulseVisibility: 'named' });
  await openCard(ana.member, TOWN_CENTRE);
  await openCard(ben, walk({ eastM: 3000 }));
  await openPeople(ana);
  await expect(page.getByText('Nobody else is here yet')).toBeVisible();
  await ana.checkpoint('people-empty');

  await ana.moveTo(walk({ eastM: 2800 }));
  await press(page, 'Wave at Ben');
  await ana.goOffline();
  await press(page, 'Send wave');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Check your connection');
  await ben.call(meetEndpoints.hide);
  await ana.goOnline();
  await press(page, 'Send wave');
  await expect(page.getByText('That person is no longer open to meet here.')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await press(page, 'Hide me');
  await expect(page.getByText('You are hidden')).toBeVisible();
  await ana.checkpoint('people-hidden');
  expect((await statusOf(ana.member)).card).toBeNull();
});

test('the demo residents take one person through it all, after the clock has moved', async ({
  world,
}) => {
  const takeTurns = residentTurns([
    ['hana', await world.member('Hana Sato')],
    ['tomas', await world.member('Tomás Rivera', { pulseVisibility: 'named' })],
    ['leo', await world.member('Leo Marchetti')],
  ]);
  await takeTurns();
  await world.advance(3 * HOUR_MS);
  const me = await world.member('Ana');
  await openCard(me, TOWN_CENTRE, { interests: ['film', 'photography'] });
  await takeTurns();

  const ana = await world.phone(me);
  const { page } = ana;
  const untilShown = (text: string) =>
    expect(async () => {
      await takeTurns();
      await expect(page.getByText(text).last()).toBeVisible({ timeout: 200 });
    }).toPass();
  await openPeople(ana);
  await expect(page.getByText('1 wave waiting for you')).toBeVisible();
  await expect(cardOf(ana, 'Tomás')).toContainText('New here · Age 35–44');
  await ana.checkpoint('people');
  await press(page, 'Wave at Tomás');
  await answer(page, 'Send wave');
  await expect(page.getByRole('button', { name: 'Waved at Tomás' })).toBeVisible();
  await press(page, 'Waved at Tomás');
  await press(page, 'Take back your wave at Tomás');
  await expect(page.getByText('You waved at')).toBeHidden();
  await press(page, 'Back');
  await press(page, 'Wave at Tomás');
  await answer(page, 'Send wave');
  await takeTurns();
  await press(page, 'Chat with Tomás');
  await untilShown('The light is lovely');
  await press(page, 'Make a plan');
  await page.getByRole('textbox', { name: 'Place' }).fill('The boathouse');
  await answer(page, 'Propose');
  await untilShown('You both confirmed');
  await untilShown('Tomás is on the way');

  await press(page, 'Safety');
  await press(page, 'About this chat');
  await ana.checkpoint('meet-about');
  // The socket tells that the chat has closed before the request is answered.
  await page.route(/keep$/, async route => {
    const response = await route.fetch();
    await expect(page.getByText('Continued in a direct chat')).toBeVisible();
    await route.fulfill({ response });
  });
  await answer(page, 'Agree');
  await press(page, 'Back');
  await press(page, 'Chat with Tomás');
  await expect(page.getByRole('heading', { name: 'Tomás Rivera' })).toBeVisible();
  await world.advance(20 * MINUTE_MS);
  await untilShown('Tomás is there');
  await world.advance(100 * MINUTE_MS);
  await expect(page.getByText('Did you meet?')).toBeVisible();
  await ana.checkpoint('meet-plan-past');

  await ana.setPermission('location', 'denied');
  for (const inFront of [false, true]) await ana.setInFront(inFront);
  await expect.poll(async () => (await statusOf(me)).card).toBeNull();
});

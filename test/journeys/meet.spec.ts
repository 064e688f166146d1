import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { statusOf } from '../server/meet';
import { setPhoto } from '../server/photos';
import { messageRow, send } from './steps/chat';
import { answer, press } from './steps/controls';
import { cardOf, completeIntro, openPeople } from './steps/meet';
import { expect, test, walk, type MemberPhone, type World } from './support';

async function stranger(world: World, name: string, eastM: number) {
  const member = await world.member(name, { pulseVisibility: 'alias' });
  const { avatarUrl } = await setPhoto(member);
  const { id, me } = member;
  const secrets = [...name.split(' '), id, me.phone.slice(3), avatarUrl ?? ''];
  return Object.assign(await world.phone(member, { position: walk({ eastM }) }), { secrets });
}

async function aliasOf({ page, member }: MemberPhone) {
  await expect(page.getByRole('button', { name: 'Hide me' })).toBeVisible();
  return (await statusOf(member)).card?.name ?? '';
}

function planOf({ page }: MemberPhone) {
  return page.getByRole('group', { name: 'Plan', exact: true });
}

async function agreeQuietly({ page }: MemberPhone) {
  await press(page, 'Add to conversation');
  await press(page, /^Keep in touch$/);
  await answer(page, 'Agree');
}

test('two aliases go from their cards to the check-in, and learn nothing before both agree', async ({
  world,
}) => {
  const [ana, ben] = await Promise.all([
    stranger(world, 'Anouk Silva', 0),
    stranger(world, 'Benedikt Okoro', 320),
  ]);

  await openPeople(ana);
  await expect(ana.page.getByText('Nobody can locate you')).toBeVisible();
  await ana.checkpoint('meet-intro');
  await completeIntro(ana);
  await expect(ana.page.getByRole('button', { name: /^Choose what/ })).toBeDisabled();
  await ana.page.getByRole('radio', { name: 'Food' }).click();
  const line = ana.page.getByRole('textbox', { name: 'A line about you' });
  await line.fill('Ring me on 07400 123456');
  await press(ana.page, 'Open to meet for 60 min');
  await expect(ana.page.getByText('Leave out links and phone numbers.')).toBeVisible();
  await line.fill('First night in town, hunting for dumplings');
  for (const name of ['Live music', 'Film', '25–34'])
    await ana.page.getByRole('checkbox', { name }).click();
  await press(ana.page, 'More: Languages');
  await ana.page.getByRole('checkbox', { name: 'German' }).click();
  await press(ana.page, 'Done');
  await expect(ana.page.locator('[aria-modal]')).toHaveCount(0);
  await expect(cardOf(ana, 'A fresh alias')).toContainText(/Up for food.*dumplings.*Film.*EN · DE/);
  await ana.checkpoint('meet-card');
  await press(ana.page, 'Open to meet for 60 min');
  const anaAlias = await aliasOf(ana);
  await expect(ana.page.getByRole('button', { name: 'Start a pulse' })).toBeVisible();

  await openPeople(ben);
  await completeIntro(ben);
  await ben.page.getByRole('radio', { name: 'Company' }).click();
  await ben.page.getByRole('checkbox', { name: 'Live music' }).click();
  await press(ben.page, 'Open to meet for 60 min');
  const benAlias = await aliasOf(ben);
  await expect(cardOf(ben, anaAlias)).toContainText(/Up for food.Nearby.*New here · Age.25–34/);
  await press(ben.page, `Wave at ${anaAlias}`);
  await expect(ben.page.getByRole('radio', { name: 'Want to grab some food?' })).toBeChecked();
  await ben.checkpoint('meet-wave');
  await press(ben.page, 'Send wave');
  await expect(ben.page.getByRole('button', { name: `Waved at ${anaAlias}` })).toBeVisible();

  await expect(ana.page.getByRole('tab', { name: 'Pulse Around Me, 1 new' })).toBeVisible();
  await ana.pressNotification(`${benAlias} waved at you`);
  await expect(cardOf(ana, benAlias)).toContainText('Want to grab some food?');
  await ana.checkpoint('meet-waves');
  await press(ana.page, 'Accept');
  await expect(ana.page.getByText('You both like live music')).toBeVisible();
  await ana.expectState('notifications').toEqual([]);
  await send(ana.page, 'Yes! See example.com/market');

  await ben.pressNotification(`${anaAlias} accepted your wave`);
  await expect(messageRow(ben.page, 'Yes! See example.com/market')).toBeVisible();
  await ben.page.getByRole('link').click();
  await answer(ben.page, 'Cancel');
  await ben.expectState('openedUrls').toEqual([]);
  await expect(ben.page.getByRole('button', { name: /call/i })).toHaveCount(0);
  await press(ben.page, 'Make a plan');
  await ben.page.getByRole('textbox', { name: 'Place' }).fill('The fountain');
  await ben.checkpoint('meet-propose');
  await answer(ben.page, 'Propose');
  await press(ana.page, 'Propose another');
  await ana.page.getByRole('textbox', { name: 'Place' }).fill('Night market, north gate');
  await press(ana.page, 'In 2 h');
  await answer(ana.page, 'Propose');
  await expect(planOf(ben)).toContainText('Night market');
  await ben.page.getByRole('switch', { name: 'Check in with me' }).click();
  await ben.checkpoint('meet-plan-asked');
  await press(ben.page, 'Confirm');
  await expect(ana.page.getByText('You both confirmed')).toBeVisible();
  await ana.checkpoint('meet-chat');
  await press(ana.page, 'Tell a friend');
  await ana
    .expectState('shares')
    .toEqual([expect.stringMatching(/Where: Night market, north gate\nWhen: .+ on \w+day,? \d/)]);
  await press(ana.page, 'Done');

  await expect(ana.page.getByText('Keep in touch?')).toBeHidden();
  await agreeQuietly(ana);
  await press(ana.page, 'Withdraw');
  await expect(ana.page.getByRole('button', { name: 'Withdraw' })).toBeHidden();
  await agreeQuietly(ben);
  await expect(ben.page.getByText("You'd like to keep in touch")).toBeVisible();
  const drafts = ana.page.waitForResponse('**/ai/drafts');
  await press(ana.page, 'Suggest replies');
  expect((await drafts).ok()).toBe(true);
  await press(ana.page, 'Close suggestions');

  await test.step('a reminder, word of arriving, and the same sign with no signal', async () => {
    await world.advance(108 * MINUTE_MS);
    for (const phone of [ana, ben]) await phone.pressNotification("You're meeting at");
    await ana.page.getByRole('radio', { name: 'On my way' }).click();
    await ben.page.getByRole('radio', { name: "I'm here" }).click();
    await expect(planOf(ana)).toContainText(`${benAlias} is there`);
    await expect(ana.page.getByText('Met nearby')).toBeHidden();
    await ana.checkpoint('meet-plan-near');

    await ana.goOffline();
    for (const { page } of [ana, ben]) await press(page, 'Show our sign');
    const signOf = ({ page }: MemberPhone) =>
      page.getByRole('heading', { name: /^[A-Z][a-z]+ [a-z]+$/ });
    await expect(signOf(ana)).toHaveText(await signOf(ben).innerText());
    await ana.checkpoint('meet-sign');
    await press(ben.page, 'Close');
    await press(ana.page, 'We found each other');
    await ana.goOnline();
    await expect(ben.page.getByText('Met nearby')).toBeVisible();
    await expect(ana.page.getByText('Keep in touch?')).toBeVisible();
  });

  await test.step('a small phone folds the plan away, so that the messages show', async () => {
    await ana.page.setViewportSize({ width: 320, height: 568 });
    await expect(ana.page.getByText(/^You are on your way/)).toBeInViewport();
  });

  for (const [phone, other, alias] of [
    [ana, ben, benAlias],
    [ben, ana, anaAlias],
  ] as const) {
    const known = `${await phone.received()}\n${JSON.stringify(await phone.storage())}`;
    expect(known).toContain(alias);
    for (const secret of other.secrets) expect(known).not.toContain(secret);
    expect(known).not.toMatch(/\b(lat|lng|cell|distanceM)\b|[^:]51\.53|-0\.03/);
  }

  await press(ben.page, 'Back');
  await press(ana.page, 'Agree');
  await expect(ana.page.getByText(`${benAlias} is Benedikt Okoro`)).toBeVisible();
  await ana.checkpoint('meet-kept');
  await press(ana.page, 'Open your chat');
  await ben.pressNotification('You both chose to keep in touch');
  await expect(planOf(ben)).toContainText('Night market, north gate');
  await send(ana.page, 'Get home safe');
  await expect(ben.page.getByRole('heading', { name: 'Anouk Silva' })).toBeVisible();
  await expect(messageRow(ben.page, 'Get home safe')).toBeVisible();

  await test.step('the check-in comes to the one who asked, and alerts nobody', async () => {
    await world.advance(2 * HOUR_MS + 15 * MINUTE_MS);
    await press(ben.page, 'Back');
    await ben.page.getByRole('tab', { name: 'Chats' }).click();
    await expect(ben.page.getByRole('button', { name: 'Did it go OK?' })).toBeVisible();
    await ben.pressNotification('Did it go OK?');
    await expect(ben.page.getByText('Nobody is alerted automatically')).toBeVisible();
    await ben.checkpoint('meet-check-in');
    await press(ben.page, 'Report');
    await ben.page.getByRole('radio').first().click();
    await answer(ben.page, 'Send report');
    await ben.expectState('openedUrls').toEqual([]);
    await press(ben.page, 'Emergency call');
    await ben.expectState('openedUrls').toEqual(['tel:999']);
    await press(ben.page, 'Done');
    await press(ben.page, 'Fine');
    await expect(ben.page.getByText('Did it go OK?')).toHaveCount(0);
    expect(JSON.stringify(await ana.state())).not.toContain('Did it go OK?');
  });
});

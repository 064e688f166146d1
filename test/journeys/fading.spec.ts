import {
  conversationEndpoints,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  pulseEndpoints,
} from '@hereabouts/contracts';
import { joinPulse } from '../server/pulses';
import { chooseAlerts, expectMessages } from './steps/chat';
import {
  expectText,
  joinFromNearby,
  openNearby,
  press,
  pulseButton,
  startInTown,
  write,
} from './steps/pulses';
import { expect, test, TOWN_CENTRE, type Phone } from './support';

const composerOf = ({ page }: Phone) => page.getByRole('textbox', { name: 'Message' });

/** A retrying assertion on all that the phone stores, shows as a notification or has scheduled. */
function expectKept(phone: Phone) {
  return expect.poll(async () => {
    const { notifications, scheduled } = await phone.state();
    return JSON.stringify([await phone.storage(), notifications, scheduled]);
  });
}

test('acceptance check 6: a silent 1 h pulse fades while open, turns read-only and is deleted', async ({
  world,
}) => {
  await startInTown(await world.member('Ana'), { description: 'How long is it?', radiusM: 1000 });
  const ben = await world.phone('Ben');
  await openNearby(ben);
  await joinFromNearby(ben);
  await composerOf(ben).fill('Half a thought');

  await world.advance(42 * MINUTE_MS);
  await expectText(ben, /Fades in 1[78] min/);
  await world.advance(14 * MINUTE_MS);
  await expectText(ben, /Fades in \d:\d\d/);
  await expectKept(ben).toMatch(/(?=.*Taco truck)(?=.*Half a thought)/);

  await world.advance(4 * MINUTE_MS);
  await expectText(ben, 'This pulse has faded');
  await expectText(ben, 'Its time ran out. You can read it until');
  await expect(composerOf(ben)).toBeHidden();
  await press(ben, 'Copy');
  await ben.expectState('clipboard').toBe('Half a thought');

  await press(ben, 'This pulse has faded');
  await expect(ben.page.getByText('Its time ran out.')).toBeHidden();
  await press(ben, 'This pulse has faded');
  await press(ben, 'Start it again here');
  await expect(ben.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Taco truck queue');
  await expect(ben.page.getByRole('radio', { name: '1 km' })).toBeChecked();
  await press(ben, 'Close');
  await press(ben, 'Back');
  await expectText(ben, 'Nothing happening nearby');

  await ben.page.getByRole('tab', { name: 'Chats' }).click();
  await world.advance(10 * HOUR_MS);
  await expectText(ben, 'Faded · deleted in 14 h');
  await pulseButton(ben).click();
  await expectText(ben, 'Read-only · deleted in 14 h');
  await world.advance(14 * HOUR_MS);
  await expectText(ben, /This conversation (has been deleted|is gone)/);
  await expectKept(ben).not.toMatch(/Taco truck|How long is it/);
  await press(ben, 'Delete');
  await expectKept(ben).not.toMatch(/Half a thought/);
});

test('the timeline explains the deadline, and those who wrote are warned before it', async ({
  world,
}) => {
  const ben = await world.phone('Ben');
  await startInTown(ben.member, { lifetimeH: 3 });
  await pulseButton(ben).click();
  await write(ben, 'Joining the line now');
  await ben.expectState('scheduled').toHaveLength(1);

  await world.advance(102 * MINUTE_MS);
  await ben.page.getByRole('button', { name: /Fades in 1[78] min/ }).click();
  await expectText(
    ben,
    /Nobody has written since \d\d:\d\d( yesterday)?. One message keeps it open until/
  );
  await expectText(ben, '1 message added 30 min');
  await expect(ben.page.getByRole('listitem', { name: 'the deadline that counts' })).toContainText(
    'Two quiet hours'
  );
  await ben.checkpoint('pulse-timeline');

  await world.advance(9 * MINUTE_MS);
  await ben
    .expectState('notifications')
    .toMatchObject([{ title: 'Taco truck queue', body: expect.stringContaining('May fade at') }]);
  await press(ben, 'Write something');
  await expect(composerOf(ben)).toBeFocused();
  await write(ben, 'Still here');
  await expectText(ben, 'Fades in 2 h');
  await expectText(ben, 'Back to 2 h');
  await ben.expectState('notifications').toEqual([]);
  await ben.expectState('scheduled').toHaveLength(1);

  await press(ben, 'Pulse info');
  await chooseAlerts(ben.page, 'None');
  await ben.expectState('scheduled').toEqual([]);
});

test('offline past the deadline it may have faded, and only the server can tell', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const ben = await world.phone('Ben', { clockSkewMs: 0 });
  const { id } = await startInTown(ana);
  await joinPulse(ben.member, id, TOWN_CENTRE);
  await pulseButton(ben).click();
  const passOffline = async (ms: number) => {
    await world.advance(ms);
    await ben.advanceClock(ms);
    await expectText(ben, 'May have faded');
  };

  await ben.goOffline();
  await ana.socket.say(id, 'Sold out of fish, mushroom is great');
  await passOffline(70 * MINUTE_MS);
  await write(ben, 'Worth the wait. Thanks all!');
  await ben.goOnline();
  await expectText(ben, /Fades in (49|50) min/);

  await ben.goOffline();
  await passOffline(HOUR_MS);
  await write(ben, 'Anyone still there?');
  await ben.goOnline();
  await expectText(ben, 'Faded before this sent');
  await expect(ben.page.getByRole('group', { name: 'This pulse has faded' })).toContainText(
    '2 hlong2people2messages'
  );
  await ben.checkpoint('pulse-faded');
});

test('a phone whose clock is two hours off counts down and warns at the right time', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const { id, expiresAt } = await startInTown(ana);
  const ben = await world.phone('Ben', { clockSkewMs: 2 * HOUR_MS });
  await openNearby(ben);
  await expect(pulseButton(ben)).toHaveAccessibleName(/, (1 h|59 min) left/);
  await joinFromNearby(ben);
  await write(ben, 'First');
  await ana.socket.next('message.new');
  await ana.socket.say(id, 'Second');

  await expectMessages(ben.page, ['First', 'Second']);
  await expectText(ben, /Fades in (2 h|1 h 59 min)/);
  // Two messages earned an hour, the warning comes ten minutes early, and the phone is two ahead.
  const warnAt = Date.parse(expiresAt) + HOUR_MS - 10 * MINUTE_MS + 2 * HOUR_MS;
  await ben.expectState('scheduled').toMatchObject([{ atMs: expect.closeTo(warnAt, -4) }]);
});

test('a creator who has left a pulse can still end it', async ({ world }) => {
  const ana = await world.phone('Ana');
  const params = { id: (await startInTown(ana.member, { title: 'Sunset' })).id };
  await ana.member.call(conversationEndpoints.leave, { params });
  await openNearby(ana);
  await press(ana, 'Start pulse');
  await expectText(ana, 'A pulse that you left is still yours');
  await ana.checkpoint('pulse-left');
  await press(ana, 'End Sunset');
  await press(ana, 'End pulse');
  await expect(ana.page.getByText('still yours')).toBeHidden();
  expect(await ana.member.call(pulseEndpoints.get, { params })).toMatchObject({ state: 'ended' });
});

test('past the deletion time with the app closed, it opens offline with only my draft', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const { id } = await startInTown(ana);
  await startInTown(ana, { title: 'Never joined' });
  const ben = await world.phone('Ben', { clockSkewMs: 0 });
  await openNearby(ben);
  await joinFromNearby(ben);
  await write(ben, 'Secret salsa');
  await composerOf(ben).fill('Secret draft');
  await press(ben, 'Back');
  await ana.socket.say(id, 'Secret recipe');
  await ben.expectState('notifications').toHaveLength(1);
  await ana.socket.say(id, 'Secret sauce');
  await ana.socket.say(id, 'Secret spot');
  await ben.page.getByRole('tab', { name: 'Chats' }).click();
  const catchUp = ben.page.getByRole('button', { name: 'Catch up' });
  await expect(catchUp).toBeVisible();
  await expectKept(ben).toMatch(/(?=.*Never joined)(?=.*Secret salsa)(?=.*Secret draft)/);

  await ben.goOffline();
  await ben.closeApp();
  await ben.advanceClock(2 * HOUR_MS + DAY_MS + MINUTE_MS);
  await ben.openApp();

  await expectKept(ben).not.toMatch(/Taco truck|Never joined|Secret (?!draft)/);
  await press(ben, 'Not sent Secret draft');
  await press(ben, 'Delete');
  await press(ben, 'Back');
  await expectKept(ben).not.toMatch(new RegExp(`Taco truck|Never joined|Secret|${id}`));
  await expect(ben.page.getByRole('heading', { name: 'Chats' })).toBeVisible();
  await expect(pulseButton(ben)).toBeHidden();
  await expect(catchUp).toBeHidden();
  await expect(ben.page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

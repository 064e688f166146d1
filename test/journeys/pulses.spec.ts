import { MINUTE_MS, pulseEndpoints } from '@hereabouts/contracts';
import { joinPulse } from '../server/pulses';
import {
  expectText,
  joinFromNearby,
  openNearby,
  press,
  pulseButton,
  startInTown,
  write,
} from './steps/pulses';
import { expect, test, TOWN_CENTRE, walk } from './support';

test('acceptance check 5: a 500 m pulse is seen from 300 m away, and not from 2 km', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  await openNearby(ana);
  await expectText(ana, 'Nothing happening nearby. Start a pulse');
  await press(ana, 'Start pulse');
  const title = ana.page.getByRole('textbox', { name: 'Title' });
  await title.fill('Ta');
  await press(ana, 'Start pulse');
  await expectText(ana, 'Use 3 to 60 characters.');
  await title.fill('Taco truck queue');
  await ana.page.getByRole('radio', { name: '500 m' }).click();
  await ana.checkpoint('pulse-composer');
  await press(ana, 'Start pulse');
  await expectText(ana, 'Fades in 2 h');

  const ben = await world.phone('Ben', { position: walk({ eastM: 300 }) });
  const cam = await world.phone('Cam', { position: walk({ northM: 2000 }) });
  await Promise.all([openNearby(ben), openNearby(cam)]);
  await expect(pulseButton(ben)).toHaveAccessibleName(
    'Taco truck queue, 300 m, 1 person, New, 2 h left'
  );
  await expectText(cam, 'Nothing happening nearby. Start a pulse');
});

test('two people talk live under aliases, and stay joined after moving away', async ({ world }) => {
  const ana = await world.phone('Ana Lindqvist');
  await startInTown(ana.member, { description: 'How long is it right now?' });
  await pulseButton(ana).click();
  const ben = await world.phone('Ben', { position: walk({ eastM: 150 }) });
  await openNearby(ben);
  await pulseButton(ben).click();
  await expectText(ben, `You appear as ${ben.member.me.pulseAlias}`);
  await ben.checkpoint('pulse-preview');
  await press(ben, 'Join');

  await expectText(ana, `You are ${ana.member.me.pulseAlias} · 2 people`);
  await write(ana, 'About ten minutes from the flag');
  await expect(ana.page.getByRole('status', { name: 'Your message added 30 min' })).toBeVisible();
  await expectText(ben, 'About ten minutes from the flag');
  await expectText(ben, /Fades in 1 h (29|30) min/);

  await ben.moveTo(walk({ eastM: 3000 }));
  await press(ben, 'Back');
  await expectText(ben, 'Nothing happening nearby');
  await ben.page.getByRole('tab', { name: 'Chats' }).click();
  await pulseButton(ben).click();
  await write(ben, 'Gave up, enjoy!');
  await expectText(ana, 'Gave up, enjoy!');

  const received = await ben.received();
  const { id, phone } = ana.member.me;
  for (const secret of ['Lindqvist', id, phone, '"lat"', TOWN_CENTRE.lat.toFixed(4)]) {
    expect(received).not.toContain(secret);
  }

  await press(ben, 'Leave');
  await expectText(ben, 'Leave this pulse?');
  await press(ben, 'Leave');
  await expectText(ben, 'No conversations yet');
  await expectText(ana, ' · 1 person');
});

test('the list refreshes on a move of 50 m and every 60 s, and is kept for offline', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const ben = await world.phone('Ben', { clockSkewMs: 0 });
  await startInTown(ana, { title: 'First' });
  await openNearby(ben);
  await expectText(ben, '1 within range · updated just now');
  const searches: string[] = [];
  ben.page.on('request', request => {
    if (request.url().includes('/pulses/nearby')) searches.push(request.url());
  });

  const [shifted, moved] = [walk({ northM: 45 }), walk({ northM: 55 })];
  await ben.moveTo(shifted);
  await startInTown(ana, { title: 'Second' });
  await ben.moveTo(moved);
  await expect(pulseButton(ben, 'Second')).toBeVisible();
  expect(searches.join()).toContain(`lat=${moved.lat}`);
  expect(searches.join()).not.toContain(`lat=${shifted.lat}`);

  await startInTown(ana, { title: 'Third' });
  await ben.advanceClock(MINUTE_MS);
  await expect(pulseButton(ben, 'Third')).toBeVisible();

  await ben.goOffline();
  await ben.setLocationSignal('searching');
  await ben.advanceClock(12 * MINUTE_MS);
  await ben.openApp();
  await openNearby(ben);
  await expectText(ben, '3 within range · updated 12 min ago');
  await ben.checkpoint('nearby-offline');
  expect(JSON.stringify(await ben.storage())).not.toContain(String(moved.lat));
});

test('back from a pocket, the list waits for a new position', async ({ world }) => {
  await startInTown(await world.member('Ana'));
  const ben = await world.phone('Ben');
  await openNearby(ben);
  await expectText(ben, '1 within range');

  await ben.setInFront(false);
  await ben.setLocationSignal('searching');
  await ben.moveTo(walk({ eastM: 3000 }));
  await world.advance(30 * MINUTE_MS);
  await expectText(ben, '30m');
  await ben.setInFront(true);
  await expectText(ben, 'Finding where you are · updated 30 min ago');
  await ben.setLocationSignal('precise');
  await expectText(ben, 'Nothing happening nearby');
});

test('acceptance check 7: location denied shows the explanation and a link to Settings', async ({
  world,
}) => {
  await startInTown(await world.member('Ana'));
  const ben = await world.phone('Ben', { permissions: { location: 'denied' } });
  await openNearby(ben);
  await expectText(ben, 'Hereabouts uses your location to find pulses and people near you.');
  await ben.checkpoint('location-denied');

  await press(ben, 'Open Settings');
  await ben.page.getByRole('checkbox', { name: 'Location', exact: true }).check();
  await press(ben, 'Done');
  await expect(pulseButton(ben)).toBeVisible();
});

test('every other location state says what to do next', async ({ world }) => {
  await startInTown(await world.member('Ana'));
  const ben = await world.phone(await world.member('Ben', { locationSharing: false }), {
    permissions: { location: 'undetermined' },
    locationSignal: 'servicesOff',
  });
  await openNearby(ben);
  await press(ben, 'Turn on location sharing');
  await expectText(ben, 'Location services are off');

  await ben.setLocationSignal('timedOut');
  await press(ben, 'Try again');
  await expectText(ben, 'See what is around you');
  await press(ben, 'Allow');
  await expectText(ben, "Couldn't find where you are");

  await ben.setLocationSignal('approximate');
  await expectText(ben, 'Your location is approximate');
  await pulseButton(ben).click();
  await ben.moveTo(walk({ eastM: 600 }));
  await press(ben, 'Join');
  await expectText(ben, "You're too far away to join this pulse.");

  await press(ben, 'Report pulse');
  await ben.page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await press(ben, 'Send report');
  await expectText(ben, 'Report sent. Thank you.');

  await test.step('the list follows a walk again once the services are back on', async () => {
    await ben.page.getByRole('tab', { name: 'Chats' }).click();
    await ben.setLocationSignal('servicesOff');
    await openNearby(ben);
    await expectText(ben, 'Location services are off');
    await ben.setLocationSignal('precise');
    await press(ben, 'Try again');
    await expectText(ben, 'Nothing happening nearby. Start a pulse');
    await ben.moveTo(walk({ eastM: 100 }));
    await expect(pulseButton(ben)).toBeVisible();
  });
});

test('a crowd of pulses is paged, and filtered beyond its first page', async ({ world }) => {
  for (let host = 0; host < 17; host++) {
    const member = await world.member(`Host ${host}`);
    await Promise.all([0, 1, 2].map(n => startInTown(member, { title: `Stage ${host * 3 + n}` })));
  }
  const ben = await world.phone('Ben');
  await startInTown(ben.member, { ...walk({ eastM: 400 }), title: 'Café queue' });
  await openNearby(ben);
  await expectText(ben, '50+ within range');

  await ben.page.getByRole('radio', { name: 'Joined' }).click();
  await expectText(ben, '1 found');
  await expect(pulseButton(ben, 'Café queue, 400 m')).toBeVisible();

  await ben.page.getByRole('radio', { name: 'All 50+' }).click();
  await pulseButton(ben, 'Stage').first().hover();
  await expect(async () => {
    await ben.page.mouse.wheel(0, 3000);
    await expect(pulseButton(ben, 'Café queue')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('at the limit of three, the composer offers to end one and keeps what was typed', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  for (const title of ['Morning swim', 'Ride back', 'Sunset'])
    await startInTown(ana.member, { title });
  await openNearby(ana);
  await press(ana, 'Start pulse');
  await expectText(ana, 'You have 3 pulses going');
  await ana.page.getByRole('textbox', { name: 'Title' }).fill('Night market');
  await ana.checkpoint('pulse-limit');

  await press(ana, 'End Morning swim');
  await press(ana, 'End pulse');
  await expect(ana.page.getByText('You have 3 pulses going')).toBeHidden();
  await ana.goOffline();
  await press(ana, 'Start pulse');
  await expectText(ana, "Can't connect.");
  await ana.goOnline();
  await press(ana, 'Start pulse');
  await expectText(ana, 'Say the first thing');
  const { items } = await ana.member.call(pulseEndpoints.mine);
  expect(items.map(pulse => pulse.title)).toEqual(['Ride back', 'Sunset', 'Night market']);
});

test('the creator removes a message and its writer, who cannot come back', async ({ world }) => {
  const [ana, ben] = [await world.phone('Ana'), await world.phone('Ben')];
  await startInTown(ana.member, { description: 'How long is it right now?' });
  await openNearby(ben);
  await joinFromNearby(ben);
  await write(ben, 'Buy my mixtape');

  await pulseButton(ana).click();
  await ana.page.getByTestId('message').getByText('Buy my mixtape').click();
  await press(ana, 'Remove message');
  await press(ana, 'Remove');
  await expectText(ben, 'This message was removed');

  await press(ana, 'Pulse info');
  await expectText(ana, 'reaches 500 m');
  await ana.checkpoint('pulse-info');
  await press(ana, ben.member.me.pulseAlias);
  await press(ana, 'Remove from pulse');
  await press(ana, 'Cancel');
  await press(ana, 'Back');

  await write(ben, 'Only a fiver');
  await ana.page.getByTestId('message').getByText('Only a fiver').click();
  await press(ana, `Remove ${ben.member.me.pulseAlias} from pulse`);
  await ana.page.getByRole('checkbox', { name: 'Remove their messages too' }).click();
  await press(ana, 'Remove');
  const toast = ana.page.getByRole('status').filter({ hasText: 'was removed' });
  const back = (await ana.page.getByRole('button', { name: 'Back' }).boundingBox())!;
  await expect
    .poll(async () => (await toast.boundingBox())?.y)
    .toBeGreaterThan(back.y + back.height);
  await expect(ana.page.getByTestId('message').getByText('Only a fiver')).toBeHidden();
  await expectText(ben, 'You were removed from this conversation');

  await press(ben, 'Back');
  await pulseButton(ben).click();
  await expectText(ben, 'You were removed from this pulse.');
  await expect(ben.page.getByRole('button', { name: 'Join', exact: true })).toBeHidden();
});

test('the creator ends a pulse early, and it closes live for the others', async ({ world }) => {
  const [ana, ben] = [await world.phone('Ana'), await world.phone('Ben')];
  await joinPulse(ben.member, (await startInTown(ana.member)).id, TOWN_CENTRE);
  await pulseButton(ben).click();
  await press(ben, 'Pulse info');
  await expectText(ben, 'Report pulse');
  await expect(ben.page.getByText('End pulse early')).toBeHidden();
  await press(ben, 'Back');

  await pulseButton(ana).click();
  await press(ana, 'Pulse info');
  await press(ana, 'End pulse early');
  await press(ana, 'End pulse');

  await expectText(ben, 'Ended by its creator');
  await expectText(ben, 'This pulse has ended');
  await expect(ben.page.getByRole('textbox', { name: 'Message' })).toBeHidden();
});

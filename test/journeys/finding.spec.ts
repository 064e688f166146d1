import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { answerTip, pin } from '../server/board';
import { directChat } from '../server/conversations';
import { endPulse, joinPulse } from '../server/pulses';
import { expectText, openNearby, press, pulseButton, startInTown } from './steps/pulses';
import { expect, test, TOWN_CENTRE, walk } from './support';

test('a visitor finds the busy pulse among many, and reads a little before joining', async ({
  world,
}) => {
  const crowd = await Promise.all(['Ana', 'Bo', 'Cam'].map(name => world.member(name)));
  const [ana, bo, cam] = crowd;
  const lost = await startInTown(bo, { ...walk({ eastM: 300 }), title: 'Lost and found' });
  await bo.socket.say(lost.id, 'Found a blue hat');
  const { id } = await startInTown(ana, {
    title: 'Main stage',
    description: 'Set times, lost friends, spare earplugs',
  });
  for (const member of [bo, cam]) await joinPulse(member, id, TOWN_CENTRE);
  await pin(ana, await ana.socket.say(id, 'Headliner moved to 22:15'));
  await answerTip(cam, await bo.socket.say(id, 'Free water behind the big wheel'));
  await world.advance(31 * MINUTE_MS);
  for (let n = 1; n <= 10; n++) await crowd[n % 3].socket.say(id, `Song number ${n}!`);
  for (const title of ['Shuttle bus', 'Ride back', 'Swim']) {
    await startInTown(cam, { ...walk({ northM: 150 }), title });
  }

  const dee = await world.phone('Dee');
  const chip = (name: string) => dee.page.getByRole('radio', { name });
  await openNearby(dee);
  await expect(pulseButton(dee, 'Main stage, Here, 3 people, Busy')).toBeVisible();
  await expect(pulseButton(dee, 'Lost and found, 300 m, 1 person, 31 min ago')).toBeVisible();
  await expect(pulseButton(dee, 'Swim, 150 m, 1 person, New')).toBeVisible();
  await expect(dee.page.getByTestId('activity')).toHaveCount(2);
  await expect(chip('All')).toBeHidden();

  await startInTown(bo, { ...walk({ northM: 450 }), title: 'Taco truck queue' });
  await world.advance(MINUTE_MS);
  await expect(chip('All 6')).toBeChecked();
  await dee.checkpoint('nearby-crowd');
  await chip('Joined 0').click();
  await press(dee, 'Show all pulses');
  await chip('New 4').click();
  await expect(pulseButton(dee, 'Main stage')).toBeHidden();
  await chip('Busy 1').click();
  await expect(pulseButton(dee, 'Swim')).toBeHidden();

  await pulseButton(dee, 'Main stage').click();
  const sheet = dee.page.getByRole('dialog');
  await expect(sheet.getByRole('article')).toContainText(['Pinned by the host', 'Free water']);
  await expect(sheet.getByText(/^Song/)).toContainText(['6', '7', '8', '9', '10']);
  await expectText(dee, 'Anyone in range can read what you write');
  await dee.checkpoint('peek');
  await press(dee, 'Join');
  await press(dee, 'Back');
  await expect(chip('Joined 1')).toBeVisible();
});

test('an invitation travels as a link and a card, and opens after sign-up, from afar and too late', async ({
  world,
}) => {
  const ana = await world.phone('Ana');
  const ben = await world.phone('Ben', { position: walk({ eastM: 2000 }) });
  await ana.member.socket.say(await directChat(ana.member, ben.member), 'Where are you?');
  const { id } = await startInTown(ana.member, { title: 'Main stage' });
  const link = `hereabouts://p/${id}`;

  await pulseButton(ana, 'Main stage').click();
  await press(ana, 'Invite people');
  await expect(ana.page.getByRole('img', { name: 'QR code of the invitation' })).toBeVisible();
  await expectText(ana, 'They can join from within 500 m.');
  await ana.checkpoint('invite');
  await press(ana, 'Copy');
  await ana.expectState('clipboard').toBe(link);
  await press(ana, 'Send in a chat');
  await press(ana, 'Send to Ben');
  await expect(ana.page.getByTestId('message').getByText('Main stage')).toBeVisible();

  await test.step('out of range it says so, and gives no distance and no messages', async () => {
    await ana.member.socket.say(id, 'We are left of the mixer');
    await ben.page.getByRole('button', { name: 'Invitation to a pulse' }).click();
    await press(ben, 'Accept');
    await expect(pulseButton(ben, 'Main stage')).toContainText('1 person');
    await expect(ben.page.getByText(link)).toHaveCount(0);
    await ben.checkpoint('invitation-card');
    await pulseButton(ben, 'Main stage').click();
    await expectText(ben, "You're too far away to join this pulse.");
    await ben.checkpoint('invitation-far');
    expect(await ben.received()).not.toMatch(/distanceM|mixer/);

    await ben.moveTo(walk({ eastM: 100 }));
    await press(ben, 'Check again');
    await expectText(ben, 'We are left of the mixer');
    await press(ben, 'Close');
  });

  await test.step('opened before sign-up, it waits', async () => {
    const cam = await world.freshPhone();
    await cam.openInApp(link);
    const field = (name: string) => cam.page.getByRole('textbox', { name });
    await field('Your phone number').fill('+447400123456');
    await press(cam, 'Send code');
    await expect(field('6-digit code')).toBeVisible();
    await field('6-digit code').fill(await world.codeFor('+447400123456'));
    await field('Your name').fill('Cam');
    await press(cam, 'Continue');
    await expectText(cam, 'We are left of the mixer');
    await press(cam, 'Join');
    await expectText(cam, ' · 2 people');

    await press(cam, 'Pulse info');
    await press(cam, 'Invite people');
    await press(cam, 'Share link');
    await cam.expectState('shares').toEqual([`Join “Main stage” on Hereabouts: ${link}`]);
  });

  await test.step('after fading it offers no Join, and once deleted not even the title', async () => {
    await world.advance(2 * HOUR_MS);
    await expect(pulseButton(ben, 'Main stage')).toContainText('Faded');
    await ben.setPermission('location', 'denied');
    await ben.openInApp(link);
    await expectText(ben, 'This pulse is over.');
    await expect(ben.page.getByRole('button', { name: 'Join', exact: true })).toBeHidden();
    await press(ben, 'Close');

    await world.advance(DAY_MS);
    await pulseButton(ben, 'This pulse is gone').click();
    await expectText(ben, 'Pulses are deleted a day after they fade.');
    await expect(ben.page.getByText('Main stage')).toHaveCount(0);
  });
});

test('an empty town offers titles to start with, and tells when a pulse starts', async ({
  world,
}) => {
  const ana = await world.member('Ana');
  const ben = await world.phone('Ben', { size: { width: 320, height: 568 } });
  const tab = (name: string) => ben.page.getByRole('tab', { name, exact: true });
  const dot = tab('Pulse Around Me, a new pulse');
  await openNearby(ben);
  await ben.checkpoint('empty-town');
  await expect(ben.page.getByText('Tell me when a pulse starts here')).toBeInViewport();
  await press(ben, 'Tell me when a pulse starts here');
  await press(ben, 'Stop watching');
  await expect.poll(() => ben.storage()).not.toHaveProperty(['pulses.watch']);
  await press(ben, 'Tell me when a pulse starts here');
  await expectText(ben, 'while the app runs or stays connected');
  await ben.checkpoint('watching');

  await test.step('the watch outlasts a restart, and a walk away', async () => {
    await ben.moveTo(walk({ eastM: 3000 }));
    await ben.openApp();
    await startInTown(ana, { title: 'Quiz night', lifetimeH: 3 });
    await world.advance(MINUTE_MS);
    await expect(dot).toBeVisible();
    await ben.pressNotification('Quiz night');
    await expect(pulseButton(ben, 'A pulse started at your spot')).toContainText('Quiz night');
    await ben.checkpoint('watch-news');
    await tab('Chats').click();
    await expect(dot).toBeHidden();
  });

  await test.step('the next one gives a dot at once, and a notification after an hour', async () => {
    await startInTown(ana, { title: 'Night market', lifetimeH: 3 });
    await world.advance(MINUTE_MS);
    await expect(dot).toBeVisible();
    expect((await ben.state()).notifications).toEqual([]);
    await world.advance(HOUR_MS);
    await ben.pressNotification('Night market');
  });

  await test.step('a closing card offers it too, and a week later the spot is forgotten', async () => {
    await press(ben, "What's on tonight?");
    await expect(ben.page.getByRole('textbox', { name: 'Title' })).toHaveValue(
      "What's on tonight?"
    );
    const started = ben.page.waitForResponse(response => response.request().method() === 'POST');
    await press(ben, 'Start pulse');
    await expectText(ben, 'Say the first thing');
    await endPulse(ben.member, (await (await started).json()).id);
    await expectText(ben, 'This pulse has ended');
    await press(ben, 'Tell me when a pulse starts here');
    await expectText(ben, 'Watching this spot');
    expect(await ben.storage()).toHaveProperty(['pulses.watch']);

    await world.advance(7 * DAY_MS);
    await expect.poll(() => ben.storage()).not.toHaveProperty(['pulses.watch']);
  });
});

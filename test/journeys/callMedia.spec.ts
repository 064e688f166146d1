import {
  callEntries,
  callScreen,
  connect,
  expectAllReleased,
  expectArriving,
  expectHardware,
  expectStopped,
  openChatWith,
  reception,
  toggle,
} from './steps/calls';
import { chatRow, expectStatus, send } from './steps/chat';
import { press } from './steps/controls';
import { expect, test } from './support';

// `npm run test:relay` runs these again, with a coturn for the server to hand out.
const isRelayed = process.env.TURN_URLS !== undefined;

test('two strangers see and hear each other, until one mutes and turns the camera off', async ({
  world,
}) => {
  const priya = await world.phone('Priya Nair');
  const ben = await world.phone('Ben Okafor');
  await openChatWith(priya, ben.member);
  await connect(priya, ben, 'Video call');

  const theirVideo = ben.page.getByTestId('their-video').locator('video');
  for (const phone of [priya, ben]) {
    await expectArriving(phone, 'audioBytes', 'audioEnergy', 'frames');
    const { route } = await reception(phone);
    expect(route.map(type => type === 'relay')).toEqual([isRelayed, isRelayed]);
    expect(/typ (host|srflx)/.test(await phone.received())).toBe(!isRelayed);
  }
  await expect(theirVideo).not.toHaveJSProperty('videoWidth', 0);
  await expectHardware(ben).toMatchObject({ route: 'speaker', notice: 'ongoing' });

  await toggle(priya, 'Mute');
  await expect(callScreen(ben)).toContainText('Their mic is muted');
  await ben.checkpoint('call-video');
  await toggle(priya, 'Camera');
  await expect(callScreen(ben)).toContainText('Their camera is off');
  await expectHardware(priya).toMatchObject({ open: ['audio'] });
  await expectStopped(ben, 'audioEnergy', 'frames');
  await ben.checkpoint('call-camera-off');

  await toggle(priya, 'Mute');
  await toggle(priya, 'Camera');
  await press(priya.page, 'Flip camera');
  await expectHardware(priya).toMatchObject({ open: ['audio', 'video'] });
  await expectArriving(ben, 'audioEnergy', 'frames');
  await press(ben.page, 'Hide controls');
  await expect(callScreen(ben).getByRole('switch')).toHaveCount(0);
  await press(ben.page, 'Show controls');

  await press(ben.page, 'Hang up');
  for (const phone of [priya, ben]) await expectAllReleased(phone);
  await expect(callEntries(priya)).toHaveText([/Video call · \d+ (s|min)/]);
  await expect(chatRow(ben.page, 'Priya Nair')).toContainText('Video call');
  await expect(ben.page.getByRole('img', { name: 'unread' })).toHaveCount(0);
  await ben.expectState('notifications').toEqual([]);
});

test('a denied camera leaves a call audio-only, which outlasts a restart of the server but not of the app', async ({
  world,
}) => {
  const size = { width: 320, height: 568 };
  const ana = await world.phone('Ana', { permissions: { camera: 'denied' }, size });
  const noor = await world.phone('نور حداد');
  await openChatWith(ana, noor.member);
  await connect(ana, noor, 'Video call');
  await expect(callScreen(ana)).toContainText('Camera unavailable');
  await expect(callScreen(noor)).toContainText('Their camera is off');
  await expectArriving(noor, 'audioEnergy');
  await expectArriving(ana, 'audioEnergy', 'frames');
  await toggle(noor, 'Camera');
  await toggle(ana, 'Speaker');
  await expectHardware(ana).toMatchObject({ open: ['audio'], route: 'earpiece' });
  await ana.checkpoint('call-no-camera-small');

  await press(ana.page, 'Minimise call');
  const { iceName } = await reception(ana);
  await world.stopServer();
  await toggle(noor, 'Mute');
  await send(ana.page, 'Still here');
  await world.startServer();
  await expectStatus(ana.page, 'Still here', 'Sent');
  await ana.checkpoint('call-bar-small');

  await press(ana.page, 'Return to call with نور حداد');
  for (const notice of ['Their mic is muted', 'Their camera is off', 'Camera unavailable'])
    await expect(callScreen(ana).getByText(notice)).toBeInViewport({ ratio: 1 });
  expect((await reception(ana)).iceName).not.toBe(iceName);
  await expectArriving(noor, 'audioEnergy');

  await ana.openApp();
  await expect(callScreen(noor)).toContainText(/Connection lost · \d+:\d\d/);
  await expectAllReleased(noor);
  await noor.checkpoint('call-lost');
  await press(noor.page, 'Call again');

  // Hang up takes the place of Accept, under the second tap.
  const accept = callScreen(ana).getByRole('button', { name: 'Accept' });
  await accept.click({ clickCount: 2, delay: 60, position: { x: 60, y: 40 } });
  await expect(callScreen(noor).getByRole('timer')).toBeVisible();
  await press(ana.page, 'Hang up');
  await expectAllReleased(noor);
});

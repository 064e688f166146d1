import { meEndpoints } from '@hereabouts/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/client/apiClient';
import { PLATFORMS, type Platform } from '../../dev/phone/cli';
import { tell } from '../server/calls';
import { accept, chatOf, directChat, textsOf } from '../server/conversations';
import { lonelySpot, startPulse } from '../server/pulses';
import type { Member } from '../server/testServer';
import { useServer } from '../server/useServer';
import { Disk } from './modules/disk';
import { Tray } from './modules/tray';
import { NativeHost } from './nativeHost';
import { createRegistry, doNothing } from './registry';

const server = useServer();
let lastNumber = 447400900100;

function newProcess(phone: ConstructorParameters<typeof NativeHost>[0]) {
  const app = new NativeHost(phone);
  onTestFinished(() => {
    app.kill();
    app.throwIfBroken();
  });
  return app;
}

/** Installs the app, and signs up through its screens. */
async function signedUp(platform: Platform) {
  const [disk, tray, position] = [new Disk(), new Tray(), lonelySpot()];
  const phone = { platform, disk, tray, position, serverUrl: server.url };
  const number = `+${++lastNumber}`;
  const app = newProcess(phone);
  app.launch();
  await app.screen.type('Your phone number', number);
  await app.screen.press('Send code');
  await app.screen.see('We sent a 6-digit code');
  await app.screen.type('6-digit code', server.sms.codes.get(number)!);
  await app.screen.type('Your name', 'Sam Rivera');
  await app.screen.press('Continue');
  await app.screen.see('No conversations yet');

  const stored = disk.keychain.get('app.hereabouts.session')!;
  expect(stored.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  const client = new ApiClient(server.url, stored.password);
  const { id, displayName } = await client.call(meEndpoints.get);
  expect(displayName).toBe('Sam Rivera');
  const sam = Object.assign(client, { id }) as Member;
  const noor = await server.member({ displayName: 'Noor Haddad' });
  return { phone, app, tray, sam, noor };
}

async function acceptedChat(from: Member, to: Member) {
  const conversationId = await directChat(from, to);
  await from.socket.say(conversationId, 'Hello');
  await accept(to, conversationId);
  return conversationId;
}

async function notified(tray: Tray, body: string) {
  await expect.poll(() => tray.shown.map(shown => shown.body)).toContain(body);
  return tray.shown.find(shown => shown.body === body)!;
}

async function ring(caller: Member, conversationId: string, tray: Tray) {
  expect(await tell(caller.socket, { type: 'call.invite', conversationId, media: 'audio' })).toBe(
    'ok'
  );
  return notified(tray, 'Incoming voice call');
}

const SET_AND_ALLOW_WHILE_IDLE = 1;
const PAYLOADS = {
  android: {
    body: '&#60;b&#62;Gate 4&#60;/b&#62;',
    message: {
      channelId: 'messages',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [{ title: 'Reply', input: { placeholder: 'Message' } }, { title: 'Mark read' }],
    },
    call: {
      channelId: 'incoming-call',
      category: 'call',
      loopSound: true,
      fullScreenAction: { launchActivity: 'default' },
      actions: [
        { title: 'Decline' },
        { title: 'Accept', pressAction: { launchActivity: 'default' } },
      ],
    },
  },
  ios: {
    body: '<b>Gate 4</b>',
    message: { sound: 'default', threadId: expect.stringMatching(/^messages:/) },
    call: { sound: 'default', categoryId: 'call:incoming' },
  },
};

test.each(PLATFORMS)(
  '%s: signs in, writes in a pulse nearby, and notifies of a message and a call',
  async platform => {
    const { phone, app, tray, sam, noor } = await signedUp(platform);
    const { screen } = app;
    const pulse = await startPulse(noor, { ...phone.position, title: 'Taco truck queue' });

    await screen.press('Pulse Around Me');
    await screen.press('Taco truck queue');
    await screen.press('Join');
    await screen.type('Message', 'How long is the wait?');
    await screen.press('Send');
    await expect.poll(() => textsOf(noor, pulse.id)).toContain('How long is the wait?');

    const conversationId = await acceptedChat(noor, sam);
    app.setAppState('background');
    await noor.socket.say(conversationId, '<b>Gate 4</b>');
    const expected = PAYLOADS[platform];
    const message = await notified(tray, expected.body);
    expect(message).toMatchObject({ title: 'Noor Haddad', [platform]: expected.message });
    // The pulse's fade warning.
    await expect
      .poll(() => app.callsTo('NotifeeApiModule.createTriggerNotification').at(-1)?.[1])
      .toMatchObject({ alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE } });

    const call = await ring(noor, conversationId, tray);
    const { callId } = await noor.socket.next('call.ringing');
    expect(call).toMatchObject({
      title: 'Noor Haddad',
      data: { callId },
      [platform]: expected.call,
    });
    app.pressNotification(call, 'decline');
    await noor.socket.next('call.ended', ({ reason }) => reason === 'declined');

    app.pressNotification(message);
    app.setAppState('active');
    await screen.see('Hello');
  }
);

test('android: with no screen mounted, it gets a message, declines a call, marks read and replies', async () => {
  const { phone, app, tray, sam, noor } = await signedUp('android');
  const conversationId = await acceptedChat(noor, sam);
  await app.screen.press('Stay connected');
  await app.screen.press('Battery settings');
  await expect
    .poll(() => app.callsTo('NotifeeApiModule.openBatteryOptimizationSettings'))
    .toHaveLength(1);
  app.kill();

  const service = newProcess(phone);
  service.startInBackground();
  await noor.socket.say(conversationId, 'At the gate');
  const message = await notified(tray, 'At the gate');
  expect(service.callsTo('BackgroundAndroid.setStayConnected')).toEqual([[true]]);

  const call = await ring(noor, conversationId, tray);
  const buttons = [message, call].flatMap(({ android }) => android!.actions!);
  const opening = buttons.filter(({ pressAction }) => pressAction.launchActivity);
  expect(opening).toMatchObject([{ title: 'Accept' }]);
  service.pressNotification(call, 'decline');
  await noor.socket.next('call.ended', ({ reason }) => reason === 'declined');
  expect(service.callsTo('BackgroundAndroid.setOverLockScreen')).toEqual([[true], [false]]);
  expect(service.callsTo('InCallManager.startRingtone')).toEqual([]);

  service.pressNotification(message, 'markRead');
  await expect.poll(() => chatOf(sam, conversationId)).toMatchObject({ unreadCount: 0 });
  await expect.poll(() => tray.shown).toEqual([]);
  expect(service.screen.text()).toBe('');

  await noor.socket.say(conversationId, 'Coming?');
  const question = await notified(tray, 'Coming?');
  service.kill();
  const startedByReply = newProcess(phone);
  startedByReply.startInBackground();
  startedByReply.pressNotification(question, 'reply', 'Two minutes');
  await expect.poll(() => textsOf(noor, conversationId)).toContain('Two minutes');
});

test('the host names what it lacks', () => {
  const modules = createRegistry({
    platform: 'ios',
    standIns: { RNLocalize: { getNation: () => 'GB' } },
    onCall: doNothing,
    onProblem: doNothing,
  }) as Record<string, Record<string, () => void>>;
  expect(() => modules.Torch).toThrow('The native host lacks the native module Torch.');
  expect(() => modules.PhotoCache!.clear!()).toThrow('The native host lacks PhotoCache.clear.');
  expect(() => modules.RNLocalize).toThrow('The spec of RNLocalize has no method getNation.');
});

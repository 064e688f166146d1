import { beforeEach, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { CallingPhone } from '../../../../../test/calls/callingPhone';
import { pass } from '../../../../../test/chat/testPhone';
import { createSignal } from '../../api/signal';
import type { CallNotice, DeviceCallAudio } from '../../native/calls';
import type { NotificationData } from '../../native/device';
import { followCallScreen } from './callScreen';
import { pauseCameraWhileAway } from './cameraPause';
import { startNotices } from './notices';
import { startSounds } from './sounds';

let phone: CallingPhone;
beforeEach(() => void (phone = new CallingPhone()));

function listen() {
  const heard: string[] = [];
  const record =
    (_: unknown, name: string) =>
    (value = '') =>
      heard.push(`${name}(${value})`);
  startSounds(phone.machine, new Proxy({} as DeviceCallAudio, { get: record }));
  return heard;
}

function watchNotices() {
  const shown: (CallNotice | undefined)[] = [];
  const foreground = createStore(() => true);
  const presses = createSignal<NotificationData>();
  startNotices(phone.machine, {
    foreground,
    setNotice: notice => shown.push(notice),
    onPress: presses.subscribe,
    isSwitchedOn: () => true,
  });
  return { shown, foreground, press: presses.emit };
}

test('the ringtone stops before the sound of the call starts', async () => {
  const heard = listen();
  await phone.answer();
  phone.session.setSpeaker(false);
  phone.machine.hangUp();
  expect(heard.join(' ')).toBe(
    'setRinging(true) setRinging(false) start(video) setSpeaker(false) stop()'
  );
});

test('a caller hears the ringing tone until the answer', async () => {
  const heard = listen();
  await phone.connectAsCaller();
  phone.stop();
  expect(heard.join(' ')).toBe('start(video) setRingback(true) setRingback(false) stop()');
});

test('behind another app, a call is answered and ended from its notifications', async () => {
  const { shown, foreground, press } = watchNotices();
  await phone.hearRing();
  expect(shown.at(-1)).toBeUndefined();
  foreground.setState(false);
  expect(shown.at(-1)).toMatchObject({
    title: 'Ben',
    body: 'Incoming video call',
    actions: [{ title: 'Decline' }, { title: 'Accept' }],
  });

  press({ callId: 'an earlier call', action: 'accept' });
  expect(phone.state.phase).toBe('incoming');
  press({ callId: 'theirs', action: 'accept' });
  await pass(0);
  expect(shown.at(-1)).toMatchObject({ kind: 'ongoing', usesCamera: true });
  press({ callId: 'theirs', action: 'hangUp' });
  expect(shown.at(-1)).toBeUndefined();
  expect(phone.requests.map(({ type }) => type)).toEqual(['call.accept', 'call.end']);
});

test('a press that starts the app waits for its ring', async () => {
  watchNotices().press({ callId: 'theirs', action: 'decline' });
  await phone.hearRing();
  expect(phone.requests).toEqual([{ type: 'call.decline', callId: 'theirs' }]);
});

test('a locked phone shows the app from the ring, but not once the call is minimised or over', async () => {
  const shown: boolean[] = [];
  followCallScreen(phone.machine, isUp => shown.push(isUp));
  await phone.hearRing();
  expect(shown).toEqual([true]);
  phone.machine.accept();
  await pass(0);
  phone.machine.minimisedId.setState(phone.callId);
  phone.machine.minimisedId.setState(null);
  phone.machine.hangUp();
  phone.machine.dismiss();
  expect(shown).toEqual([true, false, true, false]);
});

test('a camera that would freeze behind another app reads as off, and returns only if it was on', async () => {
  const foreground = createStore(() => true);
  pauseCameraWhileAway(phone.machine, foreground);
  const heard = listen();
  await phone.connectAsCaller();
  async function cameraAfter(inFront: boolean) {
    foreground.setState(inFront);
    await pass(0);
    return phone.signals('status').at(-1);
  }
  expect(await cameraAfter(false)).toMatchObject({ cameraOn: false });
  expect(await cameraAfter(true)).toMatchObject({ cameraOn: true });
  expect(heard.slice(-2)).toEqual(['setVideo(false)', 'setVideo(true)']);

  phone.session.setCameraOn(false);
  await cameraAfter(false);
  expect(await cameraAfter(true)).toMatchObject({ cameraOn: false });
});

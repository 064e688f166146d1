import { beforeEach, expect, test } from 'vitest';
import { CallingPhone } from '../../../../../test/calls/callingPhone';
import { pass } from '../../../../../test/chat/testPhone';

let phone: CallingPhone;
beforeEach(() => void (phone = new CallingPhone()));

test('muting before the microphone has opened holds, and the other side is told', async () => {
  const answer = phone.hardware.prompt('audio');
  await phone.dial();
  phone.session.setMuted(true);
  answer(true);
  await phone.connectAsCaller();
  expect(phone.hardware.tracks[0]).toMatchObject({ source: 'microphone', enabled: false });
  expect(phone.signals('status')).toMatchObject([{ muted: true, cameraOn: true }]);
});

test('a denied camera leaves the call audio-only, until it is allowed', async () => {
  phone.hardware.permissions.video = false;
  await phone.connectAsCaller();
  expect(phone.state.phase).toBe('connected');
  expect(phone.session.state.getState()).toMatchObject({
    cameraOn: false,
    cameraUnavailable: true,
  });

  phone.hardware.permissions.video = true;
  phone.session.setCameraOn(true);
  await pass(0);
  expect(phone.hardware.peer.sentVideo).toMatchObject({ source: 'user' });
  expect(phone.signals('status')).toMatchObject([{ cameraOn: false }, { cameraOn: true }]);
});

test('flipping swaps the one open camera, and switching off releases it', async () => {
  await phone.connectAsCaller();
  phone.session.flipCamera();
  await pass(0);
  expect(phone.hardware.open).toEqual(['microphone', 'environment']);
  expect(phone.hardware.peer.sentVideo).toMatchObject({ source: 'environment' });
  phone.session.setCameraOn(false);
  await pass(0);
  expect(phone.hardware.open).toEqual(['microphone']);
  expect(phone.hardware.peer.sentVideo).toBeNull();
  expect(phone.signals('offer')).toHaveLength(1);
});

test('a camera that is switched off while it opens is never shown', async () => {
  await phone.connectAsCaller();
  const answer = phone.hardware.prompt('video');
  phone.session.flipCamera();
  await pass(0);
  phone.session.setCameraOn(false);
  phone.sent.length = 0;
  answer(true);
  await pass(0);
  expect(phone.signals('status')).toMatchObject([{ cameraOn: false }, { cameraOn: false }]);
  expect(phone.hardware.open).toEqual(['microphone']);
});

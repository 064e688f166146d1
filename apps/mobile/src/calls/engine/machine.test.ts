import { limits } from '@hereabouts/contracts';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { CallingPhone } from '../../../../../test/calls/callingPhone';
import { pass } from '../../../../../test/chat/testPhone';

let phone: CallingPhone;
beforeEach(() => void (phone = new CallingPhone()));

const refusal = (of: string, code: string) =>
  ({ type: 'error', of, error: { code, message: '' } }) as const;

describe('cancelling', () => {
  test('hanging up before any reply ends the call that the invitation made', async () => {
    await phone.dial();
    const { callId } = phone;
    phone.machine.hangUp();
    expect(phone.requests).toMatchObject([{ clientId: callId }, { type: 'call.end', callId }]);
    await phone.hearRing(callId, true);
    await phone.hearAccepted(callId);
    expect(phone.state.phase).toBe('ended');
    expect(phone.hardware.peers).toEqual([]);
  });

  test('a cancelled call stops ringing, and cannot then be accepted or ring again', async () => {
    await phone.hearRing();
    await phone.hear({ type: 'call.missed', callId: 'theirs' });
    await phone.answer();
    expect(phone.state.phase).toBe('idle');
    expect(phone.sent).toEqual([]);
  });

  test('a phone that has lost the server stops ringing by itself, and declines nothing', async () => {
    await phone.hearRing();
    await pass(limits.call.ringMs + 5000);
    expect(phone.state.phase).toBe('idle');
    expect(phone.sent).toEqual([]);
  });

  test.each(['audio', 'video'] as const)(
    'hanging up at the %s prompt releases what it grants',
    async kind => {
      const answer = phone.hardware.prompt(kind);
      await phone.dial();
      phone.machine.hangUp();
      answer(true);
      await pass(0);
      expect(phone.hardware.open).toEqual([]);
      expect(phone.sent).toEqual([]);
    }
  );

  test('an answer on another device stops this one, which leaves the call alone', async () => {
    const answer = phone.hardware.prompt('video');
    await phone.answer();
    await phone.hear({ type: 'call.ended', callId: 'theirs', reason: 'elsewhere' });
    answer(true);
    await pass(0);
    expect(phone.state).toMatchObject({ phase: 'ended', ending: 'elsewhere' });
    expect(phone.hardware.open).toEqual([]);
    expect(phone.sent).toEqual([]);
  });
});

describe('calling each other at once', () => {
  test('makes one connected call, even when candidates come before the offer', async () => {
    await phone.dial();
    await phone.hearRing();
    await phone.hearAccepted('theirs');
    await phone.hearSignal({ kind: 'candidate', round: 1, candidate: 'early' });
    await phone.hearSignal({ kind: 'offer', round: 1, sdp: 'theirs' });
    phone.hardware.peer.become('connected');

    expect(phone.state).toMatchObject({ phase: 'connected', call: { callId: 'theirs' } });
    expect(phone.hardware.peers).toMatchObject([{ candidates: ['early'] }]);
    expect(phone.hardware.open).toEqual(['microphone', 'user']);
    expect(phone.signals('offer')).toEqual([]);
    expect(phone.signals('answer')).toMatchObject([{ round: 1, sdp: 'sendrecv' }]);
  });

  test('during my permission prompt answers theirs instead', async () => {
    const answer = phone.hardware.prompt('audio');
    await phone.dial();
    await phone.hearRing();
    answer(true);
    await pass(0);
    expect(phone.requests).toEqual([{ type: 'call.accept', callId: 'theirs' }]);
  });

  test('never opens the microphone of someone who has already hung up', async () => {
    await phone.dial();
    phone.machine.hangUp();
    await phone.hearRing();
    await phone.hearAccepted();
    expect(phone.requests.at(-1)).toEqual({ type: 'call.end', callId: 'theirs', elapsedMs: 0 });
    expect(phone.hardware.open).toEqual([]);
  });
});

describe('a lost socket', () => {
  test('holds up an invitation, an accept or a goodbye only until it is back', async () => {
    const acts = [() => phone.dial(), () => phone.machine.hangUp(), () => phone.answer()];
    for (const act of acts) {
      phone.status.setState('connecting');
      await act();
      phone.reconnect();
    }
    await phone.hearRing();
    const types = phone.requests.map(({ type }) => type);
    expect(types).toEqual(['call.invite', 'call.end', 'call.resume', 'call.accept']);
  });

  test('is followed by a new round on the same connection, which ignores old answers', async () => {
    await phone.dial();
    await phone.hearAccepted();
    phone.reconnect();
    await phone.hearAccepted();
    expect(phone.signals('offer')).toMatchObject([{ sdp: 'first' }, { round: 2, sdp: 'restart' }]);
    await phone.hearSignal({ kind: 'answer', round: 1, sdp: 'stale' });
    expect(phone.hardware.peer.remote).toBeUndefined();
    await phone.hearSignal({ kind: 'answer', round: 2, sdp: 'fresh' });
    expect(phone.hardware.peers).toMatchObject([{ remote: { sdp: 'fresh' } }]);
  });
});

test('a dropped link restarts ICE, and the timer runs on', async () => {
  await phone.connectAsCaller();
  phone.hardware.peer.become('disconnected');
  await pass(20_000);
  expect(phone.state.phase).toBe('reconnecting');
  expect(phone.signals('offer').at(-1)).toMatchObject({ sdp: 'restart' });
  phone.hardware.peer.become('connected');
  await pass(100_000);
  phone.machine.hangUp();
  expect(phone.state).toMatchObject({ ending: 'ended', durationMs: 120_000 });
});

describe('the timer', () => {
  test('stops when the network goes, and the call is lost at that length', async () => {
    await phone.connectAsCaller();
    await pass(8000);
    phone.status.setState('offline');
    await pass(limits.call.absenceMs);
    expect(phone.state).toMatchObject({ ending: 'lost', durationMs: 8000 });
    phone.reconnect();
    expect(phone.requests.at(-1)).toMatchObject({ lost: true, elapsedMs: 8000 });
  });

  test('runs on if the link outlasts a short loss, and the server hears of each change', async () => {
    await phone.connectAsCaller();
    await pass(8000);
    phone.status.setState('offline');
    await pass(2000);
    phone.reconnect();
    await phone.hearAccepted();
    await phone.hearSignal({ kind: 'answer', round: 3, sdp: 'fresh' });
    expect(phone.sent.filter(({ type }) => type === 'call.timer')).toMatchObject([
      { elapsedMs: 0, running: false },
      { elapsedMs: 0, running: true },
      { elapsedMs: 8000, running: false },
      { elapsedMs: 10_000, running: true },
    ]);
  });

  test('gives way to the length in the log, when the other phone has been gone', async () => {
    await phone.connectAsCaller();
    await pass(69_000);
    const { callId } = phone;
    await phone.hear({ type: 'call.ended', callId, reason: 'ended', lost: true, durationMs: 8000 });
    expect(phone.state).toMatchObject({ ending: 'lost', durationMs: 8000 });
  });
});

describe('every ending releases every track', () => {
  function expectAllReleased() {
    expect(phone.hardware.open).toEqual([]);
    expect(phone.hardware.peers.filter(peer => peer.connectionState !== 'closed')).toEqual([]);
  }

  test.each([
    ['a set-up that never finishes', 'failed', () => pass(limits.call.setupMs)],
    ['no route', 'failed', () => phone.hardware.peer.become('failed')],
    ['a bad offer', 'failed', () => phone.hearSignal({ kind: 'offer', round: 1, sdp: '' })],
    [
      'a link that stays down',
      'lost',
      async () => {
        phone.hardware.peer.become('connected');
        for (const state of ['disconnected', 'failed'] as const) {
          phone.hardware.peer.become(state);
          await pass(limits.call.absenceMs / 2);
        }
      },
    ],
  ])('%s', async (_, ending, happen) => {
    await phone.answer();
    await phone.hearAccepted();
    await happen();
    expect(phone.state).toMatchObject({ phase: 'ended', ending });
    expect(phone.requests.at(-1)).toMatchObject({ type: 'call.end', failed: ending === 'failed' });
    expectAllReleased();
  });

  test('a denied microphone, which also tells the caller', async () => {
    phone.hardware.permissions.audio = false;
    await phone.answer();
    expect(phone.state).toMatchObject({ ending: 'microphone' });
    expect(phone.requests).toEqual([{ type: 'call.end', callId: 'theirs', failed: true }]);
    expectAllReleased();
  });

  test('whatever happens, in whatever order', async () => {
    const prompts: ((granted: boolean) => void)[] = [];
    const grantAll = () => prompts.splice(0).forEach(answer => answer(true));
    const steps: Record<string, () => unknown> = {
      grantAll,
      dial: () => phone.dial(),
      ring: () => phone.hearRing(String(phone.sent.length)),
      accept: () => phone.machine.accept(),
      accepted: () => phone.state.phase !== 'preparing' && phone.hearAccepted(),
      offer: () => phone.hearSignal({ kind: 'offer', round: 1, sdp: 'theirs' }),
      hangUp: () => phone.machine.hangUp(),
      ended: () => phone.hear({ type: 'call.ended', callId: phone.callId, reason: 'busy' }),
      refused: () => phone.hear(refusal('call.invite', 'contacts_only')),
      tooLate: () => phone.hear(refusal('call.accept', 'not_in_call')),
      askMicrophone: () => prompts.push(phone.hardware.prompt('audio')),
      askCamera: () => prompts.push(phone.hardware.prompt('video')),
      camera: () => phone.session?.setCameraOn(!phone.session.state.getState().cameraOn),
      flip: () => phone.session?.flipCamera(),
      wait: () => pass(20_000),
    };
    const story = fc.array(fc.constantFrom(...Object.keys(steps)), { minLength: 25 });
    const property = fc.asyncProperty(story, async names => {
      phone = new CallingPhone();
      for (const name of names) await steps[name]();
      phone.stop();
      grantAll();
      await pass(0);
      expectAllReleased();
      expect(vi.getTimerCount()).toBe(0);
    });
    await fc.assert(property, { seed: 8, numRuns: 200 });
  });
});

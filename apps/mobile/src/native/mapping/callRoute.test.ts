import { expect, it } from 'vitest';
import { forcedSpeaker, isHeldToEar, listsHeadset } from './callRoute';

const video = { media: 'video', hasVideo: true, hasHeadset: false } as const;
const voice = { media: 'audio', hasVideo: false, hasHeadset: false } as const;

it('gives a video call back to the headset when Speaker is switched off', () => {
  const hasHeadset = listsHeadset('["EARPIECE","BLUETOOTH","SPEAKER_PHONE"]');
  const choices = [undefined, true, false];
  expect(choices.map(speaker => forcedSpeaker({ ...video, hasHeadset, speaker }))).toEqual([
    null,
    true,
    null,
  ]);
  expect(choices.map(speaker => forcedSpeaker({ ...video, speaker }))).toEqual([null, true, false]);
  expect(choices.map(speaker => forcedSpeaker({ ...voice, speaker }))).toEqual([null, true, null]);
});

it('darkens the screen only for a call with neither speaker nor picture', () => {
  expect(isHeldToEar(voice)).toBe(true);
  expect(isHeldToEar({ ...voice, speaker: true })).toBe(false);
  expect(isHeldToEar({ ...voice, hasVideo: true })).toBe(false);
  expect(isHeldToEar({ ...video, hasVideo: false })).toBe(false);
  expect(isHeldToEar({ ...video, hasVideo: false, speaker: false })).toBe(true);
});

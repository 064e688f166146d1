import type { Unsubscribe } from '../../api/signal';
import type { DeviceCallAudio } from '../../native/calls';
import { during, openSession } from './during';
import type { CallMachine } from './machine';
import type { MediaState } from './mediaSession';
import type { CallState } from './state';

const hasVideo = ({ cameraOn, theirs }: MediaState): boolean => cameraOn || !!theirs?.cameraOn;

/** Rings, plays the ringing tone, and routes the sound of a call. */
export function startSounds(machine: CallMachine, audio: DeviceCallAudio): Unsubscribe[] {
  const playIn = (phase: CallState['phase'], set: (on: boolean) => void): Unsubscribe =>
    during(
      machine,
      state => state.phase === phase,
      () => {
        set(true);
        return () => set(false);
      }
    );
  return [
    playIn('incoming', on => audio.setRinging(on)),
    playIn('ringing', on => audio.setRingback(on)),
    during(machine, openSession, ({ state }) => {
      audio.start(state.getState().speaker ? 'video' : 'audio');
      const unsubscribe = state.subscribe((next, previous) => {
        if (next.speaker !== previous.speaker) audio.setSpeaker(next.speaker);
        if (hasVideo(next) !== hasVideo(previous)) audio.setVideo(hasVideo(next));
      });
      return () => {
        unsubscribe();
        audio.stop();
      };
    }),
  ];
}

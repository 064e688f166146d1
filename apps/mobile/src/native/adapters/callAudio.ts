import { limits, SECOND_MS, type CallMedia } from '@hereabouts/contracts';
import InCallManager from 'react-native-incall-manager';
import type { DeviceCallAudio } from '../calls';

const RING_SECONDS = limits.call.ringMs / SECOND_MS;
/** A second off and a second on. The library plays a pattern once, so it spans the whole ring. */
const VIBRATION = Array.from({ length: RING_SECONDS }, () => SECOND_MS);

export function createCallAudio(): DeviceCallAudio {
  let startedFor: CallMedia = 'audio';
  return {
    setRinging(ringing) {
      if (ringing) InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_SECONDS);
      else InCallManager.stopRingtone();
    },
    start(media) {
      startedFor = media;
      InCallManager.start({ media });
    },
    setRingback(playing) {
      if (playing) InCallManager.startRingback('_DTMF_');
      else InCallManager.stopRingback();
    },
    setSpeaker(on) {
      // False forces the earpiece, past any headset. Null goes back to the call's own route.
      // @ts-expect-error -- the library documents null, but its types leave it out.
      InCallManager.setForceSpeakerphoneOn(on || startedFor === 'video' ? on : null);
    },
    stop: () => InCallManager.stop(),
  };
}

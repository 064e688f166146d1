import { limits, SECOND_MS } from '@hereabouts/contracts';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { DeviceCallAudio } from '../calls';
import { forcedSpeaker, isHeldToEar, listsHeadset, type CallRoute } from '../mapping/callRoute';

const RING_SECONDS = limits.call.ringMs / SECOND_MS;
/** A second off and a second on. The library plays a pattern once, so it spans the whole ring. */
const VIBRATION = Array.from({ length: RING_SECONDS }, () => SECOND_MS);
/** iOS has no tone of its own, and plays ios/Hereabouts/incallmanager_ringback.mp3. */
const RINGBACK = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';

function createRingtone(): DeviceCallAudio['setRinging'] {
  let isWanted = false;
  let isPlaying = false;
  function update(): void {
    const plays = isWanted && (Platform.OS === 'ios' || AppState.currentState === 'active');
    if (plays === isPlaying) return;
    isPlaying = plays;
    if (plays) InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_SECONDS);
    else InCallManager.stopRingtone();
  }
  AppState.addEventListener('change', update);
  return ringing => {
    isWanted = ringing;
    update();
  };
}

export function createCallAudio(): DeviceCallAudio {
  let route: CallRoute | undefined;

  function change(changes: Partial<CallRoute>): void {
    if (!route) return;
    const before = forcedSpeaker(route);
    route = { ...route, ...changes };
    // @ts-expect-error -- the library documents null, but its types leave it out.
    if (forcedSpeaker(route) !== before) InCallManager.setForceSpeakerphoneOn(forcedSpeaker(route));
    // On Android the library darkens the screen only while the sound is in the earpiece.
    if (Platform.OS !== 'ios') return;
    if (isHeldToEar(route)) InCallManager.startProximitySensor();
    else InCallManager.stopProximitySensor();
  }

  DeviceEventEmitter.addListener(
    'onAudioDeviceChanged',
    (event: { availableAudioDeviceList: string }) =>
      change({ hasHeadset: listsHeadset(event.availableAudioDeviceList) })
  );

  return {
    setRinging: createRingtone(),
    start(media) {
      route = { media, hasVideo: media === 'video', hasHeadset: false };
      InCallManager.start({ media });
    },
    setRingback(playing) {
      if (playing) InCallManager.startRingback(RINGBACK);
      else InCallManager.stopRingback();
    },
    setSpeaker: speaker => change({ speaker }),
    setVideo: hasVideo => change({ hasVideo }),
    stop() {
      route = undefined;
      InCallManager.stop();
    },
  };
}

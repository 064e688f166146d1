import type { CallNotice, DeviceCalls } from '../../../../apps/mobile/src/native/calls';
import type { Permissions } from '../permissions';
import { captureCamera, captureMicrophone } from './capture';
import { createTone } from './tone';
import { VideoView } from './VideoView';

/** What calls are doing to the pretend phone, for the journeys to look at. */
interface CallProbe {
  /** Every microphone and camera track ever opened. */
  tracks: MediaStreamTrack[];
  /** The latest connection. */
  peer?: RTCPeerConnection;
  ringing: boolean;
  route?: 'speaker' | 'earpiece';
  notice?: CallNotice;
}

export interface BrowserCalls extends DeviceCalls {
  probe: CallProbe;
}

const EARPIECE_VOLUME = 0.4;

/** The browser's own WebRTC, behind the pretend phone's permissions. */
export function createBrowserCalls(permissions: Permissions): BrowserCalls {
  const probe: CallProbe = { tracks: [], ringing: false };
  const player = Object.assign(new Audio(), { autoplay: true });
  const ringtone = createTone(660);

  async function open(
    name: 'microphone' | 'camera',
    capture: () => Promise<MediaStreamTrack | undefined>
  ): Promise<MediaStreamTrack | undefined> {
    const track = (await permissions.request(name)) === 'granted' ? await capture() : undefined;
    if (track) probe.tracks.push(track);
    return track;
  }

  function setSpeaker(on: boolean): void {
    probe.route = on ? 'speaker' : 'earpiece';
    player.volume = on ? 1 : EARPIECE_VOLUME;
  }

  return {
    probe,
    media: {
      VideoView,
      filmsInBackground: true,
      openMicrophone: () => open('microphone', captureMicrophone),
      openCamera: facing => open('camera', () => captureCamera(facing)),
      release: (track: MediaStreamTrack) => track.stop(),
      connect(ice) {
        probe.peer = new RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' });
        probe.peer.addEventListener('track', ({ track }) => {
          if (track.kind === 'audio') player.srcObject = new MediaStream([track]);
        });
        return probe.peer;
      },
    },
    audio: {
      setSpeaker,
      // A browser has neither a proximity sensor nor a lock screen.
      setVideo: () => undefined,
      setRingback: createTone(425),
      setRinging(ringing) {
        probe.ringing = ringing;
        ringtone(ringing);
      },
      start: media => setSpeaker(media === 'video'),
      stop() {
        probe.route = undefined;
        player.srcObject = null;
      },
    },
    setOverLockScreen: () => undefined,
    setNotice: async notice => void (probe.notice = notice),
  };
}

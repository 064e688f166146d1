import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { DeviceMedia, VideoViewProps } from '../calls';
import type { Track } from '../webRtc';
import { askForLocalNetwork } from './localNetwork';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

/** The library shows and frees streams, not tracks, so each track has a stream to itself. */
const streams = new WeakMap<Track, MediaStream>();

// The library asks for the permission itself, and rejects if it is denied.
async function open(constraints: Constraints): Promise<Track | undefined> {
  const stream = await mediaDevices.getUserMedia(constraints).catch(() => undefined);
  const track = stream?.getTracks()[0];
  if (stream && track) streams.set(track, stream);
  return track;
}

function streamOf(track: Track): MediaStream {
  const stream = streams.get(track) ?? new MediaStream([track as MediaStreamTrack]);
  streams.set(track, stream);
  return stream;
}

function VideoView({ track, mirrored, inset }: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={streamOf(track).toURL()}
      objectFit="cover"
      mirror={mirrored}
      zOrder={inset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const callMedia: DeviceMedia = {
  async openMicrophone() {
    const track = await open({ audio: true });
    // Without these, Android hides Bluetooth headsets and phones on the same Wi-Fi. The call goes on
    // whatever the answer.
    if (track && Platform.OS === 'android') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
      await askForLocalNetwork();
    }
    return track;
  },
  openCamera: facingMode => open({ video: { facingMode } }),
  filmsInBackground: Platform.OS === 'android',
  // `track.stop()` would only pause the capture.
  release: track => streams.get(track)?.release(),
  connect: ice => new RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' }),
  VideoView,
};

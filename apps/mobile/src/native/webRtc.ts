// The part of standard WebRTC that calls use. react-native-webrtc and browsers both provide it.

export interface Track {
  readonly kind: string;
  enabled: boolean;
}

export interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: Track | null): Promise<void> };
  readonly receiver: { readonly track: Track | null };
}

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

interface Candidate {
  candidate?: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: Candidate | null }) => void
  ): void;
  addTrack(track: Track): unknown;
  addTransceiver(kind: 'video', init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  close(): void;
}

import type { Hardware } from '../../apps/mobile/src/calls/engine/mediaSession';
import type { Facing } from '../../apps/mobile/src/native/calls';
import type { PeerConnection, Track } from '../../apps/mobile/src/native/webRtc';

interface FakeTrack extends Track {
  source: 'microphone' | Facing;
}

/** Keeps the two rules of a real connection that signalling can break. */
class FakePeer extends EventTarget {
  connectionState = 'new';
  remote?: { type: string; sdp: string };
  sentVideo: Track | null = null;
  readonly candidates: string[] = [];
  private readonly videoSlot = {
    direction: 'recvonly',
    receiver: { track: { kind: 'video', enabled: true } },
    sender: { replaceTrack: async (track: Track | null) => void (this.sentVideo = track) },
  };

  addTrack() {}
  addTransceiver() {}
  getTransceivers = () => [this.videoSlot];
  createOffer = async ({ iceRestart = false }) => ({ sdp: iceRestart ? 'restart' : 'first' });
  createAnswer = async () => ({ sdp: this.videoSlot.direction });
  async setLocalDescription() {}

  async setRemoteDescription(description: { type: string; sdp: string }) {
    if (!description.sdp) throw new Error('Not a session description');
    this.remote = description;
  }

  async addIceCandidate({ candidate = '' }) {
    if (!this.remote) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  become(state: 'connected' | 'disconnected' | 'failed') {
    this.connectionState = state;
    this.dispatchEvent(new Event('connectionstatechange'));
  }
}

export class FakeHardware implements Hardware {
  readonly permissions: Record<'audio' | 'video', boolean | Promise<boolean>> = {
    audio: true,
    video: true,
  };
  readonly peers: FakePeer[] = [];
  tracks: FakeTrack[] = [];

  get open() {
    return this.tracks.map(({ source }) => source);
  }

  get peer() {
    return this.peers.at(-1) as FakePeer;
  }

  /** Makes that permission wait, and gives the way to answer. */
  prompt(kind: 'audio' | 'video') {
    let answer!: (granted: boolean) => void;
    this.permissions[kind] = new Promise(resolve => (answer = resolve));
    return answer;
  }

  openMicrophone = () => this.capture('audio', 'microphone');
  openCamera = (facing: Facing) => this.capture('video', facing);

  release(track: Track) {
    this.tracks = this.tracks.filter(other => other !== track);
  }

  connect() {
    this.peers.push(new FakePeer());
    return this.peer as PeerConnection;
  }

  private async capture(kind: 'audio' | 'video', source: FakeTrack['source']) {
    if (!(await this.permissions[kind])) return undefined;
    this.tracks.push({ kind, source, enabled: true });
    return this.tracks.at(-1);
  }
}

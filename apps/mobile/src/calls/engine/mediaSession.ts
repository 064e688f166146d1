import type { CallMedia, CallSignal, IceConfig } from '@hereabouts/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceMedia, Facing } from '../../native/calls';
import { createTurns } from '../../native/mapping/turns';
import type { Track } from '../../native/webRtc';
import { openLink, type Link, type LinkHealth } from './link';

export interface MediaState {
  muted: boolean;
  speaker: boolean;
  /** What the member asked for. `myVideo` follows once the camera has opened. */
  cameraOn: boolean;
  facing: Facing;
  /** The last try to open the camera failed. */
  cameraUnavailable: boolean;
  myVideo?: Track;
  /** Unknown until the other device has said. */
  theirs?: { muted: boolean; cameraOn: boolean };
  theirVideo?: Track;
}

export type Hardware = Omit<DeviceMedia, 'VideoView' | 'filmsInBackground'>;

interface SessionOptions {
  hardware: Hardware;
  media: CallMedia;
  send: (signal: CallSignal) => void;
  onHealth: (health: LinkHealth) => void;
}

/** The sound and picture of one call. It owns every track, so closing it releases them all. */
export class MediaSession {
  readonly state: StoreApi<MediaState>;
  private readonly inTurn = createTurns();
  private microphone?: Track;
  private link?: Link;
  private closed = false;

  constructor(private readonly options: SessionOptions) {
    const isVideo = options.media === 'video';
    this.state = createStore<MediaState>(() => ({
      muted: false,
      speaker: isVideo,
      cameraOn: isVideo,
      facing: 'user',
      cameraUnavailable: false,
    }));
  }

  /** Tells whether there is a microphone. A call can do without the camera. */
  async open(): Promise<boolean> {
    this.microphone = this.keep(await this.options.hardware.openMicrophone());
    if (this.microphone) await this.reopenCamera();
    return this.microphone !== undefined;
  }

  connect(ice: IceConfig, isCaller: boolean): void {
    const { hardware, send, onHealth } = this.options;
    const { microphone, state } = this;
    if (this.link || !microphone) return this.restart();
    microphone.enabled = !state.getState().muted;
    this.link = openLink({
      peer: hardware.connect(ice),
      isCaller,
      microphone,
      camera: () => state.getState().myVideo,
      send,
      onHealth,
      onNegotiated: theirVideo => this.announce({ theirVideo }),
    });
  }

  restart(): void {
    this.link?.restart();
  }

  receive(signal: CallSignal): void {
    if (signal.kind === 'status') this.state.setState({ theirs: signal });
    else this.link?.receive(signal);
  }

  setMuted(muted: boolean): void {
    if (this.microphone) this.microphone.enabled = !muted;
    this.announce({ muted });
  }

  setSpeaker(speaker: boolean): void {
    this.state.setState({ speaker });
  }

  setCameraOn(cameraOn: boolean): void {
    this.state.setState({ cameraOn, cameraUnavailable: false });
    void this.reopenCamera();
  }

  flipCamera(): void {
    this.state.setState(({ facing }) => ({ facing: facing === 'user' ? 'environment' : 'user' }));
    void this.reopenCamera();
  }

  close(): void {
    this.closed = true;
    const { myVideo, theirVideo } = this.state.getState();
    this.state.setState({ myVideo: undefined, theirVideo: undefined });
    for (const track of [this.microphone, myVideo, theirVideo]) this.release(track);
    this.link?.close();
  }

  /** A phone opens one camera at a time, and its light goes out only when that is released. */
  private reopenCamera(): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed || !this.microphone) return;
      const { cameraOn, facing, myVideo: previous } = this.state.getState();
      this.state.setState({ myVideo: undefined });
      this.release(previous);

      const opened = cameraOn ? await this.options.hardware.openCamera(facing) : undefined;
      if (cameraOn && !opened) this.state.setState({ cameraOn: false, cameraUnavailable: true });
      this.announce({ myVideo: this.keep(opened, this.state.getState().cameraOn) });
      this.link?.cameraChanged();
    });
  }

  /** A prompt can outlast the wish for what it grants, and the call itself. */
  private keep(track: Track | undefined, stillWanted = true): Track | undefined {
    if (stillWanted && !this.closed) return track;
    this.release(track);
    return undefined;
  }

  private release(track: Track | undefined): void {
    if (track) this.options.hardware.release(track);
  }

  private announce(changes: Partial<MediaState>): void {
    this.state.setState(changes);
    if (!this.link || this.closed) return;
    const { muted, myVideo } = this.state.getState();
    this.options.send({ kind: 'status', muted, cameraOn: myVideo !== undefined });
  }
}

import type { CallMedia, IceConfig } from '@hereabouts/contracts';
import type { ComponentType } from 'react';
import type { PeerConnection, Track } from './webRtc';

export type Facing = 'user' | 'environment';

export interface VideoViewProps {
  track: Track;
  mirrored?: boolean;
  /** Lies over another video. */
  inset?: boolean;
}

export interface DeviceMedia {
  /** Prompts if needed. Gives nothing if it is denied, missing or in use, like `openCamera`. */
  openMicrophone(): Promise<Track | undefined>;
  openCamera(facing: Facing): Promise<Track | undefined>;
  /** iOS freezes the camera of an app that is not in front. */
  filmsInBackground: boolean;
  /** For an opened track, and for a received one before its connection is closed. */
  release(track: Track): void;
  /** The sound that it receives plays by itself. */
  connect(ice: IceConfig): PeerConnection;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}

export interface DeviceCallAudio {
  /** On Android it is heard only in front. Otherwise the `incoming` notice rings. */
  setRinging(ringing: boolean): void;
  /** Sound goes to a headset, or else to the speaker for video and the earpiece for voice. */
  start(media: CallMedia): void;
  /** The tone that a caller hears. */
  setRingback(playing: boolean): void;
  setSpeaker(on: boolean): void;
  /** While there is a picture to watch, a hand near the phone must not darken the screen. */
  setVideo(on: boolean): void;
  stop(): void;
}

export type CallAction = 'accept' | 'decline' | 'hangUp';

export interface CallNotice {
  callId: string;
  /** `ongoing` keeps a call alive behind another app, and must be shown while this one is in front. */
  kind: 'incoming' | 'ongoing';
  title: string;
  body: string;
  /** A press on one reaches `notifications.onPress` as `{ callId, action }`. */
  actions: { id: CallAction; title: string }[];
  usesCamera: boolean;
}

export interface DeviceCalls {
  media: DeviceMedia;
  audio: DeviceCallAudio;
  /** Shows, replaces or removes the one notification about a call. */
  setNotice(notice: CallNotice | undefined): Promise<void>;
  /** Lets the call screen show on a locked Android phone, and wakes its display. */
  setOverLockScreen(on: boolean): void;
}

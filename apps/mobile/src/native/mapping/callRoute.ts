import type { CallMedia } from '@hereabouts/contracts';

export interface CallRoute {
  /** What the call's sound was started for. */
  media: CallMedia;
  /** The member's choice, once they have made one. */
  speaker?: boolean;
  hasVideo: boolean;
  /** Only Android tells. On iOS a headset wins over a forced earpiece anyway. */
  hasHeadset: boolean;
}

/**
 * True forces the speaker, and false the earpiece, past any headset. Null takes a headset, or else
 * the speaker for video and the earpiece for voice.
 */
export function forcedSpeaker({ media, speaker, hasHeadset }: CallRoute): boolean | null {
  return speaker === false && (hasHeadset || media === 'audio') ? null : (speaker ?? null);
}

export function isHeldToEar({ media, speaker = media === 'video', hasVideo }: CallRoute): boolean {
  return !speaker && !hasVideo;
}

export function listsHeadset(audioDevices: string): boolean {
  return /"(BLUETOOTH|WIRED_HEADSET)"/.test(audioDevices);
}

export interface Signal {
  kbitPerSecond: number;
  roundTripMs: number;
}

/** One bar, in a crowd. */
export const POOR_SIGNAL: Signal = { kbitPerSecond: 50, roundTripMs: 600 };

/** Seen from the phone. */
export type Direction = 'sent' | 'received';

/** How a phone's way to the server behaves. */
export interface LinkConditions {
  /** Going down breaks its connections and refuses new ones, as losing the signal does. */
  up: boolean;
  /** Null is as quick as the computer. */
  signal: Signal | null;
  /** Socket frames that go this way wait, in order, until this is null again. */
  heldFrames: Direction | null;
  /** A pattern for the next request, as `POST /pulses`, whose answer is cut off. */
  answerToLose: string | null;
  /** A pattern for the next frame from the server that is lost, along with its socket. */
  frameToLose: string | null;
}

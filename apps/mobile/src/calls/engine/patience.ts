import { limits, SECOND_MS } from '@hereabouts/contracts';
import type { CallState, Ending } from './state';

const { ringMs, setupMs, absenceMs } = limits.call;

/** The server ends a ring. This is for a phone that has lost it, and so waits a little longer. */
const RING_OUT = { ms: ringMs + 5 * SECOND_MS, ending: 'missed' } as const;
const SET_UP = { ms: setupMs, ending: 'failed' } as const;

/** How long each phase may last, and how the call then ends. */
export const PATIENCE: Partial<Record<CallState['phase'], { ms: number; ending: Ending }>> = {
  incoming: RING_OUT,
  ringing: RING_OUT,
  dialing: SET_UP,
  accepting: SET_UP,
  connecting: SET_UP,
  reconnecting: { ms: absenceMs, ending: 'lost' },
};

/** How long an ending is shown. The others have something to explain, and stay until closed. */
export const SHOWN_MS: Partial<Record<Ending, number>> = {
  ended: 1.5 * SECOND_MS,
  elsewhere: 3 * SECOND_MS,
  missed: 4 * SECOND_MS,
  declined: 4 * SECOND_MS,
  busy: 4 * SECOND_MS,
};

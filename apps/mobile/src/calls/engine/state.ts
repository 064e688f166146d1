import type { CallOutcome, ClientEvent, ServerEventOf } from '@hereabouts/contracts';
import type { ApiError } from '../../api/ApiError';
import type { MediaSession } from './mediaSession';

export type CallFacts = Omit<ServerEventOf<'call.ringing'>, 'type'>;

export type Ending = CallOutcome | 'elsewhere' | 'lost' | 'microphone';

interface InCall {
  call: CallFacts;
  session: MediaSession;
}

export type ActiveCall =
  // Opening the microphone and camera, which may wait for the system's prompts.
  | (InCall & { phase: 'preparing' })
  // The invitation, or the accept, awaits the server's reply.
  | (InCall & { phase: 'dialing' | 'accepting' })
  | (InCall & { phase: 'ringing' | 'connecting' })
  | (InCall & { phase: 'connected'; since: number })
  | (InCall & { phase: 'reconnecting'; since: number; elapsedMs: number });

export interface EndedCall {
  phase: 'ended';
  call: CallFacts;
  ending: Ending;
  durationMs?: number;
  /** Why it could not be placed. */
  error?: ApiError;
}

export type LiveCall = { phase: 'incoming'; call: CallFacts } | ActiveCall;

export type CallState = { phase: 'idle' } | LiveCall | EndedCall;

export function isActive(state: CallState): state is ActiveCall {
  return 'session' in state;
}

export function isLive(state: CallState): state is LiveCall {
  return state.phase === 'incoming' || isActive(state);
}

export function isKnownToServer({ phase, call }: LiveCall): boolean {
  return phase !== 'preparing' || !call.outgoing;
}

/** What the server must be told when this device leaves a call. */
export function goodbyeFor(
  state: LiveCall,
  ending: Ending,
  elapsedMs: number
): ClientEvent | undefined {
  if (!isKnownToServer(state)) return undefined;
  const { callId } = state.call;
  const failed = ending === 'failed' || ending === 'microphone';
  const isUnanswered = state.phase === 'incoming' || state.phase === 'preparing';
  if (failed) return { type: 'call.end', callId, failed };
  if (!isUnanswered)
    return { type: 'call.end', callId, failed, lost: ending === 'lost', elapsedMs };
  return ending === 'missed' ? undefined : { type: 'call.decline', callId };
}

import type { ClientEventOf } from '@hereabouts/contracts';
import type { CallState } from './state';

/** How long sound has passed. The timer stands while the link is down, and catches up if it returns. */
export function elapsedMs(state: CallState, now: number): number {
  if (state.phase === 'connected') return Math.max(Math.round(now - state.since), 0);
  return state.phase === 'reconnecting' ? state.elapsedMs : 0;
}

/** Only the phones know whether sound passes, so they tell the server how their timer stands. */
export function timerReport(
  state: CallState,
  now: number
): ClientEventOf<'call.timer'> | undefined {
  if (state.phase !== 'connecting' && !('since' in state)) return undefined;
  return {
    type: 'call.timer',
    callId: state.call.callId,
    elapsedMs: elapsedMs(state, now),
    running: state.phase === 'connected',
  };
}

import { together, type Unsubscribe } from '../../api/signal';
import type { CallMachine } from './machine';
import { SHOWN_MS } from './patience';
import { isActive, type ActiveCall, type CallState, type EndedCall } from './state';

/** An ending that passes by itself is no reason to cover what the member is reading. */
export function callInBar(
  state: CallState,
  minimisedId: string | null
): ActiveCall | EndedCall | undefined {
  const fits = isActive(state) || (state.phase === 'ended' && state.ending in SHOWN_MS);
  return fits && state.call.callId === minimisedId ? state : undefined;
}

/** Tells when the call screen is to come up or go, also while there is no screen to draw it on. */
export function followCallScreen(
  { store, minimisedId }: CallMachine,
  listener: (isUp: boolean) => void
): Unsubscribe {
  let wasUp = false;
  function tell(isUp: boolean): void {
    if (isUp !== wasUp) listener(isUp);
    wasUp = isUp;
  }
  function update(): void {
    const state = store.getState();
    tell(state.phase !== 'idle' && !callInBar(state, minimisedId.getState()));
  }
  return together([store.subscribe(update), minimisedId.subscribe(update), () => tell(false)]);
}

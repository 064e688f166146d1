import {
  lifeStage,
  limits,
  MINUTE_MS,
  SECOND_MS,
  type Conversation,
  type LifeStage,
  type Lifetime,
} from '@hereabouts/contracts';
import type { Tone } from '@hereabouts/design';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../core/services';

/** How long past a deadline the server's word may take before the app admits to not knowing. */
const WORD_GRACE_MS = 3 * SECOND_MS;

export interface Life {
  /** `unsure`: the last known deadline has passed, but someone may have written since. */
  stage: LifeStage | 'unsure';
  /** As a countdown shows it: whole minutes, and whole seconds in the last ones. */
  msLeft: number;
  tone: Tone;
  cause?: Lifetime['cause'];
}

const TONES: Record<Life['stage'], Tone> = {
  lively: 'accent',
  goingQuiet: 'warning',
  lastMinutes: 'danger',
  unsure: 'muted',
  faded: 'muted',
};

/** Follows the shared ticker, but renders only when what `read` makes of the time changes. */
function useTicking<Value>(read: (now: number) => Value): Value {
  const { clock, ticker } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => read(clock.now()));
}

export function useHasPassed(time: number): boolean {
  return useTicking(now => now >= time);
}

export function useTimeLeft(deadline: number): number {
  return useTicking(now => {
    const left = Math.max(deadline - now, 0);
    return left < limits.fading.lastMinutesMs
      ? Math.ceil(left / SECOND_MS) * SECOND_MS
      : Math.round(left / MINUTE_MS) * MINUTE_MS;
  });
}

/** How much life a pulse or meet chat has left. Only the server's word makes it `faded`. */
export function useLife({
  state,
  fadesAt,
  cause,
}: Pick<Lifetime, 'state' | 'fadesAt'> & Pick<Life, 'cause'>): Life {
  const deadline = Date.parse(fadesAt);
  const msLeft = useTimeLeft(deadline);
  const overdue = useHasPassed(deadline + WORD_GRACE_MS);
  if (state !== 'active') return { stage: 'faded', msLeft: 0, tone: TONES.faded, cause };
  const stage = overdue ? 'unsure' : lifeStage(Math.max(msLeft, 1));
  return { stage, msLeft, tone: TONES[stage], cause };
}

export function isCountingDown({ stage }: Life): boolean {
  return stage !== 'unsure' && stage !== 'faded';
}

export function lifetimeOf({ lifetime }: Conversation): Lifetime {
  if (!lifetime) throw new Error('Only pulses and meet chats have a lifetime');
  return lifetime;
}

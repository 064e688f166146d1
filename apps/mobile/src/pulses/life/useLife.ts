import {
  lifeStage,
  SECOND_MS,
  type Conversation,
  type LifeStage,
  type Lifetime,
} from '@hereabouts/contracts';
import type { Tone } from '@hereabouts/design';
import { useHasPassed, useTimeLeft } from '../../core/services/hooks';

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

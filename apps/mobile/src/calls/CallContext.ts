import { createContext } from 'react';
import { useProvided } from '../core/services/useProvided';
import type { CallMachine } from './engine/machine';

export interface Calls {
  machine: CallMachine;
  /** Starts a call, or returns to the one that is going on. */
  dial: CallMachine['dial'];
  /** Leaves the call screen. A call goes on in the bar, and one that rings stays in view. */
  minimise: () => void;
}

export const CallContext = createContext<Calls | null>(null);

export function useCalls(): Calls {
  return useProvided(CallContext);
}

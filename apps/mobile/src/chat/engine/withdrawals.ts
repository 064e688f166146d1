import { messageEndpoints, MINUTE_MS, type Message } from '@hereabouts/contracts';
import { ApiError } from '../../api/ApiError';
import { backoffMs } from '../../api/backoff';
import type { Api } from '../../api/client';
import type { Cancel, Timers } from '../../api/clock';
import { coalesce } from '../../core/timing/pacing';
import type { ChatStore, Outgoing } from './state';

/** For so long, a message that the server doesn't know may still be on its way there. */
const IN_TRANSIT_MS = 15 * MINUTE_MS;

/** Sees to it that a message deleted before its ack is deleted on the server too. */
export interface Withdrawals {
  add: (outgoing: Outgoing) => void;
  /** The server has this message of mine. */
  hear: (clientId: string) => void;
  resume: () => void;
  stop: () => void;
}

interface WithdrawalsOptions {
  store: ChatStore;
  api: Pick<Api, 'call'>;
  clock: Timers;
  onWithdrawn: (tombstone: Message) => void;
}

export function createWithdrawals(options: WithdrawalsOptions): Withdrawals {
  const { store, api, clock } = options;
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  function finish(clientId: string): void {
    const withdrawals = store.getState().withdrawals.filter(item => item.clientId !== clientId);
    store.setState({ withdrawals });
    failures = 0;
  }

  const withdraw = coalesce(async (clientId: string) => {
    const withdrawal = store.getState().withdrawals.find(item => item.clientId === clientId);
    if (!withdrawal) return;
    const params = { id: withdrawal.conversationId, clientId };
    try {
      const tombstone = await api.call(messageEndpoints.withdraw, { params });
      finish(clientId);
      options.onWithdrawn(tombstone);
    } catch (error) {
      if (error instanceof ApiError && error.transient) {
        cancelRetry?.();
        cancelRetry = clock.after(backoffMs(failures++), resume);
      } else if (clock.now() > withdrawal.discardedAt + IN_TRANSIT_MS) {
        finish(clientId);
      }
    }
  });

  function resume(): void {
    for (const { clientId } of store.getState().withdrawals) void withdraw(clientId);
  }

  return {
    resume,
    add({ clientId, conversationId }) {
      const withdrawal = { clientId, conversationId, discardedAt: clock.now() };
      store.setState(({ withdrawals }) => ({ withdrawals: [...withdrawals, withdrawal] }));
      void withdraw(clientId);
    },
    hear: clientId => void withdraw(clientId),
    stop: () => cancelRetry?.(),
  };
}

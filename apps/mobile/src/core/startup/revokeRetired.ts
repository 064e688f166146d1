import { authEndpoints } from '@hereabouts/contracts';
import { hasErrorCode } from '../../api/ApiError';
import { backoffMs } from '../../api/backoff';
import { createApi } from '../../api/client';
import type { Cancel, Clock } from '../../api/clock';
import type { Device, Unsubscribe } from '../../native/device';

/** Ends on the server, as soon as it can be reached, the sessions that were left without it. */
export function revokeRetired(
  { serverUrl, keychain, network }: Pick<Device, 'serverUrl' | 'keychain' | 'network'>,
  clock: Clock
): Unsubscribe {
  let online = false;
  let cancelRetry: Cancel | undefined;

  async function revoke(token: string): Promise<void> {
    // A client of its own, so that a refusal cannot end the session of whoever is signed in now.
    const api = createApi({ serverUrl, clock, token: () => token });
    await api.call(authEndpoints.signOut).catch((error: unknown) => {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    });
    await keychain.setRetired((await keychain.getRetired()).filter(other => other !== token));
  }

  async function revokeAll(failures: number): Promise<void> {
    try {
      for (const token of await keychain.getRetired()) await revoke(token);
    } catch {
      cancelRetry?.();
      if (online)
        cancelRetry = clock.after(backoffMs(failures), () => void revokeAll(failures + 1));
    }
  }

  function setOnline(next: boolean): void {
    online = next;
    cancelRetry?.();
    if (online) void revokeAll(0);
  }

  const stopWatching = network.subscribe(setOnline);
  return () => {
    stopWatching();
    setOnline(false);
  };
}

import { createApi } from '../../apps/mobile/src/api/client';
import { createClock, systemTimers } from '../../apps/mobile/src/api/clock';

/** The app's own HTTP client, signed in as `member`. */
export function appClientOf(server: { url: string }, member: { token?: string }) {
  const clock = createClock(systemTimers);
  return createApi({ serverUrl: server.url, clock, token: () => member.token ?? null });
}

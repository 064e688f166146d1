import { serviceEndpoints, type EndpointResponse } from '@hereabouts/contracts';
import type { Platform } from './platform';
import { Refusal } from '../platform/refusal';

export function installServiceRoutes(
  { http, db }: Platform,
  about: EndpointResponse<typeof serviceEndpoints.about>
): void {
  http.route(serviceEndpoints.health, () => ({ status: 'ok' as const }));
  http.route(serviceEndpoints.about, () => about);
  http.route(serviceEndpoints.ready, async () => {
    await db.checkWritable().catch(() => Promise.reject(new Refusal('unavailable')));
    return { status: 'ok' as const };
  });
}

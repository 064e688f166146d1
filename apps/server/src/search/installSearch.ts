import { MINUTE_MS, searchEndpoints } from '@hereabouts/contracts';
import { allMemberships, requireMembership, Visibility } from '../conversations';
import type { Platform } from '../service/platform';
import { MessageSearch } from './messageSearch';
import { TextCache } from './text/textCache';

export function installSearch(platform: Platform): MessageSearch {
  const { db, clock, http, deadlines } = platform;
  const cache = new TextCache(db.manager);
  const search = new MessageSearch(platform, cache);

  http.route(searchEndpoints.messages, async ({ userId, query }) => {
    const now = clock.now();
    const memberships = query.conversationId
      ? [await requireMembership(db.manager, userId, query.conversationId, now)]
      : await allMemberships(db.manager, userId, now);
    const visibility = await Visibility.of(db.manager, userId);
    return search.find(
      memberships.map(membership => visibility.viewer(membership)),
      query
    );
  });

  const sweep = async (): Promise<boolean> => {
    cache.dropIdle();
    return false;
  };
  deadlines.add('search cache', sweep, MINUTE_MS);
  return search;
}

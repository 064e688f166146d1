import { pulseEndpoints, searchEndpoints, SECOND_MS } from '@hereabouts/contracts';
import type { Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import { requireLocationSharingOf } from '../people/locationSharing';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import type { MessageSearch } from '../search/messageSearch';
import { AskPlace } from './askPlace';
import { NearbyPulses } from './nearby/nearbyPulses';
import { peek } from './peek';
import { patchOf, presentPulse } from './pulseFacts';
import { Pulses } from './pulses';
import { activeInCells, activeOwnedBy, joinedPulseIds } from './queries';
import { sweepMessages } from './sweep';
import { Timelines } from './timelines';

const CACHE_SWEEP_MS = 10 * SECOND_MS;

export function installPulses(
  platform: Platform,
  accounts: AccountHooks,
  conversations: Conversations,
  search: MessageSearch
): void {
  const { db, clock, http } = platform;
  const nearby = installNearby(platform, conversations);
  const pulses = new Pulses(platform, conversations, nearby);
  const place = new AskPlace(platform, nearby, search);
  const timelines = new Timelines(db);
  accounts.deleted.add(({ tx, userId }) => pulses.eraseAllOf(tx, userId));

  // These come before `/pulses/:id`, which would take their names for ids.
  http.route(pulseEndpoints.nearby, async ({ userId, query }) => {
    await requireLocationSharingOf(db.manager, userId);
    if (query.filter !== 'joined') return nearby.find(query);
    return nearby.find(query, await joinedPulseIds(db.manager, userId));
  });
  http.route(searchEndpoints.place, async ({ userId, query }) => {
    await requireLocationSharingOf(db.manager, userId);
    return place.ask(userId, query);
  });
  http.route(pulseEndpoints.mine, async ({ userId }) => {
    const now = clock.now();
    const owned = await activeOwnedBy(db.manager, userId, now);
    return { items: owned.map(pulse => presentPulse(pulse, now)), nextCursor: null };
  });
  http.route(pulseEndpoints.get, ({ params }) => pulses.get(params.id));
  http.route(pulseEndpoints.peek, ({ userId, params, query }) =>
    peek(platform, userId, params.id, query)
  );
  http.route(pulseEndpoints.create, ({ userId, body }) => pulses.start(userId, body));
  http.route(pulseEndpoints.join, async ({ userId, params, body }) => {
    const pulse = await pulses.join(userId, params.id, body);
    return { ...pulse, ...(await conversations.firstScreen(userId, params.id)) };
  });
  http.route(pulseEndpoints.edit, ({ userId, params, body }) =>
    pulses.edit(userId, params.id, body)
  );
  http.route(pulseEndpoints.end, ({ userId, params }) => pulses.end(userId, params.id));
  http.route(pulseEndpoints.sweep, ({ userId, params }) =>
    sweepMessages(conversations, userId, params)
  );
  http.route(pulseEndpoints.activity, async ({ userId, params }) => {
    const membership = await conversations.membershipOf(userId, params.id);
    if (membership.kind !== 'pulse') throw new Refusal('not_found');
    return timelines.of(membership, clock.now());
  });
}

function installNearby(platform: Platform, { hooks }: Conversations): NearbyPulses {
  const { db, deadlines } = platform;
  const nearby = new NearbyPulses(platform, (cells, now) => activeInCells(db.manager, cells, now));

  hooks.changed.add(({ tx, conversations }) => {
    const news = conversations
      .filter(({ kind }) => kind === 'pulse')
      .map(conversation => ({ changed: patchOf(conversation) }));
    if (news.length > 0) tx.afterCommit(() => nearby.announce(news));
  });

  const sweep = async (): Promise<boolean> => {
    nearby.dropExpired();
    return false;
  };
  deadlines.add('nearby cache', sweep, CACHE_SWEEP_MS);
  return nearby;
}

import { hostEndpoints } from '@hereabouts/contracts';
import type { Conversations } from '../conversations';
import type { Platform } from '../service/platform';
import { Hosts } from './hosts';

export function installHosts(platform: Platform, engine: Conversations): void {
  const { http } = platform;
  const hosts = new Hosts(platform, engine.rosters);

  http.route(hostEndpoints.list, async ({ userId, params }) => ({
    items: await hosts.list(await engine.membershipOf(userId, params.id)),
    nextCursor: null,
  }));
  for (const action of ['add', 'remove'] as const) {
    http.route(hostEndpoints[action], ({ userId, params: { id, personId } }) =>
      engine.withMembership(userId, id, (tx, membership) => hosts[action](tx, membership, personId))
    );
  }

  engine.hooks.personaDropped.add(({ tx, conversation, userId }) =>
    hosts.standDown(tx, conversation, userId)
  );
  // A pulse stays its creator's when they leave, and their co-hosts carry on.
  engine.hooks.left.add(async ({ tx, conversations, userId }) => {
    const guestIn = conversations.filter(row => row.kind === 'pulse' && row.createdBy !== userId);
    if (guestIn.length > 0) await hosts.guestLeft(tx, guestIn, userId);
  });
}

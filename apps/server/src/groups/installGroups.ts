import { conversationEndpoints, groupEndpoints, limits } from '@hereabouts/contracts';
import { openDirect, type Conversations } from '../conversations';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { Groups } from './groups';
import { Invitations } from './invitations';

export function installGroups(platform: Platform, engine: Conversations): void {
  const { http, db, sockets, words } = platform;
  const invitations = new Invitations(platform);
  const groups = new Groups(sockets, engine, invitations);

  http.route(conversationEndpoints.create, async ({ userId, body }) => {
    const { userIds, title, clientId } = body;
    const others = [...new Set(userIds)].filter(id => id !== userId);
    const id = await db.transact(tx => {
      if (others.length < limits.group.minOthers) {
        return openDirect(tx, engine, { userId, peerId: others[0] ?? userId });
      }
      if (!title) throw new Refusal('invalid_request', { message: 'title: A group needs a name' });
      words.requireClean(title);
      return groups.create(tx, userId, { title, userIds: others, clientId });
    });
    return engine.describe(userId, id);
  });

  http.route(groupEndpoints.rename, async ({ userId, params, body }) => {
    words.requireClean(body.title);
    await db.transact(tx => groups.rename(tx, userId, params.id, body.title));
    return engine.describe(userId, params.id);
  });

  http.route(groupEndpoints.add, async ({ userId, params, body }) => {
    const userIds = [...new Set(body.userIds)];
    const invitedIds = await db.transact(tx => groups.add(tx, userId, params.id, userIds));
    return { ...(await engine.describe(userId, params.id)), invitedIds };
  });

  http.route(groupEndpoints.invitations, async ({ userId }) => ({
    items: await invitations.list(userId),
    nextCursor: null,
  }));

  http.route(groupEndpoints.rejoin, async ({ userId, params }) => {
    await db.transact(tx => groups.rejoin(tx, userId, params.id));
    return engine.describe(userId, params.id);
  });

  http.route(groupEndpoints.decline, async ({ userId, params }) => {
    await db.transact(tx => invitations.remove(tx, params.id, userId));
  });

  engine.hooks.left.add(async ({ tx, conversations, userId, removedBy }) => {
    const ids = conversations
      .filter(row => row.kind === 'group' && row.participantCount > 0)
      .map(({ id }) => id);
    if (ids.length > 0) await groups.afterDeparture(tx, ids, userId, removedBy);
  });
}

import {
  conversationEndpoints,
  kindPolicies,
  messageEndpoints,
  type Conversation,
} from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { hasSayOver, isInCharge } from './authority';
import type { Conversations } from './conversations';
import { MessageRow, ParticipantRow, Persona } from './entities';
import type { Membership } from './rows';
import { writeRefusal } from './send/newMessage';
import { changesAfter, historyPage } from './view/history';
import { participantsPage } from './view/participantList';

export function installConversationRoutes(platform: Platform, engine: Conversations): void {
  const { http, db } = platform;

  http.route(conversationEndpoints.list, async ({ userId }) => ({
    items: await engine.list(userId),
    nextCursor: null,
  }));

  http.route(conversationEndpoints.get, async ({ userId, params: { id } }) => {
    try {
      return await engine.describe(userId, id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A phone that was offline has missed `conversation.gone`.
      const former = await db.manager.findOneBy(ParticipantRow, { conversationId: id, userId });
      if (!former?.leftAt) throw error;
      throw new Refusal('not_found', { reason: former.removed ? 'removed' : 'left' });
    }
  });

  /** Saves what a member has chosen for themselves, and tells their other devices. */
  async function choose(
    userId: string,
    conversationId: string,
    choices: Partial<ParticipantRow>
  ): Promise<Conversation> {
    if (Object.values<unknown>(choices).some(choice => choice !== undefined))
      await db.manager.update(ParticipantRow, { conversationId, userId }, choices);
    const conversation = await engine.describe(userId, conversationId);
    platform.sockets.send([userId], { type: 'conversation.changed', conversationId });
    return conversation;
  }

  http.route(conversationEndpoints.setAlerts, ({ userId, params, body }) =>
    choose(userId, params.id, { alerts: body.alerts })
  );

  http.route(conversationEndpoints.mute, ({ userId, params, body }) =>
    choose(userId, params.id, { alerts: body.muted ? 'none' : null })
  );

  http.route(conversationEndpoints.arrange, ({ userId, params, body }) =>
    choose(userId, params.id, {
      pinned: asBit(body.pinned),
      archivedSeq: body.archivedSeq,
      markedUnread: asBit(body.markedUnread),
    })
  );

  http.route(conversationEndpoints.read, ({ userId, params, body }) =>
    engine.reading.report({ conversationId: params.id, userId, seq: body.seq })
  );

  http.route(conversationEndpoints.participants, async ({ userId, params, query }) =>
    participantsPage(db.manager, await engine.membershipOf(userId, params.id), query.cursor)
  );

  http.route(conversationEndpoints.accept, async ({ userId, params }) => {
    await engine.withMembership(userId, params.id, async (tx, membership) => {
      const roster = await engine.rosters.of(tx.manager, membership);
      const refusal = writeRefusal(membership, roster, userId, platform.clock.now());
      if (refusal) throw new Refusal(refusal);
      await engine.requests.accept(tx, membership, userId);
    });
    return engine.describe(userId, params.id);
  });

  http.route(conversationEndpoints.leave, ({ userId, params }) =>
    engine.withMembership(userId, params.id, async (tx, membership) => {
      if (!kindPolicies[membership.kind].canLeave) throw new Refusal('forbidden');
      await engine.participants.remove(tx, [membership], userId);
    })
  );

  http.route(conversationEndpoints.removeParticipant, ({ userId, params }) =>
    engine.withMembership(userId, params.id, async (tx, membership) => {
      if (!(await hasSayOver(tx.manager, membership, params.personId)))
        throw new Refusal('forbidden');
      const target = await participantBehind(tx, membership, params.personId);
      if (target.userId === userId) throw new Refusal('forbidden');
      // A refusal would tell a co-host that this earlier persona was a host's.
      if (membership.role !== 'admin' && (await isInCharge(tx.manager, target))) return;
      if (!target.leftAt)
        return engine.participants.remove(tx, [membership], target.userId, userId);
      // Someone who left a group must stay so, or they could be added again unasked.
      if (!kindPolicies[membership.kind].openToJoin) return;
      // Leaving first is no way around being removed.
      const former = { conversationId: membership.id, userId: target.userId };
      await tx.manager.update(ParticipantRow, former, { removed: 1 });
    })
  );
}

export function installMessageRoutes(platform: Platform, engine: Conversations): void {
  const { http, sockets, db } = platform;

  http.route(messageEndpoints.history, async ({ userId, params, query }) =>
    historyPage(db.manager, await engine.membershipOf(userId, params.id), query)
  );

  http.route(messageEndpoints.changes, async ({ userId, params, query }) =>
    changesAfter(db.manager, await engine.membershipOf(userId, params.id), query.after)
  );

  http.route(messageEndpoints.remove, ({ userId, params }) =>
    engine.withMembership(userId, params.id, (tx, membership) =>
      engine.edits.remove(tx, membership, params.seq)
    )
  );

  http.route(messageEndpoints.withdraw, ({ userId, params: { id, clientId } }) =>
    engine.withMembership(userId, id, async (tx, membership) => {
      const mine = { conversationId: id, senderId: userId, clientId };
      const { seq } = found(await tx.manager.findOneBy(MessageRow, mine));
      return engine.edits.remove(tx, membership, seq);
    })
  );

  http.route(messageEndpoints.react, ({ userId, params, body }) =>
    engine.reactions.set(params.id, { userId, seq: params.seq, emoji: body.emoji })
  );

  sockets.on('message.send', (event, connection) => {
    engine.sends.push(event, connection);
  });

  sockets.on('typing', async ({ conversationId }, { userId }) => {
    const membership = await engine.typing.membershipOf(userId, conversationId);
    await engine.typing.announce(membership);
    if (!membership.requestFrom) return;
    await engine.withMembership(userId, conversationId, (tx, locked) =>
      engine.requests.accept(tx, locked, userId)
    );
  });

  sockets.on('read', ({ conversationId, seq }, { userId, id }) =>
    engine.reading.report({ conversationId, userId, seq, connectionId: id })
  );
}

function asBit(flag: boolean | undefined): 0 | 1 | undefined {
  if (flag === undefined) return undefined;
  return flag ? 1 : 0;
}

/** Any persona that someone has had in a pulse leads to them. */
async function participantBehind(
  tx: Tx,
  { conversationId, kind }: Membership,
  personId: string
): Promise<ParticipantRow> {
  const { userId } = kindPolicies[kind].usesPersonas
    ? found(await tx.manager.findOneBy(Persona, { id: personId, conversationId }))
    : { userId: personId };
  return found(await tx.manager.findOneBy(ParticipantRow, { conversationId, userId }));
}

import { conversationEndpoints, messageEndpoints } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import type { Conversations } from './conversations';
import { ParticipantRow, Persona } from './entities';
import type { Seat } from './rows';
import { changesAfter, historyPage } from './view/history';
import { participantsPage } from './view/participants';
import { listConversations } from './view/summaries';

export function installConversationRoutes(platform: Platform, engine: Conversations): void {
  const { http, db, clock } = platform;

  http.route(conversationEndpoints.list, async ({ userId }) => ({
    items: await listConversations(db.manager, userId, clock.now()),
    nextCursor: null,
  }));

  http.route(conversationEndpoints.get, ({ userId, params }) => engine.describe(userId, params.id));

  http.route(conversationEndpoints.mute, async ({ userId, params, body }) => {
    const participant = { conversationId: params.id, userId };
    await db.manager.update(ParticipantRow, participant, { muted: body.muted ? 1 : 0 });
    const conversation = await engine.describe(userId, params.id);
    platform.sockets.send([userId], { type: 'conversation.changed', conversationId: params.id });
    return conversation;
  });

  http.route(conversationEndpoints.read, async ({ userId, params, body }) =>
    engine.presence.read(await engine.seat(userId, params.id), body.seq)
  );

  http.route(conversationEndpoints.participants, async ({ userId, params, query }) =>
    participantsPage(db.manager, await engine.seat(userId, params.id), query.cursor)
  );

  http.route(conversationEndpoints.leave, ({ userId, params }) =>
    db.transact(async tx => {
      const seat = await engine.lockSeat(tx, userId, params.id);
      if (seat.kind !== 'group' && seat.kind !== 'pulse') throw new Refusal('forbidden');
      await engine.membership.dismiss(tx, seat, userId);
    })
  );

  http.route(conversationEndpoints.removeParticipant, ({ userId, params }) =>
    db.transact(async tx => {
      const seat = await engine.lockSeat(tx, userId, params.id);
      if (seat.role !== 'admin') throw new Refusal('forbidden');
      const target = await participantBehind(tx, seat, params.personId);
      if (target.userId === userId) throw new Refusal('forbidden');
      if (!target.leftAt) await engine.membership.dismiss(tx, seat, target.userId, userId);
      // Leaving first is no way around being removed.
      else
        await tx.manager.update(
          ParticipantRow,
          { conversationId: seat.id, userId: target.userId },
          { removed: 1 }
        );
    })
  );
}

export function installMessageRoutes(platform: Platform, engine: Conversations): void {
  const { http, sockets, db } = platform;

  http.route(messageEndpoints.history, async ({ userId, params, query }) =>
    historyPage(db.manager, await engine.seat(userId, params.id), query.cursor)
  );

  http.route(messageEndpoints.changes, async ({ userId, params, query }) =>
    changesAfter(db.manager, await engine.seat(userId, params.id), query.after)
  );

  http.route(messageEndpoints.remove, ({ userId, params }) =>
    db.transact(async tx =>
      engine.edits.remove(tx, await engine.lockSeat(tx, userId, params.id), params.seq)
    )
  );

  http.route(messageEndpoints.react, ({ userId, params, body }) =>
    db.transact(async tx =>
      engine.edits.react(tx, await engine.lockSeat(tx, userId, params.id), params.seq, body.emoji)
    )
  );

  sockets.on('message.send', (event, connection) => {
    engine.sends.push(event, connection);
  });

  sockets.on('typing', async ({ conversationId }, { userId }) =>
    engine.presence.typing(await engine.seat(userId, conversationId))
  );

  sockets.on('read', async ({ conversationId, seq }, { userId, id }) =>
    engine.presence.read(await engine.seat(userId, conversationId), seq, id)
  );
}

/** Any persona that someone has had in a pulse leads to them. */
async function participantBehind(tx: Tx, seat: Seat, personId: string): Promise<ParticipantRow> {
  const conversationId = seat.id;
  const { userId } =
    seat.kind === 'pulse'
      ? found(await tx.manager.findOneBy(Persona, { id: personId, conversationId }))
      : { userId: personId };
  return found(await tx.manager.findOneBy(ParticipantRow, { conversationId, userId }));
}

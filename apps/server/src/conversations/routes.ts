import { conversationEndpoints, messageEndpoints } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import type { Conversations } from './conversations';
import { ParticipantRow, Persona } from './entities';
import type { Seat } from './rows';
import { changesAfter, historyPage } from './view/history';
import { participantsPage } from './view/participants';

export function installConversationRoutes(platform: Platform, engine: Conversations): void {
  const { http, db } = platform;

  http.route(conversationEndpoints.list, async ({ userId }) => ({
    items: await engine.list(userId),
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

  http.route(conversationEndpoints.read, ({ userId, params, body }) =>
    engine.reading.report({ conversationId: params.id, userId, seq: body.seq })
  );

  http.route(conversationEndpoints.participants, async ({ userId, params, query }) =>
    participantsPage(db.manager, await engine.seat(userId, params.id), query.cursor)
  );

  http.route(conversationEndpoints.leave, ({ userId, params }) =>
    engine.withSeat(userId, params.id, async (tx, seat) => {
      if (seat.kind !== 'group' && seat.kind !== 'pulse') throw new Refusal('forbidden');
      await engine.membership.dismiss(tx, [seat], userId);
    })
  );

  http.route(conversationEndpoints.removeParticipant, ({ userId, params }) =>
    engine.withSeat(userId, params.id, async (tx, seat) => {
      if (seat.role !== 'admin') throw new Refusal('forbidden');
      const target = await participantBehind(tx, seat, params.personId);
      if (target.userId === userId) throw new Refusal('forbidden');
      if (!target.leftAt) return engine.membership.dismiss(tx, [seat], target.userId, userId);
      // Leaving first is no way around being removed.
      const former = { conversationId: seat.id, userId: target.userId };
      await tx.manager.update(ParticipantRow, former, { removed: 1 });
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
    engine.withSeat(userId, params.id, (tx, seat) => engine.edits.remove(tx, seat, params.seq))
  );

  http.route(messageEndpoints.react, ({ userId, params, body }) =>
    engine.withSeat(userId, params.id, (tx, seat) =>
      engine.edits.react(tx, seat, params.seq, body.emoji)
    )
  );

  sockets.on('message.send', (event, connection) => {
    engine.sends.push(event, connection);
  });

  sockets.on('typing', async ({ conversationId }, { userId }) =>
    engine.typing.announce(await engine.seat(userId, conversationId))
  );

  sockets.on('read', ({ conversationId, seq }, { userId, id }) =>
    engine.reading.report({ conversationId, userId, seq, connectionId: id })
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

import { randomUUID } from 'node:crypto';
import {
  closedFrom,
  limits,
  kindPolicies,
  type Conversation,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Appearance } from '../blocks/appearance';
import type { Tx } from '../db/database';
import type { User } from '../people/entities';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { announce } from './announce';
import { ConversationRow, ParticipantRow } from './entities';
import type { ConversationHooks } from './hooks';
import { isOpen, lifeOf } from './life';
import { Personas } from './personas';
import { defaultAppearance } from './pulseAppearance';
import type { Rosters } from './rosters';
import { saveConversations } from './rows';

interface NewConversation extends Pick<ConversationRow, 'kind' | 'createdBy'> {
  id?: string;
  title?: string;
  /** Without one the conversation is permanent. */
  lifetimeMs?: number;
}

export interface Joiner {
  /** Locked by the caller, so that a block or a change of alias cannot slip past the entry. */
  user: User;
  role?: Conversation['role'];
  /** How they appear where personas are used. Their pulse visibility decides by default. */
  appearance?: Appearance;
  /** False keeps the conversation off their list until it has a message. */
  listed?: boolean;
  /** See `broughtBy`. */
  requestFrom?: string;
}

/** Who is in which conversation. The caller holds the conversation's lock. */
export class Participants {
  private readonly personas: Personas;

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks
  ) {
    this.personas = new Personas(hooks);
  }

  async create(tx: Tx, details: NewConversation, joiners: Joiner[]): Promise<ConversationRow> {
    const { id = randomUUID(), kind, title = null, createdBy, lifetimeMs } = details;
    const now = this.platform.clock.now();
    const conversation: ConversationRow = {
      id,
      kind,
      title,
      createdBy,
      createdAt: new Date(now),
      lastSeq: 0,
      rev: 0,
      epoch: 0,
      rosterStamp: 0,
      participantCount: 0,
      activityCount: 0,
      activityLog: null,
      photosOff: 0,
      expiresAt: lifetimeMs ? new Date(now + lifetimeMs) : null,
      lastActivityAt: lifetimeMs ? new Date(now) : null,
      endedAt: null,
      fadeCheckAt: null,
      purgeAt: null,
    };
    const life = lifeOf(conversation);
    conversation.fadeCheckAt = life && new Date(closedFrom(life));
    await tx.manager.insert(ConversationRow, conversation);
    await this.add(tx, conversation, joiners);
    return conversation;
  }

  /** Returns the ids of those who were not in it already. */
  async add(tx: Tx, conversation: ConversationRow, joiners: Joiner[]): Promise<string[]> {
    if (!isOpen(conversation, this.platform.clock.now())) throw new Refusal('faded');
    const earlier = await tx.manager.findBy(ParticipantRow, {
      conversationId: conversation.id,
      userId: In(joiners.map(({ user }) => user.id)),
    });
    const rows: ParticipantRow[] = [];
    for (const joiner of joiners) {
      const former = earlier.find(row => row.userId === joiner.user.id);
      if (former?.removed && kindPolicies[conversation.kind].openToJoin)
        throw new Refusal('removed');
      if (former?.leftAt !== null) rows.push(await this.rowFor(tx, conversation, joiner, former));
    }
    if (rows.length === 0) return [];

    await tx.manager.upsert(ParticipantRow, rows, ['conversationId', 'userId']);
    const added = rows.map(row => row.userId);
    await this.recount(tx, [conversation], added, +1);
    if (!hearsOfArrivals(conversation)) {
      const told = rows.filter(row => row.listed).map(row => row.userId);
      this.platform.sockets.sendOnCommit(tx, told, changedEvent(conversation));
    }
    return added;
  }

  /** Someone removed from a pulse cannot come back. */
  async remove(
    tx: Tx,
    conversations: ConversationRow[],
    userId: string,
    removedBy?: string
  ): Promise<void> {
    const ids = conversations.map(({ id }) => id);
    await tx.manager.update(
      ParticipantRow,
      { conversationId: In(ids), userId },
      { leftAt: new Date(this.platform.clock.now()), removed: removedBy ? 1 : 0 }
    );
    await this.recount(tx, conversations, [userId], -1);
    await this.hooks.left.run({ tx, conversations, userId, removedBy });
    const reason = removedBy ? 'removed' : 'left';
    for (const conversationId of ids) {
      this.platform.sockets.sendOnCommit(tx, [userId], {
        type: 'conversation.gone',
        conversationId,
        reason,
      });
    }
  }

  /** A participant takes on another appearance. */
  async reappear(
    tx: Tx,
    conversation: ConversationRow & Pick<ParticipantRow, 'personId'>,
    user: User,
    appearance: Appearance
  ): Promise<void> {
    const wanted = { user, appearance };
    const personId = await this.personas.take(tx, conversation, wanted, conversation.personId);
    const key = { conversationId: conversation.id, userId: user.id };
    await tx.manager.update(ParticipantRow, key, { personId });
  }

  private async rowFor(
    tx: Tx,
    conversation: ConversationRow,
    { user, role, appearance = defaultAppearance(user), listed = true, requestFrom }: Joiner,
    former: ParticipantRow | undefined
  ): Promise<ParticipantRow> {
    const { id: conversationId, kind, createdBy, lastSeq } = conversation;
    const policy = kindPolicies[kind];
    return {
      conversationId,
      userId: user.id,
      personId: policy.usesPersonas
        ? await this.personas.take(tx, conversation, { user, appearance }, former?.personId)
        : user.id,
      role: role ?? (policy.openToJoin && createdBy === user.id ? 'admin' : 'member'),
      joinedAt: new Date(this.platform.clock.now()),
      joinedSeq: former?.joinedSeq ?? lastSeq,
      leftAt: null,
      removed: 0,
      listed: listed ? 1 : 0,
      requestFrom: requestFrom ?? null,
      alerts: null,
      pinned: 0,
      archivedSeq: null,
      markedUnread: 0,
      afterSeq: policy.showsEarlierMessages ? 0 : lastSeq,
      lastReadSeq: lastSeq,
      ownEpoch: former ? former.ownEpoch + 1 : 0,
    };
  }

  private async recount(
    tx: Tx,
    conversations: ConversationRow[],
    userIds: string[],
    sign: 1 | -1
  ): Promise<void> {
    for (const row of conversations) row.participantCount += sign * userIds.length;
    this.rosters.newVersion(conversations, userIds);
    await saveConversations(tx, conversations, ['participantCount', 'rosterStamp']);
    await this.hooks.changed.run({ tx, conversations });
    await this.hooks.joinedOrLeft.run({ tx, userIds });
    const events = conversations.filter(hearsOfArrivals).map(changedEvent);
    await announce(tx, this.platform.sockets, events);
  }
}

/** A crowd learns its size from the periodic refresh, not from a fetch per person per arrival. */
function hearsOfArrivals({ kind, participantCount }: ConversationRow): boolean {
  return kindPolicies[kind].announcesArrivals && participantCount <= limits.conversation.crowd;
}

function changedEvent({ id }: ConversationRow): ServerEventOf<'conversation.changed'> {
  return { type: 'conversation.changed', conversationId: id };
}

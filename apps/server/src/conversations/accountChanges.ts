import { kindPolicies, limits } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { BlockChange } from '../blocks/blocks';
import { hidesIn } from '../blocks/rules';
import type { Tx } from '../db/database';
import type { User } from '../people/entities';
import type { Sockets } from '../realtime/sockets';
import { announce } from './announce';
import { ParticipantRow, Persona, type ConversationRow } from './entities';
import type { ConversationHooks } from './hooks';
import { numberPersona } from './namesakes';
import type { Participants } from './participants';
import { peopleUpdates, type ShownIn } from './peopleUpdates';
import { appearanceAfter, dropsName, lastingAliases } from './pulseAppearance';
import type { Rosters } from './rosters';
import { lockConversations, saveConversations } from './rows';
import { IS_GROUP_LINE } from './view/visibility';

/** A locked conversation that the account is, or was, in. */
type Joined = ConversationRow & Pick<ParticipantRow, 'personId' | 'leftAt'>;

const UNNUMBERED = { number: null, readsAs: null };

/** What a new name or alias, a block and a deleted account mean for conversations. */
export class AccountChanges {
  constructor(
    private readonly sockets: Sockets,
    private readonly participants: Participants,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks
  ) {}

  async profileChanged(tx: Tx, before: User, after: User): Promise<void> {
    const renamed = before.displayName !== after.displayName || before.avatarId !== after.avatarId;
    const aliasChanged =
      before.pulseVisibility !== after.pulseVisibility || before.pulseAlias !== after.pulseAlias;
    if (!renamed && !aliasChanged) return;

    const joined = await lockAllJoined(tx, after.id);
    const named = await tx.manager.findBy(Persona, { userId: after.id, kind: 'named' });
    const namedIn = new Set(named.map(persona => persona.conversationId));
    // Where only an alias is known nothing may stir, or the timing would link it to the account.
    const changed = joined.filter(({ id, kind, personId }) => {
      if (personId === after.id) return renamed;
      const unnamed = dropsName(before, after) && kindPolicies[kind].followsVisibilitySetting;
      return namedIn.has(id) && (renamed || unnamed);
    });
    if (aliasChanged) {
      const pulses = joined.filter(({ kind }) => kindPolicies[kind].followsVisibilitySetting);
      if (dropsName(before, after)) await this.dropName(tx, after, pulses, named);
      await this.startPersonas(tx, before, after, pulses);
    }
    if (
      !dropsName(before, after) &&
      after.displayName &&
      after.displayName !== before.displayName
    ) {
      const numbered = idsOf(joined.filter(({ kind }) => kindPolicies[kind].numbersNamesakes));
      for (const persona of named.filter(({ conversationId }) => numbered.includes(conversationId)))
        await numberPersona(tx.manager, persona, after.displayName);
    }
    await this.dropRosters(tx, after.id, joined);
    await this.showChange(tx, after.id, changed, named);
  }

  async accountDeleted(tx: Tx, userId: string): Promise<void> {
    const joined = await lockAllJoined(tx, userId);
    await tx.manager.update(Persona, { userId }, { kind: 'earlier', alias: null, ...UNNUMBERED });
    await this.dropRosters(tx, userId, joined);
    await this.showChange(tx, userId, joined, await tx.manager.findBy(Persona, { userId }));
    const current = joined.filter(({ leftAt }) => !leftAt);
    await this.participants.remove(tx, current, userId);
  }

  async blockChanged({ tx, block }: BlockChange): Promise<void> {
    const { blockerId, blockedId } = block;
    const joined = await lockAllJoined(tx, blockerId);
    await this.dropRosters(tx, blockerId, joined);
    this.resync(tx, blockerId);
    // All of the blocker's, or they would learn which conversations they share with an alias.
    await tx.manager.increment(ParticipantRow, { userId: blockerId }, 'ownEpoch', 1);

    const hiding = joined.filter(({ kind }) => hidesIn(kind, block));
    // The blocked person is told to reload only where they would see messages vanish anyway.
    const { affectedRows } = await tx.manager.query<{ affectedRows: number }>(
      `UPDATE participants SET ownEpoch = ownEpoch + 1 WHERE userId = ? AND conversationId IN (?)
       AND conversationId IN
         (SELECT conversationId FROM messages m WHERE senderId = ? AND NOT ${IS_GROUP_LINE})`,
      [blockedId, idsOf(hiding), blockerId]
    );
    if (affectedRows > 0) this.resync(tx, blockedId);
  }

  /** Messages that were written under the name lose it. */
  private async dropName(tx: Tx, user: User, pulses: Joined[], named: Persona[]): Promise<void> {
    await tx.manager.update(
      Persona,
      { userId: user.id, kind: 'named', conversationId: In(idsOf(pulses)) },
      { kind: 'earlier', ...UNNUMBERED }
    );
    for (const conversation of pulses) {
      if (conversation.leftAt && named.some(({ id }) => id === conversation.personId))
        await this.hooks.personaDropped.run({ tx, conversation, userId: user.id });
    }
  }

  private async startPersonas(tx: Tx, before: User, after: User, pulses: Joined[]): Promise<void> {
    const current = pulses.filter(({ leftAt }) => !leftAt);
    const personas = await tx.manager.findBy(Persona, { id: In(current.map(row => row.personId)) });
    const changeable = new Map(personas.map(persona => [persona.id, persona]));
    for (const { id } of await lastingAliases(tx.manager, after.id, idsOf(current)))
      changeable.delete(id);
    for (const pulse of current) {
      const persona = changeable.get(pulse.personId);
      const appearance = persona && appearanceAfter(persona, before, after);
      if (appearance) await this.participants.reappear(tx, pulse, after, appearance);
    }
  }

  private async dropRosters(tx: Tx, userId: string, joined: Joined[]): Promise<void> {
    await tx.manager.query(
      'UPDATE conversations FORCE INDEX (PRIMARY) SET rosterStamp = ? WHERE id IN (?)',
      [this.rosters.newVersion(joined, [userId]), idsOf(joined)]
    );
  }

  /** Tells phones that the account, or these personas of it, now look different in `changed`. */
  private async showChange(
    tx: Tx,
    userId: string,
    changed: Joined[],
    personas: Persona[]
  ): Promise<void> {
    // A phone that misses the update finds the new epoch, and fetches the history again.
    const shownIn = await whereShown(tx, userId, changed, personas);
    for (const conversation of shownIn) conversation.epoch++;
    await saveConversations(tx, shownIn, ['epoch']);
    const updates = await peopleUpdates(tx, this.rosters, userId, shownIn.filter(isKnownToAll));
    tx.afterCommit(() => this.sockets.deliver(updates));

    // For lists of participants. A crowd is never told to fetch, as all of it would at once.
    const shownIds = new Set(idsOf(shownIn));
    const events = changed
      .filter(({ id, leftAt }) => !leftAt || shownIds.has(id))
      .filter(row => isKnownToAll(row) && row.participantCount <= limits.conversation.crowd)
      .map(({ id }) => ({ type: 'conversation.changed' as const, conversationId: id }));
    await announce(tx, this.sockets, events, userId);
    this.resync(tx, userId);
  }

  private resync(tx: Tx, userId: string): void {
    tx.afterCommit(() => this.sockets.resync(userId));
  }
}

/** The empty id keeps the list valid SQL. */
function idsOf(joined: ConversationRow[]): string[] {
  return ['', ...joined.map(({ id }) => id)];
}

/** A pulse's history shows only the personas that have written or been mentioned in it. */
async function whereShown(
  tx: Tx,
  userId: string,
  changed: Joined[],
  personas: Persona[]
): Promise<ShownIn[]> {
  const ids = ['', ...personas.map(persona => persona.conversationId)];
  const inHistory = await tx.manager.query<{ personId: string }[]>(
    `SELECT personId FROM messages WHERE senderId = ? AND conversationId IN (?)
     UNION SELECT personId FROM mentions WHERE userId = ? AND conversationId IN (?)`,
    [userId, ids, userId, ids]
  );
  const idsInHistory = new Set(inHistory.map(row => row.personId));
  return changed.flatMap(conversation => {
    const { usesPersonas, hasPeer } = kindPolicies[conversation.kind];
    const shown = personas.filter(
      ({ id, conversationId }) =>
        conversationId === conversation.id && (hasPeer || idsInHistory.has(id))
    );
    const personIds = usesPersonas ? shown.map(persona => persona.id) : [userId];
    return personIds.length > 0 ? { ...conversation, personIds } : [];
  });
}

/** The other side of an empty direct chat may not know that it was opened. */
function isKnownToAll({ kind, lastSeq }: ConversationRow): boolean {
  return kindPolicies[kind].announcesArrivals || lastSeq > 0;
}

async function lockAllJoined(tx: Tx, userId: string): Promise<Joined[]> {
  const read = (): Promise<Pick<ParticipantRow, 'conversationId' | 'personId' | 'leftAt'>[]> =>
    tx.manager.query('SELECT conversationId, personId, leftAt FROM participants WHERE userId = ?', [
      userId,
    ]);
  const known = await read();
  const locked = await lockConversations(
    tx,
    known.map(row => row.conversationId)
  );
  const conversations = new Map(locked.map(row => [row.id, row]));
  // Read again: before the locks were held, they could still be removed.
  const participants = await read();
  return participants.flatMap(participant => {
    const conversation = conversations.get(participant.conversationId);
    return conversation ? { ...conversation, ...participant } : [];
  });
}

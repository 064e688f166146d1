import {
  haversineM,
  HOUR_MS,
  limits,
  roundPosition,
  type Pulse,
  type PulseChoices,
  type PulseEdit,
  type PulseEntry,
} from '@hereabouts/contracts';
import {
  announce,
  chosenAppearance,
  ConversationRow,
  isOpen,
  lastingAliases,
  lockConversations,
  type Conversations,
} from '../conversations';
import type { Tx } from '../db/database';
import { requireLocationSharing } from '../people/locationSharing';
import { lockAccount } from '../people/locks';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { PulseRow } from './entities';
import { cellOf } from './nearby/grid';
import type { NearbyPulses } from './nearby/nearbyPulses';
import { factsOf, presentPulse } from './pulseFacts';
import { requirePulse } from './queries';

interface NewPulse extends PulseChoices, PulseEntry {
  clientId?: string;
}

/** Starting, joining, editing and ending: decided on locked rows, never on the nearby cache. */
export class Pulses {
  constructor(
    private readonly platform: Platform,
    private readonly conversations: Conversations,
    private readonly nearby: NearbyPulses
  ) {}

  start(userId: string, input: NewPulse): Promise<Pulse> {
    const { title, radiusM, lifetimeH, clientId = null } = input;
    return this.platform.db.transact(async tx => {
      // This lock makes one member's starts take turns, which is what holds the limit.
      const user = await lockAccount(tx, userId);
      const earlier =
        clientId && (await tx.manager.findOneBy(PulseRow, { creatorId: userId, clientId }));
      if (earlier) return this.present(earlier, await this.conversations.lock(tx, earlier.id));
      requireLocationSharing(user);
      this.platform.words.requireClean(title, input.description);
      await this.requireFreeSlot(tx, userId);

      const conversation = await this.conversations.participants.create(
        tx,
        { kind: 'pulse', title, createdBy: userId, lifetimeMs: lifetimeH * HOUR_MS },
        [{ user, appearance: await chosenAppearance(tx.manager, user, input.as) }]
      );
      const spot = roundPosition(input);
      const pulse: PulseRow = {
        ...spot,
        id: conversation.id,
        creatorId: userId,
        clientId,
        description: input.description || null,
        radiusM,
        lifetimeH,
        cell: cellOf(spot, radiusM),
      };
      await tx.manager.insert(PulseRow, pulse);
      tx.afterCommit(() => this.nearby.announce([{ started: factsOf(pulse, conversation) }]));
      return this.present(pulse, conversation);
    });
  }

  async get(id: string): Promise<Pulse> {
    const { db, clock } = this.platform;
    const { pulse, conversation } = await requirePulse(db.manager, id, clock.now());
    return this.present(pulse, conversation);
  }

  join(userId: string, id: string, entry: PulseEntry): Promise<Pulse> {
    return this.conversations.transact(id, async tx => {
      const user = await lockAccount(tx, userId);
      requireLocationSharing(user);
      const pulse = found(await tx.manager.findOneBy(PulseRow, { id }));
      const conversation = await this.conversations.lock(tx, id);
      if (!isOpen(conversation, this.platform.clock.now())) throw new Refusal('faded');
      if (haversineM(entry, pulse) > pulse.radiusM) throw new Refusal('out_of_range');
      const [lasting] = await lastingAliases(tx.manager, userId, [id]);
      const appearance = lasting ?? (await chosenAppearance(tx.manager, user, entry.as));
      await this.conversations.participants.add(tx, conversation, [{ user, appearance }]);
      return this.present(pulse, conversation);
    });
  }

  edit(userId: string, id: string, changes: PulseEdit): Promise<Pulse> {
    return this.conversations.withMembership(userId, id, async (tx, membership) => {
      const pulse = found(await tx.manager.findOneBy(PulseRow, { id }));
      if (pulse.creatorId !== userId) throw new Refusal('forbidden');
      if (!isOpen(membership, this.platform.clock.now())) throw new Refusal('faded');
      this.platform.words.requireClean(changes.title, changes.description);

      const { title = found(membership.title), description: typed = pulse.description } = changes;
      const description = typed || null;
      const photosOff = changes.photosOff ?? Boolean(membership.photosOff);
      await tx.manager.update(ConversationRow, id, { title, photosOff: photosOff ? 1 : 0 });
      await tx.manager.update(PulseRow, id, { description });
      tx.afterCommit(() => this.nearby.announce([{ edited: { id, title, description } }]));
      await announce(tx, this.platform.sockets, [
        {
          type: 'pulse.edited',
          conversationId: id,
          title,
          description,
          photosOff: photosOff || undefined,
        },
      ]);
      return { ...this.present(pulse, membership), title, description };
    });
  }

  /** Its creator may end it even after leaving it. Ending it again changes nothing. */
  end(userId: string, id: string): Promise<Pulse> {
    return this.platform.db.transact(async tx => {
      const pulse = found(await tx.manager.findOneBy(PulseRow, { id }));
      if (pulse.creatorId !== userId) throw new Refusal('forbidden');
      const conversation = await this.conversations.lock(tx, id);
      if (!conversation.endedAt) await this.conversations.lifetimes.end(tx, conversation);
      return this.present(pulse, conversation);
    });
  }

  async eraseAllOf(tx: Tx, userId: string): Promise<void> {
    await this.conversations.lifetimes.erase(tx, await idsOwnedBy(tx, userId));
  }

  private async requireFreeSlot(tx: Tx, userId: string): Promise<void> {
    // Locked, so that a pulse which a send is saving at this very moment is counted.
    const owned = await lockConversations(tx, await idsOwnedBy(tx, userId));
    const active = owned.filter(conversation => isOpen(conversation, this.platform.clock.now()));
    if (active.length >= limits.pulse.activePerOwner) throw new Refusal('pulse_limit');
  }

  private present(pulse: PulseRow, conversation: ConversationRow): Pulse {
    return presentPulse(factsOf(pulse, conversation), this.platform.clock.now());
  }
}

async function idsOwnedBy(tx: Tx, creatorId: string): Promise<string[]> {
  const owned = await tx.manager.find(PulseRow, { select: { id: true }, where: { creatorId } });
  return owned.map(pulse => pulse.id);
}

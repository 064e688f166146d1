import { limits, type Person } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import {
  announcePersona,
  isOpen,
  loadPeople,
  ParticipantRow,
  Persona,
  viewerOf,
  type ConversationRow,
  type Membership,
  type Rosters,
} from '../conversations';
import type { Tx } from '../db/database';
import { found, Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';

function hostsOf(manager: EntityManager, conversationId: string): Promise<Persona[]> {
  return manager.findBy(Persona, { conversationId, host: 1 });
}

/**
 * Who wears a pulse's Host badge. It belongs to a persona and never follows the account to another,
 * which would link the two. Whoever changes it holds the conversation's lock.
 */
export class Hosts {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {}

  async list(membership: Membership): Promise<Person[]> {
    const { manager } = this.platform.db;
    if (membership.kind !== 'pulse') throw new Refusal('not_found');
    const { hidden } = await viewerOf(manager, membership);
    const hosts = (await hostsOf(manager, membership.id))
      .filter(({ userId }) => !hidden.has(userId))
      .map(({ id, userId }) => ({
        userId,
        personId: id,
        rank: Number(userId !== membership.createdBy),
      }))
      .sort((a, b) => a.rank - b.rank);
    const personOf = await loadPeople(manager, hosts);
    return hosts.map(({ personId }) => personOf(personId));
  }

  async add(tx: Tx, creator: Membership, personId: string): Promise<void> {
    const { conversationId } = creator;
    if (creator.kind !== 'pulse') throw new Refusal('not_found');
    if (creator.userId !== creator.createdBy) throw new Refusal('forbidden');
    if (!isOpen(creator, this.platform.clock.now())) throw new Refusal('faded');
    const hosts = await hostsOf(tx.manager, conversationId);
    if (hosts.some(({ id }) => id === personId)) return;
    // Co-hosts cannot remove the creator, so by trying they would find a hidden one.
    if (hosts.length === 0 && personId !== creator.personId) throw new Refusal('host_hidden');
    if (hosts.length > limits.pulse.coHosts) throw new Refusal('host_limit');
    const { userId, leftAt } = found(
      await tx.manager.findOneBy(ParticipantRow, { conversationId, personId })
    );
    if (leftAt) throw new Refusal('not_found');
    await this.setBadge(tx, creator, { id: personId, userId, host: 1 });
  }

  async remove(tx: Tx, membership: Membership, personId: string): Promise<void> {
    if (membership.kind !== 'pulse') throw new Refusal('not_found');
    if (membership.userId !== membership.createdBy && personId !== membership.personId)
      throw new Refusal('forbidden');
    const host = (await hostsOf(tx.manager, membership.id)).find(({ id }) => id === personId);
    if (host) await this.standDown(tx, membership, host.userId);
  }

  /** Takes the account's badge, if it has one. Co-hosts go with the creator's. */
  async standDown(tx: Tx, pulse: ConversationRow, userId: string): Promise<void> {
    for (const persona of await hostsOf(tx.manager, pulse.id)) {
      if (userId === pulse.createdBy || userId === persona.userId)
        await this.setBadge(tx, pulse, { id: persona.id, userId: persona.userId, host: 0 });
    }
  }

  /** Takes a co-host's badges in these pulses. */
  async guestLeft(tx: Tx, pulses: ConversationRow[], userId: string): Promise<void> {
    const conversationId = In(pulses.map(({ id }) => id));
    const badged = await tx.manager.findBy(Persona, { conversationId, userId, host: 1 });
    const hosted = pulses.filter(({ id }) => badged.some(persona => persona.conversationId === id));
    for (const pulse of hosted) await this.standDown(tx, pulse, userId);
  }

  private async setBadge(
    tx: Tx,
    pulse: ConversationRow,
    { id, userId, host }: Pick<Persona, 'id' | 'userId' | 'host'>
  ): Promise<void> {
    await tx.manager.update(Persona, id, { host });
    await announcePersona(tx, this.platform.sockets, this.rosters, pulse, { id, userId });
  }
}

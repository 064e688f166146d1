import type { WaveTarget } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { ParticipantRow, Persona, requireMembership } from '../../conversations';
import { User } from '../../people/entities';
import { found, Refusal } from '../../platform/refusal';
import { cellsAround } from '../cards/grid';
import { listedCard, requireOpenCard } from '../cards/people';
import type { CardRow, WaveRow } from '../entities';
import { cardAppearance, identityOf, type MeetIdentity } from '../identity';

/** Who waves at whom, and as whom. */
export interface Address extends Pick<
  WaveRow,
  'senderId' | 'recipientId' | 'sender' | 'recipient' | 'pulseId'
> {
  /** The recipient has left the pulse, or that persona, behind. */
  outdated: boolean;
}

/** Refuses only for what the sender can see for themselves. */
export function addressOf(
  manager: EntityManager,
  senderId: string,
  target: WaveTarget,
  now: number
): Promise<Address> {
  return 'cardId' in target
    ? cardAddress(manager, senderId, target.cardId, now)
    : personaAddress(manager, senderId, target.personaId, now);
}

async function cardIdentity(manager: EntityManager, card: CardRow): Promise<MeetIdentity> {
  const owner = await manager.findOneByOrFail(User, { id: card.userId });
  return identityOf({ ...card, ...cardAppearance(card, owner) }, card.details);
}

async function cardAddress(
  manager: EntityManager,
  senderId: string,
  cardId: string,
  now: number
): Promise<Address> {
  const mine = await requireOpenCard(manager, senderId, now);
  const theirs = await listedCard(manager, senderId, cardId, now);
  if (!theirs || !cellsAround(mine.cell).includes(theirs.cell)) throw new Refusal('card_gone');
  return {
    senderId,
    recipientId: theirs.userId,
    sender: await cardIdentity(manager, mine),
    recipient: await cardIdentity(manager, theirs),
    pulseId: null,
    outdated: false,
  };
}

async function personaAddress(
  manager: EntityManager,
  senderId: string,
  personaId: string,
  now: number
): Promise<Address> {
  const theirs = found(await manager.findOneBy(Persona, { id: personaId }));
  const { conversationId, userId } = theirs;
  const membership = await requireMembership(manager, senderId, conversationId, now);
  if (membership.kind !== 'pulse') throw new Refusal('not_found');
  const mine = found(await manager.findOneBy(Persona, { id: membership.personId }));
  const participant = found(await manager.findOneBy(ParticipantRow, { conversationId, userId }));
  return {
    senderId,
    recipientId: userId,
    sender: identityOf(mine),
    recipient: identityOf(theirs),
    pulseId: conversationId,
    outdated: participant.leftAt !== null || participant.personId !== personaId,
  };
}

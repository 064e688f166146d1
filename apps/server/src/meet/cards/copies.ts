import { limits, SECOND_MS } from '@hereabouts/contracts';
import { MoreThan, type EntityManager } from 'typeorm';
import type { Tx } from '../../db/database';
import { User } from '../../people/entities';
import { CardCopy, CardRow } from '../entities';

export type CardVersion = Omit<CardCopy, 'deleteAt'>;

/**
 * Call it before these members' cards change or close: somebody may have one on screen. After a
 * renaming, `formerName` is the name that the card showed.
 */
export async function keepCopies(
  { manager }: Tx,
  userIds: string[],
  now: number,
  formerName: string | null = null
): Promise<void> {
  await manager.query(
    `REPLACE INTO meet_card_copies (cardId, version, userId, alias, displayName, details, deleteAt)
     SELECT c.id, c.version, c.userId, c.alias, COALESCE(?, u.displayName), c.details,
       LEAST(c.expiresAt, CAST(? AS DATETIME(3))) + INTERVAL ? SECOND
     FROM meet_cards c JOIN users u ON u.id = c.userId WHERE c.userId IN (?) AND c.listed`,
    [formerName, new Date(now), limits.meet.reportableMs / SECOND_MS, userIds]
  );
}

/** All that a card has shown to the people around it in the last hour, newest first. */
export async function recentVersions(
  manager: EntityManager,
  cardId: string,
  now: number
): Promise<CardVersion[]> {
  // The card is read first: if it changes in between, it is then found among the copies.
  const expiresAt = MoreThan(new Date(now - limits.meet.reportableMs));
  const card = await manager.findOneBy(CardRow, { id: cardId, listed: true, expiresAt });
  const copies = await manager.find(CardCopy, {
    where: { cardId, deleteAt: MoreThan(new Date(now)) },
    order: { version: 'DESC' },
  });
  if (!card) return copies;
  const { displayName } = await manager.findOneByOrFail(User, { id: card.userId });
  return [
    { ...card, cardId, displayName },
    ...copies.filter(copy => copy.version !== card.version),
  ];
}

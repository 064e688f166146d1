import { limits, type CardDetails, type MeetCard } from '@hereabouts/contracts';
import { MoreThan, type EntityManager } from 'typeorm';
import type { User } from '../../people/entities';
import { requireLocationSharingOf } from '../../people/locationSharing';
import { Refusal } from '../../platform/refusal';
import { friendIdsOf } from '../chats/sides';
import { CardRow } from '../entities';
import { cardView, SHUFFLE_BITS } from './cardRow';
import { cellsAround } from './grid';

type RankedRow = Pick<CardRow, 'id' | 'userId' | 'alias' | 'version'> &
  Pick<User, 'displayName' | 'avatarId' | 'createdAt'> & { details: string };

/**
 * The best of the cards whose intent is, or is not, my own: first those that "anything" covers,
 * then more shared interests, then a shared language. The inner query reads nothing but the index.
 * Ties fall differently for each viewer, so that in a crowd the same few do not get every wave.
 */
function bestCards(
  manager: EntityManager,
  mine: CardRow,
  intent: '=' | '<>',
  except: string[],
  now: number
): Promise<RankedRow[]> {
  const { id, cell, intentBits, interestBits, languageBits, shuffle } = mine;
  const scoring = [intentBits, interestBits, languageBits, shuffle];
  return manager.query(
    `SELECT c.id, c.userId, c.alias, c.details, c.version, u.displayName, u.avatarId, u.createdAt FROM (
       SELECT id, (
         (intentBits & ? > 0) * 8 + BIT_COUNT(interestBits & ?) * 2 + (languageBits & ? > 0)
       ) << ${SHUFFLE_BITS} | (shuffle ^ ?) AS score
       FROM meet_cards FORCE INDEX (meet_cards_ranking)
       WHERE cell IN (?) AND listed = 1 AND intentBits ${intent} ? AND expiresAt > ?
         AND id NOT IN (?)
       ORDER BY score DESC LIMIT ${limits.meet.cards}
     ) best STRAIGHT_JOIN meet_cards c ON c.id = best.id STRAIGHT_JOIN users u ON u.id = c.userId
     ORDER BY best.score DESC, best.id`,
    [...scoring, cellsAround(cell), intentBits, new Date(now), [id, ...except]]
  );
}

export function openCardOf(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<CardRow | null> {
  return manager.findOneBy(CardRow, { userId, expiresAt: MoreThan(new Date(now)) });
}

export async function requireOpenCard(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<CardRow> {
  const card = await openCardOf(manager, userId, now);
  if (card) return card;
  await requireLocationSharingOf(manager, userId);
  throw new Refusal('card_needed');
}

/**
 * The cards that blocks keep from a viewer: those of everyone who blocked them, and of those whom
 * they blocked, only under that same name or alias. Any other card that vanished would be unmasked.
 */
async function blockedCardIds(manager: EntityManager, viewerId: string): Promise<string[]> {
  const rows = await manager.query<{ id: string }[]>(
    `SELECT c.id FROM blocks b JOIN meet_cards c ON c.userId = b.blockerId WHERE b.blockedId = ?
     UNION ALL SELECT c.id FROM blocks b JOIN meet_cards c ON c.userId = b.blockedId
       WHERE b.blockerId = ? AND IF(c.alias IS NULL, b.kind IN ('named', 'firstName'), b.alias = c.alias)
     UNION ALL SELECT cardId FROM meet_veils WHERE viewerId = ?`,
    [viewerId, viewerId, viewerId]
  );
  return rows.map(row => row.id);
}

export async function peopleAround(
  manager: EntityManager,
  viewerId: string,
  now: number
): Promise<MeetCard[]> {
  const [mine, blocked, friendIds] = await Promise.all([
    requireOpenCard(manager, viewerId, now),
    blockedCardIds(manager, viewerId),
    friendIdsOf(manager, viewerId),
  ]);
  // In a crowd those with my own intent fill the list, and the others need not be read.
  const rows = await bestCards(manager, mine, '=', blocked, now);
  if (rows.length < limits.meet.cards) {
    // A card can change its intent between the two queries.
    const except = [...blocked, ...rows.map(row => row.id)];
    rows.push(...(await bestCards(manager, mine, '<>', except, now)));
  }
  return rows.slice(0, limits.meet.cards).map(row => {
    const { userId } = row;
    const details = JSON.parse(row.details) as CardDetails;
    const card = cardView({ ...row, details }, { ...row, id: userId }, now);
    return card.kind === 'named' && friendIds.has(userId) ? { ...card, userId } : card;
  });
}

/** A listed card. To someone whom its owner has blocked, it is as absent as a closed one. */
export async function listedCard(
  manager: EntityManager,
  viewerId: string,
  id: string,
  now: number
): Promise<CardRow | null> {
  const blocked = await blockedCardIds(manager, viewerId);
  const expiresAt = MoreThan(new Date(now));
  const card = await manager.findOneBy(CardRow, { id, listed: true, expiresAt });
  return blocked.includes(id) ? null : card;
}

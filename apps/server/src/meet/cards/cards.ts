import {
  HOUR_MS,
  limits,
  type CardChoices,
  type MyCard,
  type Position,
} from '@hereabouts/contracts';
import { In, IsNull } from 'typeorm';
import type { Tx } from '../../db/database';
import type { User } from '../../people/entities';
import { requireLocationSharing } from '../../people/locationSharing';
import { lockMembers } from '../../people/locks';
import type { Platform } from '../../service/platform';
import type { Quota } from '../../platform/quotas';
import { CardRow } from '../entities';
import { introduce } from '../intro';
import { tell } from '../tell';
import { myCardView, newCardRow } from './cardRow';
import { keepCopies } from './copies';
import { meetCellOf } from './grid';
import { openCardOf, requireOpenCard } from './people';

type Opening = CardChoices & Position & { adult?: boolean };

/** A member's own card. */
export class Cards {
  /** Opening counts as a change, or hiding in between would be a way to sweep a town. */
  private readonly cellChanges: Quota;

  constructor(private readonly platform: Platform) {
    this.cellChanges = platform.quotas.define({
      name: 'meet cells',
      limit: limits.meet.cellChangesPerHour,
      windowMs: HOUR_MS,
      refusal: 'cell_limit',
    });
  }

  async open(tx: Tx, userId: string, opening: Opening): Promise<MyCard> {
    const [user] = await lockMembers(tx, [userId]);
    requireLocationSharing(user);
    this.platform.words.requireClean(opening.line);
    await introduce(tx, userId, opening.adult);

    const now = this.platform.clock.now();
    const open = await openCardOf(tx.manager, userId, now);
    const card = newCardRow(user, opening, now, open);
    if (card.cell !== open?.cell) await this.cellChanges.take(tx, userId);
    await keepCopies(tx, [userId], now);
    // An open card can expire, and be swept away, between the read and the write.
    const updated = open && (await tx.manager.update(CardRow, card.id, card)).affected;
    if (!updated) await insertCard(tx, card);
    tell(tx, this.platform, [userId]);
    return myCardView(card, user, now);
  }

  async move(tx: Tx, userId: string, position: Position): Promise<void> {
    await lockMembers(tx, [userId]);
    const card = await requireOpenCard(tx.manager, userId, this.platform.clock.now());
    const cell = meetCellOf(position);
    if (cell === card.cell) return;
    await this.cellChanges.take(tx, userId);
    await tx.manager.update(CardRow, card.id, { cell });
  }

  async close(tx: Tx, userId: string): Promise<void> {
    await keepCopies(tx, [userId], this.platform.clock.now());
    const { affected } = await tx.manager.delete(CardRow, { userId });
    if (affected) tell(tx, this.platform, [userId]);
  }

  /** Closes locked cards whose time is up. Phones know that from their own clocks. */
  readonly expire = async (tx: Tx, cards: CardRow[], now: number): Promise<void> => {
    const userIds = cards.map(card => card.userId);
    await keepCopies(tx, userIds, now);
    await tx.manager.delete(CardRow, { userId: In(userIds) });
  };

  async unlist(tx: Tx, userId: string): Promise<void> {
    await keepCopies(tx, [userId], this.platform.clock.now());
    const { affected } = await tx.manager.update(CardRow, { userId }, { listed: false });
    if (affected) tell(tx, this.platform, [userId]);
  }

  /** A card under an alias must not stir, or the timing would link it to the account. */
  async ownerRenamed(tx: Tx, before: User): Promise<void> {
    const named = { userId: before.id, alias: IsNull() };
    if (!(await tx.manager.existsBy(CardRow, named))) return;
    await keepCopies(tx, [before.id], this.platform.clock.now(), before.displayName);
    await tx.manager.update(CardRow, named, { version: () => 'version + 1' });
    tell(tx, this.platform, [before.id]);
  }
}

async function insertCard({ manager }: Tx, card: CardRow): Promise<void> {
  await manager.delete(CardRow, { userId: card.userId });
  await manager.insert(CardRow, card);
  if (card.alias === null) return;
  await manager.query(
    `INSERT INTO meet_veils (viewerId, cardId)
     SELECT DISTINCT blockerId, ? FROM blocks WHERE blockedId = ? AND kind = 'alias'`,
    [card.id, card.userId]
  );
}

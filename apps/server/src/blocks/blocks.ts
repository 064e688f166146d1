import { randomUUID } from 'node:crypto';
import { DAY_MS, limits, type Block } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import type { User } from '../people/entities';
import { lockMembers } from '../people/locks';
import { Hook } from '../platform/hook';
import type { Platform } from '../service/platform';
import type { Quota } from '../platform/quotas';
import { found, Refusal } from '../platform/refusal';
import { BlockRow } from './entities';
import { personIn, type Appearance } from './appearance';

/** Somebody as the blocker knows them: an account, a persona or a meet card. */
export interface BlockSubject extends Appearance {
  id: string;
  userId: string;
}

export interface BlockChange {
  tx: Tx;
  block: BlockRow;
  lifted: boolean;
}

type Looks = Pick<User, 'displayName' | 'avatarId'>;

function blockView(block: BlockRow, { displayName, avatarId }: Looks): Block {
  const person = personIn(block, block.subjectId, { id: block.blockedId, displayName, avatarId });
  return { id: block.id, person, createdAt: block.createdAt.toISOString() };
}

/** Newest first. A block on a deleted account takes no place in the list. */
export async function blockedList(manager: EntityManager, blockerId: string): Promise<Block[]> {
  const rows = await manager.query<(BlockRow & Looks)[]>(
    `SELECT b.*, u.displayName, u.avatarId FROM blocks b JOIN users u ON u.id = b.blockedId
     WHERE b.blockerId = ? AND u.deletedAt IS NULL ORDER BY b.createdAt DESC, b.id`,
    [blockerId]
  );
  return rows.map(row => blockView(row, row));
}

export class Blocks {
  /** Runs inside the transaction, which has locked both accounts. */
  readonly changed = new Hook<BlockChange>();
  /** Lifting and renewing blocks shows whose messages come and go, so it is rationed. */
  private readonly unblocks: Quota;

  constructor(private readonly platform: Platform) {
    this.unblocks = platform.quotas.define({
      name: 'unblocks',
      limit: limits.blocks.unblocksPerDay,
      windowMs: DAY_MS,
      refusal: 'unblock_limit',
    });
  }

  async block(tx: Tx, blockerId: string, subject: BlockSubject): Promise<Block> {
    const { userId: blockedId, kind, alias } = subject;
    if (blockedId === blockerId) {
      throw new Refusal('invalid_request', { message: 'You cannot block yourself.' });
    }
    const [, blocked] = await lockMembers(tx, [blockerId, blockedId]);
    const key = { blockerId, blockedId, subjectId: kind === 'named' ? blockedId : subject.id };
    const existing = await tx.manager.findOneBy(BlockRow, key);
    if (existing) return blockView(existing, blocked);
    if ((await blockedList(tx.manager, blockerId)).length >= limits.blocks.total) {
      throw new Refusal('block_limit');
    }

    const createdAt = new Date(this.platform.clock.now());
    const block: BlockRow = { ...key, id: randomUUID(), kind, alias, createdAt };
    await tx.manager.insert(BlockRow, block);
    await this.changed.run({ tx, block, lifted: false });
    return blockView(block, blocked);
  }

  async lift(tx: Tx, blockerId: string, id: string): Promise<void> {
    const block = found(await tx.manager.findOneBy(BlockRow, { id, blockerId }));
    await lockMembers(tx, [blockerId, block.blockedId]);
    const { affected } = await tx.manager.delete(BlockRow, id);
    if (!affected) return;
    await this.unblocks.take(tx, blockerId);
    await this.changed.run({ tx, block, lifted: true });
  }

  /** A deleted account's messages stay, and so must the blocks that hide them. */
  async forgetAliases(tx: Tx, blockedId: string): Promise<void> {
    await tx.manager.update(BlockRow, { blockedId }, { alias: null });
  }
}

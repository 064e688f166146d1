import { randomUUID } from 'node:crypto';
import { DAY_MS, limits, type Block } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { Tx } from '../db/database';
import { User } from '../people/entities';
import { Hook } from '../platform/hook';
import type { Platform } from '../platform/platform';
import type { Quota } from '../platform/quotas';
import { found, Refusal } from '../platform/refusal';
import { BlockRow } from './entities';
import { personIn, type Guise } from './guise';
import { lockMembers } from './lockMembers';

/** Somebody as the blocker knows them: an account, a persona or a meet card. */
export interface BlockSubject extends Guise {
  id: string;
  userId: string;
}

export interface BlockChange {
  tx: Tx;
  block: BlockRow;
  lifted: boolean;
}

function blockView(block: BlockRow, blocked: User): Block {
  const person = personIn(block, block.subjectId, blocked);
  return { id: block.id, person, createdAt: block.createdAt.toISOString() };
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

  async list(blockerId: string): Promise<Block[]> {
    const { manager } = this.platform.db;
    const blocks = await manager.find(BlockRow, {
      where: { blockerId },
      order: { createdAt: 'DESC' },
    });
    const users = await manager.findBy(User, { id: In(blocks.map(block => block.blockedId)) });
    const byId = new Map(users.map(user => [user.id, user]));
    return blocks.map(block => blockView(block, found(byId.get(block.blockedId))));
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
    if ((await tx.manager.countBy(BlockRow, { blockerId })) >= limits.blocks.total) {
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

  async forget(tx: Tx, userId: string): Promise<void> {
    await tx.manager.delete(BlockRow, { blockerId: userId });
    await tx.manager.delete(BlockRow, { blockedId: userId });
  }
}

import { meSchema, type Me } from '@hereabouts/contracts';
import { IsNull } from 'typeorm';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found } from '../platform/refusal';
import type { AccountHooks } from './accountHooks';
import { User } from './entities';
import { lockAccount } from './locks';
import { avatarUrl } from './person';
import { NO_PHONE } from './phoneOwners';

type Edit = (before: User, tx: Tx) => Promise<Partial<User>> | Partial<User>;

function toMe(user: User): Me {
  return meSchema.parse({
    ...user,
    phone: user.phone ?? user.formerPhone,
    avatarUrl: avatarUrl(user.avatarId),
    needsTerms: user.needsTerms || undefined,
    createdAt: user.createdAt.toISOString(),
    deleteAt: user.deleteAt?.toISOString(),
  });
}

/** The one way in which an account changes, so that its hooks and devices always hear of it. */
export class Accounts {
  constructor(
    private readonly platform: Platform,
    readonly hooks: AccountHooks
  ) {}

  async read(id: string): Promise<Me> {
    const { manager } = this.platform.db;
    return toMe(found(await manager.findOneBy(User, { id, deletedAt: IsNull() })));
  }

  change(userId: string, edit: Edit): Promise<Me> {
    return this.platform.db.transact(tx => this.changeIn(tx, userId, edit));
  }

  async changeIn(tx: Tx, userId: string, edit: Edit): Promise<Me> {
    const before = await lockAccount(tx, userId);
    const changes = await edit(before, tx);
    if (Object.keys(changes).length === 0) return toMe(before);

    const after = { ...before, ...changes };
    await tx.manager.update(User, userId, changes);
    await this.hooks.changed.run({ tx, before, after });
    const me = toMe(after);
    this.platform.sockets.sendOnCommit(tx, [userId], { type: 'me.updated', me });
    return me;
  }

  async remove(tx: Tx, userId: string): Promise<void> {
    await lockAccount(tx, userId);
    await tx.manager.update(User, userId, {
      ...NO_PHONE,
      displayName: null,
      avatarId: null,
      pulseAlias: '',
      deletedAt: new Date(this.platform.clock.now()),
    });
    await this.hooks.deleted.run({ tx, userId });
  }
}

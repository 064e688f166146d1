import { blockEndpoints } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { AccountHooks } from '../people/accountHooks';
import type { Platform } from '../service/platform';
import { blockedList, Blocks, type BlockSubject } from './blocks';
import { BY_NAME } from './appearance';

type FindPersona = (manager: EntityManager, viewerId: string, id: string) => Promise<BlockSubject>;

export function installBlocks(
  platform: Platform,
  accounts: AccountHooks,
  findPersona: FindPersona
): Blocks {
  const { http, db } = platform;
  const blocks = new Blocks(platform);

  http.route(blockEndpoints.list, async ({ userId }) => ({
    items: await blockedList(db.manager, userId),
    nextCursor: null,
  }));

  http.route(blockEndpoints.create, ({ userId, body }) =>
    db.transact(async tx => {
      const subject =
        'userId' in body
          ? { ...BY_NAME, id: body.userId, userId: body.userId }
          : await findPersona(tx.manager, userId, body.personaId);
      return blocks.block(tx, userId, subject);
    })
  );

  http.route(blockEndpoints.remove, ({ userId, params }) =>
    db.transact(tx => blocks.lift(tx, userId, params.id))
  );

  accounts.exported.add(data =>
    data.addJson('blocked', () => blockedList(db.manager, data.userId))
  );
  accounts.deleted.add(({ tx, userId }) => blocks.forgetAliases(tx, userId));
  return blocks;
}

import { randomUUID } from 'node:crypto';
import { meEndpoints, peopleEndpoints } from '@hereabouts/contracts';
import pLimit from 'p-limit';
import type { Platform } from '../service/platform';
import { found } from '../platform/refusal';
import type { Accounts } from './accounts';
import { toAvatarJpeg } from './avatarImage';
import { Avatar } from './entities';

/** Bounds the memory, and leaves half of Node's thread pool to everything else. */
const PHOTOS_AT_ONCE = 2;

export function installAvatars({ http, db }: Platform, accounts: Accounts): void {
  const inTurn = pLimit(PHOTOS_AT_ONCE);

  http.route(meEndpoints.setAvatar, async ({ userId, body }) => {
    const jpeg = await inTurn(() => toAvatarJpeg(Buffer.from(body.base64, 'base64')));
    return accounts.change(userId, async ({ avatarId }, { manager }) => {
      const id = randomUUID();
      if (avatarId) await manager.delete(Avatar, { userId });
      await manager.insert(Avatar, { id, userId, jpeg });
      return { avatarId: id };
    });
  });

  http.route(meEndpoints.removeAvatar, ({ userId }) =>
    accounts.change(userId, async (_, { manager }) => {
      await manager.delete(Avatar, { userId });
      return { avatarId: null };
    })
  );

  http.route(peopleEndpoints.avatar, async ({ params }) => {
    const { jpeg } = found(await db.manager.findOneBy(Avatar, { id: params.id }));
    return new Response(new Uint8Array(jpeg), {
      headers: {
        'content-type': peopleEndpoints.avatar.mediaType,
        // A new photo gets a new id. No shared cache may keep one past its deletion.
        'cache-control': 'private, max-age=31536000, immutable',
        'x-content-type-options': 'nosniff',
      },
    });
  });

  accounts.hooks.deleted.add(async ({ tx, userId }) => {
    await tx.manager.delete(Avatar, { userId });
  });
}

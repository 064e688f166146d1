import { randomUUID } from 'node:crypto';
import { limits, meEndpoints, peopleEndpoints } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import type { Platform } from '../service/platform';
import { found } from '../platform/refusal';
import type { Accounts } from './accounts';
import { Avatar, type User } from './entities';

/** The change to an account that takes its photo away. */
export async function withoutAvatar({ id }: User, { manager }: Tx): Promise<Partial<User>> {
  await manager.delete(Avatar, { userId: id });
  return { avatarId: null };
}

export function installAvatars({ http, db, images }: Platform, accounts: Accounts): void {
  http.route(meEndpoints.setAvatar, async ({ userId, body }) => {
    const side = limits.profile.avatarPixels;
    const file = Buffer.from(body.base64, 'base64');
    const jpeg = await images.convert(userId, file, 'avatar_unreadable', picture =>
      picture.resize(side, side).flatten({ background: 'white' }).jpeg().toBuffer()
    );
    return accounts.change(userId, async ({ avatarId }, { manager }) => {
      const id = randomUUID();
      if (avatarId) await manager.delete(Avatar, { userId });
      await manager.insert(Avatar, { id, userId, jpeg });
      return { avatarId: id };
    });
  });

  http.route(meEndpoints.removeAvatar, ({ userId }) => accounts.change(userId, withoutAvatar));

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

  accounts.hooks.exported.add(data =>
    data.addFiles(async function* () {
      const avatar = await db.manager.findOneBy(Avatar, { userId: data.userId });
      if (avatar) yield { name: 'profile-photo.jpg', input: avatar.jpeg };
    })
  );

  accounts.hooks.deleted.add(async ({ tx, userId }) => {
    await tx.manager.delete(Avatar, { userId });
  });
}

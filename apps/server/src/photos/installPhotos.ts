import { photoEndpoints, SECOND_MS } from '@hereabouts/contracts';
import { In, IsNull, Not } from 'typeorm';
import { detailsOf, type Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import { found } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { Photos } from './photos';
import type { FileStore } from './stores/fileStore';

export function installPhotos(
  platform: Platform,
  accounts: AccountHooks,
  conversations: Conversations,
  files: FileStore
): Photos {
  const { http, deadlines } = platform;
  const photos = new Photos(platform, conversations, files);

  http.route(photoEndpoints.upload, ({ userId, params, body }) =>
    photos.upload(userId, params.id, body)
  );
  http.route(photoEndpoints.get, async ({ userId, params }) => {
    const headers = {
      'content-type': photoEndpoints.get.mediaType,
      // The app keeps its own copy, which it can erase. The system's cache it could not.
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    };
    return new Response(new Uint8Array(await photos.readAs(userId, params.id)), { headers });
  });

  deadlines.add('photos', photos.sweep, SECOND_MS);
  conversations.hooks.messageDeleted.add(async ({ tx, message }) => {
    const photo = detailsOf(message, 'text')?.photo;
    if (photo) await photos.erase(tx, { id: photo.id });
  });
  conversations.hooks.purged.add(({ tx, ids }) => photos.erase(tx, { conversationId: In(ids) }));
  // Messages stay without their author's name, but a photo may show who that was.
  accounts.deleted.add(({ tx, userId }) =>
    photos.erase(tx, { userId, conversationId: Not(IsNull()) })
  );

  accounts.exported.add(data =>
    data.addFiles(async function* () {
      for (const { id, conversationId, seq } of await photos.sentBy(data.userId)) {
        const input = await photos.read(id);
        if (input) yield { name: `photos/${found(conversationId)}/${found(seq)}.jpg`, input };
      }
    })
  );
  return photos;
}

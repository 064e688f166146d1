import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { FileStore } from './fileStore';
import { folderStore } from './folderStore';
import { s3Store } from './s3Store';

export const storeSettingsSchema = z.object({
  PHOTOS_DIR: z.string().default('data/photos'),
  PHOTOS_S3_URL: z
    .string()
    .refine(
      url => URL.canParse(url) && /^https?:\/\/[^/:@]+:[^/@]+@[^/]+\/[^/?]/.test(url),
      'expected https://KEY:SECRET@HOST/BUCKET?region=REGION, with the secret percent-encoded'
    )
    .optional(),
});

/** Tries the store first, so that a wrong setting stops the start and not a member's photo. */
export async function openStore({
  PHOTOS_DIR,
  PHOTOS_S3_URL,
}: z.infer<typeof storeSettingsSchema>): Promise<FileStore> {
  const store = PHOTOS_S3_URL ? s3Store(PHOTOS_S3_URL) : folderStore(PHOTOS_DIR);
  const name = randomUUID();
  await store.put(name, new Uint8Array(1));
  await store.remove(name);
  return store;
}

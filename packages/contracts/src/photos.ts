import { z } from 'zod';
import { idParams, idSchema, type ErrorTable } from './common';
import type { EndpointTable } from './endpoint';
import { limits } from './limits';

/** All that is needed to hold a photo's place until it has been fetched. */
export const photoSchema = z
  .object({
    id: idSchema,
    width: z.int(),
    height: z.int(),
    /** A blurred likeness: a ThumbHash, in base64. */
    thumbHash: z.string(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

/** The text of a photo without a caption, for every place that shows only words. */
export const UNCAPTIONED_TEXT = '📷 Photo';

export const photoEndpoints = {
  upload: {
    method: 'post',
    path: '/conversations/:id/photos',
    summary: 'Upload a photo, to send there within a day as the photoId of one message',
    params: idParams,
    bodyMediaType: 'application/octet-stream',
    maxBodyBytes: limits.photo.bytes,
    response: photoSchema,
  },
  get: {
    method: 'get',
    path: '/photos/:id',
    summary: 'The photo of a message that I can see',
    params: idParams,
    mediaType: 'image/jpeg',
  },
} as const satisfies EndpointTable;

export const photoErrors = {
  photos_off: { status: 403, message: 'Photos cannot be sent in this conversation.' },
  photo_unreadable: {
    status: 400,
    message: 'That file is not a JPEG, PNG, WebP, GIF or AVIF picture.',
  },
  photo_missing: {
    status: 400,
    message: 'You have no unsent photo with that id in this conversation.',
  },
  photo_limit: { status: 429, message: `You can send ${limits.photo.perDay} photos a day.` },
} as const satisfies ErrorTable;

import { limits } from '@hereabouts/contracts';
import sharp from 'sharp';
import { Refusal } from '../platform/refusal';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif']);
/** A plain JPEG shrinks as it is read, so even a 200-megapixel camera's costs little. */
const MAX_PLAIN_JPEG_PIXELS = 210e6;
/** Other pictures may have to be held whole in memory. */
const MAX_OTHER_PIXELS = 52e6;

/** A small upright square. sharp writes no metadata, so the photo's position is left behind. */
export async function toAvatarJpeg(file: Buffer): Promise<Buffer> {
  const side = limits.profile.avatarPixels;
  try {
    // Some phones write JPEGs that draw harmless warnings from the decoder.
    const image = sharp(file, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
    const { format, width, height, isProgressive } = await image.metadata();
    if (!PHOTO_FORMATS.has(format)) throw new Refusal('avatar_unreadable');
    const isPlainJpeg = format === 'jpeg' && !isProgressive;
    if (width * height > (isPlainJpeg ? MAX_PLAIN_JPEG_PIXELS : MAX_OTHER_PIXELS)) {
      throw new Refusal('too_large', { message: 'That picture is too large.' });
    }
    return await image.resize(side, side).flatten({ background: 'white' }).jpeg().toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('avatar_unreadable');
  }
}

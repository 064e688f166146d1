import { limits, type Photo } from '@hereabouts/contracts';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const LIKENESS_PIXELS = 32;

export interface EncodedPhoto extends Omit<Photo, 'id'> {
  jpeg: Buffer;
}

export async function encodePhoto(picture: Sharp): Promise<EncodedPhoto> {
  const { longestSide } = limits.photo;
  const { data: jpeg, info } = await picture
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  // Square whatever the photo's shape, since the app stretches it to fit.
  const likeness = await sharp(jpeg)
    .resize(LIKENESS_PIXELS, LIKENESS_PIXELS, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const hash = rgbaToThumbHash(LIKENESS_PIXELS, LIKENESS_PIXELS, likeness);
  return {
    jpeg,
    width: info.width,
    height: info.height,
    thumbHash: Buffer.from(hash).toString('base64'),
  };
}

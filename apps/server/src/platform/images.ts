import type { ErrorCode } from '@hereabouts/contracts';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from './refusal';
import { Turns } from './turns';

/**
 * The formats that are read, each with its decoder in libvips, and the memory that the decoder
 * was measured to take for each byte of pixels that it holds.
 */
const FORMATS = {
  jpeg: { decoder: 'VipsForeignLoadJpeg', overhead: 2, readsByRow: true },
  png: { decoder: 'VipsForeignLoadPng', overhead: 1.5, readsByRow: true },
  gif: { decoder: 'VipsForeignLoadNsgif', overhead: 2, readsByRow: false },
  webp: { decoder: 'VipsForeignLoadWebp', overhead: 2, readsByRow: false },
  heif: { decoder: 'VipsForeignLoadHeif', overhead: 5, readsByRow: false },
};
/** How many rows are held at a time of a picture that is scaled as it is read. */
const ROWS_HELD = 1200;

/** A plain JPEG shrinks as it is read, so even a 200-megapixel camera's takes little time. */
const MAX_PIXELS = { plainJpeg: 210e6, other: 52e6 };
/** A longer strip would grow huge when it is scaled to fill a square. */
const MAX_ASPECT_RATIO = 50;
const MEMORY_BYTES = { ordinary: 64e6, max: 200e6 };

// sharp would otherwise parse SVG, TIFF and more, just to say which format a file has.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: Object.values(FORMATS).map(({ decoder }) => decoder) });
// No picture is read twice, so a cache would only hold on to memory.
sharp.cache(false);

/** Decodes members' pictures within a bound on memory, and lets no member hold up the others. */
export class Images {
  private readonly perMember = new Turns(1);
  // Together they leave one of Node's four pool threads to everything else.
  private readonly ordinary = pLimit(2);
  private readonly costly = pLimit(1);

  /**
   * Hands the upright picture to `encode`, which should scale it down first. sharp writes no
   * metadata unless asked to, so a photo's position is left behind.
   */
  convert<Result>(
    userId: string,
    file: Uint8Array,
    ifUnreadable: ErrorCode,
    encode: (picture: Sharp) => Promise<Result>
  ): Promise<Result> {
    return this.perMember.take(userId, async () => {
      try {
        // Some phones write JPEGs that draw harmless warnings from the decoder.
        const picture = sharp(file, {
          failOn: 'truncated',
          limitInputPixels: false,
          autoOrient: true,
        });
        const header = await picture.metadata();
        if (isTooLarge(header)) {
          throw new Refusal('too_large', { message: 'That picture is too large.' });
        }
        const inTurn = memoryToDecode(header) > MEMORY_BYTES.ordinary ? this.costly : this.ordinary;
        return await inTurn(() => encode(picture));
      } catch (error) {
        throw error instanceof Refusal ? error : new Refusal(ifUnreadable);
      }
    });
  }
}

function isTooLarge(header: Metadata): boolean {
  const { format, width, height, isProgressive } = header;
  const maxPixels = format === 'jpeg' && !isProgressive ? MAX_PIXELS.plainJpeg : MAX_PIXELS.other;
  return (
    width * height > maxPixels ||
    Math.max(width / height, height / width) > MAX_ASPECT_RATIO ||
    memoryToDecode(header) > MEMORY_BYTES.max
  );
}

function memoryToDecode({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
}: Metadata): number {
  // Every other decoder is blocked, so the format is one of these.
  const { overhead, readsByRow } = FORMATS[format as keyof typeof FORMATS];
  const rows = readsByRow && !isProgressive ? Math.min(height, ROWS_HELD) : height;
  return width * rows * channels * (depth === 'uchar' ? 1 : 2) * overhead;
}

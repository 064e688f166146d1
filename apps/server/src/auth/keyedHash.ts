import { createHmac } from 'node:crypto';

/** Numbers and codes are too few to hide behind a plain hash. */
export function keyedHash(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

import { crc32 } from 'node:zlib';
import { limits, textLength } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { RateLimiter } from '../../platform/rateLimits';
import { Refusal } from '../../platform/refusal';
import type { NewMessage } from './newMessage';

const REMEMBERED_TEXTS = 50_000;
const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;
const ODD_SPACING = /\s{2,}|[^\S ]/g;

interface Copy {
  clientId: string;
  sentAt: number;
}

function isShort(text: string): boolean {
  const { copyMinLength } = limits.flood;
  return text.length < 2 * copyMinLength && textLength(text) < copyMinLength;
}

/** Case, spacing and invisible characters make no new text. */
function fingerprint(text: string): number {
  return crc32(text.toLowerCase().replace(INVISIBLES, '').replace(ODD_SPACING, ' '));
}

/** Holds each account to `limits.flood` in each pulse. Like every rate limit, it counts in memory. */
export class FloodGuard {
  /** By pulse, account and text, oldest first. */
  private readonly copies = new LRUCache<string, Copy[]>({ max: REMEMBERED_TEXTS });

  constructor(private readonly limiter: RateLimiter) {}

  /** Counts a message that is about to be stored, or says why it may not be. */
  refusal(
    { conversationId, senderId, clientId, text = '' }: NewMessage,
    now: number
  ): Refusal | undefined {
    const writer = conversationId + senderId;
    const tooFast = (): Refusal | undefined =>
      this.limiter.refusal('member', writer, 'pulse message');
    if (isShort(text)) return tooFast();

    const key = `${writer}${fingerprint(text)}`;
    // A message whose transaction failed comes again, and is no copy of itself.
    const earlier = (this.copies.get(key) ?? []).filter(
      copy => now - copy.sentAt < limits.flood.copiesWithinMs && copy.clientId !== clientId
    );
    if (earlier.length >= this.limiter.limits['pulse copy'].burst)
      return new Refusal('repeated_text');
    const refusal = tooFast();
    if (!refusal) this.copies.set(key, [...earlier, { clientId, sentAt: now }]);
    return refusal;
  }
}

import { crc32 } from 'node:zlib';
import { limits, textLength } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { RateLimiter } from '../../platform/rateLimits';
import { Refusal } from '../../platform/refusal';
import type { NewMessage } from './newMessage';

const REMEMBERED_WRITERS = 20_000;
/** As many as one writer can send in the time for which copies count. */
const REMEMBERED_TEXTS = limits.flood.burst + limits.flood.copiesWithinMs / limits.flood.gapMs;

const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;
const ODD_SPACING = /\s{2,}|[^\S ]/g;

interface SentText {
  fingerprint: number;
  clientId: string;
  sentAt: number;
}

function isShort(text: string): boolean {
  const { copyMinLength } = limits.flood;
  return text.length < 2 * copyMinLength && textLength(text) < copyMinLength;
}

/** Case, spacing and invisible characters make no new text. */
function fingerprintOf(text: string): number {
  return crc32(text.toLowerCase().replace(INVISIBLES, '').replace(ODD_SPACING, ' '));
}

/** Holds each account to `limits.flood` in each pulse. Like every rate limit, it counts in memory. */
export class FloodGuard {
  /** By pulse and account, oldest first. */
  private readonly sent = new LRUCache<string, SentText[]>({ max: REMEMBERED_WRITERS });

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

    const fingerprint = fingerprintOf(text);
    const sent = this.sent.get(writer) ?? [];
    // A message whose transaction failed comes again, and is no copy of itself.
    const copies = sent.filter(
      other =>
        other.fingerprint === fingerprint &&
        now - other.sentAt < limits.flood.copiesWithinMs &&
        other.clientId !== clientId
    );
    if (copies.length >= this.limiter.limits['pulse copy'].burst)
      return new Refusal('repeated_text');
    const refusal = tooFast();
    if (refusal) return refusal;

    if (sent.push({ fingerprint, clientId, sentAt: now }) > REMEMBERED_TEXTS) sent.shift();
    this.sent.set(writer, sent);
    return undefined;
  }
}

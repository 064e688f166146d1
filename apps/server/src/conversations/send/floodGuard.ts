import { hash } from 'node:crypto';
import { foldText, limits, textLength } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { RateLimiter } from '../../platform/rateLimits';
import { Refusal } from '../../platform/refusal';
import type { NewMessage } from './newMessage';

const REMEMBERED_TEXTS = 50_000;

interface Copy {
  clientId: string;
  sentAt: number;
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
    if (textLength(text) < limits.flood.copyMinLength) return tooFast();

    // Case, accents, spacing and invisible characters make no new text.
    const key = hash('sha1', writer + foldText(text), 'base64');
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

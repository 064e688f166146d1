import type { Pulse } from '@hereabouts/contracts';
import { presentPulse, type PulseFacts, type PulsePatch } from '../pulseFacts';

/** Text as a search compares it: without case, accents, invisible marks or curly apostrophes. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[‘’]/g, "'")
    .toUpperCase();
}

export function searchWords(query: string): string[] {
  return fold(query).split(' ').filter(Boolean);
}

/** A cached pulse. What is costly to derive is derived when first needed, and kept. */
export class Listing {
  private answer: Pulse | null = null;
  private foldedTitle: string | null = null;

  constructor(readonly facts: PulseFacts) {}

  /** Deadlines only move forward, so a patch that comes late or twice cannot set them back. */
  apply(patch: PulsePatch): void {
    const { facts } = this;
    facts.expiresAt = Math.max(facts.expiresAt, patch.expiresAt);
    facts.lastActivityAt = Math.max(facts.lastActivityAt, patch.lastActivityAt);
    facts.endedAt ??= patch.endedAt;
    facts.participantCount = patch.participantCount;
    this.answer = null;
  }

  matches(words: string[]): boolean {
    return words.every(word => (this.foldedTitle ??= fold(this.facts.title)).includes(word));
  }

  /** For a pulse that is alive at `now`: until it fades, its answer does not depend on the time. */
  present(now: number): Pulse {
    return (this.answer ??= presentPulse(this.facts, now));
  }
}

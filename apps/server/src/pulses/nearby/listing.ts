import {
  foldedWords,
  type NearbyPulse,
  type Pulse,
  type RecentActivity,
} from '@hereabouts/contracts';
import { recentActivityOf } from '../../conversations';
import { presentPulse, type PulseFacts, type PulsePatch, type PulseWords } from '../pulseFacts';

/** A cached pulse. What is costly to derive is derived when first needed, and kept. */
export class Listing {
  private answer: Pulse | null = null;
  private parsedActivity: RecentActivity | null = null;
  private foldedTitle: string | null = null;

  constructor(readonly facts: PulseFacts) {}

  /** Deadlines only move forward, so a patch that comes late or twice cannot set them back. */
  apply(patch: PulsePatch): void {
    const { facts } = this;
    if (patch.lastActivityAt >= facts.lastActivityAt) {
      facts.activityLog = patch.activityLog ?? facts.activityLog;
    }
    facts.expiresAt = Math.max(facts.expiresAt, patch.expiresAt);
    facts.lastActivityAt = Math.max(facts.lastActivityAt, patch.lastActivityAt);
    facts.endedAt ??= patch.endedAt;
    facts.participantCount = patch.participantCount;
    this.answer = this.parsedActivity = null;
  }

  edit({ title, description }: PulseWords): void {
    this.facts.title = title;
    this.facts.description = description;
    this.answer = this.foldedTitle = null;
  }

  get activity(): RecentActivity | null {
    return (this.parsedActivity ??= recentActivityOf(this.facts.activityLog));
  }

  matches(words: string[]): boolean {
    const title = (this.foldedTitle ??= foldedWords(this.facts.title).join(' '));
    return words.every(word => title.includes(word));
  }

  /** For a pulse that is alive at `now`: until it fades, its answer does not depend on the time. */
  present(now: number, distanceM: number): NearbyPulse {
    const pulse = (this.answer ??= presentPulse(this.facts, now));
    // Spelt out, since V8 builds a literal several times faster than it spreads an object.
    return {
      id: pulse.id,
      conversationId: pulse.conversationId,
      title: pulse.title,
      description: pulse.description,
      radiusM: pulse.radiusM,
      lifetimeH: pulse.lifetimeH,
      participantCount: pulse.participantCount,
      createdAt: pulse.createdAt,
      state: pulse.state,
      cause: pulse.cause,
      expiresAt: pulse.expiresAt,
      lastActivityAt: pulse.lastActivityAt,
      fadesAt: pulse.fadesAt,
      activity: this.activity,
      distanceM,
    } satisfies Required<NearbyPulse>;
  }
}

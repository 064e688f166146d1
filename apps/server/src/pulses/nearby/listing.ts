import { foldedWords, type NearbyPulse, type RecentActivity } from '@hereabouts/contracts';
import { recentActivityOf } from '../../conversations';
import { presentPulse, type PulseFacts, type PulsePatch, type PulseWords } from '../pulseFacts';

/** A cached pulse. What is costly to derive is derived when first needed, and kept. */
export class Listing {
  private answer: NearbyPulse | null = null;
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
    this.answer ??= { ...presentPulse(this.facts, now), activity: this.activity, distanceM };
    // V8 copies an object far faster when that adds no key to it.
    return { ...this.answer, distanceM };
  }
}

import {
  barsAt,
  limits,
  type NearbyPulse,
  type PlaceAnswers,
  type Position,
} from '@hereabouts/contracts';
import { Visibility } from '../conversations';
import type { MessageSearch } from '../search/messageSearch';
import type { Platform } from '../service/platform';
import type { NearbyPulses } from './nearby/nearbyPulses';

const { pulsesAsked, answersShown, pulsesShown } = limits.messageSearch;
/** The share of a question that a pulse's title and description must cover. */
const LEAST_MATCH = 0.3;
/** Of a pulse's chart, which has one for each quarter of an hour. */
const RECENT_BARS = 2;

const wordsOf = ({ title, description }: NearbyPulse): string => `${title} ${description ?? ''}`;

/** Where the most people are likely to be listening: a few who write a lot don't outdo a crowd. */
function busiestOf(pulses: NearbyPulse[], now: number): NearbyPulse | undefined {
  function liveliness({ activity, lastActivityAt, participantCount }: NearbyPulse): number {
    const bars = barsAt(activity?.bars ?? [], Date.parse(lastActivityAt), now);
    const messages = bars.slice(-RECENT_BARS).reduce((sum, count) => sum + count, 0);
    return participantCount * (1 + messages);
  }
  return [...pulses].sort((a, b) => liveliness(b) - liveliness(a))[0];
}

/** Ask this place: one search over all the pulses that a member could join from where they are. */
export class AskPlace {
  constructor(
    private readonly platform: Platform,
    private readonly nearby: NearbyPulses,
    private readonly search: MessageSearch
  ) {}

  async ask(userId: string, { q, ...position }: Position & { q: string }): Promise<PlaceAnswers> {
    const now = this.platform.clock.now();
    const inRange = await this.inRange(position);
    const visibility = await Visibility.of(this.platform.db.manager, userId);
    const viewers = await visibility.viewersOf(
      inRange.map(({ id }) => id),
      now
    );
    const openIds = new Set(viewers.map(viewer => viewer.conversationId));
    const pulses = inRange.filter(({ id }) => openIds.has(id));

    const { answers, matchOf, wordsIn } = await this.search.ask(viewers, q, answersShown);
    const items = answers.map(({ message, tip }) => ({
      pulseId: message.conversationId,
      message,
      tip,
    }));
    const matching = pulses
      .map(pulse => ({ pulse, match: matchOf(wordsOf(pulse)) }))
      .filter(({ match }) => match >= LEAST_MATCH)
      .sort((a, b) => b.match - a.match)
      .slice(0, pulsesShown)
      .map(({ pulse }) => pulse);

    const matchingPulseIds = matching.map(({ id }) => id);
    const busiestPulseId = busiestOf(pulses, now)?.id ?? null;
    const named = [...items.map(({ pulseId }) => pulseId), ...matchingPulseIds, busiestPulseId];
    const texts = items.flatMap(({ message }) => [message.text, message.quote?.text]);
    return {
      items,
      nextCursor: null,
      matchingPulseIds,
      busiestPulseId,
      pulses: pulses.filter(({ id }) => named.includes(id)),
      words: [...new Set(wordsIn([...texts, ...matching.map(wordsOf)].join(' ')))],
    };
  }

  private async inRange(position: Position): Promise<NearbyPulse[]> {
    const pulses: NearbyPulse[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.nearby.find({ ...position, cursor });
      pulses.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && pulses.length < pulsesAsked);
    return pulses;
  }
}

import {
  foldedWords,
  haversineM,
  isAlive,
  limits,
  passesFilter,
  roundDistance,
  type NearbyPulse,
  type NearbyQuery,
  type Page,
} from '@hereabouts/contracts';
import { pointOf, type Search } from './cell';
import type { Listing } from './listing';

const { nearbyPage, distanceStepM } = limits.pulse;

/** A place in the list. The exact distance has no say, or the order would give spots away. */
interface Rank {
  distanceM: number;
  lastActivityAt: number;
  id: string;
}

interface Candidate extends Rank {
  listing: Listing;
}

function precedes(a: Rank, b: Rank): boolean {
  if (a.distanceM !== b.distanceM) return a.distanceM < b.distanceM;
  if (a.lastActivityAt !== b.lastActivityAt) return a.lastActivityAt > b.lastActivityAt;
  return a.id < b.id;
}

function formatCursor({ distanceM, lastActivityAt, id }: Rank): string {
  return `${distanceM}_${lastActivityAt}_${id}`;
}

function parseCursor(cursor: string): Rank {
  const [distanceM, lastActivityAt, id = ''] = cursor.split('_');
  return { distanceM: Number(distanceM), lastActivityAt: Number(lastActivityAt), id };
}

/** Finds one page among any number of candidates, holding only the best so far. */
export class PageSearch implements Search {
  readonly origin: Search['origin'];
  reachM = Infinity;
  /** In order. One more than a page, to tell whether another page follows. */
  private readonly best: Candidate[] = [];
  private readonly words: string[] | null;
  private readonly after: Rank | null;
  private readonly startedAfter: number | null;

  constructor(
    private readonly query: NearbyQuery,
    private readonly now: number,
    private readonly joined?: ReadonlySet<string>
  ) {
    this.origin = pointOf(query);
    this.words = query.q ? foldedWords(query.q) : null;
    this.after = query.cursor ? parseCursor(query.cursor) : null;
    this.startedAfter = query.startedAfter ? Date.parse(query.startedAfter) : null;
  }

  consider(listing: Listing): void {
    const { facts } = listing;
    if (!isAlive(facts, this.now) || !this.wants(listing)) return;
    const exactM = haversineM(this.query, facts);
    if (exactM > facts.radiusM) return;

    const { id, lastActivityAt } = facts;
    const candidate = { distanceM: roundDistance(exactM), lastActivityAt, id, listing };
    if (this.after && !precedes(this.after, candidate)) return;

    this.insert(candidate);
    const last = this.best[nearbyPage];
    if (last) this.reachM = last.distanceM + distanceStepM / 2;
  }

  page(): Page<NearbyPulse> {
    const shown = this.best.slice(0, nearbyPage);
    const last = this.best.length > nearbyPage && shown.at(-1);
    return {
      items: shown.map(({ listing, distanceM }) => listing.present(this.now, distanceM)),
      nextCursor: last ? formatCursor(last) : null,
    };
  }

  private wants(listing: Listing): boolean {
    const { words, startedAfter, now } = this;
    const { filter } = this.query;
    if (startedAfter !== null && listing.facts.createdAt <= startedAfter) return false;
    if (words && !listing.matches(words)) return false;
    if (!filter) return true;
    const joined = this.joined?.has(listing.facts.id) ?? false;
    return passesFilter(filter, { activity: listing.activity, joined }, now);
  }

  /** By hand, since on a list this short `splice` costs more than the moving does. */
  private insert(candidate: Candidate): void {
    const { best } = this;
    let place = best.length;
    for (; place > 0 && precedes(candidate, best[place - 1] as Candidate); place--)
      best[place] = best[place - 1] as Candidate;
    best[place] = candidate;
    if (best.length > nearbyPage + 1) best.pop();
  }
}

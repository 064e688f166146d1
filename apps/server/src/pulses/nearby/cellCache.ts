import { MINUTE_MS } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../../service/platform';
import type { PulseFacts, PulsePatch, PulseWords } from '../pulseFacts';
import { Cell } from './cell';
import { Listing } from './listing';

/** Pulses and cells together. Only what was looked at lately is held. */
const CAPACITY = 1_100_000;
/**
 * Only a safety net: news keeps cells exact, and lost news clears them. Reading them again more
 * often would cost more than all the searches do.
 */
export const EXPIRES_MS = 10 * MINUTE_MS;
/** A cell in demand is read again before it expires, so that nobody waits for it. */
const RENEWS_MS = EXPIRES_MS - MINUTE_MS;

export type PulseNews = { started: PulseFacts } | { changed: PulsePatch } | { edited: PulseWords };

/** Reads the active pulses of these cells from the database. */
export type ReadCells = (cells: number[], now: number) => Promise<PulseFacts[]>;

interface Read {
  cells: Map<number, Cell>;
  /** What was announced meanwhile: the rows may or may not show it. */
  missed: PulseNews[];
}

/** The pulses of recently searched cells: read through from the database, kept fresh by news. */
export class CellCache {
  private readonly cells: LRUCache<number, Cell>;
  private readonly listings = new Map<string, Listing>();
  private readonly reads = new Set<Read>();
  private readonly arriving = new Map<number, Promise<Read>>();

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'log'>,
    private readonly readCells: ReadCells,
    capacity = CAPACITY
  ) {
    this.cells = new LRUCache({
      maxSize: capacity,
      sizeCalculation: cell => 1 + cell.listings.length,
      ttl: EXPIRES_MS,
      ttlResolution: 0,
      perf: platform.clock,
      onInsert: cell => cell.listings.forEach(item => this.listings.set(item.facts.id, item)),
      dispose: cell => cell.listings.forEach(item => this.listings.delete(item.facts.id)),
    });
  }

  async get(keys: number[]): Promise<Cell[]> {
    const now = this.platform.clock.now();
    const found: Cell[] = [];
    const missing: number[] = [];
    const toRead: number[] = [];
    for (const key of keys) {
      const cell = this.cells.get(key);
      if (cell) found.push(cell);
      else missing.push(key);
      if ((!cell || now - cell.readAt >= RENEWS_MS) && !this.arriving.has(key)) toRead.push(key);
    }
    if (toRead.length > 0) this.startRead(toRead, now);
    if (missing.length === 0) return found;

    const arrivals = missing.map(async key => (await this.arriving.get(key))?.cells.get(key) ?? []);
    return found.concat(...(await Promise.all(arrivals)));
  }

  hear(news: PulseNews): void {
    for (const read of this.reads) read.missed.push(news);
    applyNews(news, this.listings, key => this.cells.peek(key));
  }

  /** For when news was lost. Reads under way still answer those who wait, but are not kept. */
  clear(): void {
    this.cells.clear();
    this.reads.clear();
    this.arriving.clear();
  }

  dropExpired(): void {
    this.cells.purgeStale();
  }

  private startRead(keys: number[], now: number): void {
    const arrival = this.read(keys, now);
    for (const key of keys) this.arriving.set(key, arrival);
    // A renewal has nobody waiting to hear that it failed.
    arrival.catch((error: unknown) => this.platform.log.warn({ err: error }, 'nearby read failed'));
  }

  private async read(keys: number[], now: number): Promise<Read> {
    const read: Read = { cells: new Map(keys.map(key => [key, new Cell(now)])), missed: [] };
    this.reads.add(read);
    try {
      const rows = await this.readCells(keys, now);
      const listings = new Map<string, Listing>();
      for (const news of [...rows.map(started => ({ started })), ...read.missed]) {
        applyNews(news, listings, key => read.cells.get(key));
      }
      if (this.reads.has(read)) {
        for (const [key, cell] of read.cells) this.cells.set(key, cell, { start: now });
      }
      return read;
    } finally {
      if (this.reads.delete(read)) keys.forEach(key => this.arriving.delete(key));
    }
  }
}

function applyNews(
  news: PulseNews,
  listings: Map<string, Listing>,
  cellAt: (key: number) => Cell | undefined
): void {
  if ('changed' in news) return listings.get(news.changed.id)?.apply(news.changed);
  if ('edited' in news) return listings.get(news.edited.id)?.edit(news.edited);
  const { started } = news;
  const cell = cellAt(started.cell);
  if (!cell || listings.has(started.id)) return;
  const listing = new Listing(started);
  listings.set(started.id, listing);
  cell.add(listing);
}

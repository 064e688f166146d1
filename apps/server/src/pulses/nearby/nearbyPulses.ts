import type { NearbyPulse, NearbyQuery, Page } from '@hereabouts/contracts';
import type { Topic } from '../../bus/bus';
import type { Platform } from '../../service/platform';
import { CellCache, type PulseNews, type ReadCells } from './cellCache';
import { cellsReaching } from './grid';
import { PageSearch } from './pageSearch';

/** Answers which pulses reach a position. It keeps nothing of who asked. */
export class NearbyPulses {
  private readonly cache: CellCache;
  private readonly news: Topic<PulseNews[]>;

  constructor(
    private readonly platform: Pick<Platform, 'bus' | 'clock' | 'log'>,
    readCells: ReadCells,
    capacity?: number
  ) {
    this.cache = new CellCache(platform, readCells, capacity);
    this.news = platform.bus.topic('pulses');
    this.news.subscribe(batch => batch.forEach(news => this.cache.hear(news)));
    platform.bus.onGap(() => this.cache.clear());
  }

  /** `joined` holds the asker's pulses, which only the filter of that name needs. */
  async find(query: NearbyQuery, joined?: ReadonlySet<string>): Promise<Page<NearbyPulse>> {
    const cells = await this.cache.get(cellsReaching(query));
    const search = new PageSearch(query, this.platform.clock.now(), joined);
    for (const cell of cells) cell.scan(search);
    return search.page();
  }

  /** Tells every process what has been committed. */
  announce(batch: PulseNews[]): void {
    this.news.publish(batch);
  }

  dropExpired(): void {
    this.cache.dropExpired();
  }
}

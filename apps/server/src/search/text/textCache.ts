import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MINUTE_MS } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { EntityManager } from 'typeorm';
import type { Viewer } from '../../conversations';
import { Turns } from '../../platform/turns';
import { Block } from './block';
import { readBeginnings, readChanges, readHeads, readRange, type Head } from './queries';

const BLOCK_MESSAGES = 512;
const MAX_BYTES = 160 * 1024 * 1024;
const IDLE_MS = 15 * MINUTE_MS;
/** A block that has missed more changes than this is read afresh. */
const MAX_REVS_BEHIND = 4096;
/** Of all searches together, so that they leave connections for other requests. */
const READS_AT_ONCE = 4;
const BLOCKS_PER_TURN = 32;
/** Of short conversations that are read in one query. More would hold up other requests. */
const BATCH_MESSAGES = 2 * BLOCK_MESSAGES;

interface Held {
  block: Block;
  /** It holds every change up to this revision of its conversation. */
  rev: number;
}

type ReaderFor = (viewer: Viewer) => (block: Block) => void;

const blockOf = (seq: number): number => Math.floor(seq / BLOCK_MESSAGES);
const keyOf = ({ id }: Head, index: number): string => `${id}/${index}`;

/** For conversations that are each shorter than a batch. */
function inBatches(heads: Head[]): Head[][] {
  const batches: Head[][] = [];
  let messages = 0;
  for (const head of heads) {
    (batches[Math.floor(messages / BATCH_MESSAGES)] ??= []).push(head);
    messages += head.lastSeq;
  }
  return batches;
}

/**
 * The folded text of conversations that were searched lately. Each search first catches up from
 * MySQL by `rev`, as a phone does. So sending does nothing for it, and no process needs telling.
 */
export class TextCache {
  private readonly held: LRUCache<string, Held>;
  private readonly reads = pLimit(READS_AT_ONCE);
  /** By member, so that one who sends many searches holds up only their own. */
  private readonly turns = new Turns();

  constructor(
    private readonly manager: EntityManager,
    maxBytes = MAX_BYTES
  ) {
    this.held = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: ({ block }) => block.bytes,
      ttl: IDLE_MS,
      updateAgeOnGet: true,
    });
  }

  /**
   * Hands each viewer's reader the blocks of that conversation, oldest first. They come one at a
   * time, so more can be searched than the cache holds. The reader must check `canSee`.
   */
  async scan(viewers: Viewer[], readerFor: ReaderFor): Promise<void> {
    if (viewers[0])
      await this.turns.take(viewers[0].userId, () => this.scanNow(viewers, readerFor));
  }

  dropIdle(): void {
    this.held.purgeStale();
  }

  private async scanNow(viewers: Viewer[], readerFor: ReaderFor): Promise<void> {
    const ids = viewers.map(viewer => viewer.conversationId);
    const heads = await readHeads(this.manager, ids);
    await this.loadShort([...heads.values()]);
    let scanned = 0;
    await pLimit(READS_AT_ONCE).map(viewers, async viewer => {
      const head = heads.get(viewer.conversationId);
      if (!head) return;
      await this.catchUp(head);
      const read = readerFor(viewer);
      for (let index = blockOf(viewer.afterSeq + 1); index <= blockOf(head.lastSeq); index++) {
        read(this.current(head, index) ?? (await this.load(head, index)));
        if (++scanned % BLOCKS_PER_TURN === 0) await letOthersRun();
      }
    });
  }

  private current(head: Head, index: number): Block | undefined {
    const held = this.held.get(keyOf(head, index));
    return held && held.rev >= head.rev ? held.block : undefined;
  }

  /** `head` was read before the rows, so whatever changed in between comes again as a change. */
  private load(head: Head, index: number): Promise<Block> {
    return this.reads(async () => {
      const loadedMeanwhile = this.current(head, index);
      if (loadedMeanwhile) return loadedMeanwhile;
      const rows = await readRange(this.manager, head.id, index * BLOCK_MESSAGES, BLOCK_MESSAGES);
      const block = Block.EMPTY.with(rows);
      this.held.set(keyOf(head, index), { block, rev: head.rev });
      return block;
    });
  }

  /** Most of a member's chats fill less than a block, and are not worth a query each. */
  private async loadShort(heads: Head[]): Promise<void> {
    const missing = heads.filter(
      head => blockOf(head.lastSeq) === 0 && !this.held.has(keyOf(head, 0))
    );
    for (const batch of inBatches(missing)) {
      const rows = await this.reads(() => readBeginnings(this.manager, batch, BLOCK_MESSAGES));
      for (const head of batch) {
        const block = Block.EMPTY.with(rows.filter(row => row.conversationId === head.id));
        this.held.set(keyOf(head, 0), { block, rev: head.rev });
      }
    }
  }

  private async catchUp(head: Head): Promise<void> {
    const since = this.behind(head).reduce((least, { rev }) => Math.min(least, rev), head.rev);
    if (since === head.rev) return;
    const changes = await this.reads(() => readChanges(this.manager, head.id, since));
    for (const { index, block, rev } of this.behind(head)) {
      if (rev < since) continue;
      const itsChanges = changes.filter(({ seq }) => blockOf(seq) === index);
      this.held.set(keyOf(head, index), { block: block.with(itsChanges), rev: head.rev });
    }
  }

  private behind(head: Head): (Held & { index: number })[] {
    const behind = [];
    for (let index = 0; index <= blockOf(head.lastSeq); index++) {
      const held = this.held.peek(keyOf(head, index));
      if (held && held.rev < head.rev && head.rev - held.rev <= MAX_REVS_BEHIND)
        behind.push({ ...held, index });
    }
    return behind;
  }
}

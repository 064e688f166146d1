import type { Person } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import { hidesIn, otherSide, type BlockEdge } from '../blocks/rules';
import { found } from '../platform/refusal';
import type { ConversationRow } from './entities';
import type { Viewer } from './view/messageView';
import { SELECT_MEMBERS, type MemberColumns } from './view/participants';
import { toPerson } from './view/people';

const MAX_CACHED_MEMBERS = 200_000;

export const NOBODY: ReadonlySet<string> = new Set();

/** Who is in a conversation, how each appears, and who is hidden from whom. */
export class Roster {
  readonly members = new Map<string, { person: Person; afterSeq: number }>();
  readonly userIds: string[] = [];
  /** Those who joined a group after it had messages. */
  readonly latecomers: string[] = [];
  readonly blocks: BlockEdge[] = [];
  private readonly hidden = new Map<string, Set<string>>();

  constructor(readonly conversation: Pick<ConversationRow, 'kind' | 'rosterStamp'>) {}

  /** Hiding goes both ways, so these are also the accounts that cannot see `userId`. */
  hiddenFrom(userId: string): ReadonlySet<string> {
    return this.hidden.get(userId) ?? NOBODY;
  }

  /** Someone who is not, or no longer, a participant may see nothing. */
  viewer(userId: string): Viewer {
    const afterSeq = this.members.get(userId)?.afterSeq ?? Infinity;
    return { userId, afterSeq, hidden: this.hiddenFrom(userId) };
  }

  addMember(row: MemberColumns): void {
    this.members.set(row.userId, { person: toPerson(row), afterSeq: row.afterSeq });
    this.userIds.push(row.userId);
    if (row.afterSeq > 0) this.latecomers.push(row.userId);
  }

  addBlock(block: BlockEdge): void {
    this.blocks.push(block);
    if (!hidesIn(this.conversation.kind, block)) return;
    for (const userId of [block.blockerId, block.blockedId]) {
      this.hidden.set(
        userId,
        (this.hidden.get(userId) ?? new Set<string>()).add(otherSide(block, userId))
      );
    }
  }
}

/**
 * A cache that needs no invalidation: whatever changes a roster restamps the conversation's row,
 * and every user of a roster has just read that row.
 */
export class Rosters {
  private readonly cache = new LRUCache<string, Roster>({
    maxSize: MAX_CACHED_MEMBERS,
    sizeCalculation: roster => roster.userIds.length + 1,
  });

  /** The one last read, which may be out of date. */
  latest(conversationId: string): Roster | undefined {
    return this.cache.get(conversationId);
  }

  async of(manager: EntityManager, conversation: ConversationRow): Promise<Roster> {
    return found((await this.ofAll(manager, [conversation])).get(conversation.id));
  }

  async ofAll(manager: EntityManager, rows: ConversationRow[]): Promise<Map<string, Roster>> {
    const rosters = new Map<string, Roster>();
    const unread = new Map<string, Roster>();
    for (const { id, kind, rosterStamp } of rows) {
      let roster = this.cache.get(id);
      if (roster?.conversation.rosterStamp !== rosterStamp) {
        roster = new Roster({ kind, rosterStamp });
        unread.set(id, roster);
      }
      rosters.set(id, roster);
    }
    if (unread.size > 0) await this.read(manager, unread);
    return rosters;
  }

  private async read(manager: EntityManager, rosters: Map<string, Roster>): Promise<void> {
    const ids = [...rosters.keys()];
    const members = await manager.query<MemberColumns[]>(SELECT_MEMBERS, [ids]);
    // Former participants count too: their messages can still be quoted and reacted to.
    const blocks = await manager.query<(BlockEdge & { conversationId: string })[]>(
      `SELECT STRAIGHT_JOIN p.conversationId, b.blockerId, b.blockedId, b.kind
       FROM participants p JOIN blocks b ON b.blockerId = p.userId
       JOIN participants q ON q.conversationId = p.conversationId AND q.userId = b.blockedId
       WHERE p.conversationId IN (?)`,
      [ids]
    );
    for (const member of members) rosters.get(member.conversationId)?.addMember(member);
    for (const block of blocks) rosters.get(block.conversationId)?.addBlock(block);
    for (const [id, roster] of rosters) this.cache.set(id, roster);
  }
}

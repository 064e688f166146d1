import { randomInt } from 'node:crypto';
import { limits } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import type { BlockEdge } from '../blocks/rules';
import type { Statement } from '../db/transaction';
import type { Bus, Topic } from '../bus/bus';
import { found } from '../platform/refusal';
import type { ConversationRow } from './entities';
import { Roster } from './roster';
import { SELECT_MEMBERS, type MemberColumns } from './view/participantList';
import { toPerson } from './view/people';

const MAX_CACHED_MEMBERS = 200_000;

/** From one version of a roster to the next, only these accounts changed. */
interface RosterChange {
  conversationId: string;
  from: number;
  to: number;
  userIds: string[];
}

/**
 * A cache that needs no invalidation: whatever changes a roster writes a new version to the
 * conversation's row (`rosterStamp`), and every user of a roster has just read that row.
 */
export class Rosters {
  private readonly cache = new LRUCache<string, Roster>({
    maxSize: MAX_CACHED_MEMBERS,
    sizeCalculation: roster => roster.userIds.length + 1,
  });
  /** Who has changed since a roster was read. A missed change only means reading all of it. */
  private readonly trails = new WeakMap<Roster, { to: number; userIds: Set<string> }>();
  private readonly lookups = new Map<string, Promise<Roster | undefined>>();
  private readonly changes: Topic<RosterChange>;

  constructor(bus: Bus) {
    this.changes = bus.topic('rosterChanges');
    this.changes.subscribe(change => this.follow(change));
  }

  /** Gives locked rows a new roster version, for the caller to save, as `userIds` have changed in them. */
  newVersion(conversations: ConversationRow[], userIds: string[]): number {
    // Random rather than counted, so that a rolled-back version is never met again.
    const to = randomInt(2 ** 31);
    for (const conversation of conversations) {
      const { id: conversationId, rosterStamp: from, participantCount } = conversation;
      conversation.rosterStamp = to;
      if (participantCount > limits.conversation.crowd)
        this.changes.publish({ conversationId, from, to, userIds });
    }
    return to;
  }

  async of(manager: EntityManager, conversation: ConversationRow): Promise<Roster> {
    return found((await this.ofAll(manager, [conversation])).get(conversation.id));
  }

  /** For one who has only heard of a version: that one or a later, unless the conversation is gone. */
  async noOlderThan(
    manager: EntityManager,
    { id, rosterStamp }: { id: string; rosterStamp?: number }
  ): Promise<Roster | undefined> {
    const cached = this.cache.get(id);
    if (cached?.conversation.rosterStamp === rosterStamp) return cached;
    const key = id + String(rosterStamp);
    const lookup =
      this.lookups.get(key) ??
      manager
        .query<ConversationRow[]>('SELECT * FROM conversations WHERE id = ?', [id])
        .then(([row]) => row && this.of(manager, row))
        .finally(() => this.lookups.delete(key));
    this.lookups.set(key, lookup);
    return lookup;
  }

  async ofAll(manager: EntityManager, rows: ConversationRow[]): Promise<Map<string, Roster>> {
    const rosters = new Map<string, Roster>();
    const unread = new Map<string, Roster>();
    for (const { id, kind, rosterStamp } of rows) {
      const cached = this.cache.get(id);
      if (cached?.conversation.rosterStamp === rosterStamp) {
        rosters.set(id, cached);
        continue;
      }
      const roster = new Roster({ id, kind, rosterStamp });
      rosters.set(id, roster);
      const trail = cached && this.trails.get(cached);
      if (cached && trail?.to === rosterStamp) {
        roster.inherit(cached, trail.userIds);
        await this.fill(manager, new Map([[id, roster]]), aboutSome(id, [...trail.userIds]));
      } else {
        unread.set(id, roster);
      }
    }
    if (unread.size > 0) await this.fill(manager, unread, aboutEveryone([...unread.keys()]));
    return rosters;
  }

  private follow({ conversationId, from, to, userIds }: RosterChange): void {
    const roster = this.cache.peek(conversationId);
    if (!roster) return;
    const { to: reached = roster.conversation.rosterStamp, userIds: changed = new Set<string>() } =
      this.trails.get(roster) ?? {};
    if (reached !== from) return;
    for (const userId of userIds) changed.add(userId);
    this.trails.set(roster, { to, userIds: changed });
  }

  private async fill(
    manager: EntityManager,
    rosters: Map<string, Roster>,
    queries: RosterQueries
  ): Promise<void> {
    const members = await manager.query<MemberColumns[]>(...queries.members);
    const blocks = await manager.query<(BlockEdge & { conversationId: string })[]>(
      ...queries.blocks
    );
    for (const row of members) {
      const member = {
        person: toPerson(row),
        afterSeq: row.afterSeq,
        hasRequest: row.requestFrom !== null,
      };
      rosters.get(row.conversationId)?.addMember(row.userId, member);
    }
    for (const block of blocks) rosters.get(block.conversationId)?.addBlock(block);
    for (const [id, roster] of rosters) this.cache.set(id, roster);
  }
}

interface RosterQueries {
  members: Statement;
  /** Former participants count too: their messages can still be quoted and reacted to. */
  blocks: Statement;
}

const SELECT_BLOCKS = 'SELECT STRAIGHT_JOIN p.conversationId, b.blockerId, b.blockedId, b.kind';
const BLOCKED_TOO =
  'JOIN participants q ON q.conversationId = p.conversationId AND q.userId = b.blockedId';

function aboutEveryone(conversationIds: string[]): RosterQueries {
  return {
    members: [SELECT_MEMBERS, [conversationIds]],
    blocks: [
      `${SELECT_BLOCKS} FROM participants p JOIN blocks b ON b.blockerId = p.userId
       ${BLOCKED_TOO} WHERE p.conversationId IN (?)`,
      [conversationIds],
    ],
  };
}

function aboutSome(conversationId: string, userIds: string[]): RosterQueries {
  return {
    members: [`${SELECT_MEMBERS} AND p.userId IN (?)`, [conversationId, userIds]],
    blocks: [
      `${SELECT_BLOCKS} FROM (SELECT * FROM blocks WHERE blockerId IN (?)
         UNION SELECT * FROM blocks WHERE blockedId IN (?)) b
       JOIN participants p ON p.conversationId = ? AND p.userId = b.blockerId ${BLOCKED_TOO}`,
      [userIds, userIds, conversationId],
    ],
  };
}

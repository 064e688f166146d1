import { kindPolicies, type ConversationKind } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { blocksAround, hidesIn, otherSide, type BlockEdge } from '../../blocks/rules';
import type { Statement } from '../../db/transaction';
import { detailsOf } from '../content';
import type { ConversationRow, MessageRow } from '../entities';
import { isGone, isOpen } from '../life';
import type { Membership } from '../rows';

// Who may see which messages. History, live events, previews, polls, reports and AI all ask here.

export const NOBODY: ReadonlySet<string> = new Set();

/** One account, looking at one conversation. */
export interface Viewer extends Pick<Membership, 'conversationId' | 'userId' | 'afterSeq'> {
  /** Accounts that a block hides from them there. */
  hidden: ReadonlySet<string>;
  /** See `withFolded`. */
  seesFolded?: true;
}

/**
 * A folded message keeps its place in its conversation, where it can be opened. Only a viewer made
 * here gets it, so it stays out of all that draws on a conversation, such as tips and AI input.
 */
export function withFolded(viewer: Viewer): Viewer {
  return { ...viewer, seesFolded: true };
}

/** A condition on `messages m`. */
export const IS_UNFOLDED = 'm.folded IS NULL';

type Seen = Pick<MessageRow, 'seq' | 'senderId'> | MessageRow;

/** "Added" and "renamed" tell what happened to the group, so no block hides them. */
function isGroupLine(row: Seen): boolean {
  return 'details' in row && Boolean(detailsOf(row, 'system')?.system.event.startsWith('group.'));
}

/** `isGroupLine` as a condition on `messages m`. */
export const IS_GROUP_LINE =
  "((JSON_VALUE(m.details, '$.system.event') LIKE 'group.%' COLLATE utf8mb4_bin) IS TRUE)";

export function canSee(viewer: Viewer, row: Seen): boolean {
  if ('folded' in row && row.folded && !viewer.seesFolded) return false;
  const isHidden = viewer.hidden.size > 0 && viewer.hidden.has(row.senderId);
  return row.seq > viewer.afterSeq && (!isHidden || isGroupLine(row));
}

/** `canSee` for a copy away from the message's own place, such as a quote. */
export function canSeeElsewhere(viewer: Viewer, row: MessageRow): boolean {
  return !row.folded && canSee(viewer, row);
}

/** `canSee` as a condition on `messages m`, so that a page is full however much is hidden. */
export function visibleWhere(viewers: Viewer[]): Statement {
  const each = viewers.map(
    ({
      seesFolded,
    }) => `m.conversationId = ? AND m.seq > ? AND (m.senderId NOT IN (?) OR ${IS_GROUP_LINE})
       AND ${seesFolded ? 'TRUE' : IS_UNFOLDED}`
  );
  return [
    `(${each.join(' OR ') || 'FALSE'})`,
    viewers.flatMap(viewer => [viewer.conversationId, viewer.afterSeq, ['', ...viewer.hidden]]),
  ];
}

/** Blocks hide nothing from a report, or blocking first would destroy the evidence. */
export function viewerForReport(membership: Membership): Viewer {
  return withFolded({ ...membership, hidden: NOBODY });
}

/** Makes one account's viewers, from one reading of its blocks. */
export class Visibility {
  /** Everyone they have blocked, or are blocked by. */
  readonly blocked: ReadonlySet<string>;
  private readonly hiddenByKind: Partial<Record<ConversationKind, ReadonlySet<string>>> = {};

  private constructor(
    private readonly manager: EntityManager,
    private readonly userId: string,
    readonly blocks: BlockEdge[]
  ) {
    this.blocked = this.othersIn(blocks);
  }

  static async of(manager: EntityManager, userId: string): Promise<Visibility> {
    return new Visibility(manager, userId, await blocksAround(manager, userId));
  }

  viewer(membership: Membership): Membership & Viewer {
    return { ...membership, hidden: this.hiddenIn(membership) };
  }

  /** AI reads nothing of a blocked account, even where the member still can. */
  viewerForAi(membership: Membership): Viewer {
    return { ...membership, hidden: this.blocked };
  }

  /**
   * A viewer for each of these conversations that they are in, or that they would be let into.
   * Whether they are near enough to a pulse is for the caller to check.
   */
  async viewersOf(conversationIds: string[], now: number): Promise<Viewer[]> {
    const { userId } = this;
    const rows = await this.manager.query<(ConversationRow & { afterSeq: number | null })[]>(
      `SELECT c.*, IF(p.leftAt IS NULL, p.afterSeq, NULL) AS afterSeq FROM conversations c
       LEFT JOIN participants p ON p.conversationId = c.id AND p.userId = ?
       WHERE c.id IN (?) AND p.removed IS NOT TRUE`,
      [userId, ['', ...conversationIds]]
    );
    return rows.flatMap(({ afterSeq, ...row }) => {
      const couldJoin = kindPolicies[row.kind].openToJoin && isOpen(row, now);
      if (afterSeq === null ? !couldJoin : isGone(row, now)) return [];
      const hidden = this.hiddenIn(row);
      return { conversationId: row.id, userId, afterSeq: afterSeq ?? 0, hidden };
    });
  }

  private hiddenIn({ kind, blocksHide }: ConversationRow): ReadonlySet<string> {
    if (blocksHide) return this.blocked;
    this.hiddenByKind[kind] ??= this.othersIn(this.blocks.filter(block => hidesIn(kind, block)));
    return this.hiddenByKind[kind];
  }

  private othersIn(blocks: BlockEdge[]): ReadonlySet<string> {
    return new Set(blocks.map(block => otherSide(block, this.userId)));
  }
}

export async function viewerOf(manager: EntityManager, membership: Membership): Promise<Viewer> {
  return (await Visibility.of(manager, membership.userId)).viewer(membership);
}

import { kindPolicies, type Person } from '@hereabouts/contracts';
import { hidesIn, otherSide, type BlockEdge } from '../blocks/rules';
import type { Delivery } from '../realtime/delivery';
import type { ConversationRow } from './entities';
import { NOBODY, withFolded, type Viewer } from './view/visibility';

interface Member {
  person: Person;
  afterSeq: number;
  /** They have yet to accept the conversation. */
  hasRequest: boolean;
}

/** Who is in a conversation, how each appears, and who is hidden from whom. */
export class Roster {
  readonly members = new Map<string, Member>();
  readonly userIds: string[] = [];
  /** Those who joined a group after it had messages. */
  readonly latecomers: string[] = [];
  readonly blocks: BlockEdge[] = [];
  private readonly hidden = new Map<string, Set<string>>();

  constructor(readonly conversation: Pick<ConversationRow, 'id' | 'kind' | 'rosterStamp'>) {}

  /** Hiding goes both ways, so these are also the accounts that cannot see `userId`. */
  hiddenFrom(userId: string): ReadonlySet<string> {
    return this.hidden.get(userId) ?? NOBODY;
  }

  /** Addresses a delivery to all. Whoever is hidden from an account in `about` needs a variant. */
  everyone(about: string[] = []): Pick<Delivery, 'userIds' | 'pulse'> {
    const { id, kind, rosterStamp } = this.conversation;
    const pulse = kindPolicies[kind].openToJoin ? { id, rosterStamp, about } : undefined;
    return { userIds: this.userIds, pulse };
  }

  /** The others who can see what `userId` does. */
  watchersOf(userId: string): string[] {
    const hidden = this.hiddenFrom(userId);
    return this.userIds.filter(id => id !== userId && !hidden.has(id));
  }

  /** Someone who is not, or no longer, a participant may see nothing. */
  viewer(userId: string): Viewer {
    const afterSeq = this.members.get(userId)?.afterSeq ?? Infinity;
    return withFolded({
      conversationId: this.conversation.id,
      userId,
      afterSeq,
      hidden: this.hiddenFrom(userId),
    });
  }

  addMember(userId: string, member: Member): void {
    this.members.set(userId, member);
    this.userIds.push(userId);
    if (member.afterSeq > 0) this.latecomers.push(userId);
  }

  /** Takes over all that `earlier` knows, except about `changed`. */
  inherit(earlier: Roster, changed: ReadonlySet<string>): void {
    for (const [userId, member] of earlier.members) {
      if (!changed.has(userId)) this.addMember(userId, member);
    }
    for (const block of earlier.blocks) {
      if (!changed.has(block.blockerId) && !changed.has(block.blockedId)) this.addBlock(block);
    }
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

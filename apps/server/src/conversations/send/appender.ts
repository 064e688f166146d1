import type { ErrorCode, Lifetime, Message } from '@hereabouts/contracts';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform/platform';
import { found } from '../../platform/refusal';
import type { ConversationRow, MessageRow } from '../entities';
import type { ConversationHooks } from '../hooks';
import { isGone, lifetimeOf } from '../life';
import type { Roster, Rosters } from '../roster';
import { lockStatement, saveStatement } from '../rows';
import { loadFacts } from '../view/facts';
import { messageView, type MessageFacts } from '../view/messageView';
import { place, type Draft, type Placed } from './draft';
import { fanOut, type Broadcast } from './fanOut';

export interface Sent {
  /** As its sender sees it. */
  message: Message;
  /** False when the draft had been stored before. */
  isNew: boolean;
  lifetime?: Lifetime;
  gainedMs?: number;
}

interface Accepted extends Placed {
  draft: Draft;
  conversation: ConversationRow;
  roster: Roster;
  isNew: boolean;
}

function retryKey({ senderId, clientId }: Draft | MessageRow): string {
  return senderId + clientId;
}

/** The one way that messages of any type get into any kind of conversation. */
export class Appender {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks
  ) {}

  /** One outcome per draft, so that a bad one fails alone. Others hear once `tx` commits. */
  async append(tx: Tx, drafts: Draft[]): Promise<(Sent | ErrorCode)[]> {
    const decisions = await this.decide(tx, drafts);
    const accepted = decisions.filter(decision => typeof decision !== 'string');
    const added = accepted.filter(({ isNew }) => isNew);
    await this.store(tx, added);

    const factsOf = await gatherFacts(tx, accepted);
    tx.afterCommit(() => {
      this.broadcast(added, factsOf);
    });
    return decisions.map(decision => {
      if (typeof decision === 'string') return decision;
      const { row, roster, isNew, lifetime, gainedMs } = decision;
      const message = messageView(factsOf(decision), roster.viewer(row.senderId));
      return { message, isNew, lifetime, gainedMs };
    });
  }

  private async decide(tx: Tx, drafts: Draft[]): Promise<(Accepted | ErrorCode)[]> {
    const [locked, earlier] = await tx.runAll<[ConversationRow[], MessageRow[]]>(
      lockStatement([...new Set(drafts.map(draft => draft.conversationId))]),
      [
        'SELECT * FROM messages FORCE INDEX (messages_clientId) WHERE (senderId, clientId) IN (?)',
        [drafts.map(draft => [draft.senderId, draft.clientId])],
      ]
    );
    const rosters = await this.rosters.ofAll(tx.manager, locked);
    const conversations = new Map(locked.map(row => [row.id, row]));
    const stored = new Map(earlier.map(row => [retryKey(row), row]));
    const now = this.platform.clock.now();

    return drafts.map(draft => {
      const conversation = conversations.get(draft.conversationId);
      const roster = rosters.get(draft.conversationId);
      if (!conversation || !roster || isGone(conversation, now)) return 'not_found';

      // Before any other refusal: a retry after fading or removal was still sent.
      const row = stored.get(retryKey(draft));
      if (row) {
        if (row.conversationId !== conversation.id) return 'invalid_request';
        const lifetime = lifetimeOf(conversation, now) ?? undefined;
        return { draft, conversation, roster, isNew: false, row, lifetime };
      }
      const placed = place(draft, conversation, roster, now);
      if (typeof placed === 'string') return placed;
      stored.set(retryKey(draft), placed.row);
      return { draft, conversation, roster, isNew: true, ...placed };
    });
  }

  private async store(tx: Tx, added: Accepted[]): Promise<void> {
    const [first] = added;
    if (!first) return;
    const conversations = [...new Set(added.map(({ conversation }) => conversation))];
    const values = added.map(({ row }) => Object.values(row) as unknown[]);
    await tx.runAll(
      ['INSERT INTO messages (??) VALUES ?', [Object.keys(first.row), values]],
      saveStatement(conversations, [
        'lastSeq',
        'rev',
        'activityCount',
        'expiresAt',
        'lastActivityAt',
      ])
    );
    await this.hooks.changed.run({ tx, conversations });
  }

  private broadcast(added: Accepted[], factsOf: (entry: Accepted) => MessageFacts): void {
    const byRoster = new Map<Roster, Broadcast[]>(added.map(({ roster }) => [roster, []]));
    for (const entry of added) {
      byRoster.get(entry.roster)?.push({
        facts: factsOf(entry),
        connectionId: entry.draft.connectionId,
        toEvent: message => ({ type: 'message.new', message, lifetime: entry.lifetime }),
      });
    }
    this.platform.sockets.deliver([...byRoster].map(entry => fanOut(...entry)));
  }
}

/** A plain new text needs no query: its sender is on the roster. */
async function gatherFacts(
  tx: Tx,
  accepted: Accepted[]
): Promise<(entry: Accepted) => MessageFacts> {
  const known = new Map<MessageRow, MessageFacts>();
  const unknown: MessageRow[] = [];
  for (const { row, roster, isNew } of accepted) {
    const sender = roster.members.get(row.senderId)?.person;
    if (sender && isNew && row.type === 'text' && !row.replyToSeq) known.set(row, { row, sender });
    else unknown.push(row);
  }
  for (const facts of await loadFacts(tx.manager, unknown)) known.set(facts.row, facts);
  return ({ row }) => found(known.get(row));
}

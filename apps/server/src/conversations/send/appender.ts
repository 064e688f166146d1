import { MINUTE_MS, type ErrorCode, type Lifetime, type Message } from '@hereabouts/contracts';
import type { Tx } from '../../db/database';
import type { Platform } from '../../service/platform';
import { found } from '../../platform/refusal';
import type { ConversationRow, MessageRow } from '../entities';
import type { ConversationHooks } from '../hooks';
import { isGone, isOpen, lifetimeOf } from '../life';
import type { Roster } from '../roster';
import type { Rosters } from '../rosters';
import { lockStatement } from '../rows';
import { loadFacts } from '../view/facts';
import { messageView, type MessageFacts } from '../view/messageView';
import { place, type NewMessage, type Placed } from './newMessage';
import { fanOut, type Broadcast } from './fanOut';
import { writeIfUnchanged, writeLocked } from './writes';

/** MySQL gives up waiting for a row's lock after 50 seconds by default. */
const LONGEST_LOCK_WAIT_MS = MINUTE_MS;

export interface Sent {
  /** As its sender sees it. */
  message: Message;
  /** False when the message had been stored before. */
  isNew: boolean;
  lifetime?: Lifetime;
  gainedMs?: number;
}

interface Accepted extends Placed {
  newMessage: NewMessage;
  conversation: ConversationRow;
  roster: Roster;
  isNew: boolean;
}

type FactsOf = (entry: Accepted) => MessageFacts;

function retryKey({ senderId, clientId }: NewMessage | MessageRow): string {
  return senderId + clientId;
}

/** The one way that messages of any type get into any kind of conversation. */
export class Appender {
  /** Each conversation's row as this process last wrote it. It leaves the cache with its roster. */
  private readonly lastWritten = new WeakMap<Roster, ConversationRow>();

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks
  ) {}

  /** One outcome per message, so that a bad one fails alone. Others hear once `tx` commits. */
  async append(tx: Tx, newMessages: NewMessage[]): Promise<(Sent | ErrorCode)[]> {
    const decisions = await this.decide(tx, newMessages);
    const accepted = decisions.filter(decision => typeof decision !== 'string');
    const factsOf = await gatherFacts(tx, accepted);
    const added = accepted.filter(({ isNew }) => isNew);
    const rows = added.map(({ row }) => row);
    await writeLocked(tx, rows, conversationsOf(added));
    await this.publish(tx, added, factsOf);
    return decisions.map(decision =>
      typeof decision === 'string' ? decision : toSent(decision, factsOf)
    );
  }

  /**
   * Saves a round trip, by assuming that the conversation is as this process left it. Where it is
   * not, or where the message would be refused, this stores nothing, and `append` has to decide.
   */
  async appendOptimistically(tx: Tx, newMessage: NewMessage): Promise<Sent | undefined> {
    const roster = this.rosters.latest(newMessage.conversationId);
    const before = roster && this.lastWritten.get(roster);
    const now = this.platform.clock.now();
    // The clock is read before the lock is held, so a late write could undo a fade that was seen.
    if (!before || !isOpen(before, now + LONGEST_LOCK_WAIT_MS)) return undefined;
    this.lastWritten.delete(roster);
    const conversation = { ...before };
    const placed = place(newMessage, conversation, roster, now);
    if (typeof placed === 'string') return undefined;

    const entry = { newMessage, conversation, roster, isNew: true, ...placed };
    const factsOf = await gatherFacts(tx, [entry]);
    if (!(await writeIfUnchanged(tx, entry.row, before, conversation))) return undefined;
    await this.publish(tx, [entry], factsOf);
    return toSent(entry, factsOf);
  }

  private async decide(tx: Tx, newMessages: NewMessage[]): Promise<(Accepted | ErrorCode)[]> {
    const [locked, earlier] = await tx.runFirst<[ConversationRow[], MessageRow[]]>(
      lockStatement([...new Set(newMessages.map(newMessage => newMessage.conversationId))]),
      [
        'SELECT * FROM messages FORCE INDEX (messages_clientId) WHERE (senderId, clientId) IN (?)',
        [newMessages.map(newMessage => [newMessage.senderId, newMessage.clientId])],
      ]
    );
    const rosters = await this.rosters.ofAll(tx.manager, locked);
    const conversations = new Map(locked.map(row => [row.id, row]));
    const stored = new Map(earlier.map(row => [retryKey(row), row]));
    const now = this.platform.clock.now();

    return newMessages.map(newMessage => {
      const conversation = conversations.get(newMessage.conversationId);
      const roster = rosters.get(newMessage.conversationId);
      if (!conversation || !roster || isGone(conversation, now)) return 'not_found';

      // Before any other refusal: a retry after fading or removal was still sent.
      const row = stored.get(retryKey(newMessage));
      if (row) {
        if (row.conversationId !== conversation.id) return 'invalid_request';
        const lifetime = lifetimeOf(conversation, now) ?? undefined;
        return { newMessage, conversation, roster, isNew: false, row, lifetime };
      }
      const placed = place(newMessage, conversation, roster, now);
      if (typeof placed === 'string') return placed;
      stored.set(retryKey(newMessage), placed.row);
      return { newMessage, conversation, roster, isNew: true, ...placed };
    });
  }

  private async publish(tx: Tx, added: Accepted[], factsOf: FactsOf): Promise<void> {
    if (added.length === 0) return;
    await this.hooks.changed.run({ tx, conversations: conversationsOf(added) });
    tx.afterCommit(() => {
      for (const { roster, conversation } of added) this.lastWritten.set(roster, conversation);
      this.broadcast(added, factsOf);
    });
  }

  private broadcast(added: Accepted[], factsOf: FactsOf): void {
    const byRoster = new Map<Roster, Broadcast[]>(added.map(({ roster }) => [roster, []]));
    for (const entry of added) {
      byRoster.get(entry.roster)?.push({
        facts: factsOf(entry),
        connectionId: entry.newMessage.connectionId,
        toEvent: message => ({ type: 'message.new', message, lifetime: entry.lifetime }),
      });
    }
    this.platform.sockets.deliver([...byRoster].map(entry => fanOut(...entry)));
  }
}

function conversationsOf(entries: Accepted[]): ConversationRow[] {
  return [...new Set(entries.map(({ conversation }) => conversation))];
}

function toSent(entry: Accepted, factsOf: FactsOf): Sent {
  const { row, roster, isNew, lifetime, gainedMs } = entry;
  const message = messageView(factsOf(entry), roster.viewer(row.senderId));
  return { message, isNew, lifetime, gainedMs };
}

/** A plain new text needs no query: its sender is on the roster. */
async function gatherFacts(tx: Tx, accepted: Accepted[]): Promise<FactsOf> {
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

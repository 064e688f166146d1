import { contentTraits, kindPolicies, type Lifetime, type Message } from '@hereabouts/contracts';
import type { ReadThenWrite, Statement, Tx } from '../../db/transaction';
import type { Platform } from '../../service/platform';
import type { LockClause } from '../../platform/lane';
import { found, Refusal } from '../../platform/refusal';
import { writtenIn, type Content } from '../content';
import type { ConversationRow, MessageRow } from '../entities';
import type { ConversationHooks } from '../hooks';
import { isGone, lifetimeOf } from '../life';
import { mentionWrites, resolveMentions } from '../mentions/storedMentions';
import type { Requests } from '../requests';
import type { Roster } from '../roster';
import type { Rosters } from '../rosters';
import { lockStatement, saveStatement } from '../rows';
import { loadFacts } from '../view/facts';
import { messageView, type MessageFacts } from '../view/messageView';
import { ADVANCED_COLUMNS, place, placeRefusal, type NewMessage, type Placed } from './newMessage';
import { photoWrites, resolvePhotos } from './attachedPhotos';
import { fanOut, type Broadcast } from './fanOut';
import { FloodGuard } from './floodGuard';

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

type Reads = [locked: ConversationRow[], earlier: MessageRow[]];
type FactsOf = (entry: Accepted) => MessageFacts;

function retryKey({ senderId, clientId }: NewMessage | MessageRow): string {
  return senderId + clientId;
}

function answersRequest({ row, roster }: Accepted): boolean {
  return contentTraits[row.type].needsPermission && !!roster.members.get(row.senderId)?.hasRequest;
}

/** The one way that messages of any type get into any kind of conversation. */
export class Appender {
  private readonly floods: FloodGuard;

  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters,
    private readonly hooks: ConversationHooks,
    private readonly requests: Requests
  ) {
    this.floods = new FloodGuard(platform.limiter);
  }

  /** One outcome per message, so that a bad one fails alone. Others hear after the commit. */
  append(newMessages: NewMessage[], lock?: LockClause): ReadThenWrite<Reads, (Sent | Refusal)[]> {
    return {
      reads: [
        lockStatement([...new Set(newMessages.map(({ conversationId }) => conversationId))], lock),
        [
          'SELECT * FROM messages FORCE INDEX (messages_clientId) WHERE (senderId, clientId) IN (?)',
          [newMessages.map(({ senderId, clientId }) => [senderId, clientId])],
        ],
      ],
      decide: async (tx, reads) => {
        const verdicts = await this.judge(tx, newMessages, reads);
        const accepted = verdicts.filter(
          (verdict): verdict is Accepted => !(verdict instanceof Refusal)
        );
        const factsOf = await gatherFacts(tx, accepted);
        const added = accepted.filter(({ isNew }) => isNew);
        const conversations = [...new Set(added.map(({ conversation }) => conversation))];
        for (const { conversation, row } of added.filter(answersRequest)) {
          await this.requests.accept(tx, conversation, row.senderId);
        }
        await this.hooks.changed.run({ tx, conversations });
        tx.afterCommit(() => this.broadcast(added, factsOf));
        return {
          writes: writesFor(added.map(factsOf), conversations),
          result: verdicts.map(verdict =>
            verdict instanceof Refusal ? verdict : toSent(verdict, factsOf)
          ),
        };
      },
    };
  }

  private async judge(
    tx: Tx,
    newMessages: NewMessage[],
    [locked, earlier]: Reads
  ): Promise<(Accepted | Refusal)[]> {
    const rosters = await this.rosters.ofAll(tx.manager, locked);
    const withMentions = await resolveMentions(tx.manager, newMessages);
    const conversations = new Map(locked.map(row => [row.id, row]));
    const stored = new Map(earlier.map(row => [retryKey(row), row]));
    const now = this.platform.clock.now();
    const withPhoto = await resolvePhotos(tx.manager, newMessages, now);

    return newMessages.map(newMessage => {
      const conversation = conversations.get(newMessage.conversationId);
      const roster = rosters.get(newMessage.conversationId);
      if (!conversation || !roster || isGone(conversation, now)) return new Refusal('not_found');

      // Before any other refusal: a retry after fading or removal was still sent.
      const row = stored.get(retryKey(newMessage));
      if (row) {
        if (row.conversationId !== conversation.id) return new Refusal('invalid_request');
        const lifetime = lifetimeOf(conversation, now) ?? undefined;
        return { newMessage, conversation, roster, isNew: false, row, lifetime };
      }
      const storable = withMentions(newMessage);
      // An outsider must not learn who is there by trying ids.
      if (!storable)
        return new Refusal(
          roster.members.has(newMessage.senderId) ? 'invalid_request' : 'not_found'
        );
      const refusal = this.refusal(newMessage, conversation, roster, now);
      if (refusal) return refusal;
      const complete = withPhoto(storable);
      if (!complete) return new Refusal('photo_missing');
      const placed = place(complete, conversation, roster, now);
      if (this.isOffensive(newMessage, conversation)) placed.row.folded = 'words';
      stored.set(retryKey(newMessage), placed.row);
      return { newMessage, conversation, roster, isNew: true, ...placed };
    });
  }

  private refusal(
    newMessage: NewMessage,
    conversation: ConversationRow,
    roster: Roster,
    now: number
  ): Refusal | undefined {
    const code = placeRefusal(newMessage, conversation, roster, now);
    if (code) return new Refusal(code);
    const isLimited =
      kindPolicies[conversation.kind].limitsFloods &&
      contentTraits[newMessage.type].needsPermission;
    return isLimited ? this.floods.refusal(newMessage, now) : undefined;
  }

  private isOffensive(content: Content, { kind }: ConversationRow): boolean {
    return kindPolicies[kind].amongStrangers && this.platform.words.catches(writtenIn(content));
  }

  private broadcast(added: Accepted[], factsOf: FactsOf): void {
    const byRoster = new Map<Roster, Broadcast[]>(added.map(({ roster }) => [roster, []]));
    for (const entry of added) {
      const { seq, silent, folded } = entry.row;
      byRoster.get(entry.roster)?.push({
        facts: factsOf(entry),
        connectionId: entry.newMessage.connectionId,
        ifSkimmed: { seq, isUnread: !silent && !folded },
        toEvent: message => ({ type: 'message.new', message, lifetime: entry.lifetime }),
      });
    }
    this.platform.sockets.deliver([...byRoster].map(entry => fanOut(...entry)));
  }
}

function writesFor(added: MessageFacts[], conversations: ConversationRow[]): Statement[] {
  const rows = added.map(({ row }) => row);
  if (!rows[0]) return [];
  return [
    ['INSERT INTO messages (??) VALUES ?', [Object.keys(rows[0]), rows.map(Object.values)]],
    ...mentionWrites(added),
    ...photoWrites(rows),
    saveStatement(conversations, ADVANCED_COLUMNS),
  ];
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
    if (sender && isNew && !row.details && !row.replyToSeq) known.set(row, { row, sender });
    else unknown.push(row);
  }
  for (const facts of await loadFacts(tx.manager, unknown)) known.set(facts.row, facts);
  return ({ row }) => found(known.get(row));
}

import { randomUUID } from 'node:crypto';
import { limits, type Conversation, type HistoryPage } from '@hereabouts/contracts';
import { runWithin, type Tx } from '../db/transaction';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import { Turns } from '../platform/turns';
import type { Content } from './content';
import { Edits } from './edits';
import type { ConversationRow } from './entities';
import { Folds } from './folds/folds';
import { ConversationHooks } from './hooks';
import { isGone } from './life';
import { Lifetimes } from './lifetimes';
import { Participants } from './participants';
import { Reactions } from './reactions';
import { Reading } from './reading';
import { Requests } from './requests';
import { Rosters } from './rosters';
import { lockConversations, requireMembership, type Membership } from './rows';
import { Appender, type Sent } from './send/appender';
import type { Envelope } from './send/newMessage';
import { SendQueue } from './send/sendQueue';
import { Typing } from './typing';
import { historyPage } from './view/history';
import { ConversationLists, describeConversation } from './view/summaries';

export type Post = Content & Omit<Envelope, 'clientId'> & { clientId?: string };

/** The engine under direct chats, groups, pulses and meet chats. */
export class Conversations {
  readonly hooks = new ConversationHooks();
  readonly rosters: Rosters;
  readonly participants: Participants;
  readonly requests: Requests;
  readonly lifetimes: Lifetimes;
  readonly edits: Edits;
  readonly folds: Folds;
  readonly reactions: Reactions;
  readonly typing: Typing;
  readonly reading: Reading;
  readonly sends: SendQueue;
  private readonly appender: Appender;
  private readonly lists: ConversationLists;
  private readonly turns = new Turns();

  constructor(private readonly platform: Platform) {
    this.rosters = new Rosters(platform.bus);
    this.participants = new Participants(platform, this.rosters, this.hooks);
    this.requests = new Requests(platform, this.rosters);
    this.lifetimes = new Lifetimes(platform, this.hooks);
    this.edits = new Edits(platform, this.rosters, this.hooks);
    this.folds = new Folds(platform, this);
    this.reactions = new Reactions(platform, this);
    this.typing = new Typing(platform, this.rosters);
    this.reading = new Reading(platform, this.rosters);
    this.appender = new Appender(platform, this.rosters, this.hooks, this.requests);
    this.sends = new SendQueue(platform, this.appender);
    this.lists = new ConversationLists(platform.bus);
  }

  /** Refuses anyone who is not a participant. */
  membershipOf(userId: string, conversationId: string): Promise<Membership> {
    const { db, clock } = this.platform;
    return requireMembership(db.manager, userId, conversationId, clock.now());
  }

  /**
   * A transaction that will lock this conversation. A crowd's requests queue here: waiting for the
   * lock itself, they would hold every connection of the pool.
   */
  transact<Result>(conversationId: string, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.turns.take(conversationId, () => this.platform.db.transact(work));
  }

  /** Runs `work` for each of these that still exists, locked in a transaction of its own. */
  async inEach(
    conversations: { id: string }[],
    work: (tx: Tx, locked: ConversationRow) => Promise<void>
  ): Promise<void> {
    await Promise.all(
      conversations.map(({ id }) =>
        this.transact(id, async tx => {
          for (const locked of await lockConversations(tx, [id])) await work(tx, locked);
        })
      )
    );
  }

  /** Runs `work` for a participant, with their conversation locked. */
  withMembership<Result>(
    userId: string,
    conversationId: string,
    work: (tx: Tx, membership: Membership) => Promise<Result>
  ): Promise<Result> {
    return this.transact(conversationId, async tx =>
      work(tx, await this.lockMembership(tx, userId, conversationId))
    );
  }

  async lockMembership(tx: Tx, userId: string, conversationId: string): Promise<Membership> {
    await lockConversations(tx, [conversationId]);
    return requireMembership(tx.manager, userId, conversationId, this.platform.clock.now());
  }

  async lock(tx: Tx, conversationId: string): Promise<ConversationRow> {
    const [row] = await lockConversations(tx, [conversationId]);
    if (!row || isGone(row, this.platform.clock.now())) throw new Refusal('not_found');
    return row;
  }

  /** All of a member's conversations, latest first. */
  list(userId: string): Promise<Conversation[]> {
    const { db, clock } = this.platform;
    return this.lists.of(db.manager, userId, clock.now());
  }

  async describe(userId: string, conversationId: string): Promise<Conversation> {
    const { db, clock } = this.platform;
    const membership = await this.membershipOf(userId, conversationId);
    return describeConversation(db.manager, membership, clock.now());
  }

  /** All that a phone needs to draw a conversation which it has just joined. */
  async firstScreen(
    userId: string,
    conversationId: string
  ): Promise<{ conversation: Conversation; history: HistoryPage }> {
    const { db, clock } = this.platform;
    const membership = await this.membershipOf(userId, conversationId);
    const [conversation, history] = await Promise.all([
      describeConversation(db.manager, membership, clock.now()),
      historyPage(db.manager, membership, {}, limits.conversation.joiningPage),
    ]);
    return { conversation, history };
  }

  /** Stores a poll, call entry or system line, and tells the participants once `tx` commits. */
  async post(tx: Tx, post: Post): Promise<Sent> {
    return found((await this.postAll(tx, [post]))[0]);
  }

  /** One refusal refuses them all. */
  async postAll(tx: Tx, posts: Post[]): Promise<Sent[]> {
    const newMessages = posts.map(post => ({ ...post, clientId: post.clientId ?? randomUUID() }));
    return (await runWithin(tx, this.appender.append(newMessages))).map(outcome => {
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    });
  }
}

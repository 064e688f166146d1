import {
  limits,
  type Conversation,
  type EndpointResponse,
  type HistoryPage,
  type HistoryQuery,
  type Message,
  type messageEndpoints,
  type ServerEvent,
} from '@hereabouts/contracts';
import { aMessage } from './builders';

const { historyPage, changesPage } = limits.conversation;

/** One conversation on the fake server, as its single member may see it. */
export class FakeConversation {
  messages: Message[] = [];
  private seq = 0;

  constructor(
    readonly facts: Conversation,
    private readonly publish: (event: ServerEvent) => void
  ) {}

  get id(): string {
    return this.facts.id;
  }

  get texts(): (string | null)[] {
    return this.messages.map(({ text }) => text);
  }

  /** Stores a message and tells nobody, as when a publish is lost. */
  store(text: string, fields: Partial<Message> = {}): Message {
    this.storeHidden();
    const place = { conversationId: this.id, seq: this.seq, rev: this.facts.rev };
    const message = aMessage({ ...place, text, ...fields });
    this.messages.push(message);
    return message;
  }

  /** A blocked person's message takes a place and a revision, and is never shown. */
  storeHidden(): void {
    this.seq += 1;
    this.facts.rev += 1;
  }

  say(text: string, fields?: Partial<Message>): Message {
    const message = this.store(text, fields);
    this.publish({ type: 'message.new', message });
    return message;
  }

  change(original: Message, fields: Partial<Message>): Message {
    const message = { ...original, ...fields, rev: ++this.facts.rev };
    this.messages = this.messages.map(held => (held.id === message.id ? message : held));
    this.publish({ type: 'message.updated', message });
    return message;
  }

  private get unread(): Message[] {
    return this.messages.filter(
      ({ seq, mine, silent, deleted }) =>
        seq > this.facts.lastReadSeq && !mine && !silent && !deleted
    );
  }

  get unreadForMe(): Message[] {
    return this.unread.filter(({ forMe }) => forMe);
  }

  summary(): Conversation {
    const seqs = this.unreadForMe.map(({ seq }) => seq);
    const mentions = seqs.length > 0 && { mentionCount: seqs.length, mentionSeqs: seqs };
    const last = this.messages.at(-1);
    const lastMessage = last ? { ...last, quote: undefined, forMe: undefined } : null;
    const lastMessageWhole = last && !last.quote && !last.forMe ? true : undefined;
    const unreadCount = this.unread.length;
    return { ...this.facts, ...mentions, lastMessage, lastMessageWhole, unreadCount };
  }

  history({ cursor, newerCursor, around }: HistoryQuery = {}): HistoryPage {
    const from = around ?? (newerCursor ? Number(newerCursor) + 1 : Number(cursor ?? Infinity));
    const place = this.messages.filter(({ seq }) => seq < from).length;
    const end = place + historyPage * (around ? 0.5 : Number(!!newerCursor));
    const start = Math.max(0, end - historyPage);
    const items = this.messages.slice(start, end).reverse();
    return {
      items,
      nextCursor: start > 0 ? String(items.at(-1)?.seq) : null,
      newerCursor: end < this.messages.length ? String(items[0]?.seq) : null,
      rev: this.facts.rev,
      epoch: this.facts.epoch,
    };
  }

  changes(after: number): EndpointResponse<typeof messageEndpoints.changes> {
    const changed = this.messages.filter(({ rev }) => rev > after).sort((a, b) => a.rev - b.rev);
    const items = changed.slice(0, changesPage);
    const hasMore = changed.length > changesPage;
    const rev = hasMore ? Math.max(...items.map(item => item.rev)) : this.facts.rev;
    return { items, rev, hasMore, epoch: this.facts.epoch };
  }
}

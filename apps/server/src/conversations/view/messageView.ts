import {
  limits,
  REACTIONS,
  truncate,
  type ConversationKind,
  type Message,
  type MessageOf,
  type Person,
} from '@hereabouts/contracts';
import { hidesIn, otherSide, type BlockEdge } from '../../blocks/rules';
import type { MessageDetails, MessageRow, Reaction } from '../entities';

// Who sees what. History, live events, previews, unread counts and AI input all come through here.

export interface Viewer {
  userId: string;
  afterSeq: number;
  /** Accounts that a block hides from them in this conversation. */
  hidden: ReadonlySet<string>;
}

/** A stored message with all that any viewer's version of it is made from. */
export interface MessageFacts {
  row: MessageRow;
  sender: Person;
  /** Those whom a system line is about. */
  people?: Person[];
  quoted?: { row: MessageRow; sender: Person };
  reactions?: Pick<Reaction, 'userId' | 'emoji'>[];
}

export function hiddenFrom(
  userId: string,
  kind: ConversationKind,
  blocks: BlockEdge[]
): Set<string> {
  return new Set(
    blocks.filter(block => hidesIn(kind, block)).map(block => otherSide(block, userId))
  );
}

export function canSee(viewer: Viewer, row: Pick<MessageRow, 'seq' | 'senderId'>): boolean {
  return row.seq > viewer.afterSeq && !viewer.hidden.has(row.senderId);
}

/** `canSee` for MySQL, so that a page is full however many messages are hidden. */
export function visibleWhere(conversationId: string, viewer: Viewer): [string, unknown[]] {
  return [
    'conversationId = ? AND seq > ? AND senderId NOT IN (?)',
    [conversationId, viewer.afterSeq, ['', ...viewer.hidden]],
  ];
}

export function detailsOf(row: Pick<MessageRow, 'details'>): MessageDetails {
  return row.details ? (JSON.parse(row.details) as MessageDetails) : {};
}

export function messageView(facts: MessageFacts, viewer: Viewer): Message {
  const { row, sender } = facts;
  const { pollId, poll, call, system } = detailsOf(row);
  const mine = row.senderId === viewer.userId;
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    rev: row.rev,
    type: row.type,
    text: row.text,
    sender,
    mine,
    createdAt: row.createdAt.toISOString(),
    clientId: mine ? row.clientId : undefined,
    deleted: row.deleted ?? undefined,
    silent: row.silent ? true : undefined,
    quote: quoteView(facts, viewer),
    reactions: reactionsView(facts, viewer),
    pollId,
    poll,
    call,
    system: system && systemView(system, facts, viewer),
  };
}

function systemView(
  { event, values = [], aboutSeq }: NonNullable<MessageDetails['system']>,
  { row, people = [] }: MessageFacts,
  viewer: Viewer
): MessageOf<'system'>['system'] {
  return { event, people, values: (aboutSeq ?? row.seq) > viewer.afterSeq ? values : [] };
}

function quoteView({ quoted }: MessageFacts, viewer: Viewer): Message['quote'] {
  if (!quoted) return undefined;
  const { row, sender } = quoted;
  if (row.text === null || !canSee(viewer, row)) return { seq: row.seq };
  return { seq: row.seq, sender, text: truncate(row.text, limits.message.quoteLength) };
}

function reactionsView({ reactions }: MessageFacts, viewer: Viewer): Message['reactions'] {
  const visible = reactions?.filter(reaction => !viewer.hidden.has(reaction.userId));
  if (!visible?.length) return undefined;
  return REACTIONS.flatMap(emoji => {
    const same = visible.filter(reaction => reaction.emoji === emoji);
    const mine = same.some(reaction => reaction.userId === viewer.userId);
    return same.length > 0 ? [{ emoji, count: same.length, mine }] : [];
  });
}

import {
  contentTraits,
  excerptOf,
  limits,
  REACTIONS,
  UNCAPTIONED_TEXT,
  type ContentType,
  type MentioningText,
  type Message,
  type MessageOf,
  type Person,
} from '@hereabouts/contracts';
import { detailsOf, type StoredMention, type SystemLine } from '../content';
import type { MessageRow } from '../entities';
import { addresseesOf } from '../mentions/storedMentions';
import { canSeeElsewhere, type Viewer } from './visibility';

export interface ReactionTally {
  counts: Map<string, number>;
  /** By account. It may hold only those who matter to the viewers at hand. */
  emojiOf: Map<string, string>;
}

/** A stored message with all that any viewer's version of it is made from. */
export interface MessageFacts {
  row: MessageRow;
  sender: Person;
  /** Those whom a system line is about. */
  people?: Person[];
  /** A text that mentions people, with their current names put in. */
  named?: MentioningText<StoredMention>;
  quoted?: MessageFacts;
  reactions?: ReactionTally;
}

/** A message that the viewer may see, less the quote and reactions that they may not. */
export function messageView(facts: MessageFacts, viewer: Viewer): Message {
  const { row, sender } = facts;
  const isAddressed = addresseesOf(facts).some(({ userId }) => userId === viewer.userId);
  const mine = row.senderId === viewer.userId;
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    rev: row.rev,
    text: textView(facts),
    mentions: mentionsView(facts),
    sender,
    mine,
    forMe: isAddressed && !mine ? true : undefined,
    createdAt: row.createdAt.toISOString(),
    editedAt: detailsOf(row, 'text')?.editedAt,
    clientId: mine ? row.clientId : undefined,
    deleted: row.deleted ?? undefined,
    folded: row.folded ?? undefined,
    silent: row.silent ? true : undefined,
    quote: quoteView(facts, viewer),
    reactions: reactionsView(facts, viewer),
    ...contentView(facts, viewer),
  };
}

/** Only a photo is stored with an empty text. */
function textView({ row, named }: MessageFacts): Message['text'] {
  return row.text === '' ? UNCAPTIONED_TEXT : (named?.text ?? row.text);
}

type ContentView = {
  [Type in ContentType]: { type: Type } & Partial<MessageOf<Type>>;
}[ContentType];

function contentView(facts: MessageFacts, viewer: Viewer): ContentView {
  const { type } = facts.row;
  switch (type) {
    case 'text':
      return { type, photo: detailsOf(facts.row, type)?.photo };
    case 'poll':
    case 'call':
      return { type, ...detailsOf(facts.row, type) };
    case 'system': {
      const line = detailsOf(facts.row, type)?.system;
      return { type, system: line && systemView(line, facts, viewer) };
    }
  }
}

function systemView(
  { event, values = [], aboutSeq }: SystemLine,
  { row, people = [] }: MessageFacts,
  viewer: Viewer
): MessageOf<'system'>['system'] {
  return { event, people, values: (aboutSeq ?? row.seq) > viewer.afterSeq ? values : [] };
}

function quoteView({ quoted }: MessageFacts, viewer: Viewer): Message['quote'] {
  if (!quoted) return undefined;
  const { row, sender } = quoted;
  const isShown = contentTraits[row.type].canBeQuoted && canSeeElsewhere(viewer, row);
  const text = textView(quoted);
  if (text === null || !isShown) return { seq: row.seq };
  const whole = { text, mentions: mentionsView(quoted) };
  const editedAt = detailsOf(row, 'text')?.editedAt;
  return { seq: row.seq, sender, editedAt, ...excerptOf(whole, limits.message.quoteLength) };
}

/** Without the accounts. Alike for every viewer, or a block would show whose alias is mentioned. */
function mentionsView({ named }: MessageFacts): Message['mentions'] {
  return named?.mentions?.map(({ id, name, start }) => ({ id, name, start }));
}

function reactionsView({ reactions }: MessageFacts, viewer: Viewer): Message['reactions'] {
  if (!reactions) return undefined;
  const { counts, emojiOf } = reactions;
  const hidden = [...viewer.hidden].map(userId => emojiOf.get(userId));
  const visible = REACTIONS.flatMap(emoji => {
    const count = (counts.get(emoji) ?? 0) - hidden.filter(other => other === emoji).length;
    return count > 0 ? [{ emoji, count, mine: emojiOf.get(viewer.userId) === emoji }] : [];
  });
  return visible.length > 0 ? visible : undefined;
}

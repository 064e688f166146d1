import {
  alertLevelSchema,
  idSchema,
  photoSchema,
  pickedPersonSchema,
  REACTIONS,
  seqSchema,
  writtenAsSchema,
  type Conversation,
  type Message,
  type Person,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

/** A run of a conversation's messages, with none missing between its ends. */
export interface MessageWindow {
  /** Oldest first. */
  messages: Message[];
  /** Zero when it reaches the beginning. */
  fromSeq: number;
  /** Left out when it reaches the newest message. */
  toSeq?: number;
}

/** The newest window of a conversation, and those that were opened further back. */
export interface History extends MessageWindow {
  /** Every change up to this revision is held, in every window. Null until a page is fetched. */
  syncedRev: number | null;
  epoch: number;
  /** None touches another. The one used last comes last. */
  older?: MessageWindow[];
}

/** What a member writes into a message. */
const contentSchema = z.object({
  text: z.string(),
  replyToSeq: seqSchema.optional(),
  mentions: z.array(pickedPersonSchema).optional(),
  /** Once it is delivered, it is to be made a tip. */
  asTip: z.boolean().optional(),
});
export type Content = z.infer<typeof contentSchema>;

/** The new text for a message of mine. */
const editSchema = contentSchema.pick({ text: true, mentions: true }).extend({ seq: seqSchema });

/** A photo that is only on this phone. */
const unsentPhotoSchema = photoSchema.pick({ id: true, width: true, height: true });
export type UnsentPhoto = z.infer<typeof unsentPhotoSchema>;

export const draftSchema = contentSchema.extend({
  /** Each becomes a message, and the text is the first one's caption. */
  photos: z.array(unsentPhotoSchema).optional(),
  /** While there is one it has the composer, and the rest of the draft waits. */
  edit: editSchema.extend({ isCaption: z.boolean().optional() }).optional(),
  /** A suggestion as it entered the composer, and my own words that it took the place of. */
  suggestion: contentSchema.extend({ replaced: contentSchema }).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A message of mine that the server has not accepted. */
export const outgoingSchema = contentSchema.extend({
  clientId: idSchema,
  conversationId: idSchema,
  queuedAt: z.number(),
  photo: unsentPhotoSchema.optional(),
  /** The server's id for `photo`, once that is uploaded. */
  photoId: idSchema.optional(),
  /** How I appeared when I wrote it, where that can change. */
  writtenAs: writtenAsSchema.optional(),
  failure: z
    .enum([
      'expired',
      'faded',
      'blockedByMe',
      'repeated',
      'appearance',
      'edit',
      'photosOff',
      'photoLimit',
      'photoTooLarge',
      'photoUnreadable',
      'refused',
    ])
    .optional(),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

/** A choice of mine that the server has yet to hear of. */
export const queuedChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alerts'), conversationId: idSchema, alerts: alertLevelSchema }),
  z.object({
    kind: z.literal('reaction'),
    conversationId: idSchema,
    seq: seqSchema,
    emoji: z.enum(REACTIONS).nullable(),
  }),
  editSchema.extend({ kind: z.literal('edit'), conversationId: idSchema }),
  z.object({
    kind: z.literal('place'),
    conversationId: idSchema,
    pinned: z.boolean(),
    archivedSeq: seqSchema.nullable(),
  }),
  // A message that I deleted before its ack, and that the server may have all the same.
  z.object({
    kind: z.literal('withdrawal'),
    conversationId: idSchema,
    clientId: idSchema,
    discardedAt: z.number(),
  }),
  z.object({ kind: z.literal('unreadMark'), conversationId: idSchema, markedUnread: z.boolean() }),
]);
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

/** In a crowd there is only a count. */
export interface Typists {
  people: Person[];
  count: number;
}

export type GoneReason = ServerEventOf<'conversation.gone'>['reason'] | 'missing';

type ByConversation<Value> = Readonly<Record<string, Value>>;

export interface ChatState {
  /** Whether storage has been read. */
  restored: boolean;
  /** Whether the whole list has ever been fetched. */
  listed: boolean;
  listError: unknown;
  conversations: ByConversation<Conversation>;
  histories: ByConversation<History>;
  historyErrors: ByConversation<unknown>;
  outbox: readonly Outgoing[];
  changes: readonly QueuedChange[];
  drafts: ByConversation<Draft>;
  typing: ByConversation<Typists>;
  /** When the outbox goes on, after it was told to slow down. */
  slowedUntil: ByConversation<number>;
  gone: ByConversation<GoneReason>;
}

export type ChatStore = StoreApi<ChatState>;

export const emptyState: ChatState = {
  restored: false,
  listed: false,
  listError: undefined,
  conversations: {},
  histories: {},
  historyErrors: {},
  outbox: [],
  changes: [],
  drafts: {},
  typing: {},
  slowedUntil: {},
  gone: {},
};

/** What exists only on this phone. */
export type Unsent = Pick<ChatState, 'outbox' | 'changes' | 'drafts'>;

type Table =
  'conversations' | 'histories' | 'historyErrors' | 'drafts' | 'typing' | 'slowedUntil' | 'gone';

/** Sets one conversation's entry in a table, or removes it. */
export function put<Name extends Table>(
  store: ChatStore,
  table: Name,
  id: string,
  value: ChatState[Name][string] | undefined
): void {
  if (store.getState()[table][id] === value) return;
  const entries: Record<string, unknown> = { ...store.getState()[table], [id]: value };
  if (value === undefined) Reflect.deleteProperty(entries, id);
  store.setState({ [table]: entries });
}

// Several parts of Chats ask after every batch of news.
const sortedLists = new WeakMap<ByConversation<Conversation>, readonly Conversation[]>();

export function latestFirst(conversations: ByConversation<Conversation>): readonly Conversation[] {
  const sorted =
    sortedLists.get(conversations) ??
    Object.values(conversations)
      .map(conversation => ({ conversation, at: Date.parse(conversation.lastMessageAt) }))
      .sort((a, b) => b.at - a.at)
      .map(({ conversation }) => conversation);
  sortedLists.set(conversations, sorted);
  return sorted;
}

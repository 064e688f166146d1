import { MINUTE_MS, type Conversation, type Message } from '@hereabouts/contracts';
import { blocksAround, otherSide } from '../blocks/rules';
import type { Conversations } from '../conversations/conversations';
import { readMessages } from '../conversations/view/history';
import type { User } from '../people/entities';
import type { Platform } from '../platform/platform';
import type { ContextSource } from './context';
import type { Said, Scene } from './scene';

interface Stretch {
  from?: number;
  to?: number;
  limit: number;
}

/** What a poll, a call or a system line amounts to. */
function describe({ text, poll, call, system }: Message): string {
  if (poll) return `(asks in a poll: ${text ?? ''} ${poll.options.join(' / ')})`;
  if (call) return `(${call.media} call, ${call.outcome})`;
  return `(${[system?.event.replace('.', ' '), ...(system?.values ?? [])].join(': ')})`;
}

function saidOf(message: Message, { me }: Conversation): Said {
  const { seq, sender, mine, quote } = message;
  const written = message.type === 'text';
  return {
    seq,
    sender,
    mine,
    written,
    text: written ? (message.text ?? '') : describe(message),
    repliesTo: quote && { seq: quote.seq, mine: quote.sender?.id === me.id },
  };
}

function timeLeft({ kind, lifetime }: Conversation, now: number): string[] {
  if (kind !== 'pulse' || lifetime?.state !== 'active') return [];
  const minutes = Math.ceil((Date.parse(lifetime.fadesAt) - now) / MINUTE_MS);
  return [`This chat closes in ${minutes} minutes`];
}

/**
 * The one source of AI input. It reads what the asker can see, under the names they see, less
 * every account that is blocked either way, even where the asker can still read its messages.
 */
export class SceneReader {
  private readonly sources: ContextSource[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {}

  addContext(source: ContextSource): void {
    this.sources.push(source);
  }

  async read(
    asker: User,
    conversations: Conversation[],
    stretchOf: (conversation: Conversation) => Stretch
  ): Promise<{ conversation: Conversation; scene: Scene }[]> {
    const { db, clock } = this.platform;
    const [blocks, ...contexts] = await Promise.all([
      blocksAround(db.manager, asker.id),
      ...this.sources.map(source => source(asker.id, conversations)),
    ]);
    const hidden = new Set(blocks.map(block => otherSide(block, asker.id)));
    const allNotes = contexts.flat().filter(({ authorId }) => !authorId || !hidden.has(authorId));

    return Promise.all(
      conversations.map(async conversation => {
        const { id, kind, title, me, lastMessage } = conversation;
        const { afterSeq } = await this.engine.seat(asker.id, id);
        const { from, to = lastMessage?.seq ?? 0, limit } = stretchOf(conversation);
        const viewer = { userId: asker.id, afterSeq, hidden };
        const messages = await readMessages(db.manager, id, viewer, { from, to, limit });
        const notes = allNotes.filter(note => note.conversationId === id);
        const scene: Scene = {
          kind,
          title,
          myName: me.name,
          accountName: asker.displayName ?? '',
          facts: [...notes.map(note => note.fact), ...timeLeft(conversation, clock.now())],
          openPolls: notes.flatMap(note => note.openPoll ?? []),
          messages: messages
            .filter(message => !message.deleted && !message.silent)
            .map(message => saidOf(message, conversation))
            .reverse(),
        };
        return { conversation, scene };
      })
    );
  }
}

import { MINUTE_MS, type Message } from '@hereabouts/contracts';
import { blocksAround, otherSide } from '../blocks/rules';
import type { ContextSource } from '../conversations/context';
import { lifetimeOf } from '../conversations/life';
import type { Membership } from '../conversations/rows';
import { readMessages } from '../conversations/view/history';
import { loadPeople } from '../conversations/view/people';
import type { User } from '../people/entities';
import type { Platform } from '../service/platform';
import type { Said, Scene } from './scene';

interface Stretch {
  from?: number;
  to: number;
  limit: number;
}

/** What a poll, a call or a system line amounts to. */
function describe(message: Message): string {
  if (message.type === 'poll' && message.poll) {
    return `(asks in a poll: ${message.text ?? ''} ${message.poll.options.join(' / ')})`;
  }
  if (message.type === 'call' && message.call) {
    return `(${message.call.media} call, ${message.call.outcome})`;
  }
  const system = message.type === 'system' ? message.system : undefined;
  return `(${[system?.event.replace('.', ' '), ...(system?.values ?? [])].join(': ')})`;
}

function saidOf(message: Message, { personId }: Membership): Said {
  const { seq, sender, mine, quote } = message;
  const written = message.type === 'text';
  return {
    seq,
    sender,
    mine,
    written,
    text: written ? (message.text ?? '') : describe(message),
    repliesTo: quote && { seq: quote.seq, mine: quote.sender?.id === personId },
  };
}

function timeLeft(membership: Membership, now: number): string[] {
  const lifetime = lifetimeOf(membership, now);
  if (membership.kind !== 'pulse' || lifetime?.state !== 'active') return [];
  const minutes = Math.ceil((Date.parse(lifetime.fadesAt) - now) / MINUTE_MS);
  return [`This chat closes in ${minutes} minutes`];
}

/**
 * The one source of AI input. It reads what the asker can see, under the names they see, less
 * every account that is blocked either way, even where the asker can still read its messages.
 */
export class SceneReader {
  private readonly sources: ContextSource[] = [];

  constructor(private readonly platform: Platform) {}

  addContext(source: ContextSource): void {
    this.sources.push(source);
  }

  /** By conversation id. */
  async read(
    asker: User,
    memberships: Membership[],
    stretchOf: (membership: Membership) => Stretch
  ): Promise<Map<string, Scene>> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const outlines = memberships.map(membership => ({
      id: membership.id,
      kind: membership.kind,
      lifetime: lifetimeOf(membership, now),
    }));
    const [blocks, personOf, ...contexts] = await Promise.all([
      blocksAround(db.manager, asker.id),
      loadPeople(db.manager, memberships),
      ...this.sources.map(source => source(asker.id, outlines)),
    ]);
    const hidden = new Set(blocks.map(block => otherSide(block, asker.id)));
    const allNotes = contexts.flat().filter(({ authorId }) => !authorId || !hidden.has(authorId));

    const scenes = memberships.map(async (membership): Promise<[string, Scene]> => {
      const viewer = { userId: asker.id, afterSeq: membership.afterSeq, hidden };
      const messages = await readMessages(db.manager, membership.id, viewer, stretchOf(membership));
      const notes = allNotes.filter(note => note.conversationId === membership.id);
      const scene: Scene = {
        askerId: asker.id,
        kind: membership.kind,
        title: membership.title,
        myName: personOf(membership.personId).name,
        accountName: asker.displayName ?? '',
        facts: [...notes.map(note => note.fact), ...timeLeft(membership, now)],
        openPolls: notes.flatMap(note => note.openPoll ?? []),
        messages: messages
          .filter(message => !message.deleted && !message.silent)
          .map(message => saidOf(message, membership))
          .reverse(),
      };
      return [membership.id, scene];
    });
    return new Map(await Promise.all(scenes));
  }
}

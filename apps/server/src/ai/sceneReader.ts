import { MINUTE_MS, type Message } from '@hereabouts/contracts';
import { blocksAround, otherSide } from '../blocks/rules';
import type { ContextSource } from '../conversations/context';
import { lifetimeOf } from '../conversations/life';
import type { Seat } from '../conversations/rows';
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
function describe({ text, poll, call, system }: Message): string {
  if (poll) return `(asks in a poll: ${text ?? ''} ${poll.options.join(' / ')})`;
  if (call) return `(${call.media} call, ${call.outcome})`;
  return `(${[system?.event.replace('.', ' '), ...(system?.values ?? [])].join(': ')})`;
}

function saidOf(message: Message, { personId }: Seat): Said {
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

function timeLeft(seat: Seat, now: number): string[] {
  const lifetime = lifetimeOf(seat, now);
  if (seat.kind !== 'pulse' || lifetime?.state !== 'active') return [];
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
    seats: Seat[],
    stretchOf: (seat: Seat) => Stretch
  ): Promise<Map<string, Scene>> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const outlines = seats.map(seat => ({
      id: seat.id,
      kind: seat.kind,
      lifetime: lifetimeOf(seat, now),
    }));
    const [blocks, personOf, ...contexts] = await Promise.all([
      blocksAround(db.manager, asker.id),
      loadPeople(db.manager, seats),
      ...this.sources.map(source => source(asker.id, outlines)),
    ]);
    const hidden = new Set(blocks.map(block => otherSide(block, asker.id)));
    const allNotes = contexts.flat().filter(({ authorId }) => !authorId || !hidden.has(authorId));

    const scenes = seats.map(async (seat): Promise<[string, Scene]> => {
      const viewer = { userId: asker.id, afterSeq: seat.afterSeq, hidden };
      const messages = await readMessages(db.manager, seat.id, viewer, stretchOf(seat));
      const notes = allNotes.filter(note => note.conversationId === seat.id);
      const scene: Scene = {
        kind: seat.kind,
        title: seat.title,
        myName: personOf(seat.personId).name,
        accountName: asker.displayName ?? '',
        facts: [...notes.map(note => note.fact), ...timeLeft(seat, now)],
        openPolls: notes.flatMap(note => note.openPoll ?? []),
        messages: messages
          .filter(message => !message.deleted && !message.silent)
          .map(message => saidOf(message, seat))
          .reverse(),
      };
      return [seat.id, scene];
    });
    return new Map(await Promise.all(scenes));
  }
}

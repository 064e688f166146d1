import { hash } from 'node:crypto';
import { captionOf, kindPolicies, MINUTE_MS, photoOf, type Message } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import {
  lifetimeOf,
  loadPeople,
  readMessages,
  readUnreadMentions,
  Visibility,
  type ContextSource,
  type Membership,
} from '../conversations';
import type { User } from '../people/entities';
import type { Platform } from '../service/platform';
import type { MessageSearch } from '../search/messageSearch';
import type { Said, Scene } from './scene';
import { findSource } from './sources';

interface Stretch {
  from?: number;
  to: number;
  limit: number;
}

/** A message in words. Of a photo, that is only its caption and that there was one. */
function describe(message: Message): string {
  if (photoOf(message)) return `(photo) ${captionOf(message)}`.trimEnd();
  if (message.type === 'text') return message.text ?? '';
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
  const { seq, sender, mine, forMe, quote } = message;
  return {
    seq,
    sender,
    mine,
    forMe,
    written: message.type === 'text' && captionOf(message) !== '',
    text: describe(message),
    repliesTo: quote && { seq: quote.seq, mine: quote.sender?.id === personId },
  };
}

function within<Item extends { conversationId: string }>(
  { id }: Membership,
  items: Item[]
): Item[] {
  return items.filter(item => item.conversationId === id);
}

function timeLeft(membership: Membership, now: number): string[] {
  const lifetime = lifetimeOf(membership, now);
  if (!kindPolicies[membership.kind].fadesWhenQuiet || lifetime?.state !== 'active') return [];
  const minutes = Math.ceil((Date.parse(lifetime.fadesAt) - now) / MINUTE_MS);
  return [`This chat closes in ${minutes} minutes`];
}

/** The names of the others in each of these that is a group. */
async function namesBeside(
  manager: EntityManager,
  userId: string,
  memberships: Membership[]
): Promise<{ conversationId: string; name: string }[]> {
  const groups = memberships.filter(
    ({ kind }) => !kindPolicies[kind].hasPeer && !kindPolicies[kind].usesPersonas
  );
  if (groups.length === 0) return [];
  return manager.query(
    `SELECT p.conversationId, u.displayName AS name FROM participants p JOIN users u ON u.id = p.userId
     WHERE p.conversationId IN (?) AND p.leftAt IS NULL AND p.userId <> ? AND u.displayName IS NOT NULL`,
    [groups.map(({ id }) => id), userId]
  );
}

/**
 * The one source of AI input. It reads what the asker can see, under the names they see, less
 * every account that is blocked either way, even where the asker can still read its messages.
 */
export class SceneReader {
  private readonly sources: ContextSource[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly search: MessageSearch
  ) {}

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
    const [visibility, personOf, allNames, ...contexts] = await Promise.all([
      Visibility.of(db.manager, asker.id),
      loadPeople(db.manager, memberships),
      namesBeside(db.manager, asker.id, memberships),
      ...this.sources.map(source => source(asker.id, outlines)),
    ]);
    const allNotes = contexts.flat().filter(note => !visibility.blocked.has(note.authorId ?? ''));

    const readers = memberships.map(membership => ({
      viewer: { ...membership, ...visibility.viewerForAi(membership) },
      range: stretchOf(membership),
    }));
    const allMessages = await readMessages(db.manager, readers);
    const leavingUnreadOut = readers
      .filter(
        ({ viewer, range }) =>
          range.from !== undefined && within(viewer, allMessages).length === range.limit
      )
      .map(({ viewer }) => viewer);
    const allForMe = await readUnreadMentions(db.manager, leavingUnreadOut);

    const scenes = memberships.map((membership): [string, Scene] => {
      const viewer = visibility.viewerForAi(membership);
      const messages = within(membership, allMessages);
      const oldest = messages.at(-1)?.seq ?? 0;
      const oldestFirst = (newestFirst: Message[]): Said[] =>
        newestFirst
          .filter(message => !message.deleted && !message.silent)
          .map(message => saidOf(message, membership))
          .reverse();
      const { amongStrangers, openToJoin } = kindPolicies[membership.kind];
      const notes = within(membership, allNotes);
      const scene: Scene = {
        queueKey: hash('sha256', asker.id),
        kind: membership.kind,
        amongStrangers: amongStrangers || Boolean(membership.requestFrom),
        title: membership.title,
        myName: personOf(membership.personId).name,
        accountName: asker.displayName ?? '',
        memberNames: within(membership, allNames).map(({ name }) => name),
        facts: [...notes.map(note => note.fact), ...timeLeft(membership, now)],
        openPolls: notes.flatMap(note => note.openPoll ?? []),
        messages: oldestFirst(messages),
        earlierForMe: oldestFirst(within(membership, allForMe).filter(({ seq }) => seq < oldest)),
        findSource: openToJoin
          ? question => findSource(db.manager, this.search, viewer, question)
          : undefined,
      };
      return [membership.id, scene];
    });
    return new Map(scenes);
  }
}

import { photoOf, type Message } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import {
  ConversationRow,
  directChatOf,
  earlierTextsOf,
  findMemberships,
  isGone,
  knownPersona,
  loadPeople,
  MessageRow,
  readMessages,
  requireMembership,
  viewerForReport,
} from '../conversations';
import { User } from '../people/entities';
import type { Clock } from '../platform/clock';
import { found, Refusal } from '../platform/refusal';
import { PulseRow } from '../pulses/entities';
import { meetCollectors } from './meetEvidence';
import type { Collectors } from './reports';
import type { CopiedMessage, Seen } from './seen';

const COPIED_MESSAGES = 10;
/** A reported person's words are looked for among this many of the newest messages. */
const SEARCHED_MESSAGES = 500;

function transcript(manager: EntityManager, newestFirst: Message[]): Promise<CopiedMessage[]> {
  const copies = newestFirst.toReversed().map(async message => ({
    seq: message.seq,
    createdAt: message.createdAt,
    from: message.sender.name,
    text: message.text,
    poll: message.type === 'poll' ? message.poll : undefined,
    photoId: photoOf(message)?.id,
    deleted: message.deleted,
    earlierTexts: await earlierTextsOf(manager, message),
  }));
  return Promise.all(copies);
}

export function evidenceCollectors(clock: Clock): Collectors {
  async function wordsOf(
    manager: EntityManager,
    reporterId: string,
    personId: string,
    conversationId = ''
  ): Promise<Seen> {
    const [membership] = await findMemberships(manager, reporterId, [conversationId], clock.now());
    if (!membership) return {};
    const range = { to: membership.lastSeq, limit: SEARCHED_MESSAGES };
    const newest = await readMessages(manager, [{ viewer: viewerForReport(membership), range }]);
    const theirs = newest.filter(({ sender }) => sender.id === personId);
    const { kind, title } = membership;
    return {
      conversationId,
      kind,
      title,
      messages: await transcript(manager, theirs.slice(0, COPIED_MESSAGES)),
    };
  }

  return {
    ...meetCollectors(clock),

    async message(manager, reporterId, { conversationId, seq }) {
      const membership = await requireMembership(manager, reporterId, conversationId, clock.now());
      const range = { to: seq, limit: COPIED_MESSAGES };
      const messages = await readMessages(manager, [
        { viewer: viewerForReport(membership), range },
      ]);
      if (messages[0]?.seq !== seq) throw new Refusal('not_found');
      const { senderId } = found(await manager.findOneBy(MessageRow, { conversationId, seq }));
      const { kind, title } = membership;
      const shownAs = messages[0].sender.kind;
      return {
        accusedId: senderId,
        seen: { kind, title, shownAs, messages: await transcript(manager, messages) },
      };
    },

    // Anyone who knows a pulse's id can read this much of it.
    async pulse(manager, _, { pulseId: id }) {
      const { creatorId, description } = found(await manager.findOneBy(PulseRow, { id }));
      const conversation = found(await manager.findOneBy(ConversationRow, { id }));
      if (isGone(conversation, clock.now())) throw new Refusal('not_found');
      return { accusedId: creatorId, seen: { title: conversation.title, description } };
    },

    async user(manager, reporterId, { userId }) {
      const name = found((await manager.findOneBy(User, { id: userId }))?.displayName);
      const directId = await directChatOf(manager, reporterId, userId);
      const words = await wordsOf(manager, reporterId, userId, directId);
      return { accusedId: userId, seen: { name, shownAs: 'named', ...words }, showsPhoto: true };
    },

    async persona(manager, reporterId, { personaId }) {
      const { userId, conversationId } = await knownPersona(manager, reporterId, personaId);
      const personOf = await loadPeople(manager, [{ userId, personId: personaId }]);
      const { name, kind, avatarUrl } = personOf(personaId);
      const words = await wordsOf(manager, reporterId, personaId, conversationId);
      const seen = { name, shownAs: kind, ...words };
      return { accusedId: userId, seen, showsPhoto: avatarUrl !== undefined };
    },
  };
}

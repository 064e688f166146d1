import { contentTraits, locateMentions, renameMentions } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import type { NewMessage } from '../send/newMessage';
import type { MessageFacts } from '../view/messageView';
import type { PersonRef } from '../view/people';

/**
 * Returns what prepares each of these messages for storing. It takes the names out of the text, so
 * that none outlives its owner dropping it, and gives undefined if a mention names nobody there.
 */
export async function resolveMentions(
  manager: EntityManager,
  newMessages: NewMessage[]
): Promise<(newMessage: NewMessage) => NewMessage | undefined> {
  const wanted = newMessages.flatMap(
    ({ conversationId, mentions }) => mentions?.map(({ id }) => [conversationId, id]) ?? []
  );
  // Former participants and personas count too: a message may have waited in an outbox for a day.
  const people =
    wanted.length === 0
      ? []
      : await manager.query<(PersonRef & { conversationId: string })[]>(
          `SELECT conversationId, id AS personId, userId FROM personas WHERE (conversationId, id) IN (?)
           UNION ALL SELECT conversationId, personId, userId FROM participants
           WHERE (conversationId, personId) IN (?)`,
          [wanted, wanted]
        );
  const accountOf = new Map(people.map(row => [row.conversationId + row.personId, row.userId]));

  return newMessage => {
    const { conversationId, text = '', mentions: picked } = newMessage;
    if (!picked?.length) return newMessage;
    const located = locateMentions(text, picked).flatMap(mention => {
      const userId = accountOf.get(conversationId + mention.id);
      return userId ? { ...mention, userId } : [];
    });
    if (located.length < picked.length) return undefined;
    const { text: nameless, mentions } = renameMentions({ text, mentions: located }, () => '');
    return { ...newMessage, type: 'text', text: nameless, details: { mentions } };
  };
}

/** Those whom a message mentions or replies to. Its own author may be among them. */
export function addresseesOf({ named, quoted }: MessageFacts): PersonRef[] {
  const mentioned = named?.mentions?.map(({ id, userId }) => ({ personId: id, userId })) ?? [];
  if (!quoted || !contentTraits[quoted.row.type].canBeQuoted) return mentioned;
  return [...mentioned, { personId: quoted.row.personId, userId: quoted.row.senderId }];
}

/** Files new messages under their addressees, who can then find them without reading the rest. */
export function mentionWrites(added: MessageFacts[]): Statement[] {
  const rows = added.flatMap(facts => {
    const { conversationId, seq } = facts.row;
    return addresseesOf(facts).map(to => [conversationId, to.userId, seq, to.personId]);
  });
  if (rows.length === 0) return [];
  // A message may name the same person twice.
  return [['INSERT IGNORE INTO mentions (conversationId, userId, seq, personId) VALUES ?', [rows]]];
}

/** After an edit, which may have changed whom a message names. */
export async function refileMentions(manager: EntityManager, facts: MessageFacts): Promise<void> {
  const { conversationId, seq } = facts.row;
  // By way of the participants, since the table's key has the addressee before the message.
  await manager.query(
    `DELETE t FROM participants p STRAIGHT_JOIN mentions t
       ON t.conversationId = p.conversationId AND t.userId = p.userId AND t.seq = ?
     WHERE p.conversationId = ?`,
    [seq, conversationId]
  );
  for (const write of mentionWrites([facts])) await manager.query(...write);
}

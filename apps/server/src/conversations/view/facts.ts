import { renameMentions } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { sharedRead } from '../../platform/sharedRead';
import { detailsOf } from '../content';
import type { MessageRow, Reaction } from '../entities';
import type { MessageFacts, ReactionTally } from './messageView';
import { loadPeople, type PersonRef } from './people';
import type { Viewer } from './visibility';

type Address = [conversationId: string, seq: number];

const readAddressed = sharedRead(async (manager, groups: Address[][]) => {
  const rows = await manager.query<MessageRow[]>(
    'SELECT * FROM messages WHERE (conversationId, seq) IN (?)',
    [groups.flat()]
  );
  const byAddress = new Map(rows.map(row => [addressKey(row.conversationId, row.seq), row]));
  return addresses => addresses.flatMap(address => byAddress.get(addressKey(...address)) ?? []);
});

/** Those that exist, whoever may see them. */
export async function messagesAt(
  manager: EntityManager,
  addresses: Address[]
): Promise<MessageRow[]> {
  return addresses.length === 0 ? [] : readAddressed(manager, addresses);
}

/** MySQL counts a crowd's reactions, and names only the viewers and those hidden from them. */
async function readTallies(
  manager: EntityManager,
  addresses: Address[],
  viewers?: Viewer[]
): Promise<Map<string, ReactionTally>> {
  const tallies = new Map<string, ReactionTally>(
    addresses.map(address => [addressKey(...address), { counts: new Map(), emojiOf: new Map() }])
  );
  if (addresses.length === 0) return tallies;
  const named = viewers?.flatMap(({ userId, hidden }) => [userId, ...hidden]) ?? [];
  const groups = await manager.query<
    (Omit<Reaction, 'userId'> & { namedId: string | null; count: number })[]
  >(
    `SELECT conversationId, seq, emoji, IF(? OR userId IN (?), userId, NULL) AS namedId,
       COUNT(*) AS count
     FROM reactions WHERE (conversationId, seq) IN (?) GROUP BY conversationId, seq, emoji, namedId`,
    [!viewers, ['', ...named], addresses]
  );
  for (const { conversationId, seq, emoji, namedId, count } of groups) {
    const tally = tallies.get(addressKey(conversationId, seq));
    tally?.counts.set(emoji, (tally.counts.get(emoji) ?? 0) + count);
    if (namedId) tally?.emojiOf.set(namedId, emoji);
  }
  return tallies;
}

function addressKey(conversationId: string, seq: number | null): string {
  return `${conversationId}/${String(seq)}`;
}

function subjectsOf(row: MessageRow): string[] {
  return detailsOf(row, 'system')?.system.userIds ?? [];
}

/** Everyone whom a message names. */
export function peopleIn(row: MessageRow): PersonRef[] {
  const subjects = subjectsOf(row).map(userId => ({ userId, personId: userId }));
  const { mentions = [] } = detailsOf(row, 'text') ?? {};
  const mentioned = mentions.map(({ id, userId }) => ({ userId, personId: id }));
  return [{ userId: row.senderId, personId: row.personId }, ...subjects, ...mentioned];
}

/** A message without its quote and reactions, which is enough for a preview. */
export function plainFacts(
  row: MessageRow,
  personOf: Awaited<ReturnType<typeof loadPeople>>
): MessageFacts {
  const facts = { row, sender: personOf(row.personId), people: subjectsOf(row).map(personOf) };
  const mentions = detailsOf(row, 'text')?.mentions;
  if (!mentions || row.text === null) return facts;
  return {
    ...facts,
    named: renameMentions({ text: row.text, mentions }, ({ id }) => personOf(id).name),
  };
}

/** At most three queries, however many rows. With `viewers`, the facts serve only them. */
export async function loadFacts(
  manager: EntityManager,
  rows: MessageRow[],
  viewers?: Viewer[]
): Promise<MessageFacts[]> {
  const quotedRows = await messagesAt(
    manager,
    rows.flatMap((row): Address[] => (row.replyToSeq ? [[row.conversationId, row.replyToSeq]] : []))
  );
  const quotes = new Map(quotedRows.map(row => [addressKey(row.conversationId, row.seq), row]));
  const reactions = await readTallies(
    manager,
    rows.filter(row => row.hasReactions).map(row => [row.conversationId, row.seq]),
    viewers
  );
  const personOf = await loadPeople(manager, rows.concat(quotedRows).flatMap(peopleIn));

  return rows.map(row => {
    const quoted = quotes.get(addressKey(row.conversationId, row.replyToSeq));
    return {
      ...plainFacts(row, personOf),
      quoted: quoted && plainFacts(quoted, personOf),
      reactions: reactions.get(addressKey(row.conversationId, row.seq)),
    };
  });
}

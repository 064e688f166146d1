import type { EntityManager } from 'typeorm';
import { detailsOf } from '../content';
import type { MessageRow, Reaction } from '../entities';
import type { MessageFacts } from './messageView';
import { loadPeople, type PersonRef } from './people';

type Address = [conversationId: string, seq: number];

/** Rows of a table that is keyed by message, grouped by `addressKey`. */
async function readByMessage<Row extends Pick<MessageRow, 'conversationId' | 'seq'>>(
  manager: EntityManager,
  table: 'messages' | 'reactions',
  addresses: Address[]
): Promise<Map<string, Row[]>> {
  const groups = new Map(addresses.map(address => [addressKey(...address), [] as Row[]]));
  if (addresses.length === 0) return groups;
  const rows = await manager.query<Row[]>('SELECT * FROM ?? WHERE (conversationId, seq) IN (?)', [
    table,
    addresses,
  ]);
  for (const row of rows) groups.get(addressKey(row.conversationId, row.seq))?.push(row);
  return groups;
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
  return [{ userId: row.senderId, personId: row.personId }, ...subjects];
}

/** A message without its quote and reactions, which is enough for a preview. */
export function plainFacts(
  row: MessageRow,
  personOf: Awaited<ReturnType<typeof loadPeople>>
): MessageFacts {
  return { row, sender: personOf(row.personId), people: subjectsOf(row).map(personOf) };
}

/** At most three queries, however many rows. */
export async function loadFacts(
  manager: EntityManager,
  rows: MessageRow[]
): Promise<MessageFacts[]> {
  const quotes = await readByMessage<MessageRow>(
    manager,
    'messages',
    rows.flatMap((row): Address[] => (row.replyToSeq ? [[row.conversationId, row.replyToSeq]] : []))
  );
  const reactions = await readByMessage<Reaction>(
    manager,
    'reactions',
    rows.filter(row => row.hasReactions).map(row => [row.conversationId, row.seq])
  );
  const personOf = await loadPeople(manager, rows.concat(...quotes.values()).flatMap(peopleIn));

  return rows.map(row => {
    const quoted = quotes.get(addressKey(row.conversationId, row.replyToSeq))?.[0];
    return {
      ...plainFacts(row, personOf),
      quoted: quoted && plainFacts(quoted, personOf),
      reactions: reactions.get(addressKey(row.conversationId, row.seq)),
    };
  });
}

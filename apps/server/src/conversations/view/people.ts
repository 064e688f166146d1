import type { Person } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { personIn, type Appearance } from '../../blocks/appearance';
import { sharedRead } from '../../platform/sharedRead';

/** Somebody in a conversation. Without a persona the two ids are the same. */
export interface PersonRef {
  userId: string;
  personId: string;
}

export interface PersonColumns extends PersonRef {
  displayName: string | null;
  avatarId: string | null;
  kind: Appearance['kind'] | null;
  alias: string | null;
  number: number | null;
  host: number | null;
}

export function toPerson(row: PersonColumns): Person {
  const { userId, personId, displayName, avatarId, kind, alias } = row;
  const person = personIn({ kind: kind ?? 'named', alias }, personId, {
    id: userId,
    displayName,
    avatarId,
  });
  if (row.number) person.name += ` ${row.number}`;
  if (row.host) person.host = true;
  return person;
}

const readPeople = sharedRead(async (manager, groups: PersonRef[][]) => {
  // The empty id keeps each list valid SQL.
  const accountIds = new Set(['']);
  const personaIds = new Set(['']);
  for (const refs of groups) {
    for (const { personId, userId } of refs)
      (personId === userId ? accountIds : personaIds).add(personId);
  }
  const rows = await manager.query<PersonColumns[]>(
    `SELECT g.id AS personId, g.userId, u.displayName, u.avatarId, g.kind, g.alias, g.number, g.host
     FROM personas g JOIN users u ON u.id = g.userId WHERE g.id IN (?)
     UNION ALL SELECT id, id, displayName, avatarId, NULL, NULL, NULL, NULL
     FROM users WHERE id IN (?)`,
    [[...personaIds], [...accountIds]]
  );
  const people = new Map(rows.map(row => [row.personId, toPerson(row)]));
  return () => people;
});

/** Reads everyone in one query, and returns a look-up by `personId`. */
export async function loadPeople(
  manager: EntityManager,
  refs: PersonRef[]
): Promise<(personId: string) => Person> {
  const people = refs.length > 0 ? await readPeople(manager, refs) : undefined;
  // A persona is missing only if its conversation was purged since the caller read it.
  return id => people?.get(id) ?? { id, name: '', kind: 'deleted' };
}

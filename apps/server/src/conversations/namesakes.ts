import type { EntityManager } from 'typeorm';
import { readsAs } from '../people/readsAs';
import { Persona } from './entities';

/** Leaves room in the column for any number. */
const COMPARED_LENGTH = 180;

/** Gives a persona that is now called `name` the lowest number, if any, that sets it apart. */
export async function numberPersona(
  manager: EntityManager,
  { id, conversationId }: Pick<Persona, 'id' | 'conversationId'>,
  name: string
): Promise<void> {
  const stem = Array.from(readsAs(name)).slice(0, COMPARED_LENGTH).join('');
  // A dropped name is free again, or trying names would tell who an "Earlier participant" was.
  const others = await manager.query<{ readsAs: string | null; name: string }[]>(
    `SELECT g.readsAs, COALESCE(g.alias, u.displayName, '') AS name
     FROM personas g STRAIGHT_JOIN users u ON u.id = g.userId
     WHERE g.conversationId = ? AND (g.readsAs LIKE ? OR g.readsAs IS NULL)
       AND g.kind <> 'earlier' AND g.id <> ?`,
    [conversationId, `${stem.replace(/[\\%_]/g, '\\$&')}%`, id]
  );
  const taken = new Set(others.map(other => other.readsAs ?? readsAs(other.name)));

  const reading = (number: number): string => (number > 1 ? stem + readsAs(String(number)) : stem);
  let number = 1;
  while (taken.has(reading(number))) number++;
  await manager.update(Persona, id, {
    number: number > 1 ? number : null,
    readsAs: reading(number),
  });
}

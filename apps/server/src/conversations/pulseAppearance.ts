import { randomAlias, type AppearanceChoice } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { BY_NAME, type Appearance } from '../blocks/appearance';
import type { User } from '../people/entities';
import { Persona } from './entities';

// How an account appears in a pulse: on joining it, and after a change in Settings.

const ALIAS_TRIES = 100;

function underAlias(alias: string): Appearance {
  return { kind: 'alias', alias };
}

export function defaultAppearance(user: User): Appearance {
  return user.pulseVisibility === 'alias' ? underAlias(user.pulseAlias) : BY_NAME;
}

/** The account's latest personas there that are aliases and have written. Such an alias stays. */
export function lastingAliases(
  manager: EntityManager,
  userId: string,
  conversationIds: string[]
): Promise<Persona[]> {
  return manager.query(
    `SELECT g.* FROM participants p STRAIGHT_JOIN personas g ON g.id = p.personId
     WHERE p.conversationId IN (?) AND p.userId = ? AND g.kind = 'alias' AND EXISTS (
       SELECT 1 FROM messages m FORCE INDEX (messages_clientId)
       WHERE m.senderId = p.userId AND m.conversationId = p.conversationId AND m.personId = g.id)`,
    [conversationIds, userId]
  );
}

export async function chosenAppearance(
  manager: EntityManager,
  user: User,
  choice: AppearanceChoice | undefined
): Promise<Appearance> {
  switch (choice) {
    case undefined:
      return defaultAppearance(user);
    case 'name':
      return BY_NAME;
    case 'alias':
      return underAlias(user.pulseAlias);
    case 'fresh':
      return underAlias(await unusedAlias(manager, user));
  }
}

/** Unlike the account's other aliases, unless it has used nearly all that there are. */
export async function unusedAlias(manager: EntityManager, user: User): Promise<string> {
  const personas = await manager.findBy(Persona, { userId: user.id, kind: 'alias' });
  const used = new Set(personas.map(({ alias }) => alias));
  let alias = randomAlias(user.pulseAlias);
  for (let tries = 0; tries < ALIAS_TRIES && used.has(alias); tries++)
    alias = randomAlias(user.pulseAlias);
  return alias;
}

/** Whether Settings went from name to alias, which takes the name out of every pulse. */
export function dropsName(before: User, after: User): boolean {
  return before.pulseVisibility === 'named' && after.pulseVisibility === 'alias';
}

/** What a change of visibility or alias makes of a persona that does not last, if anything. */
export function appearanceAfter(
  persona: Persona,
  before: User,
  after: User
): Appearance | undefined {
  if (persona.alias === null)
    return dropsName(before, after) ? defaultAppearance(after) : undefined;
  const isFresh = persona.alias !== before.pulseAlias;
  if (isFresh) return undefined;
  const isShuffle = before.pulseVisibility === after.pulseVisibility;
  return isShuffle ? underAlias(after.pulseAlias) : defaultAppearance(after);
}

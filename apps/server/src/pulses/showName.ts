import { pulseEndpoints } from '@hereabouts/contracts';
import { Not, type EntityManager } from 'typeorm';
import { BY_NAME } from '../blocks/appearance';
import {
  announcePersona,
  isOpen,
  numberPersona,
  Persona,
  unusedAlias,
  type Conversations,
  type Membership,
} from '../conversations';
import type { Accounts } from '../people/accounts';
import { lockAccount } from '../people/locks';
import { found, Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';

/** "Show my name here": an alias becomes the name in place, so its earlier messages follow. */
export function installShowName(
  { http, db, clock, sockets }: Platform,
  accounts: Accounts,
  engine: Conversations
): void {
  http.route(pulseEndpoints.appearance, async ({ userId, params }) => {
    const persona = await personaOf(db.manager, await engine.membershipOf(userId, params.id));
    return { canShowName: persona.alias !== null && !(await isUsedElsewhere(db.manager, persona)) };
  });

  http.route(pulseEndpoints.showName, ({ userId, params: { id } }) =>
    engine.transact(id, async tx => {
      const { manager } = tx;
      const user = await lockAccount(tx, userId);
      const membership = await engine.lockMembership(tx, userId, id);
      const persona = await personaOf(manager, membership);
      if (persona.alias === null) return;
      if (!isOpen(membership, clock.now())) throw new Refusal('faded');
      if (await isUsedElsewhere(manager, persona)) throw new Refusal('alias_in_use');

      await manager.update(Persona, persona.id, BY_NAME);
      await numberPersona(manager, persona, found(user.displayName));
      await announcePersona(tx, sockets, engine.rosters, membership, persona);
      // Everyone here now knows whose alias it was.
      if (persona.alias === user.pulseAlias)
        await accounts.changeIn(tx, userId, async () => ({
          pulseAlias: await unusedAlias(manager, user),
        }));
    })
  );
}

async function personaOf(manager: EntityManager, { kind, personId }: Membership): Promise<Persona> {
  if (kind !== 'pulse') throw new Refusal('not_found');
  return found(await manager.findOneBy(Persona, { id: personId }));
}

/** In another pulse or a meet chat, also one that they have left, where the name would unmask it. */
function isUsedElsewhere(
  manager: EntityManager,
  { userId, alias, conversationId }: Persona
): Promise<boolean> {
  return manager.existsBy(Persona, {
    userId,
    alias: found(alias),
    conversationId: Not(conversationId),
  });
}

import { randomUUID } from 'node:crypto';
import { kindPolicies } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { personIn, type Appearance } from '../blocks/appearance';
import type { Tx } from '../db/database';
import type { User } from '../people/entities';
import { found } from '../platform/refusal';
import { ParticipantRow, Persona, type ConversationRow } from './entities';
import type { ConversationHooks } from './hooks';
import { numberPersona } from './namesakes';

/** How accounts appear in pulses and meet chats. The caller holds the conversation's lock. */
export class Personas {
  constructor(private readonly hooks: ConversationHooks) {}

  /** The id of a persona with this appearance. Someone who looks as they last did keeps theirs. */
  async take(
    tx: Tx,
    conversation: ConversationRow,
    { user, appearance }: { user: User; appearance: Appearance },
    lastId: string | undefined
  ): Promise<string> {
    const { kind, alias } = appearance;
    const last = lastId ? await tx.manager.findOneBy(Persona, { id: lastId }) : null;
    if (last?.kind === kind && last.alias === alias) return last.id;

    const persona = { id: randomUUID(), conversationId: conversation.id, userId: user.id };
    await tx.manager.insert(Persona, { ...persona, kind, alias, host: 0 });
    if (kindPolicies[conversation.kind].numbersNamesakes)
      await numberPersona(tx.manager, persona, personIn(appearance, persona.id, user).name);
    if (last) await this.hooks.personaDropped.run({ tx, conversation, userId: user.id });
    return persona.id;
  }
}

/** A persona of a conversation that `viewerId` is, or was, in. */
export async function knownPersona(
  manager: EntityManager,
  viewerId: string,
  personaId: string
): Promise<Persona> {
  const persona = found(await manager.findOneBy(Persona, { id: personaId }));
  const { conversationId } = persona;
  found(await manager.findOneBy(ParticipantRow, { conversationId, userId: viewerId }));
  return persona;
}

import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import { found } from '../platform/refusal';
import { ParticipantRow, Persona } from './entities';

/** Someone who returns looking the same is the same persona. */
export async function personaFor(
  tx: Tx,
  wanted: Omit<Persona, 'id'>,
  former: ParticipantRow | undefined
): Promise<string> {
  const last = former && (await tx.manager.findOneBy(Persona, { id: former.personId }));
  if (last?.kind === wanted.kind && last.alias === wanted.alias) return last.id;
  const id = randomUUID();
  await tx.manager.insert(Persona, { ...wanted, id });
  return id;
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

import type { EntityManager } from 'typeorm';
import type { Tx } from '../db/database';
import { Refusal } from '../platform/refusal';
import { MeetMember } from './entities';

/** Completes the intro of a locked account, or refuses if it has not said that it is an adult's. */
export async function introduce({ manager }: Tx, userId: string, adult?: boolean): Promise<void> {
  const introduced = await manager.existsBy(MeetMember, { userId });
  if (!(adult ?? introduced)) throw new Refusal('intro_needed');
  if (!introduced) await manager.insert(MeetMember, { userId, wavesOn: true });
}

export async function requireWavesOn(manager: EntityManager, userId: string): Promise<void> {
  const member = await manager.findOneBy(MeetMember, { userId });
  if (!member?.wavesOn) throw new Refusal(member ? 'waves_off' : 'intro_needed');
}

import { limits } from '@hereabouts/contracts';
import { MoreThan, type EntityManager } from 'typeorm';
import { BlockRow } from '../../blocks/entities';
import { Contact, type User } from '../../people/entities';
import { MeetMember, Pass, type WaveRow } from '../entities';
import { showsOwnName } from '../identity';
import type { Address } from './address';

export function blockedEitherWay(manager: EntityManager, a: string, b: string): Promise<boolean> {
  return manager.existsBy(BlockRow, [
    { blockerId: a, blockedId: b },
    { blockerId: b, blockedId: a },
  ]);
}

/** What becomes of a new wave. Every question is asked every time, so that timing tells nothing. */
export async function fateOf(
  manager: EntityManager,
  { senderId, recipientId, sender, outdated }: Address,
  { messagePolicy }: User,
  now: number
): Promise<WaveRow['state']> {
  const blocked = await blockedEitherWay(manager, senderId, recipientId);
  const wavesOn = await manager.existsBy(MeetMember, { userId: recipientId, wavesOn: true });
  const contact = await manager.existsBy(Contact, {
    ownerId: recipientId,
    contactUserId: senderId,
  });
  const pass = await manager.findOneBy(Pass, {
    passerId: recipientId,
    passedId: senderId,
    endsAt: MoreThan(new Date(now)),
  });

  // Were it crossed, the recipient would learn that this identity is someone they had turned away.
  if (blocked || (pass && pass.knownAs !== sender.knownAs)) return 'barred';
  // An alias is nobody's contact: getting through would show it to be one.
  const welcome = messagePolicy === 'everyone' || (contact && showsOwnName(sender));
  return wavesOn && welcome && !pass && !outdated ? 'shown' : 'unshown';
}

export async function rememberPass(
  manager: EntityManager,
  pass: Omit<Pass, 'endsAt'>,
  now: number
): Promise<void> {
  const endsAt = new Date(now + limits.meet.passMs);
  await manager.upsert(Pass, { ...pass, endsAt }, ['passerId', 'passedId']);
}

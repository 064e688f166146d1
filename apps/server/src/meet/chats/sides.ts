import type { MeetChat } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { User } from '../../people/entities';
import { namedPerson } from '../../people/person';
import { found } from '../../platform/refusal';
import { Side } from '../entities';

interface Sides {
  mine: Side;
  /** Gone with a deleted account. */
  theirs: Side | undefined;
}

export async function sidesOf(
  manager: EntityManager,
  userId: string,
  conversationId: string
): Promise<Sides> {
  const sides = await manager.findBy(Side, { conversationId });
  return {
    mine: found(sides.find(side => side.userId === userId)),
    theirs: sides.find(side => side.userId !== userId),
  };
}

export async function chatView(manager: EntityManager, { mine, theirs }: Sides): Promise<MeetChat> {
  const { conversationId, plan, agreed, directId } = mine;
  const chat = { conversationId, card: theirs?.identity.card ?? null, plan, agreed, kept: null };
  if (!directId || !theirs) return chat;
  const person = namedPerson(await manager.findOneByOrFail(User, { id: theirs.userId }));
  return { ...chat, kept: { person, conversationId: directId } };
}

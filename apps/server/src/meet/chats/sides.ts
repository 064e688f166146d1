import { planStage, type MeetChat } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { isOpen, type ConversationRow } from '../../conversations';
import { User } from '../../people/entities';
import { namedPerson } from '../../people/person';
import { found } from '../../platform/refusal';
import { PlanRow, Side } from '../entities';
import { isNewHere } from '../identity';
import { planView } from './planRow';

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

/** Those with whom a member has kept in touch. */
export async function friendIdsOf(manager: EntityManager, userId: string): Promise<Set<string>> {
  const rows = await manager.query<Pick<Side, 'userId'>[]>(
    `SELECT STRAIGHT_JOIN theirs.userId FROM meet_sides mine
     JOIN conversations c ON c.id = mine.conversationId AND c.kind = 'direct'
     JOIN meet_sides theirs ON theirs.conversationId = c.id AND theirs.userId <> mine.userId
     WHERE mine.userId = ?`,
    [userId]
  );
  return new Set(rows.map(row => row.userId));
}

async function planOf(
  manager: EntityManager,
  conversation: ConversationRow,
  { userId, directId }: Side,
  now: number
): Promise<Pick<MeetChat, 'plan' | 'lapsedPlan'>> {
  const row = await manager.findOneBy(PlanRow, { conversationId: directId ?? conversation.id });
  const canBeAnswered = directId !== null || isOpen(conversation, now);
  if (!row || !(row.confirmed || canBeAnswered)) return { plan: null };
  const plan = planView(row, userId);
  const stage = planStage(plan, now);
  if (stage === 'lapsed') return { plan: null, lapsedPlan: plan };
  return { plan: stage === 'gone' ? null : plan };
}

export async function chatView(
  manager: EntityManager,
  conversation: ConversationRow,
  userId: string,
  now: number
): Promise<MeetChat> {
  const { mine, theirs } = await sidesOf(manager, userId, conversation.id);
  const { conversationId, agreed, met, directId } = mine;
  const other = theirs && (await manager.findOneByOrFail(User, { id: theirs.userId }));
  const card = theirs?.identity.card ?? null;
  return {
    conversationId,
    card,
    newHere: other && card ? isNewHere(other, now) : undefined,
    ...(await planOf(manager, conversation, mine, now)),
    met,
    agreed,
    kept: other && directId ? { person: namedPerson(other), conversationId: directId } : null,
  };
}

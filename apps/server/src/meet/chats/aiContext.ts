import type { CardDetails, Plan } from '@hereabouts/contracts';
import { In } from 'typeorm';
import type { ContextNote, ContextSource } from '../../conversations';
import type { Platform } from '../../service/platform';
import { PlanRow, Side } from '../entities';
import { planView } from './planRow';

function describeCard({ intent, interests, languages, line }: CardDetails): string {
  const likes = interests.map(interest => interest.replace(/[A-Z]/g, ' $&').toLowerCase());
  return [
    `up for ${intent === 'walk' ? 'a walk' : intent}`,
    likes.length > 0 && `likes ${likes.join(', ')}`,
    languages.length > 0 && `speaks ${languages.join(', ')}`,
    line && `says ${JSON.stringify(line)}`,
  ]
    .filter(Boolean)
    .join('; ');
}

/** Without its time, which the server cannot tell in the members' own zone. */
function describePlan({ place, at, mine, confirmed }: Plan, now: number): string {
  const standing = confirmed ? 'confirmed by both' : `proposed by ${mine ? 'me' : 'them'}`;
  const past = Date.parse(at) < now ? ', its time has passed' : '';
  return `Plan (${standing}${past}): meet at ${JSON.stringify(place)}`;
}

function notesOf(mine: Side, theirs: Side, plans: PlanRow[], now: number): ContextNote[] {
  const { conversationId, userId } = mine;
  const row = plans.find(one => one.conversationId === conversationId);
  const plan = row && planView(row, userId);
  const facts = [
    { author: mine, fact: mine.identity.card && `My card: ${describeCard(mine.identity.card)}` },
    {
      author: theirs,
      fact: theirs.identity.card && `Their card: ${describeCard(theirs.identity.card)}`,
    },
    { author: plan?.mine ? mine : theirs, fact: plan && describePlan(plan, now) },
  ];
  return facts.flatMap(({ author, fact }) =>
    fact ? { conversationId, authorId: author.userId, fact } : []
  );
}

/** Tells the AI of the two cards and the plan. They hold no name. */
export function meetContext({ db, clock }: Platform): ContextSource {
  return async (viewerId, conversations) => {
    const ids = conversations.filter(({ kind }) => kind === 'meet').map(({ id }) => id);
    if (ids.length === 0) return [];
    const sides = await db.manager.findBy(Side, { conversationId: In(ids) });
    const plans = await db.manager.findBy(PlanRow, { conversationId: In(ids) });
    return ids.flatMap(id => {
      const pair = sides.filter(side => side.conversationId === id);
      const mine = pair.find(side => side.userId === viewerId);
      const theirs = pair.find(side => side !== mine);
      return mine && theirs ? notesOf(mine, theirs, plans, clock.now()) : [];
    });
  };
}

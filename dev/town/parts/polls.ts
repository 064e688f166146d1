import { randomUUID } from 'node:crypto';
import { pollEndpoints, type Conversation } from '@hereabouts/contracts';
import { vote } from '../../client/vote';
import type { CastName } from '../cast';
import { conversationsOf, type Cast, type Happening } from '../part';

const DINNER = { question: 'Where are we eating?', options: ['Thai', 'New pizza place', 'Ramen'] };

/** Maya's vote can decide it, or make a tie for Jonas to close. */
const VOTES: [CastName, number][] = [
  ['jonas', 0],
  ['priya', 1],
  ['hana', 2],
  ['tomas', 2],
];

async function findGroup(cast: Cast): Promise<Conversation | undefined> {
  return (await conversationsOf(cast.jonas)).findLast(({ kind }) => kind === 'group');
}

async function askAboutDinner(cast: Cast): Promise<void> {
  const group = await findGroup(cast);
  if (!group) return;
  const poll = await cast.jonas.call(pollEndpoints.create, {
    params: { id: group.id },
    body: { ...DINNER, clientId: randomUUID() },
  });
  for (const [name, option] of VOTES) await vote(cast[name], poll.id, [option]);
}

/** An open poll in the friends' group. */
export async function polls(cast: Cast): Promise<Happening[]> {
  const id = (await findGroup(cast))?.id;
  const posted = id && (await cast.jonas.call(pollEndpoints.list, { params: { id }, query: {} }));
  if (posted && posted.items.length > 0) return [];
  return [{ minutesAgo: 14, act: () => askAboutDinner(cast) }];
}

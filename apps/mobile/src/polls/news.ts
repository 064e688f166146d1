import type { PollStanding, PollTally, ServerEventOf } from '@hereabouts/contracts';
import { together } from '../api/signal';
import type { Socket } from '../api/socket';
import type { Unsubscribe } from '../native/device';

type PollNews = ServerEventOf<'poll.update' | 'poll.voted'>;

export function onPollNews(
  socket: Pick<Socket, 'on'>,
  hear: (news: PollNews) => void
): Unsubscribe {
  return together([socket.on('poll.update', hear), socket.on('poll.voted', hear)]);
}

/** Tallies may come in any order, and the latest stays. */
export function withNews<Held extends PollStanding>(
  held: Held,
  news: PollTally & Partial<PollStanding>
): Held {
  const latest = news.version > held.version ? news : held;
  const { version, counts, voterCount, participantCount, hasRunoff } = latest;
  // A read just after the deadline says "closed" before any version does, and no poll reopens.
  const state = held.state === 'closed' ? held.state : news.state;
  const myVote = news.myVote ?? held.myVote;
  return { ...held, version, counts, voterCount, participantCount, hasRunoff, state, myVote };
}

/** An answer can be older than events that overtook it, so those are applied to it. */
export async function readWithNews<Held extends PollStanding>(
  socket: Pick<Socket, 'on'>,
  pollId: string,
  read: () => Promise<Held>
): Promise<Held> {
  const heard: PollNews[] = [];
  const stop = onPollNews(socket, news => news.pollId === pollId && heard.push(news));
  const answer = await read().finally(stop);
  return heard.reduce<Held>(withNews, answer);
}

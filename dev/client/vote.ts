import type { ServerEventOf } from '@hereabouts/contracts';
import { ApiRefusal } from './apiClient';
import type { SocketClient } from './socketClient';

/** Resolves once the vote is counted, and rejects if it is refused. One at a time per socket. */
export async function vote(
  { socket }: { socket: SocketClient },
  pollId: string,
  optionIndexes: number[]
): Promise<ServerEventOf<'poll.voted'>> {
  const errorsBefore = socket.all('error').length;
  socket.send({ type: 'poll.vote', pollId, optionIndexes });
  await socket.settle();
  const refusal = socket.all('error').at(errorsBefore);
  if (refusal) throw new ApiRefusal(refusal.error);
  return socket.next('poll.voted', receipt => receipt.pollId === pollId);
}

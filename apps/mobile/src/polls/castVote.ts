import { SECOND_MS } from '@hereabouts/contracts';
import { ApiError } from '../api/ApiError';
import type { Services } from '../core/services/services';

const ANSWER_MS = 10 * SECOND_MS;

/** Settles with the server's answer. A refusal names no poll, so cast one vote at a time. */
export function castVote(
  { socket, clock }: Pick<Services, 'socket' | 'clock'>,
  pollId: string,
  optionIndexes: number[]
): Promise<void> {
  const stops: (() => void)[] = [];
  return new Promise<void>((resolve, reject) => {
    const lost = (): void => reject(new ApiError('offline'));
    stops.push(
      socket.on('poll.voted', receipt => receipt.pollId === pollId && resolve()),
      socket.on(
        'error',
        ({ of, error }) => of === 'poll.vote' && reject(ApiError.fromRefusal(error))
      ),
      socket.status.subscribe(lost),
      clock.after(ANSWER_MS, () => {
        reject(new ApiError('timeout'));
        socket.probe();
      })
    );
    if (!socket.send({ type: 'poll.vote', pollId, optionIndexes })) lost();
  }).finally(() => stops.forEach(stop => stop()));
}

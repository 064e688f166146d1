import type { Wave } from '@hereabouts/contracts';
import { In, MoreThan, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { personIn } from '../../blocks/appearance';
import type { User } from '../../people/entities';
import { found } from '../../platform/refusal';
import { WaveRow } from '../entities';
import { isNewHere } from '../identity';

/** Waves that their senders see as waiting, newest first. */
export function pendingWaves(
  manager: EntityManager,
  where: FindOptionsWhere<WaveRow>,
  now: number
): Promise<WaveRow[]> {
  return manager.find(WaveRow, {
    where: {
      state: In(['shown', 'unshown', 'barred']),
      lapsesAt: MoreThan(new Date(now)),
      ...where,
    },
    order: { lapsesAt: 'DESC', id: 'ASC' },
  });
}

/** `users` holds at least the wave's two. */
export function waveView(wave: WaveRow, viewerId: string, users: User[], now: number): Wave {
  const { id, pulseId, opener } = wave;
  const userOf = (userId: string): User => found(users.find(user => user.id === userId));
  const sent = wave.senderId === viewerId;
  const [mine, theirs] = sent ? [wave.sender, wave.recipient] : [wave.recipient, wave.sender];
  const other = userOf(sent ? wave.recipientId : wave.senderId);
  return {
    id,
    person: personIn(theirs, id, other),
    knownAs: theirs.knownAs,
    card: theirs.card,
    newHere: theirs.card ? isNewHere(other, now) : undefined,
    pulseId,
    me: personIn(mine, mine.knownAs, userOf(viewerId)),
    opener,
    lapsesAt: wave.lapsesAt.toISOString(),
  };
}

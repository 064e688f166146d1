import type { CardDetails } from '@hereabouts/contracts';
import { BY_NAME, type Guise } from '../blocks/guise';

/**
 * How somebody appeared when a wave was made. Waves and chats are matched by face and never by
 * account, so that nothing shows two faces to be one person.
 */
export interface Face extends Guise {
  /** The account's id under a name; otherwise the card's or the persona's. */
  knownAs: string;
  card: CardDetails | null;
}

export function faceOf(
  { id, userId, kind, alias }: Guise & { id: string; userId: string },
  card: CardDetails | null = null
): Face {
  return { knownAs: kind === 'named' ? userId : id, kind, alias, card };
}

export function cardGuise({ alias }: Pick<Guise, 'alias'>): Guise {
  return alias === null ? BY_NAME : { kind: 'alias', alias };
}

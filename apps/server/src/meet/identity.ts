import type { CardDetails } from '@hereabouts/contracts';
import { BY_NAME, type Appearance } from '../blocks/appearance';

/**
 * How somebody appeared when a wave was made. Waves and chats are matched by identity and never by
 * account, so that nothing shows two identities to be one person.
 */
export interface MeetIdentity extends Appearance {
  /** The account's id under a name; otherwise the card's or the persona's. */
  knownAs: string;
  card: CardDetails | null;
}

export function identityOf(
  { id, userId, kind, alias }: Appearance & { id: string; userId: string },
  card: CardDetails | null = null
): MeetIdentity {
  return { knownAs: kind === 'named' ? userId : id, kind, alias, card };
}

export function cardAppearance({ alias }: Pick<Appearance, 'alias'>): Appearance {
  return alias === null ? BY_NAME : { kind: 'alias', alias };
}

import { randomInt, randomUUID } from 'node:crypto';
import {
  meetIntents,
  meetInterests,
  meetLanguages,
  MINUTE_MS,
  randomAlias,
  type CardChoices,
  type MeetCard,
  type MyCard,
  type Position,
} from '@hereabouts/contracts';
import { personIn } from '../../blocks/appearance';
import type { User } from '../../people/entities';
import type { CardRow } from '../entities';
import { cardAppearance, isNewHere } from '../identity';
import { meetCellOf } from './grid';

export const SHUFFLE_BITS = 24;

type Owner = Pick<User, 'id' | 'displayName' | 'avatarId' | 'createdAt'>;

function bitsOf(all: readonly string[], chosen: readonly string[]): number {
  return chosen.reduce((bits, value) => bits + 2 ** all.indexOf(value), 0);
}

/** The card that `user` opens now. One that is still `open` hands on its id and alias. */
export function newCardRow(
  user: User,
  opening: CardChoices & Position,
  now: number,
  open?: CardRow | null
): CardRow {
  const { intent, interests, languages, line, ageBand, minutes, listed, lat, lng } = opening;
  const details = { intent, interests, languages, line, ageBand };
  // Renewing or moving a card must not show.
  const isEdited = open && JSON.stringify(open.details) !== JSON.stringify(details);
  const freshAlias = user.pulseVisibility === 'alias' ? randomAlias(user.pulseAlias) : null;
  return {
    id: open?.id ?? randomUUID(),
    userId: user.id,
    alias: open ? open.alias : freshAlias,
    details,
    version: (open?.version ?? 0) + (isEdited ? 1 : 0),
    minutes,
    cell: meetCellOf({ lat, lng }),
    listed: listed && user.messagePolicy === 'everyone',
    expiresAt: new Date(now + minutes * MINUTE_MS),
    intentBits: bitsOf(meetIntents, intent === 'anything' ? meetIntents : [intent]),
    interestBits: bitsOf(meetInterests, interests),
    languageBits: bitsOf(meetLanguages, languages),
    shuffle: open?.shuffle ?? randomInt(2 ** SHUFFLE_BITS),
  };
}

export function cardView(
  card: Pick<CardRow, 'id' | 'alias' | 'details' | 'version'>,
  owner: Owner,
  now: number
): MeetCard {
  const person = personIn(cardAppearance(card, owner), card.id, owner);
  return { ...person, ...card.details, newHere: isNewHere(owner, now), version: card.version };
}

export function myCardView(card: CardRow, me: Owner, now: number): MyCard {
  const { minutes, listed, expiresAt } = card;
  return { ...cardView(card, me, now), minutes, listed, expiresAt: expiresAt.toISOString() };
}

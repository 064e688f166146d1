import { waveOpeners } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { BlockSubject } from '../blocks/blocks';
import { knownPersona } from '../conversations/personas';
import { listedCard } from './cards/people';
import { WaveRow } from './entities';
import { cardGuise } from './face';

/** Whoever is behind a card or a wave, and what it showed: what a block or a report needs. */
export interface Sighting extends BlockSubject {
  shown: object;
}

export async function sightedCard(
  manager: EntityManager,
  viewerId: string,
  id: string,
  now: number
): Promise<Sighting | null> {
  const card = await listedCard(manager, viewerId, id, now);
  return card && { ...cardGuise(card), id, userId: card.userId, shown: card.details };
}

/** In whatever state: neither passing nor the sender's taking it back gets in the way. */
export async function sightedWave(
  manager: EntityManager,
  viewerId: string,
  id: string
): Promise<Sighting | null> {
  const wave = await manager.findOneBy(WaveRow, { id, recipientId: viewerId });
  if (!wave) return null;
  const { knownAs, kind, alias, card } = wave.sender;
  const shown = { opener: waveOpeners[wave.opener], ...card };
  return { id: knownAs, userId: wave.senderId, kind, alias, shown };
}

/** The `personaId` of a block may also be a card's, or a received wave's. */
export async function knownGuise(
  manager: EntityManager,
  viewerId: string,
  id: string,
  now: number
): Promise<BlockSubject> {
  return (
    (await sightedCard(manager, viewerId, id, now)) ??
    (await sightedWave(manager, viewerId, id)) ??
    knownPersona(manager, viewerId, id)
  );
}

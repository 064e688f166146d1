import { waveOpeners } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { BlockSubject } from '../blocks/blocks';
import { knownPersona } from '../conversations';
import { recentVersions } from './cards/copies';
import { WaveRow } from './entities';
import { cardAppearance } from './identity';

/** Whoever is behind a card or a wave, and what it showed: what a block or a report needs. */
export interface MeetSubject extends BlockSubject {
  shown: object;
}

/**
 * Neither editing or hiding a card, nor blocking its viewer, gets its owner out of a report. Without
 * a `version` there is no telling which the viewer saw, so the earlier ones are shown too.
 */
export async function cardSubject(
  manager: EntityManager,
  id: string,
  now: number,
  version?: number
): Promise<MeetSubject | null> {
  const recent = await recentVersions(manager, id, now);
  const [card, ...earlier] = recent.filter(one => version === undefined || one.version === version);
  if (!card) return null;
  const before = earlier.length > 0 ? earlier.map(({ details }) => details) : undefined;
  const shown = { ...card.details, before };
  return { ...cardAppearance(card, card), id, userId: card.userId, shown };
}

/** In whatever state: neither passing nor the sender's taking it back gets in the way. */
export async function waveSubject(
  manager: EntityManager,
  viewerId: string,
  id: string
): Promise<MeetSubject | null> {
  const wave = await manager.findOneBy(WaveRow, { id, recipientId: viewerId });
  if (!wave) return null;
  const { knownAs, kind, alias, card } = wave.sender;
  const shown = { opener: waveOpeners[wave.opener], ...card };
  return { id: knownAs, userId: wave.senderId, kind, alias, shown };
}

/** The `personaId` of a block may also be a card's, or a received wave's. */
export async function findBlockSubject(
  manager: EntityManager,
  viewerId: string,
  id: string,
  now: number
): Promise<BlockSubject> {
  return (
    (await cardSubject(manager, id, now)) ??
    (await waveSubject(manager, viewerId, id)) ??
    knownPersona(manager, viewerId, id)
  );
}

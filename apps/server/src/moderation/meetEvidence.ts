import type { EntityManager } from 'typeorm';
import { personIn } from '../blocks/guise';
import { sightedCard, sightedWave, type Sighting } from '../meet/sightings';
import { User } from '../people/entities';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { Collectors, Evidence } from './reports';

async function evidenceOf(manager: EntityManager, sighting: Sighting): Promise<Evidence> {
  const user = await manager.findOneByOrFail(User, { id: sighting.userId });
  const { name, kind } = personIn(sighting, sighting.id, user);
  return { accusedId: user.id, seen: { name, ...sighting.shown }, showsPhoto: kind === 'named' };
}

export function meetCollectors(clock: Clock): Pick<Collectors, 'card' | 'wave'> {
  return {
    async card(manager, reporterId, { cardId }) {
      const card = await sightedCard(manager, reporterId, cardId, clock.now());
      if (!card) throw new Refusal('card_gone');
      return evidenceOf(manager, card);
    },

    async wave(manager, reporterId, { waveId }) {
      const wave = await sightedWave(manager, reporterId, waveId);
      if (!wave) throw new Refusal('wave_gone');
      return evidenceOf(manager, wave);
    },
  };
}

import type { EntityManager } from 'typeorm';
import { personIn } from '../blocks/appearance';
import { cardSubject, waveSubject, type MeetSubject } from '../meet/subjects';
import { User } from '../people/entities';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { Collectors, Evidence } from './reports';

async function evidenceOf(manager: EntityManager, subject: MeetSubject): Promise<Evidence> {
  const user = await manager.findOneByOrFail(User, { id: subject.userId });
  const { name, kind } = personIn(subject, subject.id, user);
  return { accusedId: user.id, seen: { name, ...subject.shown }, showsPhoto: kind === 'named' };
}

export function meetCollectors(clock: Clock): Pick<Collectors, 'card' | 'wave'> {
  return {
    async card(manager, reporterId, { cardId }) {
      const card = await cardSubject(manager, reporterId, cardId, clock.now());
      if (!card) throw new Refusal('card_gone');
      return evidenceOf(manager, card);
    },

    async wave(manager, reporterId, { waveId }) {
      const wave = await waveSubject(manager, reporterId, waveId);
      if (!wave) throw new Refusal('wave_gone');
      return evidenceOf(manager, wave);
    },
  };
}

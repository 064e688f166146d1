import type { EntityManager } from 'typeorm';
import { personIn } from '../blocks/appearance';
import { cardSubject, waveSubject, type MeetSubject } from '../meet/subjects';
import { User } from '../people/entities';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { Collectors, Evidence } from './reports';

async function evidenceOf(manager: EntityManager, subject: MeetSubject): Promise<Evidence> {
  const user = await manager.findOneByOrFail(User, { id: subject.userId });
  const { name, kind, avatarUrl } = personIn(subject, subject.id, user);
  const seen = { name, shownAs: kind, ...subject.shown };
  return { accusedId: user.id, seen, showsPhoto: avatarUrl !== undefined };
}

export function meetCollectors(clock: Clock): Pick<Collectors, 'card' | 'wave'> {
  return {
    async card(manager, _, { cardId, version }) {
      const card = await cardSubject(manager, cardId, clock.now(), version);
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

import { lifetimeAt, type LifeFacts, type Pulse } from '@hereabouts/contracts';
import { lifeOf, type ConversationRow } from '../conversations';
import { found } from '../platform/refusal';
import type { PulseRow } from './entities';

type Spot = Omit<PulseRow, 'creatorId' | 'clientId'>;

/** A pulse joined with its conversation, as plain data that can cross the bus. */
export interface PulseFacts extends Spot, LifeFacts, Pick<Pulse, 'title' | 'participantCount'> {
  activityLog: ConversationRow['activityLog'];
}

export type PulseWords = Pick<PulseFacts, 'id' | 'title' | 'description'>;

/** What messages, arrivals and an ending change in a pulse. */
export type PulsePatch = Pick<
  PulseFacts,
  'id' | 'expiresAt' | 'lastActivityAt' | 'endedAt' | 'participantCount' | 'activityLog'
>;

/** Spelt out, since a search reads these by the thousand and one compact shape is read fastest. */
export function packFacts(
  pulse: Omit<PulseFacts, 'endedAt' | 'fadesWhenQuiet'>,
  endedAt: number | null
): PulseFacts {
  return {
    id: pulse.id,
    cell: pulse.cell,
    lat: pulse.lat,
    lng: pulse.lng,
    radiusM: pulse.radiusM,
    lifetimeH: pulse.lifetimeH,
    description: pulse.description,
    title: pulse.title,
    participantCount: pulse.participantCount,
    activityLog: pulse.activityLog,
    createdAt: pulse.createdAt,
    expiresAt: pulse.expiresAt,
    lastActivityAt: pulse.lastActivityAt,
    endedAt,
    fadesWhenQuiet: true,
  };
}

export function factsOf(pulse: Spot, conversation: ConversationRow): PulseFacts {
  const { title, participantCount, activityLog } = conversation;
  const life = found(lifeOf(conversation));
  return packFacts(
    { ...pulse, ...life, title: found(title), participantCount, activityLog },
    life.endedAt
  );
}

export function patchOf(conversation: ConversationRow): PulsePatch {
  const { expiresAt, lastActivityAt, endedAt } = found(lifeOf(conversation));
  const { id, participantCount, activityLog } = conversation;
  return { id, expiresAt, lastActivityAt, endedAt, participantCount, activityLog };
}

/** The one place where a pulse becomes an answer. Its spot is left behind. */
export function presentPulse(pulse: PulseFacts, now: number): Pulse {
  return {
    id: pulse.id,
    conversationId: pulse.id,
    title: pulse.title,
    description: pulse.description,
    radiusM: pulse.radiusM,
    lifetimeH: pulse.lifetimeH,
    participantCount: pulse.participantCount,
    createdAt: new Date(pulse.createdAt).toISOString(),
    ...lifetimeAt(pulse, now),
  };
}

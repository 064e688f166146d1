import {
  contentTypesThat,
  haversineM,
  limits,
  roundDistance,
  type Message,
  type Peek,
  type Person,
  type Position,
} from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import {
  isOpen,
  lastingAliases,
  loadPeople,
  readPins,
  viewMessages,
  Visibility,
  visibleWhere,
  type MessageRow,
  type Viewer,
} from '../conversations';
import { requireLocationSharingOf } from '../people/locationSharing';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import { readTips } from '../tips/readTips';
import { factsOf, presentPulse } from './pulseFacts';
import { requirePulse } from './queries';

/** What someone in range may read before joining: a little of what they could read after. */
export async function peek(
  { db: { manager }, clock }: Platform,
  userId: string,
  id: string,
  position: Position
): Promise<Peek> {
  const now = clock.now();
  await requireLocationSharingOf(manager, userId);
  const { pulse, conversation } = await requirePulse(manager, id, now);
  if (!isOpen(conversation, now)) throw new Refusal('faded');
  const [viewer] = await (await Visibility.of(manager, userId)).viewersOf([id], now);
  // Before the range, so that nobody walks over in vain.
  if (!viewer) throw new Refusal('removed');
  const exactM = haversineM(position, pulse);
  if (exactM > pulse.radiusM) throw new Refusal('out_of_range');

  const [items, pins, tips, returningAs] = await Promise.all([
    lastMessages(manager, viewer),
    readPins(manager, viewer),
    readTips(manager, viewer, now),
    earlierAlias(manager, viewer),
  ]);
  return {
    items,
    nextCursor: null,
    pins,
    tips: tips.filter(tip => tip.confirmations > 0),
    pulse: presentPulse(factsOf(pulse, conversation), now),
    distanceM: roundDistance(exactM),
    returningAs,
  };
}

async function earlierAlias(
  manager: EntityManager,
  { userId, conversationId }: Viewer
): Promise<Person | undefined> {
  const [persona] = await lastingAliases(manager, userId, [conversationId]);
  return persona && (await loadPeople(manager, [{ userId, personId: persona.id }]))(persona.id);
}

async function lastMessages(manager: EntityManager, viewer: Viewer): Promise<Message[]> {
  const [visible, values] = visibleWhere([viewer]);
  const rows = await manager.query<MessageRow[]>(
    `SELECT * FROM messages m FORCE INDEX (PRIMARY)
     WHERE ${visible} AND deleted IS NULL AND type IN (?) ORDER BY seq DESC LIMIT ?`,
    [...values, contentTypesThat('addsTime'), limits.pulse.peekMessages]
  );
  return viewMessages(manager, [viewer], rows);
}

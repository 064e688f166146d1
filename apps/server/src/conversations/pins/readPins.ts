import type { Message, Person, Pin } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { PinRow, type MessageRow } from '../entities';
import { viewMessages } from '../view/history';
import { loadPeople } from '../view/people';
import type { Viewer } from '../view/visibility';

/** A persona is named only while it wears the badge, so that a pin gives no hidden creator away. */
export function pinView(row: PinRow, message: Message, pinner: Person, viewer: Viewer): Pin {
  const isKnown = pinner.host ?? row.personId === row.userId;
  return {
    message,
    pinnedBy: isKnown && !viewer.hidden.has(row.userId) ? pinner : null,
    pinnedAt: row.pinnedAt.toISOString(),
  };
}

/** The pins whose messages the viewer may see, latest first. */
export async function readPins(manager: EntityManager, viewer: Viewer): Promise<Pin[]> {
  const { conversationId } = viewer;
  const pins = await manager.find(PinRow, {
    where: { conversationId },
    order: { pinnedAt: 'DESC', seq: 'DESC' },
  });
  if (pins.length === 0) return [];
  const rows = await manager.query<MessageRow[]>(
    'SELECT * FROM messages WHERE conversationId = ? AND seq IN (?) AND deleted IS NULL',
    [conversationId, pins.map(({ seq }) => seq)]
  );
  const messages = await viewMessages(manager, [viewer], rows);
  const personOf = await loadPeople(manager, pins);
  return pins.flatMap(pin => {
    const message = messages.find(({ seq }) => seq === pin.seq);
    return message ? pinView(pin, message, personOf(pin.personId), viewer) : [];
  });
}

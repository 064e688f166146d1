import { MINUTE_MS } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import type { Statement } from '../../db/transaction';
import { detailsOf } from '../content';
import type { MessageRow, PhotoRow } from '../entities';
import type { NewMessage } from './newMessage';

/**
 * Returns what puts its photo into each of these messages. That gives undefined unless the sender
 * uploaded the photo to that conversation, and has not sent it yet.
 */
export async function resolvePhotos(
  manager: EntityManager,
  newMessages: NewMessage[],
  now: number
): Promise<(newMessage: NewMessage) => NewMessage | undefined> {
  const ids = newMessages.flatMap(({ photoId }) => photoId ?? []);
  // One that is about to be swept could lose its file before this commits.
  const rows =
    ids.length === 0
      ? []
      : await manager.query<PhotoRow[]>(
          'SELECT * FROM photos WHERE id IN (?) AND seq IS NULL AND deleteAt > ?',
          [ids, new Date(now + MINUTE_MS)]
        );
  const unsent = new Map(rows.map(row => [row.id, row]));

  return newMessage => {
    const { photoId: id, senderId, conversationId, text = '', details } = newMessage;
    if (!id) return newMessage;
    const row = unsent.get(id);
    if (row?.userId !== senderId || row.conversationId !== conversationId) return undefined;
    unsent.delete(id);
    const photo = { id, width: row.width, height: row.height, thumbHash: row.thumbHash };
    return { ...newMessage, type: 'text', text, details: { ...details, photo } };
  };
}

/** From now on these messages' photos last as long as they do. */
export function photoWrites(rows: MessageRow[]): Statement[] {
  return rows.flatMap((row): Statement[] => {
    const photo = detailsOf(row, 'text')?.photo;
    if (!photo) return [];
    return [['UPDATE photos SET seq = ?, deleteAt = NULL WHERE id = ?', [row.seq, photo.id]]];
  });
}

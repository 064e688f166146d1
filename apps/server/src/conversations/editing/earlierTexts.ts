import type { Message } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { EarlierText } from '../entities';

/** What a message said before each edit, oldest first. For reports alone: no member is shown it. */
export async function earlierTextsOf(
  manager: EntityManager,
  { conversationId, seq, editedAt }: Message
): Promise<string[] | undefined> {
  if (!editedAt) return undefined;
  const rows = await manager.find(EarlierText, {
    where: { conversationId, seq },
    order: { rev: 'ASC' },
  });
  return rows.map(({ text }) => text).filter(Boolean);
}

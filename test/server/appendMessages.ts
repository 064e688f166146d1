import { randomUUID } from 'node:crypto';
import type { MessageRow } from '../../apps/server/src/conversations';
import type { Database } from '../../apps/server/src/db/database';

/** Follows a conversation's last message with changed copies of it, far sooner than sending would. */
export async function appendMessages(
  { manager }: Database,
  id: string,
  changes: Partial<MessageRow>[]
) {
  const [last] = await manager.query<[MessageRow]>(
    'SELECT * FROM messages WHERE conversationId = ? ORDER BY seq DESC LIMIT 1',
    [id]
  );
  const rows = changes.map((change, index) => {
    const place = { seq: last.seq + index + 1, rev: last.rev + index + 1 };
    return Object.values({
      ...last,
      ...place,
      id: randomUUID(),
      clientId: randomUUID(),
      ...change,
    });
  });
  await manager.query('INSERT INTO messages (??) VALUES ?', [Object.keys(last), rows]);
  const head = { lastSeq: last.seq + rows.length, rev: last.rev + rows.length };
  await manager.query('UPDATE conversations SET lastSeq = ?, rev = ? WHERE id = ?', [
    head.lastSeq,
    head.rev,
    id,
  ]);
}

import { randomUUID } from 'node:crypto';
import type { MessageRow } from '../../../apps/server/src/conversations';
import type { Database } from '../../../apps/server/src/db/database';

const COUNT = 5000;

/** Follows each group's last message with "Line 1" to "Line 5000", far sooner than sending would. */
export async function lengthenGroups({ manager }: Database) {
  const lastMessages = await manager.query<MessageRow[]>(
    `SELECT m.* FROM conversations c JOIN messages m ON m.conversationId = c.id AND m.seq = c.lastSeq
     WHERE c.kind = 'group'`
  );
  for (const last of lastMessages) {
    const rows = Array.from({ length: COUNT }, (_, index) => {
      const n = index + 1;
      const ids = { id: randomUUID(), clientId: randomUUID() };
      return Object.values({
        ...last,
        ...ids,
        seq: last.seq + n,
        rev: last.rev + n,
        text: `Line ${n}`,
      });
    });
    await manager.query('INSERT INTO messages (??) VALUES ?', [Object.keys(last), rows]);
    await manager.query(
      'UPDATE conversations SET lastSeq = lastSeq + ?, rev = rev + ? WHERE id = ?',
      [COUNT, COUNT, last.conversationId]
    );
  }
}

import type { Tx } from '../../db/database';
import type { ConversationRow, MessageRow } from '../entities';
import { saveStatement } from '../rows';

/** What `place` changes in a conversation's row. */
const ADVANCED_COLUMNS: (keyof ConversationRow)[] = [
  'lastSeq',
  'rev',
  'activityCount',
  'expiresAt',
  'lastActivityAt',
];

/** Stores messages that were placed in locked conversations. */
export async function writeLocked(
  tx: Tx,
  rows: MessageRow[],
  conversations: ConversationRow[]
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const values = rows.map(row => Object.values(row) as unknown[]);
  await tx.runLast(
    ['INSERT INTO messages (??) VALUES ?', [Object.keys(first), values]],
    saveStatement(conversations, ADVANCED_COLUMNS)
  );
}

/** Any message raises `rev`, any change of people moves the stamp, and closing sets `purgeAt`. */
const IS_UNCHANGED = 'id = ? AND rev = ? AND rosterStamp = ? AND purgeAt IS NULL';

/** Stores one message if its conversation is still as it was `before`, and says whether it did. */
export async function writeIfUnchanged(
  tx: Tx,
  row: MessageRow,
  before: ConversationRow,
  after: ConversationRow
): Promise<boolean> {
  const expected = [before.id, before.rev, before.rosterStamp];
  const assignments = ADVANCED_COLUMNS.map(column => `${column} = ?`).join(', ');
  const [inserted] = await tx.runLast<[{ affectedRows: number }]>(
    [
      `INSERT INTO messages (??) SELECT ? FROM conversations FORCE INDEX (PRIMARY)
       WHERE ${IS_UNCHANGED} FOR UPDATE`,
      [Object.keys(row), Object.values(row), ...expected],
    ],
    // Not ROW_COUNT(), which reads -1 once the connection is lost, while the commit still runs.
    [
      `UPDATE conversations FORCE INDEX (PRIMARY) SET ${assignments} WHERE ${IS_UNCHANGED}`,
      [...ADVANCED_COLUMNS.map(column => after[column]), ...expected],
    ]
  );
  return inserted.affectedRows === 1;
}

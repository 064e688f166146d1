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

/** Stores one message if its conversation's row is still exactly `before`, and says whether it was. */
export async function writeIfUnchanged(
  tx: Tx,
  row: MessageRow,
  before: ConversationRow,
  after: ConversationRow
): Promise<boolean> {
  const assignments = ADVANCED_COLUMNS.map(column => `${column} = ?`).join(', ');
  const [, inserted] = await tx.runLast<[unknown, { affectedRows: number }]>(
    [
      `UPDATE conversations FORCE INDEX (PRIMARY) SET ${assignments} WHERE id = ? AND (??) <=> (?)`,
      [
        ...ADVANCED_COLUMNS.map(column => after[column]),
        before.id,
        Object.keys(before),
        Object.values(before),
      ],
    ],
    [
      'INSERT INTO messages (??) SELECT ? FROM DUAL WHERE ROW_COUNT() = 1',
      [Object.keys(row), Object.values(row)],
    ]
  );
  return inserted.affectedRows === 1;
}

import type { QueryRunner } from 'typeorm';
import { alterOnce, cascade, ID, TablesMigration } from './tablesMigration';

const DIRECTION_OVERRIDES = '[\u202A-\u202E\u2066-\u2069]';

/** Those who are in a pulse already count as having joined now. */
export class FoldsMigration extends TablesMigration {
  readonly name = 'Folds1799280000021';
  protected readonly tables = {
    fold_reports: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      userId ${ID} NOT NULL,
      overruled TINYINT NOT NULL,
      PRIMARY KEY (conversationId, seq, userId),
      KEY fold_reports_reporter (userId, conversationId, overruled),
      ${cascade('FoldReport', 'conversationId', 'conversations')}`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(runner, 'messages', "ADD folded ENUM('reports', 'words') NULL");
    await alterOnce(runner, 'participants', 'ADD joinedSeq INT NOT NULL DEFAULT 0');
    await runner.query(
      `UPDATE participants p JOIN conversations c ON c.id = p.conversationId
       SET p.joinedSeq = c.lastSeq WHERE c.kind = 'pulse'`
    );
    await runner.query(
      `UPDATE users SET displayName = REGEXP_REPLACE(displayName, ?, '') WHERE displayName REGEXP ?`,
      [DIRECTION_OVERRIDES, DIRECTION_OVERRIDES]
    );
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE participants DROP joinedSeq');
    await runner.query('ALTER TABLE messages DROP folded');
    await super.down(runner);
  }
}
